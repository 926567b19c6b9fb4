import type { ConditionDef } from '@/types/character-option';

export const conditions: ConditionDef[] = [];
