import type { Entitlement, Receipt } from '@/services/api/types';

export type PlanId = Exclude<Entitlement['plan'], 'none'>;

export interface StoreProduct {
  id: string;
  /** Formatted by the store, in the buyer's currency. */
  displayPrice: string;
  price: number;
}

export interface StoreTransaction {
  id: string;
  receipt: string;
}

export type StorePurchaseStatus = 'purchased' | 'pending' | 'cancelled';

/** StoreKit or Google Play billing, as the `store-billing` native module exposes it. */
export interface PlatformStore {
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchaseProduct(productId: string): Promise<StorePurchaseStatus>;
  /** The paid subscriptions of the store account, and every transaction that is not finished. */
  listTransactions(): Promise<StoreTransaction[]>;
  /** Tells the store that the purchase is delivered. */
  finishTransaction(transactionId: string): Promise<void>;
  /** Reloads the store account's purchases. On iOS it may ask for a password. */
  syncTransactions(): Promise<void>;
  /** Reports renewals, refunds and approvals of pending purchases. */
  addListener(eventName: 'onTransactionsChange', listener: () => void): { remove(): void };
}

export interface Plan extends Omit<StoreProduct, 'id'> {
  id: PlanId;
}

export interface DeviceEntitlement extends Entitlement {
  /** Whether it came from the account, with no receipt of this device. */
  isAccountOnly?: boolean;
}

export type PurchaseResult =
  | { status: 'verified'; entitlement: DeviceEntitlement }
  /** `unverified`: the store has charged, but the server has not confirmed it yet. */
  | { status: 'unverified' | 'pending' | 'cancelled' };

export interface Billing {
  platform: Receipt['platform'];
  /** Rejects when the store is unavailable or sells no plan. */
  getPlans(): Promise<Plan[]>;
  /** Rejects when the store reports a failure. */
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<DeviceEntitlement | undefined>;
  /**
   * Verifies this device's receipts and the account with the server. Resolves to `undefined`, without a request, when
   * there is neither. Rejects when the answer is unknown.
   */
  getEntitlement(): Promise<DeviceEntitlement | undefined>;
  /** Returns a function that unsubscribes. */
  subscribeToPurchases(listener: () => void): () => void;
}
