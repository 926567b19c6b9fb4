import type { SpellEntry } from '@/types/spell';

export const level8Spells: SpellEntry[] = [];
