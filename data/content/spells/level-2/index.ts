import type { SpellEntry } from '@/types/spell';

export const level2Spells: SpellEntry[] = [];
