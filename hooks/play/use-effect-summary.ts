import capitalize from 'lodash/capitalize';

import { useAppSelector } from '@/hooks/use-store';
import { getContentIndex } from '@/rules';
import { describeEffect } from '@/rules/homebrew/describe-effect';
import { selectContent } from '@/store/content';
import type { ActiveEffectDef } from '@/types/effect';

const MAX_PART_COUNT = 3;

/** Returns a function that says in one line what an active effect does: "Armor Class +5". */
export function useEffectSummary(): (activeEffect: ActiveEffectDef | undefined) => string {
  const index = getContentIndex(useAppSelector(selectContent));
  return (activeEffect) => {
    const parts = [
      ...(activeEffect?.conditions ?? []).map((conditionId) => capitalize(conditionId)),
      ...(activeEffect?.effects ?? []).map((effect) => describeEffect(effect, index)),
    ];
    return parts.length > MAX_PART_COUNT ? `${parts.slice(0, MAX_PART_COUNT).join('; ')}; and more` : parts.join('; ');
  };
}
