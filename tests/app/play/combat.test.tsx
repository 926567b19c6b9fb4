import { screen } from '@testing-library/react-native';

import { CLERIC, openPlay, pressControls, takeDamage } from '@/tests/app/play/support';
import { enterText, findControl, listControlNames, pressControl } from '@/tests/support/render-app';

/** 10 HP. */
const FIGHTER = { classLevels: { fighter: 1 }, equippedItemIds: ['longsword'] };

test('a resource use takes one tap, and starts its feature', async () => {
  await openPlay({ classLevels: { barbarian: 1 } });
  await pressControl('Spend Rage, 2 of 2 left');
  expect(listControlNames()).toEqual(expect.arrayContaining(['Regain Rage, 1 of 2 left', 'Rage is active']));
});

test('Half damage rounds down', async () => {
  await openPlay(FIGHTER);
  await pressControls('Hit Points 10 of 10', '9', 'Half damage', /^Damage:/);
  expect(listControlNames()).toContain('Hit Points 6 of 10');
});

test('one more tap on the damage type applies Resistance', async () => {
  await openPlay({ classLevels: { barbarian: 1 } });
  await pressControls('Use Rage', 'Hit Points 12 of 12', '9', 'Slashing', 'Damage: 8 HP');
  expect(listControlNames()).toContain('Hit Points 8 of 12');
});

test('three failed death saves kill, and Undo takes the last one back', async () => {
  await openPlay(FIGHTER);
  await takeDamage(10);
  await pressControls(/^Mark a failure/, 'Nat 1 on a death save');
  expect(screen.getByRole('heading', { name: 'Dead' })).toBeOnTheScreen();
  await pressControl('Undo');
  expect(listControlNames()).toContain('Mark a failure, 1 so far');
});

test('a rest at 0 HP says why not, and offers healing', async () => {
  await openPlay(FIGHTER, { hp: 0, lifeStatus: 'stable' });
  await pressControl('Rest');
  expect(screen.getByText('You need at least 1 Hit Point to start a rest.')).toBeOnTheScreen();
  await pressControls('Heal first', '1', 'Heal: 1 HP');
  expect(listControlNames()).toContain('Finish Short Rest');
});

test('a Short Rest previews the healing of a rolled Hit Die', async () => {
  await openPlay(FIGHTER, { hp: 2 }, { getRandom: () => 0.45 });
  await pressControls('Rest', 'Roll a d10 Hit Die');
  expect(screen.getByLabelText('Hit Points 2 → 7')).toBeOnTheScreen();
});

test('a condition marks Disadvantage with its source', async () => {
  await openPlay(FIGHTER);
  await pressControls('Change conditions', 'Poisoned', 'Done');
  expect(listControlNames()).toContain('To hit: Longsword attack +2, Disadvantage (Poisoned)');
});

test('a natural 20 doubles the damage dice', async () => {
  await openPlay(FIGHTER, {}, { getRandom: () => 0.999 });
  await pressControls(/^Longsword 5 ft/, 'Roll Longsword attack', /^Roll Slashing damage/);
  expect(screen.getAllByLabelText('d8: 8')).toHaveLength(2);
});

test("an ally's Aid raises Hit Points by its slot level", async () => {
  await openPlay(FIGHTER);
  await pressControls('Add an effect', /^Aid /, 'Increase slot level', 'Start Aid');
  expect(listControlNames()).toContain('Hit Points 20 of 20');
});

test('Arcane Recovery returns the slots picked', async () => {
  await openPlay({ classLevels: { wizard: 1 } }, { slotsUsed: [0, 2, 0, 0, 0, 0, 0, 0, 0, 0] });
  await pressControls('Use Arcane Recovery', 'Increase level 1 slots', 'Use Arcane Recovery');
  expect(listControlNames()).toContain('Spend Level 1 slot, 1 of 2 left');
});

test('a pool refuses more than remains', async () => {
  await openPlay({ classLevels: { paladin: 1 } });
  await pressControls('Spend Lay On Hands', '6');
  expect(await findControl('Spend: Only 5 left')).toBeDisabled();
});

test("the player's own counter appears with its pips", async () => {
  await openPlay(FIGHTER);
  await pressControl('Add a counter');
  await enterText('Name', 'Lucky coin');
  await pressControl('Add counter');
  expect(await findControl('Spend Lucky coin, 3 of 3 left')).toBeOnTheScreen();
});

test('a labelled bonus changes the value until it is removed', async () => {
  await openPlay(CLERIC);
  await pressControls('Armor Class 10', 'Add my own bonus');
  await enterText('Where it comes from', 'Shrine');
  await pressControl('Add bonus');
  await findControl('Remove Shrine');
  expect(screen.getByTestId('breakdown-total')).toHaveTextContent('11');
  await pressControl('Remove Shrine');
  expect(screen.getByTestId('breakdown-total')).toHaveTextContent('10');
});

test('Next turn ends Shield in one tap', async () => {
  await openPlay(FIGHTER, { activeEffects: [{ id: 'shield', sourceKind: 'spell' }] });
  await findControl('Armor Class 15');
  await pressControl('Next turn');
  expect(listControlNames()).toContain('Armor Class 10');
});
