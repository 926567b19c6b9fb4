import type { Api } from '@/services/api/types';
import type { AppThunk } from '@/store';
import { setServerOffset } from '@/store/clock';

/** A smaller difference is network latency. */
const CLOCK_TOLERANCE_MS = 2000;

/**
 * Makes one call as the signed-in account. Rejects with `SyncCancelledError` if the session has changed or sync has
 * stopped meanwhile, so that a late reply is never applied to another account's data.
 */
export type CallServer = <Result>(request: (api: Api, token: string) => Promise<Result>) => Promise<Result>;

export class SyncCancelledError extends Error {}

export function observeServerTime(serverTime: string): AppThunk {
  return (dispatch, getState, services) => {
    const offsetMs = Date.parse(serverTime) - services.getTime();
    if (Math.abs(offsetMs - getState().clock.serverOffsetMs) > CLOCK_TOLERANCE_MS) dispatch(setServerOffset(offsetMs));
  };
}
