import type { SpellEntry } from '@/types/spell';

export const prestidigitationToViciousMockery: SpellEntry[] = [
  {
    id: 'prestidigitation',
    name: 'Prestidigitation',
    level: 0,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '10 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 hour',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `You perform one small magic trick within range. Pick one:

- **Sensory Effect:** something harmless and instantaneous, like a burst of sparks, a puff of air, a few faint notes, or a strange smell.
- **Fire Play:** one candle, torch, or small campfire is instantly lit or put out.
- **Clean or Soil:** an object of up to 1 cubic foot instantly turns clean or dirty.
- **Minor Sensation:** nonliving material, up to 1 cubic foot of it, is chilled, warmed, or flavored for 1 hour.
- **Magic Mark:** an object or surface bears a color, small mark, or symbol for 1 hour.
- **Minor Creation:** a nonmagical trinket or illusory image, small enough for your hand, exists until your next turn ends. The trinket is worth no money and can't deal damage.

With repeated castings, at most three of the effects that aren't instantaneous can be active together.`,
  },
  {
    id: 'produce-flame',
    name: 'Produce Flame',
    level: 0,
    school: 'conjuration',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: '10 minutes',
    concentration: false,
    ritual: false,
    classes: ['druid'],
    text: `You hold a flame for the duration, as a light and as a weapon.

- **In your hand:** it gives [Bright Light](rule:bright-light) in a 20-foot radius, then [Dim Light](rule:dim-light) for 20 feet more. It has no heat there and sets nothing alight.
- **[Magic](rule:magic) action, while the spell lasts:** throw fire as a ranged [spell attack](rule:spell-attack) on one creature or object within 60 feet of you. A hit deals 1d8 Fire damage.
- **Ends early:** when you cast this spell again.`,
    cantripUpgrade: '2d8 damage at level 5, 3d8 at level 11, and 4d8 at level 17.',
    attack: 'ranged',
    rolls: [{ kind: 'damage', dice: { count: 1, size: 8 }, damageTypes: ['fire'], cantripScaling: 'diceCount' }],
  },
  {
    id: 'ray-of-frost',
    name: 'Ray of Frost',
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
    text: `An icy, blue-white ray chills and slows its target.

- **Ranged [spell attack](rule:spell-attack):** one creature within range.
- **Hit:** 1d8 Cold damage, and the target loses 10 feet of [Speed](rule:speed) until your next turn starts.`,
    cantripUpgrade: '2d8 damage at level 5, 3d8 at level 11, and 4d8 at level 17.',
    attack: 'ranged',
    rolls: [{ kind: 'damage', dice: { count: 1, size: 8 }, damageTypes: ['cold'], cantripScaling: 'diceCount' }],
  },
  {
    id: 'resistance',
    name: 'Resistance',
    level: 0,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'druid'],
    text: `Your touch guards a willing creature against one damage type for the duration.

- **Pick the type:** Acid, Bludgeoning, Cold, Fire, Lightning, Necrotic, Piercing, Poison, Radiant, Slashing, or Thunder.
- **When it takes that type of damage:** subtract 1d4 from the total damage.
- **Limit:** a creature gets this spell's benefit at most once per turn.`,
    rolls: [{ kind: 'other', label: 'Damage reduction', dice: { count: 1, size: 4 } }],
  },
  {
    id: 'sacred-flame',
    name: 'Sacred Flame',
    level: 0,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric'],
    text: `Radiance falls like fire on one creature you can see within range.

- **Dexterity save:** 1d8 Radiant damage on a failure, none on a success.
- **[Cover](rule:cover):** Half Cover and Three-Quarters Cover add nothing to this save.`,
    cantripUpgrade: '2d8 damage at level 5, 3d8 at level 11, and 4d8 at level 17.',
    save: 'dex',
    rolls: [{ kind: 'damage', dice: { count: 1, size: 8 }, damageTypes: ['radiant'], cantripScaling: 'diceCount' }],
  },
  {
    id: 'shillelagh',
    name: 'Shillelagh',
    level: 0,
    school: 'transmutation',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'mistletoe' },
    duration: '1 minute',
    concentration: false,
    ritual: false,
    classes: ['druid'],
    text: `Nature empowers a Club or Quarterstaff in your hand for the duration.

- **Ability:** on melee attacks with it, your spellcasting ability can replace Strength for attack and damage rolls.
- **Damage die:** 1d8.
- **Damage type:** whenever the attack deals damage, pick Force or the weapon's usual type.
- **Ends early:** when you let go of the weapon or cast this spell again.`,
    cantripUpgrade: 'The damage die is 1d10 at level 5, 1d12 at level 11, and 2d6 at level 17.',
    rolls: [
      {
        kind: 'damage',
        label: 'Weapon damage',
        dice: { count: 1, size: 8 },
        addsSpellcastingModifier: true,
        damageTypes: ['bludgeoning', 'force'],
        cantripScaling: [
          { count: 1, size: 10 },
          { count: 1, size: 12 },
          { count: 2, size: 6 },
        ],
      },
    ],
    activeEffect: {
      effects: [],
      variants: [
        {
          id: 'club',
          name: 'Club',
          effects: [
            {
              op: 'attackOption',
              ability: 'spellcasting',
              dice: {
                count: { from: 'levelTable', steps: { 1: 1, 17: 2 } },
                size: { from: 'levelTable', steps: { 1: 8, 5: 10, 11: 12, 17: 6 } },
              },
              attackTags: [['melee', 'item:club']],
            },
          ],
        },
        {
          id: 'quarterstaff',
          name: 'Quarterstaff',
          effects: [
            {
              op: 'attackOption',
              ability: 'spellcasting',
              dice: {
                count: { from: 'levelTable', steps: { 1: 1, 17: 2 } },
                size: { from: 'levelTable', steps: { 1: 8, 5: 10, 11: 12, 17: 6 } },
              },
              attackTags: [
                ['melee', 'item:quarterstaff'],
                ['melee', 'item:arcane-focus-staff'],
                ['melee', 'item:druidic-focus-staff'],
              ],
            },
          ],
        },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'shocking-grasp',
    name: 'Shocking Grasp',
    level: 0,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `You reach for a creature with a jolt of lightning.

- **Melee [spell attack](rule:spell-attack):** 1d8 Lightning damage on a hit.
- **Also on a hit:** no [Opportunity Attacks](rule:opportunity-attacks) for the target until its next turn starts.`,
    cantripUpgrade: '2d8 damage at level 5, 3d8 at level 11, and 4d8 at level 17.',
    attack: 'melee',
    rolls: [{ kind: 'damage', dice: { count: 1, size: 8 }, damageTypes: ['lightning'], cantripScaling: 'diceCount' }],
  },
  {
    id: 'sorcerous-burst',
    name: 'Sorcerous Burst',
    level: 0,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer'],
    text: `Raw sorcery lashes at one creature or object within range.

- **Ranged [spell attack](rule:spell-attack):** 1d8 damage on a hit.
- **Pick the type:** Acid, Cold, Fire, Lightning, Poison, Psychic, or Thunder.
- **Rolling an 8:** any d8 for this spell that shows an 8 lets you roll one more d8 and add it to the damage. Your spellcasting ability modifier is the most dice one casting can add this way.`,
    cantripUpgrade: '2d8 damage at level 5, 3d8 at level 11, and 4d8 at level 17.',
    attack: 'ranged',
    rolls: [
      {
        kind: 'damage',
        dice: { count: 1, size: 8 },
        damageTypes: ['acid', 'cold', 'fire', 'lightning', 'poison', 'psychic', 'thunder'],
        cantripScaling: 'diceCount',
      },
    ],
  },
  {
    id: 'spare-the-dying',
    name: 'Spare the Dying',
    level: 0,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: '15 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'druid'],
    text: `You make one dying creature [Stable](rule:stable).

- **Target:** a creature within range that is at 0 Hit Points but not dead.`,
    cantripUpgrade: 'The range is 30 feet at level 5, 60 feet at level 11, and 120 feet at level 17.',
  },
  {
    id: 'starry-wisp',
    name: 'Starry Wisp',
    level: 0,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'druid'],
    text: `A speck of light flies at one creature or object within range and makes it glow.

- **Ranged [spell attack](rule:spell-attack):** 1d8 Radiant damage on a hit.
- **Also on a hit:** until your next turn ends, the target gives off [Dim Light](rule:dim-light) in a 10-foot radius and gains nothing from being [Invisible](rule:invisible).`,
    cantripUpgrade: '2d8 damage at level 5, 3d8 at level 11, and 4d8 at level 17.',
    attack: 'ranged',
    rolls: [{ kind: 'damage', dice: { count: 1, size: 8 }, damageTypes: ['radiant'], cantripScaling: 'diceCount' }],
  },
  {
    id: 'thaumaturgy',
    name: 'Thaumaturgy',
    level: 0,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: false, m: false },
    duration: 'Up to 1 minute',
    concentration: false,
    ritual: false,
    classes: ['cleric'],
    text: `You work one small wonder within range. Pick one:

- **Altered Eyes:** your eyes look different for 1 minute.
- **Booming Voice:** for 1 minute, you speak at up to triple your normal volume and have [Advantage](rule:advantage) on Charisma ([Intimidation](rule:intimidation)) checks.
- **Fire Play:** for 1 minute, flames flicker, grow brighter or dimmer, or take on another color.
- **Invisible Hand:** a door or window that isn't locked instantly bursts open or slams shut.
- **Phantom Sound:** an instantaneous sound, like rolling thunder, a raven's cry, or sinister whispers, comes from a point you pick within range.
- **Tremors:** the ground shakes harmlessly for 1 minute.

With repeated castings, at most three of the 1-minute effects can be active together.`,
    activeEffect: {
      effects: [
        { op: 'advantage', target: 'skill.intimidation', circumstance: 'on Charisma checks while using Booming Voice' },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'true-strike',
    name: 'True Strike',
    level: 0,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: {
      v: false,
      s: true,
      m: true,
      material: 'a weapon you are proficient with, worth at least 1 CP',
      costGp: 0.01,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `Magical insight guides one attack, which you make with the weapon you used to cast the spell.

- **Ability:** your spellcasting ability replaces Strength or Dexterity for the attack and damage rolls.
- **Damage type:** if the attack deals damage, pick Radiant or the weapon's usual type.`,
    cantripUpgrade:
      'The attack adds 1d6 Radiant damage at level 5, 2d6 at level 11, and 3d6 at level 17, whichever damage type you picked.',
    rolls: [
      {
        kind: 'damage',
        label: 'Extra damage',
        damageTypes: ['radiant'],
        cantripScaling: [
          { count: 1, size: 6 },
          { count: 2, size: 6 },
          { count: 3, size: 6 },
        ],
      },
    ],
  },
  {
    id: 'vicious-mockery',
    name: 'Vicious Mockery',
    level: 0,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard'],
    text: `Your enchanted insults sting one creature within range that you can see or hear.

- **Wisdom save:** nothing happens on a success.
- **Failure:** 1d6 Psychic damage. The target's next attack roll has [Disadvantage](rule:disadvantage) if made before its next turn ends.`,
    cantripUpgrade: '2d6 damage at level 5, 3d6 at level 11, and 4d6 at level 17.',
    save: 'wis',
    rolls: [{ kind: 'damage', dice: { count: 1, size: 6 }, damageTypes: ['psychic'], cantripScaling: 'diceCount' }],
  },
];
