import { getClassLevel } from '@/data/content/classes/builders/amounts';
import { createFeatures } from '@/data/content/classes/builders/features';
import { createCost } from '@/data/content/classes/builders/resources';
import { CLERIC_CHANNEL_DIVINITY } from '@/data/content/classes/cleric';
import type { Subclass } from '@/types/character-option';

export const lifeDomain: Subclass = {
  id: 'life-domain',
  classId: 'cleric',
  name: 'Life Domain',
  source: 'official',
  summary: 'The strongest healer, whose every cure restores more.',
  alwaysPrepared: [
    { level: 3, spellIds: ['aid', 'bless', 'cure-wounds', 'lesser-restoration'] },
    { level: 5, spellIds: ['mass-healing-word', 'revivify'] },
    { level: 7, spellIds: ['aura-of-life', 'death-ward'] },
    { level: 9, spellIds: ['greater-restoration', 'mass-cure-wounds'] },
  ],
  features: createFeatures('life-domain', [
    {
      level: 3,
      name: 'Disciple of Life',
      text: `On the turn that you cast a spell with a slot, each creature that it heals regains extra Hit Points: 2 + the slot's level.`,
      effects: [
        { op: 'add', target: 'spell.healing', value: { from: 'slotLevel', offset: 2 }, spellMatch: { minLevel: 1 } },
      ],
    },
    {
      level: 3,
      name: 'Life Domain Spells',
      text: `These spells are always prepared from the Cleric level shown.

| Level | Spells |
| --- | --- |
| 3 | [Aid](spell:aid), [Bless](spell:bless), [Cure Wounds](spell:cure-wounds), [Lesser Restoration](spell:lesser-restoration) |
| 5 | [Mass Healing Word](spell:mass-healing-word), [Revivify](spell:revivify) |
| 7 | [Aura of Life](spell:aura-of-life), [Death Ward](spell:death-ward) |
| 9 | [Greater Restoration](spell:greater-restoration), [Mass Cure Wounds](spell:mass-cure-wounds) |`,
    },
    {
      level: 3,
      name: 'Preserve Life',
      text: `Present your Holy Symbol as a [Magic](rule:magic) action and spend one Channel Divinity.

- **Healing:** 5 × your Cleric level in Hit Points, split as you like.
- **Targets:** [Bloodied](rule:bloodied) creatures within 30 feet, yourself included.
- **Limit:** it raises nobody above half their Hit Point maximum.`,
      actions: [
        {
          id: 'preserve-life',
          name: 'Preserve Life',
          actionType: 'action',
          summary: 'Split healing among Bloodied creatures within 30 feet, up to half their maximum.',
          costs: [createCost(CLERIC_CHANNEL_DIVINITY)],
          rolls: [{ kind: 'healing', label: 'Hit Points to split', bonus: getClassLevel('cleric', { multiplier: 5 }) }],
        },
      ],
    },
    {
      level: 6,
      name: 'Blessed Healer',
      text: `Right after you spend a slot on a spell that heals anyone else, you heal too: 2 + the slot's level.`,
      actions: [
        {
          id: 'blessed-healer',
          name: 'Blessed Healer',
          actionType: 'free',
          summary: "After healing another with a slot, regain 2 + the slot's level.",
        },
      ],
    },
    {
      level: 17,
      name: 'Supreme Healing',
      text: 'Healing dice from your spells and Channel Divinity are never rolled. Each counts as its highest face, so 2d6 heals 12.',
      effects: [{ op: 'flag', target: 'maximizedHealing' }],
    },
  ]),
};
