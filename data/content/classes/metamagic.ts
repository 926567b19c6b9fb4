import { getClassLevel } from '@/data/content/classes/builders/amounts';
import { createCost } from '@/data/content/classes/builders/resources';
import type { ChoiceOptionDef, ResourceDef } from '@/types/feature';

export const SORCERY_POINTS: ResourceDef = {
  id: 'sorcerer/sorcery-points',
  name: 'Sorcery Points',
  kind: 'pool',
  max: getClassLevel('sorcerer'),
  refresh: 'long',
};

interface MetamagicEntry {
  id: string;
  name: string;
  pointCost: number;
  summary: string;
  text: string;
}

const METAMAGIC_ENTRIES: MetamagicEntry[] = [
  {
    id: 'careful-spell',
    name: 'Careful Spell',
    pointCost: 1,
    summary: 'Creatures you pick succeed on the save and avoid half damage.',
    text: 'As you cast a spell that makes other creatures save, pick some of them, up to your Charisma modifier (at least one). They succeed automatically, and where a success would mean half damage they take none.',
  },
  {
    id: 'distant-spell',
    name: 'Distant Spell',
    pointCost: 1,
    summary: "Double a spell's range, or turn Touch into 30 feet.",
    text: 'As you cast a spell, double its range if that is 5 feet or more, or change a range of Touch to 30 feet.',
  },
  {
    id: 'empowered-spell',
    name: 'Empowered Spell',
    pointCost: 1,
    summary: 'Reroll damage dice, up to your Charisma modifier.',
    text: `After rolling a spell's damage, reroll as many of the dice as your Charisma modifier or fewer (at least one). The new results stand.

This can join another Metamagic option on the same spell.`,
  },
  {
    id: 'extended-spell',
    name: 'Extended Spell',
    pointCost: 1,
    summary: "Double a spell's duration, with Advantage to keep Concentration on it.",
    text: 'As you cast a spell lasting at least 1 minute, double its duration, up to 24 hours. If it needs [Concentration](rule:concentration), your saves to keep it have [Advantage](rule:advantage).',
  },
  {
    id: 'heightened-spell',
    name: 'Heightened Spell',
    pointCost: 2,
    summary: 'One target has Disadvantage on saves against the spell.',
    text: 'As you cast a spell that calls for a save, pick one of its targets. All of its saves against that spell have [Disadvantage](rule:disadvantage).',
  },
  {
    id: 'quickened-spell',
    name: 'Quickened Spell',
    pointCost: 2,
    summary: 'Cast a spell that takes an action as a Bonus Action.',
    text: `Cast a spell that normally takes an action as a [Bonus Action](rule:bonus-action). You can't do this after casting a level 1+ spell this turn, and you can't cast a level 1+ spell later in the turn.`,
  },
  {
    id: 'seeking-spell',
    name: 'Seeking Spell',
    pointCost: 1,
    summary: 'Reroll a missed spell attack.',
    text: `When a spell's attack roll misses, roll the d20 again. The new result stands.

This can join another Metamagic option on the same spell.`,
  },
  {
    id: 'subtle-spell',
    name: 'Subtle Spell',
    pointCost: 1,
    summary: 'Cast with no words, gestures or ordinary materials.',
    text: 'Cast a spell with no Verbal, Somatic or Material [components](rule:components). You still need any material that it consumes or gives a price for.',
  },
  {
    id: 'transmuted-spell',
    name: 'Transmuted Spell',
    pointCost: 1,
    summary: 'Swap between Acid, Cold, Fire, Lightning, Poison and Thunder.',
    text: 'As you cast a spell that deals Acid, Cold, Fire, Lightning, Poison or Thunder damage, switch that damage to another of those six types.',
  },
  {
    id: 'twinned-spell',
    name: 'Twinned Spell',
    pointCost: 1,
    summary: 'Raise a spell by one level, if that adds a target.',
    text: 'As you cast a spell that gains an extra target from a higher slot, like [Charm Person](spell:charm-person), treat it as one level higher.',
  },
];

function createMetamagicOption({ id, name, pointCost, summary, text }: MetamagicEntry): ChoiceOptionDef {
  return {
    id,
    name,
    text: `**Cost:** ${pointCost} Sorcery ${pointCost === 1 ? 'Point' : 'Points'}.\n\n${text}`,
    actions: [{ id, name, actionType: 'free', summary, costs: [createCost(SORCERY_POINTS, pointCost)] }],
  };
}

export const metamagicOptions: ChoiceOptionDef[] = METAMAGIC_ENTRIES.map(createMetamagicOption);
