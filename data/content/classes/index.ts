import type { ClassDef, Subclass } from '@/types/character-option';

export const classes: ClassDef[] = [];
export const subclasses: Subclass[] = [];
