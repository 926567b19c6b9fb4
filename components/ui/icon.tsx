import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color from outside the palette, for an icon on an illustration. */
  tint?: string;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 22, color = 'goldText', tint }: IconProps): ReactElement {
  const palette = usePalette();
  return <MaterialCommunityIcons name={name} size={size} color={tint ?? palette[color]} aria-hidden />;
}

export function renderPaperIcon({ name, size, color }: { name: string; size: number; color?: string }): ReactElement {
  return <Icon name={name as IconName} size={size} tint={color} />;
}
