import { createDarkvisionTrait } from '@/data/content/origins/builders';
import type { Species } from '@/types/character-option';
import type { ChoiceOptionDef } from '@/types/feature';
import type { DamageType } from '@/types/game';

function createAncestorOption(name: string, damageTypeName: Capitalize<DamageType>): ChoiceOptionDef {
  const id = name.toLowerCase();
  const damageType = damageTypeName.toLowerCase() as DamageType;
  return {
    id,
    name,
    text: `You breathe and resist ${damageTypeName} damage.`,
    effects: [{ op: 'resistance', target: damageType, sourceLabel: 'Damage Resistance' }],
    actions: [
      {
        id: `dragonborn/breath-weapon-${id}`,
        name: 'Breath Weapon',
        actionType: 'action',
        summary: 'Replaces one attack: 15-foot Cone or 30-foot Line, half damage on a save.',
        costs: [{ kind: 'resource', resourceId: 'dragonborn/breath-weapon', amount: 1 }],
        save: { ability: 'dex', dcAbility: 'con' },
        rolls: [
          {
            kind: 'damage',
            dice: { count: { from: 'levelTable', steps: { 1: 1, 5: 2, 11: 3, 17: 4 } }, size: 10 },
            damageTypes: [damageType],
          },
        ],
      },
    ],
  };
}

export const dragonborn: Species = {
  id: 'dragonborn',
  name: 'Dragonborn',
  source: 'official',
  summary: 'Kin of dragons, with an elemental breath and, later, wings.',
  speed: 30,
  size: ['medium'],
  darkvision: 60,
  traits: [
    {
      id: 'dragonborn/draconic-ancestry',
      level: 1,
      name: 'Draconic Ancestry',
      text: `Pick the kind of dragon you descend from. It shapes your looks and sets the damage type of your Breath Weapon and Damage Resistance.

| Dragon | Damage type |
| --- | --- |
| Black, Copper | Acid |
| Silver, White | Cold |
| Brass, Gold, Red | Fire |
| Blue, Bronze | Lightning |
| Green | Poison |`,
      choices: [
        {
          id: 'dragonborn/ancestry',
          name: 'Draconic Ancestry',
          kind: 'option',
          count: 1,
          suggested: ['gold'],
          options: [
            createAncestorOption('Black', 'Acid'),
            createAncestorOption('Blue', 'Lightning'),
            createAncestorOption('Brass', 'Fire'),
            createAncestorOption('Bronze', 'Lightning'),
            createAncestorOption('Copper', 'Acid'),
            createAncestorOption('Gold', 'Fire'),
            createAncestorOption('Green', 'Poison'),
            createAncestorOption('Red', 'Fire'),
            createAncestorOption('Silver', 'Cold'),
            createAncestorOption('White', 'Cold'),
          ],
        },
      ],
    },
    {
      id: 'dragonborn/breath-weapon',
      level: 1,
      name: 'Breath Weapon',
      text: `Exhale magical energy in place of one attack of the [Attack](rule:attack) action on your turn.

- **Area, picked each time:** a 15-foot [Cone](rule:cone), or a [Line](rule:line) 30 feet long and 5 feet wide.
- **Dexterity save, every creature in the area:** 1d10 damage of your ancestry's type, or half on a success. The DC is 8 + your Constitution modifier + Proficiency Bonus.
- **Growth:** 2d10 at character level 5, 3d10 at 11 and 4d10 at 17.
- **Uses:** as many as your Proficiency Bonus, all restored by a [Long Rest](rule:long-rest).`,
      resources: [
        {
          id: 'dragonborn/breath-weapon',
          name: 'Breath Weapon',
          kind: 'counter',
          max: { from: 'proficiency' },
          refresh: 'long',
        },
      ],
    },
    {
      id: 'dragonborn/damage-resistance',
      level: 1,
      name: 'Damage Resistance',
      text: 'Your Draconic Ancestry gives you [Resistance](rule:resistance) to its damage type.',
    },
    createDarkvisionTrait('dragonborn', 60),
    {
      id: 'dragonborn/draconic-flight',
      level: 5,
      name: 'Draconic Flight',
      text: `As a [Bonus Action](rule:bonus-action), grow spectral wings that look like the energy of your breath. They give you a [Fly Speed](rule:fly-speed) matching your Speed.

- **Lasts:** 10 minutes. The wings vanish early if you retract them (no action) or are [Incapacitated](rule:incapacitated).
- **Uses:** one per [Long Rest](rule:long-rest).`,
      resources: [
        { id: 'dragonborn/draconic-flight', name: 'Draconic Flight', kind: 'counter', max: 1, refresh: 'long' },
      ],
      actions: [
        {
          id: 'dragonborn/draconic-flight',
          name: 'Draconic Flight',
          actionType: 'bonus',
          summary: 'Fly at your Speed for 10 minutes.',
          costs: [{ kind: 'resource', resourceId: 'dragonborn/draconic-flight', amount: 1 }],
          activeEffect: {
            effects: [{ op: 'set', target: 'speed.fly', value: { from: 'value', key: 'speed.walk' } }],
            endsOn: 'short',
            endsWhenIncapacitated: true,
          },
        },
      ],
    },
  ],
};
