import type { GlossaryEntrySource } from '@/data/content/glossary/entry-source';

export const combatEntries: GlossaryEntrySource[] = [
  {
    id: 'ally',
    title: 'Ally',
    text: 'A friend, a member of your party or anyone fighting on your side. The rules or the GM can also name a creature as your ally.',
    seeAlso: ['enemy'],
  },
  {
    id: 'armor-class',
    title: 'Armor Class',
    text: `Armor Class (AC) is how hard a target is to hit. An [attack roll](rule:attack-roll) must equal or beat it.

| Wearing | Base AC |
| --- | --- |
| No armor | 10 + Dexterity modifier |
| Light armor | Armor's number + Dexterity modifier |
| Medium armor | Armor's number + Dexterity modifier (at most 2) |
| Heavy armor | Armor's number |

- **One base only.** Some features and spells offer another way to work out base AC. You pick one calculation; they never combine.
- **Shield:** +2, if you have [training](rule:armor-training) with it.
- **Other bonuses,** from magic items, spells or [Cover](rule:cover), go on top of the base.`,
  },
  {
    id: 'attack-roll',
    title: 'Attack Roll',
    text: `The [D20 Test](rule:d20-test) that decides whether an attack hits. It does if the total is at least the target's [Armor Class](rule:armor-class).

| Attack | Ability modifier |
| --- | --- |
| Melee, with a weapon or [Unarmed Strike](rule:unarmed-strike) | Strength |
| Ranged, with a weapon | Dexterity |
| [Finesse](rule:finesse-property) weapon | Strength or Dexterity |
| [Spell](rule:spell-attack) | Your spellcasting ability |

- **[Proficiency Bonus](rule:proficiency-bonus):** add it for spells, Unarmed Strikes and weapons you are proficient with.
- **Natural 20:** always hits, and is a [Critical Hit](rule:critical-hit).
- **Natural 1:** always misses.
- **Unseen:** you have [Disadvantage](rule:disadvantage) against a target you can't see, and [Advantage](rule:advantage) against one that can't see you.
- **Ranged attacks up close:** Disadvantage if an enemy within 5 feet can see you and isn't [Incapacitated](rule:incapacitated).`,
  },
  {
    id: 'cover',
    title: 'Cover',
    text: `An obstacle protects a target from attacks and effects that come from its far side.

| Cover | Benefit |
| --- | --- |
| **Half:** another creature, or an object hiding at least half the target | +2 to [AC](rule:armor-class) and Dexterity saves |
| **Three-Quarters:** an object hiding at least that much | +5 to AC and Dexterity saves |
| **Total:** an object hiding all of it | No direct targeting |

Degrees of cover don't add up. Only the best one counts.`,
  },
  {
    id: 'critical-hit',
    title: 'Critical Hit',
    text: `An [attack roll](rule:attack-roll) whose d20 shows 20. It hits whatever the modifiers and the target's [AC](rule:armor-class).

**Damage:** roll every damage die of the attack twice, including extra dice such as Sneak Attack's. Total them, then add your modifiers once.`,
  },
  {
    id: 'enemy',
    title: 'Enemy',
    text: 'A creature that is fighting you or actively trying to harm you. The rules or the GM can also name a creature as your enemy.',
    seeAlso: ['ally'],
  },
  {
    id: 'grappling',
    title: 'Grappling',
    text: `Grabbing a creature, which leaves it [Grappled](rule:grappled). Characters usually do it with an [Unarmed Strike](rule:unarmed-strike), and many monsters with a special attack. These rules cover both.

**One creature per hand.** A grapple needs a free hand, or another body part that a stat block or effect allows, such as a tentacle. That part holds one creature and can't target another until the grapple ends.

A grapple ends when:

- The held creature spends its action and passes a Strength ([Athletics](rule:athletics)) or Dexterity ([Acrobatics](rule:acrobatics)) check against the escape DC.
- The grappler is [Incapacitated](rule:incapacitated).
- The two are farther apart than the grapple's range.
- The grappler lets go, which it can do at any time with no action.`,
  },
  {
    id: 'initiative',
    title: 'Initiative',
    text: `Initiative sets the order of turns in combat. When a fight starts, everyone makes a Dexterity check. Turns go from the highest total to the lowest, in the same order every round.

- **[Surprised](rule:surprise):** roll with [Disadvantage](rule:disadvantage).
- **Identical monsters** share one roll by the GM.
- **Ties:** players settle ties among their characters. The GM settles any tie that involves a monster.

**Without rolling.** The GM may use Initiative scores instead: 10 + your Dexterity modifier, +5 if you would roll with [Advantage](rule:advantage), or −5 with Disadvantage.`,
  },
  {
    id: 'knocking-out-a-creature',
    title: 'Knocking Out a Creature',
    text: `If your melee attack would drop a creature to 0 [Hit Points](rule:hit-points), you may leave it at 1 instead. It falls [Unconscious](rule:unconscious) and begins a [Short Rest](rule:short-rest).

It wakes when that rest ends, or sooner if:

- It regains any Hit Points.
- Someone spends an action on first aid and passes a DC 10 Wisdom ([Medicine](rule:medicine)) check.`,
  },
  {
    id: 'opportunity-attacks',
    title: 'Opportunity Attacks',
    text: `A [Reaction](rule:reaction) against a creature you can see as it moves out of your [reach](rule:reach).

- **Trigger:** it leaves by using one of its speeds, or its action, [Bonus Action](rule:bonus-action) or Reaction.
- **Attack:** one melee attack, with a weapon or an [Unarmed Strike](rule:unarmed-strike), just before it gets away.
- **Not provoked** by a creature that took the [Disengage](rule:disengage) action, [teleports](rule:teleportation), or is moved by something else, such as a fall or a blast.`,
  },
  {
    id: 'reach',
    title: 'Reach',
    text: 'How far your melee attacks extend. It is 5 feet, unless a rule changes it.',
    seeAlso: ['reach-property', 'opportunity-attacks'],
  },
  {
    id: 'simultaneous-effects',
    title: 'Simultaneous Effects',
    text: "When several things happen at the same moment, whoever's turn it is, player or GM, puts them in order. If two effects both trigger as your turn starts, you say which comes first.",
  },
  {
    id: 'surprise',
    title: 'Surprise',
    text: "A creature that didn't see a fight coming is surprised, and rolls [Initiative](rule:initiative) with [Disadvantage](rule:disadvantage).",
  },
  {
    id: 'target',
    title: 'Target',
    text: 'The creature or object that an [attack roll](rule:attack-roll) is aimed at, that an effect forces to make a [saving throw](rule:saving-throw), or that is picked to receive a spell or other effect.',
  },
  {
    id: 'unarmed-strike',
    title: 'Unarmed Strike',
    text: `A melee attack with your body, such as a punch, kick or headbutt, against a target within 5 feet. Pick one effect each time:

- **Damage.** Make an [attack roll](rule:attack-roll), adding your Strength modifier and [Proficiency Bonus](rule:proficiency-bonus). A hit deals 1 + your Strength modifier in Bludgeoning damage.
- **Grapple.** The target saves or is [Grappled](rule:grappled). You need a free hand.
- **Shove.** The target saves, or you either knock it [Prone](rule:prone) or push it 5 feet away.

### Grapple and Shove

- The target can be at most one size larger than you.
- It picks a Strength or a Dexterity save.
- The DC, also used to escape the grapple, is 8 + your Strength modifier + Proficiency Bonus.`,
    seeAlso: ['grappling'],
  },
  {
    id: 'weapon-attack',
    title: 'Weapon Attack',
    text: 'Any [attack roll](rule:attack-roll) that you make using a [weapon](rule:weapon).',
  },
];
