import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

interface IconTileProps {
  icon: IconName;
  size?: number;
}

export function IconTile({ icon, size = 40 }: IconTileProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: palette.goldTint }]}>
      <Icon name={icon} size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
