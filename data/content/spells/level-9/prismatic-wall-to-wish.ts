import type { SpellEntry } from '@/types/spell';

export const prismaticWallToWish: SpellEntry[] = [
  {
    id: 'prismatic-wall',
    name: 'Prismatic Wall',
    level: 9,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: '10 minutes',
    concentration: false,
    ritual: false,
    classes: ['bard', 'wizard'],
    text: `An opaque wall of seven colored layers of light stands until the spell ends, centered on a point within range.

- **Shape:** A vertical wall up to 90 feet long, 30 feet high and 1 inch thick, or a globe up to 30 feet in diameter. If you place it in a creature's space, the spell ends at once with no effect.
- **Light:** [Bright Light](rule:bright-light) for 100 feet, and [Dim Light](rule:dim-light) for 100 feet beyond that.
- **Safe passage:** The wall doesn't harm you or creatures you designate as you cast, whether near it or passing through.
- **Glare (Constitution save):** Any other creature that can see the wall saves when it moves within 20 feet of it or starts its turn there. On a failure, it is [Blinded](rule:blinded) for 1 minute.
- **Crossing (Dexterity saves):** A creature that reaches into or passes through the wall meets all the layers, one by one, and saves against each.
- **Destroying it:** The wall has AC 10. Its layers must be destroyed one at a time, from red to violet, each in its own way, and they don't come back. [Antimagic Field](spell:antimagic-field) doesn't affect the wall, and [Dispel Magic](spell:dispel-magic) affects only the violet layer.

### 1. Red

- **Save:** 12d6 Fire damage, or half on a success.
- **Blocks:** Nonmagical ranged attacks.
- **Destroyed by:** 25 or more Cold damage.

### 2. Orange

- **Save:** 12d6 Acid damage, or half on a success.
- **Blocks:** Magical ranged attacks.
- **Destroyed by:** Strong wind, like that of [Gust of Wind](spell:gust-of-wind).

### 3. Yellow

- **Save:** 12d6 Lightning damage, or half on a success.
- **Destroyed by:** 60 or more Force damage.

### 4. Green

- **Save:** 12d6 Poison damage, or half on a success.
- **Destroyed by:** [Passwall](spell:passwall), or another spell of at least its level that can open a portal in a solid surface.

### 5. Blue

- **Save:** 12d6 Cold damage, or half on a success.
- **Destroyed by:** 25 or more Fire damage.

### 6. Indigo

- **Save:** On a failure, the creature is [Restrained](rule:restrained) and makes a Constitution save at the end of each of its turns. Count the results, in any order, until it has three of a kind. Three successes end the condition. Three failures leave it [Petrified](rule:petrified) until [Greater Restoration](spell:greater-restoration) or a similar effect frees it.
- **Blocks:** Spells cast through it.
- **Destroyed by:** The Bright Light of [Daylight](spell:daylight).

### 7. Violet

- **Save:** On a failure, the creature is Blinded and makes a Wisdom save when your next turn starts. The condition ends either way, but if it fails that save, it [teleports](rule:teleportation) to another plane of existence that the GM picks.
- **Destroyed by:** Dispel Magic.`,
    save: 'con',
    rolls: [
      {
        kind: 'damage',
        label: 'Each layer, red to blue',
        dice: { count: 12, size: 6 },
        damageTypes: ['fire', 'acid', 'lightning', 'poison', 'cold'],
      },
    ],
  },
  {
    id: 'shapechange',
    name: 'Shapechange',
    level: 9,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'a jade circlet worth at least 1,500 GP', costGp: 1500 },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['druid', 'wizard'],
    text: `[Shape-shift](rule:shape-shifting) into another creature until the spell ends. As a [Magic](rule:magic) action, you can switch to a different eligible form.

- **Eligible forms:** A sort of creature you have seen, other than a Construct or Undead. Its [Challenge Rating](rule:challenge-rating) can't exceed your level or your own Challenge Rating.
- **[Temporary Hit Points](rule:temporary-hit-points):** As you cast, you gain as many as your first form has Hit Points. Any that are left go when the spell ends.
- **Statistics:** You use the form's stat block, but keep your creature type, alignment, personality, Hit Points, [Hit Point Dice](rule:hit-point-dice), proficiencies, ability to communicate, and Intelligence, Wisdom and Charisma scores. You also keep the Spellcasting feature if you have it.
- **Gear:** As you shift, choose whether it falls to the ground or is resized and reshaped to fit the form while you are in it.`,
  },
  {
    id: 'storm-of-vengeance',
    name: 'Storm of Vengeance',
    level: 9,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '1 mile',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['druid'],
    text: `A roiling storm cloud with a radius of 300 feet gathers around a point within range until the spell ends.

**Constitution save, every creature under it as it appears:** On a failure, 2d6 Thunder damage, and the creature is [Deafened](rule:deafened) until the spell ends.

The storm acts again as each of your later turns starts:

- **Turn 2, acid rain:** 4d6 Acid damage to every creature and object under the cloud.
- **Turn 3, lightning:** You aim six bolts at six different creatures or objects under it. Each makes a Dexterity save: 10d6 Lightning damage, or half on a success.
- **Turn 4, hail:** 2d6 Bludgeoning damage to every creature under it.
- **Turns 5–10, gusts and freezing rain:** 1d6 Cold damage to every creature under it. Until the spell ends, the area is [Difficult Terrain](rule:difficult-terrain), [Heavily Obscured](rule:heavily-obscured) and swept by strong wind, and nobody can make ranged attacks with weapons there.`,
    save: 'con',
    rolls: [
      { kind: 'damage', label: 'Turn 1', dice: { count: 2, size: 6 }, damageTypes: ['thunder'] },
      { kind: 'damage', label: 'Turn 2', dice: { count: 4, size: 6 }, damageTypes: ['acid'] },
      { kind: 'damage', label: 'Turn 3', dice: { count: 10, size: 6 }, damageTypes: ['lightning'] },
      { kind: 'damage', label: 'Turn 4', dice: { count: 2, size: 6 }, damageTypes: ['bludgeoning'] },
      { kind: 'damage', label: 'Turns 5–10', dice: { count: 1, size: 6 }, damageTypes: ['cold'] },
    ],
    activeEffect: { effects: [], conditions: ['deafened'], endsOn: 'short' },
  },
  {
    id: 'time-stop',
    name: 'Time Stop',
    level: 9,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `Time halts for everyone but you. Take 1d4 + 1 turns in a row, moving and using actions as usual.

The spell ends early if:

- An action you use or an effect you create in that time affects another creature, or an object that someone else wears or carries.
- You go more than 1,000 feet from where you cast it.`,
    rolls: [{ kind: 'other', label: 'Turns', dice: { count: 1, size: 4 }, bonus: 1 }],
  },
  {
    id: 'true-polymorph',
    name: 'True Polymorph',
    level: 9,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'a wisp of smoke, a drop of mercury and a dab of gum arabic' },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['bard', 'warlock', 'wizard'],
    text: `One creature or nonmagical object you can see within range [shape-shifts](rule:shape-shifting) in one of the three ways below.

- **Wisdom save, if unwilling:** A creature that succeeds is unaffected.
- **How long:** For the duration, or until the target dies or is destroyed.
- **Making it last:** Keep [Concentration](rule:concentration) for the whole duration, and the spell remains until dispelled.

### Creature into creature

- **The form:** Any kind of creature whose [Challenge Rating](rule:challenge-rating) is no higher than the target's Challenge Rating or level.
- **Statistics:** It uses the new form's stat block, keeping only its own Hit Points, [Hit Point Dice](rule:hit-point-dice), alignment and personality.
- **[Temporary Hit Points](rule:temporary-hit-points):** It gains as many as the new form has Hit Points, and loses any that are left when the spell ends.
- **Limits:** It can't speak or cast spells, and can do only what the new body allows.
- **Gear:** Everything merges into the form, where it can't be used and gives no benefit.

### Object into creature

- **The object:** It can't be worn or carried.
- **The form:** Any kind of creature of Challenge Rating 9 or lower whose size is no larger than the object's.
- **Behavior:** It is [Friendly](rule:friendly) to you and your allies, follows your orders, and acts right after you in combat.
- **Beyond an hour:** If the spell lasts longer than that, you lose control of it. Whether it stays Friendly depends on how you treated it.

### Creature into object

- **The form:** A nonmagical object whose size is no larger than the creature's. Everything it wears and carries changes with it.
- **Statistics:** It uses the object's.
- **Memory:** Once the spell ends and it is itself again, it remembers nothing of its time as an object.`,
    save: 'wis',
  },
  {
    id: 'true-resurrection',
    name: 'True Resurrection',
    level: 9,
    school: 'necromancy',
    castingTime: '1 hour',
    castingKind: 'hour',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'diamonds worth at least 25,000 GP, consumed by the casting',
      costGp: 25000,
      isConsumed: true,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'druid'],
    text: `A dead creature you touch comes back to life with all its Hit Points.

- **Requirements:** It died no more than 200 years ago, of anything but old age.
- **Mended:** All wounds close, and damaged or missing organs and limbs are replaced. Every poison, magical contagion and [curse](rule:curses) that affected it at death is gone.
- **If it was Undead:** It returns in its non-Undead form.
- **If no body remains:** Say its name, and the spell makes a new one. It appears in an unoccupied space you pick within 10 feet of you.`,
  },
  {
    id: 'weird',
    name: 'Weird',
    level: 9,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['warlock', 'wizard'],
    text: `Illusory horrors invade the minds of creatures you choose in a 30-foot-radius [Sphere](rule:sphere) around a point within range. Each makes a Wisdom save.

- **Failure:** 10d10 Psychic damage, and it is [Frightened](rule:frightened) until the spell ends.
- **Success:** Half damage, and nothing else.
- **Repeat save, at the end of each Frightened target's turns:** Failure deals 5d10 Psychic damage. Success ends the spell for it.`,
    save: 'wis',
    rolls: [
      { kind: 'damage', label: 'Initial', dice: { count: 10, size: 10 }, damageTypes: ['psychic'] },
      { kind: 'damage', label: 'Failed repeat save', dice: { count: 5, size: 10 }, damageTypes: ['psychic'] },
    ],
    activeEffect: { effects: [], conditions: ['frightened'], endsOn: 'short' },
  },
  {
    id: 'wish',
    name: 'Wish',
    level: 9,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `Change reality by speaking aloud. No mortal spell is more powerful.

**Basic use:** Duplicate any other spell of level 8 or lower. It just takes effect; you needn't meet any of its requirements, not even costly [components](rule:components).

### Other uses

You can choose one of these instead, at the price of the stress described below.

- **Object Creation:** Make one object, not a magic item, worth up to 25,000 GP and at most 300 feet in every dimension. It appears on the ground in an unoccupied space you can see.
- **Instant Health:** You and up to twenty creatures you can see regain all Hit Points, and every effect listed in [Greater Restoration](spell:greater-restoration) ends on them.
- **Resistance:** Up to ten creatures you can see permanently gain [Resistance](rule:resistance) to one damage type you pick.
- **Spell Immunity:** For 8 hours, up to ten creatures you can see are immune to one spell or other [magical effect](rule:magical-effect).
- **Sudden Learning:** Trade one of your feats, with all its benefits, for another that you qualify for. You can't give up a feat that another of your feats or features has as a prerequisite.
- **Roll Redo:** Force a reroll of any one die roll from the last round, your last turn included, such as an ally's failed save or a foe's [Critical Hit](rule:critical-hit). You may give the reroll [Advantage](rule:advantage) or [Disadvantage](rule:disadvantage), and you choose whether it or the original stands. Reality changes to match.
- **Reshape Reality:** Wish for anything not covered above, as follows.

### Reshaping reality

Tell the GM your wish as exactly as you can. The GM has wide freedom in deciding the result, and the bigger the wish, the likelier it is to go wrong.

- **Going wrong:** The spell may fail, work only in part, or have a consequence you didn't foresee because of your wording. Wishing a villain dead could send you to a future where the villain has died, in effect taking you out of the game. Wishing for a Legendary magic item or an Artifact could put you in front of its owner.
- **Far-reaching wishes:** One that is granted and affects a whole community, region or world will probably draw powerful enemies.
- **Gods:** If it would affect a god, that god's divine servants may step in at once to stop it or to urge a certain wording.
- **The multiverse:** A wish that would undo it fails.

### The stress

Any use other than duplicating a spell weakens you:

- **Casting hurts:** Until you finish a [Long Rest](rule:long-rest), every spell you cast deals you 1d10 Necrotic damage per level of that spell. Nothing can reduce or prevent this damage.
- **Weakness:** Your Strength score is 3 for 2d4 days. Each of those days spent resting, with only light activity, cuts the time left by 2 days.
- **Losing the spell:** There is a 33 percent chance that you can never cast Wish again.`,
    rolls: [
      { kind: 'damage', label: 'Stress, per spell level', dice: { count: 1, size: 10 }, damageTypes: ['necrotic'] },
      { kind: 'other', label: 'Days of Strength 3', dice: { count: 2, size: 4 } },
    ],
    activeEffect: {
      effects: [],
      variants: [
        { id: 'duplicated-spell', name: 'Duplicated spell (no stress)', effects: [] },
        { id: 'stress', name: 'Stress (Strength 3)', effects: [{ op: 'override', target: 'ability.str', value: 3 }] },
      ],
      endsOn: 'manual',
    },
  },
];
