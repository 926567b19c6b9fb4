import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui/notice';
import { MAX_COLUMN_WIDTH, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { PRESERVED_KEY_PREFIX } from '@/store/persistence/format';
import type { UnreadableValue } from '@/store/persistence/status';
import { flushStorage } from '@/store/persistence/thunks';
import { formatCount } from '@/utils/format';

function describeUnreadableValues(values: UnreadableValue[]): string {
  return values.some((value) => value.reason === 'newerVersion')
    ? 'Update Castquill to open what a newer version saved. It is kept exactly as it was.'
    : 'Its data is kept, and everything else loaded.';
}

interface StorageAlertsProps {
  children: ReactNode;
}

/** Tells the player, above `children`, when a write failed or when stored data could not be read. */
export function StorageAlerts({ children }: StorageAlertsProps): ReactElement {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { hasWriteFailed, unreadableValues } = useAppSelector((state) => state.storageStatus);
  const [isDismissed, setIsDismissed] = useState(false);
  const reportedValues = isDismissed ? [] : unreadableValues.filter(({ key }) => !key.startsWith(PRESERVED_KEY_PREFIX));
  const hasAlert = hasWriteFailed || reportedValues.length > 0;

  return (
    <View style={[styles.container, { backgroundColor: palette.background }]}>
      {hasAlert && (
        <View style={[styles.alert, { marginTop: insets.top }]}>
          {hasWriteFailed ? (
            <Notice
              isPinned
              tone="danger"
              icon="content-save-alert-outline"
              title="Your latest changes aren't saved"
              message="Free up space before you close Castquill."
              action={{ label: 'Retry', onPress: () => void dispatch(flushStorage()) }}
            />
          ) : (
            <Notice
              isPinned
              tone="danger"
              icon="database-alert-outline"
              title={`${formatCount(reportedValues.length, 'saved item')} couldn't be opened`}
              message={describeUnreadableValues(reportedValues)}
              action={{ label: 'OK', onPress: () => setIsDismissed(true) }}
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={hasAlert ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  alert: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
