import { screen } from '@testing-library/react-native';

import { openCard, openSheet } from '@/tests/app/sheet/support';
import { buildCharacter } from '@/tests/support/build-character';
import {
  enterText,
  findControl,
  listControlNames,
  openTab,
  pressControl,
  restartApp,
} from '@/tests/support/render-app';
import type { Character, InventoryItem } from '@/types/character';

const fighter = buildCharacter({ classLevels: { fighter: 1 }, abilities: { str: 16 } });

async function openEquipment(character: Character) {
  const services = await openSheet(character);
  await pressControl(/^Equipment/);
  return services;
}

function carryItems(character: Character, ...itemIds: string[]): Character {
  return { ...character, items: itemIds.map((itemId) => ({ id: itemId, itemId, quantity: 1, isEquipped: false })) };
}

function createAttunedRing(id: string): InventoryItem {
  return {
    id,
    quantity: 1,
    isEquipped: true,
    isAttuned: true,
    custom: { name: `Ring ${id}`, requiresAttunement: true, effects: [] },
  };
}

test('armor from the catalog raises the Armor Class once equipped', async () => {
  await openEquipment(fighter);

  await pressControl('Add items');
  await enterText('Search equipment', 'chain mail');
  await pressControl('Add Chain Mail');
  await pressControl('Done');
  await pressControl('Equip Chain Mail');

  expect(await findControl(/^Armor Class,? 16/)).toBeOnTheScreen();
});

test('armor warns about missing training and Strength', async () => {
  await openEquipment(carryItems(buildCharacter({ classLevels: { wizard: 1 } }), 'plate-armor'));

  await pressControl('Equip Plate Armor');

  expect(screen.getByText(/aren't trained with Heavy armor/)).toBeOnTheScreen();
  expect(screen.getByText(/Needs Strength 15/)).toBeOnTheScreen();
});

test('a typed quantity changes the carried weight', async () => {
  await openEquipment(carryItems(fighter, 'torch'));

  await pressControl(/^Torch/);
  await enterText('Quantity', '12');
  await pressControl('Close');

  expect(screen.getByText('Carrying 12 lb., coins included')).toBeOnTheScreen();
});

test('unpacking replaces a pack with its contents', async () => {
  await openEquipment(carryItems(fighter, 'explorers-pack'));

  await pressControl(/^Explorer's Pack/);
  await pressControl('Unpack');

  expect(screen.getByText('Rations ×10')).toBeOnTheScreen();
  expect(screen.queryByText("Explorer's Pack")).toBeNull();
});

test('an item is removed after a confirmation', async () => {
  await openEquipment(carryItems(fighter, 'torch'));

  await pressControl(/^Torch/);
  await pressControl('Remove');
  await pressControl('Remove');

  expect(screen.getByText('Your pack is empty')).toBeOnTheScreen();
});

describe('coins', () => {
  async function spendGold(amount: string) {
    await openEquipment({ ...fighter, coins: { ...fighter.coins, gp: 30 } });
    await pressControl('Gold pieces, 30 GP');
    await enterText('Amount', amount);
    await pressControl('Spend');
  }

  test('spending subtracts from the purse', async () => {
    await spendGold('12');

    expect(await findControl('Gold pieces, 18 GP')).toBeOnTheScreen();
  });

  test.each([
    ['31', 'You have only 30.'],
    ['1.5', 'Enter a whole number, such as 25.'],
  ])('spending %s is refused', async (amount, message) => {
    await spendGold(amount);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});

describe('custom items', () => {
  test('a +1 sword adds 1 to its attack and shows in the Breakdown', async () => {
    await openEquipment(fighter);

    await pressControl('Custom item');
    await pressControl(/^Based on/);
    await pressControl('Longsword');
    await pressControl('Make it +1');
    await pressControl('Save item');
    await pressControl('Back');
    await pressControl(/^To hit: \+1 Longsword attack,? \+6/);

    expect(await screen.findByText('Item')).toBeOnTheScreen();
  });

  test('a Cloak of Protection adds 1 to Armor Class and saves, also after a restart', async () => {
    const services = await openEquipment(fighter);

    await pressControl('Custom item');
    await enterText('Name', 'Cloak of Protection');
    await pressControl('Add a bonus');
    await pressControl('Armor Class');
    await pressControl('Add a bonus');
    await pressControl('Saving throws');
    await pressControl('Requires attunement', 'switch');
    await pressControl('Save item');
    await restartApp(services);

    await openTab('Characters');
    await openCard(fighter);
    expect(await findControl(/^Armor Class,? 11/)).toBeOnTheScreen();
    expect(await findControl(/^Wisdom sav.* \+1/)).toBeOnTheScreen();
  });

  test('a fourth attunement is refused, and the form keeps its text', async () => {
    await openEquipment({ ...fighter, items: ['a', 'b', 'c'].map(createAttunedRing) });

    await pressControl('Custom item');
    await enterText('Name', 'Amulet');
    await pressControl('Requires attunement', 'switch');
    await pressControl('Save item');

    expect(await screen.findByText(/attuned to only 3 items/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Amulet')).toBeOnTheScreen();
  });

  test('charges show beside the item', async () => {
    await openEquipment(fighter);

    await pressControl('Custom item');
    await enterText('Name', 'Wand of Sparks');
    await pressControl('Increase charges');
    await pressControl('Increase charges');
    await pressControl('Save item');

    expect(await findControl(/^Wand of Sparks 2\/2\scharges/)).toBeOnTheScreen();
  });

  test('an item without a name is refused', async () => {
    await openEquipment(fighter);

    await pressControl('Custom item');
    await pressControl('Save item');

    expect(await screen.findByRole('alert')).toHaveTextContent('Give the item a name.');
  });

  test('leaving with typed text asks first', async () => {
    await openEquipment(fighter);
    await pressControl('Custom item');
    await enterText('Name', 'Amulet');

    await pressControl('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    await pressControl('Discard');

    expect(listControlNames()).not.toContain('Save item');
  });
});
