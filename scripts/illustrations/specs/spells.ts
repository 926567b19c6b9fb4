import type { SpecsById } from '@/scripts/illustrations/spec';
import { LEVEL_0_SPECS } from '@/scripts/illustrations/specs/level-0';
import { LEVEL_1_SPECS } from '@/scripts/illustrations/specs/level-1';
import { LEVEL_2_SPECS } from '@/scripts/illustrations/specs/level-2';
import { LEVEL_3_SPECS } from '@/scripts/illustrations/specs/level-3';
import { LEVEL_4_SPECS } from '@/scripts/illustrations/specs/level-4';
import { LEVEL_5_SPECS } from '@/scripts/illustrations/specs/level-5';
import { LEVEL_6_SPECS } from '@/scripts/illustrations/specs/level-6';
import { LEVEL_7_SPECS } from '@/scripts/illustrations/specs/level-7';
import { LEVEL_8_SPECS } from '@/scripts/illustrations/specs/level-8';
import { LEVEL_9_SPECS } from '@/scripts/illustrations/specs/level-9';

export const SPELL_SPECS: SpecsById = {
  ...LEVEL_0_SPECS,
  ...LEVEL_1_SPECS,
  ...LEVEL_2_SPECS,
  ...LEVEL_3_SPECS,
  ...LEVEL_4_SPECS,
  ...LEVEL_5_SPECS,
  ...LEVEL_6_SPECS,
  ...LEVEL_7_SPECS,
  ...LEVEL_8_SPECS,
  ...LEVEL_9_SPECS,
};
