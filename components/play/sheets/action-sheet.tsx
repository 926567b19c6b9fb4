import type { ReactElement } from 'react';

import { joinFacts } from '@/components/breakdown/join-facts';
import { RulesText } from '@/components/markdown/rules-text';
import { RollPanels } from '@/components/play/parts/roll-panels';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { AppText } from '@/components/ui/app-text';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { ACTION_TYPE_NAMES } from '@/constants/labels';
import { resolveActionRolls } from '@/rules';
import type { SheetAction } from '@/types/sheet';

interface ActionSheetProps extends OverlayProps {
  action: SheetAction;
  /** The level of the slot that paid for the action. */
  slotLevel?: number;
}

/** A feature's DC and dice, then its full text. Opening it spends nothing. */
export function ActionSheet({ sheet, action, slotLevel, onClose }: ActionSheetProps): ReactElement {
  const { definition, sourceLabel, dcKey, text } = action;
  const rolls = slotLevel === undefined ? action.rolls : resolveActionRolls(action, sheet, slotLevel);
  return (
    <ModalSheet
      title={definition.name}
      subtitle={joinFacts([ACTION_TYPE_NAMES[definition.actionType], sourceLabel])}
      onClose={onClose}
    >
      <AppText variant="strong">{definition.summary}</AppText>
      <RollPanels
        sheet={sheet}
        save={definition.save && dcKey !== undefined ? { ability: definition.save.ability, dcKey } : undefined}
        rolls={rolls.filter(({ dice, bonus }) => dice || bonus !== 0)}
        isRider={definition.isRider}
        onApplied={onClose}
      />
      <RulesText markdown={text} />
    </ModalSheet>
  );
}
