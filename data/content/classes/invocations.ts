import { createDice, getModifier } from '@/data/content/classes/builders/amounts';
import { createCost, createCounter } from '@/data/content/classes/builders/resources';
import type { Invocation } from '@/types/character-option';
import type { Effect } from '@/types/effect';
import type { ChoiceDef, SpellGrant } from '@/types/feature';

type InvocationEntry = Omit<Invocation, 'source'>;

const GIFT_OF_THE_PROTECTORS = createCounter('warlock/gift-of-the-protectors', 'Gift of the Protectors', 1, 'long');

const REPEATABLE_CANTRIP_RULE = '**Repeatable:** take it again for a different cantrip that qualifies.';

function grantAtWill(spellId: string): SpellGrant[] {
  return [{ spellId, freeUses: 'atWill', isFreeOnly: true }];
}

function createCantripChoice(
  name: string,
  filter: { hasAttack?: boolean; minRangeFeet?: number },
  effects: Effect[] = [],
): ChoiceDef {
  return {
    kind: 'spell',
    id: 'cantrip',
    name,
    count: 1,
    use: 'modify',
    effects,
    filter: { from: 'known', minLevel: 0, maxLevel: 0, dealsDamage: true, ...filter },
    suggested: ['eldritch-blast'],
  };
}

const INVOCATION_ENTRIES: InvocationEntry[] = [
  {
    id: 'agonizing-blast',
    name: 'Agonizing Blast',
    summary: "Add Charisma to a cantrip's damage.",
    minLevel: 2,
    prerequisite: 'Warlock level 2 and a Warlock cantrip that deals damage',
    isRepeatable: true,
    text: `Pick a damaging Warlock [cantrip](rule:cantrip) that you know. Each of its damage rolls can gain your Charisma modifier.

${REPEATABLE_CANTRIP_RULE}`,
    choices: [
      createCantripChoice('Agonizing Blast Cantrip', {}, [
        { op: 'add', target: 'spell.damage', value: getModifier('cha') },
      ]),
    ],
  },
  {
    id: 'armor-of-shadows',
    name: 'Armor of Shadows',
    summary: 'Mage Armor on yourself, at will.',
    minLevel: 1,
    text: '[Mage Armor](spell:mage-armor) costs no slot when you cast it on yourself.',
    grantedSpells: grantAtWill('mage-armor'),
  },
  {
    id: 'ascendant-step',
    name: 'Ascendant Step',
    summary: 'Levitate yourself, at will.',
    minLevel: 5,
    prerequisite: 'Warlock level 5',
    text: '[Levitate](spell:levitate) costs no slot when you cast it on yourself.',
    grantedSpells: grantAtWill('levitate'),
  },
  {
    id: 'devils-sight',
    name: "Devil's Sight",
    summary: 'See 120 feet through any darkness.',
    minLevel: 2,
    prerequisite: 'Warlock level 2',
    text: `Out to 120 feet, [Dim Light](rule:dim-light) and [Darkness](rule:darkness) don't hinder your sight at all, even when they are magical.`,
    effects: [
      {
        op: 'set',
        target: 'sense.darkvision',
        value: 120,
        sourceLabel: "Devil's Sight (normal sight, even in magical Darkness)",
      },
    ],
  },
  {
    id: 'devouring-blade',
    name: 'Devouring Blade',
    summary: 'Three attacks with your pact weapon.',
    minLevel: 12,
    prerequisite: 'Warlock level 12 and Thirsting Blade',
    requirements: { invocationId: 'thirsting-blade' },
    text: 'Thirsting Blade now adds two attacks, so the [Attack](rule:attack) action gives you three with your pact weapon.',
    effects: [{ op: 'set', target: 'attack.count', value: 3, attackTags: [['chosenWeapon']] }],
  },
  {
    id: 'eldritch-mind',
    name: 'Eldritch Mind',
    summary: 'Advantage on saves to keep Concentration.',
    minLevel: 1,
    text: 'Roll Constitution saves to keep [Concentration](rule:concentration) with [Advantage](rule:advantage).',
    effects: [{ op: 'advantage', target: 'save.concentration' }],
  },
  {
    id: 'eldritch-smite',
    name: 'Eldritch Smite',
    summary: 'Spend a pact slot on a hit for Force damage and a knockdown.',
    minLevel: 5,
    prerequisite: 'Warlock level 5 and Pact of the Blade',
    requirements: { invocationId: 'pact-of-the-blade' },
    text: `Once per turn, you can spend a [Pact Magic](rule:pact-magic) slot when your pact weapon hits a creature.

- **Extra damage:** 1d8 Force, plus 1d8 for each level of the slot.
- **Knockdown:** you can also knock a Huge or smaller target [Prone](rule:prone).`,
    actions: [
      {
        id: 'eldritch-smite',
        name: 'Eldritch Smite',
        actionType: 'free',
        isRider: true,
        summary: 'Once per turn on a pact weapon hit. Can knock a Huge or smaller target Prone.',
        costs: [{ kind: 'slot', isPactOnly: true }],
        rolls: [{ kind: 'damage', dice: createDice({ from: 'slotLevel', offset: 1 }, 8), damageTypes: ['force'] }],
      },
    ],
  },
  {
    id: 'eldritch-spear',
    name: 'Eldritch Spear',
    summary: 'A cantrip reaches much farther.',
    minLevel: 2,
    prerequisite: 'Warlock level 2 and a Warlock cantrip that deals damage',
    isRepeatable: true,
    text: `Pick a damaging Warlock [cantrip](rule:cantrip) that you know with a range of at least 10 feet. Its range grows by 30 feet per Warlock level.

${REPEATABLE_CANTRIP_RULE}`,
    choices: [createCantripChoice('Eldritch Spear Cantrip', { minRangeFeet: 10 })],
  },
  {
    id: 'fiendish-vigor',
    name: 'Fiendish Vigor',
    summary: 'False Life at full strength, at will.',
    minLevel: 2,
    prerequisite: 'Warlock level 2',
    text: '[False Life](spell:false-life) costs no slot when you cast it on yourself. Cast this way, it skips the roll and gives the most [Temporary Hit Points](rule:temporary-hit-points) that it can.',
    grantedSpells: grantAtWill('false-life'),
    actions: [
      {
        id: 'fiendish-vigor',
        name: 'Fiendish Vigor',
        actionType: 'action',
        summary: 'Cast False Life on yourself for its maximum, with no slot.',
        rolls: [{ kind: 'temporaryHp', bonus: 12, isSelf: true }],
      },
    ],
  },
  {
    id: 'gaze-of-two-minds',
    name: 'Gaze of Two Minds',
    summary: "Sense and cast from a willing creature's position.",
    minLevel: 5,
    prerequisite: 'Warlock level 5',
    text: `Touch a willing creature as a [Bonus Action](rule:bonus-action) to borrow its senses, special ones included, until your next turn ends.

- **Keeping the link:** a Bonus Action on each later turn extends it to the end of the following turn, provided you are both on one plane. Otherwise it ends.
- **Casting:** while linked and within 60 feet of each other, you can cast spells from its space or your own.`,
    actions: [
      {
        id: 'gaze-of-two-minds',
        name: 'Gaze of Two Minds',
        actionType: 'bonus',
        summary: "Start or keep a link to a willing creature's senses.",
      },
    ],
  },
  {
    id: 'gift-of-the-depths',
    name: 'Gift of the Depths',
    summary: 'Swim and breathe underwater.',
    minLevel: 5,
    prerequisite: 'Warlock level 5',
    text: `Water is as breathable as air to you, and your [Swim Speed](rule:swim-speed) matches your Speed.

Once per [Long Rest](rule:long-rest), you can cast [Water Breathing](spell:water-breathing) with no slot.`,
    effects: [{ op: 'set', target: 'speed.swim', value: { from: 'value', key: 'speed.walk' } }],
    grantedSpells: [{ spellId: 'water-breathing', freeUses: { count: 1, refresh: 'long' }, isFreeOnly: true }],
  },
  {
    id: 'gift-of-the-protectors',
    name: 'Gift of the Protectors',
    summary: 'A creature named in your book stays up at 1 Hit Point.',
    minLevel: 9,
    prerequisite: 'Warlock level 9 and Pact of the Tome',
    requirements: { invocationId: 'pact-of-the-tome' },
    text: `Your Book of Shadows has a page for names, with room for as many as your Charisma modifier (at least one).

- **Signing:** a creature that you allow takes an action to write its name.
- **Protection:** when a named creature falls to 0 Hit Points without dying outright, it is left at 1 instead. After that, the page protects nobody until you finish a [Long Rest](rule:long-rest).
- **Erasing:** touch a name as a [Magic](rule:magic) action.`,
    resources: [GIFT_OF_THE_PROTECTORS],
    actions: [
      {
        id: 'gift-of-the-protectors',
        name: 'Gift of the Protectors',
        actionType: 'free',
        summary: 'A creature named in your book drops to 1 Hit Point instead of 0.',
        costs: [createCost(GIFT_OF_THE_PROTECTORS)],
      },
    ],
  },
  {
    id: 'investment-of-the-chain-master',
    name: 'Investment of the Chain Master',
    summary: 'A faster, tougher familiar that fights.',
    minLevel: 5,
    prerequisite: 'Warlock level 5 and Pact of the Chain',
    requirements: { invocationId: 'pact-of-the-chain' },
    text: `The familiar that you summon with [Find Familiar](spell:find-familiar) is empowered.

- **Aerial or Aquatic:** you give it a [Fly Speed](rule:fly-speed) or a [Swim Speed](rule:swim-speed) of 40 feet.
- **Quick Attack:** your [Bonus Action](rule:bonus-action) orders it to take the [Attack](rule:attack) action.
- **Necrotic or Radiant Damage:** you can turn its Bludgeoning, Piercing or Slashing damage into either type.
- **Your Save DC:** saves that it forces use your [spell save DC](rule:spell-save-dc).
- **Resistance:** your [Reaction](rule:reaction) gives it [Resistance](rule:resistance) to damage as it takes that damage.`,
    actions: [
      {
        id: 'familiar-quick-attack',
        name: 'Familiar: Quick Attack',
        actionType: 'bonus',
        summary: 'Your familiar takes the Attack action.',
      },
      {
        id: 'familiar-resistance',
        name: 'Familiar: Resistance',
        actionType: 'reaction',
        summary: 'Your familiar resists the damage that it is taking.',
      },
    ],
  },
  {
    id: 'lessons-of-the-first-ones',
    name: 'Lessons of the First Ones',
    summary: 'Gain an Origin feat.',
    minLevel: 2,
    prerequisite: 'Warlock level 2',
    isRepeatable: true,
    text: `An elder being teaches you one Origin feat that you pick.

**Repeatable:** take it again for a different Origin feat.`,
    choices: [
      {
        kind: 'feat',
        id: 'feat',
        name: 'Origin Feat',
        count: 1,
        categories: ['origin'],
        suggested: ['alert', 'skilled'],
      },
    ],
  },
  {
    id: 'lifedrinker',
    name: 'Lifedrinker',
    summary: 'Your pact weapon hits harder and heals you.',
    minLevel: 9,
    prerequisite: 'Warlock level 9 and Pact of the Blade',
    requirements: { invocationId: 'pact-of-the-blade' },
    text: `Once per turn, when your pact weapon hits a creature:

- **Extra damage:** 1d6 Necrotic, Psychic or Radiant, as you choose.
- **Healing:** you can also spend and roll one of your [Hit Point Dice](rule:hit-point-dice), regaining the result + your Constitution modifier (at least 1).`,
    actions: [
      {
        id: 'lifedrinker',
        name: 'Lifedrinker',
        actionType: 'free',
        isRider: true,
        summary: 'Once per turn on a pact weapon hit.',
        rolls: [{ kind: 'damage', dice: createDice(1, 6), damageTypes: ['necrotic', 'psychic', 'radiant'] }],
      },
      {
        id: 'lifedrinker-heal',
        name: 'Lifedrinker: Heal',
        actionType: 'free',
        summary: 'Once per turn on a pact weapon hit, spend a Hit Die to heal.',
        costs: [{ kind: 'hitDie' }],
      },
    ],
  },
  {
    id: 'mask-of-many-faces',
    name: 'Mask of Many Faces',
    summary: 'Disguise Self, at will.',
    minLevel: 2,
    prerequisite: 'Warlock level 2',
    text: 'Cast [Disguise Self](spell:disguise-self) as often as you like, with no slot.',
    grantedSpells: grantAtWill('disguise-self'),
  },
  {
    id: 'master-of-myriad-forms',
    name: 'Master of Myriad Forms',
    summary: 'Alter Self, at will.',
    minLevel: 5,
    prerequisite: 'Warlock level 5',
    text: 'Cast [Alter Self](spell:alter-self) as often as you like, with no slot.',
    grantedSpells: grantAtWill('alter-self'),
  },
  {
    id: 'misty-visions',
    name: 'Misty Visions',
    summary: 'Silent Image, at will.',
    minLevel: 2,
    prerequisite: 'Warlock level 2',
    text: 'Cast [Silent Image](spell:silent-image) as often as you like, with no slot.',
    grantedSpells: grantAtWill('silent-image'),
  },
  {
    id: 'one-with-shadows',
    name: 'One with Shadows',
    summary: 'Turn Invisible in the gloom, at will.',
    minLevel: 5,
    prerequisite: 'Warlock level 5',
    text: '[Invisibility](spell:invisibility) costs no slot when you cast it on yourself while you are in [Dim Light](rule:dim-light) or [Darkness](rule:darkness).',
    grantedSpells: grantAtWill('invisibility'),
  },
  {
    id: 'otherworldly-leap',
    name: 'Otherworldly Leap',
    summary: 'Jump on yourself, at will.',
    minLevel: 2,
    prerequisite: 'Warlock level 2',
    text: '[Jump](spell:jump) costs no slot when you cast it on yourself.',
    grantedSpells: grantAtWill('jump'),
  },
  {
    id: 'pact-of-the-blade',
    name: 'Pact of the Blade',
    summary: 'Conjure a weapon and fight with Charisma.',
    minLevel: 1,
    text: `A [Bonus Action](rule:bonus-action) bonds you to a pact weapon, in one of two ways:

- **Conjure** any Simple or Martial Melee weapon into your hand.
- **Touch** a magic weapon. This fails if it is attuned to someone else or bonded to another Warlock.

While the bond lasts:

- You are proficient with the weapon, and it can be your [Spellcasting Focus](rule:spellcasting-focus).
- Its attack and damage rolls can use Charisma in place of Strength or Dexterity.
- Each attack can deal Necrotic, Psychic or Radiant damage in place of the usual type.

**The bond ends** when you take this Bonus Action again, when you die, or once the weapon has been over 5 feet from you for 1 minute. A conjured weapon then vanishes.`,
    choices: [
      {
        kind: 'weapon',
        id: 'weapon',
        name: 'Pact Weapon',
        count: 1,
        isMeleeOnly: true,
        effects: [{ op: 'attackOption', ability: 'cha', grantsProficiency: true }],
        suggested: ['longsword', 'rapier', 'greatsword'],
      },
    ],
    actions: [
      {
        id: 'pact-of-the-blade',
        name: 'Pact of the Blade',
        actionType: 'bonus',
        summary: 'Conjure your pact weapon, or bond with a magic weapon you touch.',
      },
    ],
  },
  {
    id: 'pact-of-the-chain',
    name: 'Pact of the Chain',
    summary: 'Summon a special familiar, such as an Imp.',
    minLevel: 1,
    text: `You know [Find Familiar](spell:find-familiar), and casting it takes only a [Magic](rule:magic) action and no slot.

- **Extra forms:** besides the usual ones, the familiar can be an Imp, Pseudodragon, Quasit, Skeleton, Sphinx of Wonder, Sprite or Venomous Snake.
- **Its attack:** give up one attack of your [Attack](rule:attack) action, and the familiar can use its [Reaction](rule:reaction) to attack once.`,
    grantedSpells: [{ spellId: 'find-familiar', freeUses: 'atWill' }],
    actions: [
      {
        id: 'pact-of-the-chain',
        name: 'Summon Familiar',
        actionType: 'action',
        summary: 'Cast Find Familiar as a Magic action, with no slot.',
        summonId: 'find-familiar',
      },
    ],
  },
  {
    id: 'pact-of-the-tome',
    name: 'Pact of the Tome',
    summary: 'Three cantrips and two rituals from any class.',
    minLevel: 1,
    text: `As a [Short Rest](rule:short-rest) or [Long Rest](rule:long-rest) ends, you conjure a Book of Shadows that looks as you wish and whose magic serves only you.

- **Spells:** each time it appears, pick three cantrips and two level 1 [Ritual](rule:ritual) spells from any class lists. You can't pick a spell that you already have prepared.
- **While you carry it:** those spells are prepared, and are Warlock spells for you.
- **Focus:** the book can be your [Spellcasting Focus](rule:spellcasting-focus).

It vanishes when you conjure another or die.`,
    choices: [
      {
        kind: 'spell',
        id: 'cantrips',
        name: 'Book of Shadows Cantrips',
        count: 3,
        use: 'prepared',
        filter: { minLevel: 0, maxLevel: 0 },
        suggested: ['guidance', 'sacred-flame', 'spare-the-dying', 'light', 'message'],
      },
      {
        kind: 'spell',
        id: 'rituals',
        name: 'Book of Shadows Rituals',
        count: 2,
        use: 'prepared',
        filter: { minLevel: 1, maxLevel: 1, isRitual: true },
        suggested: ['detect-magic', 'find-familiar', 'identify', 'alarm'],
      },
    ],
  },
  {
    id: 'repelling-blast',
    name: 'Repelling Blast',
    summary: "A cantrip's hits push the target 10 feet.",
    minLevel: 2,
    prerequisite: 'Warlock level 2 and a Warlock cantrip that deals damage with an attack roll',
    isRepeatable: true,
    text: `Pick a Warlock [cantrip](rule:cantrip) that you know that uses an attack roll. Each hit with it can shove a Large or smaller creature up to 10 feet directly away from you.

${REPEATABLE_CANTRIP_RULE}`,
    choices: [createCantripChoice('Repelling Blast Cantrip', { hasAttack: true })],
  },
  {
    id: 'thirsting-blade',
    name: 'Thirsting Blade',
    summary: 'Two attacks with your pact weapon.',
    minLevel: 5,
    prerequisite: 'Warlock level 5 and Pact of the Blade',
    requirements: { invocationId: 'pact-of-the-blade' },
    text: `The [Attack](rule:attack) action gives you two attacks on your turn with your pact weapon, and only with it. This counts as Extra Attack, so it doesn't add to that feature from another class.`,
    effects: [{ op: 'set', target: 'attack.count', value: 2, attackTags: [['chosenWeapon']] }],
  },
  {
    id: 'visions-of-distant-realms',
    name: 'Visions of Distant Realms',
    summary: 'Arcane Eye, at will.',
    minLevel: 9,
    prerequisite: 'Warlock level 9',
    text: 'Cast [Arcane Eye](spell:arcane-eye) as often as you like, with no slot.',
    grantedSpells: grantAtWill('arcane-eye'),
  },
  {
    id: 'whispers-of-the-grave',
    name: 'Whispers of the Grave',
    summary: 'Speak with Dead, at will.',
    minLevel: 7,
    prerequisite: 'Warlock level 7',
    text: 'Cast [Speak with Dead](spell:speak-with-dead) as often as you like, with no slot.',
    grantedSpells: grantAtWill('speak-with-dead'),
  },
  {
    id: 'witch-sight',
    name: 'Witch Sight',
    summary: 'Truesight out to 30 feet.',
    minLevel: 15,
    prerequisite: 'Warlock level 15',
    text: 'You gain [Truesight](rule:truesight) out to 30 feet.',
    effects: [{ op: 'set', target: 'sense.truesight', value: 30 }],
  },
];

export const invocations: Invocation[] = INVOCATION_ENTRIES.map((entry) => ({ ...entry, source: 'official' }));
