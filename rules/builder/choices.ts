import without from 'lodash/without';

import { collectBuild } from '@/rules/progression/collect-build';
import { describeOption, type OptionDescription } from '@/rules/progression/option-description';
import { findSelectionProblem, listOptionIds } from '@/rules/progression/selection-checks';
import type { Character } from '@/types/character';
import type { Content } from '@/types/content';
import type { OpenItem, Sheet, SheetChoice } from '@/types/sheet';

export interface ChoiceOption extends OptionDescription {
  /** Above 1 only for ability increases and repeatable invocations. */
  selectedCount: number;
  /** Whether a selected option may be selected once more. */
  canSelectAgain: boolean;
  /** Why an unselected option cannot be selected. A full choice is not a reason, since a selection can be swapped. */
  unavailableReason?: string;
  /** A caution about an available option, such as a spell that another source already gives. */
  note?: string;
}

/** Returns every option of `choice`, judged against the selections stored in `character`. */
export function listChoiceOptions(
  choice: SheetChoice,
  character: Character,
  sheet: Sheet,
  content: Content,
): ChoiceOption[] {
  const build = collectBuild(character, content);
  const buildChoice = build.choices.find(({ id }) => id === choice.id);
  if (!buildChoice) return [];
  const { definition, selectedIds } = buildChoice;
  const grantsSpells = definition.kind === 'spell' && definition.use !== 'modify' && !definition.filter.from;

  return listOptionIds(build, buildChoice).map((optionId) => {
    const problem = findSelectionProblem(build, buildChoice, optionId);
    const selectedCount = selectedIds.filter((id) => id === optionId).length;
    const isAvailable = selectedCount === 0 && !problem;
    const known = grantsSpells && isAvailable ? sheet.spells.find(({ spell }) => spell.id === optionId) : undefined;
    return {
      ...describeOption(definition, optionId, build.index),
      selectedCount,
      canSelectAgain: selectedCount > 0 && !problem,
      unavailableReason: selectedCount === 0 ? problem : undefined,
      note: known && `You already have it from ${known.sourceLabel}.`,
    };
  });
}

/** Replaces the selections of the choice `choiceId`. An illegal selection is stored but never applied. */
export function applySelection(character: Character, choiceId: string, optionIds: string[]): Character {
  return { ...character, selections: { ...character.selections, [choiceId]: optionIds } };
}

function removeId(idsByKey: Record<string, string[]>, key: string, id: string): Record<string, string[]> {
  return idsByKey[key] ? { ...idsByKey, [key]: without(idsByKey[key], id) } : idsByKey;
}

/** Drops the character's reference to a missing selection, class spell or item. Other kinds need a replacement. */
export function removeMissingContent(
  character: Character,
  item: Extract<OpenItem, { kind: 'missingContent' }>,
): Character {
  const { contentKind, contentId, choiceId, classId } = item;
  if (choiceId) return { ...character, selections: removeId(character.selections, choiceId, contentId) };
  if (contentKind === 'item')
    return { ...character, items: character.items.filter(({ itemId }) => itemId !== contentId) };
  if (!classId) return character;
  return {
    ...character,
    preparedSpellIds: removeId(character.preparedSpellIds, classId, contentId),
    copiedSpellIds: removeId(character.copiedSpellIds, classId, contentId),
  };
}
