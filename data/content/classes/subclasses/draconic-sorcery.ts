import { getClassLevel, getModifier } from '@/data/content/classes/builders/amounts';
import { createResistanceOption } from '@/data/content/classes/builders/damage-options';
import { createFeatures } from '@/data/content/classes/builders/features';
import { createCost, createCounter, createRestoreAction } from '@/data/content/classes/builders/resources';
import { SORCERY_POINTS } from '@/data/content/classes/metamagic';
import type { Subclass } from '@/types/character-option';
import type { ChoiceOptionDef } from '@/types/feature';
import type { DamageType } from '@/types/game';

const DRAGON_WINGS = createCounter('sorcerer/dragon-wings', 'Dragon Wings', 1, 'long');

const AFFINITY_DAMAGE_TYPES: DamageType[] = ['acid', 'cold', 'fire', 'lightning', 'poison'];

function createAffinityOption(damageType: DamageType): ChoiceOptionDef {
  return createResistanceOption(damageType, [
    {
      op: 'add',
      target: 'spell.damage',
      value: getModifier('cha'),
      isOncePerCast: true,
      spellMatch: { damageType },
      sourceLabel: 'Elemental Affinity',
    },
  ]);
}

export const draconicSorcery: Subclass = {
  id: 'draconic-sorcery',
  classId: 'sorcerer',
  name: 'Draconic Sorcery',
  source: 'official',
  summary: "A dragon's gift of tough scales, elemental power and, in time, wings.",
  alwaysPrepared: [
    { level: 3, spellIds: ['alter-self', 'chromatic-orb', 'command', 'dragons-breath'] },
    { level: 5, spellIds: ['fear', 'fly'] },
    { level: 7, spellIds: ['arcane-eye', 'charm-monster'] },
    { level: 9, spellIds: ['legend-lore', 'summon-dragon'] },
  ],
  features: createFeatures('draconic-sorcery', [
    {
      level: 3,
      name: 'Draconic Resilience',
      text: `- **Hit Point maximum:** +3 now, and +1 for each later Sorcerer level.
- **Scales:** with no armor on, your base [Armor Class](rule:armor-class) is 10 + your Dexterity modifier + your Charisma modifier.`,
      effects: [
        { op: 'add', target: 'hp.max', value: getClassLevel('sorcerer') },
        { op: 'armorFormula', base: 10, abilities: ['dex', 'cha'], requires: ['unarmored'] },
      ],
    },
    {
      level: 3,
      name: 'Draconic Spells',
      text: `These spells are always prepared from the Sorcerer level shown.

| Level | Spells |
| --- | --- |
| 3 | [Alter Self](spell:alter-self), [Chromatic Orb](spell:chromatic-orb), [Command](spell:command), [Dragon's Breath](spell:dragons-breath) |
| 5 | [Fear](spell:fear), [Fly](spell:fly) |
| 7 | [Arcane Eye](spell:arcane-eye), [Charm Monster](spell:charm-monster) |
| 9 | [Legend Lore](spell:legend-lore), [Summon Dragon](spell:summon-dragon) |`,
    },
    {
      level: 6,
      name: 'Elemental Affinity',
      text: `Pick Acid, Cold, Fire, Lightning or Poison.

- You gain [Resistance](rule:resistance) to that damage.
- Each spell you cast that deals it can add your Charisma modifier to one of its damage rolls.`,
      choices: [
        {
          kind: 'option',
          id: 'sorcerer/elemental-affinity',
          name: 'Elemental Affinity',
          count: 1,
          options: AFFINITY_DAMAGE_TYPES.map(createAffinityOption),
          suggested: ['fire'],
        },
      ],
    },
    {
      level: 14,
      name: 'Dragon Wings',
      text: `Sprout wings as a [Bonus Action](rule:bonus-action) for a [Fly Speed](rule:fly-speed) of 60 feet. They stay for 1 hour, unless you dismiss them sooner (no action).

**Uses:** one per [Long Rest](rule:long-rest). Spending 3 Sorcery Points (no action) restores it.`,
      resources: [DRAGON_WINGS],
      actions: [
        {
          id: 'dragon-wings',
          name: 'Dragon Wings',
          actionType: 'bonus',
          summary: 'Gain a Fly Speed of 60 feet for 1 hour.',
          costs: [createCost(DRAGON_WINGS)],
          activeEffect: { effects: [{ op: 'set', target: 'speed.fly', value: 60 }], endsOn: 'short' },
        },
        createRestoreAction(
          'restore-dragon-wings',
          DRAGON_WINGS,
          createCost(SORCERY_POINTS, 3),
          'Spend 3 Sorcery Points to regain the use.',
        ),
      ],
    },
    {
      level: 18,
      name: 'Dragon Companion',
      text: `[Summon Dragon](spell:summon-dragon) improves for you:

- It needs no Material component.
- Once per [Long Rest](rule:long-rest), it costs no slot.
- As you begin any casting, you can drop its [Concentration](rule:concentration). That casting lasts 1 minute.`,
      grantedSpells: [{ spellId: 'summon-dragon', freeUses: { count: 1, refresh: 'long' } }],
    },
  ]),
};
