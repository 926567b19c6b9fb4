import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLayout } from '@/hooks/use-layout';
import { SpellArt } from '@/components/spells/spell-art';
import { AppButton } from '@/components/ui/app-button';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { Icon } from '@/components/ui/icon';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { Section } from '@/components/ui/section';
import { ART_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { HOMEBREW_BACKGROUNDS, HOMEBREW_MOTIFS } from '@/data/illustrations/homebrew-art';
import { usePalette } from '@/hooks/use-palette';

/** The narrowest screen, for each unit of text scale, whose sheet header also fits a Done button. */
const MIN_WIDTH_WITH_DONE = 190;

interface ArtTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function ArtTile({ label, isSelected, onPress, children }: ArtTileProps): ReactElement {
  const palette = usePalette();
  return (
    <Card
      isFlush
      isHighlighted={isSelected}
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && { backgroundColor: palette.gold, borderWidth: 2 }]}
    >
      {children}
    </Card>
  );
}

interface ArtSheetProps {
  imageKey: string;
  onChange: (imageKey: string) => void;
  onClose: () => void;
}

export function ArtSheet({ imageKey, onChange, onClose }: ArtSheetProps): ReactElement {
  const palette = usePalette();
  const { contentWidth, fontScale } = useLayout();
  // A duplicated spell starts with its original's picture, which has neither part.
  const [backgroundId, motifId] = imageKey.includes('/') ? imageKey.split('/') : [];
  return (
    <ModalSheet
      title="Picture"
      leading={<SpellArt imageKey={imageKey} style={styles.preview} />}
      trailing={
        contentWidth >= MIN_WIDTH_WITH_DONE * fontScale && <AppButton label="Done" isCompact onPress={onClose} />
      }
      onClose={onClose}
    >
      <Section title="Scene">
        <Grid columnCount={4} gap="sm">
          {HOMEBREW_BACKGROUNDS.map(({ id, name, source }) => (
            <ArtTile
              key={id}
              label={name}
              isSelected={id === backgroundId}
              onPress={() => onChange(`${id}/${motifId ?? HOMEBREW_MOTIFS[0].id}`)}
            >
              <View aria-hidden style={StyleSheet.absoluteFill}>
                <Image source={source} alt="" style={StyleSheet.absoluteFill} />
              </View>
              {id === backgroundId && <Icon name="check-circle" tint={ART_COLORS.gold} />}
            </ArtTile>
          ))}
        </Grid>
      </Section>
      <Section title="Symbol">
        <Grid columnCount={5} gap="sm">
          {HOMEBREW_MOTIFS.map(({ id, name, path }) => (
            <ArtTile
              key={id}
              label={name}
              isSelected={id === motifId}
              onPress={() => onChange(`${backgroundId ?? HOMEBREW_BACKGROUNDS[0].id}/${id}`)}
            >
              <Svg viewBox="0 0 512 512" width={38} height={38}>
                <Path d={path} fill={id === motifId ? palette.onGold : palette.goldText} />
              </Svg>
            </ArtTile>
          ))}
        </Grid>
      </Section>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  preview: { width: 72, height: 60, borderRadius: RADIUS.control, marginRight: SPACING.sm },
  tile: { height: 56, alignItems: 'center', justifyContent: 'center' },
});
