import type {
  Background,
  ClassDef,
  ConditionDef,
  Feat,
  Invocation,
  Language,
  Species,
  Subclass,
} from '@/types/character-option';
import type { Creature, SummonDef } from '@/types/creature';
import type { GlossaryEntry } from '@/types/glossary';
import type { Item } from '@/types/item';
import type { Spell } from '@/types/spell';

/** The bundled content, alone or merged with homebrew. Treat it as immutable: indexes are cached by array identity. */
export interface Content {
  spells: Spell[];
  glossaryEntries: GlossaryEntry[];
  classes: ClassDef[];
  subclasses: Subclass[];
  species: Species[];
  backgrounds: Background[];
  feats: Feat[];
  invocations: Invocation[];
  items: Item[];
  conditions: ConditionDef[];
  languages: Language[];
  creatures: Creature[];
  summons: SummonDef[];
}
