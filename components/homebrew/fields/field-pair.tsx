import type { ReactElement, ReactNode } from 'react';

import { Grid } from '@/components/ui/grid';
import { useLayout } from '@/hooks/use-layout';

/** The narrowest screen, at normal text size, on which "Transmutation" fits in half a row. */
const MIN_PAIR_WIDTH = 360;

/** Two short fields side by side, or stacked when the screen is narrow or the text is large. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const { contentWidth, fontScale } = useLayout();
  return <Grid columnCount={contentWidth >= MIN_PAIR_WIDTH * fontScale ? 2 : 1}>{children}</Grid>;
}
