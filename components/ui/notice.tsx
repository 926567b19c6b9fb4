import type { ReactElement } from 'react';

import { AppButton, type ButtonAction } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { type Tone, TONE_COLORS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** A button at the end. */
  action?: ButtonAction;
  /** Makes the whole notice a button. Use it instead of `action`. */
  onPress?: () => void;
}

export function Notice({ icon, title, message, tone = 'gold', action, onPress }: NoticeProps): ReactElement {
  const palette = usePalette();
  const { foreground, background } = TONE_COLORS[tone];
  const borderColor = tone === 'gold' ? palette.gold : palette[foreground];
  return (
    <Card onPress={onPress} aria-live="polite" style={{ backgroundColor: palette[background], borderColor }}>
      <Row gap="md">
        <Icon name={icon} color={foreground} />
        <Column isFlexible>
          <AppText variant="strong">{title}</AppText>
          {message ? <AppText variant="caption">{message}</AppText> : null}
        </Column>
        {action && <AppButton {...action} variant="text" isCompact />}
        {onPress && <Icon name="chevron-right" color="text" />}
      </Row>
    </Card>
  );
}
