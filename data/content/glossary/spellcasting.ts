import type { GlossaryEntrySource } from '@/data/content/glossary/entry-source';

export const spellcastingEntries: GlossaryEntrySource[] = [
  {
    id: 'cantrip',
    title: 'Cantrip',
    text: 'A [spell](rule:spell) of level 0. Casting one uses no [spell slot](rule:spell-slots).',
  },
  {
    id: 'casting-time',
    title: 'Casting Time',
    text: `How long a spell takes to cast: the [Magic](rule:magic) action for most, or else a [Bonus Action](rule:bonus-action), a [Reaction](rule:reaction), or 1 minute or more.

- **One slot per turn.** You can spend only one [spell slot](rule:spell-slots) on casting in a turn, whichever actions you use.
- **Triggers.** Reaction spells, and some Bonus Action spells, are cast in response to a trigger that the spell names.
- **1 minute or more.** This includes [Rituals](rule:ritual). Take the Magic action on each of your turns and keep [Concentration](rule:concentration). If it breaks, the spell fails and must be started over, but no slot is spent.`,
  },
  {
    id: 'components',
    title: 'Components',
    text: `What you must physically supply to cast a spell. If any one is missing, you can't cast it.

- **Verbal (V):** magic words, at normal speaking volume. A gag or magical silence prevents them.
- **Somatic (S):** gestures, with at least one hand.
- **Material (M):** the listed items, which you need a free hand to reach. The hand that gestures will do. They are used up only if the spell says so.

### Replacing materials

Materials that have no listed cost and aren't consumed can be replaced by:

- A Component Pouch, with a free hand to reach into it.
- A [Spellcasting Focus](rule:spellcasting-focus), if one of your features allows it.`,
  },
  {
    id: 'concentration',
    title: 'Concentration',
    text: `Some spells and effects last only while their creator concentrates, up to any maximum that they state, such as 1 minute or 1 hour. You can stop at any time, with no action, and the effect ends.

Concentration breaks when:

- **You start another.** Beginning to cast a Concentration spell, or activating any other Concentration effect, ends the first at once.
- **You take damage and fail a Constitution save.** The DC is half the damage, rounded down, but at least 10 and at most 30.
- **You are [Incapacitated](rule:incapacitated) or die.**`,
  },
  {
    id: 'curses',
    title: 'Curses',
    text: "Creatures and objects can be cursed, and each curse's source says what it does. [Remove Curse](spell:remove-curse), [Greater Restoration](spell:greater-restoration) and other magic that says it ends curses can lift one.",
  },
  {
    id: 'illusions',
    title: 'Illusions',
    text: `The effect that makes a magical illusion says what it does, and which senses or parts of the mind it fools.

An illusion that occupies space has no substance or weight. Unless its effect says otherwise, it still seems to respond to its surroundings: an image has a shadow and a reflection and stirs in the wind, and a sound echoes where a real one would.`,
  },
  {
    id: 'magical-effect',
    title: 'Magical Effect',
    text: 'Anything produced by a [spell](rule:spell), by a magic item, or by a phenomenon that the rules call magical.',
  },
  {
    id: 'pact-magic',
    title: 'Pact Magic',
    text: `The Warlock's way of casting, which uses Charisma.

- **Slots:** all your Pact Magic [slots](rule:spell-slots) are the same level, from 1 to 5 as your Warlock level rises. A lower-level spell cast with one takes that level.
- **Recovery:** a [Short Rest](rule:short-rest) or [Long Rest](rule:long-rest) restores them all.
- **[Multiclassing](rule:multiclassing):** these slots stay separate from those of the Spellcasting feature, but either kind can cast the spells you have prepared through the other.`,
  },
  {
    id: 'possession',
    title: 'Possession',
    text: 'A creature or entity can take control of another creature, in the way that the possessing effect describes. [Protection from Evil and Good](spell:protection-from-evil-and-good) can prevent it, and [Dispel Evil and Good](spell:dispel-evil-and-good) can end it.',
  },
  {
    id: 'prepared-spells',
    title: 'Prepared Spells',
    text: `You can cast a spell only if you have it prepared, or a magic item supplies it. Your class sets how many level 1+ spells you prepare, and when you can swap them.

| Class | Swap |
| --- | --- |
| Cleric, Druid, Wizard | Any number, after a [Long Rest](rule:long-rest) |
| Paladin, Ranger | One, after a Long Rest |
| Bard, Sorcerer, Warlock | One, on gaining a level |

**Always-prepared spells** from your features don't count toward the limit.`,
    seeAlso: ['multiclassing', 'ritual'],
  },
  {
    id: 'ritual',
    title: 'Ritual',
    text: `A [prepared spell](rule:prepared-spells) with the Ritual tag can be cast normally or as a Ritual. As a Ritual, it:

- Adds 10 minutes to the [casting time](rule:casting-time).
- Uses no [spell slot](rule:spell-slots), and so can't be cast at a higher level.`,
  },
  {
    id: 'schools-of-magic',
    title: 'Schools of Magic',
    text: `Every [spell](rule:spell) belongs to one of eight schools. A school has no rules itself, but some rules refer to it.

| School | Its spells tend to |
| --- | --- |
| Abjuration | Ward off or undo harm |
| Conjuration | Transport things and creatures |
| Divination | Uncover information |
| Enchantment | Sway minds |
| Evocation | Unleash energy, often to destroy |
| Illusion | Fool the senses or the mind |
| Necromancy | Work on life and death |
| Transmutation | Change things and creatures |`,
  },
  {
    id: 'shape-shifting',
    title: 'Shape-Shifting',
    text: `An effect that changes your form, like Wild Shape or [Polymorph](spell:polymorph), spells out what happens to you.

- [Conditions](rule:condition), spells, [curses](rule:curses) and other ongoing effects follow you between forms, unless it says otherwise.
- Dying returns you to your true form.`,
  },
  {
    id: 'spell',
    title: 'Spell',
    text: `A [magical effect](rule:magical-effect) with a level from 0 to 9, a [school](rule:schools-of-magic), a [casting time](rule:casting-time), a range, [components](rule:components) and a duration. A spell of level 1 or higher normally costs a [spell slot](rule:spell-slots).

- **Armor:** you can't cast in armor that you lack [training](rule:armor-training) with.
- **Range:** how far away the effect can start. An effect that can move may then go beyond it, unless the spell says otherwise.
- **Targets:** you need a clear path, so nothing behind Total [Cover](rule:cover). You can pick yourself, unless the spell needs a [Hostile](rule:hostile) creature or someone else. A target doesn't notice a spell with no perceptible effect.
- **Invalid targets:** nothing happens to them, and the slot is still spent. If a successful save would negate the spell, such a target seems to have made that save. Otherwise, you can tell that the spell did nothing.
- **Ending early:** you can dismiss your own spell that lasts a set time, with no action, unless you are [Incapacitated](rule:incapacitated). Others last while you keep [Concentration](rule:concentration), or are instantaneous.
- **Overlap:** different spells combine. Castings of the same spell don't: the strongest applies, or the latest if they are equal.
- **Identifying one:** the [Study](rule:study) action and a DC 15 Intelligence ([Arcana](rule:arcana)) check name an ongoing spell from its observable effects.`,
    seeAlso: ['prepared-spells', 'spell-save-dc', 'spell-attack-modifier'],
  },
  {
    id: 'spell-attack',
    title: 'Spell Attack',
    text: 'An [attack roll](rule:attack-roll) that a spell or other [magical effect](rule:magical-effect) calls for. For your own spells, add your [spell attack modifier](rule:spell-attack-modifier).',
  },
  {
    id: 'spell-attack-modifier',
    title: 'Spell Attack Modifier',
    text: `What you add to the d20 for a [spell attack](rule:spell-attack):

**Spellcasting ability modifier + [Proficiency Bonus](rule:proficiency-bonus)**

The feature that lets you cast the spell names the ability.`,
    seeAlso: ['spell-save-dc'],
  },
  {
    id: 'spell-save-dc',
    title: 'Spell Save DC',
    text: `The total that a [saving throw](rule:saving-throw) against your spell must reach:

**8 + spellcasting ability modifier + [Proficiency Bonus](rule:proficiency-bonus)**

The feature that lets you cast the spell names the ability.`,
    seeAlso: ['spell-attack-modifier'],
  },
  {
    id: 'spell-slots',
    title: 'Spell Slots',
    text: `Slots limit how many level 1+ spells you can cast between rests. Your class and level set how many you have of each spell level.

- **Casting** spends one slot of the spell's level or higher. You can spend only one on casting per turn.
- **A higher slot** raises the spell to that level for the casting. Some spells grow stronger, as their text says.
- **Recovery:** a [Long Rest](rule:long-rest) restores every slot.
- **No slot needed:** [cantrips](rule:cantrip), [Rituals](rule:ritual), and the castings that some features and magic items provide.`,
    seeAlso: ['multiclassing', 'pact-magic'],
  },
  {
    id: 'spellcasting-focus',
    title: 'Spellcasting Focus',
    text: `An object that stands in for a spell's Material [components](rule:components), as long as they have no listed cost and aren't consumed.

You need a feature that allows it, and your class says which kinds you can use. Hold the focus to use it, unless its description says otherwise.`,
  },
];
