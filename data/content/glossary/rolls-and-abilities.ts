import type { GlossaryEntrySource } from '@/data/content/glossary/entry-source';

export const rollsAndAbilitiesEntries: GlossaryEntrySource[] = [
  {
    id: 'ability-check',
    title: 'Ability Check',
    text: `The [D20 Test](rule:d20-test) for overcoming a challenge with one of your six abilities, or a [skill](rule:skill) tied to one.

Roll 1d20 and add that ability's modifier, plus your [Proficiency Bonus](rule:proficiency-bonus) if a skill or tool you are proficient in applies. You succeed if the total is at least the [DC](rule:difficulty-class).

| Ability | Typical use |
| --- | --- |
| Strength | Lifting, pushing, pulling, breaking |
| Dexterity | Agile, fast or silent movement |
| Constitution | Going past your body's limits |
| Intelligence | Reasoning and recall |
| Wisdom | Noticing surroundings and behavior |
| Charisma | Swaying, entertaining, deceiving |`,
  },
  {
    id: 'ability-score-and-modifier',
    title: 'Ability Score and Modifier',
    text: `Every creature has a score in Strength, Dexterity, Constitution, Intelligence, Wisdom and Charisma. Each score gives a modifier, which you add to [D20 Tests](rule:d20-test) that use the ability and wherever else a rule says.

The modifier is the score minus 10, halved and rounded down. An adventurer's scores stop at 20 unless a feature allows more, and no score passes 30.

| Score | Modifier | Score | Modifier |
| --- | --- | --- | --- |
| 1 | −5 | 16–17 | +3 |
| 2–3 | −4 | 18–19 | +4 |
| 4–5 | −3 | 20–21 | +5 |
| 6–7 | −2 | 22–23 | +6 |
| 8–9 | −1 | 24–25 | +7 |
| 10–11 | +0 | 26–27 | +8 |
| 12–13 | +1 | 28–29 | +9 |
| 14–15 | +2 | 30 | +10 |`,
  },
  {
    id: 'advantage',
    title: 'Advantage',
    text: `Roll two d20s for the [D20 Test](rule:d20-test) and keep the higher.

- **No stacking:** several sources of Advantage still mean two dice.
- **With [Disadvantage](rule:disadvantage):** they cancel and you roll one die, however many sources each has.
- **Rerolls:** an effect that rerolls or replaces the d20 changes just one of the two, your pick.`,
  },
  {
    id: 'd20-test',
    title: 'D20 Test',
    text: `An [ability check](rule:ability-check), an [attack roll](rule:attack-roll) or a [saving throw](rule:saving-throw). A rule about D20 Tests covers all three. The GM decides when one is needed.

- **Roll** 1d20, or two with [Advantage](rule:advantage) or [Disadvantage](rule:disadvantage).
- **Add** the ability modifier, your [Proficiency Bonus](rule:proficiency-bonus) if it applies, and any other bonuses or penalties.
- **Succeed** by meeting or beating the [DC](rule:difficulty-class), or the target's [Armor Class](rule:armor-class) for an attack.`,
  },
  {
    id: 'difficulty-class',
    title: 'Difficulty Class',
    text: `The Difficulty Class (DC) is the total that an [ability check](rule:ability-check) or [saving throw](rule:saving-throw) must reach. A save's DC comes from the effect or the GM. For checks, the GM has the last word, and these are typical:

| Task | DC |
| --- | --- |
| Very easy | 5 |
| Easy | 10 |
| Medium | 15 |
| Hard | 20 |
| Very hard | 25 |
| Nearly impossible | 30 |`,
    seeAlso: ['spell-save-dc'],
  },
  {
    id: 'disadvantage',
    title: 'Disadvantage',
    text: `Roll two d20s for the [D20 Test](rule:d20-test) and keep the lower.

- **No stacking:** several sources of Disadvantage still mean two dice.
- **With [Advantage](rule:advantage):** they cancel and you roll one die, however many sources each has.
- **Rerolls:** an effect that rerolls or replaces the d20 changes just one of the two, your pick.`,
  },
  {
    id: 'expertise',
    title: 'Expertise',
    text: `Expertise in a [skill](rule:skill) doubles your [Proficiency Bonus](rule:proficiency-bonus) on checks with it, unless another feature already doubles the bonus.

Each Expertise you gain goes to one skill that you are proficient in, and no skill can have it twice.`,
  },
  {
    id: 'heroic-inspiration',
    title: 'Heroic Inspiration',
    text: `A reward that a player character gets from the GM or a rule. Spend it right after rolling any die to roll that die again. The new result stands.

You can hold only one. If you gain another, pass it to a player character who has none, or lose it.`,
  },
  {
    id: 'proficiency',
    title: 'Proficiency',
    text: `Training in a [skill](rule:skill), a [saving throw](rule:saving-throw), a [weapon](rule:weapon) or a tool. It adds your [Proficiency Bonus](rule:proficiency-bonus) to [D20 Tests](rule:d20-test) that use that thing.

**Tool and skill together:** if a check uses both and you are proficient in both, you add the bonus once and roll with [Advantage](rule:advantage).`,
    seeAlso: ['expertise'],
  },
  {
    id: 'proficiency-bonus',
    title: 'Proficiency Bonus',
    text: `The number you add to [D20 Tests](rule:d20-test) that use one of your [proficiencies](rule:proficiency), and to your spell attacks and [spell save DC](rule:spell-save-dc). It follows your total character level, or a monster's [Challenge Rating](rule:challenge-rating).

| Level or CR | Bonus |
| --- | --- |
| Up to 4 | +2 |
| 5–8 | +3 |
| 9–12 | +4 |
| 13–16 | +5 |
| 17–20 | +6 |
| 21–24 | +7 |
| 25–28 | +8 |
| 29–30 | +9 |

It never counts twice in one roll or number. Rules such as [Expertise](rule:expertise) can multiply or divide it, each at most once.`,
  },
  {
    id: 'round-down',
    title: 'Round Down',
    text: 'Drop any fraction left after dividing or multiplying, even a half or more, unless the rule says to round up.',
  },
  {
    id: 'save',
    title: 'Save',
    text: 'Short for [saving throw](rule:saving-throw).',
  },
  {
    id: 'saving-throw',
    title: 'Saving Throw',
    text: `The [D20 Test](rule:d20-test) for avoiding or resisting a threat, also called a save. You normally roll one only when a rule demands it, and that rule says what success and failure mean.

- **Roll** 1d20 + the named ability's modifier, plus your [Proficiency Bonus](rule:proficiency-bonus) if you are proficient in that save. Meet or beat the [DC](rule:difficulty-class) to succeed.
- **Giving in:** you may choose to fail without a roll.
- **No such ability score:** the target fails automatically.

| Save | Typically against |
| --- | --- |
| Strength | Direct physical force |
| Dexterity | Harm you can dodge |
| Constitution | Toxic hazards |
| Intelligence | Illusions |
| Wisdom | Mental assault |
| Charisma | Threats to your identity |`,
  },
];
