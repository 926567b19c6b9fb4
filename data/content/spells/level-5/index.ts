import type { SpellEntry } from '@/types/spell';

export const level5Spells: SpellEntry[] = [];
