import { SKILL_IDS } from '@/constants/game';
import { TOOL_IDS } from '@/data/content/equipment/tool-ids';
import { createSpellAbilityChoice } from '@/data/content/origins/builders';
import type { Feat } from '@/types/character-option';
import type { ChoiceOptionDef } from '@/types/feature';

function createSpellListOption(
  classId: string,
  name: string,
  suggested: { cantrips: string[]; spells: string[] },
): ChoiceOptionDef {
  return {
    id: classId,
    name,
    choices: [
      {
        id: 'cantrips',
        name: `${name} cantrips`,
        kind: 'spell',
        count: 2,
        filter: { classIds: [classId], minLevel: 0, maxLevel: 0 },
        use: 'prepared',
        suggested: suggested.cantrips,
      },
      {
        id: 'spell',
        name: `Level 1 ${name} spell`,
        kind: 'spell',
        count: 1,
        filter: { classIds: [classId], minLevel: 1, maxLevel: 1 },
        use: 'prepared',
        freeUses: { count: 1, refresh: 'long' },
        suggested: suggested.spells,
      },
    ],
  };
}

export const originFeats: Feat[] = [
  {
    id: 'alert',
    name: 'Alert',
    category: 'origin',
    source: 'official',
    summary: 'Act sooner in combat, or trade turns with an ally.',
    text: `- **Initiative Proficiency.** Your [Initiative](rule:initiative) rolls can include your [Proficiency Bonus](rule:proficiency-bonus).
- **Initiative Swap.** Right after rolling, you may trade Initiative with one willing ally in the same fight, provided neither of you is [Incapacitated](rule:incapacitated).`,
    effects: [{ op: 'add', target: 'initiative', value: { from: 'proficiency' } }],
  },
  {
    id: 'magic-initiate',
    name: 'Magic Initiate',
    category: 'origin',
    source: 'official',
    summary: 'Two cantrips and a level 1 spell from the Cleric, Druid or Wizard list.',
    text: `Pick a spell list (Cleric, Druid or Wizard) and a spellcasting ability for this feat (Intelligence, Wisdom or Charisma).

- **Two Cantrips.** Learn any two [cantrips](rule:cantrip) on that list.
- **Level 1 Spell.** One level 1 spell from the list is always prepared. You get one free casting of it per [Long Rest](rule:long-rest), and your [spell slots](rule:spell-slots) can cast it too.
- **Spell Change.** Each time you level up, you may swap one of these spells for another of the same level on that list.
- **Repeatable,** with a new list every time.`,
    isRepeatable: true,
    choices: [
      {
        id: 'list',
        name: 'Spell list',
        kind: 'option',
        count: 1,
        isUniqueAcrossRepeats: true,
        suggested: ['wizard', 'cleric', 'druid'],
        options: [
          createSpellListOption('cleric', 'Cleric', {
            cantrips: ['guidance', 'sacred-flame', 'spare-the-dying', 'light'],
            spells: ['healing-word', 'bless', 'sanctuary'],
          }),
          createSpellListOption('druid', 'Druid', {
            cantrips: ['guidance', 'starry-wisp', 'shillelagh', 'mending'],
            spells: ['goodberry', 'healing-word', 'entangle'],
          }),
          createSpellListOption('wizard', 'Wizard', {
            cantrips: ['fire-bolt', 'minor-illusion', 'mage-hand', 'message'],
            spells: ['shield', 'find-familiar', 'magic-missile'],
          }),
        ],
      },
      createSpellAbilityChoice('ability'),
    ],
  },
  {
    id: 'savage-attacker',
    name: 'Savage Attacker',
    category: 'origin',
    source: 'official',
    summary: 'Once per turn, roll weapon damage twice and pick a result.',
    text: "On one weapon hit per turn, you may make two rolls of the weapon's damage dice and keep whichever you like.",
  },
  {
    id: 'skilled',
    name: 'Skilled',
    category: 'origin',
    source: 'official',
    summary: 'Three more skills or tools.',
    text: `Pick three [proficiencies](rule:proficiency): [skills](rule:skill), tools or any mix of the two.

**Repeatable.**`,
    isRepeatable: true,
    choices: [
      {
        id: 'proficiencies',
        name: 'Skills or tools',
        kind: 'proficiency',
        count: 3,
        targets: [...SKILL_IDS.map((skillId) => `skill.${skillId}`), ...TOOL_IDS.map((toolId) => `tool.${toolId}`)],
        suggested: [
          'skill.perception',
          'skill.stealth',
          'skill.insight',
          'skill.persuasion',
          'skill.athletics',
          'skill.investigation',
        ],
      },
    ],
  },
];
