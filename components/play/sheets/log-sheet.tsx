import type { ReactElement } from 'react';

import type { OverlayProps } from '@/components/play/sheets/overlay-props';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { useUndo } from '@/hooks/play/use-play-command';
import { useIsLargeText } from '@/hooks/use-large-text';
import { useAppSelector } from '@/hooks/use-store';
import { selectCanUndo, selectPlayLog } from '@/store/play/log';

const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function LogSheet({ sheet: { characterId }, onClose }: OverlayProps): ReactElement {
  const isLargeText = useIsLargeText();
  const undo = useUndo(characterId);
  const { entries } = useAppSelector((state) => selectPlayLog(state, characterId));
  const canUndo = useAppSelector((state) => selectCanUndo(state, characterId));

  return (
    <ModalSheet
      title="Log"
      subtitle="Since you opened the app"
      trailing={
        entries.length > 0 && (
          <AppButton
            label="Undo"
            icon={isLargeText ? undefined : 'undo'}
            variant="outlined"
            isCompact
            isDisabled={!canUndo}
            onPress={undo}
          />
        )
      }
      onClose={onClose}
    >
      {entries.length > 0 && !canUndo && (
        <AppText variant="caption" color="secondaryText">
          These can no longer be undone, because the character changed outside Play.
        </AppText>
      )}
      {entries.length === 0 ? (
        <EmptyState
          icon="history"
          title="Nothing yet"
          message="Damage, spells and rests appear here, and you can undo them one by one."
        />
      ) : (
        <RowGroup>
          {[...entries].reverse().map(({ id, title, changes, time }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={(isLargeText ? [...changes, TIME_FORMAT.format(time)] : changes).join('\n')}
              trailing={
                !isLargeText && (
                  <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
                    {TIME_FORMAT.format(time)}
                  </AppText>
                )
              }
            />
          ))}
        </RowGroup>
      )}
    </ModalSheet>
  );
}
