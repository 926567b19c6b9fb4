import type { GlossaryEntrySource } from '@/data/content/glossary/entry-source';

export const adventuresAndObjectsEntries: GlossaryEntrySource[] = [
  {
    id: 'adventure',
    title: 'Adventure',
    text: 'A string of [encounters](rule:encounter), whose story takes shape as you play.',
  },
  {
    id: 'breaking-objects',
    title: 'Breaking Objects',
    text: `Attacks and some spells can damage an [object](rule:object), and at 0 [Hit Points](rule:hit-points) it is destroyed. The GM may let an [Attack](rule:attack) or [Utilize](rule:utilize) action break a very fragile one with no roll.

| Substance | Suggested [AC](rule:armor-class) |
| --- | --- |
| Cloth, paper, rope | 11 |
| Crystal, glass, ice | 13 |
| Wood | 15 |
| Stone | 17 |
| Iron, steel | 19 |
| Mithral | 21 |
| Adamantine | 23 |

Suggested Hit Points:

| Size | Fragile | Resilient |
| --- | --- | --- |
| Tiny (bottle, lock) | 2 (1d4) | 5 (2d4) |
| Small (chest, lute) | 3 (1d6) | 10 (3d6) |
| Medium (barrel, chandelier) | 4 (1d8) | 18 (4d8) |
| Large (cart, dining table) | 5 (1d10) | 27 (5d10) |

- **Huge and Gargantuan objects:** split them into sections of Large or smaller, each with its own Hit Points. The GM decides whether losing one brings down the whole.
- **Damage types:** objects have [Immunity](rule:immunity) to Poison and Psychic damage. The GM may rule that other types work better or worse: Bludgeoning smashes but doesn't cut, and cloth or paper may have [Vulnerability](rule:vulnerability) to Fire.
- **Big objects,** like castle walls, often have a [damage threshold](rule:damage-threshold).
- **Ability scores:** an object has none unless a rule gives it some. Without them, it makes no ability checks and fails every save.`,
  },
  {
    id: 'campaign',
    title: 'Campaign',
    text: 'A string of [adventures](rule:adventure), played one after another.',
  },
  {
    id: 'encounter',
    title: 'Encounter',
    text: "One scene of an [adventure](rule:adventure). It involves combat, exploration or social interaction (the game's three pillars), or a mix of them.",
  },
  {
    id: 'object',
    title: 'Object',
    text: "A single thing that isn't alive. Something assembled from many parts, like a building, is several objects.",
    seeAlso: ['breaking-objects'],
  },
];
