import type { AppThunk } from '@/store';

/** Writes outstanding changes, and resolves to whether all of them have reached device storage. */
export function flushStorage(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, services) => services.flushWrites();
}
