import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { EMBLEM_IMAGES } from '@/data/illustrations/emblem-images';

interface EmblemProps {
  /** A class, species or background id, or the name of a scene. Any other id shows the homebrew emblem. */
  id: string;
  /** Gives the picture its size. */
  style: StyleProp<ViewStyle>;
}

export function Emblem({ id, style }: EmblemProps): ReactElement {
  const { source, color } = EMBLEM_IMAGES[id] ?? EMBLEM_IMAGES.homebrew;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: color }, style]}>
      <Image source={source} recyclingKey={id} alt="" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
