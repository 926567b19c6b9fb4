import difference from 'lodash/difference';

import { findChoice, formatSelections } from '@/components/choices/choice-format';
import type { ContentIndex } from '@/rules';
import type { Sheet } from '@/types/sheet';

export interface SelectionChange {
  id: string;
  name: string;
  /** The options added and those removed, a line each. */
  description: string;
}

/** Describes the selections that differ in the choices that both sheets have. */
export function listSelectionChanges(before: Sheet, after: Sheet, index: ContentIndex): SelectionChange[] {
  return after.choices.flatMap((choice) => {
    const previousIds = findChoice(before, choice.id)?.selectedIds;
    // Ability increases show as changed scores.
    if (!previousIds || choice.definition.kind === 'abilityIncrease') return [];
    const added = formatSelections({ ...choice, selectedIds: difference(choice.selectedIds, previousIds) }, index);
    const removed = formatSelections({ ...choice, selectedIds: difference(previousIds, choice.selectedIds) }, index);
    const description = [added && `Added: ${added}`, removed && `Removed: ${removed}`].filter(Boolean).join('\n');
    return description ? { id: choice.id, name: choice.definition.name, description } : [];
  });
}
