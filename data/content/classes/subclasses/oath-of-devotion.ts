import { getModifier } from '@/data/content/classes/builders/amounts';
import { createFeatures } from '@/data/content/classes/builders/features';
import { createCost, createCounter, createRestoreAction } from '@/data/content/classes/builders/resources';
import { PALADIN_CHANNEL_DIVINITY } from '@/data/content/classes/paladin';
import type { Subclass } from '@/types/character-option';

const HOLY_NIMBUS = createCounter('paladin/holy-nimbus', 'Holy Nimbus', 1, 'long');

export const oathOfDevotion: Subclass = {
  id: 'oath-of-devotion',
  classId: 'paladin',
  name: 'Oath of Devotion',
  source: 'official',
  summary: 'The honest knight, with a shining weapon and an aura that guards allies.',
  alwaysPrepared: [
    { level: 3, spellIds: ['protection-from-evil-and-good', 'shield-of-faith'] },
    { level: 5, spellIds: ['aid', 'zone-of-truth'] },
    { level: 9, spellIds: ['beacon-of-hope', 'dispel-magic'] },
    { level: 13, spellIds: ['freedom-of-movement', 'guardian-of-faith'] },
    { level: 17, spellIds: ['commune', 'flame-strike'] },
  ],
  features: createFeatures('oath-of-devotion', [
    {
      level: 3,
      name: 'Oath of Devotion Spells',
      text: `These spells are always prepared from the Paladin level shown.

| Level | Spells |
| --- | --- |
| 3 | [Protection from Evil and Good](spell:protection-from-evil-and-good), [Shield of Faith](spell:shield-of-faith) |
| 5 | [Aid](spell:aid), [Zone of Truth](spell:zone-of-truth) |
| 9 | [Beacon of Hope](spell:beacon-of-hope), [Dispel Magic](spell:dispel-magic) |
| 13 | [Freedom of Movement](spell:freedom-of-movement), [Guardian of Faith](spell:guardian-of-faith) |
| 17 | [Commune](spell:commune), [Flame Strike](spell:flame-strike) |`,
    },
    {
      level: 3,
      name: 'Sacred Weapon',
      text: `As you take the [Attack](rule:attack) action, you can spend one Channel Divinity to bless a Melee weapon in your hand for 10 minutes.

- **Attack rolls:** add your Charisma modifier (at least +1) with that weapon.
- **Damage:** on each hit, pick Radiant or the weapon's usual type.
- **Light:** [Bright Light](rule:bright-light) for 20 feet, then [Dim Light](rule:dim-light) for 20 feet more.
- **Ends early:** when you use this again, stop carrying the weapon, or dismiss it (no action).`,
      actions: [
        {
          id: 'sacred-weapon',
          name: 'Sacred Weapon',
          actionType: 'free',
          summary: "With the Attack action, add Charisma to one Melee weapon's attack rolls for 10 minutes.",
          costs: [createCost(PALADIN_CHANNEL_DIVINITY)],
          activeEffect: {
            effects: [
              {
                op: 'add',
                target: 'attack',
                value: getModifier('cha', { minimum: 1 }),
                attackTags: [['weapon', 'melee']],
              },
            ],
            endsOn: 'short',
          },
        },
      ],
    },
    {
      level: 7,
      name: 'Aura of Devotion',
      text: 'Your Aura of Protection gives you and allies in it [Immunity](rule:immunity) to being [Charmed](rule:charmed). An ally who walks in already Charmed ignores the condition while inside.',
      effects: [{ op: 'immunity', target: 'charmed', requires: ['notIncapacitated'] }],
    },
    {
      level: 15,
      name: 'Smite of Protection',
      text: 'Casting [Divine Smite](spell:divine-smite) makes your Aura of Protection give [Half Cover](rule:cover) to you and allies in it until your next turn starts.',
      actions: [
        {
          id: 'smite-of-protection',
          name: 'Smite of Protection',
          actionType: 'free',
          summary: 'After Divine Smite, your aura gives Half Cover until your next turn.',
          activeEffect: {
            effects: [
              { op: 'add', target: 'ac', value: 2 },
              { op: 'add', target: 'save.dex', value: 2 },
            ],
            endsOn: 'short',
            endsNextTurn: true,
            endsWhenIncapacitated: true,
          },
        },
      ],
    },
    {
      level: 20,
      name: 'Holy Nimbus',
      text: `A [Bonus Action](rule:bonus-action) sets your Aura of Protection ablaze for 10 minutes. You can end it sooner (no action).

- **Holy Ward:** [Advantage](rule:advantage) on saves that a Fiend or Undead forces on you.
- **Radiant Damage:** an enemy starting its turn in the aura takes your Charisma modifier + your [Proficiency Bonus](rule:proficiency-bonus) as Radiant damage.
- **Sunlight:** [Bright Light](rule:bright-light) fills the aura and counts as sunlight.

**Uses:** one per [Long Rest](rule:long-rest). Spending a level 5 slot (no action) restores it.`,
      resources: [HOLY_NIMBUS],
      actions: [
        {
          id: 'holy-nimbus',
          name: 'Holy Nimbus',
          actionType: 'bonus',
          summary: 'For 10 minutes, your aura burns enemies that start their turn in it.',
          costs: [createCost(HOLY_NIMBUS)],
          rolls: [
            {
              kind: 'damage',
              bonus: { from: 'sum', parts: [getModifier('cha'), { from: 'proficiency' }] },
              damageTypes: ['radiant'],
            },
          ],
          activeEffect: {
            effects: [{ op: 'advantage', target: 'save', circumstance: 'when a Fiend or Undead forces the save' }],
            endsOn: 'short',
          },
        },
        createRestoreAction(
          'restore-holy-nimbus',
          HOLY_NIMBUS,
          { kind: 'slot', minLevel: 5 },
          'Spend a level 5 slot to regain the use.',
        ),
      ],
    },
  ]),
};
