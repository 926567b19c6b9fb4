import { type ReactElement, useState } from 'react';

import { AmountRoller } from '@/components/dice/amount-roller';
import { createPlainRoll } from '@/components/dice/plain-roll';
import { RulesText } from '@/components/markdown/rules-text';
import { CountControl } from '@/components/play/parts/count-control';
import { describeRecovery } from '@/components/play/parts/summaries';
import { ValueRow } from '@/components/breakdown/value-row';
import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { AppButton } from '@/components/ui/app-button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { useOpenBreakdown } from '@/hooks/play/use-open-overlay';
import { usePlayCommand } from '@/hooks/play/use-play-command';
import { useAppDispatch } from '@/hooks/use-store';
import { getResourceCount } from '@/rules';
import { removeCustomCounter } from '@/store/play/customizations';
import type { SheetResource } from '@/types/sheet';

export function ResourceSheet({
  sheet,
  playState,
  resource,
  onClose,
}: OverlayProps & { resource: SheetResource }): ReactElement {
  const openBreakdown = useOpenBreakdown();
  const dispatch = useAppDispatch();
  const executeCommand = usePlayCommand(sheet.characterId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { id: resourceId, name, sourceLabel, dieSize, text, origin } = resource;

  function deleteCounter(): void {
    onClose();
    dispatch(removeCustomCounter(sheet.characterId, resourceId));
  }

  return (
    <ModalSheet title={name} subtitle={sourceLabel} onClose={onClose}>
      <RowGroup>
        <ListRow
          title="Left"
          hasShortTitle
          accessory={
            <CountControl
              name={name}
              {...getResourceCount(playState, sheet, resourceId)}
              onAdjust={(delta) => executeCommand({ type: 'adjustResource', resourceId, delta })}
            />
          }
        />
        <ValueRow
          sheet={sheet}
          onOpenValue={openBreakdown}
          valueKey={`resource.${resourceId}`}
          title="Maximum"
          subtitle={`Comes back: ${describeRecovery(resource)}`}
        />
      </RowGroup>
      {dieSize !== undefined && (
        <AmountRoller roll={createPlainRoll({ count: 1, size: dieSize })} title={`${name} die`} />
      )}
      {text ? <RulesText markdown={text} /> : null}
      {origin === 'custom' && (
        <AppButton label="Delete counter" variant="danger" onPress={() => setIsConfirmingDelete(true)} />
      )}
      {isConfirmingDelete && (
        <ConfirmDialog
          title={`Delete ${name}?`}
          message="The counter is removed from this character."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteCounter}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </ModalSheet>
  );
}
