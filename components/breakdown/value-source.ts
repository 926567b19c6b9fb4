import type { Sheet } from '@/types/sheet';

/** The props of anything that shows computed values and opens their breakdown on a tap. */
export interface ValueSourceProps {
  sheet: Sheet;
  onOpenValue: (valueKey: string) => void;
}
