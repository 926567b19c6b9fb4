import type { ReactElement } from 'react';

import { AppButton, type ButtonAction } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { useIsLargeText } from '@/hooks/use-large-text';
import { usePalette } from '@/hooks/use-palette';

const MAX_FONT_SCALE = 1.3;

interface PinnedAlertProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonAction;
}

/** An error outside any scroll view. Unlike a `Notice` it limits its text size, so that the screen stays usable. */
export function PinnedAlert({ icon, title, message, action }: PinnedAlertProps): ReactElement {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <Card aria-live="polite" style={{ backgroundColor: palette.dangerTint, borderColor: palette.danger }}>
      <Row gap="md">
        {!isLargeText && <Icon name={icon} color="danger" />}
        <Column isFlexible>
          <AppText variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {message}
          </AppText>
        </Column>
        {action && <AppButton {...action} variant="text" isCompact />}
      </Row>
    </Card>
  );
}
