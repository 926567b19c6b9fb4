import sortBy from 'lodash/sortBy';

import { describeRequirements } from '@/rules/homebrew/describe-entry';
import type { HomebrewEntry, TaggedEntry } from '@/rules/homebrew/kinds';
import { mapStrings } from '@/rules/homebrew/traverse';
import type { Spell } from '@/types/spell';

/** Drops the values of fields that the editor hides for this spell, such as materials without the Material component. */
function dropHiddenFields(spell: Spell): Spell {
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
      return {
        ...entry,
        features: sortBy(entry.features, 'level'),
        alwaysPrepared: sortBy(entry.alwaysPrepared, 'level'),
      };
    case 'species':
      return { ...entry, traits: sortBy(entry.traits, 'level') };
    case 'feat':
      return entry.requirements ? { ...entry, prerequisite: describeRequirements(entry.requirements) } : entry;
    case 'background':
      return entry;
  }
}

/** Returns the editor's values as they are stored: text trimmed, features in level order, derived fields filled. */
export function prepareEntry(taggedEntry: TaggedEntry): HomebrewEntry {
  return mapStrings(deriveFields(taggedEntry), (value) => value.trim());
}
