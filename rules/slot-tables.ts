import { MAX_CHARACTER_LEVEL, SPELL_LEVELS } from '@/constants/game';
import { readStep } from '@/rules/amounts';
import type { CasterType } from '@/types/character-option';
import type { Sheet } from '@/types/sheet';

/** The counts of level 1 slots and up, indexed by caster level. */
const SLOTS_BY_CASTER_LEVEL = [
  [],
  [2],
  [3],
  [4, 2],
  [4, 3],
  [4, 3, 2],
  [4, 3, 3],
  [4, 3, 3, 1],
  [4, 3, 3, 2],
  [4, 3, 3, 3, 1],
  [4, 3, 3, 3, 2],
  [4, 3, 3, 3, 2, 1],
  [4, 3, 3, 3, 2, 1],
  [4, 3, 3, 3, 2, 1, 1],
  [4, 3, 3, 3, 2, 1, 1],
  [4, 3, 3, 3, 2, 1, 1, 1],
  [4, 3, 3, 3, 2, 1, 1, 1],
  [4, 3, 3, 3, 2, 1, 1, 1, 1],
  [4, 3, 3, 3, 3, 1, 1, 1, 1],
  [4, 3, 3, 3, 3, 2, 1, 1, 1],
  [4, 3, 3, 3, 3, 2, 2, 1, 1],
];

const PACT_SLOT_COUNT_STEPS = { 1: 1, 2: 2, 11: 3, 17: 4 };
const PACT_SLOT_LEVEL_STEPS = { 1: 1, 3: 2, 5: 3, 7: 4, 9: 5 };
const THIRD_CASTER_START_LEVEL = 3;

export type SlotCounts = Pick<Sheet, 'spellSlots' | 'pactSlots'>;

/** Returns slot counts indexed by spell level, 0 to 9. */
export function getSlotsForCasterLevel(casterLevel: number): number[] {
  const row = SLOTS_BY_CASTER_LEVEL[Math.min(casterLevel, MAX_CHARACTER_LEVEL)] ?? [];
  return SPELL_LEVELS.map((spellLevel) => row[spellLevel - 1] ?? 0);
}

/** Returns the caster level of a class that is the character's only one with Spellcasting. */
export function calculateSoloCasterLevel(casterType: CasterType, classLevel: number): number {
  if (casterType === 'full') return classLevel;
  if (casterType === 'half') return Math.ceil(classLevel / 2);
  if (casterType === 'third' && classLevel >= THIRD_CASTER_START_LEVEL) return Math.ceil(classLevel / 3);
  return 0;
}

/** Returns one row of a class's own slot table. */
export function getClassSlots(casterType: CasterType, classLevel: number): SlotCounts {
  const pactClassLevel = casterType === 'pact' ? classLevel : 0;
  return {
    spellSlots: getSlotsForCasterLevel(calculateSoloCasterLevel(casterType, classLevel)),
    pactSlots: {
      count: readStep(PACT_SLOT_COUNT_STEPS, pactClassLevel),
      level: readStep(PACT_SLOT_LEVEL_STEPS, pactClassLevel),
    },
  };
}

/** Returns the highest level of spell that the class can prepare. */
export function getMaxSpellLevel(casterType: CasterType, classLevel: number): number {
  const { spellSlots, pactSlots } = getClassSlots(casterType, classLevel);
  return Math.max(pactSlots.level, spellSlots.filter((count) => count > 0).length);
}
