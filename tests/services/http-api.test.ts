import { afterEach, expect, test, vi } from 'vitest';

import { createHttpApi } from '@/services/api/http-api';

const api = createHttpApi('https://castquill.example');

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

test('a request without an answer becomes unreachable after 10 seconds', async () => {
  vi.useFakeTimers();
  vi.stubGlobal('fetch', ({ signal }: Request) => new Promise((_resolve, reject) => (signal.onabort = reject)));
  const handleError = vi.fn();
  void api.requestCode('player@example.com').catch(handleError);

  await vi.advanceTimersByTimeAsync(9999);
  expect(handleError).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'unreachable' }));
});

test.each([502, 401, 200])('an HTML page with status %i, as from a proxy, counts as unreachable', async (status) => {
  vi.stubGlobal('fetch', async () => new Response('<html></html>', { status }));

  await expect(api.pullRecords('token')).rejects.toMatchObject({ code: 'unreachable' });
});
