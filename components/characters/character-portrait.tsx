import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emblem } from '@/components/ui/emblem';
import { usePortraitUri } from '@/hooks/sheet/use-portrait-uri';
import { usePalette } from '@/hooks/use-palette';
import type { Character } from '@/types/character';

interface CharacterPortraitProps {
  character: Pick<Character, 'portraitId' | 'levels'>;
  size: number;
}

/** The player's photo, or else the emblem of the starting class. */
export function CharacterPortrait({ character, size }: CharacterPortraitProps): ReactElement {
  const palette = usePalette();
  const uri = usePortraitUri(character.portraitId);
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, borderRadius: size / 6, borderColor: palette.gold }]}
    >
      {uri ? (
        <Image
          testID="portrait-photo"
          source={{ uri }}
          recyclingKey={character.portraitId}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Emblem id={character.levels[0]?.classId ?? 'first-character'} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, overflow: 'hidden' },
});
