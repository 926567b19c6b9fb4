import type { SpellEntry } from '@/types/spell';

export const level9Spells: SpellEntry[] = [];
