import upperFirst from 'lodash/upperFirst';

import { ABILITY_NAMES, FEAT_CATEGORY_NAMES } from '@/constants/labels';
import { CONTENT_KEYS, type ContentIndex } from '@/rules';
import type { Background, ClassDef, Feat, Invocation, Species, Subclass } from '@/types/character-option';
import type { OptionReference } from '@/types/routes/builder';

export type TaggedOption =
  | { kind: 'class'; entry: ClassDef }
  | { kind: 'subclass'; entry: Subclass }
  | { kind: 'species'; entry: Species }
  | { kind: 'background'; entry: Background }
  | { kind: 'feat'; entry: Feat }
  | { kind: 'invocation'; entry: Invocation };

export function findOption({ kind, optionId }: OptionReference, index: ContentIndex): TaggedOption | undefined {
  const entry = index[CONTENT_KEYS[kind]].get(optionId);
  return entry && ({ kind, entry } as TaggedOption);
}

export function getEmblemId({ kind, entry }: TaggedOption): string {
  if (kind === 'subclass') return entry.classId;
  return kind === 'feat' || kind === 'invocation' ? kind : entry.id;
}

/** "Strength", or "Str or Dex" with `isAbbreviated`. A single ability is never abbreviated. */
export function formatPrimaryAbility({ primaryAbility, primaryAbilityRule }: ClassDef, isAbbreviated = false): string {
  return primaryAbility
    .map((ability) => (isAbbreviated && primaryAbility.length > 1 ? upperFirst(ability) : ABILITY_NAMES[ability]))
    .join(primaryAbilityRule === 'all' ? ' and ' : ' or ');
}

export function formatSizes({ size }: Species): string {
  return size.map(upperFirst).join(' or ');
}

/** The facts under an option's name: "Wisdom · d8". */
export function formatOptionCaption({ kind, entry }: TaggedOption, index: ContentIndex): string {
  switch (kind) {
    case 'class':
      return `${formatPrimaryAbility(entry, true)} · d${entry.hitDie}`;
    case 'subclass':
      return `${index.classes.get(entry.classId)?.name ?? 'A'} subclass`;
    case 'species':
      return `${formatSizes(entry)} · ${entry.speed} ft.`;
    case 'background':
      return entry.abilityOptions.map(upperFirst).join(' · ');
    case 'feat':
      return `${FEAT_CATEGORY_NAMES[entry.category]} feat`;
    case 'invocation':
      return 'Eldritch Invocation';
  }
}
