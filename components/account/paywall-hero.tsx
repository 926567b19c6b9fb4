import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { TIER_NAME } from '@/components/account/labels';
import { AppText } from '@/components/ui/app-text';
import { Emblem } from '@/components/ui/emblem';
import { GradientFill } from '@/components/ui/gradient-fill';
import { ART_COLORS, RADIUS, SPACING } from '@/constants/theme';

interface PaywallHeroProps {
  headline: string;
  /** Gives the picture its size. */
  style: StyleProp<ViewStyle>;
  /** Aligns the text with the content below the picture. */
  textColumnStyle?: StyleProp<ViewStyle>;
}

export function PaywallHero({ headline, style, textColumnStyle }: PaywallHeroProps): ReactElement {
  return (
    <View style={[styles.hero, style]}>
      <Emblem id="paywall" style={StyleSheet.absoluteFill} />
      <View style={styles.titleArea}>
        <GradientFill colors={[ART_COLORS.shade, ART_COLORS.shade]} opacities={[0, 0.95]} />
        <View style={[styles.textColumn, textColumnStyle]}>
          <View style={styles.tierBadge}>
            <AppText variant="label" maxFontSizeMultiplier={1.4} style={styles.tierName}>
              {TIER_NAME}
            </AppText>
          </View>
          <AppText variant="display" role="heading" style={styles.headline}>
            {headline}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: ART_COLORS.shade },
  titleArea: { paddingTop: 64, paddingBottom: SPACING.md },
  textColumn: { paddingHorizontal: SPACING.md },
  tierBadge: {
    alignSelf: 'flex-start',
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: ART_COLORS.gold,
    backgroundColor: ART_COLORS.shade,
  },
  tierName: { color: ART_COLORS.gold },
  headline: { color: ART_COLORS.text },
});
