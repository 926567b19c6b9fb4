import without from 'lodash/without';

import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { applySelection, type ChoiceOption, listChoiceOptions } from '@/rules';
import { selectContent } from '@/store/content';
import { showToast } from '@/store/overlays';
import type { Character } from '@/types/character';
import type { PickStatus } from '@/types/routes/builder';
import type { Sheet, SheetChoice } from '@/types/sheet';

interface ChoiceOptionsInput {
  character: Character;
  sheet: Sheet;
  choice: SheetChoice;
  onChange: (character: Character) => void;
}

export interface ChoiceOptions {
  options: ChoiceOption[];
  getPickStatus: (option: ChoiceOption) => PickStatus;
  /** Replaces the selection of a choice of one, and otherwise adds to it while there is room. */
  addOption: (optionId: string) => void;
  toggleOption: (optionId: string) => void;
}

export function useChoiceOptions({ character, sheet, choice, onChange }: ChoiceOptionsInput): ChoiceOptions {
  const dispatch = useAppDispatch();
  const content = useAppSelector(selectContent);
  const { count, selectedIds } = choice;
  const isFull = count > 1 && selectedIds.length >= count;
  const fullReason = isFull ? `You have chosen all ${count}. Remove one first.` : undefined;
  const setSelection = (optionIds: string[]): void => onChange(applySelection(character, choice.id, optionIds));

  function addOption(optionId: string): void {
    if (fullReason) dispatch(showToast(fullReason));
    else setSelection(count === 1 ? [optionId] : [...selectedIds, optionId]);
  }

  function toggleOption(optionId: string): void {
    if (!selectedIds.includes(optionId)) addOption(optionId);
    else if (count > 1) setSelection(without(selectedIds, optionId));
  }

  function getPickStatus({ selectedCount, unavailableReason }: ChoiceOption): PickStatus {
    return selectedCount > 0
      ? { isPicked: true }
      : { isPicked: false, unavailableReason: unavailableReason ?? fullReason };
  }

  return { options: listChoiceOptions(choice, character, sheet, content), getPickStatus, addOption, toggleOption };
}
