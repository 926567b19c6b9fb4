import { challenge0Beasts } from '@/data/content/creatures/beasts-cr-0';
import { challenge1Beasts } from '@/data/content/creatures/beasts-cr-1';
import { challengeOneEighthBeasts } from '@/data/content/creatures/beasts-cr-one-eighth';
import { challengeOneHalfBeasts } from '@/data/content/creatures/beasts-cr-one-half';
import { challengeOneQuarterBeasts } from '@/data/content/creatures/beasts-cr-one-quarter';
import type { Creature } from '@/types/creature';

/** Every Beast up to Challenge Rating 1, the highest rating first. */
export const beasts: Creature[] = [
  ...challenge1Beasts,
  ...challengeOneHalfBeasts,
  ...challengeOneQuarterBeasts,
  ...challengeOneEighthBeasts,
  ...challenge0Beasts,
];
