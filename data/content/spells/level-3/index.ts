import type { SpellEntry } from '@/types/spell';

export const level3Spells: SpellEntry[] = [];
