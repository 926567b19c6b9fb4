import capitalize from 'lodash/capitalize';

import { ABILITY_NAMES, SKILL_NAMES } from '@/constants/labels';
import type { ContentIndex } from '@/rules/content-index';
import { getSpellName } from '@/rules/homebrew/describe-benefits';
import { describeSteps } from '@/rules/homebrew/describe-formula';
import type { TaggedEntry } from '@/rules/homebrew/kinds';
import { collapseToSteps } from '@/rules/homebrew/level-steps';
import { joinNames } from '@/rules/text';
import type { Background, EquipmentPackage, Requirements, Subclass } from '@/types/character-option';

/** A label and its value. */
export type EntryFact = [string, string | undefined];

/** Returns "Level 4+, Strength or Dexterity 13+", or undefined when nothing is required. */
export function describeRequirements({ minLevel, ability, featureName }: Requirements): string | undefined {
  const abilityNames = ability?.abilities.map((id) => ABILITY_NAMES[id]) ?? [];
  const parts = [
    minLevel && `Level ${minLevel}+`,
    ability && `${joinNames(abilityNames, 'or')} ${ability.score}+`,
    featureName && `${featureName} feature`,
  ];
  return parts.filter(Boolean).join(', ') || undefined;
}

export function getItemName(itemId: string, index: ContentIndex): string {
  return index.items.get(itemId)?.name ?? 'Missing item';
}

export function describeEquipment({ items, gp }: EquipmentPackage, index: ContentIndex): string {
  const names = items.map(
    ({ itemId, quantity }) => getItemName(itemId, index) + (quantity > 1 ? ` × ${quantity}` : ''),
  );
  return [...names, `${gp} GP`].join(', ');
}

function listSubclassEntryFacts({ spellcasting, alwaysPrepared }: Subclass, index: ContentIndex): EntryFact[] {
  const spellFacts = alwaysPrepared.map(({ level, spellIds }): EntryFact => [
    `Spells from level ${level}`,
    spellIds.map((spellId) => getSpellName(spellId, index)).join(', '),
  ]);
  if (!spellcasting) return spellFacts;
  const { spellListClassId, spellAbility, cantripsByLevel, preparedByLevel } = spellcasting;
  return [
    ['One-third caster', `${capitalize(spellListClassId)} spells, cast with ${ABILITY_NAMES[spellAbility]}`],
    ['Cantrips', describeSteps(collapseToSteps(cantripsByLevel))],
    ['Prepared spells', describeSteps(collapseToSteps(preparedByLevel))],
    ...spellFacts,
  ];
}

function listBackgroundEntryFacts(background: Background, index: ContentIndex): EntryFact[] {
  const { abilityOptions, skills, featId, toolIds, startingEquipment } = background;
  const toolNames = toolIds.map((toolId) => getItemName(toolId, index));
  return [
    ['Ability scores', abilityOptions.map((ability) => ABILITY_NAMES[ability]).join(', ')],
    ['Skills', joinNames(skills.map((skillId) => SKILL_NAMES[skillId]))],
    ['Feat', featId && (index.feats.get(featId)?.name ?? 'Missing feat')],
    ['Tool', joinNames(toolNames, 'or')],
    ['Equipment', startingEquipment.map((equipment) => describeEquipment(equipment, index)).join('; or ')],
  ];
}

/** Returns the key facts of a character option. A fact whose value is empty does not apply. */
export function listEntryFacts({ kind, entry }: TaggedEntry, index: ContentIndex): EntryFact[] {
  switch (kind) {
    case 'subclass':
      return listSubclassEntryFacts(entry, index);
    case 'background':
      return listBackgroundEntryFacts(entry, index);
    case 'feat':
      return [
        ['Repeatable', entry.isRepeatable ? 'Yes' : undefined],
        ['Prerequisite', entry.prerequisite],
      ];
    case 'species':
      return [
        ['Size', joinNames(entry.size.map(capitalize), 'or')],
        ['Speed', `${entry.speed} feet`],
        ['Darkvision', entry.darkvision > 0 ? `${entry.darkvision} feet` : undefined],
      ];
    case 'spell':
      return [];
  }
}
