import { type ReactElement, useState } from 'react';
import { ScrollView, Share, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FavoriteToggle } from '@/components/favorites/favorite-toggle';
import { HomebrewEntryButton } from '@/components/homebrew/homebrew-entry-button';
import { SpellArt } from '@/components/spells/spell-art';
import { SpellDescription } from '@/components/spells/spell-description';
import { AppText } from '@/components/ui/app-text';
import { Deferred } from '@/components/ui/deferred';
import { GradientFill } from '@/components/ui/gradient-fill';
import { IconAction } from '@/components/ui/icon-action';
import { Column, Row } from '@/components/ui/stack';
import { ART_COLORS, MAX_COLUMN_WIDTH, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useAppDispatch } from '@/hooks/use-store';
import { showToast } from '@/store/overlays';
import type { Spell } from '@/types/spell';
import { formatSpellAsText } from '@/utils/spell-format';

const BAR_HEIGHT = 60;
const MAX_ART_HEIGHT = 320;
const MAX_ART_WINDOW_SHARE = 0.42;

interface SpellPageProps {
  spell: Spell;
  /** Adds a Back button. */
  onBack?: () => void;
}

/** A spell's illustration and rules, as a screen of its own or as the pane beside the list. */
export function SpellPage({ spell, onBack }: SpellPageProps): ReactElement {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const artHeight = Math.min(MAX_ART_HEIGHT, useWindowDimensions().height * MAX_ART_WINDOW_SHARE);
  const [isPastArt, setIsPastArt] = useState(false);

  function handleShare(): void {
    Share.share({ message: formatSpellAsText(spell) }).catch(() =>
      dispatch(showToast("Sharing isn't available right now.")),
    );
  }

  return (
    <View style={styles.page}>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) => setIsPastArt(event.nativeEvent.contentOffset.y > artHeight - 2 * BAR_HEIGHT)}
      >
        <View style={[styles.hero, { minHeight: artHeight }]}>
          <SpellArt imageKey={spell.imageKey} style={StyleSheet.absoluteFill} />
          <View style={styles.titleArea}>
            <GradientFill colors={[ART_COLORS.shade, ART_COLORS.shade]} opacities={[0, 0.9]} />
            <AppText variant="display" role="heading" style={styles.title}>
              {spell.name}
            </AppText>
          </View>
        </View>
        <Column gap="lg" style={styles.body}>
          <Deferred>
            <SpellDescription spell={spell} />
            <HomebrewEntryButton kind="spell" entry={spell} />
          </Deferred>
        </Column>
      </ScrollView>
      <Row style={[styles.bar, isPastArt && { backgroundColor: palette.background, borderColor: palette.outline }]}>
        {onBack && <IconAction icon="chevron-left" label="Back" isOnArt={!isPastArt} onPress={onBack} />}
        <AppText variant="title" numberOfLines={1} maxFontSizeMultiplier={1.2} aria-hidden style={styles.barTitle}>
          {isPastArt ? spell.name : ''}
        </AppText>
        <IconAction
          icon="share-variant-outline"
          label={`Share ${spell.name}`}
          isOnArt={!isPastArt}
          onPress={handleShare}
        />
        <FavoriteToggle kind="spell" refId={spell.id} name={spell.name} isOnArt={!isPastArt} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  hero: { justifyContent: 'flex-end', backgroundColor: ART_COLORS.shade },
  titleArea: { paddingHorizontal: SPACING.lg, paddingTop: 56, paddingBottom: SPACING.sm },
  title: { color: ART_COLORS.text },
  body: { padding: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xl },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: BAR_HEIGHT,
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  barTitle: { flex: 1, paddingLeft: SPACING.sm },
});
