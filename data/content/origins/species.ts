import type { Species } from '@/types/character-option';

export const species: Species[] = [];
