import sortBy from 'lodash/sortBy';

import { listStartingPackages } from '@/rules/builder/equipment';
import type { Build, BuildChoice } from '@/rules/progression/build';
import { calculateScoreAt } from '@/rules/progression/prerequisites';
import { findInlineOption, listOptionIds } from '@/rules/progression/selection-checks';
import type { Spell } from '@/types/spell';

/** Returns a sort key that puts `preferredIds` first, in their order. */
function rankBy(preferredIds: readonly string[] = []): (id: string) => number {
  return (id) => (preferredIds.includes(id) ? preferredIds.indexOf(id) : preferredIds.length);
}

/** Orders spells that are not yet known first, then the suggested ones, then the rest from the highest level down. */
export function rankSpells(spells: Spell[], knownIds: string[], suggestedIds?: string[]): Spell[] {
  const getRank = rankBy(suggestedIds);
  return sortBy(spells, [({ id }) => knownIds.includes(id), ({ id }) => getRank(id), ({ level }) => -level]);
}

function listCarriedItemIds({ character, content }: Build): string[] {
  const items = character.draft
    ? listStartingPackages(character, content).flatMap((entry) => entry.items)
    : character.items;
  return items.flatMap(({ itemId }) => itemId ?? []);
}

/** Returns the options of `choice`, best first. An option that may be selected twice appears twice. */
export function rankOptions(build: Build, choice: BuildChoice): string[] {
  const { definition } = choice;
  const optionIds = sortBy(listOptionIds(build, choice), rankBy(definition.suggested));

  switch (definition.kind) {
    case 'abilityIncrease': {
      const classId = build.character.levels[choice.characterLevel - 1]?.classId;
      const abilities = sortBy(optionIds, rankBy(build.index.classes.get(classId)?.suggestedAbilityOrder));
      return abilities.flatMap((ability) => Array<string>(definition.maxPerAbility).fill(ability));
    }
    case 'option':
      return sortBy(optionIds, (id) => {
        const ability = findInlineOption(definition, id)?.spellAbility;
        return ability ? -calculateScoreAt(build, ability, Infinity) : 0;
      });
    case 'weaponMastery':
      return sortBy(optionIds, rankBy(listCarriedItemIds(build)));
    case 'spell': {
      const knownIds = definition.use === 'modify' ? [] : build.spellGrants.map((grant) => grant.definition.spellId);
      const spells = optionIds.flatMap((id) => build.index.spells.get(id) ?? []);
      const suggestedIds = definition.suggested ?? build.index.classes.get(choice.classId ?? '')?.suggestedSpellIds;
      return rankSpells(spells, knownIds, suggestedIds).map(({ id }) => id);
    }
    default:
      return optionIds;
  }
}
