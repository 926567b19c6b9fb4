import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui/notice';
import { MAX_COLUMN_WIDTH, SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { PRESERVED_KEY_PREFIX } from '@/store/persistence/format';
import type { UnreadableValue } from '@/store/persistence/status';
import { flushStorage } from '@/store/persistence/thunks';
import { formatCount } from '@/utils/format';

function describeUnreadableValues(values: UnreadableValue[]): string {
  return values.some((value) => value.reason === 'newerVersion')
    ? 'Update Castquill to open what a newer version saved. It is kept exactly as it was.'
    : 'The damaged data is kept on this device, and everything else loaded normally.';
}

/** Tells the player, on any screen, when a write failed or when stored data could not be read. */
export function StorageAlerts(): ReactElement | null {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { hasWriteFailed, unreadableValues } = useAppSelector((state) => state.storageStatus);
  const [isDismissed, setIsDismissed] = useState(false);
  const reportedValues = isDismissed ? [] : unreadableValues.filter(({ key }) => !key.startsWith(PRESERVED_KEY_PREFIX));
  if (!hasWriteFailed && reportedValues.length === 0) return null;

  return (
    <View style={[styles.container, { top: insets.top + SPACING.sm }]}>
      {hasWriteFailed ? (
        <Notice
          tone="danger"
          icon="content-save-alert-outline"
          title="Your latest changes aren't saved"
          message="Your device may be full. Free up some space before you close Castquill."
          action={{ label: 'Retry', onPress: () => void dispatch(flushStorage()) }}
        />
      ) : (
        <Notice
          tone="danger"
          icon="database-alert-outline"
          title={`${formatCount(reportedValues.length, 'saved item')} couldn't be opened`}
          message={describeUnreadableValues(reportedValues)}
          action={{ label: 'OK', onPress: () => setIsDismissed(true) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    paddingHorizontal: SPACING.lg,
  },
});
