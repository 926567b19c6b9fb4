import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate, PLAN_LABELS, STORES, TIER_NAME } from '@/components/account/labels';
import { PaywallHero } from '@/components/account/paywall-hero';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useOpenLink } from '@/hooks/account/use-open-link';
import { usePaywall } from '@/hooks/use-paywall';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccess } from '@/store/entitlement/access';

export function SubscriptionCard(): ReactElement {
  const { billing } = useServices();
  const openLink = useOpenLink();
  const openPaywall = usePaywall();
  const isPaid = useAppSelector((state) => selectAccess(state).isPaid);
  const { plan, expiresAt } = useAppSelector((state) => state.entitlement);

  if (isPaid && plan !== 'none') {
    return (
      <Card isFlush isHighlighted>
        <PaywallHero headline={`${PLAN_LABELS[plan].name} plan`} style={styles.hero} />
        <ListRow
          role="link"
          icon="open-in-new"
          title="Manage subscription"
          subtitle={expiresAt ? `Paid through ${formatDate(expiresAt)}` : undefined}
          hasChevron
          onPress={() => openLink(STORES[billing.platform].subscriptionsUrl)}
        />
      </Card>
    );
  }

  return (
    <Card isFlush>
      <PaywallHero headline="Unlock it all" style={styles.hero} />
      <Column gap="md" style={styles.body}>
        <Column>
          <AppText variant="strong">
            {expiresAt ? `Your subscription ended on ${formatDate(expiresAt)}` : "You're on the free plan"}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {expiresAt
              ? "That's by this device's date. If the date is wrong or you've renewed, go online to get it back."
              : 'Every spell and rule, and one character. Subscribe for more characters, homebrew and sync.'}
          </AppText>
        </Column>
        <AppButton label={`Get ${TIER_NAME}`} onPress={() => openPaywall('characters')} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 170 },
  body: { padding: SPACING.md },
});
