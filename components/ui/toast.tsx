import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { RADIUS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { hideToast } from '@/store/overlays';

const DURATION_MS = 3500;

/** Shows the message of the last `showToast`. Touches pass through it. */
export function Toast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const message = useAppSelector((state) => state.overlays.toastMessage);
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={DURATION_MS}
      onDismiss={() => dispatch(hideToast())}
      pointerEvents="none"
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 72, alignSelf: 'center', maxWidth: 480 },
  toast: { borderRadius: RADIUS.control },
});
