import type { GlossaryEntrySource } from '@/data/content/glossary/entry-source';

export const actionsEntries: GlossaryEntrySource[] = [
  {
    id: 'action',
    title: 'Action',
    text: `You get one action on your turn, before, after or partway through your move. Spend it on a special action from your features, or on one of these:

| Action | Use it to |
| --- | --- |
| [Attack](rule:attack) | Strike with a weapon or unarmed |
| [Dash](rule:dash) | Move farther |
| [Disengage](rule:disengage) | Move without provoking attacks |
| [Dodge](rule:dodge) | Be harder to hit |
| [Help](rule:help) | Aid an ally or give first aid |
| [Hide](rule:hide) | Get out of sight |
| [Influence](rule:influence) | Sway a monster |
| [Magic](rule:magic) | Cast a spell or use other magic |
| [Ready](rule:ready) | Wait for a trigger |
| [Search](rule:search) | Notice something |
| [Study](rule:study) | Recall or work something out |
| [Utilize](rule:utilize) | Use a nonmagical object |

To try anything else, describe it. The GM says whether it can be done and which [D20 Test](rule:d20-test) it needs, if any.`,
    seeAlso: ['bonus-action', 'reaction'],
  },
  {
    id: 'attack',
    title: 'Attack',
    text: `This action gives you one [attack roll](rule:attack-roll), made with a [weapon](rule:weapon) or an [Unarmed Strike](rule:unarmed-strike).

- **Handling weapons.** Just before or after each attack in this action, you may equip one weapon (draw it or pick it up) or unequip one (sheathe, stow or drop it). The weapon you equip needn't be the one you attack with.
- **Several attacks.** If a feature such as Extra Attack adds attacks to this action, you can spend any of your turn's movement between them.`,
  },
  {
    id: 'bonus-action',
    title: 'Bonus Action',
    text: `An extra action on your turn, on top of your [action](rule:action).

- You have one only when a rule names something that you can do as a Bonus Action.
- The limit is one per turn.
- You pick the moment in your turn, unless the rule sets one.
- If you can't take actions, you can't take a Bonus Action either.`,
  },
  {
    id: 'dash',
    title: 'Dash',
    text: `This action adds your [Speed](rule:speed), after modifiers, to your movement for this turn. At Speed 30 you can cover 60 feet. If that Speed is cut to 15 feet, you can cover 30 feet.

Each time you Dash, you may add a special speed, such as a [Fly Speed](rule:fly-speed) or [Swim Speed](rule:swim-speed), in place of your Speed.`,
  },
  {
    id: 'disengage',
    title: 'Disengage',
    text: 'After this action, you can move without provoking [Opportunity Attacks](rule:opportunity-attacks) until the current turn ends.',
  },
  {
    id: 'dodge',
    title: 'Dodge',
    text: `This action protects you until your next turn starts.

- **Attack rolls against you:** [Disadvantage](rule:disadvantage), if you can see the attacker.
- **Your Dexterity saves:** [Advantage](rule:advantage).

Both benefits end if you are [Incapacitated](rule:incapacitated) or your [Speed](rule:speed) is 0.`,
  },
  {
    id: 'help',
    title: 'Help',
    text: `This action does one of these things:

- **Assist an ability check.** Name an [ally](rule:ally) close enough to aid by word or deed, and a skill or tool you are proficient in. The ally's next check with it has [Advantage](rule:advantage). The GM decides whether you can help at all.
- **Assist an attack roll.** Distract an [enemy](rule:enemy) within 5 feet. The next attack roll that any of your allies makes against it has Advantage.
- **Give first aid.** A successful DC 10 Wisdom ([Medicine](rule:medicine)) check makes a creature at 0 Hit Points [Stable](rule:stable).

Unused Advantage expires when your next turn starts.`,
  },
  {
    id: 'hide',
    title: 'Hide',
    text: `This action is a DC 15 Dexterity ([Stealth](rule:stealth)) check to conceal yourself.

- **You need:** to be outside every enemy's line of sight, and either [Heavily Obscured](rule:heavily-obscured) or behind Three-Quarters or Total [Cover](rule:cover). You can tell whether a creature you see can see you.
- **Success:** you are [Invisible](rule:invisible) for as long as you stay hidden. Your total becomes the DC of Wisdom ([Perception](rule:perception)) checks to find you.
- **Hiding ends right after:** an enemy finds you, you make an attack roll, you cast a spell that has a Verbal [component](rule:components), or you make any sound above a whisper.`,
  },
  {
    id: 'influence',
    title: 'Influence',
    text: `This action urges a [monster](rule:monster) to do something. Say or act out how you go about it, and the GM decides how the monster feels.

- **Willing:** the request suits its desires. It complies, in its own preferred way, with no check.
- **Unwilling:** the request repels it or goes against its [alignment](rule:alignment). It refuses, with no check.
- **Hesitant:** make an ability check of the GM's choosing. Its attitude ([Friendly](rule:friendly), [Indifferent](rule:indifferent) or [Hostile](rule:hostile)) affects the roll.

The default DC is the higher of 15 and the monster's Intelligence score. On a success, it does what you asked. On a failure, the same approach can't be tried again for 24 hours, or as long as the GM says.

| Approach | Suggested check |
| --- | --- |
| Deceive one that understands you | Charisma ([Deception](rule:deception)) |
| Intimidate it | Charisma ([Intimidation](rule:intimidation)) |
| Amuse it | Charisma ([Performance](rule:performance)) |
| Persuade one that understands you | Charisma ([Persuasion](rule:persuasion)) |
| Coax a Beast or Monstrosity gently | Wisdom ([Animal Handling](rule:animal-handling)) |`,
  },
  {
    id: 'magic',
    title: 'Magic',
    text: `This action casts a spell whose [casting time](rule:casting-time) is an action, or activates a feature or magic item that calls for the Magic action.

**Castings of 1 minute or more** take your Magic action on every turn and need [Concentration](rule:concentration) throughout. Losing Concentration ruins the spell, but you keep the [spell slot](rule:spell-slots).`,
  },
  {
    id: 'reaction',
    title: 'Reaction',
    text: `A response to a trigger, which the rule that grants it describes. Every creature has one option: the [Opportunity Attack](rule:opportunity-attacks).

- **When:** on anyone's turn. On your own, it comes on top of your [action](rule:action) and [Bonus Action](rule:bonus-action). It follows its trigger at once unless its rule says otherwise, and an interrupted turn then carries on.
- **Limit:** after one Reaction, you have no other until your next turn starts.`,
  },
  {
    id: 'ready',
    title: 'Ready',
    text: `Take this action on your turn to act later, as a [Reaction](rule:reaction), before your next turn starts.

- **Name a trigger** that you can perceive, such as "when the door opens".
- **Name your response:** one action, or a move of up to your [Speed](rule:speed).
- **When it happens,** respond right after the trigger finishes, or let it pass.

### Readying a spell

Its [casting time](rule:casting-time) must be an action. You cast it now, paying its full cost, and release it with your Reaction. Holding it takes [Concentration](rule:concentration), until your next turn starts at the latest. If Concentration breaks, the spell is lost with no effect.`,
  },
  {
    id: 'search',
    title: 'Search',
    text: `This action is a Wisdom check to notice what isn't obvious.

| Looking for | Suggested skill |
| --- | --- |
| A creature's state of mind | [Insight](rule:insight) |
| An ailment or a cause of death | [Medicine](rule:medicine) |
| A concealed creature or object | [Perception](rule:perception) |
| Food or tracks | [Survival](rule:survival) |`,
  },
  {
    id: 'study',
    title: 'Study',
    text: `This action is an Intelligence check to draw an important fact from your memory, a book, a clue or some other source. The subject suggests the skill:

- **[Arcana](rule:arcana):** spells, magic items, magical traditions, eldritch symbols and the planes; Aberrations, Constructs, Elementals, Fey and Monstrosities.
- **[History](rule:history):** past events and people, wars and ancient civilizations; Giants and Humanoids.
- **[Investigation](rule:investigation):** ciphers, riddles, traps and gadgets.
- **[Nature](rule:nature):** weather, terrain and flora; Beasts, Dragons, Oozes and Plants.
- **[Religion](rule:religion):** deities, cults, rites, holy symbols and religious hierarchies; Celestials, Fiends and Undead.`,
  },
  {
    id: 'utilize',
    title: 'Utilize',
    text: `This action uses an [object](rule:object) that takes an action to use.

Most objects don't: you handle them as part of something else, like drawing a sword during the [Attack](rule:attack) action. In combat, one such interaction on your turn is free, and a second takes this action.`,
  },
];
