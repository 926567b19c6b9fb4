import type { SpellEntry } from '@/types/spell';

export const massHealingWordToSlow: SpellEntry[] = [
  {
    id: 'mass-healing-word',
    name: 'Mass Healing Word',
    level: 3,
    school: 'abjuration',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: '60 feet',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric'],
    text: `With a word, you heal up to six creatures that you pick and can see within range.

- **Hit Points each regains:** 2d4 + your spellcasting ability modifier.`,
    higherLevels: '+1d4 healing per slot level above 3.',
    rolls: [
      { kind: 'healing', dice: { count: 2, size: 4 }, addsSpellcastingModifier: true, perSlotLevel: { diceCount: 1 } },
    ],
  },
  {
    id: 'meld-into-stone',
    name: 'Meld into Stone',
    level: 3,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: '8 hours',
    concentration: false,
    ritual: true,
    classes: ['cleric', 'druid', 'ranger'],
    text: `You and your gear merge, for the duration, into a stone object or surface that you touch. It has to be big enough to hold your whole body. No nonmagical sense can see or detect you there.

### Inside the stone

- **Senses:** you can't see out, and your Wisdom ([Perception](rule:perception)) checks to hear outside sounds have [Disadvantage](rule:disadvantage). You can still tell that time is passing.
- **Spells:** you can cast them on yourself.
- **Leaving:** spend 5 feet of movement to step out where you went in, ending the spell. No other movement is possible.

### If the stone is harmed

- **Minor physical damage:** you are unhurt.
- **Partly destroyed, or reshaped so that you no longer fit:** you are expelled and take 6d6 Force damage.
- **Wholly destroyed, or transmuted into another substance:** you are expelled and take 50 Force damage.
- **When expelled:** you land [Prone](rule:prone) in the unoccupied space nearest to where you went in.`,
    rolls: [
      { kind: 'damage', label: 'Stone partly destroyed', dice: { count: 6, size: 6 }, damageTypes: ['force'] },
      { kind: 'damage', label: 'Stone wholly destroyed', bonus: 50, damageTypes: ['force'] },
    ],
    activeEffect: {
      effects: [{ op: 'disadvantage', target: 'skill.perception', circumstance: 'to hear sounds outside the stone' }],
      endsOn: 'long',
    },
  },
  {
    id: 'nondetection',
    name: 'Nondetection',
    level: 3,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'a pinch of diamond dust worth at least 25 GP, consumed by the casting',
      costGp: 25,
      isConsumed: true,
    },
    duration: '8 hours',
    concentration: false,
    ritual: false,
    classes: ['bard', 'ranger', 'wizard'],
    text: `Your touch shields one target from [Divination](rule:schools-of-magic) spells for the duration.

- **Target:** a willing creature, or a place or object that measures at most 10 feet in any dimension.
- **Protection:** no Divination spell can target it, and no magical scrying sensor can perceive it.`,
  },
  {
    id: 'phantom-steed',
    name: 'Phantom Steed',
    level: 3,
    school: 'illusion',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: '30 feet',
    components: { v: true, s: true, m: false },
    duration: '1 hour',
    concentration: false,
    ritual: true,
    classes: ['wizard'],
    text: `A Large, half-real mount like a horse appears on the ground, in an unoccupied space you pick within range. How it looks is your choice.

- **Rider:** you or a creature you pick, for the duration.
- **Statistics:** those of a Riding Horse, but with a [Speed](rule:speed) of 100 feet. It can cover 13 miles in an hour.
- **Tack:** it comes with a saddle, bit, and bridle. Any of these goes up in smoke if taken over 10 feet from the steed.
- **Ends early:** when the steed takes any damage.
- **When the spell ends:** the steed slowly fades, and its rider has 1 minute to get off.`,
    summonId: 'phantom-steed',
  },
  {
    id: 'plant-growth',
    name: 'Plant Growth',
    level: 3,
    school: 'transmutation',
    castingTime: 'Action (Overgrowth) or 8 hours (Enrichment)',
    castingKind: 'action',
    range: '150 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'druid', 'ranger'],
    text: `You pour vitality into plants. The casting time you use decides the effect.

### Overgrowth (action)

- **Area:** a 100-foot-radius [Sphere](rule:sphere) around a point you pick within range. You can leave out any number of parts, of any size.
- **Effect:** all the normal plants there grow thick and tangled. Each 1 foot that a creature moves through the area costs 4 feet of movement.

### Enrichment (8 hours)

- **Area:** a half-mile radius around a point within range.
- **Effect:** every plant there is enriched for 365 days, and gives double its usual food at harvest.
- **Limit:** a plant benefits from just one Plant Growth a year.`,
  },
  {
    id: 'protection-from-energy',
    name: 'Protection from Energy',
    level: 3,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'druid', 'ranger', 'sorcerer', 'wizard'],
    text: `Your touch gives a willing creature [Resistance](rule:resistance) to one damage type for the duration.

- **Pick the type:** Acid, Cold, Fire, Lightning, or Thunder.`,
    activeEffect: {
      effects: [],
      variants: [
        { id: 'acid', name: 'Acid', effects: [{ op: 'resistance', target: 'acid' }] },
        { id: 'cold', name: 'Cold', effects: [{ op: 'resistance', target: 'cold' }] },
        { id: 'fire', name: 'Fire', effects: [{ op: 'resistance', target: 'fire' }] },
        { id: 'lightning', name: 'Lightning', effects: [{ op: 'resistance', target: 'lightning' }] },
        { id: 'thunder', name: 'Thunder', effects: [{ op: 'resistance', target: 'thunder' }] },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'remove-curse',
    name: 'Remove Curse',
    level: 3,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'paladin', 'warlock', 'wizard'],
    text: `Your touch lifts every [curse](rule:curses) from one creature or object.

- **A cursed magic item:** it stays cursed. Its owner's [Attunement](rule:attunement) to it is broken, though, so it can be taken off or thrown away.`,
  },
  {
    id: 'revivify',
    name: 'Revivify',
    level: 3,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'a diamond worth at least 300 GP, consumed by the casting',
      costGp: 300,
      isConsumed: true,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'druid', 'paladin', 'ranger'],
    text: `Your touch brings a [dead](rule:dead) creature back to life with 1 Hit Point.

- **Time limit:** it has to have died within the last minute.
- **Limits:** it fails on a creature that died of old age, and missing body parts don't grow back.`,
  },
  {
    id: 'sending',
    name: 'Sending',
    level: 3,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Unlimited',
    components: { v: true, s: true, m: true, material: 'copper wire' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'wizard'],
    text: `A message of at most 25 words reaches the mind of one creature, at any distance.

- **Target:** a creature you have met, or one described to you by someone who has met it.
- **On arrival:** the spell lets it understand your meaning. If it knows you, it knows the message is yours. It can reply at once in the same way.
- **Other planes:** the message can cross to another plane of existence, with a 5 percent chance of not arriving. You know when that happens.
- **Blocking you:** on getting your message, a creature can bar you from reaching it with this spell for 8 hours. If you try in that time, the spell fails and you learn that you are blocked.`,
  },
  {
    id: 'sleet-storm',
    name: 'Sleet Storm',
    level: 3,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '150 feet',
    components: { v: true, s: true, m: true, material: 'a tiny umbrella' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['druid', 'sorcerer', 'wizard'],
    text: `Sleet pours down for the duration around a point you pick within range.

- **Area:** a [Cylinder](rule:cylinder) with a 20-foot radius, 40 feet tall. It is [Heavily Obscured](rule:heavily-obscured), its ground is [Difficult Terrain](rule:difficult-terrain), and exposed flames in it go out.
- **Dexterity save:** made when a creature enters the area for the first time on a turn or starts its turn in it.
- **Failure:** it falls [Prone](rule:prone) and loses [Concentration](rule:concentration).`,
    save: 'dex',
  },
  {
    id: 'slow',
    name: 'Slow',
    level: 3,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: true, material: 'one drop of molasses' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `Time drags for up to six creatures you pick in a 40-foot [Cube](rule:cube) within range.

**Wisdom save, each target:** on a failure, it suffers all of these for the duration.

- **[Speed](rule:speed):** halved.
- **[AC](rule:armor-class) and Dexterity saves:** −2.
- **[Reactions](rule:reaction):** it can't take any.
- **On its turns:** it gets an action or a [Bonus Action](rule:bonus-action), but not both. The [Attack](rule:attack) action gives it just one attack.
- **Spellcasting:** its gestures lag, so each spell it casts with a [Somatic component](rule:components) has a 25 percent chance to fail.

**Repeat saves:** whenever an affected target's turn ends. A success ends the spell for that target.`,
    save: 'wis',
    activeEffect: {
      effects: [
        { op: 'multiply', target: 'speed', value: 0.5 },
        { op: 'add', target: 'ac', value: -2 },
        { op: 'add', target: 'save.dex', value: -2 },
        { op: 'override', target: 'attack.count', value: 1 },
      ],
      endsOn: 'short',
    },
  },
];
