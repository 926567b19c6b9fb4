import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useModalPresence } from '@/hooks/use-modal-presence';
import { usePalette } from '@/hooks/use-palette';

const MAX_DIALOG_WIDTH = 420;

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question that is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const palette = usePalette();
  // Sizes are in points, because on iOS Paper resolves a percentage against the dialog's own content.
  const { width, height } = useWindowDimensions();
  useModalPresence();
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onCancel}
        style={[styles.dialog, { width: Math.min(MAX_DIALOG_WIDTH, width * 0.88), borderColor: palette.gold }]}
      >
        <Column role="alertdialog" aria-label={title} gap="lg" style={[styles.content, { maxHeight: height * 0.85 }]}>
          <ScrollView contentContainerStyle={styles.text}>
            <AppText variant="title" role="heading" maxFontSizeMultiplier={1.25}>
              {title}
            </AppText>
            <AppText color="secondaryText">{message}</AppText>
          </ScrollView>
          <Row isWrapping style={styles.actions}>
            <AppButton label={cancelLabel} variant="text" onPress={onCancel} />
            <AppButton label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
          </Row>
        </Column>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', borderRadius: 16, borderWidth: 1 },
  content: { marginTop: 0, padding: 20 },
  text: { gap: SPACING.sm },
  actions: { justifyContent: 'flex-end' },
});
