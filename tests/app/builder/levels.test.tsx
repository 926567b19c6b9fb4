import { screen } from '@testing-library/react-native';

import { createHero, expectChange, loadCharacters, swipeBack } from '@/tests/app/builder/support';
import { openSheet } from '@/tests/app/sheet/support';
import { findControl, pressControl } from '@/tests/support/render-app';
import type { Character } from '@/types/character';

/** A Soldier, whose suggested increases raise Constitution to 16: 6 + 3 Hit Points, then 4 + 3 a level. */
const wizard = createHero({
  classLevels: { wizard: 4 },
  abilities: { str: 8, dex: 14, con: 14, int: 16, wis: 10, cha: 10 },
});

async function openEditBuild(character: Character) {
  const services = await openSheet(character);
  await pressControl('More actions');
  await pressControl(/^Edit build/);
  return services;
}

describe('Level up', () => {
  test('previews the level, then opens its choices', async () => {
    await openSheet(wizard);
    await pressControl('Level up');
    expectChange('Hit Point maximum', '30', '37');
    expectChange('Level 3 spell slots', '—', '2');

    await pressControl('Advance to level 5');

    expect(await findControl(/^Spellbook Wizard: choose 2 more/)).toBeOnTheScreen();
  });

  test('stores a rolled Hit Die', async () => {
    const services = await openSheet(wizard, {}, { getRandom: () => 0.99 });
    await pressControl('Level up');
    await pressControl('Roll 1d6');
    await pressControl('Decrease Hit Die roll');

    await pressControl('Advance to level 5');

    expect((await loadCharacters(services))[0].levels.at(-1)).toEqual({ classId: 'wizard', hitDieRoll: 5 });
  });

  test('allows a new class only when its prerequisite is met', async () => {
    const services = await openSheet(wizard);
    await pressControl('Level up');
    await pressControl(/^Another class/);
    expect(await findControl(/^Paladin, .* needs Strength 13 and Charisma 13/, 'radio')).toBeDisabled();

    await pressControl(/^Fighter,/, 'radio');
    await pressControl('Advance to level 5');

    expect((await loadCharacters(services))[0].levels.at(-1)).toEqual({ classId: 'fighter' });
  });
});

describe('Edit build', () => {
  test('level down removes the level with its choices', async () => {
    const services = await openEditBuild(wizard);
    await pressControl(/^Level down/);
    expectChange('Hit Point maximum', '30', '23');

    await pressControl('Remove level 4');

    const [{ levels, selections }] = await loadCharacters(services);
    expect(levels).toHaveLength(3);
    expect(selections['wizard/4/feat']).toBeUndefined();
  });

  test('a swipe back from the level down review returns to Edit build', async () => {
    await openEditBuild(wizard);
    await pressControl(/^Level down/);

    await swipeBack();

    expect(await findControl(/^Level down Remove level 4/)).toBeOnTheScreen();
  });

  test('a swipe back from the review of an unsaved change asks first', async () => {
    await openEditBuild(wizard);
    await pressControl(/^Species/);
    await pressControl('Dwarf', 'radio');
    await pressControl('Review change');

    await swipeBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a new species is previewed, and stored only on Apply', async () => {
    const services = await openEditBuild(wizard);
    await pressControl(/^Species/);
    await pressControl('Dwarf', 'radio');
    await pressControl('Review change');
    expectChange('Hit Point maximum', '30', '34');
    expect((await loadCharacters(services))[0].speciesId).toBe('human');

    await pressControl('Apply change');

    expect(await findControl('Species Dwarf')).toBeOnTheScreen();
  });

  test('leaving with an unsaved change asks first', async () => {
    await openEditBuild(wizard);
    await pressControl(/^Ability scores Str/);
    await pressControl('Increase Strength');
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();

    await pressControl('Discard');

    expect(await findControl(/^Ability scores Str\s8/)).toBeOnTheScreen();
  });

  test('changing a feat continues with the choices inside the new one', async () => {
    await openEditBuild(createHero({ classLevels: { fighter: 4 } }));
    await pressControl(/^Feat Ability Score Improvement/);
    await pressControl(/^Magic Initiate,/, 'radio');
    await pressControl('Review change');
    expect(screen.getByText(/^Added: Magic Initiate\sRemoved: Ability Score Improvement$/)).toBeOnTheScreen();

    await pressControl('Apply change');

    expect(await findControl(/Magic Initiate \(Fighter 4\): choose 1/)).toBeOnTheScreen();
  });

  test("an earlier level's Hit Points can change", async () => {
    const services = await openEditBuild({
      ...wizard,
      levels: [{ classId: 'wizard' }, { classId: 'wizard', hitDieRoll: 1 }],
    });
    await pressControl('Wizard 2 Rolled 1 for Hit Points');
    await pressControl('Take 4');
    await pressControl('Review change');

    await pressControl('Apply change');

    expect((await loadCharacters(services))[0].levels[1]).toEqual({ classId: 'wizard' });
  });

  test('the table rule rounds half casters down', async () => {
    await openEditBuild(createHero({ classLevels: { wizard: 3, paladin: 1 } }));
    await pressControl('Round half casters down', 'switch');
    expectChange('Level 2 spell slots', '3', '2');

    await pressControl('Apply change');

    expect(await findControl('Round half casters down', 'switch')).toBeChecked();
  });
});
