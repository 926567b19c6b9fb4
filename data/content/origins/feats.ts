import type { Feat } from '@/types/character-option';

export const feats: Feat[] = [];
