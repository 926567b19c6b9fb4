import type { SpellEntry } from '@/types/spell';

export const level0Spells: SpellEntry[] = [];
