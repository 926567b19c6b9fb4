import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BenefitList } from '@/components/account/benefit-list';
import { TIER_NAME } from '@/components/account/labels';
import { LegalLinks } from '@/components/account/legal-links';
import { PaywallHero } from '@/components/account/paywall-hero';
import { PlanOffer } from '@/components/account/plan-offer';
import { TextLink } from '@/components/account/text-link';
import { IconAction } from '@/components/ui/icon-action';
import { Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { ART_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useCheckout } from '@/hooks/account/use-checkout';
import { useLeaveWhen } from '@/hooks/account/use-leave-when';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccess } from '@/store/entitlement/access';
import type { ScreenProps } from '@/types/routes';
import type { PaywallReason } from '@/types/routes/account';

const HEADLINES: Record<PaywallReason, string> = {
  characters: 'Room for every hero',
  homebrew: 'Write your own magic',
  sync: 'Play on any device',
};

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const { reason } = route.params;
  const navigation = useAppNavigation();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const checkout = useCheckout();
  const isPaid = useAppSelector((state) => selectAccess(state).isPaid);
  const isSignedIn = useAppSelector((state) => state.account.session?.isExpired === false);
  useLeaveWhen(isPaid, `${TIER_NAME} is unlocked.`);

  return (
    <Screen isScrollable={false}>
      <View style={styles.panes}>
        {isLandscape && <PaywallHero headline={HEADLINES[reason]} style={styles.pane} textColumnStyle={styles.inset} />}
        <ScrollView style={styles.pane} contentContainerStyle={styles.scrollContent}>
          {!isLandscape && (
            <PaywallHero
              headline={HEADLINES[reason]}
              style={styles.topHero}
              textColumnStyle={[styles.column, styles.inset]}
            />
          )}
          <Column gap="lg" style={[styles.column, styles.inset, styles.body]}>
            <BenefitList reason={reason} />
            <Column>
              <PlanOffer checkout={checkout} />
              <LegalLinks>
                <TextLink
                  label="Restore"
                  role="button"
                  isDisabled={checkout.isBusy}
                  onPress={() => void checkout.restore()}
                />
                {!isSignedIn && (
                  <TextLink label="Sign in" role="button" onPress={() => navigation.navigate('SignIn')} />
                )}
              </LegalLinks>
            </Column>
          </Column>
        </ScrollView>
        <View style={[styles.closeAction, isLandscape ? styles.atLeft : styles.atRight]}>
          <IconAction icon="close" label="Close" isOnArt onPress={() => navigation.goBack()} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  topHero: { flexGrow: 1, minHeight: 190 },
  column: { width: '100%', maxWidth: 520, alignSelf: 'center' },
  inset: { paddingHorizontal: SPACING.lg },
  body: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  // Text scrolls under it in portrait, so it is opaque and sits at the right, where the lines end.
  closeAction: {
    position: 'absolute',
    top: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: ART_COLORS.shade,
  },
  atLeft: { left: SPACING.md },
  atRight: { right: SPACING.md },
});
