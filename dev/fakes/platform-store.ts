import { createEmitter } from '@/dev/fakes/emitter';
import { type FakeSubscription, formatReceipt } from '@/dev/fakes/receipts';
import { createStoredValue, type StoredValue } from '@/dev/fakes/stored-value';
import { PRODUCT_IDS } from '@/services/billing/billing';
import type { PlanId, PlatformStore, StorePurchaseStatus } from '@/services/billing/types';
import type { KeyValueStorage } from '@/services/storage';

export const PLATFORM_STORE_KEY = 'dev/platform-store';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIODS_MS: Record<PlanId, number> = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };
const PRODUCTS = [
  { id: PRODUCT_IDS.monthly, displayPrice: '$2.99', price: 2.99 },
  { id: PRODUCT_IDS.yearly, displayPrice: '$19.99', price: 19.99 },
];

export interface FakeStoreState {
  /** How the next purchase ends. `unavailable` makes every call fail. */
  behavior: StorePurchaseStatus | 'failed' | 'unavailable';
  subscription: FakeSubscription | null;
  willRenew: boolean;
  isFinished: boolean;
}

export interface FakePlatformStore extends PlatformStore {
  state: StoredValue<FakeStoreState>;
  /** Subscribes outside the app, as when a pending purchase is approved. */
  grantPlan(plan: PlanId): Promise<void>;
  /** Stops renewal. The paid period runs to its end. */
  cancelSubscription(): Promise<void>;
  /** Ends the paid period now. */
  lapseSubscription(): Promise<void>;
}

export function createFakePlatformStore(
  storage: KeyValueStorage,
  getTime: () => number,
  createId: () => string,
): FakePlatformStore {
  const changes = createEmitter();
  const state = createStoredValue<FakeStoreState>(storage, PLATFORM_STORE_KEY, {
    behavior: 'purchased',
    subscription: null,
    willRenew: false,
    isFinished: true,
  });

  async function readAvailableState(): Promise<FakeStoreState> {
    const current = await state.read();
    if (current.behavior === 'unavailable') throw new Error('The fake store has behavior "unavailable"');
    return current;
  }

  async function startPeriod(plan: PlanId): Promise<void> {
    const id = (await state.read()).subscription?.id ?? createId();
    const subscription = { id, plan, expiryTime: getTime() + PERIODS_MS[plan] };
    await state.update({ subscription, willRenew: true, isFinished: false });
  }

  return {
    state,
    getProducts: () => readAvailableState().then(() => PRODUCTS),
    async purchaseProduct(productId) {
      const { behavior } = await state.read();
      if (behavior === 'failed' || behavior === 'unavailable')
        throw new Error(`The fake store has behavior "${behavior}"`);
      if (behavior === 'purchased') await startPeriod(productId === PRODUCT_IDS.yearly ? 'yearly' : 'monthly');
      return behavior;
    },
    async listTransactions() {
      const previous = await readAvailableState();
      if (previous.willRenew && previous.subscription && previous.subscription.expiryTime <= getTime())
        await startPeriod(previous.subscription.plan);
      const { subscription, isFinished } = await state.read();
      if (!subscription || (isFinished && subscription.expiryTime <= getTime())) return [];
      return [{ id: subscription.id, receipt: formatReceipt(subscription) }];
    },
    finishTransaction: () => state.update({ isFinished: true }),
    syncTransactions: async () => void (await readAvailableState()),
    addListener: (_eventName, listener) => ({ remove: changes.subscribe(listener) }),
    grantPlan: (plan) => startPeriod(plan).then(() => changes.emit()),
    cancelSubscription: () => state.update({ willRenew: false }),
    async lapseSubscription() {
      const { id, plan } = (await state.read()).subscription ?? { id: createId(), plan: 'monthly' as const };
      const subscription = { id, plan, expiryTime: getTime() - DAY_MS };
      await state.update({ subscription, willRenew: false, isFinished: false });
      changes.emit();
    },
  };
}
