import maxBy from 'lodash/maxBy';

import type { TokenStore } from '@/services/account/types';
import { hasErrorCode } from '@/services/api/api-error';
import type { Api, Entitlement, Receipt } from '@/services/api/types';
import type { Billing, DeviceEntitlement, PlanId, PlatformStore, StoreTransaction } from '@/services/billing/types';

export const PRODUCT_IDS: Record<PlanId, string> = { yearly: 'castquill.yearly', monthly: 'castquill.monthly' };

const PLAN_IDS = Object.keys(PRODUCT_IDS) as PlanId[];

interface BillingDependencies {
  platform: Receipt['platform'];
  platformStore: PlatformStore;
  api: Api;
  tokenStore: TokenStore;
}

export function createBilling({ platform, platformStore, api, tokenStore }: BillingDependencies): Billing {
  /** Finishes `transaction` only once the server has it, so that the store delivers it again after a failure. */
  async function verifyTransaction(transaction: StoreTransaction, token?: string): Promise<Entitlement | undefined> {
    try {
      const entitlement = await api.verifyReceipt({ platform, receipt: transaction.receipt }, token);
      // A transaction that stays unfinished is listed again, and finished then.
      await platformStore.finishTransaction(transaction.id).catch(() => undefined);
      return entitlement;
    } catch (error) {
      if (token && hasErrorCode(error, 'unauthenticated')) return verifyTransaction(transaction);
      if (hasErrorCode(error, 'receipt_invalid')) return undefined;
      throw error;
    }
  }

  async function verifyTransactions(token?: string): Promise<Entitlement | undefined> {
    const entitlements: Entitlement[] = [];
    for (const transaction of await platformStore.listTransactions()) {
      const entitlement = await verifyTransaction(transaction, token);
      if (entitlement) entitlements.push(entitlement);
    }
    return maxBy(entitlements, ({ expiresAt }) => (expiresAt ? Date.parse(expiresAt) : 0));
  }

  async function getAccountEntitlement(token: string): Promise<DeviceEntitlement> {
    return { ...(await api.getEntitlement(token)), isAccountOnly: true };
  }

  async function getEntitlement(): Promise<DeviceEntitlement | undefined> {
    const token = await tokenStore.read();
    if (!token) return verifyTransactions();
    let receiptEntitlement: Entitlement | undefined;
    try {
      receiptEntitlement = await verifyTransactions(token);
    } catch (error) {
      // Without the store, the account can prove a subscription but not the lack of one.
      const entitlement = hasErrorCode(error, 'unreachable') ? undefined : await getAccountEntitlement(token);
      if (entitlement?.expiresAt) return entitlement;
      throw error;
    }
    return receiptEntitlement ?? getAccountEntitlement(token);
  }

  return {
    platform,
    getEntitlement,
    async getPlans() {
      const products = await platformStore.getProducts(Object.values(PRODUCT_IDS));
      const plans = PLAN_IDS.flatMap((planId) =>
        products.filter((product) => product.id === PRODUCT_IDS[planId]).map((product) => ({ ...product, id: planId })),
      );
      if (plans.length === 0) throw new Error('The store returned no product for PRODUCT_IDS');
      return plans;
    },
    async purchase(planId) {
      const status = await platformStore.purchaseProduct(PRODUCT_IDS[planId]);
      if (status !== 'purchased') return { status };
      const entitlement = await getEntitlement().catch(() => undefined);
      return entitlement?.expiresAt ? { status: 'verified', entitlement } : { status: 'unverified' };
    },
    async restore() {
      await platformStore.syncTransactions();
      return getEntitlement();
    },
    subscribeToPurchases(listener) {
      const subscription = platformStore.addListener('onTransactionsChange', listener);
      return () => subscription.remove();
    },
  };
}
