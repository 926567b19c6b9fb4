import type { ReactElement } from 'react';

import { joinFacts } from '@/components/breakdown/join-facts';
import { BreakdownAction } from '@/components/play/parts/roll-panels';
import { HitPointKeypad } from '@/components/play/sheets/hit-point-keypad';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { getMaxHp } from '@/rules';

/** The keypad holds the amount, so that a digit does not re-render the sheet. */
export function HitPointSheet(props: OverlayProps): ReactElement {
  const { sheet, playState, onClose } = props;
  return (
    <ModalSheet
      title="Hit Points"
      subtitle={joinFacts([
        `${playState.hp} of ${getMaxHp(sheet)}`,
        playState.tempHp > 0 && `${playState.tempHp} temporary`,
        playState.lifeStatus === 'dead' && 'Dead: revive first',
      ])}
      trailing={<BreakdownAction sheet={sheet} valueKey="hp.max" />}
      onClose={onClose}
    >
      <HitPointKeypad {...props} />
    </ModalSheet>
  );
}
