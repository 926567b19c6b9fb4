import type { SpellEntry } from '@/types/spell';

export const continualFlameToFlamingSphere: SpellEntry[] = [
  {
    id: 'continual-flame',
    name: 'Continual Flame',
    level: 2,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'ruby dust worth at least 50 GP, consumed by the casting',
      costGp: 50,
      isConsumed: true,
    },
    duration: 'Until dispelled',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'druid', 'wizard'],
    text: `An object you touch bears a flame that looks ordinary but has no heat and needs no fuel.

- **Light:** [Bright Light](rule:bright-light) in a 20-foot radius, then [Dim Light](rule:dim-light) for 20 feet more.
- **Putting it out:** smothering and quenching fail, though it can be covered or hidden.`,
  },
  {
    id: 'darkness',
    name: 'Darkness',
    level: 2,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: false, m: true, material: 'a lump of coal and bat fur' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'warlock', 'wizard'],
    text: `Magical [Darkness](rule:darkness) fills an area for the duration. It defeats both [Darkvision](rule:darkvision) and nonmagical light.

- **Cast on a point within range:** the area is a 15-foot-radius [Sphere](rule:sphere).
- **Or cast on an object not worn or carried:** the area is a 15-foot [Emanation](rule:emanation) from it. An opaque cover over the object, like a bowl or helm, blocks the Darkness.
- **Against light spells:** a spell of level 2 or lower is dispelled if [Bright Light](rule:bright-light) or [Dim Light](rule:dim-light) that it created overlaps any of the area.`,
  },
  {
    id: 'darkvision',
    name: 'Darkvision',
    level: 2,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'a carrot, dried' },
    duration: '8 hours',
    concentration: false,
    ritual: false,
    classes: ['druid', 'ranger', 'sorcerer', 'wizard'],
    text: `Your touch gives a willing creature [Darkvision](rule:darkvision) out to 150 feet for the duration.`,
    activeEffect: { effects: [{ op: 'max', target: 'sense.darkvision', value: 150 }], endsOn: 'long' },
  },
  {
    id: 'detect-thoughts',
    name: 'Detect Thoughts',
    level: 2,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: '1 Copper Piece' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `You listen in on nearby minds. Use Sense Thoughts or Read Thoughts as you cast. On later turns while the spell lasts, a [Magic](rule:magic) action uses either one.

### Sense Thoughts

- **You notice:** thoughts within 30 feet of you, from creatures that know a language or are [telepathic](rule:telepathy). You learn that a thinking creature is there, but not what it thinks.
- **Blocked by:** a thin lead sheet, 1 inch of metal, or 1 foot of stone, dirt, or wood.

### Read Thoughts

- **Target:** one creature within 30 feet of you that you can see or that you found with Sense Thoughts.
- **You learn:** what is foremost in its mind at this moment. A target with no language and no telepathy reveals nothing.

### Probing deeper

On your next turn after Read Thoughts, you can take a Magic action to dig further. The target makes a **Wisdom save**.

- **Failure:** you learn its reasoning, its emotions, and something that weighs on its mind, like a worry, a love, or a hatred.
- **Success:** the spell ends.
- **Either way:** it knows you are probing. Until you turn your attention from its mind, it can spend an action on its turn on an Intelligence ([Arcana](rule:arcana)) check against your [spell save DC](rule:spell-save-dc). Success ends the spell.`,
    save: 'wis',
  },
  {
    id: 'dragons-breath',
    name: "Dragon's Breath",
    level: 2,
    school: 'transmutation',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'one hot pepper' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `Your touch gives one willing creature a dragon's breath for the duration.

- **Pick the type as you cast:** Acid, Cold, Fire, Lightning, or Poison.
- **The target's [Magic](rule:magic) action:** it breathes out a 15-foot [Cone](rule:cone).
- **Dexterity save, every creature in the Cone:** 3d6 damage of that type, or half on a success.`,
    higherLevels: '+1d6 damage per slot level above 2.',
    save: 'dex',
    rolls: [
      {
        kind: 'damage',
        dice: { count: 3, size: 6 },
        damageTypes: ['acid', 'cold', 'fire', 'lightning', 'poison'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'enhance-ability',
    name: 'Enhance Ability',
    level: 2,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'a feather or fur' },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['bard', 'cleric', 'druid', 'ranger', 'sorcerer', 'wizard'],
    text: `Your touch sharpens one ability of a creature.

- **Pick the ability:** Strength, Dexterity, Intelligence, Wisdom, or Charisma.
- **For the duration:** its ability checks with that ability have [Advantage](rule:advantage).`,
    higherLevels: 'One more target per slot level above 2. You can pick the ability separately for each.',
    activeEffect: {
      effects: [],
      variants: [
        { id: 'str', name: 'Strength', effects: [{ op: 'advantage', target: 'check.str' }] },
        { id: 'dex', name: 'Dexterity', effects: [{ op: 'advantage', target: 'check.dex' }] },
        { id: 'int', name: 'Intelligence', effects: [{ op: 'advantage', target: 'check.int' }] },
        { id: 'wis', name: 'Wisdom', effects: [{ op: 'advantage', target: 'check.wis' }] },
        { id: 'cha', name: 'Charisma', effects: [{ op: 'advantage', target: 'check.cha' }] },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'enlarge-reduce',
    name: 'Enlarge/Reduce',
    level: 2,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'iron powder, a pinch' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'druid', 'sorcerer', 'wizard'],
    text: `One target you can see within range grows or shrinks, as you choose, for the duration.

- **Target:** a creature, or an object that isn't worn or carried.
- **Constitution save, if the creature is unwilling:** on a success, nothing happens.
- **Gear:** all that a creature wears and carries is resized with it. A dropped item is instantly its normal size again, as is a thrown weapon or piece of ammunition right after it hits or misses.

### Enlarge

- **[Size](rule:size):** one category larger, such as Medium to Large.
- **Strength checks and saves:** made with [Advantage](rule:advantage).
- **Hits:** +1d4 damage with its enlarged weapons or [Unarmed Strikes](rule:unarmed-strike).

### Reduce

- **Size:** one category smaller, such as Medium to Small.
- **Strength checks and saves:** made with [Disadvantage](rule:disadvantage).
- **Hits:** 1d4 less damage with its reduced weapons or Unarmed Strikes, though this never takes the damage below 1.`,
    save: 'con',
    rolls: [{ kind: 'other', label: 'Damage bonus or penalty', dice: { count: 1, size: 4 } }],
    activeEffect: {
      effects: [],
      variants: [
        {
          id: 'enlarge',
          name: 'Enlarge',
          effects: [
            { op: 'advantage', target: 'check.str' },
            { op: 'advantage', target: 'save.str' },
            { op: 'bonusDie', target: 'damage', dice: { count: 1, size: 4 }, attackTags: [['weapon'], ['unarmed']] },
          ],
        },
        {
          id: 'reduce',
          name: 'Reduce',
          effects: [
            { op: 'disadvantage', target: 'check.str' },
            { op: 'disadvantage', target: 'save.str' },
            {
              op: 'bonusDie',
              target: 'damage',
              dice: { count: 1, size: 4 },
              isPenalty: true,
              attackTags: [['weapon'], ['unarmed']],
            },
          ],
        },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'enthrall',
    name: 'Enthrall',
    level: 2,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'warlock'],
    text: `Your words distract any creatures that you pick and can see within range.

- **Wisdom save, each target:** an automatic success for any that you or your companions are fighting.
- **Failure:** for the duration, it takes −10 on Wisdom ([Perception](rule:perception)) checks and [Passive Perception](rule:passive-perception).`,
    save: 'wis',
    activeEffect: { effects: [{ op: 'add', target: 'skill.perception', value: -10 }], endsOn: 'short' },
  },
  {
    id: 'find-steed',
    name: 'Find Steed',
    level: 2,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['paladin'],
    text: `An otherworldly being arrives as your loyal mount, in an unoccupied space you pick within range. It uses the stat block below and replaces any steed you already have from this spell.

- **Look:** a Large, rideable animal you pick, like a horse, camel, dire wolf, or elk.
- **[Creature type](rule:creature-type):** pick Celestial, Fey, or Fiend with each casting. Parts of the stat block depend on it.
- **In combat:** it is an ally of you and your allies, and uses your [Initiative](rule:initiative) count. While you ride it, it is a controlled mount: it moves on your turn as you direct, and its only actions are [Dash](rule:dash), [Disengage](rule:disengage) and [Dodge](rule:dodge).
- **While you are [Incapacitated](rule:incapacitated):** its turn comes right after yours, and it acts on its own, intent on protecting you.
- **It vanishes:** at 0 Hit Points or when you die, and whatever it wore or carried stays behind. Your next casting can bring back that steed or a different one.

### Otherworldly Steed

Large Celestial, Fey, or Fiend (your choice), Neutral

| Statistic | Value |
| --- | --- |
| AC | 10 + 1 per spell level |
| HP | 5 + 10 per spell level |
| Hit Dice | One d10 per spell level |
| Speed | 60 ft.; Fly 60 ft. if the spell is level 4 or higher |
| Senses | [Passive Perception](rule:passive-perception) 11 |
| Languages | [Telepathy](rule:telepathy) 1 mile, with you only |
| CR | None (XP 0) |
| [Proficiency Bonus](rule:proficiency-bonus) | Same as yours |

Its abilities:

| Ability | Score | Mod | Save |
| --- | --- | --- | --- |
| Str | 18 | +4 | +4 |
| Dex | 12 | +1 | +1 |
| Con | 14 | +2 | +2 |
| Int | 6 | −2 | −2 |
| Wis | 12 | +1 | +1 |
| Cha | 8 | −1 | −1 |

- **Life Bond (trait):** if a spell of level 1 or higher restores your Hit Points while you are within 5 feet of the steed, it regains just as many.
- **Otherworldly Slam (action):** melee attack roll with your [spell attack modifier](rule:spell-attack-modifier), reach 5 ft. A hit deals 1d8 + the spell's level in damage: Radiant for a Celestial, Psychic for a Fey, or Necrotic for a Fiend.

Each type has one [Bonus Action](rule:bonus-action), which recharges after a [Long Rest](rule:long-rest):

- **Fell Glare (Fiend):** one creature the steed can see within 60 feet makes a Wisdom save against your [spell save DC](rule:spell-save-dc). On a failure, it is [Frightened](rule:frightened) until your next turn ends.
- **Fey Step (Fey):** steed and rider [teleport](rule:teleportation) up to 60 feet, to an unoccupied space you pick.
- **Healing Touch (Celestial):** restores 2d8 + the spell's level in Hit Points to one creature within 5 feet of the steed.`,
    higherLevels: "Wherever the stat block refers to the spell's level, use the level of the slot.",
    rolls: [
      {
        kind: 'damage',
        label: 'Otherworldly Slam',
        dice: { count: 1, size: 8 },
        bonus: 2,
        damageTypes: ['radiant', 'psychic', 'necrotic'],
        perSlotLevel: { bonus: 1 },
      },
      { kind: 'healing', label: 'Healing Touch', dice: { count: 2, size: 8 }, bonus: 2, perSlotLevel: { bonus: 1 } },
    ],
    summonId: 'find-steed',
  },
  {
    id: 'find-traps',
    name: 'Find Traps',
    level: 2,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'druid', 'ranger'],
    text: `You sense every trap that is both within range and in your line of sight.

- **You learn:** that a trap is present and the general kind of danger it poses, but not where it is.
- **What counts:** any object or mechanism made to cause damage or other danger, such as a mechanical pit trap or the [Alarm](spell:alarm) or [Glyph of Warding](spell:glyph-of-warding) spell.
- **What doesn't:** a naturally weak floor, an unstable ceiling, or a hidden sinkhole.`,
  },
  {
    id: 'flame-blade',
    name: 'Flame Blade',
    level: 2,
    school: 'evocation',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'a leaf of sumac' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['druid', 'sorcerer'],
    text: `A blade of fire, about the size and shape of a scimitar, burns in your free hand for the duration.

- **[Magic](rule:magic) action:** make a melee [spell attack](rule:spell-attack) with it. A hit deals 3d6 + your spellcasting ability modifier in Fire damage.
- **Light:** [Bright Light](rule:bright-light) in a 10-foot radius, then [Dim Light](rule:dim-light) for 10 feet more.
- **Letting go:** the blade vanishes. A [Bonus Action](rule:bonus-action) brings it back.`,
    higherLevels: '+1d6 damage per slot level above 2.',
    attack: 'melee',
    rolls: [
      {
        kind: 'damage',
        dice: { count: 3, size: 6 },
        addsSpellcastingModifier: true,
        damageTypes: ['fire'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'flaming-sphere',
    name: 'Flaming Sphere',
    level: 2,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: 'a wax ball' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['druid', 'sorcerer', 'wizard'],
    text: `A ball of fire 5 feet across burns for the duration. It appears on the ground in an unoccupied space within range.

- **Dexterity save, any creature ending its turn within 5 feet of it:** 2d6 Fire damage, or half on a success.
- **[Bonus Action](rule:bonus-action):** roll it up to 30 feet along the ground. It can clear barriers up to 5 feet tall and jump pits up to 10 feet wide.
- **Ramming:** rolling it into a creature's space forces that creature to make the save, and halts the ball for the turn.
- **Objects:** flammable ones it touches start [burning](rule:burning) unless worn or carried.
- **Light:** [Bright Light](rule:bright-light) in a 20-foot radius, then [Dim Light](rule:dim-light) for 20 feet more.`,
    higherLevels: '+1d6 damage per slot level above 2.',
    save: 'dex',
    rolls: [{ kind: 'damage', dice: { count: 2, size: 6 }, damageTypes: ['fire'], perSlotLevel: { diceCount: 1 } }],
  },
];
