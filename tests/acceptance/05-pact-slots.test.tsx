import { openPlay, pressControls } from '@/tests/app/play/support';
import { listControlNames } from '@/tests/support/render-app';

test('a Short Rest restores pact slots and not Sorcerer slots', async () => {
  await openPlay(
    { classLevels: { warlock: 2, sorcerer: 1 }, abilities: { cha: 16 } },
    { pactUsed: 2, slotsUsed: [0, 2, 0, 0, 0, 0, 0, 0, 0, 0] },
  );

  await pressControls('Rest', 'Finish Short Rest');

  expect(listControlNames()).toContain('Spend Pact slot (level 1), 2 of 2 left');
  expect(listControlNames()).toContain('Regain Level 1 slot, 0 of 2 left');
});
