import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';

import { applySelection } from '@/rules/builder/choices';
import { rankOptions, rankSpells } from '@/rules/builder/option-ranking';
import { listPreparableSpells, setPreparedSpells } from '@/rules/builder/spell-preparation';
import { getContentIndex, type ContentIndex } from '@/rules/content-index';
import { applySelections } from '@/rules/progression/apply-benefits';
import type { BuildChoice } from '@/rules/progression/build';
import { collectBuild } from '@/rules/progression/collect-build';
import { describeOption } from '@/rules/progression/option-description';
import { deriveSheet } from '@/rules/sheet/derive-sheet';
import type { Character } from '@/types/character';
import type { Content } from '@/types/content';

export interface SuggestedPick {
  /** The id of the `OpenItem` that it fills. */
  id: string;
  title: string;
  sourceLabel: string;
  optionNames: string[];
}

export interface SuggestionResult {
  character: Character;
  picks: SuggestedPick[];
}

function describePick(
  { id, definition, sourceLabel }: BuildChoice,
  optionIds: string[],
  index: ContentIndex,
): SuggestedPick {
  const optionNames = Object.entries(countBy(optionIds)).map(([optionId, count]) => {
    const { name } = describeOption(definition, optionId, index);
    return definition.kind === 'abilityIncrease' ? `${name} +${count}` : name;
  });
  return { id, title: definition.name, sourceLabel, optionNames };
}

/** Among proficiency choices the narrowest goes first, so that a wider one does not take its only options. */
function findNextChoice(openChoices: BuildChoice[]): BuildChoice | undefined {
  if (openChoices[0]?.definition.kind !== 'proficiency') return openChoices[0];
  return minBy(openChoices, ({ definition }) =>
    definition.kind === 'proficiency' ? definition.targets.length : Infinity,
  );
}

/** Fills one choice at a time, since a selection can open further choices. Each choice is tried once. */
function fillChoices(character: Character, content: Content): SuggestionResult {
  const result: SuggestionResult = { character, picks: [] };
  const triedIds = new Set<string>();
  for (;;) {
    const build = collectBuild(result.character, content);
    const choice = findNextChoice(
      build.choices.filter(
        ({ id, isFixed, selectedIds, count }) => !isFixed && selectedIds.length < count && !triedIds.has(id),
      ),
    );
    if (!choice) return result;
    triedIds.add(choice.id);

    const keptCount = choice.selectedIds.length;
    applySelections(build, choice, rankOptions(build, choice));
    const addedIds = choice.selectedIds.slice(keptCount);
    if (addedIds.length === 0) continue;
    result.character = applySelection(result.character, choice.id, choice.selectedIds);
    result.picks.push(describePick(choice, addedIds, build.index));
  }
}

function fillPreparedSpells(character: Character, content: Content): SuggestionResult {
  const result: SuggestionResult = { character, picks: [] };
  const sheet = deriveSheet(character, content);
  const knownIds = sheet.spells.filter(({ status }) => status !== 'spellbook').map(({ spell }) => spell.id);
  for (const { classId, className, preparedLimit, preparedSpellIds, spellListClassIds } of sheet.spellcasting) {
    const candidates = listPreparableSpells(classId, sheet, content)
      .filter(({ isPrepared, alwaysPreparedSource }) => !isPrepared && !alwaysPreparedSource)
      .map(({ spell }) => spell);
    const suggestedIds = getContentIndex(content).classes.get(spellListClassIds[0])?.suggestedSpellIds;
    const added = rankSpells(candidates, knownIds, suggestedIds).slice(0, preparedLimit - preparedSpellIds.length);
    if (added.length === 0) continue;

    const addedIds = added.map(({ id }) => id);
    const optionNames = added.map(({ name }) => name);
    knownIds.push(...addedIds);
    result.character = setPreparedSpells(result.character, classId, [...preparedSpellIds, ...addedIds]);
    result.picks.push({ id: `prepared/${classId}`, title: 'Prepared spells', sourceLabel: className, optionNames });
  }
  return result;
}

/** Fills every open choice and prepared spell, keeping the player's legal selections. */
export function applySuggestedPicks(character: Character, content: Content): SuggestionResult {
  const choices = fillChoices(character, content);
  const spells = fillPreparedSpells(choices.character, content);
  return { character: spells.character, picks: [...choices.picks, ...spells.picks] };
}
