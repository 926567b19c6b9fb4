import { createDice, getClassLevel, getLevelTable } from '@/data/content/classes/builders/amounts';
import { createFeatures } from '@/data/content/classes/builders/features';
import { createCost, createCounter } from '@/data/content/classes/builders/resources';
import { WILD_SHAPE } from '@/data/content/classes/druid';
import type { Subclass } from '@/types/character-option';
import type { ChoiceOptionDef, SpellGrant } from '@/types/feature';
import type { DamageType } from '@/types/game';

const NATURAL_RECOVERY_LEVEL = 6;
const NATURES_WARD_LEVEL = 10;

const FREE_CIRCLE_SPELL = createCounter('druid/natural-recovery-spell', 'Natural Recovery: Free Spell', 1, 'long');
const NATURAL_RECOVERY = createCounter('druid/natural-recovery', 'Natural Recovery: Slots', 1, 'long');

const LANDS_AID_DICE = createDice(getLevelTable('druid', { 3: 2, 10: 3, 14: 4 }), 6);

interface Land {
  id: string;
  name: string;
  resistance: DamageType;
  cantripId: string;
  /** The level 1+ spells, by the Druid level that grants them. */
  spellIdsByLevel: Record<number, string[]>;
  text: string;
}

const LANDS: Land[] = [
  {
    id: 'arid',
    name: 'Arid',
    resistance: 'fire',
    cantripId: 'fire-bolt',
    spellIdsByLevel: { 3: ['blur', 'burning-hands'], 5: ['fireball'], 7: ['blight'], 9: ['wall-of-stone'] },
    text: `| Level | Spells |
| --- | --- |
| 3 | [Blur](spell:blur), [Burning Hands](spell:burning-hands), [Fire Bolt](spell:fire-bolt) |
| 5 | [Fireball](spell:fireball) |
| 7 | [Blight](spell:blight) |
| 9 | [Wall of Stone](spell:wall-of-stone) |`,
  },
  {
    id: 'polar',
    name: 'Polar',
    resistance: 'cold',
    cantripId: 'ray-of-frost',
    spellIdsByLevel: { 3: ['fog-cloud', 'hold-person'], 5: ['sleet-storm'], 7: ['ice-storm'], 9: ['cone-of-cold'] },
    text: `| Level | Spells |
| --- | --- |
| 3 | [Fog Cloud](spell:fog-cloud), [Hold Person](spell:hold-person), [Ray of Frost](spell:ray-of-frost) |
| 5 | [Sleet Storm](spell:sleet-storm) |
| 7 | [Ice Storm](spell:ice-storm) |
| 9 | [Cone of Cold](spell:cone-of-cold) |`,
  },
  {
    id: 'temperate',
    name: 'Temperate',
    resistance: 'lightning',
    cantripId: 'shocking-grasp',
    spellIdsByLevel: {
      3: ['misty-step', 'sleep'],
      5: ['lightning-bolt'],
      7: ['freedom-of-movement'],
      9: ['tree-stride'],
    },
    text: `| Level | Spells |
| --- | --- |
| 3 | [Misty Step](spell:misty-step), [Shocking Grasp](spell:shocking-grasp), [Sleep](spell:sleep) |
| 5 | [Lightning Bolt](spell:lightning-bolt) |
| 7 | [Freedom of Movement](spell:freedom-of-movement) |
| 9 | [Tree Stride](spell:tree-stride) |`,
  },
  {
    id: 'tropical',
    name: 'Tropical',
    resistance: 'poison',
    cantripId: 'acid-splash',
    spellIdsByLevel: { 3: ['ray-of-sickness', 'web'], 5: ['stinking-cloud'], 7: ['polymorph'], 9: ['insect-plague'] },
    text: `| Level | Spells |
| --- | --- |
| 3 | [Acid Splash](spell:acid-splash), [Ray of Sickness](spell:ray-of-sickness), [Web](spell:web) |
| 5 | [Stinking Cloud](spell:stinking-cloud) |
| 7 | [Polymorph](spell:polymorph) |
| 9 | [Insect Plague](spell:insect-plague) |`,
  },
];

/** Grants the spell at `druidLevel`, and again with the shared free use once Natural Recovery is gained. */
function createCircleSpellGrants(spellId: string, druidLevel: number): SpellGrant[] {
  return [
    { spellId, minLevel: druidLevel },
    { spellId, minLevel: Math.max(druidLevel, NATURAL_RECOVERY_LEVEL), freeUses: { resourceId: FREE_CIRCLE_SPELL.id } },
  ];
}

function createLandOption({ id, name, resistance, cantripId, spellIdsByLevel, text }: Land): ChoiceOptionDef {
  const leveledGrants = Object.entries(spellIdsByLevel).flatMap(([druidLevel, spellIds]) =>
    spellIds.flatMap((spellId) => createCircleSpellGrants(spellId, Number(druidLevel))),
  );
  return {
    id,
    name,
    text,
    grantedSpells: [{ spellId: cantripId }, ...leveledGrants],
    effects: [{ op: 'resistance', target: resistance, minLevel: NATURES_WARD_LEVEL, sourceLabel: "Nature's Ward" }],
  };
}

export const circleOfTheLand: Subclass = {
  id: 'circle-of-the-land',
  classId: 'druid',
  name: 'Circle of the Land',
  source: 'official',
  summary: 'A mystic who draws extra spells from a terrain chosen each day.',
  alwaysPrepared: [],
  features: createFeatures('circle-of-the-land', [
    {
      level: 3,
      name: 'Circle of the Land Spells',
      text: `Pick a land after each [Long Rest](rule:long-rest). Its spells are prepared for you, up to your Druid level.

${LANDS.map((land) => `### ${land.name}\n\n${land.text}`).join('\n\n')}`,
      choices: [
        {
          kind: 'option',
          id: 'druid/land',
          name: 'Land',
          count: 1,
          options: LANDS.map(createLandOption),
          suggested: ['arid'],
        },
      ],
    },
    {
      level: 3,
      name: "Land's Aid",
      text: `Spend a Wild Shape use as a [Magic](rule:magic) action, and flowers and thorns flash into being.

- **Area:** a 10-foot-radius [Sphere](rule:sphere) around a point within 60 feet.
- **Constitution save, each creature you pick there:** 2d6 Necrotic damage, or half on a success, against your [spell save DC](rule:spell-save-dc).
- **Healing:** one creature you pick there regains 2d6 Hit Points.

Both rolls gain 1d6 at Druid level 10 (3d6) and again at level 14 (4d6).`,
      actions: [
        {
          id: 'lands-aid',
          name: "Land's Aid",
          actionType: 'action',
          summary: 'Harm foes and heal one creature in a 10-foot Sphere within 60 feet.',
          costs: [createCost(WILD_SHAPE)],
          save: { ability: 'con', dcAbility: 'spellcasting' },
          rolls: [
            { kind: 'damage', dice: LANDS_AID_DICE, damageTypes: ['necrotic'] },
            { kind: 'healing', dice: LANDS_AID_DICE },
          ],
        },
      ],
    },
    {
      level: NATURAL_RECOVERY_LEVEL,
      name: 'Natural Recovery',
      text: `Each of these works once per [Long Rest](rule:long-rest).

- **Free spell:** cast one of your land's prepared level 1+ spells with no slot.
- **Recover slots:** at the end of a [Short Rest](rule:short-rest), take back spent slots whose levels add up to at most half your Druid level, rounded up. None can be above level 5. At Druid 6, that could be a level 2 slot and a level 1 slot.`,
      resources: [FREE_CIRCLE_SPELL, NATURAL_RECOVERY],
      actions: [
        {
          id: 'natural-recovery',
          name: 'Natural Recovery',
          actionType: 'free',
          summary: 'After a Short Rest, recover slots totaling half your Druid level.',
          costs: [createCost(NATURAL_RECOVERY)],
          gains: [
            {
              kind: 'recoverSlots',
              levelBudget: getClassLevel('druid', { multiplier: 0.5, roundsUp: true }),
              maxSlotLevel: 5,
            },
          ],
        },
      ],
    },
    {
      level: NATURES_WARD_LEVEL,
      name: "Nature's Ward",
      text: `You can't be [Poisoned](rule:poisoned), and your current land gives you a [Resistance](rule:resistance).

| Land | Resistance |
| --- | --- |
| Arid | Fire |
| Polar | Cold |
| Temperate | Lightning |
| Tropical | Poison |`,
      effects: [{ op: 'immunity', target: 'poisoned' }],
    },
    {
      level: 14,
      name: "Nature's Sanctuary",
      text: `Spend a Wild Shape use as a [Magic](rule:magic) action to raise a ghostly grove.

- **Area:** a 15-foot [Cube](rule:cube) on ground within 120 feet.
- **Inside it:** you and allies have [Half Cover](rule:cover), and allies share your current [Resistance](rule:resistance) from Nature's Ward.
- **Moving it:** a [Bonus Action](rule:bonus-action) shifts it up to 60 feet, to ground within 120 feet of you.
- **Duration:** 1 minute, or until you are [Incapacitated](rule:incapacitated) or die.`,
      actions: [
        {
          id: 'natures-sanctuary',
          name: "Nature's Sanctuary",
          actionType: 'action',
          summary: 'A 15-foot Cube gives Half Cover and your Resistance for 1 minute.',
          costs: [createCost(WILD_SHAPE)],
          activeEffect: {
            effects: [
              { op: 'add', target: 'ac', value: 2, circumstance: 'while inside the Cube' },
              { op: 'add', target: 'save.dex', value: 2, circumstance: 'while inside the Cube' },
            ],
            endsOn: 'short',
            endsWhenIncapacitated: true,
          },
        },
        {
          id: 'move-natures-sanctuary',
          name: "Move Nature's Sanctuary",
          actionType: 'bonus',
          summary: 'Move the Cube up to 60 feet.',
        },
      ],
    },
  ]),
};
