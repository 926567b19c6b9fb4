import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import type { Plan } from '@/services/billing/types';

type PlansState = { status: 'loading' | 'unavailable' } | { status: 'ready'; plans: Plan[] };

/** The plans at the store's prices. */
export function usePlans(): { state: PlansState; reload: () => void } {
  const { billing } = useServices();
  const [state, setState] = useState<PlansState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    billing.getPlans().then(
      (plans) => setState({ status: 'ready', plans }),
      () => setState({ status: 'unavailable' }),
    );
  }, [billing, isLoading]);

  return { state, reload: () => setState({ status: 'loading' }) };
}
