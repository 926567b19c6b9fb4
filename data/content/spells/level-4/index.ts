import type { SpellEntry } from '@/types/spell';

export const level4Spells: SpellEntry[] = [];
