import type { CharacterView } from '@/store/sheet/selectors';

export interface SheetTabProps {
  view: CharacterView;
  /** The width of the pane that holds the Sheet. */
  width: number;
  onOpenValue: (valueKey: string) => void;
}
