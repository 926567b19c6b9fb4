import type { GlossaryEntrySource } from '@/data/content/glossary/entry-source';

export const damageAndHealingEntries: GlossaryEntrySource[] = [
  {
    id: 'bloodied',
    title: 'Bloodied',
    text: 'A creature with no more than half its [Hit Points](rule:hit-points) left is Bloodied. That does nothing by itself, but other rules can depend on it.',
  },
  {
    id: 'damage',
    title: 'Damage',
    text: `Harm that takes [Hit Points](rule:hit-points) from a creature or an object.

Changes to damage apply in this order: bonuses, penalties and multipliers first, then [Resistance](rule:resistance), then [Vulnerability](rule:vulnerability).`,
    seeAlso: ['damage-roll', 'damage-types'],
  },
  {
    id: 'damage-roll',
    title: 'Damage Roll',
    text: `Roll the damage dice of the weapon, spell or ability, and apply any modifiers. Penalties can bring the result to 0, but no lower.

- **Weapons:** add the ability modifier that you used for the [attack roll](rule:attack-roll). Fixed damage, like a Blowgun's, gets no modifier unless a rule says so.
- **Spells:** add only what the spell says.
- **[Critical Hit](rule:critical-hit):** roll the dice twice.
- **Several targets saving at once:** one roll covers them all.
- **Half damage:** half of what a failed save would take, rounded down.`,
  },
  {
    id: 'damage-threshold',
    title: 'Damage Threshold',
    text: `A creature or object with a damage threshold has [Immunity](rule:immunity) to any single attack or effect that deals less than that number. Damage that meets or beats the threshold is taken in full.

With a threshold of 10, a hit for 9 does nothing, and a hit for 11 deals all 11.`,
  },
  {
    id: 'damage-types',
    title: 'Damage Types',
    text: `All damage has a type. The type does nothing by itself, but rules such as [Resistance](rule:resistance) depend on it.

| Type | Typical sources |
| --- | --- |
| Acid | Corrosives, digestive juices |
| Bludgeoning | Blunt blows, crushing, falls |
| Cold | Icy blasts, freezing water |
| Fire | Flames, extreme heat |
| Force | Raw magical energy |
| Lightning | Electricity |
| Necrotic | Energy that drains life |
| Piercing | Fangs, sharp points |
| Poison | Venom, toxic gas |
| Psychic | Energy that tears at the mind |
| Radiant | Holy power, searing radiation |
| Slashing | Claws, cutting edges |
| Thunder | Concussive sound |`,
  },
  {
    id: 'dead',
    title: 'Dead',
    text: `A dead creature has no [Hit Points](rule:hit-points) and can't regain any until magic such as [Revivify](spell:revivify) or [Raise Dead](spell:raise-dead) revives it. That magic calls its spirit back from the Outer Planes. The spirit knows who is casting, and may refuse.

### Coming back

- **Hit Points:** set by the reviving effect.
- **Lingering effects:** unless stated otherwise, the [conditions](rule:condition), [curses](rule:curses) and magical contagions it died with return if their durations haven't run out.
- **[Exhaustion](rule:exhaustion):** 1 level lower than at death, if it had any.
- **[Attunement](rule:attunement):** lost for every magic item.`,
    seeAlso: ['death-saving-throw'],
  },
  {
    id: 'death-saving-throw',
    title: 'Death Saving Throw',
    text: `A player character who starts a turn at 0 [Hit Points](rule:hit-points) makes this save, also called a Death Save. Roll 1d20, with no ability modifier.

| Roll | Result |
| --- | --- |
| 1 | Two failures |
| 2–9 | One failure |
| 10–19 | One success |
| 20 | Regain 1 Hit Point |

- **Three successes:** you are [Stable](rule:stable).
- **Three failures:** you [die](rule:dead).
- **Counting:** they needn't come in a row. Both counts reset when you become Stable or regain any Hit Points.
- **Damage at 0 Hit Points:** one failure, or two from a [Critical Hit](rule:critical-hit). Damage of at least your Hit Point maximum kills you.`,
  },
  {
    id: 'healing',
    title: 'Healing',
    text: `Regaining [Hit Points](rule:hit-points), whether from a spell like [Cure Wounds](spell:cure-wounds), a potion, a [Short Rest](rule:short-rest) or a [Long Rest](rule:long-rest).

Add the amount to your current Hit Points. Anything beyond your maximum is wasted.`,
  },
  {
    id: 'hit-point-dice',
    title: 'Hit Point Dice',
    text: `Called Hit Dice for short. You have one per level, of the size that the level's class gives, and they help set your [Hit Point](rule:hit-points) maximum. Most monsters have them too.

- **Spend them** in a [Short Rest](rule:short-rest): each heals its roll + your Constitution modifier (at least 1).
- **Regain them** all with a [Long Rest](rule:long-rest).`,
  },
  {
    id: 'hit-points',
    title: 'Hit Points',
    text: `Hit Points (HP) measure how much harm a creature or object can take. [Damage](rule:damage) lowers them and [healing](rule:healing) raises them, always between 0 and your Hit Point maximum. Losing them doesn't hinder you until you reach 0.

### Your maximum

- **Character level 1:** the highest number on your [Hit Die](rule:hit-point-dice) + your Constitution modifier.
- **Each later level:** a roll of that class's Hit Die + your Constitution modifier (at least 1). Instead of rolling, you may take 4 for a d6, 5 for a d8, 6 for a d10 or 7 for a d12.
- **When your Constitution modifier rises by 1:** add 1 for every level you have.

### At 0 Hit Points

- You are [Unconscious](rule:unconscious) until you regain any, and you make [Death Saving Throws](rule:death-saving-throw).
- You [die](rule:dead) at once if the damage left over is at least your maximum.
- A monster dies, unless the GM treats it like a character.

A creature also dies if its maximum drops to 0.`,
    seeAlso: ['breaking-objects', 'temporary-hit-points', 'bloodied'],
  },
  {
    id: 'immunity',
    title: 'Immunity',
    text: 'A [damage type](rule:damage-types) or [condition](rule:condition) that you have Immunity to has no effect on you at all.',
    seeAlso: ['resistance', 'vulnerability'],
  },
  {
    id: 'resistance',
    title: 'Resistance',
    text: `You take half damage, rounded down, from a [damage type](rule:damage-types) that you have Resistance to.

- It halves a given instance of damage only once, however many sources you have.
- It applies after bonuses, penalties and multipliers, and before [Vulnerability](rule:vulnerability).`,
  },
  {
    id: 'stable',
    title: 'Stable',
    text: `A Stable creature is at 0 [Hit Points](rule:hit-points) and still [Unconscious](rule:unconscious), but makes no [Death Saving Throws](rule:death-saving-throw).

- **Becoming Stable:** three successful Death Saves, or someone's [Help](rule:help) action and a successful DC 10 Wisdom ([Medicine](rule:medicine)) check.
- **Taking damage** ends it, and the Death Saves start again.
- **Without healing,** the creature regains 1 Hit Point in 1d4 hours.`,
  },
  {
    id: 'temporary-hit-points',
    title: 'Temporary Hit Points',
    text: `A buffer that some effects grant. Damage comes out of your Temporary Hit Points first, and the rest out of your [Hit Points](rule:hit-points).

- **Duration:** until they are used up or you finish a [Long Rest](rule:long-rest).
- **No stacking:** when you get more, keep either the old amount or the new.
- **Not [healing](rule:healing):** you can gain them at full health, healing never refills them, and they don't wake you at 0 Hit Points.`,
  },
  {
    id: 'vulnerability',
    title: 'Vulnerability',
    text: `You take double damage from a [damage type](rule:damage-types) that you have Vulnerability to.

- It doubles a given instance of damage only once, however many sources you have.
- It applies last, after other adjustments and [Resistance](rule:resistance).`,
  },
];
