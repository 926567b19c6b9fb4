import { screen } from '@testing-library/react-native';

import { openPlay, pressControls } from '@/tests/app/play/support';
import type { CharacterOptions } from '@/tests/support/build-character';
import { listControlNames } from '@/tests/support/render-app';

const DRUID: CharacterOptions = {
  classLevels: { druid: 3 },
  abilities: { con: 14 },
  selections: { 'druid/known-forms': ['wolf', 'rat'] },
};

const SUMMON_OWL = ['Use Wild Companion (Wild Shape)', 'Summon Owl'];

test('shifting takes two taps and reverting one', async () => {
  await openPlay(DRUID);
  await pressControls('Use Wild Shape', 'Shift into Wolf');
  expect(listControlNames()).toEqual(expect.arrayContaining(['Wild Shape: Wolf stat block', 'Temporary Hit Points 3']));
  await pressControls('Revert to your own form');
  expect(listControlNames()).not.toContain('Wild Shape: Wolf stat block');
});

test('a Druid without forms is led to the choice', async () => {
  await openPlay({ classLevels: { druid: 2 } });
  await pressControls('Use Wild Shape', 'Choose forms');
  expect(await screen.findByText('Riding Horse')).toBeOnTheScreen();
});

test('closing the creature picker spends nothing', async () => {
  await openPlay(DRUID);
  await pressControls('Use Wild Companion (Wild Shape)', 'Close');
  expect(listControlNames()).toContain('Spend Wild Shape, 2 of 2 left');
});

test("a companion's attack rolls from its stat block", async () => {
  await openPlay(DRUID, {}, { getRandom: () => 0.99 });
  await pressControls(...SUMMON_OWL, /^Owl stat block/, 'Roll Talons', 'Roll Talons attack');
  expect(screen.getByText('23')).toBeOnTheScreen();
});

test('Undo brings back a companion that damage removed', async () => {
  await openPlay(DRUID);
  await pressControls(...SUMMON_OWL, 'Owl Hit Points 1 of 1', '3', 'Damage: It is gone');
  expect(listControlNames()).not.toContain('Owl Hit Points 1 of 1');
  await pressControls(/^Undo: /);
  expect(listControlNames()).toContain('Owl Hit Points 1 of 1');
});
