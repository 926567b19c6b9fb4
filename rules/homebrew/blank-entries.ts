import type { HomebrewEntry } from '@/rules/homebrew/kinds';
import type { EquipmentPackage } from '@/types/character-option';
import type { HomebrewKind } from '@/types/record';

const DEFAULT_IMAGE_KEY = 'arcane/spell-book';
const GOLD_PACKAGE: EquipmentPackage = { id: 'a', items: [], gp: 50 };

/** Returns the starting values of a new entry. `classId` preselects the class of a spell or a subclass. */
export function createBlankEntry(kind: HomebrewKind, id: string, classId?: string): HomebrewEntry {
  const base = { id, name: '', source: 'homebrew' } as const;
  switch (kind) {
    case 'spell':
      return {
        ...base,
        level: 1,
        school: 'evocation',
        castingTime: 'Action',
        castingKind: 'action',
        range: '60 feet',
        components: { v: true, s: true, m: false },
        duration: 'Instantaneous',
        concentration: false,
        ritual: false,
        classes: classId ? [classId] : [],
        text: '',
        imageKey: DEFAULT_IMAGE_KEY,
        updatedAt: '',
      };
    case 'subclass':
      return { ...base, summary: '', classId: classId ?? '', alwaysPrepared: [], features: [] };
    case 'background':
      return {
        ...base,
        summary: '',
        abilityOptions: [],
        skills: [],
        featId: '',
        toolIds: [],
        startingEquipment: [GOLD_PACKAGE],
      };
    case 'feat':
      return { ...base, summary: '', category: 'general', text: '' };
    case 'species':
      return { ...base, summary: '', speed: 30, size: ['medium'], darkvision: 0, traits: [] };
  }
}
