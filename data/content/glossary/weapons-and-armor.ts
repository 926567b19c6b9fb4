import type { GlossaryEntrySource } from '@/data/content/glossary/entry-source';

export const weaponsAndArmorEntries: GlossaryEntrySource[] = [
  {
    id: 'weapon',
    title: 'Weapon',
    text: `An [object](rule:object) in the Simple or Martial weapon category. Each is also either Melee, for targets within 5 feet, or Ranged, for those farther off.

Anyone can use any weapon, but only [proficiency](rule:proficiency) adds your [Proficiency Bonus](rule:proficiency-bonus) to the [attack roll](rule:attack-roll).`,
    seeAlso: ['weapon-mastery', 'improvised-weapons'],
  },
  {
    id: 'armor-training',
    title: 'Armor Training',
    text: `Training with a category of armor spares you these drawbacks:

- **Light, Medium or Heavy armor, untrained:** no spellcasting, and [Disadvantage](rule:disadvantage) on every [D20 Test](rule:d20-test) that involves Strength or Dexterity.
- **A Shield, untrained:** it adds nothing to your [AC](rule:armor-class).`,
  },
  {
    id: 'attunement',
    title: 'Attunement',
    text: `The bond that some magic items need before their magic works for you. Without it, you get only the item's nonmagical benefits, unless it says otherwise.

- **Attuning:** spend an uninterrupted [Short Rest](rule:short-rest) touching and focusing on that one item. It can't be the rest in which you learn its properties.
- **Limit:** three items at a time, and never two copies of the same item.
- **It ends** if you die, you stop meeting the prerequisites, another creature attunes to the item, or it spends 24 hours more than 100 feet from you.
- **Ending it by choice:** another Short Rest focused on the item, unless it is [cursed](rule:curses).`,
  },
  {
    id: 'carrying-capacity',
    title: 'Carrying Capacity',
    text: `The weight you can handle, in pounds, is your Strength score times a number set by your [size](rule:size).

| Size | Carry | Drag, lift or push |
| --- | --- | --- |
| Tiny | × 7.5 | × 15 |
| Small, Medium | × 15 | × 30 |
| Large | × 30 | × 60 |
| Huge | × 60 | × 120 |
| Gargantuan | × 120 | × 240 |

Dragging, lifting or pushing more than you can carry limits your [Speed](rule:speed) to 5 feet.`,
  },
  {
    id: 'improvised-weapons',
    title: 'Improvised Weapons',
    text: `Any object pressed into use as a weapon, such as a chair leg or a pan. A real [weapon](rule:weapon) counts too when misused: a Ranged weapon in melee, or a Melee weapon thrown without the [Thrown](rule:thrown-property) property.

- **Attack roll:** no [Proficiency Bonus](rule:proficiency-bonus).
- **Damage:** 1d4, of a type the GM finds fitting.
- **Thrown [range](rule:range-property):** 20 feet normal, 60 feet long.
- **Look-alikes:** the GM may let an object that resembles a Simple or Martial weapon use that weapon's rules, so a table leg can be a Club.`,
  },
  {
    id: 'ammunition-property',
    title: 'Ammunition (Property)',
    text: `A ranged attack with this weapon needs one piece of its kind of ammunition, and uses it up.

- **Loading it:** drawing the piece is part of the attack. A one-handed weapon needs a free hand to load.
- **After the fight:** 1 minute of searching recovers half of what you fired, rounded down. The rest is gone.`,
    seeAlso: ['range-property'],
  },
  {
    id: 'finesse-property',
    title: 'Finesse (Property)',
    text: 'Pick Strength or Dexterity when you attack with this weapon. That one modifier goes on both the [attack roll](rule:attack-roll) and the [damage roll](rule:damage-roll).',
  },
  {
    id: 'heavy-property',
    title: 'Heavy (Property)',
    text: `Your attack rolls with this weapon have [Disadvantage](rule:disadvantage) unless you have:

- **Melee weapon:** Strength 13 or higher.
- **Ranged weapon:** Dexterity 13 or higher.`,
  },
  {
    id: 'light-property',
    title: 'Light (Property)',
    text: `Attack with a Light weapon in the [Attack](rule:attack) action on your turn, and later that turn a [Bonus Action](rule:bonus-action) gives you one extra attack with a different Light weapon.

The extra attack's damage leaves out your ability modifier, unless the modifier is negative.`,
    seeAlso: ['nick-mastery'],
  },
  {
    id: 'loading-property',
    title: 'Loading (Property)',
    text: 'This weapon fires only one piece of [ammunition](rule:ammunition-property) per action, [Bonus Action](rule:bonus-action) or [Reaction](rule:reaction), however many attacks you have.',
  },
  {
    id: 'range-property',
    title: 'Range (Property)',
    text: `An [Ammunition](rule:ammunition-property) or [Thrown](rule:thrown-property) weapon lists two distances in feet, such as 20/60: its normal range and its long range.

- **Past normal range:** the attack roll has [Disadvantage](rule:disadvantage).
- **Past long range:** you can't attack.`,
  },
  {
    id: 'reach-property',
    title: 'Reach (Property)',
    text: 'Your [reach](rule:reach) is 5 feet longer for attacks with this weapon, including [Opportunity Attacks](rule:opportunity-attacks).',
  },
  {
    id: 'thrown-property',
    title: 'Thrown (Property)',
    text: `You can make a ranged attack by throwing this weapon, drawing it as part of the attack.

A thrown Melee weapon keeps the ability modifier that it uses in melee, for both attack and damage.`,
    seeAlso: ['range-property'],
  },
  {
    id: 'two-handed-property',
    title: 'Two-Handed (Property)',
    text: 'Attacking with this weapon takes both hands.',
  },
  {
    id: 'versatile-property',
    title: 'Versatile (Property)',
    text: 'This weapon works in one hand or two. A two-handed melee attack deals the larger damage listed with the property.',
  },
  {
    id: 'weapon-mastery',
    title: 'Weapon Mastery',
    text: `Every [weapon](rule:weapon) has one mastery property. You can use it only if a feature, such as Weapon Mastery, unlocks that kind of weapon for you.

| Property | In short |
| --- | --- |
| [Cleave](rule:cleave-mastery) | Attack a second creature |
| [Graze](rule:graze-mastery) | Deal some damage on a miss |
| [Nick](rule:nick-mastery) | Make the Light attack without a Bonus Action |
| [Push](rule:push-mastery) | Drive the target back |
| [Sap](rule:sap-mastery) | Hinder its next attack |
| [Slow](rule:slow-mastery) | Cut its Speed |
| [Topple](rule:topple-mastery) | Knock it down |
| [Vex](rule:vex-mastery) | Set up your next attack |`,
  },
  {
    id: 'cleave-mastery',
    title: 'Cleave (Mastery)',
    text: `Once per turn, after this weapon hits a creature with a melee attack roll, you may make another melee attack roll with it against a second creature.

- **Target:** within 5 feet of the first, and within your [reach](rule:reach).
- **Damage:** the weapon's, without your ability modifier unless that is negative.`,
    seeAlso: ['weapon-mastery'],
  },
  {
    id: 'graze-mastery',
    title: 'Graze (Mastery)',
    text: `When this weapon's attack roll misses a creature, you may still deal it damage equal to the ability modifier you attacked with.

The damage is of the weapon's type, and nothing but a higher modifier can raise it.`,
    seeAlso: ['weapon-mastery'],
  },
  {
    id: 'nick-mastery',
    title: 'Nick (Mastery)',
    text: 'The extra attack from the [Light](rule:light-property) property can be part of your [Attack](rule:attack) action, leaving your [Bonus Action](rule:bonus-action) free. You still get that extra attack only once per turn.',
    seeAlso: ['weapon-mastery'],
  },
  {
    id: 'push-mastery',
    title: 'Push (Mastery)',
    text: 'When this weapon hits a Large or smaller creature, you may drive it up to 10 feet directly away from you.',
    seeAlso: ['weapon-mastery'],
  },
  {
    id: 'sap-mastery',
    title: 'Sap (Mastery)',
    text: 'A creature hit by this weapon has [Disadvantage](rule:disadvantage) on the next attack roll it makes before your next turn starts.',
    seeAlso: ['weapon-mastery'],
  },
  {
    id: 'slow-mastery',
    title: 'Slow (Mastery)',
    text: 'When this weapon hits and damages a creature, you may take 10 feet off its [Speed](rule:speed) until your next turn starts. More hits from Slow weapons take off no more.',
    seeAlso: ['weapon-mastery'],
  },
  {
    id: 'topple-mastery',
    title: 'Topple (Mastery)',
    text: `When this weapon hits a creature, you may make it roll a Constitution save. It falls [Prone](rule:prone) on a failure.

**DC:** 8 + the ability modifier you attacked with + your [Proficiency Bonus](rule:proficiency-bonus).`,
    seeAlso: ['weapon-mastery'],
  },
  {
    id: 'vex-mastery',
    title: 'Vex (Mastery)',
    text: 'When this weapon hits and damages a creature, your next attack roll against it has [Advantage](rule:advantage), if made before your next turn ends.',
    seeAlso: ['weapon-mastery'],
  },
];
