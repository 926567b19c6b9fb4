import type { Character } from '@/types/character';
import type { Sheet, SheetChoice } from '@/types/sheet';

/** An editor does not store anything: its parent saves the next character at once, or previews it first. */
export interface EditorProps {
  character: Character;
  onChange: (character: Character) => void;
}

export interface ChoiceEditorProps extends EditorProps {
  /** Derived from `character`. */
  sheet: Sheet;
  choice: SheetChoice;
}
