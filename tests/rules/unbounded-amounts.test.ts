import { expect, test } from 'vitest';

import { resolveAmount } from '@/rules';
import { computeValue, createTerm } from '@/rules/sheet/compute-value';
import type { SourcedEffect } from '@/types/sheet';

const SCOPE = { level: 20, classes: [], computedValues: {} };

test('a formula stops at 9999', () => {
  expect(resolveAmount({ from: 'characterLevel', multiplier: 999 }, SCOPE)).toBe(9999);
});

test('repeated multipliers stop at 9999', () => {
  const doubling: SourcedEffect = { effect: { op: 'multiply', target: 'ac', value: 2 }, sourceLabel: 'Doubling' };
  const spec = { label: 'AC', format: 'number' as const, glossaryId: 'armor-class', terms: [createTerm('Base', 10)] };
  expect(computeValue(SCOPE, spec, Array(20).fill(doubling)).total).toBe(9999);
});
