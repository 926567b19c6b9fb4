import type { SpellEntry } from '@/types/spell';

export const speakWithDeadToWindWall: SpellEntry[] = [
  {
    id: 'speak-with-dead',
    name: 'Speak with Dead',
    level: 3,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: '10 feet',
    components: { v: true, s: true, m: true, material: 'incense, burning' },
    duration: '10 minutes',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'wizard'],
    text: `A corpse you pick within range stirs enough to answer up to five of your questions before the spell ends.

- **Requirements:** the corpse needs a mouth. The spell fails on a creature that was Undead when it died, and on a corpse that this spell targeted in the past 10 days.
- **What it knows:** only what it knew while alive, languages included.
- **Its answers:** tend to be short, cryptic, or repetitive. It is free to lie if you are antagonistic to it or it recognizes you as an enemy.
- **No soul:** only the animating spirit comes back. So the corpse learns nothing new, grasps nothing that has happened since its death, and can't guess at the future.`,
  },
  {
    id: 'speak-with-plants',
    name: 'Speak with Plants',
    level: 3,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: '10 minutes',
    concentration: false,
    ritual: false,
    classes: ['bard', 'druid', 'ranger'],
    text: `Plants around you gain enough awareness and motion to talk with you and obey your simple commands.

- **Area:** a 30-foot [Emanation](rule:emanation) that doesn't move.
- **Questions:** they can tell you about the past day in the area, including passing creatures, the weather, and other circumstances.
- **Terrain:** for the duration, you can make [Difficult Terrain](rule:difficult-terrain) that comes from plants, like thickets and undergrowth, into ordinary terrain. Or you can make ordinary terrain that has plants into Difficult Terrain.
- **Motion:** they can move branches, tendrils, and stalks for you, but the spell doesn't let them uproot and travel.
- **Plant creatures in the area:** you can talk with them as though you had a language in common.`,
  },
  {
    id: 'spirit-guardians',
    name: 'Spirit Guardians',
    level: 3,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'a scroll of prayer' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['cleric'],
    text: `Guardian spirits circle you for the duration. They look angelic or fey, as you choose, if you are good or neutral, and fiendish if you are evil.

- **Area:** 15-foot [Emanation](rule:emanation). As you cast, you can name creatures that the spell leaves alone. The rest applies to all others.
- **[Speed](rule:speed):** halved while in the area.
- **Wisdom save:** made when the area enters a creature's space, when a creature enters the area, and when it ends its turn there, but only once per turn.
- **Damage:** 3d8, or half on a success. It is Radiant if you are good or neutral, and Necrotic if you are evil.`,
    higherLevels: '+1d8 damage per slot level above 3.',
    save: 'wis',
    rolls: [
      {
        kind: 'damage',
        dice: { count: 3, size: 8 },
        damageTypes: ['radiant', 'necrotic'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'stinking-cloud',
    name: 'Stinking Cloud',
    level: 3,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '90 feet',
    components: { v: true, s: true, m: true, material: 'an egg gone rotten' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `Sickening yellow gas hangs around a point within range for the duration.

- **Area:** 20-foot-radius [Sphere](rule:sphere), which is [Heavily Obscured](rule:heavily-obscured).
- **Constitution save, every creature that starts its turn in it:** on a failure, it is [Poisoned](rule:poisoned) until that turn ends. While Poisoned by the gas, it can take neither an action nor a [Bonus Action](rule:bonus-action).
- **Wind:** a strong wind, like that of [Gust of Wind](spell:gust-of-wind), clears the cloud early.`,
    save: 'con',
  },
  {
    id: 'tiny-hut',
    name: 'Tiny Hut',
    level: 3,
    school: 'evocation',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'a bead of crystal' },
    duration: '8 hours',
    concentration: false,
    ritual: true,
    classes: ['bard', 'wizard'],
    text: `A shelter forms around you and stays in place for the duration.

- **Area:** 10-foot [Emanation](rule:emanation). The casting fails unless every creature in the area fits entirely inside.
- **Passage:** creatures and objects that were inside as you cast come and go freely. No others can get through.
- **Spells of level 3 or lower:** can't be cast through it, and their effects can't reach into it.
- **Climate:** dry and comfortable inside, whatever the weather.
- **Lighting:** while the spell lasts, you can set the inside to [Dim Light](rule:dim-light) or [Darkness](rule:darkness), which takes no action.
- **Look:** transparent from within. From outside it is opaque, in any color you pick.
- **Ends early:** when you leave the area or cast this spell again.`,
  },
  {
    id: 'tongues',
    name: 'Tongues',
    level: 3,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: false, m: true, material: 'a tiny ziggurat' },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'sorcerer', 'warlock', 'wizard'],
    text: `A creature you touch can converse across languages.

- **It understands:** every spoken language it hears and every signed language it sees.
- **It is understood:** by any creature that knows at least one language and can hear it speak or see it sign.`,
  },
  {
    id: 'vampiric-touch',
    name: 'Vampiric Touch',
    level: 3,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'warlock', 'wizard'],
    text: `Your hand, wrapped in shadow, drains life from others to heal you.

- **Melee [spell attack](rule:spell-attack):** one creature within your reach.
- **Hit:** 3d6 Necrotic damage. You regain half as many Hit Points as the Necrotic damage dealt.
- **[Magic](rule:magic) action, on each of your turns while the spell lasts:** make the attack again, on that creature or another.`,
    higherLevels: '+1d6 damage per slot level above 3.',
    attack: 'melee',
    rolls: [{ kind: 'damage', dice: { count: 3, size: 6 }, damageTypes: ['necrotic'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'water-breathing',
    name: 'Water Breathing',
    level: 3,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'a short length of reed' },
    duration: '24 hours',
    concentration: false,
    ritual: true,
    classes: ['druid', 'ranger', 'sorcerer', 'wizard'],
    text: `For the duration, up to ten willing creatures you pick within range can breathe underwater. They can still breathe in their usual way too.`,
  },
  {
    id: 'water-walk',
    name: 'Water Walk',
    level: 3,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'a bit of cork' },
    duration: '1 hour',
    concentration: false,
    ritual: true,
    classes: ['cleric', 'druid', 'ranger', 'sorcerer'],
    text: `For the duration, up to ten willing creatures you pick within range can cross liquids as though they were safe, solid ground.

- **Surfaces:** any liquid, such as water, acid, mud, snow, quicksand, or lava. The heat of molten lava can still deal damage.
- **Going under or coming up:** moving from the surface into the liquid, or back, takes a target a [Bonus Action](rule:bonus-action).
- **Falling in:** a target that falls into the liquid goes through the surface.`,
  },
  {
    id: 'wind-wall',
    name: 'Wind Wall',
    level: 3,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: true, material: 'a feather and a fan' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['druid', 'ranger'],
    text: `Strong wind rises from the ground as a wall for the duration, at a point you pick within range.

- **Size:** up to 50 feet long, 15 feet high, and 1 foot thick, in any shape that forms one unbroken path along the ground.
- **Strength save, every creature in its area when it appears:** 4d8 Bludgeoning damage, or half on a success.
- **It stops:** fog, smoke, and other gases, creatures in gaseous form, and flying creatures or objects that are Small or smaller.
- **Loose, light materials:** are blown upward when brought into it.
- **Projectiles:** ordinary ones, like arrows and bolts, are swept upward and automatically miss targets behind it. Boulders from Giants or siege engines, and the like, are unaffected.`,
    save: 'str',
    rolls: [{ kind: 'damage', dice: { count: 4, size: 8 }, damageTypes: ['bludgeoning'] }],
  },
];
