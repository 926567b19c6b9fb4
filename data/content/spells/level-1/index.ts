import type { SpellEntry } from '@/types/spell';

export const level1Spells: SpellEntry[] = [];
