import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface TextLinkProps {
  label: string;
  role?: 'link' | 'button';
  isDisabled?: boolean;
  onPress: () => void;
}

/** Small print that can be tapped. */
export function TextLink({ label, role = 'link', isDisabled, onPress }: TextLinkProps): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.link, pressed && { backgroundColor: palette.pressed }]}
    >
      <AppText variant="caption" color={isDisabled ? 'secondaryText' : 'goldText'}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
