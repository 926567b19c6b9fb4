import range from 'lodash/range';
import { test } from 'vitest';

import { createTestServer } from '@/tests/support/account-services';
import { checkSimulation } from '@/tests/support/sync-simulation';

test.each(range(1, 101))('three devices converge and lose no edit with seed %i', async (seed) => {
  await checkSimulation(createTestServer(), seed, 150);
});
