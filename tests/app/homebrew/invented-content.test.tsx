import { screen, within } from '@testing-library/react-native';

import { clearChoice, createHero } from '@/tests/app/builder/support';
import { addBenefit, pickOption, pressLabeled, pressRepeatedly } from '@/tests/app/homebrew/support';
import { pressControls } from '@/tests/app/play/support';
import { openSheet } from '@/tests/app/sheet/support';
import { enterText, listControlNames, pressControl } from '@/tests/support/render-app';
import type { Character } from '@/types/character';

/** Opens the editor from the picker of `choiceId`, which is left as the character's only open choice. */
async function createFromChoice(character: Character, choiceId: string, name: string) {
  await openSheet(clearChoice(character, choiceId), { isPaid: true });
  await pressControls(/choices? to make/, 'Choose one by one', 'Create your own');
  await enterText('Name', name);
}

async function pickAndPlay(name: string) {
  await pressControl(new RegExp(`^${name},`), 'radio');
  await pressLabeled('Close', 'Close', 'Play');
}

function getTerm(sourceLabel: string) {
  return screen.root.findAllByProps({ role: 'listitem' }).findLast((term) => within(term).queryByText(sourceLabel));
}

async function playBannerDuelist() {
  await createFromChoice(createHero({ classLevels: { fighter: 9 } }), 'fighter/subclass', 'Banner Duelist');
  await pressLabeled('Add feature');
  await enterText('Feature name', 'Bravado');
  await enterText('What it does', 'Spend a die on a hit.');
  await addBenefit('Dice');
  await pressLabeled('Increase Die');
  await pickOption('Die', 'Grows at set levels');
  await pressLabeled('Add a step to Die');
  await pressRepeatedly('Increase Die step 2 level', 3);
  await pressLabeled('All come back on a: Short Rest', 'Done with this feature', 'Save subclass');
  await pickAndPlay('Banner Duelist');
}

test("a Fighter subclass's dice return on a Short Rest and name their source", async () => {
  await playBannerDuelist();
  await pressLabeled('Spend Bravado, 4 of 4 left', 'Spend Bravado, 3 of 4 left');

  await pressLabeled('Rest', 'Finish Short Rest');

  expect(screen.getAllByLabelText('Spend Bravado, 4 of 4 left')).toHaveLength(4);
  await pressControl(/^Bravado d8/);
  expect(screen.getAllByText('Banner Duelist 3')[0]).toBeOnTheScreen();
});

test("a Fighter subclass's dice grow from d8 to d10 at level 10", async () => {
  await playBannerDuelist();
  expect(screen.getByText('d8 · Short Rest')).toBeOnTheScreen();

  await pressLabeled('Back', 'Level up', 'Advance to level 10', 'Close', 'Play');

  expect(screen.getByText('d10 · Short Rest')).toBeOnTheScreen();
});

test('a one-third casting Rogue subclass shares slots with Wizard levels', async () => {
  const abilities = { str: 8, dex: 14, con: 12, int: 16, wis: 10, cha: 10 };
  await createFromChoice(
    createHero({ classLevels: { rogue: 4, wizard: 2 }, abilities }),
    'rogue/subclass',
    'Inkfinger',
  );
  await pressControl('One-third spellcasting', 'switch');
  await pressLabeled('Spellcasting ability: Charisma', 'Save subclass');

  await pickAndPlay('Inkfinger');

  expect(listControlNames()).toEqual(
    expect.arrayContaining([
      'Spend Level 1 slot, 4 of 4 left',
      'Spend Level 2 slot, 2 of 2 left',
      'Rogue spell save DC 11',
      'Wizard spell save DC 14',
    ]),
  );
});

test('a feat gives 2 Hit Points per level', async () => {
  await createFromChoice(createHero({ classLevels: { fighter: 5 } }), 'fighter/4/feat', 'Ironroot Vigor');
  await enterText('What it does', 'You are hard to fell.');
  await addBenefit('Bonus');
  await pickOption('Bonus', 'Character level');
  await pressLabeled('Increase Per level', 'Save feat');

  await pickAndPlay('Ironroot Vigor');
  await pressLabeled(/^Hit Points \d/, /^Explain/);

  expect(getTerm('Ironroot Vigor')).toHaveTextContent(/\+10$/);
});

test("a feature extends a Dwarf's Darkvision by 30 feet to 150", async () => {
  await createFromChoice(createHero({ classLevels: { rogue: 3 }, speciesId: 'dwarf' }), 'rogue/subclass', 'Well Diver');
  await pressLabeled('Add feature');
  await enterText('Feature name', 'Deepwell Eyes');
  await enterText('What it does', 'You see farther in the dark.');
  await addBenefit('Sense');
  await pressLabeled('Change: Extend it');
  await pressRepeatedly('Decrease Distance', 6);
  await pressLabeled('Done with this feature', 'Save subclass');

  await pickAndPlay('Well Diver');
  await pressControls('Overview', /^Darkvision 150/);

  expect(getTerm('Dwarf')).toHaveTextContent(/120$/);
  expect(getTerm('Deepwell Eyes')).toHaveTextContent(/Well Diver 3\+30$/);
});
