import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton, type AppButtonProps } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/stack';

interface StepFooterProps {
  /** What stands in the way of `action`, or how far the step is. */
  status?: string;
  action: AppButtonProps;
  onBack?: () => void;
}

export function StepFooter({ status, action, onBack }: StepFooterProps): ReactElement {
  return (
    <>
      {status ? (
        <AppText variant="strong" isCentered aria-live="polite" maxFontSizeMultiplier={1.4}>
          {status}
        </AppText>
      ) : null}
      <Row>
        {onBack && <AppButton label="Back" variant="outlined" isCompact onPress={onBack} style={styles.back} />}
        <AppButton {...action} isCompact style={styles.action} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  back: { minWidth: 80 },
  action: { flex: 1 },
});
