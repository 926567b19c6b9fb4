import createClient from 'openapi-fetch';

import { ApiError } from '@/services/api/api-error';
import { decodeBase64, encodeBase64 } from '@/services/api/base64';
import { openLiveUpdates } from '@/services/api/live-updates';
import type { components, paths } from '@/services/api/schema';
import type { Api } from '@/services/api/types';

const RESPONSE_TIMEOUT_MS = 10_000;
/** A page of records may take longer to arrive on a slow connection than the server may take to answer. */
const BODY_TIMEOUT_MS = 60_000;

type RequestOptions = {
  headers: { Authorization?: string };
  signal: AbortSignal;
  fetch: (request: Request) => Promise<Response>;
};

interface Reply<Data> {
  data?: Data;
  error?: components['schemas']['ApiError'];
  response: Response;
}

/** Adds the token and the timeouts to one request, and turns every failure into an `ApiError`. */
async function sendRequest<Data>(
  token: string | undefined,
  startRequest: (options: RequestOptions) => Promise<Reply<Data>>,
): Promise<Data> {
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), RESPONSE_TIMEOUT_MS);

  async function fetchResponse(request: Request): Promise<Response> {
    const response = await fetch(request);
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), BODY_TIMEOUT_MS);
    return response;
  }

  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const { data, error, response } = await startRequest({ headers, signal: controller.signal, fetch: fetchResponse })
    .catch(() => Promise.reject(new ApiError('unreachable')))
    .finally(() => clearTimeout(timer));
  if (!response.ok) throw error?.code ? new ApiError(error.code, error) : new ApiError('unreachable');
  return data as Data;
}

export function createHttpApi(serverUrl: string): Api {
  const baseUrl = serverUrl.replace(/\/$/, '');
  const client = createClient<paths>({ baseUrl });

  return {
    requestCode: (email) =>
      sendRequest(undefined, (options) => client.POST('/auth/request-code', { ...options, body: { email } })),
    verifyCode: (email, code) =>
      sendRequest(undefined, (options) => client.POST('/auth/verify', { ...options, body: { email, code } })),
    signOut: (token) => sendRequest(token, (options) => client.POST('/auth/signout', options)),
    deleteAccount: (token) => sendRequest(token, (options) => client.DELETE('/auth/account', options)),
    verifyReceipt: (receipt, token) =>
      sendRequest(token, (options) => client.POST('/billing/verify', { ...options, body: receipt })),
    getEntitlement: (token) => sendRequest(token, (options) => client.GET('/billing/entitlement', options)),
    pushRecords: (token, records) =>
      sendRequest(token, (options) => client.POST('/sync/push', { ...options, body: { records } })),
    pullRecords: (token, since) =>
      sendRequest(token, (options) => client.GET('/sync/pull', { ...options, params: { query: { since } } })),
    uploadPortrait: (token, portraitId, jpegBase64) =>
      sendRequest(token, (options) =>
        client.PUT('/portraits/{portraitId}', {
          ...options,
          params: { path: { portraitId } },
          headers: { ...options.headers, 'Content-Type': 'image/jpeg' },
          body: jpegBase64,
          bodySerializer: () => decodeBase64(jpegBase64),
        }),
      ),
    downloadPortrait: (token, portraitId) =>
      sendRequest(token, (options) =>
        client.GET('/portraits/{portraitId}', { ...options, params: { path: { portraitId } }, parseAs: 'arrayBuffer' }),
      ).then(encodeBase64),
    deletePortrait: (token, portraitId) =>
      sendRequest(token, (options) =>
        client.DELETE('/portraits/{portraitId}', { ...options, params: { path: { portraitId } } }),
      ),
    subscribeToChanges: (token, listener) => openLiveUpdates(baseUrl, token, listener),
    getPageUrl: (page) => `${baseUrl}/${page}`,
  };
}
