import type { Markdown } from '@/types/game';

export interface GlossaryEntry {
  id: string;
  category: string;
  title: string;
  text: Markdown;
  /** The ids of the entries that `text` links to, then any other related entries. */
  links: string[];
}
