import type { Background } from '@/types/character-option';

export const backgrounds: Background[] = [];
