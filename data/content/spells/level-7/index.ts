import type { SpellEntry } from '@/types/spell';

export const level7Spells: SpellEntry[] = [];
