import type { Language } from '@/types/character-option';

export const languages: Language[] = [];
