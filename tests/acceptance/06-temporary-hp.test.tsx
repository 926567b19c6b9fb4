import { openPlay, pressControls } from '@/tests/app/play/support';
import { listControlNames } from '@/tests/support/render-app';

test('8 damage, in three taps, takes 5 Temporary HP and then 3 HP', async () => {
  await openPlay({ classLevels: { fighter: 2 }, abilities: { con: 14 } }, { tempHp: 5 });

  await pressControls('Hit Points 20 of 20', '8', 'Damage: 17 HP, 0 temp');

  expect(listControlNames()).toContain('Hit Points 17 of 20');
  expect(listControlNames()).toContain('Temporary Hit Points 0');
});
