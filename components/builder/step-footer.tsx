import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, type AppButtonProps } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';

interface StepFooterProps {
  /** What stands in the way of `action`, or how far the step is. */
  status?: string;
  action: AppButtonProps;
  onBack?: () => void;
}

/** Where height is scarce, the status sits between the buttons instead of above them. */
export function StepFooter({ status, action, onBack }: StepFooterProps): ReactElement {
  const { isShort } = useLayout();
  useAnnouncement(status);
  const statusLine = status ? (
    <Column aria-live="polite" isFlexible={isShort}>
      <AppText variant="strong" isCentered maxFontSizeMultiplier={1.4}>
        {status}
      </AppText>
    </Column>
  ) : null;
  return (
    <>
      {!isShort && statusLine}
      <Row>
        {onBack && <AppButton label="Back" variant="outlined" isCompact onPress={onBack} style={styles.back} />}
        {isShort && statusLine}
        <AppButton {...action} isCompact style={styles.action} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  back: { minWidth: 80 },
  action: { flex: 1, minWidth: 0 },
});
