import type { GlossaryEntrySource } from '@/data/content/glossary/entry-source';

export const movementEntries: GlossaryEntrySource[] = [
  {
    id: 'speed',
    title: 'Speed',
    text: `How many feet you can move on your turn. You can split the distance around your actions, and mix in [climbing](rule:climbing), [crawling](rule:crawling), [jumping](rule:jumping) and [swimming](rule:swimming).

### Special speeds

If you also have a [Burrow Speed](rule:burrow-speed), [Climb Speed](rule:climb-speed), [Fly Speed](rule:fly-speed) or [Swim Speed](rule:swim-speed), you can switch speeds mid-move. Subtract the distance you have covered from the new speed to see what is left. At 0 or less, that speed is unavailable for this move.

With Speed 30 and Fly Speed 40, walking 20 feet leaves 20 feet of flight.

### Changes

Whatever raises or lowers your Speed for a time changes each special speed equally, for just as long. Halving your Speed halves them all, and Speed 0 makes them all 0.

Armor that lists a Strength score costs you 10 feet of Speed if your score is lower.`,
    seeAlso: ['flying'],
  },
  {
    id: 'burrow-speed',
    title: 'Burrow Speed',
    text: 'A [speed](rule:speed) for tunneling through earth, sand, mud or ice. Solid rock takes a trait that specifically allows it.',
  },
  {
    id: 'climbing',
    title: 'Climbing',
    text: `Each foot you climb costs 2 feet of movement, or 3 feet in [Difficult Terrain](rule:difficult-terrain). Using a [Climb Speed](rule:climb-speed) removes the extra cost of climbing.

The GM may ask for a DC 15 Strength ([Athletics](rule:athletics)) check on a surface that is slippery or short of handholds.`,
  },
  {
    id: 'climb-speed',
    title: 'Climb Speed',
    text: 'A [speed](rule:speed) for vertical surfaces. Use it instead of your Speed, and [climbing](rule:climbing) costs no extra movement.',
  },
  {
    id: 'crawling',
    title: 'Crawling',
    text: 'Each foot you crawl costs 2 feet of movement, or 3 feet in [Difficult Terrain](rule:difficult-terrain).',
    seeAlso: ['speed', 'prone'],
  },
  {
    id: 'difficult-terrain',
    title: 'Difficult Terrain',
    text: `Each foot you move through Difficult Terrain costs 1 extra foot, so 5 feet takes 10 feet of movement. Several causes in one space cost no more than one.

It is any space with one of these, or something like it:

- Rubble, undergrowth, ice or heavy snow
- A slope of at least 20 degrees
- Liquid from shin-deep to waist-deep
- Furniture made for your size or larger
- A gap made for a creature one size smaller than you
- A creature, unless it is Tiny or your [ally](rule:ally)`,
  },
  {
    id: 'flying',
    title: 'Flying',
    text: 'Many effects let a creature fly. You [fall](rule:falling) from the air if you are [Incapacitated](rule:incapacitated) or [Prone](rule:prone), or your [Fly Speed](rule:fly-speed) drops to 0, unless you can [hover](rule:hover).',
  },
  {
    id: 'fly-speed',
    title: 'Fly Speed',
    text: 'A [speed](rule:speed) for moving through the air. It keeps you aloft until you land, [fall](rule:falling) or die.',
    seeAlso: ['flying'],
  },
  {
    id: 'high-jump',
    title: 'High Jump',
    text: `Jump up 3 + your Strength modifier in feet (never less than 0).

- **Run-up:** you need 10 feet on foot just before. From standing, the height is halved.
- **Cost:** 1 foot of movement per foot jumped.
- **Reaching up:** your arms extend half your height above you, so you can touch the jump's height + 1½ times your own.`,
  },
  {
    id: 'hover',
    title: 'Hover',
    text: 'A creature that can hover stays up when [flying](rule:flying) creatures would otherwise fall. The ability comes from a stat block, a spell or another effect.',
  },
  {
    id: 'jumping',
    title: 'Jumping',
    text: 'A jump is either a [Long Jump](rule:long-jump), for distance, or a [High Jump](rule:high-jump), for height.',
  },
  {
    id: 'long-jump',
    title: 'Long Jump',
    text: `Jump forward as many feet as your Strength score, or fewer.

- **Run-up:** you need to move 10 feet just before. From standing, the distance is halved.
- **Cost:** 1 foot of movement per foot jumped.
- **Landing in [Difficult Terrain](rule:difficult-terrain):** pass a DC 10 Dexterity ([Acrobatics](rule:acrobatics)) check or fall [Prone](rule:prone).
- **Low obstacles:** height normally doesn't matter. To clear something up to a quarter as tall as the jump is long, the GM may ask for a DC 10 Strength ([Athletics](rule:athletics)) check. On a failure, you hit it.`,
  },
  {
    id: 'occupied-space',
    title: 'Occupied Space',
    text: `A space that holds a creature, or that objects fill completely.

- **Passing through:** you can cross the space of an [ally](rule:ally), an [Incapacitated](rule:incapacitated) or Tiny creature, or one two sizes larger or smaller than you.
- **Stopping:** you can't choose to end a move in another creature's space. If your turn ends there anyway, you fall [Prone](rule:prone), unless you are Tiny or the larger of the two.`,
    seeAlso: ['unoccupied-space', 'size'],
  },
  {
    id: 'swimming',
    title: 'Swimming',
    text: `Each foot you swim costs 2 feet of movement, or 3 feet in [Difficult Terrain](rule:difficult-terrain). Using a [Swim Speed](rule:swim-speed) removes the extra cost of swimming.

The GM may ask for a DC 15 Strength ([Athletics](rule:athletics)) check to move at all in rough water.`,
  },
  {
    id: 'swim-speed',
    title: 'Swim Speed',
    text: 'A [speed](rule:speed) for water. When you use it, [swimming](rule:swimming) costs no extra movement.',
  },
  {
    id: 'teleportation',
    title: 'Teleportation',
    text: `Magic that makes you vanish and appear elsewhere at once, without crossing the space between.

- **Movement:** it costs none unless a rule says so, and never provokes [Opportunity Attacks](rule:opportunity-attacks).
- **What comes along:** everything you wear and carry. A creature you are touching stays behind, unless the effect says otherwise.
- **Blocked destination:** if a creature or solid obstacle is there, you arrive in the nearest [unoccupied space](rule:unoccupied-space) of your choice.
- **Sight:** the effect says whether you need to see where you are going.`,
  },
  {
    id: 'unoccupied-space',
    title: 'Unoccupied Space',
    text: "A space that holds no creature, and that objects don't fill completely.",
    seeAlso: ['occupied-space'],
  },
];
