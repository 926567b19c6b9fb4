import { type ReactElement, useState } from 'react';

import { BackupCard } from '@/components/backup/backup-card';
import { describeCounts } from '@/components/backup/describe-records';
import { AppButton } from '@/components/ui/app-button';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { exportEverything } from '@/store/backup/export';
import { selectCharacters } from '@/store/characters';
import { selectHomebrewRecords } from '@/store/content';
import { listLiveRecords } from '@/store/records/selectors';

export function ExportCard(): ReactElement {
  const dispatch = useAppDispatch();
  const [isExporting, setIsExporting] = useState(false);
  const summary = useAppSelector((state) =>
    describeCounts({
      characterCount: selectCharacters(state).length,
      homebrewCount: selectHomebrewRecords(state).length,
      favoriteCount: listLiveRecords(state.records.favorite).length,
    }),
  );

  async function shareBackup(): Promise<void> {
    setIsExporting(true);
    await dispatch(exportEverything());
    setIsExporting(false);
  }

  return (
    <BackupCard
      emblemId="sage"
      title="Export"
      subtitle={summary || 'Nothing to back up yet'}
      message={
        summary
          ? 'Save everything in one file, with portraits and current hit points. Keep it in your files or email it to yourself.'
          : 'Once you create a character or mark a favorite, you can save it all in one file here.'
      }
    >
      <AppButton
        label="Export everything"
        icon="tray-arrow-up"
        isDisabled={summary === ''}
        isLoading={isExporting}
        onPress={() => void shareBackup()}
      />
    </BackupCard>
  );
}
