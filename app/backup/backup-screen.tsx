import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { BackupCard } from '@/components/backup/backup-card';
import { ExportCard } from '@/components/backup/export-card';
import { FailureNotice } from '@/components/backup/failure-notice';
import { ImportReview } from '@/components/backup/import-review';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Grid } from '@/components/ui/grid';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useBackupPicker } from '@/hooks/backup/use-backup-picker';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { MAX_BACKUP_MEGABYTES } from '@/store/backup/format';
import { describeProblem } from '@/store/backup/problems';

export function BackupScreen(): ReactElement {
  const { isWide } = useLayout();
  const { result, isReading, pickBackup, clearResult } = useBackupPicker();
  const [importSummary, setImportSummary] = useState<string>();
  usePreventRemove(result?.isValid === true, clearResult);
  useAnnouncement(importSummary && `Imported ${importSummary}`);

  function finishImport(summary: string): void {
    setImportSummary(summary);
    clearResult();
  }

  function chooseFile(): void {
    setImportSummary(undefined);
    pickBackup();
  }

  if (result?.isValid) {
    return (
      <ImportReview
        backup={result.backup}
        fileName={result.fileName}
        onImported={finishImport}
        onCancel={clearResult}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title="Backup" />} isFullWidth={isWide}>
      {importSummary && <Notice icon="check-circle-outline" tone="success" title="Imported" message={importSummary} />}
      <Grid columnCount={isWide ? 2 : 1} gap="lg">
        <ExportCard />
        <BackupCard
          emblemId="first-character"
          title="Import"
          subtitle={`A Castquill file, up to ${MAX_BACKUP_MEGABYTES} MB`}
          message="Restore a backup, or add a character or homebrew that a friend shared. You see what's inside before anything changes."
          notice={result && <FailureNotice {...describeProblem(result.problem)} />}
        >
          <AppButton
            label="Choose a file"
            variant="outlined"
            icon="tray-arrow-down"
            isLoading={isReading}
            onPress={chooseFile}
          />
        </BackupCard>
      </Grid>
      <AppText variant="caption" color="secondaryText" isCentered>
        Backups are free on every plan. To send one character or homebrew entry, open it and choose Share.
      </AppText>
    </Screen>
  );
}
