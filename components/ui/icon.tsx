import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useColorStyles } from '@/hooks/use-color-styles';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color from outside the palette, for an icon on an illustration. */
  tint?: string;
}

/**
 * Decorative: the control or the text beside it carries the label. Start-up has loaded the font, so the glyph is plain
 * text, without the two components that the icon set would add to wait for it.
 */
export function Icon({ name, size = 22, color = 'goldText', tint }: IconProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, tint ? { color: tint } : colorStyles[color], { fontSize: size }]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}

export function renderPaperIcon({ name, size, color }: { name: string; size: number; color?: string }): ReactElement {
  return <Icon name={name as IconName} size={size} tint={color} />;
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), fontWeight: 'normal', fontStyle: 'normal' },
});
