import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';

import { ABILITIES } from '@/constants/game';
import { listStartingPackages } from '@/rules/builder/equipment';
import { getBaseWeaponId } from '@/rules/proficiency-targets';
import type { Build, BuildChoice } from '@/rules/progression/build';
import { calculateScoreAt } from '@/rules/progression/prerequisites';
import { findInlineOption, hasAvailableOption, listOptionIds } from '@/rules/progression/selection-checks';
import type { Benefits } from '@/types/feature';
import type { Ability } from '@/types/game';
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

function listCarriedWeaponIds({ character, content, index }: Build): string[] {
  const items = character.draft
    ? listStartingPackages(character, content).flatMap((entry) => entry.items)
    : character.items;
  return items.flatMap(({ itemId = '' }) => {
    const item = index.items.get(itemId);
    return item?.kind === 'weapon' ? getBaseWeaponId(item) : [];
  });
}

/** Returns the ability that an option casts with or raises, if any. */
function findOptionAbility({ spellAbility, effects = [] }: Benefits = {}): Ability | undefined {
  const isRaised = (ability: Ability): boolean =>
    effects.some((effect) => effect.op === 'add' && effect.target === `ability.${ability}`);
  return spellAbility ?? ABILITIES.find(isRaised);
}

/** Returns the open Expertise choices after `choice` that accept only certain skills (Scholar). */
function listNarrowExpertiseChoices(build: Build, choice: BuildChoice): BuildChoice[] {
  return build.choices
    .slice(choice.index + 1)
    .filter(
      ({ definition, selectedIds, count }) =>
        definition.kind === 'expertise' && definition.skillIds && selectedIds.length < count,
    );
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
        const ability = findOptionAbility(findInlineOption(definition, id));
        return ability ? -calculateScoreAt(build, ability, Infinity) : 0;
      });
    case 'proficiency': {
      const neededIds = listNarrowExpertiseChoices(build, choice)
        .filter((later) => !hasAvailableOption(build, later))
        .flatMap((later) => intersection(optionIds, listOptionIds(build, later)).slice(0, 1));
      return sortBy(optionIds, rankBy(neededIds));
    }
    case 'expertise': {
      const reservedIds = listNarrowExpertiseChoices(build, choice).flatMap((later) => listOptionIds(build, later));
      return sortBy(optionIds, (id) => reservedIds.includes(id));
    }
    case 'weaponMastery':
      return sortBy(optionIds, rankBy(listCarriedWeaponIds(build)));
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
