import sortBy from 'lodash/sortBy';

import { describeRequirements } from '@/rules/homebrew/describe-entry';
import type { HomebrewEntry, TaggedEntry } from '@/rules/homebrew/kinds';
import { mapStrings } from '@/rules/homebrew/traverse';
import type { Spell } from '@/types/spell';

/** The optional text properties, which are left out rather than stored empty. */
const OPTIONAL_TEXT_KEYS = ['circumstance', 'trigger', 'material', 'label', 'higherLevels', 'cantripUpgrade'];

function trimText(text: string, key: string): string | undefined {
  const trimmedText = text.trim();
  return trimmedText === '' && OPTIONAL_TEXT_KEYS.includes(key) ? undefined : trimmedText;
}

/** Drops the values of fields that the editor hides for this spell, such as materials without the Material component. */
export function dropHiddenFields(spell: Spell): Spell {
  const { v, s, m } = spell.components;
  const isCantrip = spell.level === 0;
  return {
    ...spell,
    components: m ? spell.components : { v, s, m },
    trigger: spell.castingKind === 'reaction' || spell.castingKind === 'bonus' ? spell.trigger : undefined,
    higherLevels: isCantrip ? undefined : spell.higherLevels,
    cantripUpgrade: isCantrip ? spell.cantripUpgrade : undefined,
    rolls: spell.rolls?.map((roll) =>
      isCantrip ? { ...roll, perSlotLevel: undefined } : { ...roll, cantripScaling: undefined },
    ),
  };
}

function deriveFields({ kind, entry }: TaggedEntry): HomebrewEntry {
  switch (kind) {
    case 'spell':
      return dropHiddenFields(entry);
    case 'subclass':
      return { ...entry, alwaysPrepared: sortBy(entry.alwaysPrepared, 'level') };
    case 'feat':
      return entry.requirements ? { ...entry, prerequisite: describeRequirements(entry.requirements) } : entry;
    default:
      return entry;
  }
}

/** Returns the editor's values as they are stored: text trimmed and derived fields filled. */
export function prepareEntry(taggedEntry: TaggedEntry): HomebrewEntry {
  return mapStrings(deriveFields(taggedEntry), trimText);
}
