import type { GlossaryEntry } from '@/types/glossary';

export const glossaryEntries: GlossaryEntry[] = [];
