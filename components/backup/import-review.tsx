import { type ReactElement, useState } from 'react';

import { formatDate } from '@/components/account/labels';
import { countImportedRecords, describeCounts } from '@/components/backup/describe-records';
import { FailureNotice } from '@/components/backup/failure-notice';
import { ImportList } from '@/components/backup/import-list';
import { AppButton } from '@/components/ui/app-button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { useImport } from '@/hooks/backup/use-import';
import type { Backup } from '@/store/backup/format';
import { getImportAction } from '@/store/backup/preview';
import { IMPORT_FAILURE_TEXTS } from '@/store/backup/problems';
import { formatCount } from '@/utils/format';

interface ImportReviewProps {
  backup: Backup;
  fileName?: string;
  /** Receives what was imported, in the player's words. */
  onImported: (summary: string) => void;
  onCancel: () => void;
}

export function ImportReview({ backup, fileName, onImported, onCancel }: ImportReviewProps): ReactElement {
  const { preview, choices, needsSubscription, isImporting, failure, chooseAction, startImport } = useImport(backup);
  const [isConfirming, setIsConfirming] = useState(false);
  const summary = describeCounts(countImportedRecords(preview, choices));
  const items = [...preview.characters, ...preview.homebrew];
  const replacedCount = items.filter((item) => getImportAction(item, choices) === 'replace').length;
  const hasNothingNew = summary === '' && items.every((item) => item.status === 'identical');

  function confirmImport(): void {
    setIsConfirming(false);
    startImport(() => onImported(summary));
  }

  const notices = (
    <Column gap="sm">
      {hasNothingNew ? (
        <Notice icon="check-circle-outline" tone="success" title="You already have everything in this file" />
      ) : (
        <Notice
          icon="file-document-outline"
          tone="neutral"
          title={`Exported ${formatDate(backup.exportedAt)}`}
          message={summary ? `To import: ${summary}` : 'Nothing is chosen to import.'}
        />
      )}
      {needsSubscription && (
        <Notice
          icon="lock-outline"
          title="The free plan has room for one character"
          message="Subscribe to add more, or skip characters for now. Whatever you skip stays in the file."
        />
      )}
    </Column>
  );

  const footer = hasNothingNew ? (
    <AppButton label="Done" onPress={onCancel} />
  ) : (
    <Column gap="sm">
      {failure && <FailureNotice {...IMPORT_FAILURE_TEXTS[failure]} isPinned />}
      <AppButton
        label={needsSubscription ? 'Subscribe and import' : 'Import'}
        icon={needsSubscription ? 'lock-outline' : 'tray-arrow-down'}
        isDisabled={summary === ''}
        isLoading={isImporting}
        onPress={replacedCount > 0 ? () => setIsConfirming(true) : confirmImport}
      />
    </Column>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Import" subtitle={fileName} onLeave={onCancel} />}
      footer={footer}
    >
      <ImportList
        preview={preview}
        portraits={backup.portraits}
        choices={choices}
        header={notices}
        onChoose={chooseAction}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Replace ${formatCount(replacedCount, 'item')}?`}
          message="What you chose to replace is overwritten by the version in the file. This can't be undone."
          confirmLabel="Replace"
          isDestructive
          onConfirm={confirmImport}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
