import upperFirst from 'lodash/upperFirst';

import { SKILL_ABILITIES } from '@/constants/game';
import { ABILITY_NAMES } from '@/constants/labels';
import { findInlineOption } from '@/rules/progression/selection-checks';
import type { ContentIndex } from '@/rules/content-index';
import { describeStatBlock, summarizeForm } from '@/rules/creatures/describe-stat-block';
import { resolveStatBlock } from '@/rules/creatures/stat-block';
import { getProficiencyName } from '@/rules/proficiency-targets';
import type { ChoiceDef, ChoiceOptionDef } from '@/types/feature';
import type { Ability, ContentSource, Markdown, SkillId } from '@/types/game';
import type { Spell } from '@/types/spell';
import { formatDice } from '@/utils/format';

export interface OptionDescription {
  id: string;
  name: string;
  summary?: string;
  text?: Markdown;
  /** The kind of content that `id` names, when the option has a detail page. */
  contentKind?: 'feat' | 'subclass' | 'invocation' | 'spell' | 'item';
  isHomebrew: boolean;
}

interface ContentEntry {
  name: string;
  summary?: string;
  text?: Markdown;
  source?: ContentSource;
}

function describeEntry(
  id: string,
  contentKind: OptionDescription['contentKind'],
  entry?: ContentEntry,
): OptionDescription {
  const { name = 'Missing content', summary, text, source } = entry ?? {};
  return { id, name, summary, text, contentKind, isHomebrew: source === 'homebrew' };
}

function summarizeSpell({ level, school }: Spell): string {
  return level === 0 ? `${upperFirst(school)} cantrip` : `Level ${level} ${upperFirst(school)}`;
}

function describeInlineOption(option: ChoiceOptionDef, index: ContentIndex): OptionDescription {
  const creature = index.creatures.get(option.creatureId ?? '');
  if (!creature) return describeEntry(option.id, undefined, option);
  const statBlock = resolveStatBlock(creature);
  const entry = { name: option.name, summary: summarizeForm(statBlock), text: describeStatBlock(statBlock) };
  return describeEntry(option.id, undefined, entry);
}

export function describeOption(definition: ChoiceDef, optionId: string, index: ContentIndex): OptionDescription {
  const inlineOption = findInlineOption(definition, optionId);
  if (inlineOption) return describeInlineOption(inlineOption, index);

  switch (definition.kind) {
    case 'option':
      return describeEntry(optionId, undefined, { name: 'An earlier pick' });
    case 'proficiency':
    case 'expertise': {
      const ability = SKILL_ABILITIES[optionId.replace('skill.', '') as SkillId];
      const summary = ability && `${ABILITY_NAMES[ability]} skill`;
      return describeEntry(optionId, undefined, { name: getProficiencyName(optionId, index), summary });
    }
    case 'abilityIncrease':
      return describeEntry(optionId, undefined, { name: ABILITY_NAMES[optionId as Ability] });
    case 'feat':
      return describeEntry(optionId, 'feat', index.feats.get(optionId));
    case 'subclass':
      return describeEntry(optionId, 'subclass', index.subclasses.get(optionId));
    case 'invocation':
      return describeEntry(optionId, 'invocation', index.invocations.get(optionId));
    case 'weapon':
    case 'weaponMastery': {
      const weapon = index.items.get(optionId);
      if (weapon?.kind !== 'weapon') return describeEntry(optionId, 'item');
      const summary = `${formatDice(weapon.damage)} ${upperFirst(weapon.damageType)} · ${upperFirst(weapon.mastery)}`;
      return describeEntry(optionId, 'item', { ...weapon, summary });
    }
    case 'spell': {
      const spell = index.spells.get(optionId);
      return describeEntry(optionId, 'spell', spell && { ...spell, summary: summarizeSpell(spell) });
    }
  }
}
