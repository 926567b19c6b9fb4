import { getLevelTable } from '@/data/content/classes/builders/amounts';
import { beasts } from '@/data/content/creatures/beasts';
import type { Creature } from '@/types/creature';
import type { ChoiceDef } from '@/types/feature';

/** Returns the Druid level from which Wild Shape can take the form of `beast`. */
function getMinDruidLevel({ challengeRating = 0, speeds }: Creature): number {
  if (speeds.fly || challengeRating > 1 / 2) return 8;
  return challengeRating > 1 / 4 ? 4 : 2;
}

export const KNOWN_FORMS: ChoiceDef = {
  kind: 'option',
  id: 'druid/known-forms',
  name: 'Wild Shape Forms',
  count: getLevelTable('druid', { 2: 4, 4: 6, 8: 8 }),
  options: beasts.map((beast) => ({
    id: beast.id,
    name: beast.name,
    creatureId: beast.id,
    minLevel: getMinDruidLevel(beast),
  })),
  suggested: ['wolf', 'rat', 'riding-horse', 'spider', 'black-bear', 'crocodile', 'brown-bear', 'owl'],
};
