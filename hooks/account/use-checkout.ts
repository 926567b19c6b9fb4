import { useState } from 'react';

import { useAppDispatch } from '@/hooks/use-store';
import type { PlanId } from '@/services/billing/types';
import {
  type PurchaseOutcome,
  purchasePlan,
  refreshEntitlement,
  type RestoreOutcome,
  restorePurchases,
} from '@/store/entitlement/thunks';

export type CheckoutOutcome = PurchaseOutcome | RestoreOutcome;

export interface Checkout {
  status: CheckoutOutcome | 'idle' | 'purchasing' | 'restoring' | 'verifying';
  isBusy: boolean;
  purchase: (planId: PlanId) => Promise<void>;
  restore: () => Promise<void>;
  /** Asks the server again about a purchase that the store has already charged. */
  retryVerification: () => Promise<void>;
}

export function useCheckout(): Checkout {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<Checkout['status']>('idle');
  return {
    status,
    isBusy: status === 'purchasing' || status === 'restoring' || status === 'verifying',
    async purchase(planId) {
      setStatus('purchasing');
      setStatus(await dispatch(purchasePlan(planId)));
    },
    async restore() {
      setStatus('restoring');
      setStatus(await dispatch(restorePurchases()));
    },
    async retryVerification() {
      setStatus('verifying');
      await dispatch(refreshEntitlement());
      setStatus('unverified');
    },
  };
}
