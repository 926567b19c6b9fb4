import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { useServices } from '@/hooks/use-services';
import type { AppStore } from '@/store';
import { startBackgroundTasks } from '@/store/account/background-tasks';

/** Runs subscription checks and sync for as long as it is mounted. */
export function AccountHost(): null {
  const store = useStore() as AppStore;
  const services = useServices();
  useEffect(() => startBackgroundTasks(store, services), [store, services]);
  return null;
}
