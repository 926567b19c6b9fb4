import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { applySuggestedPicks } from '@/rules';
import { storeCharacter } from '@/store/characters';
import { selectContent } from '@/store/content';
import type { Character } from '@/types/character';
import type { OpenItem, Sheet } from '@/types/sheet';

type Picks = Pick<Character, 'selections' | 'preparedSpellIds'>;

export interface ChoiceRun {
  /** The steps taken, ending with the one on screen. Empty on the overview. */
  steps: OpenItem[];
  /** The steps taken and the open items after them. It grows when a selection opens another choice. */
  stepCount: number;
  /** The items completed during this visit, by hand or by suggestion. */
  decidedItems: OpenItem[];
  openItem: (item: OpenItem) => void;
  openNextStep: () => void;
  openPreviousStep: () => void;
  openOverview: () => void;
  suggestPicks: () => void;
  /** Present until a suggested pick is changed. */
  undoSuggestion?: () => void;
}

function getPicks({ selections, preparedSpellIds }: Character): Picks {
  return { selections, preparedSpellIds };
}

/** Every choice and preparation of `sheet`, complete or not, with the id that it has in `sheet.openItems`. */
function listAllItems({ choices, spellcasting }: Sheet): OpenItem[] {
  return [
    ...choices.map(({ id, definition }): OpenItem => ({
      id,
      kind: 'choice',
      choiceId: id,
      title: definition.name,
      detail: '',
    })),
    ...spellcasting.map(({ classId, className }): OpenItem => ({
      id: `prepared/${classId}`,
      kind: 'preparedSpells',
      classId,
      title: `Prepared ${className} spells`,
      detail: '',
    })),
  ];
}

function getSubjectId(item: OpenItem): string {
  return (item.kind === 'missingContent' && item.choiceId) || item.id;
}

export function useChoiceRun(character: Character, sheet: Sheet): ChoiceRun {
  const dispatch = useAppDispatch();
  const content = useAppSelector(selectContent);
  const [steps, setSteps] = useState<OpenItem[]>([]);
  const [visitedIds, setVisitedIds] = useState<string[]>([]);
  const [suggestion, setSuggestion] = useState<{ before: Picks; after: Picks }>();
  const remainingItems = differenceBy(sheet.openItems, steps, getSubjectId);
  const completeItems = differenceBy(listAllItems(sheet), sheet.openItems, getSubjectId);
  const canUndo = suggestion !== undefined && isEqual(suggestion.after, getPicks(character));

  function openItem(item: OpenItem): void {
    setSteps([...steps, item]);
    setVisitedIds(union(visitedIds, [getSubjectId(item)]));
  }

  function openNextStep(): void {
    // A choice inside the option just selected has an id that extends the current one, and comes first.
    const nextItem = remainingItems.find(({ id }) => id.startsWith(`${steps.at(-1)?.id}/`)) ?? remainingItems.at(0);
    if (nextItem) openItem(nextItem);
    else setSteps([]);
  }

  function suggestPicks(): void {
    const result = applySuggestedPicks(character, content);
    dispatch(storeCharacter(result.character));
    setSuggestion({ before: getPicks(character), after: getPicks(result.character) });
    setVisitedIds(
      union(
        visitedIds,
        result.picks.map(({ id }) => id),
      ),
    );
  }

  return {
    steps,
    stepCount: steps.length + remainingItems.length,
    decidedItems: completeItems.filter(({ id }) => visitedIds.includes(id)),
    openItem,
    openNextStep,
    openPreviousStep: () => setSteps(steps.slice(0, -1)),
    openOverview: () => setSteps([]),
    suggestPicks,
    undoSuggestion: canUndo ? () => dispatch(storeCharacter({ ...character, ...suggestion.before })) : undefined,
  };
}
