import type { SpellEntry } from '@/types/spell';

export const cureWoundsToFaerieFire: SpellEntry[] = [
  {
    id: 'cure-wounds',
    name: 'Cure Wounds',
    level: 1,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'druid', 'paladin', 'ranger'],
    text: `Your touch heals one creature.

- **Hit Points regained:** 2d8 + your spellcasting ability modifier.`,
    higherLevels: '+2d8 healing per slot level above 1.',
    rolls: [
      { kind: 'healing', dice: { count: 2, size: 8 }, addsSpellcastingModifier: true, perSlotLevel: { diceCount: 2 } },
    ],
  },
  {
    id: 'detect-evil-and-good',
    name: 'Detect Evil and Good',
    level: 1,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'paladin'],
    text: `You sense otherworldly beings within 30 feet of you for the duration.

- **Creatures:** you know where each Aberration, Celestial, Elemental, Fey, Fiend, and Undead in that distance is.
- **[Hallow](spell:hallow):** you know whether that spell is active in that distance, and where.
- **Blocked by:** a thin lead sheet, 1 inch of metal, or 1 foot of stone, dirt, or wood.`,
  },
  {
    id: 'detect-magic',
    name: 'Detect Magic',
    level: 1,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: true,
    classes: ['bard', 'cleric', 'druid', 'paladin', 'ranger', 'sorcerer', 'warlock', 'wizard'],
    text: `For the duration, you can tell when [magical effects](rule:magical-effect) are within 30 feet of you.

- **[Magic](rule:magic) action, once you sense any:** a faint aura shows you each visible creature or object in that area that carries the magic. For an effect that came from a spell, you also learn its [school of magic](rule:schools-of-magic).
- **Blocked by:** a thin lead sheet, 1 inch of metal, or 1 foot of stone, dirt, or wood.`,
  },
  {
    id: 'detect-poison-and-disease',
    name: 'Detect Poison and Disease',
    level: 1,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'a leaf of yew' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: true,
    classes: ['cleric', 'druid', 'paladin', 'ranger'],
    text: `You sense toxins and sickness within 30 feet of you for the duration.

- **What you find:** poisons, creatures that are poisonous or venomous, and magical contagions.
- **What you learn:** where each one is and what kind it is.
- **Blocked by:** a thin lead sheet, 1 inch of metal, or 1 foot of stone, dirt, or wood.`,
  },
  {
    id: 'disguise-self',
    name: 'Disguise Self',
    level: 1,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `An [illusion](rule:illusions) changes how you look for the duration, along with your clothes, armor, weapons, and anything else on you.

- **Your new look:** you can appear 1 foot taller or shorter, and heavier or lighter. Your limbs have to keep their basic arrangement. Everything else is your choice.
- **Touch:** physical inspection defeats the changes. An illusory hat, say, can't be felt, and objects go right through it.
- **Spotting the disguise:** a creature has to look you over with the [Study](rule:study) action and pass an Intelligence ([Investigation](rule:investigation)) check against your [spell save DC](rule:spell-save-dc).`,
  },
  {
    id: 'dissonant-whispers',
    name: 'Dissonant Whispers',
    level: 1,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard'],
    text: `A jarring melody fills the mind of one creature that you pick and can see within range. It makes a **Wisdom save**.

- **Failure:** 3d6 Psychic damage. If it has its [Reaction](rule:reaction), it must spend it at once to get as far from you as it can by the safest route.
- **Success:** half damage and nothing else.`,
    higherLevels: '+1d6 damage per slot level above 1.',
    save: 'wis',
    rolls: [{ kind: 'damage', dice: { count: 3, size: 6 }, damageTypes: ['psychic'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'divine-favor',
    name: 'Divine Favor',
    level: 1,
    school: 'transmutation',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: '1 minute',
    concentration: false,
    ritual: false,
    classes: ['paladin'],
    text: `Divine power fills your weapon attacks.

- **For the duration:** each of your hits with a weapon adds 1d4 Radiant damage.`,
    rolls: [{ kind: 'damage', label: 'Extra damage', dice: { count: 1, size: 4 }, damageTypes: ['radiant'] }],
    activeEffect: {
      effects: [
        {
          op: 'bonusDie',
          target: 'damage',
          dice: { count: 1, size: 4 },
          damageType: 'radiant',
          attackTags: [['weapon']],
        },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'divine-smite',
    name: 'Divine Smite',
    level: 1,
    school: 'evocation',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    trigger: 'Cast it right after you hit a target with a Melee weapon or an Unarmed Strike.',
    range: 'Self',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['paladin'],
    text: `Holy power surges through the hit you just landed.

- **Extra damage:** the attack adds 2d8 Radiant damage.
- **Against a Fiend or an Undead:** 1d8 more, for 3d8 in all.`,
    higherLevels: '+1d8 damage per slot level above 1.',
    rolls: [
      {
        kind: 'damage',
        label: 'Extra damage',
        dice: { count: 2, size: 8 },
        damageTypes: ['radiant'],
        perSlotLevel: { diceCount: 1 },
      },
      {
        kind: 'damage',
        label: 'Against a Fiend or Undead',
        dice: { count: 3, size: 8 },
        damageTypes: ['radiant'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'ensnaring-strike',
    name: 'Ensnaring Strike',
    level: 1,
    school: 'conjuration',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    trigger: 'Cast it right after you hit a creature with a weapon.',
    range: 'Self',
    components: { v: true, s: false, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['ranger'],
    text: `Vines wrap around the creature you just hit.

- **Strength save:** made with [Advantage](rule:advantage) if the target is Large or larger. On a success, the vines wither and the spell ends.
- **Failure:** it is [Restrained](rule:restrained) for the duration. While Restrained, it takes 1d6 Piercing damage whenever its turn starts.
- **Breaking free:** as an action, the target or a creature within reach of it can try a Strength ([Athletics](rule:athletics)) check against your [spell save DC](rule:spell-save-dc). Success ends the spell.`,
    higherLevels: '+1d6 damage per slot level above 1.',
    save: 'str',
    rolls: [{ kind: 'damage', dice: { count: 1, size: 6 }, damageTypes: ['piercing'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'entangle',
    name: 'Entangle',
    level: 1,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '90 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['druid', 'ranger'],
    text: `Clutching plants cover the ground, and vanish when the spell ends.

- **Area:** a 20-foot square within range, which is [Difficult Terrain](rule:difficult-terrain) for the duration.
- **Strength save, every creature but you in the area as you cast:** on a failure, it is [Restrained](rule:restrained) for the duration.
- **Breaking free:** as an action, a Restrained creature can try a Strength ([Athletics](rule:athletics)) check against your [spell save DC](rule:spell-save-dc). If it succeeds, the plants no longer restrain it.`,
    save: 'str',
    activeEffect: { effects: [], conditions: ['restrained'], endsOn: 'short' },
  },
  {
    id: 'expeditious-retreat',
    name: 'Expeditious Retreat',
    level: 1,
    school: 'transmutation',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'warlock', 'wizard'],
    text: `Magic speeds you on your way.

- **As you cast:** you take the [Dash](rule:dash) action.
- **For the duration:** you can Dash again as a [Bonus Action](rule:bonus-action).`,
  },
  {
    id: 'faerie-fire',
    name: 'Faerie Fire',
    level: 1,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: false, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'druid'],
    text: `Light outlines whatever is in a 20-foot [Cube](rule:cube) within range. You pick blue, green, or violet.

- **Objects in the area:** all are outlined.
- **Dexterity save, every creature in the area:** outlined on a failure.
- **Outlined, for the duration:** the creature or object gives off [Dim Light](rule:dim-light) in a 10-foot radius and gains nothing from being [Invisible](rule:invisible). An attacker that can see it has [Advantage](rule:advantage) on attack rolls against it.`,
    save: 'dex',
  },
];
