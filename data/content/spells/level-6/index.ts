import type { SpellEntry } from '@/types/spell';

export const level6Spells: SpellEntry[] = [];
