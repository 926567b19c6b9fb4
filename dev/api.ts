import { interceptRequests } from '@/dev/fakes/intercepted-api';
import type { StoredValue } from '@/dev/fakes/stored-value';
import { DEFAULT_DEV_SETTINGS, type DevSettings } from '@/dev/settings';
import { ApiError, hasErrorCode } from '@/services/api/api-error';
import { createHttpApi } from '@/services/api/http-api';
import type { Api } from '@/services/api/types';

/** Sends each request to the Django dev server on `hostname`, or to `memoryServer`, as `settings` say at that moment. */
export function createDevApi(hostname: string, settings: StoredValue<DevSettings>, memoryServer: Api): Api {
  let server = createHttpApi(`http://${hostname}:${DEFAULT_DEV_SETTINGS.serverPort}`);

  const requests = interceptRequests(async (send) => {
    const { isOffline, server: serverKind, serverPort } = await settings.read();
    if (isOffline) throw new ApiError('unreachable');
    server = serverKind === 'memory' ? memoryServer : createHttpApi(`http://${hostname}:${serverPort}`);
    return send(server);
  });

  return {
    ...requests,
    // A purchase made while signed out succeeds even when the Django server is not running.
    verifyReceipt: (receipt, token) =>
      requests.verifyReceipt(receipt, token).catch(async (error: unknown) => {
        if (token || !hasErrorCode(error, 'unreachable') || (await settings.read()).isOffline) throw error;
        return memoryServer.verifyReceipt(receipt);
      }),
    subscribeToChanges: (token, listener) => server.subscribeToChanges(token, listener),
    getPageUrl: (page) => server.getPageUrl(page),
  };
}
