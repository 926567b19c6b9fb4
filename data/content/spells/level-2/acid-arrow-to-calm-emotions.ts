import type { SpellEntry } from '@/types/spell';

export const acidArrowToCalmEmotions: SpellEntry[] = [
  {
    id: 'acid-arrow',
    name: 'Acid Arrow',
    level: 2,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '90 feet',
    components: { v: true, s: true, m: true, material: 'rhubarb leaf, powdered' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['wizard'],
    text: `A glistening green arrow bursts into acid.

- **Ranged [spell attack](rule:spell-attack):** one target within range.
- **Hit:** 4d4 Acid damage now, and 2d4 Acid damage more when the target's next turn ends.
- **Miss:** half the initial damage, and none later.`,
    higherLevels: '+1d4 to both the initial and the later damage per slot level above 2.',
    attack: 'ranged',
    rolls: [
      {
        kind: 'damage',
        label: 'Initial damage',
        dice: { count: 4, size: 4 },
        damageTypes: ['acid'],
        perSlotLevel: { diceCount: 1 },
      },
      {
        kind: 'damage',
        label: 'Later damage',
        dice: { count: 2, size: 4 },
        damageTypes: ['acid'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'aid',
    name: 'Aid',
    level: 2,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'white cloth, one strip' },
    duration: '8 hours',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'druid', 'paladin', 'ranger'],
    text: `You toughen up to three creatures that you pick within range.

- **For the duration:** each gets +5 to both its current [Hit Points](rule:hit-points) and its Hit Point maximum.`,
    higherLevels: 'Another +5 to both per slot level above 2.',
    activeEffect: {
      effects: [{ op: 'add', target: 'hp.max', value: { from: 'slotLevel', multiplier: 5, offset: -5 } }],
      endsOn: 'long',
    },
  },
  {
    id: 'alter-self',
    name: 'Alter Self',
    level: 2,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `You reshape your body in one of three ways for the duration. While the spell lasts, a [Magic](rule:magic) action swaps your option for another.

### Aquatic Adaptation

Gills and webbed fingers let you breathe underwater and give you a [Swim Speed](rule:swim-speed) that matches your [Speed](rule:speed).

### Change Appearance

- **Your choice:** height, weight, face, voice, hair length, coloring, and any other distinguishing trait. You can even look like another species, but your statistics stay the same.
- **Limits:** you keep your size and basic shape, so a biped can't become a quadruped.
- **Magic action:** change your look again while the spell lasts.

### Natural Weapons

Grow claws (Slashing), fangs or horns (Piercing), or hooves (Bludgeoning). When you deal damage with them by an [Unarmed Strike](rule:unarmed-strike):

- **Damage:** 1d6 of that type replaces the strike's usual damage.
- **Ability:** your spellcasting ability modifier replaces Strength for the attack and damage rolls.`,
    rolls: [
      {
        kind: 'damage',
        label: 'Natural Weapons',
        dice: { count: 1, size: 6 },
        addsSpellcastingModifier: true,
        damageTypes: ['slashing', 'piercing', 'bludgeoning'],
      },
    ],
    activeEffect: {
      effects: [],
      variants: [
        {
          id: 'aquatic-adaptation',
          name: 'Aquatic Adaptation',
          effects: [{ op: 'set', target: 'speed.swim', value: { from: 'value', key: 'speed.walk' } }],
        },
        { id: 'change-appearance', name: 'Change Appearance', effects: [] },
        {
          id: 'natural-weapons',
          name: 'Natural Weapons',
          effects: [
            { op: 'attackOption', ability: 'spellcasting', dice: { count: 1, size: 6 }, attackTags: [['unarmed']] },
          ],
        },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'animal-messenger',
    name: 'Animal Messenger',
    level: 2,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'a scrap of food' },
    duration: '24 hours',
    concentration: false,
    ritual: true,
    classes: ['bard', 'druid', 'ranger'],
    text: `One Tiny Beast that you pick and can see within range carries a message for you.

- **Charisma save:** on a failure, it tries to make the delivery. It succeeds on the save automatically unless its [Challenge Rating](rule:challenge-rating) is 0.
- **You give it:** a place you have visited, a general description of the recipient (like "someone in a town guard's uniform"), and a message of at most 25 words.
- **Travel:** it heads there for the duration, at about 25 miles per 24 hours, or 50 miles if it can fly.
- **On arrival:** it passes the message to the creature you described, imitating the way you gave it.
- **If the spell ends first:** the message is lost, and the Beast goes back to the place of casting.`,
    higherLevels: '+48 hours of duration per slot level above 2.',
    save: 'cha',
  },
  {
    id: 'arcane-lock',
    name: 'Arcane Lock',
    level: 2,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'gold dust worth at least 25 GP, consumed by the casting',
      costGp: 25,
      isConsumed: true,
    },
    duration: 'Until dispelled',
    concentration: false,
    ritual: false,
    classes: ['wizard'],
    text: `Your touch seals a closed door, window, gate, container, or hatch for the duration. Nothing nonmagical can unlock it.

- **Access:** you, and any creatures you name as you cast, can still open and close it.
- **Optional password:** saying it within 5 feet of the object lifts the lock for 1 minute.`,
  },
  {
    id: 'arcanists-magic-aura',
    name: "Arcanist's Magic Aura",
    level: 2,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'a small silk square' },
    duration: '24 hours',
    concentration: false,
    ritual: false,
    classes: ['wizard'],
    text: `Your touch lays an [illusion](rule:illusions) that misleads other magic for the duration. What it does depends on the target.

- **Mask (a willing creature):** pick a [creature type](rule:creature-type) that isn't its own. It counts as that type for spells and other magical effects.
- **False Aura (an object not worn or carried):** it gives a false reading to spells and magical effects that detect magical auras, like [Detect Magic](spell:detect-magic). A nonmagical object can read as magical, a magic item can read as nonmagical, or the aura can show a [school of magic](rule:schools-of-magic) you pick.
- **Making it last:** after 30 days of daily castings on one target, the illusion stays until dispelled.`,
  },
  {
    id: 'augury',
    name: 'Augury',
    level: 2,
    school: 'divination',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: 'Self',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'divination tokens worth at least 25 GP, such as specially marked sticks, bones, or cards',
      costGp: 25,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: true,
    classes: ['cleric', 'druid', 'wizard'],
    text: `An otherworldly entity sends an omen about something you plan to do in the next 30 minutes. The GM picks it from this table.

| Omen | The results will be |
| --- | --- |
| Weal | Good |
| Woe | Bad |
| Weal and woe | Good and bad |
| Indifference | Neither good nor bad |

- **Limit:** the omen ignores circumstances that could alter the results, such as other spells.
- **Repeat castings:** until you finish a [Long Rest](rule:long-rest), each casting after the first adds a cumulative 25 percent chance of no answer.`,
  },
  {
    id: 'barkskin',
    name: 'Barkskin',
    level: 2,
    school: 'transmutation',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'bark, a handful' },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['druid', 'ranger'],
    text: `A willing creature you touch gets skin that looks like bark.

- **For the duration:** its [Armor Class](rule:armor-class) is 17 whenever it would be lower.`,
    activeEffect: { effects: [{ op: 'max', target: 'ac', value: 17 }], endsOn: 'short' },
  },
  {
    id: 'blindness-deafness',
    name: 'Blindness/Deafness',
    level: 2,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: false, m: false },
    duration: '1 minute',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'sorcerer', 'wizard'],
    text: `You take away the sight or the hearing of one creature you can see within range.

- **Constitution save:** on a failure, it is [Blinded](rule:blinded) or [Deafened](rule:deafened), as you choose, for the duration.
- **Repeat saves:** whenever its turn ends. A success ends the spell for that target.`,
    higherLevels: 'One more target per slot level above 2.',
    save: 'con',
  },
  {
    id: 'blur',
    name: 'Blur',
    level: 2,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: false, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `Your outline wavers for the duration.

- **Attack rolls against you:** every creature makes them with [Disadvantage](rule:disadvantage).
- **Exception:** an attacker that perceives you by [Blindsight](rule:blindsight) or [Truesight](rule:truesight) is unaffected.`,
  },
  {
    id: 'calm-emotions',
    name: 'Calm Emotions',
    level: 2,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'cleric'],
    text: `You quiet strong feelings in a 20-foot-radius [Sphere](rule:sphere) around a point you pick within range.

**Charisma save, every Humanoid in the area:** for each one that fails, pick an effect.

- **Suppress charm and fear:** for the duration, it has [Immunity](rule:immunity) to being [Charmed](rule:charmed) or [Frightened](rule:frightened). If it already has those conditions, they are suppressed for that time.
- **Indifference:** pick creatures it is [Hostile](rule:hostile) toward, and it turns [Indifferent](rule:indifferent) to them. That stops if it takes damage or sees its allies take damage. Its usual attitude comes back when the spell ends.`,
    save: 'cha',
    activeEffect: {
      effects: [],
      variants: [
        {
          id: 'suppress-charm-and-fear',
          name: 'Suppress charm and fear',
          effects: [
            { op: 'immunity', target: 'charmed' },
            { op: 'immunity', target: 'frightened' },
          ],
        },
        { id: 'indifference', name: 'Indifference', effects: [] },
      ],
      endsOn: 'short',
    },
  },
];
