import type { SpellEntry } from '@/types/spell';

export const arcaneEyeToConjureMinorElementals: SpellEntry[] = [
  {
    id: 'arcane-eye',
    name: 'Arcane Eye',
    level: 4,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'a little bat fur' },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['wizard'],
    text: `A floating eye appears within range and sends what it sees to your mind.

- **The eye:** [Invisible](rule:invisible) and invulnerable, it hovers until the spell ends. It looks in all directions and has 30 feet of [Darkvision](rule:darkvision).
- **[Bonus Action](rule:bonus-action):** Move it up to 30 feet in any direction.
- **Obstacles:** Solid barriers stop it, but it fits through any gap at least 1 inch in diameter.`,
  },
  {
    id: 'aura-of-life',
    name: 'Aura of Life',
    level: 4,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: false, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'paladin'],
    text: `A life-preserving aura fills a 30-foot [Emanation](rule:emanation) around you until the spell ends.

- **You and allies inside it:** [Resistance](rule:resistance) to Necrotic damage, and nothing can lower your Hit Point maximums.
- **Fallen allies:** An ally at 0 Hit Points regains 1 Hit Point on starting its turn in the aura.`,
    activeEffect: { effects: [{ op: 'resistance', target: 'necrotic' }], endsOn: 'short' },
  },
  {
    id: 'banishment',
    name: 'Banishment',
    level: 4,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'a pentacle' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'paladin', 'sorcerer', 'warlock', 'wizard'],
    text: `Exile one creature you can see within range to a harmless demiplane.

- **Charisma save:** On a failure, it stays there, [Incapacitated](rule:incapacitated), until the spell ends.
- **Return:** It then comes back to the space it left or, if that is taken, the closest unoccupied one.
- **Aberrations, Celestials, Elementals, Fey and Fiends:** If the spell runs for 1 minute, such a target doesn't come back. It goes to a random spot on a plane tied to its creature type; the GM picks the plane.`,
    higherLevels: 'One more target per slot level above 4.',
    save: 'cha',
    activeEffect: { effects: [], conditions: ['incapacitated'], endsOn: 'short' },
  },
  {
    id: 'black-tentacles',
    name: 'Black Tentacles',
    level: 4,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '90 feet',
    components: { v: true, s: true, m: true, material: 'a tentacle' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['wizard'],
    text: `Writhing black tentacles cover ground you can see within range.

- **Area:** A 20-foot square, which is [Difficult Terrain](rule:difficult-terrain) until the spell ends.
- **Strength save:** On a failure, 3d6 Bludgeoning damage, and the creature is [Restrained](rule:restrained) until the spell ends.
- **Who saves:** Every creature in the area when you cast, and any that enters it or ends its turn there. No creature saves more than once per turn.
- **Breaking free:** As an action, a Restrained creature can try a Strength ([Athletics](rule:athletics)) check against your [spell save DC](rule:spell-save-dc). Success ends the condition for it.`,
    save: 'str',
    rolls: [{ kind: 'damage', dice: { count: 3, size: 6 }, damageTypes: ['bludgeoning'] }],
    activeEffect: { effects: [], conditions: ['restrained'], endsOn: 'short' },
  },
  {
    id: 'blight',
    name: 'Blight',
    level: 4,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['druid', 'sorcerer', 'warlock', 'wizard'],
    text: `Drain the life from one creature you can see within range, or from a plant.

- **Constitution save:** 8d8 Necrotic damage, or half on a success. Plant creatures fail automatically.
- **Ordinary plants:** If you instead pick a nonmagical plant that isn't a creature (a tree or shrub, say), it withers and dies with no save.`,
    higherLevels: '+1d8 damage per slot level above 4.',
    save: 'con',
    rolls: [{ kind: 'damage', dice: { count: 8, size: 8 }, damageTypes: ['necrotic'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'charm-monster',
    name: 'Charm Monster',
    level: 4,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: false },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['bard', 'druid', 'sorcerer', 'warlock', 'wizard'],
    text: `Win over one creature you can see within range.

- **Wisdom save:** It has [Advantage](rule:advantage) if you or your allies are fighting it.
- **Failure:** It is [Charmed](rule:charmed), and [Friendly](rule:friendly) to you while Charmed. This lasts until the spell ends or you or an ally damages it.
- **Afterward:** Once the spell ends, it knows that you Charmed it.`,
    higherLevels: 'One more target per slot level above 4.',
    save: 'wis',
    activeEffect: { effects: [], conditions: ['charmed'], endsOn: 'short' },
  },
  {
    id: 'compulsion',
    name: 'Compulsion',
    level: 4,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard'],
    text: `Herd any creatures you choose among those you can see within range.

- **Wisdom save, each target:** On a failure, it is [Charmed](rule:charmed) until the spell ends.
- **[Bonus Action](rule:bonus-action), while the spell lasts:** Name a direction horizontal to you. On its next turn, every Charmed target has to spend as much movement as it can going that way, by the safest route.
- **Repeat save:** A target saves again after each such move. Success ends the spell for it.`,
    save: 'wis',
    activeEffect: { effects: [], conditions: ['charmed'], endsOn: 'short' },
  },
  {
    id: 'confusion',
    name: 'Confusion',
    level: 4,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '90 feet',
    components: { v: true, s: true, m: true, material: 'three nut shells' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'druid', 'sorcerer', 'wizard'],
    text: `Scramble the minds of creatures around a point you pick within range.

- **Area:** 10-foot-radius [Sphere](rule:sphere).
- **Wisdom save, every creature in the area:** On a failure, it can take no [Bonus Action](rule:bonus-action) or [Reaction](rule:reaction), and it starts each of its turns by rolling 1d10 for how it behaves that turn.
- **Repeat save:** At the end of each of its turns. Success ends the spell for it.

| 1d10 | That turn, the target… |
| --- | --- |
| 1 | Takes no action and spends all its movement going in a direction set by 1d4: 1 north, 2 east, 3 south, 4 west. |
| 2–6 | Neither moves nor takes actions. |
| 7–8 | Stays put and uses the [Attack](rule:attack) action for one melee attack on a random creature in its reach. With nobody in reach, it takes no action. |
| 9–10 | Behaves as it chooses. |`,
    higherLevels: "+5 feet to the Sphere's radius per slot level above 4.",
    save: 'wis',
    rolls: [
      { kind: 'other', label: 'Behavior', dice: { count: 1, size: 10 } },
      { kind: 'other', label: 'Direction', dice: { count: 1, size: 4 } },
    ],
  },
  {
    id: 'conjure-minor-elementals',
    name: 'Conjure Minor Elementals',
    level: 4,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['druid', 'wizard'],
    text: `Spirits of the Elemental Planes dart about in a 15-foot [Emanation](rule:emanation) around you until the spell ends.

- **Extra damage:** Each of your attacks that hits a creature in the Emanation deals 2d8 more damage. Pick Acid, Cold, Fire or Lightning as you make the attack.
- **Terrain:** Your enemies treat the ground in the Emanation as [Difficult Terrain](rule:difficult-terrain).`,
    higherLevels: '+1d8 damage per slot level above 4.',
    rolls: [
      {
        kind: 'damage',
        label: 'Extra damage',
        dice: { count: 2, size: 8 },
        damageTypes: ['acid', 'cold', 'fire', 'lightning'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
];
