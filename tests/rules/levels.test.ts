import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import { addLevel, checkMulticlassPrerequisite, compareSheets, deriveSheet, removeLastLevel } from '@/rules';
import { buildSheet, getEditedCharacter, getTotal } from '@/tests/rules/fixtures/sheets';
import { buildCharacter } from '@/tests/support/build-character';

const wizard = buildCharacter({ classLevels: { wizard: 4 }, abilities: { str: 8, dex: 14, con: 14, int: 16 } });

describe('multiclassing', () => {
  const sheet = deriveSheet(getEditedCharacter(addLevel(wizard, 'fighter', officialContent)), officialContent);

  it("gives a new class's later-level Hit Points", () => {
    expect(getTotal(sheet, 'hp.max')).toBe(34);
  });

  it("gives neither the new class's saves nor Heavy armor training", () => {
    const targets = sheet.proficiencies.map(({ target }) => target).filter((target) => /^(save|armor)\./.test(target));
    expect(targets.sort()).toEqual(['armor.light', 'armor.medium', 'armor.shield', 'save.int', 'save.wis']);
  });

  it('refuses a class that needs both abilities, with the reason', () => {
    expect(addLevel(wizard, 'paladin', officialContent)).toEqual({
      isAllowed: false,
      reason: 'Multiclassing with Paladin needs Strength 13 and Charisma 13. You have Strength 8 and Charisma 10.',
    });
  });

  it('also checks the current class', () => {
    const fighter = buildCharacter({ classLevels: { fighter: 1 }, abilities: { int: 16 } });
    expect(checkMulticlassPrerequisite('wizard', fighter, officialContent)).toEqual({
      isAllowed: false,
      reason: 'Multiclassing with Fighter needs Strength 13 or Dexterity 13. You have Strength 10 and Dexterity 10.',
    });
  });

  it('needs no score for another level in the same class', () => {
    expect(addLevel(buildCharacter({ classLevels: { paladin: 1 } }), 'paladin', officialContent).isAllowed).toBe(true);
  });

  it('warns when the scores no longer meet a prerequisite', () => {
    expect(buildSheet({ classLevels: { wizard: 1, cleric: 1 }, abilities: { int: 13 } }).multiclassWarnings).toEqual([
      'Multiclassing with Cleric needs Wisdom 13. You have Wisdom 10.',
    ]);
  });
});

describe('addLevel', () => {
  it('stops at level 20', () => {
    expect(addLevel(buildCharacter({ classLevels: { wizard: 20 } }), 'wizard', officialContent).isAllowed).toBe(false);
  });

  it.each([0, 7, 2.5])('refuses %d as the roll of a d6', (roll) => {
    expect(addLevel(wizard, 'wizard', officialContent, roll)).toEqual({
      isAllowed: false,
      reason: 'Enter a roll from 1 to 6.',
    });
  });
});

describe('removeLastLevel', () => {
  const skilledWizard = {
    ...wizard,
    selections: {
      'wizard/4/feat': ['skilled'],
      'wizard/4/feat/skilled/proficiencies': ['skill.arcana', 'skill.nature', 'skill.stealth'],
    },
    copiedSpellIds: { wizard: ['web'] },
  };
  const lowered = removeLastLevel(skilledWizard, officialContent);

  it("removes the level's feat and its proficiencies", () => {
    expect(deriveSheet(lowered, officialContent).skillProfs).toEqual(['athletics', 'intimidation']);
  });

  it("forgets the level's selections, so that taking it again asks again", () => {
    expect(lowered.selections).toEqual({});
  });

  it('keeps copied spells', () => {
    expect(deriveSheet(lowered, officialContent).spellcasting[0].spellbookSpellIds).toEqual(['web']);
  });

  it('keeps level 1', () => {
    expect(removeLastLevel(buildCharacter({ classLevels: { wizard: 1 } }), officialContent).levels).toHaveLength(1);
  });
});

describe('compareSheets', () => {
  const [second, third] = [2, 3].map((cleric) =>
    buildSheet({ classLevels: { cleric }, subclassIds: { cleric: 'life-domain' } }),
  );

  it('lists the changed numbers', () => {
    expect(
      compareSheets(second, third).changedValues.map(({ label, before, after }) => `${label}: ${before} → ${after}`),
    ).toEqual([
      'Hit Point maximum: 13 → 18',
      'Cleric prepared spells: 5 → 6',
      'Hit Dice: 2d8 → 3d8',
      'Level 1 spell slots: 3 → 4',
      'Level 2 spell slots: — → 2',
    ]);
  });

  it('lists gained features and spells', () => {
    const { gainedFeatures, gainedNames } = compareSheets(second, third);
    expect(gainedFeatures.map(({ name }) => name)).toContain('Disciple of Life');
    expect(gainedNames).toEqual(['Bless', 'Cure Wounds', 'Aid', 'Lesser Restoration']);
  });

  it('lists lost features', () => {
    expect(compareSheets(third, second).lostFeatures.map(({ name }) => name)).toContain('Disciple of Life');
  });

  it('lists only the open items that changed', () => {
    expect(compareSheets(second, third).openedItems.map(({ id }) => id)).toEqual(['prepared/cleric']);
  });
});
