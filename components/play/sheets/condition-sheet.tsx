import capitalize from 'lodash/capitalize';
import type { ReactElement } from 'react';

import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { AppButton } from '@/components/ui/app-button';
import { AppChip } from '@/components/ui/app-chip';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { Row } from '@/components/ui/stack';
import { Stepper } from '@/components/ui/stepper';
import { CONDITION_IDS } from '@/constants/game';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { useAppDispatch } from '@/hooks/use-store';
import { FATAL_EXHAUSTION_LEVEL, findConditionImmunity } from '@/rules';
import { openRule } from '@/store/overlays';

const CHIP_CONDITION_IDS = CONDITION_IDS.filter((conditionId) => conditionId !== 'exhaustion');

export function ConditionSheet({ sheet, playState, onClose }: OverlayProps): ReactElement {
  const dispatch = useAppDispatch();
  const executeCommand = usePlayCommand(sheet.characterId);
  const immunities = CHIP_CONDITION_IDS.flatMap((conditionId) => findConditionImmunity(sheet, conditionId) ?? []);
  return (
    <ModalSheet title="Conditions" subtitle="Your numbers change at once" onClose={onClose}>
      <Row isWrapping>
        {CHIP_CONDITION_IDS.map((conditionId) => {
          const isSelected = playState.conditions.includes(conditionId);
          return (
            <AppChip
              key={conditionId}
              label={capitalize(conditionId)}
              isSelected={isSelected}
              isDisabled={!isSelected && immunities.some(({ target }) => target === conditionId)}
              onPress={() => executeCommand({ type: isSelected ? 'removeCondition' : 'addCondition', conditionId })}
            />
          );
        })}
      </Row>
      {immunities.map(({ target, sourceLabel }) => (
        <AppText key={target} variant="caption" color="secondaryText">
          You cannot be {capitalize(target)} ({sourceLabel}).
        </AppText>
      ))}
      <RowGroup>
        <ListRow
          title="Exhaustion"
          subtitle={`Level ${FATAL_EXHAUSTION_LEVEL} kills you`}
          onPress={() => dispatch(openRule('exhaustion'))}
          accessory={
            <Stepper
              label="Exhaustion"
              value={playState.exhaustionLevel}
              min={0}
              max={FATAL_EXHAUSTION_LEVEL}
              onChange={(level) => executeCommand({ type: 'setExhaustion', level })}
            />
          }
        />
      </RowGroup>
      <AppButton label="Done" onPress={onClose} />
    </ModalSheet>
  );
}
