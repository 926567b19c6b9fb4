import capitalize from 'lodash/capitalize';

import type { IconName } from '@/components/ui/icon';
import { FEAT_CATEGORY_NAMES } from '@/constants/labels';
import type { TaggedEntry } from '@/rules/homebrew/kinds';
import type { HomebrewKind } from '@/types/record';
import { formatLevelAndSchool } from '@/utils/spell-format';

export const KIND_LABELS: Record<HomebrewKind, { name: string; plural: string; icon: IconName; offer: string }> = {
  spell: { name: 'Spell', plural: 'Spells', icon: 'creation', offer: 'With dice, scaling and its own picture' },
  subclass: {
    name: 'Subclass',
    plural: 'Subclasses',
    icon: 'sword-cross',
    offer: 'Features by level, dice pools and spellcasting',
  },
  background: {
    name: 'Background',
    plural: 'Backgrounds',
    icon: 'script-text-outline',
    offer: 'Abilities, skills, a feat and gear',
  },
  feat: { name: 'Feat', plural: 'Feats', icon: 'medal-outline', offer: 'Bonuses that add themselves up in Play' },
  species: { name: 'Species', plural: 'Species', icon: 'paw', offer: 'Speeds, senses and traits that grow' },
};

/** "Level 2 Evocation", "Fighter subclass", "Origin feat". */
export function formatEntryKind({ kind, entry }: TaggedEntry): string {
  if (kind === 'spell') return formatLevelAndSchool(entry);
  if (kind === 'feat') return `${FEAT_CATEGORY_NAMES[entry.category]} feat`;
  return kind === 'subclass' && entry.classId ? `${capitalize(entry.classId)} subclass` : KIND_LABELS[kind].name;
}
