import type { Billing, PlanId } from '@/services/billing/types';

export const TIER_NAME = 'Castquill Plus';

export const PLAN_LABELS: Record<PlanId, { name: string; period: string }> = {
  yearly: { name: 'Yearly', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
};

export const STORES: Record<Billing['platform'], { name: string; subscriptionsUrl: string }> = {
  ios: { name: 'App Store', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' },
  android: { name: 'Google Play', subscriptionsUrl: 'https://play.google.com/store/account/subscriptions' },
};

/** "Jan 11, 2027", in the device's locale. */
export function formatDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(undefined, { year: 'numeric', month: 'short', day: 'numeric' });
}

/** "Jan 11, 7:05 PM", in the device's locale. */
export function formatDateTime(timestamp: string): string {
  const options = { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' } as const;
  return new Date(timestamp).toLocaleString(undefined, options);
}
