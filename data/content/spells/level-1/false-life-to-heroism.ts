import type { SpellEntry } from '@/types/spell';

export const falseLifeToHeroism: SpellEntry[] = [
  {
    id: 'false-life',
    name: 'False Life',
    level: 1,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'one drop of alcohol' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `An imitation of life gives you 2d4 + 4 [Temporary Hit Points](rule:temporary-hit-points).`,
    higherLevels: '+5 Temporary Hit Points per slot level above 1.',
    rolls: [{ kind: 'temporaryHp', dice: { count: 2, size: 4 }, bonus: 4, perSlotLevel: { bonus: 5 } }],
  },
  {
    id: 'feather-fall',
    name: 'Feather Fall',
    level: 1,
    school: 'transmutation',
    castingTime: 'Reaction',
    castingKind: 'reaction',
    trigger: 'Cast it when you fall, or when a creature you can see within 60 feet of you does.',
    range: '60 feet',
    components: { v: true, s: false, m: true, material: 'a bit of down or a small feather' },
    duration: '1 minute',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `You slow up to five [falling](rule:falling) creatures that you pick within range.

- **For the duration:** each one descends 60 feet per round.
- **Landing while the spell lasts:** the fall deals that creature no damage, and the spell ends for it.`,
  },
  {
    id: 'find-familiar',
    name: 'Find Familiar',
    level: 1,
    school: 'conjuration',
    castingTime: '1 hour',
    castingKind: 'hour',
    range: '10 feet',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'burning incense worth at least 10 GP, consumed by the casting',
      costGp: 10,
      isConsumed: true,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: true,
    classes: ['wizard'],
    text: `A spirit in animal form appears in an unoccupied space within range and serves as your familiar. It acts on its own but obeys your commands.

- **Pick its form:** Bat, Cat, Frog, Hawk, Lizard, Octopus, Owl, Rat, Raven, Spider, Weasel, or any other Beast of [Challenge Rating](rule:challenge-rating) 0. It uses that form's statistics.
- **Pick its [creature type](rule:creature-type):** Celestial, Fey, or Fiend, which replaces Beast.
- **Only one:** you are limited to one familiar. Casting the spell while you have one gives it a new eligible form instead.

### Telepathic connection

- **Talking:** within 100 feet of each other, you two can communicate by [telepathy](rule:telepathy).
- **Sharing senses:** take a [Bonus Action](rule:bonus-action) to see and hear through the familiar, with any special senses it has, until your next turn starts.
- **Touch spells:** as you cast a spell whose range is touch, the familiar can take a [Reaction](rule:reaction) to deliver the touch, provided it is within 100 feet of you.

### In combat

It is an ally of you and your allies, with its own [Initiative](rule:initiative) roll and its own turn. It can't attack. Other actions work as usual.

### Leaving and returning

- **At 0 Hit Points:** it vanishes, and comes back once you cast this spell again.
- **Dismissing it:** take a [Magic](rule:magic) action to send it to a pocket dimension for a while, or dismiss it for good instead.
- **Recalling it:** take a Magic action to bring it from the pocket dimension to an unoccupied space within 30 feet of you.
- **Its gear:** whatever it wore or carried stays in its space when it drops to 0 Hit Points or goes to the pocket dimension.`,
    summonId: 'find-familiar',
  },
  {
    id: 'floating-disk',
    name: 'Floating Disk',
    level: 1,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'one drop of mercury' },
    duration: '1 hour',
    concentration: false,
    ritual: true,
    classes: ['wizard'],
    text: `A level disk of force carries a load for you for the duration.

- **The disk:** 3 feet across and 1 inch thick, floating 3 feet off the ground. It appears in an unoccupied space that you pick and can see within range.
- **Load:** up to 500 pounds. Any more ends the spell and spills everything to the ground.
- **Following you:** it stays still while you are within 20 feet. Go farther, and it follows to stay within 20 feet of you.
- **Terrain:** it manages uneven ground, stairs, slopes, and the like, but no change in elevation of 10 feet or more. So it can neither cross a pit 10 feet deep nor rise out of one it was created in.
- **Ends early:** when you move over 100 feet from it, usually because an obstacle has held it back.`,
  },
  {
    id: 'fog-cloud',
    name: 'Fog Cloud',
    level: 1,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['druid', 'ranger', 'sorcerer', 'wizard'],
    text: `Thick fog gathers around a point within range.

- **Area:** 20-foot-radius [Sphere](rule:sphere), which is [Heavily Obscured](rule:heavily-obscured) for the duration.
- **Wind:** a strong wind, like that of [Gust of Wind](spell:gust-of-wind), clears the fog early.`,
    higherLevels: '+20 feet of radius per slot level above 1.',
  },
  {
    id: 'goodberry',
    name: 'Goodberry',
    level: 1,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'a mistletoe sprig' },
    duration: '24 hours',
    concentration: false,
    ritual: false,
    classes: ['druid', 'ranger'],
    text: `You get a handful of ten berries, which stay magical for the duration.

- **Eating one:** takes a creature a [Bonus Action](rule:bonus-action). It regains 1 Hit Point and is nourished for one day.
- **When the spell ends:** any berries left over vanish.`,
    rolls: [{ kind: 'healing', label: 'One berry', bonus: 1 }],
  },
  {
    id: 'grease',
    name: 'Grease',
    level: 1,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: 'a little butter or pork rind' },
    duration: '1 minute',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `Slick, nonflammable grease coats the ground for the duration.

- **Area:** a 10-foot square centered on a point within range. It is [Difficult Terrain](rule:difficult-terrain).
- **Dexterity save:** a creature that fails falls [Prone](rule:prone).
- **Who saves:** every creature standing there when the grease appears, and any creature that enters the area or ends its turn in it.`,
    save: 'dex',
  },
  {
    id: 'guiding-bolt',
    name: 'Guiding Bolt',
    level: 1,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: false },
    duration: '1 round',
    concentration: false,
    ritual: false,
    classes: ['cleric'],
    text: `A bolt of light strikes at one creature within range and marks it for the next attacker.

- **Ranged [spell attack](rule:spell-attack):** 4d6 Radiant damage on a hit.
- **Also on a hit:** the next attack roll against the target has [Advantage](rule:advantage) if made before your next turn ends.`,
    higherLevels: '+1d6 damage per slot level above 1.',
    attack: 'ranged',
    rolls: [{ kind: 'damage', dice: { count: 4, size: 6 }, damageTypes: ['radiant'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'healing-word',
    name: 'Healing Word',
    level: 1,
    school: 'abjuration',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: '60 feet',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'druid'],
    text: `With a word, you heal one creature that you pick and can see within range.

- **Hit Points regained:** 2d4 + your spellcasting ability modifier.`,
    higherLevels: '+2d4 healing per slot level above 1.',
    rolls: [
      { kind: 'healing', dice: { count: 2, size: 4 }, addsSpellcastingModifier: true, perSlotLevel: { diceCount: 2 } },
    ],
  },
  {
    id: 'hellish-rebuke',
    name: 'Hellish Rebuke',
    level: 1,
    school: 'evocation',
    castingTime: 'Reaction',
    castingKind: 'reaction',
    trigger: 'Cast it when a creature you can see within 60 feet of you damages you.',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['warlock'],
    text: `Green fire flares around the creature that just damaged you.

- **Dexterity save:** 2d10 Fire damage, or half on a success.`,
    higherLevels: '+1d10 damage per slot level above 1.',
    save: 'dex',
    rolls: [{ kind: 'damage', dice: { count: 2, size: 10 }, damageTypes: ['fire'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'heroism',
    name: 'Heroism',
    level: 1,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'paladin'],
    text: `Your touch fills a willing creature with courage for the duration.

- **Fearless:** it is immune to being [Frightened](rule:frightened).
- **Whenever its turn starts:** it gains as many [Temporary Hit Points](rule:temporary-hit-points) as your spellcasting ability modifier.`,
    higherLevels: 'One more target per slot level above 1.',
    rolls: [{ kind: 'temporaryHp', label: 'Each turn', addsSpellcastingModifier: true }],
    activeEffect: { effects: [{ op: 'immunity', target: 'frightened' }], endsOn: 'short' },
  },
];
