import { getLevelTable } from '@/data/content/classes/builders/amounts';
import {
  createAbilityScoreFeatures,
  createEpicBoonFeature,
  createFeatures,
  createSubclassFeature,
} from '@/data/content/classes/builders/features';
import { createCost, createCounter } from '@/data/content/classes/builders/resources';
import { createColumn, expandLevelSteps } from '@/data/content/classes/builders/tables';
import { createProficiencies, createSkillChoice, listItems } from '@/data/content/classes/builders/training';
import type { ClassDef } from '@/types/character-option';
import type { FeatureDef } from '@/types/feature';

const INVOCATION_COUNTS = { 1: 1, 2: 3, 5: 5, 7: 6, 9: 7, 12: 8, 15: 9, 18: 10 };

const MAGICAL_CUNNING = createCounter('warlock/magical-cunning', 'Magical Cunning', 1, 'long');

function createMysticArcanumFeature(level: number, spellLevel: number, suggested: string[]): Omit<FeatureDef, 'id'> {
  return {
    level,
    name: 'Mystic Arcanum',
    text: `Pick a level ${spellLevel} Warlock spell as an arcanum. You can cast it once per [Long Rest](rule:long-rest), with no slot.

- **More arcana:** you gain one each at Warlock levels 11, 13, 15 and 17, of spell levels 6, 7, 8 and 9. Each has its own use.
- **Changing them:** each time you gain a Warlock level, you can swap one arcanum for a different Warlock spell of its level.`,
    choices: [
      {
        kind: 'spell',
        id: `warlock/${level}/mystic-arcanum`,
        name: `Mystic Arcanum (level ${spellLevel})`,
        count: 1,
        filter: { classIds: ['warlock'], minLevel: spellLevel, maxLevel: spellLevel },
        use: 'prepared',
        freeUses: { count: 1, refresh: 'long' },
        isFreeOnly: true,
        suggested,
      },
    ],
  };
}

export const warlock: ClassDef = {
  id: 'warlock',
  name: 'Warlock',
  source: 'official',
  summary: 'A pact-bound caster with a few strong slots that return on a Short Rest.',
  hitDie: 8,
  primaryAbility: ['cha'],
  primaryAbilityRule: 'all',
  suggestedAbilityOrder: ['cha', 'dex', 'con', 'int', 'wis', 'str'],
  startingTraining: {
    effects: createProficiencies('save.wis', 'save.cha', 'weapon.simple', 'armor.light'),
    choices: [
      createSkillChoice({
        id: 'warlock/skills',
        name: 'Warlock Skills',
        count: 2,
        skillIds: ['arcana', 'deception', 'history', 'intimidation', 'investigation', 'nature', 'religion'],
        suggestedSkillIds: ['deception', 'arcana', 'intimidation', 'investigation'],
      }),
    ],
  },
  multiclassTraining: { effects: createProficiencies('armor.light'), choices: [] },
  startingEquipment: [
    {
      id: 'a',
      items: listItems({
        'leather-armor': 1,
        sickle: 1,
        dagger: 2,
        'arcane-focus-orb': 1,
        book: 1,
        'scholars-pack': 1,
      }),
      gp: 15,
    },
    { id: 'b', items: [], gp: 100 },
  ],
  casterType: 'pact',
  spellAbility: 'cha',
  preparedByLevel: [2, 3, 4, 5, 6, 7, 8, 9, 10, 10, 11, 11, 12, 12, 13, 13, 14, 14, 15, 15],
  cantripsByLevel: expandLevelSteps({ 1: 2, 4: 3, 10: 4 }),
  suggestedSpellIds: [
    'eldritch-blast',
    'prestidigitation',
    'mage-hand',
    'minor-illusion',
    'chill-touch',
    'charm-person',
    'hex',
    'hellish-rebuke',
    'misty-step',
    'hold-person',
    'counterspell',
    'hypnotic-pattern',
    'banishment',
    'dimension-door',
    'hold-monster',
    'fly',
    'dispel-magic',
    'invisibility',
    'scrying',
    'blight',
    'mirror-image',
    'fear',
    'hideous-laughter',
    'bane',
  ],
  tableColumns: [createColumn('Eldritch Invocations', INVOCATION_COUNTS)],
  features: createFeatures('warlock', [
    {
      level: 1,
      name: 'Eldritch Invocations',
      text: `Invocations are lasting magical gifts. You start with one, and the class table adds more as you level.

- **Prerequisites:** you must meet an invocation's to learn it. A level means your Warlock level.
- **No duplicates,** unless the invocation is repeatable.
- **Changing them:** each time you gain a Warlock level, you can swap one for another that you qualify for. One that another of your invocations requires has to stay.`,
      choices: [
        {
          kind: 'invocation',
          id: 'warlock/invocations',
          name: 'Eldritch Invocations',
          count: getLevelTable('warlock', INVOCATION_COUNTS),
          suggested: [
            'pact-of-the-tome',
            'agonizing-blast',
            'repelling-blast',
            'eldritch-mind',
            'devils-sight',
            'fiendish-vigor',
            'gift-of-the-protectors',
            'visions-of-distant-realms',
            'witch-sight',
            'mask-of-many-faces',
            'armor-of-shadows',
            'one-with-shadows',
          ],
        },
      ],
    },
    {
      level: 1,
      name: 'Pact Magic',
      text: `You cast Warlock spells with Charisma, and an Arcane Focus can be your [Spellcasting Focus](rule:spellcasting-focus) for them.

- **Cantrips:** you know 2 from the Warlock list, and learn one more at Warlock levels 4 and 10. Each time you gain a Warlock level, you can swap one of these for another from that list.
- **Slots:** all your pact slots share one level, which rises from 1 to 5 with the class table. A lower-level spell is cast at the slot's level. A [Short Rest](rule:short-rest) or [Long Rest](rule:long-rest) restores them all.
- **Prepared spells:** you start with 2 level 1 Warlock spells [prepared](rule:prepared-spells), and the number grows with the class table. None can be above your pact slot level.
- **Changing them:** each time you gain a Warlock level, you can swap one of them for another that qualifies.
- **Always prepared:** spells that other Warlock features keep prepared are Warlock spells for you, and don't use up that number.`,
    },
    {
      level: 2,
      name: 'Magical Cunning',
      text: `A rite lasting 1 minute gives back spent [Pact Magic](rule:pact-magic) slots, up to half your maximum (rounded up).

**Uses:** one per [Long Rest](rule:long-rest).`,
      resources: [MAGICAL_CUNNING],
      actions: [
        {
          id: 'magical-cunning',
          name: 'Magical Cunning',
          actionType: 'free',
          summary: 'A 1-minute rite restores half your pact slots, rounded up.',
          costs: [createCost(MAGICAL_CUNNING)],
          gains: [{ kind: 'pactSlots', amount: getLevelTable('warlock', { 2: 1, 11: 2 }) }],
        },
      ],
    },
    createSubclassFeature('Warlock', 'fiend-patron'),
    ...createAbilityScoreFeatures('warlock'),
    {
      level: 9,
      name: 'Contact Patron',
      text: `[Contact Other Plane](spell:contact-other-plane) is always prepared.

Once per [Long Rest](rule:long-rest), you can cast it with no slot to reach your patron. For that casting, your save against the spell succeeds automatically.`,
      grantedSpells: [{ spellId: 'contact-other-plane', freeUses: { count: 1, refresh: 'long' } }],
    },
    createMysticArcanumFeature(11, 6, ['circle-of-death', 'eyebite']),
    createMysticArcanumFeature(13, 7, ['finger-of-death', 'forcecage']),
    createMysticArcanumFeature(15, 8, ['dominate-monster', 'power-word-stun']),
    createMysticArcanumFeature(17, 9, ['foresight', 'true-polymorph']),
    createEpicBoonFeature('warlock', 'Boon of Fate'),
    {
      level: 20,
      name: 'Eldritch Master',
      text: 'The 1-minute rite of Magical Cunning now restores every spent [Pact Magic](rule:pact-magic) slot.',
      actions: [
        {
          id: 'magical-cunning',
          name: 'Magical Cunning',
          actionType: 'free',
          summary: 'A 1-minute rite restores all your pact slots.',
          costs: [createCost(MAGICAL_CUNNING)],
          gains: [{ kind: 'pactSlots', amount: 'all' }],
        },
      ],
    },
  ]),
};
