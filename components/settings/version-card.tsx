import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatDateTime } from '@/components/account/labels';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectContent } from '@/store/content';
import { showToast } from '@/store/overlays';
import { selectRecord } from '@/store/records/selectors';
import { getRecordName, summarizeRecord } from '@/store/sync/record-labels';
import { discardVersion, restoreVersion } from '@/store/sync/recoverable-versions';
import type { RecoverableVersion } from '@/store/sync/slice';

interface VersionCardProps {
  version: RecoverableVersion;
}

/** A version that lost a conflict, beside the one in use. */
export function VersionCard({ version }: VersionCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const content = useAppSelector(selectContent);
  const current = useAppSelector((state) => selectRecord(state, version.kind, version.recordId));
  const [step, setStep] = useState<'idle' | 'restoring' | 'confirmingDiscard'>('idle');

  function handleRestore(): void {
    setStep('restoring');
    dispatch(restoreVersion(version)).then(
      () => dispatch(showToast(`${version.name} is restored.`)),
      () => {
        setStep('idle');
        dispatch(showToast("Couldn't restore that version. Your device may be full."));
      },
    );
  }

  return (
    <Card isFlush style={styles.card}>
      <AppText variant="label" color="goldText" style={styles.label}>
        Replaced
      </AppText>
      <ListRow
        icon="history"
        title={version.name}
        subtitle={`${version.summary} · ${formatDateTime(version.updatedAt)}`}
      />
      <AppText variant="label" color="secondaryText" style={styles.label}>
        In use now
      </AppText>
      {current ? (
        <ListRow
          icon="check-circle-outline"
          title={getRecordName(current)}
          subtitle={`${summarizeRecord(current, content)} · ${formatDateTime(current.updatedAt)}`}
        />
      ) : (
        <ListRow icon="delete-outline" title="Deleted" color="secondaryText" />
      )}
      <Row isWrapping style={styles.actions}>
        <AppButton
          label="Discard"
          accessibilityLabel={`Discard ${version.name}, ${version.summary}`}
          variant="text"
          onPress={() => setStep('confirmingDiscard')}
        />
        <AppButton
          label="Restore"
          accessibilityLabel={`Restore ${version.name}, ${version.summary}`}
          isLoading={step === 'restoring'}
          onPress={handleRestore}
        />
      </Row>
      {step === 'confirmingDiscard' && (
        <ConfirmDialog
          title="Discard this version?"
          message={`The replaced version of ${version.name} is removed from this device for good.`}
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => void dispatch(discardVersion(version.id))}
          onCancel={() => setStep('idle')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  label: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  actions: { justifyContent: 'flex-end', padding: SPACING.md, paddingTop: SPACING.xs },
});
