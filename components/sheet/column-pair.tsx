import type { ReactElement, ReactNode } from 'react';

import { Grid } from '@/components/ui/grid';
import { Column } from '@/components/ui/stack';
import { useLayout } from '@/hooks/use-layout';

const MIN_COLUMN_WIDTH = 350;

interface ColumnPairProps {
  /** The width of the pane, padding included. */
  width: number;
  first: ReactNode;
  second: ReactNode;
}

/** Two groups of sections: side by side when `width` allows, and otherwise one above the other. */
export function ColumnPair({ width, first, second }: ColumnPairProps): ReactElement {
  const { fontScale } = useLayout();
  return (
    <Grid columnCount={width >= 2 * MIN_COLUMN_WIDTH * Math.max(1, fontScale) ? 2 : 1} gap="lg">
      <Column gap="lg">{first}</Column>
      <Column gap="lg">{second}</Column>
    </Grid>
  );
}
