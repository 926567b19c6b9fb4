import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type ImageStyle, type StyleProp, StyleSheet } from 'react-native';

import { HomebrewArt } from '@/components/spells/homebrew-art';
import { SPELL_IMAGES } from '@/data/illustrations/spell-images';

interface SpellArtProps {
  imageKey: string;
  /** Gives the picture its size. */
  style: StyleProp<ImageStyle>;
}

/** A spell's illustration, on its own dominant color while it decodes. */
export function SpellArt({ imageKey, style }: SpellArtProps): ReactElement {
  const image = SPELL_IMAGES[imageKey];
  if (!image) return <HomebrewArt imageKey={imageKey} style={style} />;
  return (
    <Image
      aria-hidden
      source={image.source}
      recyclingKey={imageKey}
      cachePolicy="memory"
      alt=""
      style={[styles.frame, { backgroundColor: image.color }, style]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
