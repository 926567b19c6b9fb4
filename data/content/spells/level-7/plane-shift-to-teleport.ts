import type { SpellEntry } from '@/types/spell';

export const planeShiftToTeleport: SpellEntry[] = [
  {
    id: 'plane-shift',
    name: 'Plane Shift',
    level: 7,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'a forked rod of metal, attuned to a plane of existence and worth at least 250 GP',
      costGp: 250,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'druid', 'sorcerer', 'warlock', 'wizard'],
    text: `Join hands in a circle with up to eight willing creatures, and travel together to another plane of existence. Choose one kind of destination:

- **A place named in general terms:** A certain city on the Elemental Plane of Fire, for instance. You arrive in or near it, as the GM decides.
- **A teleportation circle on another plane:** You must know its sigil sequence. Travelers who don't fit in the circle arrive in the closest unoccupied spaces beside it.`,
  },
  {
    id: 'prismatic-spray',
    name: 'Prismatic Spray',
    level: 7,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `Eight colored rays fan out from you in a 60-foot [Cone](rule:cone). Every creature in it makes a Dexterity save, and you roll 1d8 for each to see which ray strikes it.

| 1d8 | Ray |
| --- | --- |
| 1 | **Red:** 12d6 Fire damage |
| 2 | **Orange:** 12d6 Acid damage |
| 3 | **Yellow:** 12d6 Lightning damage |
| 4 | **Green:** 12d6 Poison damage |
| 5 | **Blue:** 12d6 Cold damage |
| 6 | **Indigo:** See below |
| 7 | **Violet:** See below |
| 8 | **Two rays:** Roll twice, rerolling any 8 |

- **Red to blue:** Full damage on a failure, or half on a success.
- **Indigo:** On a failure, the target is [Restrained](rule:restrained) and makes a Constitution save at the end of each of its turns. Count the results, in any order, until it has three of a kind. Three successes end the condition. Three failures leave it [Petrified](rule:petrified) until [Greater Restoration](spell:greater-restoration) or a similar effect frees it.
- **Violet:** On a failure, the target is [Blinded](rule:blinded) and makes a Wisdom save when your next turn starts. The condition ends either way, but if it fails that save, it [teleports](rule:teleportation) to another plane of existence that the GM picks.`,
    save: 'dex',
    rolls: [
      {
        kind: 'damage',
        label: 'Red to blue ray',
        dice: { count: 12, size: 6 },
        damageTypes: ['fire', 'acid', 'lightning', 'poison', 'cold'],
      },
      { kind: 'other', label: 'Ray color', dice: { count: 1, size: 8 } },
    ],
  },
  {
    id: 'project-image',
    name: 'Project Image',
    level: 7,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: '500 miles',
    components: { v: true, s: true, m: true, material: 'a statuette of you worth at least 5 GP', costGp: 5 },
    duration: 'Up to 1 day',
    concentration: true,
    ritual: false,
    classes: ['bard', 'wizard'],
    text: `An intangible copy of you appears at any place within range that you have seen before, whatever lies in between. It looks and sounds like you, and has your exact mannerisms.

- **Senses:** You can see and hear through it as though you stood in its space.
- **[Magic](rule:magic) action:** Move it up to 60 feet, and have it gesture, talk and act however you like.
- **Seeing through it:** Things pass through the [illusion](rule:illusions), so physical interaction exposes it. So does taking the [Study](rule:study) action and passing an Intelligence ([Investigation](rule:investigation)) check against your [spell save DC](rule:spell-save-dc).
- **Once exposed:** That creature can see through the image, and its sounds ring hollow to that creature.
- **Ends early:** If the copy takes any damage, it vanishes and the spell ends.`,
  },
  {
    id: 'regenerate',
    name: 'Regenerate',
    level: 7,
    school: 'transmutation',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'a prayer wheel' },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'druid'],
    text: `The body of a creature you touch starts rebuilding itself.

- **At once:** It regains 4d8 + 15 Hit Points.
- **Until the spell ends:** It regains 1 Hit Point as each of its turns starts.
- **Severed body parts:** They grow back after 2 minutes.`,
    rolls: [{ kind: 'healing', dice: { count: 4, size: 8 }, bonus: 15 }],
  },
  {
    id: 'resurrection',
    name: 'Resurrection',
    level: 7,
    school: 'necromancy',
    castingTime: '1 hour',
    castingKind: 'hour',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'a diamond worth at least 1,000 GP, consumed by the casting',
      costGp: 1000,
      isConsumed: true,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric'],
    text: `A dead creature you touch comes back to life with all its Hit Points.

- **Requirements:** It died no more than a century ago, not of old age, and wasn't Undead at the time.
- **Mended:** All mortal wounds close, missing body parts return, and poisons that affected it at death are neutralized.
- **The ordeal:** It has a −4 penalty to [D20 Tests](rule:d20-test). Each [Long Rest](rule:long-rest) it finishes shrinks the penalty by 1, down to 0.
- **Strain on you:** If it had been dead for 365 days or more, you can't cast spells and have [Disadvantage](rule:disadvantage) on D20 Tests until you finish a Long Rest.`,
    activeEffect: {
      effects: [],
      variants: [
        { id: 'penalty-4', name: '−4 to D20 Tests', effects: [{ op: 'add', target: 'd20', value: -4 }] },
        { id: 'penalty-3', name: '−3 to D20 Tests', effects: [{ op: 'add', target: 'd20', value: -3 }] },
        { id: 'penalty-2', name: '−2 to D20 Tests', effects: [{ op: 'add', target: 'd20', value: -2 }] },
        { id: 'penalty-1', name: '−1 to D20 Tests', effects: [{ op: 'add', target: 'd20', value: -1 }] },
        {
          id: 'caster-strain',
          name: 'Strain on the caster',
          effects: [
            { op: 'flag', target: 'noSpellcasting' },
            { op: 'disadvantage', target: 'd20' },
          ],
        },
      ],
      endsOn: 'manual',
    },
  },
  {
    id: 'reverse-gravity',
    name: 'Reverse Gravity',
    level: 7,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '100 feet',
    components: { v: true, s: true, m: true, material: 'iron filings and a lodestone' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['druid', 'sorcerer', 'wizard'],
    text: `Gravity flips around a point within range.

- **Area:** [Cylinder](rule:cylinder) with a 50-foot radius, 100 feet high.
- **Falling up:** Every creature and object there that isn't anchored to the ground [falls](rule:falling) to the top of the Cylinder.
- **Dexterity save:** A creature that can reach a fixed object may save to grab it and avoid the fall.
- **Collisions:** Anything that meets a ceiling or anchored object on the way hits it as in a normal fall.
- **At the top:** Anything that gets there without a collision hovers while the spell lasts.
- **When the spell ends:** Everything affected falls back down.`,
    save: 'dex',
  },
  {
    id: 'sequester',
    name: 'Sequester',
    level: 7,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'gem dust worth at least 5,000 GP, consumed by the casting',
      costGp: 5000,
      isConsumed: true,
    },
    duration: 'Until dispelled',
    concentration: false,
    ritual: false,
    classes: ['wizard'],
    text: `Hide an object or willing creature you touch from the world.

- **Hidden:** Until the spell ends, it is [Invisible](rule:invisible). [Divination](rule:schools-of-magic) spells can't target it, and magic can't detect it or view it from afar.
- **A creature:** It is in suspended animation: [Unconscious](rule:unconscious), not aging, and needing no food, water or air.
- **Ending condition:** You may set any condition that ends the spell early, such as "after a thousand years." It must occur or be visible within 1 mile of the target.
- **Damage:** Any damage to the target also ends the spell.`,
    activeEffect: { effects: [], conditions: ['invisible', 'unconscious'], endsOn: 'manual' },
  },
  {
    id: 'simulacrum',
    name: 'Simulacrum',
    level: 7,
    school: 'illusion',
    castingTime: '12 hours',
    castingKind: 'hour',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'ruby powder worth at least 1,500 GP, consumed by the casting',
      costGp: 1500,
      isConsumed: true,
    },
    duration: 'Until dispelled',
    concentration: false,
    ritual: false,
    classes: ['wizard'],
    text: `Turn ice or snow into a duplicate of one Beast or Humanoid.

- **Casting:** The original must stay within 10 feet of you throughout. To finish, touch both it and a pile of ice or snow of its size. The pile becomes the duplicate, which is a creature.
- **Statistics:** The original's at the time of casting, but it is a Construct, has half the Hit Point maximum, and can't cast this spell.
- **Behavior:** It is [Friendly](rule:friendly) to you and to creatures you designate, follows your orders, and acts on your turn in combat.
- **Limits:** It can't gain levels or take a [Short Rest](rule:short-rest) or [Long Rest](rule:long-rest).
- **Repair:** It regains Hit Points only if you repair it during your Long Rest, spending 100 GP of components per Hit Point. It must stay within 5 feet of you for the work.
- **Destruction:** At 0 Hit Points, it turns back into snow and melts. Casting this spell again instantly destroys any duplicate you made with it.`,
  },
  {
    id: 'symbol',
    name: 'Symbol',
    level: 7,
    school: 'abjuration',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'diamond powder worth at least 1,000 GP, consumed by the casting',
      costGp: 1000,
      isConsumed: true,
    },
    duration: 'Until dispelled or triggered',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'druid', 'wizard'],
    text: `Inscribe a harmful glyph as a trap, choosing its trigger and one effect as you do.

- **Where:** On a surface, such as a floor or wall, or inside an object that closes, such as a book or chest. It covers at most 10 feet in diameter.
- **In an object:** Moving the object more than 10 feet from where you cast breaks the glyph, and the spell ends untriggered.
- **Noticing it:** The glyph is almost imperceptible. Spotting it takes a Wisdom ([Perception](rule:perception)) check against your [spell save DC](rule:spell-save-dc).

### The trigger

The trigger is your choice.

- **Typical on a surface:** Touching or stepping on the glyph, taking away something that covers it, or coming within a set distance.
- **Typical in an object:** Opening the object, or seeing the glyph.
- **Refinements:** You can limit it to certain creature types, and exempt creatures that meet a condition, such as saying a password.

### Once triggered

- **Area:** The glyph fills a 60-foot-radius [Sphere](rule:sphere) with [Dim Light](rule:dim-light) for 10 minutes, and then the spell ends.
- **Targets:** Every creature in the Sphere as it activates, and any that enters it for the first time on a turn or ends its turn there. No creature is targeted more than once per turn.

### Effects

- **Death (Constitution save):** 10d10 Necrotic damage, or half on a success.
- **Discord (Wisdom save):** On a failure, the target quarrels with other creatures for 1 minute. Meanwhile it can't communicate meaningfully and has [Disadvantage](rule:disadvantage) on attack rolls and ability checks.
- **Fear (Wisdom save):** On a failure, it is [Frightened](rule:frightened) for 1 minute. While Frightened, it has to move 30 feet or more away from the glyph on each of its turns, if it can.
- **Pain (Constitution save):** On a failure, it is [Incapacitated](rule:incapacitated) for 1 minute.
- **Sleep (Wisdom save):** On a failure, it is [Unconscious](rule:unconscious) for 10 minutes. Damage wakes it, as does someone using an action to shake it.
- **Stunning (Wisdom save):** On a failure, it is [Stunned](rule:stunned) for 1 minute.`,
    save: 'con',
    rolls: [{ kind: 'damage', label: 'Death', dice: { count: 10, size: 10 }, damageTypes: ['necrotic'] }],
  },
  {
    id: 'teleport',
    name: 'Teleport',
    level: 7,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '10 feet',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `[Teleport](rule:teleportation) instantly to a destination you know on your plane of existence.

- **Who goes:** You and up to eight willing creatures you can see within range.
- **Or one object:** It must be one you can see within range, Large or smaller, and not held or carried by an unwilling creature.
- **Accuracy:** The GM rolls 1d100 and reads the row for how familiar you are with the destination.

| Familiarity | 1d100 |
| --- | --- |
| Permanent circle | 01–00 On Target |
| Linked object | 01–00 On Target |
| Very familiar | 01–05 Mishap; 06–13 Similar Area; 14–24 Off Target; 25–00 On Target |
| Seen casually | 01–33 Mishap; 34–43 Similar Area; 44–53 Off Target; 54–00 On Target |
| Viewed once or described | 01–43 Mishap; 44–53 Similar Area; 54–73 Off Target; 74–00 On Target |
| False destination | 01–50 Mishap; 51–00 Similar Area |

### Familiarity

- **Permanent circle:** A permanent teleportation circle, if you know its sigil sequence.
- **Linked object:** You have something that was taken from the destination in the past six months.
- **Very familiar:** You have been there often, have studied it carefully, or can see it as you cast.
- **Seen casually:** You have seen it more than once, but don't know it well.
- **Viewed once or described:** You saw it once, perhaps by magic, or know it from another's description, such as a map.
- **False destination:** The place doesn't exist. Perhaps you scried an illusion, or the place is gone.

### Outcomes

- **Mishap:** Each traveler, or the object, takes 3d10 Force damage, and the GM rolls on the table again. Mishaps can repeat, and each deals the damage.
- **Similar Area:** The travelers or object arrive at the closest place that resembles the destination in look or theme, such as someone else's laboratory in the same city as yours.
- **Off Target:** They arrive 2d12 miles from the destination, in a direction set by 1d8: 1 east, 2 southeast, 3 south, 4 southwest, 5 west, 6 northwest, 7 north, 8 northeast.
- **On Target:** They arrive where you meant them to.`,
    rolls: [
      { kind: 'other', label: 'Outcome', dice: { count: 1, size: 100 } },
      { kind: 'damage', label: 'Mishap', dice: { count: 3, size: 10 }, damageTypes: ['force'] },
      { kind: 'other', label: 'Miles off target', dice: { count: 2, size: 12 } },
      { kind: 'other', label: 'Direction off target', dice: { count: 1, size: 8 } },
    ],
  },
];
