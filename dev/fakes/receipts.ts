import { ApiError } from '@/services/api/api-error';
import type { Entitlement } from '@/services/api/types';
import type { PlanId } from '@/services/billing/types';

const RECEIPT_PATTERN = /^dev:(monthly|yearly):([^:]+):(\d+)$/;

export interface FakeSubscription {
  id: string;
  plan: PlanId;
  /** In epoch milliseconds. */
  expiryTime: number;
}

/** The format that the Django dev server accepts. */
export function formatReceipt({ id, plan, expiryTime }: FakeSubscription): string {
  return `dev:${plan}:${id}:${expiryTime}`;
}

export function parseReceipt(receipt: string): FakeSubscription {
  const match = RECEIPT_PATTERN.exec(receipt);
  if (!match) throw new ApiError('receipt_invalid');
  return { plan: match[1] as PlanId, id: match[2], expiryTime: Number(match[3]) };
}

export function buildEntitlement(subscription: FakeSubscription | undefined, time: number): Entitlement {
  const lastVerifiedAt = new Date(time).toISOString();
  return subscription && subscription.expiryTime > time
    ? { plan: subscription.plan, expiresAt: new Date(subscription.expiryTime).toISOString(), lastVerifiedAt }
    : { plan: 'none', expiresAt: null, lastVerifiedAt };
}
