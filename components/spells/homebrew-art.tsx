import { Image } from 'expo-image';
import { type ReactElement, useId } from 'react';
import { type ImageStyle, type StyleProp, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { getHomebrewArtParts } from '@/utils/homebrew-art';

interface HomebrewArtProps {
  /** `<background id>/<motif id>`. */
  imageKey: string;
  style: StyleProp<ImageStyle>;
}

export function HomebrewArt({ imageKey, style }: HomebrewArtProps): ReactElement {
  const gradientId = useId();
  const { background, motif } = getHomebrewArtParts(imageKey);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: background.color }, style]}>
      <Image source={background.source} alt="" style={StyleSheet.absoluteFill} />
      <Svg viewBox="-144 -120 800 800" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background.motifColors[0]} />
            <Stop offset="1" stopColor={background.motifColors[1]} />
          </LinearGradient>
        </Defs>
        <Path d={motif.path} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
