import type { SpellEntry } from '@/types/spell';

export const seeInvisibilityToZoneOfTruth: SpellEntry[] = [
  {
    id: 'see-invisibility',
    name: 'See Invisibility',
    level: 2,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'talc, a pinch' },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `Your sight reaches the unseen for the duration.

- **[Invisible](rule:invisible) creatures and objects:** you see them as though they were visible.
- **The Ethereal Plane:** you can see into it. Its creatures and objects look ghostly.`,
  },
  {
    id: 'shatter',
    name: 'Shatter',
    level: 2,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: 'a mica chip' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `A blast of noise rings out at a point you pick within range.

- **Area:** 10-foot-radius [Sphere](rule:sphere).
- **Constitution save, every creature in the area:** 3d8 Thunder damage, or half on a success. Constructs save with [Disadvantage](rule:disadvantage).
- **Objects:** nonmagical ones there take the damage too, unless worn or carried.`,
    higherLevels: '+1d8 damage per slot level above 2.',
    save: 'con',
    rolls: [{ kind: 'damage', dice: { count: 3, size: 8 }, damageTypes: ['thunder'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'shining-smite',
    name: 'Shining Smite',
    level: 2,
    school: 'transmutation',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    trigger: 'Cast it right after you hit a creature with a Melee weapon or an Unarmed Strike.',
    range: 'Self',
    components: { v: true, s: false, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['paladin'],
    text: `The hit you just landed makes its target shine.

- **Extra damage:** the attack adds 2d6 Radiant damage.
- **For the duration:** the target gives off [Bright Light](rule:bright-light) in a 5-foot radius and gains nothing from being [Invisible](rule:invisible). Attack rolls against it have [Advantage](rule:advantage).`,
    higherLevels: '+1d6 damage per slot level above 2.',
    rolls: [
      {
        kind: 'damage',
        label: 'Extra damage',
        dice: { count: 2, size: 6 },
        damageTypes: ['radiant'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'silence',
    name: 'Silence',
    level: 2,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: true,
    classes: ['bard', 'cleric', 'ranger'],
    text: `All sound stops around a point you pick within range for the duration.

- **Area:** 20-foot-radius [Sphere](rule:sphere). Sound can't arise in it or travel through it.
- **While wholly inside:** creatures are [Deafened](rule:deafened), and both creatures and objects have [Immunity](rule:immunity) to Thunder damage.
- **Spellcasting:** no spell with a [Verbal component](rule:components) can be cast there.`,
    activeEffect: { effects: [{ op: 'immunity', target: 'thunder' }], conditions: ['deafened'], endsOn: 'short' },
  },
  {
    id: 'spider-climb',
    name: 'Spider Climb',
    level: 2,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'a spider and one drop of bitumen' },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'warlock', 'wizard'],
    text: `Your touch lets one willing creature cling like a spider for the duration.

- **Walls and ceilings:** it can go up, down, and sideways on vertical surfaces and travel along ceilings, all with its hands free.
- **[Climb Speed](rule:climb-speed):** it gains one that matches its [Speed](rule:speed).`,
    higherLevels: 'One more target per slot level above 2.',
    activeEffect: {
      effects: [{ op: 'set', target: 'speed.climb', value: { from: 'value', key: 'speed.walk' } }],
      endsOn: 'short',
    },
  },
  {
    id: 'spike-growth',
    name: 'Spike Growth',
    level: 2,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '150 feet',
    components: { v: true, s: true, m: true, material: 'seven thorns' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['druid', 'ranger'],
    text: `Hard spikes and thorns grow from the ground around a point within range.

- **Area:** the ground in a 20-foot-radius [Sphere](rule:sphere), which is [Difficult Terrain](rule:difficult-terrain) for the duration.
- **Moving into or within it:** a creature takes 2d4 Piercing damage per 5 feet traveled.
- **Camouflage:** the ground looks natural. A creature that couldn't see the area as you cast spots the danger before entering only if it takes the [Search](rule:search) action and passes a Wisdom ([Perception](rule:perception) or [Survival](rule:survival)) check against your [spell save DC](rule:spell-save-dc).`,
    rolls: [{ kind: 'damage', label: 'Per 5 feet', dice: { count: 2, size: 4 }, damageTypes: ['piercing'] }],
  },
  {
    id: 'spiritual-weapon',
    name: 'Spiritual Weapon',
    level: 2,
    school: 'evocation',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['cleric'],
    text: `A ghostly force, shaped like any weapon you choose, floats in a space you pick within range for the duration.

- **As you cast:** you can make one melee [spell attack](rule:spell-attack) on one creature within 5 feet of it.
- **Hit:** 1d8 + your spellcasting ability modifier in Force damage.
- **[Bonus Action](rule:bonus-action), on later turns:** move it up to 20 feet and make the attack again, on a creature within 5 feet of it.`,
    higherLevels: '+1d8 damage per slot level above 2.',
    attack: 'melee',
    rolls: [
      {
        kind: 'damage',
        dice: { count: 1, size: 8 },
        addsSpellcastingModifier: true,
        damageTypes: ['force'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'suggestion',
    name: 'Suggestion',
    level: 2,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: false, m: true, material: 'one drop of honey' },
    duration: 'Up to 8 hours',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `You talk a creature into a course of action.

- **Target:** one creature you can see within range. It has to hear and understand you.
- **The suggestion:** at most 25 words. It has to sound achievable, and can't include anything that would obviously damage the target or its allies. "Bring me the key to the cult's vault" would do, or "Stop fighting, leave in peace, and stay away."
- **Wisdom save:** on a failure, it is [Charmed](rule:charmed) for the duration, or until it takes damage from you or your allies. While Charmed, it follows the suggestion as well as it can.
- **Finishing:** the activity can fill the whole duration. If the target completes it sooner, the spell ends for it then.`,
    save: 'wis',
    activeEffect: { effects: [], conditions: ['charmed'], endsOn: 'long' },
  },
  {
    id: 'warding-bond',
    name: 'Warding Bond',
    level: 2,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'two platinum rings worth at least 50 GP each, worn by you and the target for the whole duration',
      costGp: 100,
    },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'paladin'],
    text: `Your touch links you to another willing creature for the duration.

- **While it is within 60 feet of you:** it has +1 to [AC](rule:armor-class) and saving throws, and [Resistance](rule:resistance) to all damage.
- **The price:** whenever it takes damage, you take just as much.
- **Ends early:** when you drop to 0 Hit Points, when the two of you are over 60 feet apart, or when this spell is cast again on either of you.`,
    activeEffect: {
      effects: [
        { op: 'add', target: 'ac', value: 1 },
        { op: 'add', target: 'save', value: 1 },
        { op: 'resistance', target: 'all' },
      ],
      endsOn: 'short',
    },
    cannotTargetCaster: true,
  },
  {
    id: 'web',
    name: 'Web',
    level: 2,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: 'a little spiderweb' },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `Sticky webs appear at a point within range for the duration.

- **Area:** a 20-foot [Cube](rule:cube). The webs are [Difficult Terrain](rule:difficult-terrain) and make their area [Lightly Obscured](rule:lightly-obscured).
- **Support:** they have to stretch between two solid masses, like walls or trees, or lie across a floor, wall, or ceiling. Otherwise they collapse, and the spell ends when your next turn starts. On a flat surface they lie 5 feet deep.
- **Dexterity save:** made when a creature enters the webs for the first time on a turn or starts its turn in them. On a failure, it is [Restrained](rule:restrained) for as long as it is in the webs, or until it breaks free.
- **Breaking free:** as an action, a creature the webs restrain can try a Strength ([Athletics](rule:athletics)) check against your [spell save DC](rule:spell-save-dc). Success frees it.
- **Fire:** the webs are flammable. Each 5-foot Cube that fire reaches burns away in 1 round, and a creature that starts its turn in those flames takes 2d4 Fire damage.`,
    save: 'dex',
    rolls: [{ kind: 'damage', label: 'Burning webs', dice: { count: 2, size: 4 }, damageTypes: ['fire'] }],
    activeEffect: { effects: [], conditions: ['restrained'], endsOn: 'short' },
  },
  {
    id: 'zone-of-truth',
    name: 'Zone of Truth',
    level: 2,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: '10 minutes',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'paladin'],
    text: `Magic guards against lies around a point within range for the duration.

- **Area:** 15-foot-radius [Sphere](rule:sphere).
- **Charisma save:** made when a creature enters the area for the first time on a turn or starts its turn in it. You know the result.
- **Failure:** it can't tell a deliberate lie while in the area.
- **Evasion:** an affected creature knows about the spell. It can dodge or decline questions that it would otherwise answer with a lie, as long as what it says is truthful.`,
    save: 'cha',
  },
];
