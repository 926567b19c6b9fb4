import { afterAll, beforeAll, test } from 'vitest';

import { type DjangoServer, startDjangoServer } from '@/scripts/browser/django-server';
import { describeApiContract } from '@/tests/support/api-contract';
import { checkSimulation } from '@/tests/support/sync-simulation';

let server: DjangoServer;

beforeAll(async () => {
  server = await startDjangoServer();
});
afterAll(() => server?.stop());

describeApiContract(() => server);

test.each([1, 2, 3])('three devices converge and lose no edit with seed %i', async (seed) => {
  await checkSimulation(server, seed, 150);
});
