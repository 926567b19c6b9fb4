import type { GlossaryEntrySource } from '@/data/content/glossary/entry-source';

export const charactersAndCreaturesEntries: GlossaryEntrySource[] = [
  {
    id: 'alignment',
    title: 'Alignment',
    text: "A rough summary of a creature's ethics and ideals. It pairs a view of order (lawful, neutral or chaotic) with a morality (good, neutral or evil), making nine alignments, such as Chaotic Good.",
  },
  {
    id: 'attitude',
    title: 'Attitude',
    text: 'How a [monster](rule:monster) regards a player character to begin with. It is [Friendly](rule:friendly), [Indifferent](rule:indifferent) or [Hostile](rule:hostile), and affects the [Influence](rule:influence) action.',
  },
  {
    id: 'challenge-rating',
    title: 'Challenge Rating',
    text: `Challenge Rating (CR) is a guide to how dangerous a [monster](rule:monster) is to four player characters.

- **CR above their level:** probably a danger.
- **CR below their level:** probably little threat.

The situation and the size of the party can change that a great deal.`,
    seeAlso: ['stat-block'],
  },
  {
    id: 'character-sheet',
    title: 'Character Sheet',
    text: 'The record of everything about your character, kept on paper or digitally.',
  },
  {
    id: 'creature',
    title: 'Creature',
    text: 'Every being in the game, [player characters](rule:player-character) included. Each has a [creature type](rule:creature-type).',
  },
  {
    id: 'creature-type',
    title: 'Creature Type',
    text: `The kind of being that a [creature](rule:creature) is. Most player characters are Humanoids. A type has no rules itself, but some rules treat types differently.

The types are Aberration, Beast, Celestial, Construct, Dragon, Elemental, Fey, Fiend, Giant, Humanoid, Monstrosity, Ooze, Plant and Undead.`,
  },
  {
    id: 'experience-points',
    title: 'Experience Points',
    text: `The GM awards Experience Points (XP) for challenges overcome and adventures completed. You reach a level when your total meets its number.

| Level | XP | Level | XP |
| --- | --- | --- | --- |
| 1 | 0 | 11 | 85,000 |
| 2 | 300 | 12 | 100,000 |
| 3 | 900 | 13 | 120,000 |
| 4 | 2,700 | 14 | 140,000 |
| 5 | 6,500 | 15 | 165,000 |
| 6 | 14,000 | 16 | 195,000 |
| 7 | 23,000 | 17 | 225,000 |
| 8 | 34,000 | 18 | 265,000 |
| 9 | 48,000 | 19 | 305,000 |
| 10 | 64,000 | 20 | 355,000 |`,
    seeAlso: ['multiclassing'],
  },
  {
    id: 'friendly',
    title: 'Friendly',
    text: 'A Friendly creature thinks well of you. Your ability checks to [influence](rule:influence) it have [Advantage](rule:advantage).',
    seeAlso: ['attitude'],
  },
  {
    id: 'hostile',
    title: 'Hostile',
    text: 'A Hostile creature thinks badly of you. Your ability checks to [influence](rule:influence) it have [Disadvantage](rule:disadvantage).',
    seeAlso: ['attitude'],
  },
  {
    id: 'indifferent',
    title: 'Indifferent',
    text: 'An Indifferent creature cares neither to help you nor to get in your way. Monsters have this [attitude](rule:attitude) by default.',
    seeAlso: ['influence'],
  },
  {
    id: 'monster',
    title: 'Monster',
    text: 'Any [creature](rule:creature) that the GM controls, kindly ones included.',
    seeAlso: ['nonplayer-character'],
  },
  {
    id: 'multiclassing',
    title: 'Multiclassing',
    text: `Whenever you gain a level, you may take it in a new class. You need 13 or more in the primary ability of that class and of every class you already have.

- **Total level** sets your [Proficiency Bonus](rule:proficiency-bonus), the [XP](rule:experience-points) for your next level and, unless the spell says otherwise, how your [cantrips](rule:cantrip) grow.
- **[Hit Points](rule:hit-points):** a new class's first level counts as a later level, not as level 1. Pool your [Hit Point Dice](rule:hit-point-dice), keeping each size separate.
- **Proficiencies:** a new class gives only some of its starting ones.
- **[Armor Class](rule:armor-class):** use one base calculation at a time.
- **Extra Attack** doesn't stack between classes, or with Thirsting Blade.

### Spells

[Prepare spells](rule:prepared-spells) for each class as if it were your only one, and cast each with its class's ability.

With Spellcasting from just one class, use that class's [spell slots](rule:spell-slots). With it from several, add up:

- Your Bard, Cleric, Druid, Sorcerer and Wizard levels.
- Half your Paladin and Ranger levels, rounded up.

The total gives these shared slots, listed from level 1 up. Slots above the level of your prepared spells can still cast those spells at a higher level.

| Total | Slots |
| --- | --- |
| 1 | 2 |
| 2 | 3 |
| 3 | 4 / 2 |
| 4 | 4 / 3 |
| 5 | 4 / 3 / 2 |
| 6 | 4 / 3 / 3 |
| 7 | 4 / 3 / 3 / 1 |
| 8 | 4 / 3 / 3 / 2 |
| 9 | 4 / 3 / 3 / 3 / 1 |
| 10 | 4 / 3 / 3 / 3 / 2 |
| 11 | 4 / 3 / 3 / 3 / 2 / 1 |
| 12 | 4 / 3 / 3 / 3 / 2 / 1 |
| 13 | 4 / 3 / 3 / 3 / 2 / 1 / 1 |
| 14 | 4 / 3 / 3 / 3 / 2 / 1 / 1 |
| 15 | 4 / 3 / 3 / 3 / 2 / 1 / 1 / 1 |
| 16 | 4 / 3 / 3 / 3 / 2 / 1 / 1 / 1 |
| 17 | 4 / 3 / 3 / 3 / 2 / 1 / 1 / 1 / 1 |
| 18 | 4 / 3 / 3 / 3 / 3 / 1 / 1 / 1 / 1 |
| 19 | 4 / 3 / 3 / 3 / 3 / 2 / 1 / 1 / 1 |
| 20 | 4 / 3 / 3 / 3 / 3 / 2 / 2 / 1 / 1 |

[Pact Magic](rule:pact-magic) slots stay separate, but either kind of slot can cast spells prepared through the other feature.`,
  },
  {
    id: 'nonplayer-character',
    title: 'Nonplayer Character',
    text: 'A nonplayer character (NPC) is a [monster](rule:monster) with a name and a personality of its own.',
  },
  {
    id: 'player-character',
    title: 'Player Character',
    text: 'A character whom one of the players runs, rather than the GM.',
    seeAlso: ['character-sheet'],
  },
  {
    id: 'size',
    title: 'Size',
    text: `Every creature and object has one of six sizes. For a creature, it sets the square space that it takes up in combat. For an object, it affects [Hit Points](rule:hit-points).

| Size | Feet per side | Grid squares |
| --- | --- | --- |
| Tiny | 2½ | 1/4 |
| Small | 5 | 1 |
| Medium | 5 | 1 |
| Large | 10 | 2 by 2 |
| Huge | 15 | 3 by 3 |
| Gargantuan | 20 | 4 by 4 |`,
    seeAlso: ['breaking-objects'],
  },
  {
    id: 'stat-block',
    title: 'Stat Block',
    text: `A [monster](rule:monster)'s game statistics, listed under its name.

- **[Size](rule:size), [creature type](rule:creature-type) and [alignment](rule:alignment).** The type may carry descriptive tags. The alignment is a suggestion for the GM.
- **[AC](rule:armor-class), [Initiative](rule:initiative) and [HP](rule:hit-points).** The Initiative modifier is followed by the Initiative score. HP are followed by the [Hit Point Dice](rule:hit-point-dice) and anything that Constitution adds. Some magically created creatures have no Initiative or Hit Dice.
- **[Speed](rule:speed),** with any special speeds.
- **Ability scores,** with their modifiers and save modifiers.
- **[Skills](rule:skill)** that it is proficient in.
- **[Resistances](rule:resistance), [Vulnerabilities](rule:vulnerability) and [Immunities](rule:immunity).** An Immunity can be to damage or to a condition.
- **Gear** that can be handed over or recovered.
- **Senses,** such as [Darkvision](rule:darkvision), and [Passive Perception](rule:passive-perception).
- **Languages** that it knows.
- **[CR](rule:challenge-rating),** then the [XP](rule:experience-points) for defeating it and its [Proficiency Bonus](rule:proficiency-bonus). Some magically created creatures have no CR.
- **Traits,** which work all the time or in set situations.
- **Actions,** beyond those [open to everyone](rule:action), then any [Bonus Action](rule:bonus-action) and [Reaction](rule:reaction) options.

### Reading an action

- **Attack:** melee or ranged, the roll's bonus, the reach or range, and the result of a hit. It has one target unless it says otherwise.
- **Saving throw:** which save, the DC, who must roll, and the results of failure and success.
- **Damage:** usually a fixed number and dice, like 4 (1d4 + 2). The GM uses one or the other.`,
    seeAlso: ['burrow-speed', 'climb-speed', 'fly-speed', 'swim-speed'],
  },
];
