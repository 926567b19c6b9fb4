import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useLayout } from '@/hooks/use-layout';
import { CheckoutNotice } from '@/components/account/checkout-notice';
import { PLAN_LABELS, STORES } from '@/components/account/labels';
import { PlanPicker } from '@/components/account/plan-picker';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import type { Checkout } from '@/hooks/account/use-checkout';
import { usePlans } from '@/hooks/account/use-plans';
import { useServices } from '@/hooks/use-services';
import type { PlanId } from '@/services/billing/types';

/** Above this text scale the button would truncate the price, which the renewal terms below it also state. */
const MAX_FONT_SCALE_WITH_PRICE = 1.2;

interface PlanOfferProps {
  checkout: Checkout;
}

/** The plans, the button that buys one, and its renewal terms. */
export function PlanOffer({ checkout }: PlanOfferProps): ReactElement {
  const storeName = STORES[useServices().billing.platform].name;
  const { fontScale } = useLayout();
  const { state, reload } = usePlans();
  const [selectedId, setSelectedId] = useState<PlanId>();

  if (state.status !== 'ready') {
    return (
      <Column gap="md">
        {state.status === 'loading' ? (
          <Card style={styles.loading}>
            <ActivityIndicator aria-label="Loading prices" />
            <AppText color="secondaryText">Loading prices…</AppText>
          </Card>
        ) : (
          <Notice
            icon="store-off-outline"
            tone="danger"
            title="The store is unavailable"
            message={`Check your connection, and that you're signed in to your ${storeName} account.`}
            action={{ label: 'Retry', onPress: reload }}
          />
        )}
        <CheckoutNotice status={checkout.status} />
      </Column>
    );
  }

  const plan = state.plans.find(({ id }) => id === selectedId) ?? state.plans[0];
  const { period } = PLAN_LABELS[plan.id];
  const isCharged = checkout.status === 'unverified' || checkout.status === 'verifying';
  const fullLabel = `Subscribe for ${plan.displayPrice} a ${period}`;
  const visibleLabel = fontScale > MAX_FONT_SCALE_WITH_PRICE ? 'Subscribe' : fullLabel;
  return (
    <Column gap="md">
      <PlanPicker plans={state.plans} selectedId={plan.id} onSelect={setSelectedId} />
      <CheckoutNotice status={checkout.status} />
      <AppButton
        label={isCharged ? 'Retry' : visibleLabel}
        accessibilityLabel={isCharged ? 'Retry' : fullLabel}
        isLoading={checkout.isBusy}
        onPress={() => void (isCharged ? checkout.retryVerification() : checkout.purchase(plan.id))}
      />
      <AppText variant="caption" color="secondaryText" isCentered>
        Renews each {period} at {plan.displayPrice} unless you cancel in your {storeName} account at least 24 hours
        before. If it ends, nothing you made is deleted.
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  loading: { minHeight: 160, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
