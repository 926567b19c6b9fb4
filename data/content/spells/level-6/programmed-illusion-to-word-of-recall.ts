import type { SpellEntry } from '@/types/spell';

export const programmedIllusionToWordOfRecall: SpellEntry[] = [
  {
    id: 'programmed-illusion',
    name: 'Programmed Illusion',
    level: 6,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: true, material: 'jade dust worth at least 25 GP', costGp: 25 },
    duration: 'Until dispelled',
    concentration: false,
    ritual: false,
    classes: ['bard', 'wizard'],
    text: `Set up an [illusion](rule:illusions) of an object, creature or other visible phenomenon within range. It can't be perceived until its trigger occurs.

- **The performance:** As you cast, script its behavior and sounds. It must fit in a 30-foot [Cube](rule:cube) and can run for up to 5 minutes.
- **The trigger:** As broad or precise as you want, but based on something visible or audible within 30 feet of the area, such as someone trying a trapped door.
- **Reset:** After performing, it vanishes and lies dormant for 10 minutes. Then it can be triggered again.
- **Seeing through it:** Things pass through the image, so physical interaction exposes it. So does taking the [Study](rule:study) action and passing an Intelligence ([Investigation](rule:investigation)) check against your [spell save DC](rule:spell-save-dc).
- **Once exposed:** That creature can see through the image, and its sounds ring hollow to that creature.`,
  },
  {
    id: 'sunbeam',
    name: 'Sunbeam',
    level: 6,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'a magnifying glass' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'druid', 'sorcerer', 'wizard'],
    text: `A beam of sunlight shoots from you. Every creature in the area makes a Constitution save.

- **Area:** A [Line](rule:line) 60 feet long and 5 feet wide.
- **Failure:** 6d8 Radiant damage, and the creature is [Blinded](rule:blinded) until your next turn starts.
- **Success:** Half damage, and nothing else.
- **[Magic](rule:magic) action, while the spell lasts:** Fire a new Line.
- **Light:** Until the spell ends, a shining mote above you gives [Bright Light](rule:bright-light) in a 30-foot radius and [Dim Light](rule:dim-light) for 30 feet beyond that. It counts as sunlight.`,
    save: 'con',
    rolls: [{ kind: 'damage', dice: { count: 6, size: 8 }, damageTypes: ['radiant'] }],
  },
  {
    id: 'transport-via-plants',
    name: 'Transport via Plants',
    level: 6,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '10 feet',
    components: { v: true, s: true, m: false },
    duration: '1 minute',
    concentration: false,
    ritual: false,
    classes: ['druid'],
    text: `Link a Large or larger inanimate plant within range to another plant anywhere on the same plane of existence.

- **Destination:** A plant you have seen or touched at least once.
- **Traveling:** Until the spell ends, any creature can spend 5 feet of movement to step into the first plant and out of the destination plant.`,
  },
  {
    id: 'true-seeing',
    name: 'True Seeing',
    level: 6,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'mushroom powder worth at least 25 GP, consumed by the casting',
      costGp: 25,
      isConsumed: true,
    },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'sorcerer', 'warlock', 'wizard'],
    text: `Touch a willing creature to give it 120 feet of [Truesight](rule:truesight) until the spell ends.`,
    activeEffect: { effects: [{ op: 'max', target: 'sense.truesight', value: 120 }], endsOn: 'short' },
  },
  {
    id: 'wall-of-ice',
    name: 'Wall of Ice',
    level: 6,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: true, material: 'a bit of quartz' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['wizard'],
    text: `A wall of ice, 1 foot thick, forms on a solid surface within range and stands until the spell ends.

- **Shape:** A hemispherical dome or a globe with a radius of up to 10 feet, or a flat surface of ten 10-foot-square panels, each adjoining another.
- **Creatures in the way:** One whose space the wall cuts through as it appears is pushed to the side you pick. It makes a Dexterity save: 10d6 Cold damage, or half on a success.
- **Breaching it:** The wall is an object with AC 12 and 30 Hit Points per 10-foot section. It has [Immunity](rule:immunity) to Cold, Poison and Psychic damage, and [Vulnerability](rule:vulnerability) to Fire damage.
- **Frigid air:** A section at 0 Hit Points is destroyed, leaving a sheet of frigid air in its place. The first time on a turn that a creature moves through the sheet, it makes a Constitution save: 5d6 Cold damage, or half on a success.`,
    higherLevels: 'Per slot level above 6, +2d6 damage when the wall appears and +1d6 damage from the frigid air.',
    save: 'dex',
    rolls: [
      {
        kind: 'damage',
        label: 'Wall appears',
        dice: { count: 10, size: 6 },
        damageTypes: ['cold'],
        perSlotLevel: { diceCount: 2 },
      },
      {
        kind: 'damage',
        label: 'Frigid air',
        dice: { count: 5, size: 6 },
        damageTypes: ['cold'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'wall-of-thorns',
    name: 'Wall of Thorns',
    level: 6,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: true, material: 'a handful of thorns' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['druid'],
    text: `A tangle of sharp thorns grows from a solid surface within range, blocking line of sight until the spell ends.

- **Shape:** Up to 60 feet long, 10 feet high and 5 feet thick; or a circle 20 feet in diameter, up to 20 feet high and 5 feet thick.
- **Dexterity save, every creature in the wall as it appears:** 7d8 Piercing damage, or half on a success.
- **Pushing through:** Each 1 foot moved in the wall costs 4 feet of movement.
- **Dexterity save, on first entering the wall on a turn or ending a turn in it:** 7d8 Slashing damage, or half on a success. No creature makes this save more than once per turn.`,
    higherLevels: '+1d8 to both the Piercing and the Slashing damage per slot level above 6.',
    save: 'dex',
    rolls: [
      {
        kind: 'damage',
        label: 'Wall appears',
        dice: { count: 7, size: 8 },
        damageTypes: ['piercing'],
        perSlotLevel: { diceCount: 1 },
      },
      {
        kind: 'damage',
        label: 'In the wall',
        dice: { count: 7, size: 8 },
        damageTypes: ['slashing'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'wind-walk',
    name: 'Wind Walk',
    level: 6,
    school: 'transmutation',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'a candle' },
    duration: '8 hours',
    concentration: false,
    ritual: false,
    classes: ['druid'],
    text: `You and up to ten willing creatures you pick within range become wisps of cloud until the spell ends.

- **Movement:** In cloud form, each has a [Fly Speed](rule:fly-speed) of 300 feet and can [hover](rule:hover).
- **Defenses:** It has [Immunity](rule:immunity) to being [Prone](rule:prone), and [Resistance](rule:resistance) to Bludgeoning, Piercing and Slashing damage.
- **Actions:** Only [Dash](rule:dash), or a [Magic](rule:magic) action to start changing back.
- **Changing back:** This takes 1 minute, and the target is [Stunned](rule:stunned) throughout. While the spell lasts, it can become a cloud again with another Magic action and a 1-minute transformation.
- **Flying as a cloud when the effect ends:** It sinks 60 feet per round for 1 minute and lands safely. If it hasn't been able to land by then, it [falls](rule:falling) the rest of the way.`,
    activeEffect: {
      effects: [
        { op: 'set', target: 'speed.fly', value: 300 },
        { op: 'immunity', target: 'prone' },
        { op: 'resistance', target: 'bludgeoning' },
        { op: 'resistance', target: 'piercing' },
        { op: 'resistance', target: 'slashing' },
      ],
      endsOn: 'long',
    },
  },
  {
    id: 'word-of-recall',
    name: 'Word of Recall',
    level: 6,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '5 feet',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric'],
    text: `Instantly [teleport](rule:teleportation) to your sanctuary with up to five willing creatures within 5 feet of you.

- **Setting a sanctuary:** First cast this spell at a location, such as a temple, to designate it. Without a sanctuary, the spell does nothing.
- **Arrival:** Each of you appears in the unoccupied space closest to the spot you designated.`,
  },
];
