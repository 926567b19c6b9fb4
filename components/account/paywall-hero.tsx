import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { TIER_NAME } from '@/components/account/labels';
import { AppText } from '@/components/ui/app-text';
import { Emblem } from '@/components/ui/emblem';
import { GradientFill } from '@/components/ui/gradient-fill';
import { ART_COLORS, SPACING } from '@/constants/theme';

interface PaywallHeroProps {
  headline: string;
  /** Gives the picture its size. */
  style: StyleProp<ViewStyle>;
}

export function PaywallHero({ headline, style }: PaywallHeroProps): ReactElement {
  return (
    <View style={[styles.hero, style]}>
      <Emblem id="paywall" style={StyleSheet.absoluteFill} />
      <View style={styles.titleArea}>
        <GradientFill colors={[ART_COLORS.shade, ART_COLORS.shade]} opacities={[0, 0.95]} />
        <AppText variant="label" style={styles.tierName}>
          {TIER_NAME}
        </AppText>
        <AppText variant="display" role="heading" style={styles.headline}>
          {headline}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: ART_COLORS.shade },
  titleArea: { paddingHorizontal: SPACING.lg, paddingTop: 64, paddingBottom: SPACING.md },
  tierName: { color: ART_COLORS.gold },
  headline: { color: ART_COLORS.text },
});
