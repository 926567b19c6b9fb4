import { describe, expect, it } from 'vitest';

import { officialContent } from '@/data/content';
import { applySuggestedPicks, deriveSheet, listChoiceOptions, type ChoiceOption } from '@/rules';
import { collectBuild } from '@/rules/progression/collect-build';
import { findFeatProblem } from '@/rules/progression/prerequisites';
import { buildSheet, getChoice, getTotal } from '@/tests/rules/fixtures/sheets';
import { buildCharacter, type CharacterOptions } from '@/tests/support/build-character';

function findOption(options: CharacterOptions, choiceId: string, optionId: string): ChoiceOption | undefined {
  const character = buildCharacter(options);
  const sheet = deriveSheet(character, officialContent);
  return listChoiceOptions(getChoice(sheet, choiceId), character, sheet, officialContent).find(
    ({ id }) => id === optionId,
  );
}

describe('unavailable options', () => {
  it.each<[string, string, CharacterOptions, string]>([
    ['fighter/skills', 'skill.athletics', { classLevels: { fighter: 1 } }, 'You already have it from Soldier.'],
    ['human/feat', 'savage-attacker', { classLevels: { fighter: 1 } }, 'You already have it from Soldier.'],
    ['fighter/4/feat', 'grappler', { classLevels: { fighter: 4 } }, 'Requires Strength or Dexterity 13.'],
    ['fighter/4/feat', 'boon-of-fate', { classLevels: { fighter: 20 } }, 'Requires level 19.'],
    ['wizard/4/feat', 'archery', { classLevels: { wizard: 4, fighter: 1 } }, 'Requires the Fighting Style feature.'],
    [
      'rogue/1/expertise',
      'skill.arcana',
      { classLevels: { rogue: 1 } },
      'Requires proficiency in the skill by this level.',
    ],
    ['rogue/weapon-mastery', 'greataxe', { classLevels: { rogue: 1 } }, 'Requires proficiency with the weapon.'],
    ['background/abilities', 'str', { classLevels: { fighter: 1 }, abilities: { str: 20 } }, "It can't go above 20."],
    [
      'warlock/invocations',
      'thirsting-blade',
      { classLevels: { warlock: 2, fighter: 5 } },
      'Requires Warlock level 5 and Pact of the Blade.',
    ],
    [
      'warlock/invocations',
      'agonizing-blast',
      { classLevels: { warlock: 2 } },
      'Requires a cantrip that it can improve.',
    ],
    [
      'human/feat/magic-initiate/list',
      'wizard',
      { classLevels: { fighter: 1 }, backgroundId: 'sage', selections: { 'human/feat': ['magic-initiate'] } },
      'Already chosen for Magic Initiate (Sage).',
    ],
  ])('%s explains %s', (choiceId, optionId, options, reason) => {
    expect(findOption(options, choiceId, optionId)?.unavailableReason).toBe(reason);
  });

  it('lets a background raise one ability at most twice', () => {
    const findStrength = (selectedIds: string[]) =>
      findOption(
        { classLevels: { fighter: 1 }, selections: { 'background/abilities': selectedIds } },
        'background/abilities',
        'str',
      );
    expect([findStrength(['str'])?.canSelectAgain, findStrength(['str', 'str'])?.canSelectAgain]).toEqual([
      true,
      false,
    ]);
  });

  it('counts earlier increases toward a prerequisite', () => {
    const options = {
      classLevels: { fighter: 4 },
      abilities: { str: 12 },
      selections: { 'background/abilities': ['str'] },
    };
    expect(findOption(options, 'fighter/4/feat', 'grappler')).toMatchObject({
      contentKind: 'feat',
      unavailableReason: undefined,
    });
  });

  it('notes a spell that another source already gives', () => {
    const options = {
      classLevels: { wizard: 1 },
      backgroundId: 'sage',
      selections: { 'background/feat/magic-initiate/cantrips': ['light'] },
    };
    expect(findOption(options, 'wizard/cantrips', 'light')?.note).toBe('You already have it from Magic Initiate.');
  });
});

describe('prerequisites', () => {
  it('names every unmet requirement of a feat', () => {
    const [grappler] = officialContent.feats.filter(({ id }) => id === 'grappler');
    const build = collectBuild(buildCharacter({ classLevels: { fighter: 1 } }), officialContent);
    const position = { index: build.choices.length, characterLevel: 1 };
    expect(findFeatProblem(build, position, grappler)).toBe('Requires level 4 and Strength or Dexterity 13.');
  });

  it.each([
    [2, undefined],
    [1, 'Requires Warlock level 2.'],
  ])("Devil's Sight at Warlock level %i has the problem %s", (level, expectedReason) => {
    const option = findOption({ classLevels: { warlock: level } }, 'warlock/invocations', 'devils-sight');
    expect(option).toMatchObject({ unavailableReason: expectedReason });
  });
});

describe('selections', () => {
  it('reopens a choice whose selection became illegal, with the reason', () => {
    const sheet = buildSheet({
      classLevels: { wizard: 1 },
      backgroundId: 'sage',
      selections: { 'wizard/skills': ['skill.arcana', 'skill.nature'] },
    });
    expect(sheet.openItems.find(({ id }) => id === 'wizard/skills')?.detail).toBe(
      'Wizard: choose 1 more. Arcana no longer counts. You already have it from Sage.',
    );
  });

  it('applies no more selections than the count', () => {
    const sheet = buildSheet({
      classLevels: { fighter: 1 },
      selections: { 'background/abilities': ['str', 'dex', 'con', 'con'] },
    });
    expect(getTotal(sheet, 'ability.con')).toBe(11);
  });

  it('keeps the choices of two copies of a feat apart', () => {
    const selections = {
      'human/feat': ['skilled'],
      'human/feat/skilled/proficiencies': ['skill.arcana'],
      'fighter/4/feat': ['skilled'],
      'fighter/4/feat/skilled/proficiencies': ['skill.nature'],
    };
    expect(buildSheet({ classLevels: { fighter: 4 }, selections }).skillProfs).toEqual([
      'arcana',
      'athletics',
      'intimidation',
      'nature',
    ]);
  });

  it('accepts an invocation stored before its prerequisite', () => {
    const selections = { 'warlock/invocations': ['thirsting-blade', 'pact-of-the-blade'] };
    expect(buildSheet({ classLevels: { warlock: 5 }, selections }).invocationIds).toEqual([
      'pact-of-the-blade',
      'thirsting-blade',
    ]);
  });

  it('makes a repeated invocation improve another cantrip', () => {
    const selections = {
      'warlock/cantrips': ['eldritch-blast', 'chill-touch'],
      'warlock/invocations': ['agonizing-blast', 'agonizing-blast'],
      'warlock/invocations/agonizing-blast/cantrip': ['eldritch-blast'],
      'warlock/invocations/agonizing-blast/2/cantrip': ['eldritch-blast', 'chill-touch'],
    };
    const sheet = buildSheet({ classLevels: { warlock: 2 }, selections });
    expect(getChoice(sheet, 'warlock/invocations/agonizing-blast/2/cantrip').selectedIds).toEqual(['chill-touch']);
  });

  it('makes a repeated invocation take another feat', () => {
    const prefix = 'warlock/invocations/lessons-of-the-first-ones';
    const selections = {
      'warlock/invocations': ['lessons-of-the-first-ones', 'lessons-of-the-first-ones'],
      [`${prefix}/feat`]: ['skilled'],
      [`${prefix}/2/feat`]: ['skilled', 'alert'],
    };
    expect(buildSheet({ classLevels: { warlock: 2 }, selections }).featIds).toEqual([
      'savage-attacker',
      'skilled',
      'alert',
    ]);
  });

  it("hides a choice that the background's feat fixes", () => {
    const choiceIds = buildSheet({ classLevels: { fighter: 1 }, backgroundId: 'sage' }).choices.map(({ id }) => id);
    expect(choiceIds).toContain('background/feat/magic-initiate/cantrips');
    expect(choiceIds).not.toContain('background/feat/magic-initiate/list');
  });

  it('does not leave a choice open when no option is available', () => {
    const sheet = buildSheet({ classLevels: { fighter: 1 }, abilities: { str: 20, dex: 20, con: 20 } });
    expect(sheet.openItems.map(({ id }) => id)).not.toContain('background/abilities');
  });
});

describe('suggested picks', () => {
  const wizard = buildCharacter({
    classLevels: { wizard: 1 },
    backgroundId: 'sage',
    selections: { 'wizard/cantrips': ['acid-splash'] },
  });
  const { character, picks } = applySuggestedPicks(wizard, officialContent);

  it("keeps the player's selections", () => {
    expect(character.selections['wizard/cantrips'][0]).toBe('acid-splash');
  });

  it("raises the class's main ability and says so", () => {
    expect(picks[0]).toMatchObject({ sourceLabel: 'Sage', optionNames: ['Intelligence +2', 'Wisdom +1'] });
  });

  it('does not repeat a spell from another source', () => {
    const featCantripIds = character.selections['background/feat/magic-initiate/cantrips'];
    expect(character.selections['wizard/cantrips'].filter((id) => featCantripIds.includes(id))).toEqual([]);
  });

  it('changes nothing the second time', () => {
    expect(applySuggestedPicks(character, officialContent)).toEqual({ character, picks: [] });
  });
});
