import { expect, test } from 'vitest';

import { officialContent } from '@/data/content';
import { deriveSheet, listChoiceOptions } from '@/rules';
import { buildCharacter } from '@/tests/support/build-character';

const MASTERY_CHOICE_ID = 'fighter/weapon-mastery';

const fighter = buildCharacter({
  classLevels: { fighter: 1 },
  equippedItemIds: ['arcane-focus-staff'],
  selections: { [MASTERY_CHOICE_ID]: ['quarterstaff'] },
});
const sheet = deriveSheet(fighter, officialContent);

test('Quarterstaff mastery covers a staff focus', () => {
  expect(sheet.attacks[0]).toMatchObject({ name: 'Arcane Focus (Staff)', mastery: 'topple' });
});

test('a staff focus is not a Weapon Mastery option of its own', () => {
  const choice = sheet.choices.find(({ id }) => id === MASTERY_CHOICE_ID)!;
  const optionIds = listChoiceOptions(choice, fighter, sheet, officialContent).map(({ id }) => id);
  expect(optionIds.filter((id) => id.endsWith('staff'))).toEqual(['quarterstaff']);
});

test('a staff focus serves as a Quarterstaff pact weapon', () => {
  const warlock = buildCharacter({
    classLevels: { warlock: 1 },
    abilities: { cha: 16 },
    equippedItemIds: ['arcane-focus-staff'],
    selections: {
      'warlock/invocations': ['pact-of-the-blade'],
      'warlock/invocations/pact-of-the-blade/weapon': ['quarterstaff'],
    },
  });
  const { attacks, computedValues } = deriveSheet(warlock, officialContent);
  expect(attacks.map(({ name }) => name)).toEqual(['Arcane Focus (Staff)', 'Unarmed Strike']);
  expect(computedValues[attacks[0].attackKey].total).toBe(5);
});
