import type { GlossaryEntry } from '@/types/glossary';

/** A glossary entry as its category file states it. `category` and `links` are derived. */
export interface GlossaryEntrySource extends Pick<GlossaryEntry, 'id' | 'title' | 'text'> {
  /** The ids of related entries that `text` does not link to. */
  seeAlso?: string[];
}
