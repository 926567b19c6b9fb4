import type { SpellEntry } from '@/types/spell';

export const scryingToWallOfStone: SpellEntry[] = [
  {
    id: 'scrying',
    name: 'Scrying',
    level: 5,
    school: 'divination',
    castingTime: '10 minutes',
    castingKind: 'minute',
    range: 'Self',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'a crystal ball, mirror, font of water or similar focus worth at least 1,000 GP',
      costGp: 1000,
    },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['bard', 'cleric', 'druid', 'warlock', 'wizard'],
    text: `Watch and listen to a creature of your choice on your plane of existence.

- **Wisdom save:** Apply the modifiers from both tables. The target feels uneasy, but doesn't know what it is saving against.
- **Success:** Nothing happens, and you can't use this spell on it for 24 hours.
- **Failure:** An [Invisible](rule:invisible), intangible sensor appears within 10 feet of it and follows it, staying that close until the spell ends. You see and hear as though you were at the sensor. Anything able to see the sensor sees a glowing, fist-sized orb.
- **A place instead:** You can target a location you have seen. The sensor appears there and stays put.

| How you know the target | Save modifier |
| --- | --- |
| Secondhand (heard of it) | +5 |
| Firsthand (met it) | +0 |
| Extensively (know it well) | −5 |

| What you have of it | Save modifier |
| --- | --- |
| Picture or other likeness | −2 |
| Garment or other possession | −4 |
| Body part, lock of hair, or bit of nail | −10 |`,
    save: 'wis',
  },
  {
    id: 'seeming',
    name: 'Seeming',
    level: 5,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: false },
    duration: '8 hours',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `Disguise any creatures you choose among those you can see within range, all alike or each differently, until the spell ends.

- **Charisma save, if unwilling:** A success leaves that target unaffected.
- **What can change:** The look of bodies and equipment. A target can seem 1 foot taller or shorter, and heavier or lighter. Its limbs must keep their basic arrangement; the rest is your choice.
- **Touch gives it away:** The [illusion](rule:illusions) fails physical inspection. Things pass straight through an illusory hat, for example.
- **Examining a target:** A creature that takes the [Study](rule:study) action and passes an Intelligence ([Investigation](rule:investigation)) check against your [spell save DC](rule:spell-save-dc) realizes that it is disguised.`,
    save: 'cha',
  },
  {
    id: 'summon-dragon',
    name: 'Summon Dragon',
    level: 5,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'an object engraved with a dragon, worth at least 500 GP',
      costGp: 500,
    },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['wizard'],
    text: `A Dragon spirit appears in an unoccupied space you can see within range, using the stat block below.

- **In combat:** It is an ally to you and your allies, and acts right after you on your [Initiative](rule:initiative) count.
- **Commands:** It follows your spoken orders, which cost you no action. Without any, it takes the [Dodge](rule:dodge) action and moves to stay out of danger.
- **Vanishes:** At 0 Hit Points, or when the spell ends.

### Draconic Spirit

Large Dragon, Neutral

| Statistic | Value |
| --- | --- |
| AC | 14 + spell level |
| HP | 50, +10 per spell level above 5 |
| Speed | 30 ft., [Fly](rule:fly-speed) 60 ft., [Swim](rule:swim-speed) 30 ft. |
| [Resistances](rule:resistance) | Acid, Cold, Fire, Lightning, Poison |
| [Immunities](rule:immunity) | [Charmed](rule:charmed), [Frightened](rule:frightened), [Poisoned](rule:poisoned) |
| Senses | [Blindsight](rule:blindsight) 30 ft., [Darkvision](rule:darkvision) 60 ft., [Passive Perception](rule:passive-perception) 12 |
| Languages | Draconic; understands those you know |
| CR | None (XP 0); its [Proficiency Bonus](rule:proficiency-bonus) equals yours |

| Ability | Score | Mod | Save |
| --- | --- | --- | --- |
| Str | 19 | +4 | +4 |
| Dex | 14 | +2 | +2 |
| Con | 17 | +3 | +3 |
| Int | 10 | +0 | +0 |
| Wis | 14 | +2 | +2 |
| Cha | 14 | +2 | +2 |

- **Shared Resistances (trait):** Pick one of its Resistances as you summon it. You share that Resistance until the spell ends.
- **Multiattack (action):** Breath Weapon, plus as many Rend attacks as half the spell level, rounded down.
- **Rend (action):** Melee attack roll with your [spell attack modifier](rule:spell-attack-modifier), reach 10 feet. On a hit, 1d6 + 4 + spell level Piercing damage.
- **Breath Weapon (action):** Every creature in a 30-foot [Cone](rule:cone) makes a Dexterity save against your [spell save DC](rule:spell-save-dc): 2d6 damage, or half on a success. As you cast, pick the damage type from the spirit's Resistances.`,
    higherLevels: "Wherever the stat block says spell level, use the slot's level.",
    rolls: [
      {
        kind: 'damage',
        label: 'Rend',
        dice: { count: 1, size: 6 },
        bonus: 9,
        damageTypes: ['piercing'],
        perSlotLevel: { bonus: 1 },
      },
      {
        kind: 'damage',
        label: 'Breath Weapon',
        dice: { count: 2, size: 6 },
        damageTypes: ['acid', 'cold', 'fire', 'lightning', 'poison'],
      },
    ],
    activeEffect: {
      effects: [],
      variants: [
        { id: 'acid', name: 'Acid', effects: [{ op: 'resistance', target: 'acid' }] },
        { id: 'cold', name: 'Cold', effects: [{ op: 'resistance', target: 'cold' }] },
        { id: 'fire', name: 'Fire', effects: [{ op: 'resistance', target: 'fire' }] },
        { id: 'lightning', name: 'Lightning', effects: [{ op: 'resistance', target: 'lightning' }] },
        { id: 'poison', name: 'Poison', effects: [{ op: 'resistance', target: 'poison' }] },
      ],
      endsOn: 'short',
    },
    summonId: 'summon-dragon',
  },
  {
    id: 'telekinesis',
    name: 'Telekinesis',
    level: 5,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `Move creatures and objects with your mind.

As you cast, and as a [Magic](rule:magic) action on later turns, act on one Huge or smaller creature or object you can see within range. You can keep one target from round to round or switch at any time, which releases the previous one.

### A creature

- **Strength save:** On a failure, you move it up to 30 feet in any direction, staying within the spell's range. It is [Restrained](rule:restrained) until your next turn ends, and hangs in the air if you lifted it.
- **Keeping it aloft:** It [falls](rule:falling) when your next turn ends, unless you use this option on it again and it fails the save.

### An object

- **Not worn or carried:** You move it up to 30 feet in any direction within the spell's range, with no save.
- **Worn or carried:** Its bearer makes a Strength save. On a failure, you tear it away and move it in the same way.
- **Fine control:** Your grip is precise enough for delicate work on an object, such as using a simple tool.`,
    save: 'str',
  },
  {
    id: 'telepathic-bond',
    name: 'Telepathic Bond',
    level: 5,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'two eggs' },
    duration: '1 hour',
    concentration: false,
    ritual: true,
    classes: ['bard', 'wizard'],
    text: `Link the minds of up to eight willing creatures you pick within range, each to all the others.

- **The bond:** Until the spell ends, they can communicate [telepathically](rule:telepathy) without needing a shared language.
- **Distance:** Unlimited, but the bond doesn't reach other planes of existence.
- **Unaffected:** Creatures that can't communicate in any language.`,
  },
  {
    id: 'teleportation-circle',
    name: 'Teleportation Circle',
    level: 5,
    school: 'conjuration',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: '10 feet',
    components: {
      v: true,
      s: false,
      m: true,
      material: 'rare inks worth at least 50 GP, consumed by the casting',
      costGp: 50,
      isConsumed: true,
    },
    duration: '1 round',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `Draw a 5-foot-radius circle of sigils on the ground, and a shimmering portal opens in it until your next turn ends.

- **Destination:** A permanent teleportation circle of your choice. It must be on your plane of existence, and you must know its sigil sequence.
- **Entering:** A creature that steps in instantly arrives within 5 feet of that circle or, if the space is taken, in the closest unoccupied one.
- **Permanent circles:** Many great temples, guildhalls and other important sites have one, each with its own sigil sequence (a pattern of runes).
- **Sequences you know:** You start with two on the Material Plane, picked by the GM when you first become able to cast this spell. You can memorize others you come across with 1 minute of study each.
- **Making your own:** Cast the spell in one place daily for 365 days to create a permanent circle.`,
  },
  {
    id: 'tree-stride',
    name: 'Tree Stride',
    level: 5,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['druid', 'ranger'],
    text: `Step into one tree and out of another of the same kind within 500 feet. Both must be alive and at least your size.

- **Entering:** It costs 5 feet of movement. You at once know where every other tree of that kind within 500 feet stands.
- **Traveling:** As part of the same move, pass into one of those trees or step back out of this one.
- **Leaving:** For another 5 feet of movement, you appear in a spot you pick within 5 feet of the destination tree. With no movement left, you appear within 5 feet of the tree you entered.
- **Limits:** Once on each of your turns, and you must end every turn outside a tree.`,
  },
  {
    id: 'wall-of-force',
    name: 'Wall of Force',
    level: 5,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: true, material: 'a glass shard' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['wizard'],
    text: `An [Invisible](rule:invisible) wall of force, 1/4 inch thick, forms at a point you pick within range and stays until the spell ends.

- **Shape:** A hemispherical dome or a globe with a radius of up to 10 feet, or a flat surface of ten 10-by-10-foot panels, each adjoining another.
- **Placement:** Horizontal, vertical or angled; floating or resting on a solid surface.
- **Creatures in the way:** One whose space the wall cuts through as it appears is pushed to the side you pick.
- **Impassable:** Nothing physically crosses it. It reaches into the Ethereal Plane, so ethereal travel can't cross it either.
- **Destroying it:** It is immune to all damage and to [Dispel Magic](spell:dispel-magic), but [Disintegrate](spell:disintegrate) destroys it at once.`,
  },
  {
    id: 'wall-of-stone',
    name: 'Wall of Stone',
    level: 5,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: true, material: 'a granite cube' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['druid', 'sorcerer', 'wizard'],
    text: `A wall of solid, nonmagical stone forms at a point you pick within range.

- **Panels:** Ten, each adjoining another. They are 10 by 10 feet and 6 inches thick or, if you prefer, 10 by 20 feet and 3 inches thick.
- **Shape:** Anything you like, including rough battlements and similar features, but it can't share a space with a creature or object.
- **Support:** It must merge with existing stone that holds it solidly. It needn't be vertical or stand on a firm foundation, so bridges and ramps work. For a span longer than 20 feet, halve each panel's size to make supports.
- **Creatures in the way:** One whose space the wall cuts through as it appears is pushed to the side you pick.
- **Dexterity save, if it would be enclosed:** A creature that the wall would surround, alone or with another solid surface, can save. On a success, it can use its [Reaction](rule:reaction) to move up to its [Speed](rule:speed) and get out.
- **Breaching it:** The wall is a stone object. Each panel has AC 15, 30 Hit Points per inch of thickness, and [Immunity](rule:immunity) to Poison and Psychic damage. A panel at 0 Hit Points is destroyed, and the GM may have connected ones collapse.
- **Making it last:** Keep [Concentration](rule:concentration) for the whole duration, and the wall is permanent and can't be dispelled. Otherwise it vanishes with the spell.`,
    save: 'dex',
  },
];
