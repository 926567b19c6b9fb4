import type { ReactElement } from 'react';
import { ScrollView, Share, StyleSheet, useWindowDimensions, View } from 'react-native';

import { FavoriteToggle } from '@/components/favorites/favorite-toggle';
import { HomebrewEntryButton } from '@/components/homebrew/homebrew-entry-button';
import { SpellArt } from '@/components/spells/spell-art';
import { SpellDescription } from '@/components/spells/spell-description';
import { AppText } from '@/components/ui/app-text';
import { GradientFill } from '@/components/ui/gradient-fill';
import { IconAction } from '@/components/ui/icon-action';
import { Column, Row } from '@/components/ui/stack';
import { ART_COLORS, MAX_COLUMN_WIDTH, SPACING } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/use-store';
import { showToast } from '@/store/overlays';
import type { Spell } from '@/types/spell';
import { formatSpellAsText } from '@/utils/spell-format';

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
  const { height } = useWindowDimensions();

  function handleShare(): void {
    Share.share({ message: formatSpellAsText(spell) }).catch(() =>
      dispatch(showToast("Sharing isn't available right now.")),
    );
  }

  return (
    <View style={styles.page}>
      <ScrollView key={spell.id}>
        <View style={[styles.hero, { minHeight: Math.min(MAX_ART_HEIGHT, height * MAX_ART_WINDOW_SHARE) }]}>
          <SpellArt imageKey={spell.imageKey} style={StyleSheet.absoluteFill} />
          <View style={styles.titleArea}>
            <GradientFill colors={[ART_COLORS.shade, ART_COLORS.shade]} opacities={[0, 0.9]} />
            <AppText variant="display" role="heading" style={styles.title}>
              {spell.name}
            </AppText>
          </View>
        </View>
        <Column gap="lg" style={styles.body}>
          <SpellDescription spell={spell} />
          <HomebrewEntryButton kind="spell" entry={spell} />
        </Column>
      </ScrollView>
      {onBack && (
        <View style={styles.backAction}>
          <IconAction icon="chevron-left" label="Back" isOnArt onPress={onBack} />
        </View>
      )}
      <Row style={styles.actions}>
        <IconAction icon="share-variant-outline" label={`Share ${spell.name}`} isOnArt onPress={handleShare} />
        <FavoriteToggle kind="spell" refId={spell.id} name={spell.name} isOnArt />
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
  backAction: { position: 'absolute', top: SPACING.md, left: SPACING.md },
  actions: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
