import type { SpellEntry } from '@/types/spell';

export const animalShapesToEarthquake: SpellEntry[] = [
  {
    id: 'animal-shapes',
    name: 'Animal Shapes',
    level: 8,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: false },
    duration: '24 hours',
    concentration: false,
    ritual: false,
    classes: ['druid'],
    text: `Any number of willing creatures you can see within range [shape-shift](rule:shape-shifting) into Beasts.

- **The forms:** Large or smaller Beasts of [Challenge Rating](rule:challenge-rating) 4 or lower. You pick each target's form, and they can differ.
- **[Magic](rule:magic) action, on later turns:** Transform the targets again.
- **Statistics:** A target uses the Beast's, but keeps its own creature type, alignment, Hit Points, [Hit Point Dice](rule:hit-point-dice), ability to communicate, and Intelligence, Wisdom and Charisma scores.
- **[Temporary Hit Points](rule:temporary-hit-points):** It gains as many as its first form has Hit Points, and loses any that are left when the spell ends.
- **Limits:** It can't cast spells, and can do only what the Beast's body allows.
- **Gear:** Everything merges into the form and can't be used there.
- **Changing back:** A target stays transformed for the duration, unless it ends the change as a [Bonus Action](rule:bonus-action).`,
  },
  {
    id: 'antimagic-field',
    name: 'Antimagic Field',
    level: 8,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'iron filings' },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'wizard'],
    text: `Magic stops working in a 10-foot [Emanation](rule:emanation) around you.

- **Making magic:** Nobody inside can cast spells, take [Magic](rule:magic) actions or create other [magical effects](rule:magical-effect). None of those can target or affect anything inside, either.
- **Magic items:** Their magical properties work neither inside the aura nor on anything in it.
- **Areas of effect:** Those from spells or other magic don't extend into it.
- **Travel:** Nobody can [teleport](rule:teleportation) in or out, or use planar travel there. Portals are shut for as long as they are inside.
- **Ongoing spells:** They are suppressed inside, unless an Artifact or a deity cast them. A suppressed effect does nothing, but its duration keeps running.
- **Can't be canceled:** [Dispel Magic](spell:dispel-magic) doesn't affect the aura, and two Antimagic Fields don't nullify each other.`,
    activeEffect: { effects: [{ op: 'flag', target: 'noSpellcasting' }], endsOn: 'short' },
  },
  {
    id: 'antipathy-sympathy',
    name: 'Antipathy/Sympathy',
    level: 8,
    school: 'enchantment',
    castingTime: '1 hour',
    castingKind: 'hour',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: 'honey mixed with vinegar' },
    duration: '10 days',
    concentration: false,
    ritual: false,
    classes: ['bard', 'druid', 'wizard'],
    text: `Make one Huge or smaller creature or object repel or attract a kind of creature that you name, such as goblins, vampires or red dragons. Choose antipathy or sympathy as you cast.

**Wisdom save:** A creature of that kind saves on coming within 120 feet of the target. On a failure:

- **Antipathy:** It is [Frightened](rule:frightened), and must spend its movement on its turns getting as far from the target as it can, by the safest route.
- **Sympathy:** It is [Charmed](rule:charmed), and must spend its movement on its turns getting as near the target as it can, by the safest route. Once within 5 feet, it can't willingly move away.

### Breaking free

- **Repeat save:** An affected creature makes another Wisdom save when it ends its turn more than 120 feet from the target. A Charmed one can also save when the target damages it. Success ends the effect on it.
- **After a successful save:** The creature is immune to the effect for 1 minute, and can then be affected again.`,
    save: 'wis',
  },
  {
    id: 'befuddlement',
    name: 'Befuddlement',
    level: 8,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '150 feet',
    components: { v: true, s: true, m: true, material: 'an empty key ring' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'druid', 'warlock', 'wizard'],
    text: `Shatter the thoughts of a creature you can see within range. It makes an Intelligence save.

- **Failure:** 10d12 Psychic damage, and it can neither cast spells nor take the [Magic](rule:magic) action.
- **Success:** Half damage, and nothing else.
- **Repeat save:** At the end of every 30 days. Success ends the effect.
- **Also ended by:** [Greater Restoration](spell:greater-restoration), [Heal](spell:heal) or [Wish](spell:wish).`,
    save: 'int',
    rolls: [{ kind: 'damage', dice: { count: 10, size: 12 }, damageTypes: ['psychic'] }],
    activeEffect: { effects: [{ op: 'flag', target: 'noSpellcasting' }], endsOn: 'manual' },
  },
  {
    id: 'clone',
    name: 'Clone',
    level: 8,
    school: 'necromancy',
    castingTime: '1 hour',
    castingKind: 'hour',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material:
        'a diamond worth at least 1,000 GP, plus a sealable vessel worth at least 2,000 GP and big enough for the creature; only the diamond is consumed',
      costGp: 3000,
      isConsumed: true,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['wizard'],
    text: `Touch a creature, or at least 1 cubic inch of its flesh, to grow it a spare body in the vessel.

- **Growth:** The clone is complete after 120 days, at the creature's age or younger (your choice). It stays inert, and keeps indefinitely as long as the vessel is undisturbed.
- **If the original dies after that:** Its soul moves into the clone, provided the soul is free and willing to return.
- **The clone:** It is physically the same as the original, with its personality, memories and abilities but none of its equipment.
- **The old body:** With the soul gone, any remains are inert and can't be revived.`,
  },
  {
    id: 'control-weather',
    name: 'Control Weather',
    level: 8,
    school: 'transmutation',
    castingTime: '10 minutes',
    castingKind: 'minute',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'burning incense' },
    duration: 'Up to 8 hours',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'druid', 'wizard'],
    text: `Command the weather within 5 miles of you. You have to cast this outdoors, and going indoors ends it.

- **Changing it:** The GM says what the weather is now. You can shift precipitation, temperature and wind by one stage, up or down, on the tables below. When you change the wind, you can also change its direction.
- **Delay:** A change arrives after 1d4 × 10 minutes. Then you can make another.
- **Afterward:** The weather slowly goes back to normal once the spell ends.

| Stage | Precipitation |
| --- | --- |
| 1 | Clear |
| 2 | Light clouds |
| 3 | Overcast or ground fog |
| 4 | Rain, hail, or snow |
| 5 | Torrential rain, driving hail, or blizzard |

| Stage | Temperature |
| --- | --- |
| 1 | Heat wave |
| 2 | Hot |
| 3 | Warm |
| 4 | Cool |
| 5 | Cold |
| 6 | Freezing |

| Stage | Wind |
| --- | --- |
| 1 | Calm |
| 2 | Moderate wind |
| 3 | Strong wind |
| 4 | Gale |
| 5 | Storm |`,
    rolls: [{ kind: 'other', label: 'Delay (× 10 minutes)', dice: { count: 1, size: 4 } }],
  },
  {
    id: 'demiplane',
    name: 'Demiplane',
    level: 8,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: false, s: true, m: false },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'warlock', 'wizard'],
    text: `A shadowy Medium door, which can be opened and closed, appears on a flat, solid surface you can see within range. Each time you cast, choose where it leads:

- **A new demiplane:** An empty room of wood or stone (your choice), 30 feet in every dimension.
- **One of yours:** A demiplane you made with an earlier casting.
- **Someone else's:** One that another creature made with this spell, if you know its nature and contents.

**When the spell ends:** The door disappears, and objects inside stay there. So do creatures, unless they choose to be pushed out as the door goes. Those land [Prone](rule:prone) in the unoccupied spaces closest to where it was.`,
  },
  {
    id: 'dominate-monster',
    name: 'Dominate Monster',
    level: 8,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `Take control of one creature you can see within range.

- **Wisdom save:** On a failure, it is [Charmed](rule:charmed) until the spell ends. It has [Advantage](rule:advantage) on the save if you or your allies are fighting it.
- **Repeat save:** Each time it takes damage. Success ends the spell for it.
- **Commands:** While you share a plane of existence, a telepathic link lets you give the Charmed target orders on your turn, with no action ("Guard that door"). On its turn it obeys as best it can.
- **Without orders:** Once it finishes an order and gets no new one, it moves and acts as it pleases, putting its own safety first.
- **Reactions:** Ordering it to take a [Reaction](rule:reaction) costs your own Reaction.`,
    higherLevels: 'With a level 9 slot, you can keep [Concentration](rule:concentration) for up to 8 hours.',
    save: 'wis',
    activeEffect: { effects: [], conditions: ['charmed'], endsOn: 'short' },
  },
  {
    id: 'earthquake',
    name: 'Earthquake',
    level: 8,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '500 feet',
    components: { v: true, s: true, m: true, material: 'a cracked rock' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'druid', 'sorcerer'],
    text: `The ground heaves around a point on it that you can see within range, until the spell ends.

- **Area:** A 100-foot-radius circle, which is [Difficult Terrain](rule:difficult-terrain).
- **Dexterity save, every creature on the ground there:** On a failure, it falls [Prone](rule:prone) and loses [Concentration](rule:concentration). Creatures save as you cast and at the end of each of your turns.

You can also cause the following effects.

### Fissures

- **When and where:** At the end of the turn you cast, 1d6 fissures open in the area. You place them, but not under structures.
- **Size:** Each is 10 feet wide and 1d10 × 10 feet deep, and runs from one edge of the area to another.
- **Dexterity save, each creature in a fissure's space:** On a failure, it [falls](rule:falling) in. On a success, it moves with the edge as the fissure opens.

### Structures

Every structure touching the ground in the area takes 50 Bludgeoning damage as you cast and at the end of each of your turns. At 0 Hit Points it collapses, and each creature no farther from it than half its height makes a Dexterity save.

- **Failure:** 12d6 Bludgeoning damage, and the creature is Prone and buried in rubble. Getting out takes an action and a DC 20 Strength ([Athletics](rule:athletics)) check.
- **Success:** Half damage, and nothing else.`,
    save: 'dex',
    rolls: [
      { kind: 'damage', label: 'Collapsing structure', dice: { count: 12, size: 6 }, damageTypes: ['bludgeoning'] },
      { kind: 'damage', label: 'To structures', bonus: 50, damageTypes: ['bludgeoning'] },
      { kind: 'other', label: 'Fissures', dice: { count: 1, size: 6 } },
      { kind: 'other', label: 'Fissure depth (× 10 feet)', dice: { count: 1, size: 10 } },
    ],
  },
];
