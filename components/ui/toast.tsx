import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { RADIUS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { hideToast } from '@/store/overlays';

const DURATION_MS = 3500;

/** Shows the message of the last `showToast`. Touches pass through it. */
export function Toast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const message = useAppSelector((state) => state.overlays.toastMessage);
  const { isShort } = useLayout();
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={DURATION_MS}
      onDismiss={() => dispatch(hideToast())}
      pointerEvents="none"
      maxFontSizeMultiplier={1.4}
      wrapperStyle={[styles.wrapper, !isShort && styles.aboveTabs]}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: 480 },
  aboveTabs: { bottom: 72 },
  toast: { borderRadius: RADIUS.control },
});
