import type { SpellEntry } from '@/types/spell';

export const acidSplashToPoisonSpray: SpellEntry[] = [
  {
    id: 'acid-splash',
    name: 'Acid Splash',
    level: 0,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `A bubble of acid bursts at a point you pick within range.

- **Area:** 5-foot-radius [Sphere](rule:sphere).
- **Dexterity save, every creature in the area:** 1d6 Acid damage on a failure, none on a success.`,
    cantripUpgrade: '2d6 damage at level 5, 3d6 at level 11, and 4d6 at level 17.',
    save: 'dex',
    rolls: [{ kind: 'damage', dice: { count: 1, size: 6 }, damageTypes: ['acid'], cantripScaling: 'diceCount' }],
  },
  {
    id: 'chill-touch',
    name: 'Chill Touch',
    level: 0,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'warlock', 'wizard'],
    text: `Your grave-cold touch wounds a target and stops it from healing.

- **Melee [spell attack](rule:spell-attack):** one target within your reach.
- **Hit:** 1d10 Necrotic damage. Until your next turn ends, the target can't regain Hit Points.`,
    cantripUpgrade: '2d10 damage at level 5, 3d10 at level 11, and 4d10 at level 17.',
    attack: 'melee',
    rolls: [{ kind: 'damage', dice: { count: 1, size: 10 }, damageTypes: ['necrotic'], cantripScaling: 'diceCount' }],
  },
  {
    id: 'dancing-lights',
    name: 'Dancing Lights',
    level: 0,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: true, material: 'a little phosphorus' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `Hovering lights appear within range and stay for the duration.

- **Form:** up to four torch-size lights that look like torches, lanterns, or glowing orbs, or all four merged into one glowing, roughly humanlike Medium figure.
- **Light:** in either form, each light gives [Dim Light](rule:dim-light) in a 10-foot radius.
- **[Bonus Action](rule:bonus-action):** send the lights up to 60 feet, to a space within range.
- **Limits:** each light has to stay within 20 feet of another one from this spell. Any that ends up out of range disappears.`,
  },
  {
    id: 'druidcraft',
    name: 'Druidcraft',
    level: 0,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['druid'],
    text: `The spirits of nature grant you one small effect within range. Pick one:

- **Weather Sensor:** a Tiny, harmless sign shows the next 24 hours of weather where you are, such as a golden orb for clear skies, a cloud for rain, or snowflakes for snow. It lasts 1 round.
- **Bloom:** a flower, seed pod, or leaf bud opens at once.
- **Sensory Effect:** something harmless to see, hear, feel, or smell, no bigger than a 5-foot [Cube](rule:cube). Examples are drifting leaves, ghostly dancing fairies, a soft breeze, an animal's call, or a whiff of skunk.
- **Fire Play:** one candle, torch, or campfire is lit or put out.`,
  },
  {
    id: 'eldritch-blast',
    name: 'Eldritch Blast',
    level: 0,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['warlock'],
    text: `A crackling beam strikes at one creature or object within range.

- **Ranged [spell attack](rule:spell-attack):** 1d10 Force damage on a hit.`,
    cantripUpgrade:
      'You fire two beams from level 5, three from level 11, and four from level 17. Each gets its own attack roll, and they can share a target or be split among several.',
    attack: 'ranged',
    rolls: [{ kind: 'damage', dice: { count: 1, size: 10 }, damageTypes: ['force'], cantripScaling: 'repeatCount' }],
  },
  {
    id: 'elementalism',
    name: 'Elementalism',
    level: 0,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['druid', 'sorcerer', 'wizard'],
    text: `You bend an element to one small effect within range. Pick one:

- **Beckon Air:** a breeze in a 5-foot [Cube](rule:cube) ripples cloth, stirs dust, rustles leaves, and shuts open doors and shutters, except any that someone or something holds open.
- **Beckon Earth:** a fine layer of dust or sand coats the surfaces in a 5-foot square, or one word in your handwriting appears in a patch of dirt or sand.
- **Beckon Fire:** harmless embers and thin smoke, in a color and scent you pick, fill a 5-foot Cube. The embers can light candles, torches, or lamps there, and the scent stays for 1 minute.
- **Beckon Water:** cool mist leaves the creatures and objects in a 5-foot Cube slightly damp. Or 1 cup of clean water appears on a surface or in an open container, and evaporates in 1 minute.
- **Sculpt Element:** up to a 1-foot Cube of dirt, sand, fire, smoke, mist, or water holds a rough shape, a creature's for instance, for 1 hour.`,
  },
  {
    id: 'fire-bolt',
    name: 'Fire Bolt',
    level: 0,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `You throw a spark of fire at one creature or object within range.

- **Ranged [spell attack](rule:spell-attack):** 1d10 Fire damage on a hit.
- **Objects:** a hit sets a flammable object [burning](rule:burning) unless it is worn or carried.`,
    cantripUpgrade: '2d10 damage at level 5, 3d10 at level 11, and 4d10 at level 17.',
    attack: 'ranged',
    rolls: [{ kind: 'damage', dice: { count: 1, size: 10 }, damageTypes: ['fire'], cantripScaling: 'diceCount' }],
  },
  {
    id: 'guidance',
    name: 'Guidance',
    level: 0,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'druid'],
    text: `Your touch makes a willing creature better at one [skill](rule:skill) of your choice.

- **For the duration:** every [ability check](rule:ability-check) it makes with that skill gains 1d4.`,
    rolls: [{ kind: 'other', label: 'Check bonus', dice: { count: 1, size: 4 } }],
    activeEffect: {
      effects: [],
      variants: [
        {
          id: 'acrobatics',
          name: 'Acrobatics',
          effects: [{ op: 'bonusDie', target: 'skill.acrobatics', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'animal-handling',
          name: 'Animal Handling',
          effects: [{ op: 'bonusDie', target: 'skill.animal-handling', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'arcana',
          name: 'Arcana',
          effects: [{ op: 'bonusDie', target: 'skill.arcana', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'athletics',
          name: 'Athletics',
          effects: [{ op: 'bonusDie', target: 'skill.athletics', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'deception',
          name: 'Deception',
          effects: [{ op: 'bonusDie', target: 'skill.deception', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'history',
          name: 'History',
          effects: [{ op: 'bonusDie', target: 'skill.history', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'insight',
          name: 'Insight',
          effects: [{ op: 'bonusDie', target: 'skill.insight', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'intimidation',
          name: 'Intimidation',
          effects: [{ op: 'bonusDie', target: 'skill.intimidation', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'investigation',
          name: 'Investigation',
          effects: [{ op: 'bonusDie', target: 'skill.investigation', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'medicine',
          name: 'Medicine',
          effects: [{ op: 'bonusDie', target: 'skill.medicine', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'nature',
          name: 'Nature',
          effects: [{ op: 'bonusDie', target: 'skill.nature', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'perception',
          name: 'Perception',
          effects: [{ op: 'bonusDie', target: 'skill.perception', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'performance',
          name: 'Performance',
          effects: [{ op: 'bonusDie', target: 'skill.performance', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'persuasion',
          name: 'Persuasion',
          effects: [{ op: 'bonusDie', target: 'skill.persuasion', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'religion',
          name: 'Religion',
          effects: [{ op: 'bonusDie', target: 'skill.religion', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'sleight-of-hand',
          name: 'Sleight of Hand',
          effects: [{ op: 'bonusDie', target: 'skill.sleight-of-hand', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'stealth',
          name: 'Stealth',
          effects: [{ op: 'bonusDie', target: 'skill.stealth', dice: { count: 1, size: 4 } }],
        },
        {
          id: 'survival',
          name: 'Survival',
          effects: [{ op: 'bonusDie', target: 'skill.survival', dice: { count: 1, size: 4 } }],
        },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'light',
    name: 'Light',
    level: 0,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: false, m: true, material: 'phosphorescent moss or a firefly' },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'sorcerer', 'wizard'],
    text: `An object you touch glows for the duration, in any color you like.

- **Target:** one object, Large or smaller, that nobody else is wearing or carrying.
- **Light:** [Bright Light](rule:bright-light) in a 20-foot radius, then [Dim Light](rule:dim-light) for 20 feet more. An opaque covering blocks it.
- **Ends early:** when you cast this spell again.`,
  },
  {
    id: 'mage-hand',
    name: 'Mage Hand',
    level: 0,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: false },
    duration: '1 minute',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `A ghostly hand floats at a point you pick within range for the duration.

- **Uses:** it can handle an object, open a door or container that isn't locked, put an item into an open container or take one out, or empty a vial. You get one use as you cast the spell.
- **[Magic](rule:magic) action, on later turns:** use the hand again. The same action can also move it up to 30 feet.
- **Limits:** no attacking, no activating magic items, and no load over 10 pounds.
- **It vanishes:** whenever it is over 30 feet from you, or when you cast this spell again.`,
  },
  {
    id: 'mending',
    name: 'Mending',
    level: 0,
    school: 'transmutation',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'a pair of lodestones' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'druid', 'sorcerer', 'wizard'],
    text: `Your touch fixes one break or tear in an object, such as a snapped chain link, a key in two halves, a ripped cloak, or a leaky wineskin.

- **Size limit:** the break or tear can measure at most 1 foot in any dimension.
- **Result:** no sign of the damage remains.
- **Magic items:** the physical damage can be repaired, but lost magic doesn't come back.`,
  },
  {
    id: 'message',
    name: 'Message',
    level: 0,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: false, s: true, m: true, material: 'copper wire' },
    duration: '1 round',
    concentration: false,
    ritual: false,
    classes: ['bard', 'druid', 'sorcerer', 'wizard'],
    text: `You point at a creature within range and whisper to it in private.

- **Who hears:** the target alone. It can whisper an answer, which you alone hear.
- **Through solid objects:** possible when the target is familiar to you and you know it is on the other side.
- **Blocked by:** magical silence, a thin lead sheet, or 1 foot of stone, metal, or wood.`,
  },
  {
    id: 'minor-illusion',
    name: 'Minor Illusion',
    level: 0,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: false, s: true, m: true, material: 'a little fleece' },
    duration: '1 minute',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `You make one [illusion](rule:illusions) within range for the duration: either a sound or the image of an object.

- **Sound:** anything you like, such as your voice or another's, a lion's roar, or drumbeats, as soft as a whisper or as loud as a scream. It can run without a break, or come as separate sounds at different moments of the duration.
- **Image:** an object that fits in a 5-foot [Cube](rule:cube), like a chair, muddy footprints, or a small chest. It gives off no sound, light, smell, or other sensory effect. Things pass through it, so physical interaction exposes it.
- **Examining it:** a creature that takes the [Study](rule:study) action sees the sound or image is false if it passes an Intelligence ([Investigation](rule:investigation)) check against your [spell save DC](rule:spell-save-dc). The illusion turns faint for any creature that has recognized it.
- **Ends early:** when you cast this spell again.`,
  },
  {
    id: 'poison-spray',
    name: 'Poison Spray',
    level: 0,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['druid', 'sorcerer', 'warlock', 'wizard'],
    text: `A toxic mist jets toward one creature within range.

- **Ranged [spell attack](rule:spell-attack):** 1d12 Poison damage on a hit.`,
    cantripUpgrade: '2d12 damage at level 5, 3d12 at level 11, and 4d12 at level 17.',
    attack: 'ranged',
    rolls: [{ kind: 'damage', dice: { count: 1, size: 12 }, damageTypes: ['poison'], cantripScaling: 'diceCount' }],
  },
];
