import { createDice, getLevelTable, getModifier } from '@/data/content/classes/builders/amounts';
import { createFeatures } from '@/data/content/classes/builders/features';
import { createCost, createCounter } from '@/data/content/classes/builders/resources';
import type { Subclass } from '@/types/character-option';

const OVERCHANNEL = createCounter('wizard/overchannel', 'Safe Overchannel', 1, 'long');

export const evoker: Subclass = {
  id: 'evoker',
  classId: 'wizard',
  name: 'Evoker',
  source: 'official',
  summary: 'Bigger blasts of fire, frost and lightning that spare your friends.',
  alwaysPrepared: [],
  features: createFeatures('evoker', [
    {
      level: 3,
      name: 'Evocation Savant',
      text: `Your spellbook gains Wizard spells of the Evocation school at no cost.

- **Now:** two, of level 2 or lower.
- **Each time Wizard levels unlock a new slot level:** one more, of any level that you have slots for.`,
      choices: [
        {
          kind: 'spell',
          id: 'wizard/evocation-savant',
          name: 'Evocation Savant',
          count: 2,
          use: 'spellbook',
          filter: { classIds: ['wizard'], school: 'evocation', minLevel: 1, maxLevel: 2 },
          suggested: ['scorching-ray', 'shatter', 'burning-hands'],
        },
        {
          kind: 'spell',
          id: 'wizard/evocation-savant-advanced',
          name: 'Evocation Savant (new slot levels)',
          use: 'spellbook',
          count: getLevelTable('wizard', { 5: 1, 7: 2, 9: 3, 11: 4, 13: 5, 15: 6, 17: 7 }),
          filter: { classIds: ['wizard'], school: 'evocation', minLevel: 1, maxLevel: 'castable' },
          suggested: [
            'lightning-bolt',
            'wall-of-fire',
            'arcane-hand',
            'sunbeam',
            'delayed-blast-fireball',
            'prismatic-spray',
            'ice-storm',
          ],
        },
      ],
    },
    {
      level: 3,
      name: 'Potent Cantrip',
      text: `When your [cantrip](rule:cantrip) misses a creature, or the creature succeeds on its save against it, the creature still takes half of any damage. None of the cantrip's other effects apply.`,
    },
    {
      level: 6,
      name: 'Sculpt Spells',
      text: `As you cast an Evocation spell, you can shield other creatures that it affects and that you can see.

- **How many:** 1 + the spell's level.
- **Effect:** their saves against the spell succeed automatically, and where a success would mean half damage they take none.`,
    },
    {
      level: 10,
      name: 'Empowered Evocation',
      text: 'One damage roll of each Wizard Evocation spell that you cast can gain your Intelligence modifier.',
      effects: [
        {
          op: 'add',
          target: 'spell.damage',
          value: getModifier('int'),
          isOncePerCast: true,
          spellMatch: { classId: 'wizard', school: 'evocation' },
        },
      ],
    },
    {
      level: 14,
      name: 'Overchannel',
      text: `A damaging Wizard spell that you cast with a level 1–5 slot can deal its maximum damage on that turn.

- **First use after a [Long Rest](rule:long-rest):** harmless.
- **Second use:** right after casting, you take 2d12 Necrotic damage per level of the slot.
- **Each use after that:** the damage per level grows by another 1d12.

[Resistance](rule:resistance) and [Immunity](rule:immunity) don't reduce this damage.`,
      resources: [OVERCHANNEL],
      actions: [
        {
          id: 'overchannel',
          name: 'Overchannel',
          actionType: 'free',
          summary: 'Deal maximum damage with a Wizard spell cast from a level 1–5 slot.',
          costs: [createCost(OVERCHANNEL)],
        },
        {
          id: 'overchannel-again',
          name: 'Overchannel Again',
          actionType: 'free',
          summary: 'Maximum damage, but you take 2d12 per slot level, and 1d12 more per level each further time.',
          requiresEmptyResourceId: OVERCHANNEL.id,
          rolls: [{ kind: 'other', label: 'Necrotic damage to you, per slot level', dice: createDice(2, 12) }],
        },
      ],
    },
  ]),
};
