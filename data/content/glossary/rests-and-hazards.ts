import type { GlossaryEntrySource } from '@/data/content/glossary/entry-source';

export const restsAndHazardsEntries: GlossaryEntrySource[] = [
  {
    id: 'short-rest',
    title: 'Short Rest',
    text: `A break of 1 hour, with nothing harder than eating, talking, reading or keeping watch. You need at least 1 [Hit Point](rule:hit-points) to begin.

### When you finish

- **Spend [Hit Point Dice](rule:hit-point-dice),** if you like. Each heals its roll + your Constitution modifier (at least 1). You can decide on the next die after seeing each roll.
- **Features** that recharge on a Short Rest do so, as they describe.

### Interruptions

The rest stops, and gives nothing, if you roll [Initiative](rule:initiative), take damage or cast any spell but a [cantrip](rule:cantrip).`,
    seeAlso: ['long-rest'],
  },
  {
    id: 'long-rest',
    title: 'Long Rest',
    text: `At least 8 hours of downtime: 6 hours or more asleep ([Unconscious](rule:unconscious)), and at most 2 hours of light activity like eating, talking, reading or keeping watch.

You need at least 1 [Hit Point](rule:hit-points) to begin, and 16 hours must have passed since you finished your last Long Rest.

### When you finish

- All your Hit Points and [Hit Point Dice](rule:hit-point-dice) come back.
- A reduced Hit Point maximum and reduced ability scores return to normal.
- [Exhaustion](rule:exhaustion) drops by 1 level.
- Features that recharge on a Long Rest do so, as they describe.

### Interruptions

The rest stops if you roll [Initiative](rule:initiative), take damage, cast any spell but a [cantrip](rule:cantrip), or spend 1 hour walking or otherwise exerting yourself.

- If you had rested 1 hour or more by then, you get the benefits of a [Short Rest](rule:short-rest).
- You can resume right away. Each interruption adds 1 hour to the rest.`,
    seeAlso: ['spell-slots', 'temporary-hit-points'],
  },
  {
    id: 'limited-use-features',
    title: 'Limited-Use Features',
    text: `Many features have a set number of uses, dice or points. Once those are spent, the feature is unavailable until it recharges.

Each feature says how many you have and what restores them: usually a [Long Rest](rule:long-rest), or a [Short Rest](rule:short-rest) as well. Some return only part of their uses on a Short Rest.`,
    seeAlso: ['per-day'],
  },
  {
    id: 'per-day',
    title: 'Per Day',
    text: 'Something usable a number of times per day comes back, once its uses run out, only when you finish a [Long Rest](rule:long-rest).',
  },
  {
    id: 'hazard',
    title: 'Hazard',
    text: 'A danger from the environment, such as [burning](rule:burning), [dehydration](rule:dehydration), [falling](rule:falling), [malnutrition](rule:malnutrition) or [suffocation](rule:suffocation).',
  },
  {
    id: 'burning',
    title: 'Burning',
    text: `A creature or object on fire takes 1d4 Fire damage as each of its turns starts.

The fire ends when it is doused, submerged or smothered. You can also put yourself out by spending an action to drop [Prone](rule:prone) and roll.`,
    seeAlso: ['hazard'],
  },
  {
    id: 'dehydration',
    title: 'Dehydration',
    text: `Drink less than half the water you need in a day, and you gain 1 [Exhaustion](rule:exhaustion) level when the day ends. Those levels can't be removed until you drink a full day's amount.

| Size | Gallons per day |
| --- | --- |
| Tiny | 1/4 |
| Small, Medium | 1 |
| Large | 4 |
| Huge | 16 |
| Gargantuan | 64 |`,
    seeAlso: ['hazard'],
  },
  {
    id: 'falling',
    title: 'Falling',
    text: `Landing deals 1d6 Bludgeoning damage per 10 feet fallen, up to 20d6. You end up [Prone](rule:prone) unless you take no damage.

**Into water or another liquid:** as a [Reaction](rule:reaction), you can try a DC 15 Strength ([Athletics](rule:athletics)) or Dexterity ([Acrobatics](rule:acrobatics)) check to enter head or feet first. Success halves the damage.`,
    seeAlso: ['hazard'],
  },
  {
    id: 'malnutrition',
    title: 'Malnutrition',
    text: `Too little food causes [Exhaustion](rule:exhaustion), which can't be removed until you eat a full day's amount.

- **Some food, but under half a day's need:** pass a DC 10 Constitution save or gain 1 level when the day ends.
- **No food for 5 days:** gain 1 level, with no save, at the end of the fifth day and of every further day without food.

| Size | Pounds per day |
| --- | --- |
| Tiny | 1/4 |
| Small, Medium | 1 |
| Large | 4 |
| Huge | 16 |
| Gargantuan | 64 |`,
    seeAlso: ['hazard'],
  },
  {
    id: 'suffocation',
    title: 'Suffocation',
    text: `You can hold your breath for 1 + your Constitution modifier in minutes, and always at least 30 seconds.

Once out of breath, or while choking, you gain 1 [Exhaustion](rule:exhaustion) level as each of your turns ends. All of those levels go as soon as you can breathe.`,
    seeAlso: ['hazard'],
  },
];
