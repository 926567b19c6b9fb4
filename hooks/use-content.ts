import { useAppSelector } from '@/hooks/use-store';
import { getContentIndex } from '@/rules';
import { selectContent } from '@/store/content';
import type { GlossaryEntry } from '@/types/glossary';
import type { Spell } from '@/types/spell';

export function useSpell(spellId: string): Spell | undefined {
  return useAppSelector((state) => getContentIndex(selectContent(state)).spells.get(spellId));
}

export function useGlossaryEntry(entryId: string): GlossaryEntry | undefined {
  return useAppSelector((state) => getContentIndex(selectContent(state)).glossaryEntries.get(entryId));
}
