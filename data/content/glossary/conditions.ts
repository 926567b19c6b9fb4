import type { GlossaryEntrySource } from '@/data/content/glossary/entry-source';

export const conditionsEntries: GlossaryEntrySource[] = [
  {
    id: 'condition',
    title: 'Condition',
    text: `A temporary state that changes what a creature can do. Each condition says what it does, and the rule that imposed it usually says how it ends.

You either have a condition or you don't, so getting it twice adds nothing. Only [Exhaustion](rule:exhaustion) builds up.

The others are [Blinded](rule:blinded), [Charmed](rule:charmed), [Deafened](rule:deafened), [Frightened](rule:frightened), [Grappled](rule:grappled), [Incapacitated](rule:incapacitated), [Invisible](rule:invisible), [Paralyzed](rule:paralyzed), [Petrified](rule:petrified), [Poisoned](rule:poisoned), [Prone](rule:prone), [Restrained](rule:restrained), [Stunned](rule:stunned) and [Unconscious](rule:unconscious).`,
  },
  {
    id: 'blinded',
    title: 'Blinded',
    text: `While Blinded, you can't see.

- **Checks:** any [ability check](rule:ability-check) that needs sight fails automatically.
- **Your attack rolls:** [Disadvantage](rule:disadvantage).
- **Attack rolls against you:** [Advantage](rule:advantage).`,
  },
  {
    id: 'charmed',
    title: 'Charmed',
    text: `While Charmed, you are under someone's sway.

- **No harm:** the charmer is off limits to your attacks, and can't be the target of your damaging abilities or magical effects.
- **Social checks:** the charmer's [ability checks](rule:ability-check) to deal with you socially have [Advantage](rule:advantage).`,
  },
  {
    id: 'deafened',
    title: 'Deafened',
    text: 'While Deafened, you hear nothing, and any [ability check](rule:ability-check) that needs hearing fails automatically.',
  },
  {
    id: 'exhaustion',
    title: 'Exhaustion',
    text: `Exhaustion comes in levels. You gain 1 each time you receive the condition, and each takes 2 from your [D20 Tests](rule:d20-test) and 5 feet from your [Speed](rule:speed).

| Level | D20 Tests | Speed |
| --- | --- | --- |
| 1 | −2 | −5 feet |
| 2 | −4 | −10 feet |
| 3 | −6 | −15 feet |
| 4 | −8 | −20 feet |
| 5 | −10 | −25 feet |

- **Level 6:** you die.
- **Recovery:** each [Long Rest](rule:long-rest) you finish removes 1 level. At 0, the condition is gone.`,
  },
  {
    id: 'frightened',
    title: 'Frightened',
    text: `While Frightened, something has you scared.

- **With the source of your fear in line of sight:** your attack rolls and [ability checks](rule:ability-check) have [Disadvantage](rule:disadvantage).
- **Movement:** you can't choose to move nearer to that source.`,
  },
  {
    id: 'grappled',
    title: 'Grappled',
    text: `While Grappled, you are held by a grappler.

- **[Speed](rule:speed):** 0, and nothing raises it.
- **Your attack rolls:** [Disadvantage](rule:disadvantage), except against the grappler.
- **Being moved:** the grappler can carry or drag you along, paying 1 extra foot for each foot. It pays nothing extra if you are Tiny, or at least two sizes smaller than it is.

See [Grappling](rule:grappling) for how to escape.`,
  },
  {
    id: 'incapacitated',
    title: 'Incapacitated',
    text: `While Incapacitated, you can't act.

- **Actions:** no [action](rule:action), [Bonus Action](rule:bonus-action) or [Reaction](rule:reaction).
- **[Concentration](rule:concentration):** broken.
- **Speech:** none.
- **[Initiative](rule:initiative):** rolled with [Disadvantage](rule:disadvantage).`,
  },
  {
    id: 'invisible',
    title: 'Invisible',
    text: `While Invisible, you and everything you wear or carry are concealed.

- **[Initiative](rule:initiative):** rolled with [Advantage](rule:advantage).
- **Effects that need a seen target:** they don't affect you, unless their creator has some way to see you.
- **Attack rolls:** yours have Advantage, and those against you have [Disadvantage](rule:disadvantage). Neither applies against a creature that has some way to see you.`,
  },
  {
    id: 'paralyzed',
    title: 'Paralyzed',
    text: `While Paralyzed, you are also [Incapacitated](rule:incapacitated).

- **[Speed](rule:speed):** 0, and nothing raises it.
- **Strength and Dexterity saves:** fail automatically.
- **Attack rolls against you:** [Advantage](rule:advantage). A hit by an attacker within 5 feet is a [Critical Hit](rule:critical-hit).`,
  },
  {
    id: 'petrified',
    title: 'Petrified',
    text: `While Petrified, you are solid, lifeless matter, usually stone, as are the nonmagical objects you wear and carry. You weigh ten times as much, don't age and are [Incapacitated](rule:incapacitated).

- **[Speed](rule:speed):** 0, and nothing raises it.
- **Strength and Dexterity saves:** fail automatically.
- **Attack rolls against you:** [Advantage](rule:advantage).
- **Damage:** [Resistance](rule:resistance) to every type.
- **Poison:** [Immunity](rule:immunity) to the [Poisoned](rule:poisoned) condition.`,
  },
  {
    id: 'poisoned',
    title: 'Poisoned',
    text: 'While Poisoned, you roll your attacks and [ability checks](rule:ability-check) with [Disadvantage](rule:disadvantage).',
  },
  {
    id: 'prone',
    title: 'Prone',
    text: `While Prone, you are on the ground.

- **Movement:** you can only [crawl](rule:crawling) or stand up. Standing ends the condition and costs half your [Speed](rule:speed), rounded down. It is impossible at Speed 0.
- **Your attack rolls:** [Disadvantage](rule:disadvantage).
- **Attack rolls against you:** [Advantage](rule:advantage) from within 5 feet, and Disadvantage from farther away.

Dropping Prone on your turn costs no action or movement, but needs a Speed above 0.`,
  },
  {
    id: 'restrained',
    title: 'Restrained',
    text: `While Restrained, you are held fast.

- **[Speed](rule:speed):** 0, and nothing raises it.
- **Your attack rolls and Dexterity saves:** [Disadvantage](rule:disadvantage).
- **Attack rolls against you:** [Advantage](rule:advantage).`,
  },
  {
    id: 'stunned',
    title: 'Stunned',
    text: `While Stunned, you are also [Incapacitated](rule:incapacitated).

- **Strength and Dexterity saves:** fail automatically.
- **Attack rolls against you:** [Advantage](rule:advantage).`,
  },
  {
    id: 'unconscious',
    title: 'Unconscious',
    text: `While Unconscious, you notice nothing around you. You drop what you hold and are [Incapacitated](rule:incapacitated) and [Prone](rule:prone). You are still Prone when you come to.

- **[Speed](rule:speed):** 0, and nothing raises it.
- **Strength and Dexterity saves:** fail automatically.
- **Attack rolls against you:** [Advantage](rule:advantage). A hit by an attacker within 5 feet is a [Critical Hit](rule:critical-hit).`,
  },
];
