import type { SpellEntry } from '@/types/spell';

export const contagionToHallow: SpellEntry[] = [
  {
    id: 'contagion',
    name: 'Contagion',
    level: 5,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: '7 days',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'druid'],
    text: `Infect a creature you touch with a magical contagion. Pick one ability as you cast.

- **Constitution save:** On a failure, it takes 11d8 Necrotic damage and is [Poisoned](rule:poisoned). While Poisoned, it has [Disadvantage](rule:disadvantage) on saves with the ability you picked.
- **Repeat save:** At the end of each of its turns, until it has three successes or three failures.
- **Three successes:** The spell ends for it.
- **Three failures:** The spell stays on it for 7 days.
- **Hard to cure:** An effect that would end its Poisoned condition does so only if the target passes a Constitution save.`,
    save: 'con',
    rolls: [{ kind: 'damage', dice: { count: 11, size: 8 }, damageTypes: ['necrotic'] }],
    activeEffect: {
      effects: [],
      variants: [
        { id: 'str', name: 'Strength', effects: [{ op: 'disadvantage', target: 'save.str' }] },
        { id: 'dex', name: 'Dexterity', effects: [{ op: 'disadvantage', target: 'save.dex' }] },
        { id: 'con', name: 'Constitution', effects: [{ op: 'disadvantage', target: 'save.con' }] },
        { id: 'int', name: 'Intelligence', effects: [{ op: 'disadvantage', target: 'save.int' }] },
        { id: 'wis', name: 'Wisdom', effects: [{ op: 'disadvantage', target: 'save.wis' }] },
        { id: 'cha', name: 'Charisma', effects: [{ op: 'disadvantage', target: 'save.cha' }] },
      ],
      conditions: ['poisoned'],
      endsOn: 'manual',
    },
  },
  {
    id: 'creation',
    name: 'Creation',
    level: 5,
    school: 'illusion',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'a paintbrush' },
    duration: 'Special',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `Weave shadow stuff from the Shadowfell into an object within range.

- **The object:** Vegetable matter (such as soft goods, rope or wood) or mineral matter (such as stone, crystal or metal), in a form and material you have seen. It must fit in a 5-foot [Cube](rule:cube).
- **As a [Material component](rule:components):** Any spell that uses it fails.
- **Duration:** Set by the material. For a mix, the shortest applies.

| Material | Duration |
| --- | --- |
| Vegetable matter | 24 hours |
| Stone or crystal | 12 hours |
| Precious metals | 1 hour |
| Gems | 10 minutes |
| Adamantine or mithral | 1 minute |`,
    higherLevels: 'The Cube is 5 feet larger per slot level above 5.',
  },
  {
    id: 'dispel-evil-and-good',
    name: 'Dispel Evil and Good',
    level: 5,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'silver and iron, powdered' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'paladin'],
    text: `While the spell lasts, attack rolls against you by Celestials, Elementals, Fey, Fiends and Undead have [Disadvantage](rule:disadvantage).

You can use one of these as a [Magic](rule:magic) action, which ends the spell:

- **Break Enchantment:** Touch a creature that is [possessed](rule:possession), [Charmed](rule:charmed) or [Frightened](rule:frightened) by creatures of those types. They no longer possess, charm or frighten it.
- **Dismissal:** One creature of those types that you can see within 5 feet makes a Charisma save. On a failure, it returns to its home plane, unless it is already there. Away from their home plane, Undead go to the Shadowfell and Fey to the Feywild.`,
    save: 'cha',
  },
  {
    id: 'dominate-person',
    name: 'Dominate Person',
    level: 5,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `Take control of one Humanoid you can see within range.

- **Wisdom save:** On a failure, it is [Charmed](rule:charmed) until the spell ends. It has [Advantage](rule:advantage) on the save if you or your allies are fighting it.
- **Repeat save:** Each time it takes damage. Success ends the spell for it.
- **Commands:** While you share a plane of existence, a telepathic link lets you give the Charmed target orders on your turn, with no action ("Guard that door"). On its turn it obeys as best it can.
- **Without orders:** Once it finishes an order and gets no new one, it moves and acts as it pleases, putting its own safety first.
- **Reactions:** Ordering it to take a [Reaction](rule:reaction) costs your own Reaction.`,
    higherLevels:
      'You can keep [Concentration](rule:concentration) for up to 10 minutes with a level 6 slot, 1 hour with level 7, or 8 hours with level 8 or higher.',
    save: 'wis',
    activeEffect: { effects: [], conditions: ['charmed'], endsOn: 'short' },
  },
  {
    id: 'dream',
    name: 'Dream',
    level: 5,
    school: 'illusion',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: 'Special',
    components: { v: true, s: true, m: true, material: 'a handful of sand' },
    duration: '8 hours',
    concentration: false,
    ritual: false,
    classes: ['bard', 'warlock', 'wizard'],
    text: `Send a messenger into the dreams of a creature you know on your plane of existence.

- **The messenger:** You, or a willing creature you touch. It falls into a trance, during which it is [Incapacitated](rule:incapacitated) and its [Speed](rule:speed) is 0. It can leave the trance whenever it likes, which ends the spell.
- **Sleeping target:** The messenger enters its dreams and can talk with it while it sleeps and the spell lasts. The messenger can also fill the dream with landscapes, objects and other images. The target wakes remembering all of it.
- **Waking target:** The messenger knows that it is awake, and either ends the trance or waits to enter its dreams once it sleeps.
- **Nightmare:** You may make the messenger terrifying. It then delivers at most ten words, after which the target makes a Wisdom save. On a failure, the rest gives the target no benefit, and it takes 3d6 Psychic damage on waking.`,
    save: 'wis',
    rolls: [{ kind: 'damage', label: 'Nightmare', dice: { count: 3, size: 6 }, damageTypes: ['psychic'] }],
  },
  {
    id: 'flame-strike',
    name: 'Flame Strike',
    level: 5,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: 'a pinch of sulfur' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric'],
    text: `A pillar of dazzling fire crashes down on a point within range.

- **Area:** [Cylinder](rule:cylinder) with a 10-foot radius, 40 feet high.
- **Dexterity save, every creature in the area:** 5d6 Fire damage plus 5d6 Radiant damage, or half on a success.`,
    higherLevels: '+1d6 Fire damage and +1d6 Radiant damage per slot level above 5.',
    save: 'dex',
    rolls: [
      {
        kind: 'damage',
        label: 'Fire',
        dice: { count: 5, size: 6 },
        damageTypes: ['fire'],
        perSlotLevel: { diceCount: 1 },
      },
      {
        kind: 'damage',
        label: 'Radiant',
        dice: { count: 5, size: 6 },
        damageTypes: ['radiant'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'geas',
    name: 'Geas',
    level: 5,
    school: 'enchantment',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: '60 feet',
    components: { v: true, s: false, m: false },
    duration: '30 days',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'druid', 'paladin', 'wizard'],
    text: `Order a creature you can see within range, aloud, to perform a service or to avoid some action or activity.

- **Wisdom save:** On a failure, it is [Charmed](rule:charmed) until the spell ends. A target that can't understand the order succeeds automatically.
- **Disobeying:** When the Charmed target acts directly against the order, it takes 5d10 Psychic damage, at most once a day.
- **The order:** Anything that doesn't mean certain death. A suicidal order ends the spell.
- **Ended by:** [Remove Curse](spell:remove-curse), [Greater Restoration](spell:greater-restoration) or [Wish](spell:wish).`,
    higherLevels:
      'With a level 7 or 8 slot, it lasts 365 days. With a level 9 slot, it lasts until Remove Curse, Greater Restoration or Wish ends it.',
    save: 'wis',
    rolls: [{ kind: 'damage', label: 'Disobeying', dice: { count: 5, size: 10 }, damageTypes: ['psychic'] }],
    activeEffect: { effects: [], conditions: ['charmed'], endsOn: 'manual' },
  },
  {
    id: 'greater-restoration',
    name: 'Greater Restoration',
    level: 5,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'diamond dust worth at least 100 GP, consumed by the casting',
      costGp: 100,
      isConsumed: true,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'druid', 'paladin', 'ranger'],
    text: `Rid a creature you touch of one of these:

- 1 level of [Exhaustion](rule:exhaustion).
- Either the [Charmed](rule:charmed) or the [Petrified](rule:petrified) condition.
- A [curse](rule:curses), which can be its [Attunement](rule:attunement) to a cursed magic item.
- Any reduction of one ability score.
- Any reduction of its Hit Point maximum.`,
  },
  {
    id: 'hallow',
    name: 'Hallow',
    level: 5,
    school: 'abjuration',
    castingTime: '24 hours',
    castingKind: 'hour',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'incense worth at least 1,000 GP, consumed by the casting',
      costGp: 1000,
      isConsumed: true,
    },
    duration: 'Until dispelled',
    concentration: false,
    ritual: false,
    classes: ['cleric'],
    text: `Fill the area around a point you touch with holy or unholy power, out to a radius of up to 60 feet. The spell fails if any of that area is already under Hallow.

### Hallowed Ward

Pick any of these types: Aberration, Celestial, Elemental, Fey, Fiend, Undead.

- Those creatures can't enter the area willingly.
- Anyone they have [possessed](rule:possession), [Charmed](rule:charmed) or [Frightened](rule:frightened) is free of it while in the area.

### Extra effect

Also bind one of these to the area. Where it says "chosen creatures," you pick any creature types.

- **Courage:** Chosen creatures can't become Frightened while there.
- **Darkness:** The area is in [Darkness](rule:darkness). Neither normal light nor magical light from spells of a lower level than this one can brighten it.
- **Daylight:** The area is in [Bright Light](rule:bright-light), which magical Darkness from spells of a lower level than this one can't put out.
- **Peaceful Rest:** Corpses interred there can't be made Undead.
- **Extradimensional Interference:** Chosen creatures can't get in or out by [teleportation](rule:teleportation) or interplanar travel.
- **Fear:** Chosen creatures are Frightened while there.
- **Resistance:** While there, chosen creatures have [Resistance](rule:resistance) to one damage type you pick.
- **Silence:** No sound comes from inside the area, and none gets in.
- **Tongues:** Chosen creatures can communicate with every other creature there, with or without a shared language.
- **Vulnerability:** While there, chosen creatures have [Vulnerability](rule:vulnerability) to one damage type you pick.`,
  },
];
