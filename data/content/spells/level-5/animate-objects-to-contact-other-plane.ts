import type { SpellEntry } from '@/types/spell';

export const animateObjectsToContactOtherPlane: SpellEntry[] = [
  {
    id: 'animate-objects',
    name: 'Animate Objects',
    level: 5,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `Objects within range grow legs and serve you as Constructs, using the stat block below.

- **Targets:** Nonmagical objects that aren't worn, carried, fixed to a surface or Gargantuan.
- **How many:** Up to your spellcasting ability modifier. Medium or smaller counts as one, Large as two and Huge as three.
- **In combat:** Each is an ally to you and your allies, and acts right after you on your [Initiative](rule:initiative) count.
- **[Bonus Action](rule:bonus-action):** Mentally give one order to any of them within 500 feet of you; all that you address get the same order. Without orders, each takes the [Dodge](rule:dodge) action and moves only to escape harm.
- **Control:** It lasts until the spell ends or the creature drops to 0 Hit Points. At 0 Hit Points it turns back into the object, which takes any leftover damage.

### Animated Object

Huge or smaller Construct, Unaligned

| Statistic | Value |
| --- | --- |
| AC | 15 |
| HP | 10 (Medium or smaller), 20 (Large), 40 (Huge) |
| Speed | 30 ft. |
| [Immunities](rule:immunity) | Poison and Psychic damage; [Charmed](rule:charmed), [Exhaustion](rule:exhaustion), [Frightened](rule:frightened), [Paralyzed](rule:paralyzed), [Poisoned](rule:poisoned) |
| Senses | [Blindsight](rule:blindsight) 30 ft., [Passive Perception](rule:passive-perception) 6 |
| Languages | Understands those you know |
| CR | None (XP 0); its [Proficiency Bonus](rule:proficiency-bonus) equals yours |

| Ability | Score | Mod | Save |
| --- | --- | --- | --- |
| Str | 16 | +3 | +3 |
| Dex | 10 | +0 | +0 |
| Con | 10 | +0 | +0 |
| Int | 3 | −4 | −4 |
| Wis | 3 | −4 | −4 |
| Cha | 1 | −5 | −5 |

**Slam (action):** Melee attack roll with your [spell attack modifier](rule:spell-attack-modifier), reach 5 feet. A hit deals Force damage by size:

- **Medium or smaller:** 1d4 + 3.
- **Large:** 2d6 + 3 + your spellcasting ability modifier.
- **Huge:** 2d12 + 3 + your spellcasting ability modifier.`,
    higherLevels: 'Per slot level above 5, Slam deals +1d4 damage (Medium or smaller), +1d6 (Large) or +1d12 (Huge).',
    rolls: [
      {
        kind: 'damage',
        label: 'Slam (Medium or smaller)',
        dice: { count: 1, size: 4 },
        bonus: 3,
        damageTypes: ['force'],
        perSlotLevel: { diceCount: 1 },
      },
      {
        kind: 'damage',
        label: 'Slam (Large)',
        dice: { count: 2, size: 6 },
        bonus: 3,
        addsSpellcastingModifier: true,
        damageTypes: ['force'],
        perSlotLevel: { diceCount: 1 },
      },
      {
        kind: 'damage',
        label: 'Slam (Huge)',
        dice: { count: 2, size: 12 },
        bonus: 3,
        addsSpellcastingModifier: true,
        damageTypes: ['force'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
    summonId: 'animate-objects',
  },
  {
    id: 'antilife-shell',
    name: 'Antilife Shell',
    level: 5,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['druid'],
    text: `A barrier holds the living at bay in a 10-foot [Emanation](rule:emanation) around you until the spell ends.

- **Blocked:** No creature can pass or reach through it, except Constructs and Undead.
- **Not blocked:** Creatures it holds back can still cast spells through it, and attack through it with Ranged or [Reach](rule:reach-property) weapons.
- **Ends early:** If your movement forces one of those creatures through the barrier.`,
  },
  {
    id: 'arcane-hand',
    name: 'Arcane Hand',
    level: 5,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: true, material: 'a glove and an eggshell' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `A Large hand of shimmering energy appears in an unoccupied space you can see within range and copies the motions of your own hand.

- **The hand:** An object with AC 20 and as many Hit Points as your Hit Point maximum. It doesn't occupy its space. The spell ends if it drops to 0 Hit Points.
- **Using it:** As you cast, and as a [Bonus Action](rule:bonus-action) on later turns, you can move it up to 60 feet and then use one option below.

### Clenched Fist

Make a melee [spell attack](rule:spell-attack) on a target within 5 feet of the hand. A hit deals 5d8 Force damage.

### Forceful Hand

A Huge or smaller creature within 5 feet of the hand makes a Strength save. On a failure, it is pushed up to 5 feet, plus 5 feet times your spellcasting ability modifier. The hand follows, staying within 5 feet of it.

### Grasping Hand

A Huge or smaller creature within 5 feet of the hand makes a Dexterity save. On a failure, it is [Grappled](rule:grappled); the escape DC is your [spell save DC](rule:spell-save-dc).

While the grapple holds, you can crush it as a Bonus Action for Bludgeoning damage of 4d6 + your spellcasting ability modifier.

### Interposing Hand

You have Half [Cover](rule:cover) from attacks and other effects that come from or through the hand's space. Your enemies treat that space as [Difficult Terrain](rule:difficult-terrain).`,
    higherLevels: 'Per slot level above 5, +2d8 damage for Clenched Fist and +2d6 for Grasping Hand.',
    attack: 'melee',
    save: 'str',
    rolls: [
      {
        kind: 'damage',
        label: 'Clenched Fist',
        dice: { count: 5, size: 8 },
        damageTypes: ['force'],
        perSlotLevel: { diceCount: 2 },
      },
      {
        kind: 'damage',
        label: 'Grasping Hand',
        dice: { count: 4, size: 6 },
        addsSpellcastingModifier: true,
        damageTypes: ['bludgeoning'],
        perSlotLevel: { diceCount: 2 },
      },
    ],
    summonId: 'arcane-hand',
  },
  {
    id: 'awaken',
    name: 'Awaken',
    level: 5,
    school: 'transmutation',
    castingTime: '8 hours',
    castingKind: 'hour',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'an agate worth at least 1,000 GP, consumed by the casting',
      costGp: 1000,
      isConsumed: true,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'druid'],
    text: `After tracing magical paths in the gem for the whole casting time, you touch an animal or plant and give it a mind.

- **Target:** A Beast or Plant creature with Intelligence 3 or lower, or a natural plant that isn't a creature.
- **It gains:** Intelligence 10, and speech in one language you know.
- **A natural plant:** It becomes a Plant creature with humanlike senses, able to move its limbs, roots, vines and so on. The GM picks fitting statistics, such as an Awakened Shrub's or Awakened Tree's.
- **Loyalty:** The target is [Charmed](rule:charmed) for 30 days, or until you or an ally damages it. After that, it decides its own [attitude](rule:attitude) toward you.`,
  },
  {
    id: 'cloudkill',
    name: 'Cloudkill',
    level: 5,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `Poisonous yellow-green fog gathers around a point within range.

- **Area:** 20-foot-radius [Sphere](rule:sphere), [Heavily Obscured](rule:heavily-obscured).
- **Constitution save:** 5d8 Poison damage, or half on a success.
- **Who saves:** Every creature in the fog when you cast, any whose space it moves into, and any that enters it or ends its turn there. No creature saves more than once per turn.
- **Drift:** As each of your turns starts, the fog rolls 10 feet away from you.
- **Ends early:** If strong wind, like that of [Gust of Wind](spell:gust-of-wind), scatters it.`,
    higherLevels: '+1d8 damage per slot level above 5.',
    save: 'con',
    rolls: [{ kind: 'damage', dice: { count: 5, size: 8 }, damageTypes: ['poison'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'commune',
    name: 'Commune',
    level: 5,
    school: 'divination',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'incense' },
    duration: '1 minute',
    concentration: false,
    ritual: true,
    classes: ['cleric'],
    text: `Ask a deity or its proxy up to three yes-or-no questions before the spell ends. Each answer is correct.

- **Gaps in knowledge:** Gods may not know everything. A question beyond this one's knowledge can get the answer "unclear."
- **Longer answers:** The GM may use a short phrase where one word could mislead or go against the deity's interests.
- **Repeat castings:** Until you finish a [Long Rest](rule:long-rest), each casting after the first adds a cumulative 25 percent chance of no answer.`,
  },
  {
    id: 'commune-with-nature',
    name: 'Commune with Nature',
    level: 5,
    school: 'divination',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: true,
    classes: ['druid', 'ranger'],
    text: `Nature spirits tell you about the land around you.

**Area:** Within 3 miles of you outdoors, or 300 feet in caves and other natural places underground. The spell doesn't work in castles, settlements or anywhere else that construction has replaced nature.

Pick three of these to learn about the area:

- Where its settlements are.
- Where its portals to other planes are.
- Where one Celestial, Elemental, Fey, Fiend or Undead of [Challenge Rating](rule:challenge-rating) 10 or higher is. The GM picks the creature.
- Its most common kind of plant, mineral or Beast. You pick which of the three.
- Where its bodies of water are.`,
  },
  {
    id: 'cone-of-cold',
    name: 'Cone of Cold',
    level: 5,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'a small cone of crystal or glass' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['druid', 'sorcerer', 'wizard'],
    text: `Freezing air blasts out from you.

- **Area:** 60-foot [Cone](rule:cone).
- **Constitution save, every creature in the area:** 8d8 Cold damage, or half on a success.
- Any creature the spell kills is left a frozen statue until it thaws.`,
    higherLevels: '+1d8 damage per slot level above 5.',
    save: 'con',
    rolls: [{ kind: 'damage', dice: { count: 8, size: 8 }, damageTypes: ['cold'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'conjure-elemental',
    name: 'Conjure Elemental',
    level: 5,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['druid', 'wizard'],
    text: `A Large, intangible spirit of the Elemental Planes waits in an unoccupied space within range, ready to seize a creature.

- **Element:** Your pick sets the damage type: Lightning for air, Thunder for earth, Fire for fire, Cold for water.
- **Who saves:** While the spirit has nobody [Restrained](rule:restrained), you may force a save on a creature you can see that enters its space or starts its turn within 5 feet of it.
- **Dexterity save:** On a failure, 8d8 damage, and the creature is Restrained until the spell ends.
- **Repeat save, at the start of each of the Restrained creature's turns:** Failure deals 4d8 damage. Success frees it from the spirit.`,
    higherLevels: '+1d8 damage per slot level above 5.',
    save: 'dex',
    rolls: [
      {
        kind: 'damage',
        label: 'First failed save',
        dice: { count: 8, size: 8 },
        damageTypes: ['lightning', 'thunder', 'fire', 'cold'],
        perSlotLevel: { diceCount: 1 },
      },
      {
        kind: 'damage',
        label: 'While Restrained',
        dice: { count: 4, size: 8 },
        damageTypes: ['lightning', 'thunder', 'fire', 'cold'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
    activeEffect: { effects: [], conditions: ['restrained'], endsOn: 'short' },
  },
  {
    id: 'contact-other-plane',
    name: 'Contact Other Plane',
    level: 5,
    school: 'divination',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: 'Self',
    components: { v: true, s: false, m: false },
    duration: '1 minute',
    concentration: false,
    ritual: true,
    classes: ['warlock', 'wizard'],
    text: `Risk your mind to question a knowing being of another plane, such as a demigod or the spirit of an ancient sage. As you cast, **you** make a DC 15 Intelligence save.

- **Success:** Ask up to five questions before the spell ends. The GM gives each a one-word answer, such as "yes," "no," "maybe," "never" or "irrelevant," or "unclear" when the being doesn't know. Where one word would mislead, the GM may use a short phrase.
- **Failure:** You take 6d6 Psychic damage and are [Incapacitated](rule:incapacitated) until you finish a [Long Rest](rule:long-rest) or receive [Greater Restoration](spell:greater-restoration).`,
    save: 'int',
    rolls: [{ kind: 'damage', label: 'Your failed save', dice: { count: 6, size: 6 }, damageTypes: ['psychic'] }],
  },
];
