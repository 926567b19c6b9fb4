import { openPlay } from '@/tests/app/play/support';
import { listControlNames } from '@/tests/support/render-app';

test('a Wizard 3 / Paladin 2 has 4/3 slots and a DC for each class', async () => {
  await openPlay({ classLevels: { wizard: 3, paladin: 2 }, abilities: { str: 13, int: 16, cha: 14 } });

  const names = listControlNames();
  expect([...new Set(names.filter((name) => /^Spend Level/.test(name)))]).toEqual([
    'Spend Level 1 slot, 4 of 4 left',
    'Spend Level 2 slot, 3 of 3 left',
  ]);
  expect(names).toContain('Wizard spell save DC 14');
  expect(names).toContain('Paladin spell save DC 13');
});
