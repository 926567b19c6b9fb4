import type { Invocation } from '@/types/character-option';

export const invocations: Invocation[] = [];
