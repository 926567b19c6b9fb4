import type { SpellEntry } from '@/types/spell';

export const heroesFeastToPlanarAlly: SpellEntry[] = [
  {
    id: 'heroes-feast',
    name: "Heroes' Feast",
    level: 6,
    school: 'conjuration',
    castingTime: '10 minutes',
    castingKind: 'minute',
    range: 'Self',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'a bowl set with gems, worth at least 1,000 GP, consumed by the casting',
      costGp: 1000,
      isConsumed: true,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'druid'],
    text: `A feast for up to twelve creatures appears on a surface in an unoccupied 10-foot [Cube](rule:cube) beside you. Eating takes 1 hour. Only then does the feast vanish and its benefits begin.

For 24 hours, each diner has:

- [Resistance](rule:resistance) to Poison damage.
- [Immunity](rule:immunity) to being [Frightened](rule:frightened) and [Poisoned](rule:poisoned).
- A Hit Point maximum raised by 2d10. It also gains that many Hit Points.`,
    rolls: [{ kind: 'other', label: 'Hit Point maximum increase', dice: { count: 2, size: 10 } }],
    activeEffect: {
      effects: [
        { op: 'resistance', target: 'poison' },
        { op: 'immunity', target: 'frightened' },
        { op: 'immunity', target: 'poisoned' },
      ],
      endsOn: 'manual',
    },
  },
  {
    id: 'instant-summons',
    name: 'Instant Summons',
    level: 6,
    school: 'conjuration',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'a sapphire worth at least 1,000 GP', costGp: 1000 },
    duration: 'Until dispelled',
    concentration: false,
    ritual: true,
    classes: ['wizard'],
    text: `Mark an object so that you can call it to your hand later.

- **Casting:** Touch the sapphire and an object of at most 10 pounds and at most 6 feet in its longest dimension. The object gets an [Invisible](rule:invisible) mark, and its name is invisibly written on the sapphire. Each casting needs a different sapphire.
- **[Magic](rule:magic) action:** Say the object's name and crush the sapphire. The object is at once in your hand, from any distance or plane, and the spell ends.
- **If another creature holds or carries it:** The object stays where it is. Crushing the sapphire tells you who that creature is and where it is now.`,
  },
  {
    id: 'irresistible-dance',
    name: 'Irresistible Dance',
    level: 6,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: false, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'wizard'],
    text: `One creature you can see within range breaks into a comic dance. It makes a Wisdom save.

- **Success:** It dances until its next turn ends, and must spend all that turn's movement dancing in place.
- **Failure:** It is [Charmed](rule:charmed) until the spell ends. While Charmed, it must spend all its movement dancing in place, and it has [Disadvantage](rule:disadvantage) on attack rolls and Dexterity saves. Other creatures' attack rolls against it have [Advantage](rule:advantage).
- **Repeat save:** On each of its turns, it can use an action to compose itself and save again. Success ends the spell for it.`,
    save: 'wis',
    activeEffect: {
      effects: [
        { op: 'disadvantage', target: 'save.dex' },
        { op: 'disadvantage', target: 'attack' },
      ],
      conditions: ['charmed'],
      endsOn: 'short',
    },
  },
  {
    id: 'magic-jar',
    name: 'Magic Jar',
    level: 6,
    school: 'necromancy',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: 'Self',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'a reliquary, crystal or gem worth at least 500 GP',
      costGp: 500,
    },
    duration: 'Until dispelled',
    concentration: false,
    ritual: false,
    classes: ['wizard'],
    text: `Your soul moves into the container that serves as the spell's material, leaving your body catatonic. From there it can [possess](rule:possession) others.

### In the container

- You perceive your surroundings from the container's space, but can't move or take a [Reaction](rule:reaction).
- Your one possible action is to send your soul up to 100 feet: back into your living body, which ends the spell, or into a Humanoid you try to possess.

### Possessing a body

- **Target:** A Humanoid you can see within 100 feet. [Protection from Evil and Good](spell:protection-from-evil-and-good) and [Magic Circle](spell:magic-circle) keep those they ward from being possessed.
- **Charisma save:** On a failure, you take over its body and its soul is trapped in the container. On a success, you can't try to possess it again for 24 hours.
- **Your statistics:** You use the host's Hit Points, [Hit Point Dice](rule:hit-point-dice), Strength, Dexterity, Constitution, [Speed](rule:speed) and senses. Everything else stays yours.
- **The host's soul:** It perceives from the container with its own senses, but is [Incapacitated](rule:incapacitated) and can't move.
- **Leaving:** If the container is within 100 feet, you can return to it as a [Magic](rule:magic) action. The host's soul goes back to its body.
- **If the host body dies with you in it:** The host dies, and you make a Charisma save against your own [spell save DC](rule:spell-save-dc). If you succeed and the container is within 100 feet, you return to it. Otherwise, you die.

### The end

- **Your soul:** When the spell ends or the container is destroyed, it returns to your body. You die if that body is dead or more than 100 feet from you.
- **A trapped soul:** When the container is destroyed, another creature's soul inside returns to its body if that body is alive and within 100 feet. If not, that creature dies.
- **The container:** It is destroyed when the spell ends.`,
    save: 'cha',
  },
  {
    id: 'mass-suggestion',
    name: 'Mass Suggestion',
    level: 6,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: false, m: true, material: 'the tongue of a snake' },
    duration: '24 hours',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `Propose a course of activity, in 25 words or fewer, to as many as twelve creatures you can see within range. They must be able to hear and understand you.

- **The suggestion:** It has to sound achievable, and can't involve anything that would plainly damage any target or its allies. For example: "Put your weapons away and help the village bring in the harvest."
- **Wisdom save, each target:** On a failure, it is [Charmed](rule:charmed) until the spell ends or you or an ally damages it. While Charmed, it follows the suggestion as well as it can.
- **Finishing early:** The activity can fill the whole duration. If it can be done sooner, the spell ends for each target that completes it.`,
    higherLevels: 'It lasts 10 days with a level 7 slot, 30 days with level 8, or 366 days with level 9.',
    save: 'wis',
    activeEffect: { effects: [], conditions: ['charmed'], endsOn: 'manual' },
  },
  {
    id: 'move-earth',
    name: 'Move Earth',
    level: 6,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: true, material: 'a tiny shovel' },
    duration: 'Up to 2 hours',
    concentration: true,
    ritual: false,
    classes: ['druid', 'sorcerer', 'wizard'],
    text: `Reshape the dirt, sand or clay in an area within range, up to 40 feet on a side.

- **Changes:** Any you like, such as raising or lowering the ground, digging or filling a trench, building or leveling a wall, or forming a pillar.
- **Extent:** At most half the area's largest dimension. A 40-foot square allows a pillar 20 feet high or a trench 20 feet deep.
- **Time:** Changes take 10 minutes, usually too slow to trap or hurt anyone.
- **New area:** After every 10 minutes of [Concentration](rule:concentration), you can pick another area within range.
- **Stone:** You can't reshape natural stone or stonework. Rocks and structures shift with the ground, and a structure that you make unstable might collapse.
- **Plants:** They ride along with the earth, and their growth isn't directly affected.`,
  },
  {
    id: 'planar-ally',
    name: 'Planar Ally',
    level: 6,
    school: 'conjuration',
    castingTime: '10 minutes',
    castingKind: 'minute',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric'],
    text: `Ask a god, demon prince or other cosmic power that you know of for help. It sends a loyal Celestial, Elemental or Fiend, which appears in an unoccupied space within range.

- **Asking by name:** As you cast, you can name a particular creature, but the GM may send a different one.
- **No control:** The creature behaves as it wishes. If you can communicate with it, you can offer payment for a service, simple (join one fight) or complex (spy on your enemies). It may refuse.
- **Forms of payment:** These vary. A Celestial may want a large gift of gold or magic items to an allied temple; a Fiend, treasure or a living sacrifice. Some want you to take on a quest.

| Task measured in | Payment |
| --- | --- |
| Minutes | 100 GP per minute |
| Hours | 1,000 GP per hour |
| Days (up to 10 days) | 10,000 GP per day |

- **Adjustments:** The GM can change the price to suit the circumstances. A task that fits the creature's ethos may cost half or nothing. One without hazard typically costs half, and a very dangerous one may cost more. Tasks that look suicidal are rarely accepted.
- **Departure:** When the task is done or the agreed time is up, it reports to you if it can, then goes back to its home plane. If you can't settle on a price, it goes home at once.`,
  },
];
