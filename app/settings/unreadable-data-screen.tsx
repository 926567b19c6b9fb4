import type { ReactElement } from 'react';

import { IconAction } from '@/components/ui/icon-action';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { showToast } from '@/store/overlays';
import type { UnreadableValue } from '@/store/persistence/status';
import type { RecordKind } from '@/types/record';

const KIND_LABELS: Record<RecordKind, string> = {
  character: 'A character',
  playState: "A character's hit points and slots",
  favorite: 'A favorite',
  homebrew: 'A homebrew entry',
};

const REASON_LABELS: Record<UnreadableValue['reason'], string> = {
  damaged: 'Damaged',
  newerVersion: 'Saved by a newer Castquill. Update the app to open it.',
};

function getValueLabel({ key }: UnreadableValue): string {
  return Object.entries(KIND_LABELS).find(([kind]) => key.includes(`record/${kind}/`))?.[1] ?? 'App settings';
}

export function UnreadableDataScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const values = useAppSelector((state) => state.storageStatus.unreadableValues);

  function shareValue({ rawValue }: UnreadableValue): void {
    files
      .shareJson('castquill-unreadable.json', rawValue)
      .catch(() => dispatch(showToast("Sharing isn't available right now.")));
  }

  return (
    <Screen header={<ScreenHeader title="Unreadable data" />}>
      <AppText color="secondaryText">
        Castquill couldn&apos;t open these, and keeps them exactly as they were. Share one to get its raw text, with any
        names and notes that are still in it.
      </AppText>
      <RowGroup>
        {values.map((value) => (
          <ListRow
            key={value.key}
            icon="file-alert-outline"
            title={getValueLabel(value)}
            subtitle={REASON_LABELS[value.reason]}
            accessory={
              <IconAction
                icon="share-variant-outline"
                label="Share"
                color="goldText"
                onPress={() => shareValue(value)}
              />
            }
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
