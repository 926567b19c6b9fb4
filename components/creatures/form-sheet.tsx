import type { ReactElement } from 'react';

import { StatBlockSheet } from '@/components/creatures/stat-block-sheet';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { useOpenOverlay } from '@/hooks/play/use-open-overlay';
import type { SheetForm } from '@/types/sheet';
import type { StatBlockAction } from '@/types/stat-block';

/** The stat block of the current form. Its attacks roll through the sheet, so that Bless and the like apply. */
export function FormSheet({ sheet, form, onClose }: OverlayProps & { form: SheetForm }): ReactElement {
  const openOverlay = useOpenOverlay();
  const { actionId, actionName, statBlock } = form;

  function rollAttack(action: StatBlockAction): void {
    const attack = sheet.attacks.find(({ formAction }) => formAction === action);
    if (attack) openOverlay({ kind: 'attack', attackId: attack.id, isExtraAttack: false });
  }

  function changeForm(): void {
    onClose();
    openOverlay({ kind: 'actionInput', actionId });
  }

  return (
    <StatBlockSheet statBlock={statBlock} isForm onRollAttack={rollAttack} onClose={onClose}>
      <AppText variant="caption" color="secondaryText">
        You keep your own Hit Points, Intelligence, Wisdom and Charisma. Your gear has merged into the form.
      </AppText>
      <AppButton label="Change form" variant="outlined" onPress={changeForm} />
      <AppButton
        label={`${actionName} rules`}
        variant="text"
        onPress={() => openOverlay({ kind: 'action', actionId })}
      />
    </StatBlockSheet>
  );
}
