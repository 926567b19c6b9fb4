import { useLayout } from '@/hooks/use-layout';

/** Below this width, in points at the default text size, a third of the window cannot hold "Constitution". */
const MIN_WIDTH_FOR_THREE_COLUMNS = 300;
/** A tile's label grows no further than this. */
const MAX_LABEL_SCALE = 1.2;

export function useAbilityColumnCount(): number {
  const { contentWidth, fontScale } = useLayout();
  return contentWidth / Math.min(fontScale, MAX_LABEL_SCALE) < MIN_WIDTH_FOR_THREE_COLUMNS ? 2 : 3;
}
