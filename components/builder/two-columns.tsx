import type { ReactElement, ReactNode } from 'react';

import { ColumnPair } from '@/components/sheet/column-pair';
import { Deferred } from '@/components/ui/deferred';
import { ScrollColumn } from '@/components/ui/screen';
import { useLayout } from '@/hooks/use-layout';

interface TwoColumnsProps {
  primary: ReactNode;
  secondary: ReactNode;
  isSingleColumn?: boolean;
}

/** A screen's scrolling content, whose two parts sit side by side in a wide window. */
export function TwoColumns({ primary, secondary, isSingleColumn }: TwoColumnsProps): ReactElement {
  const { isWide, contentWidth } = useLayout();
  const canSplit = isWide && !isSingleColumn;
  return (
    <ScrollColumn isFullWidth={canSplit}>
      <ColumnPair width={canSplit ? contentWidth : 0} first={primary} second={<Deferred>{secondary}</Deferred>} />
    </ScrollColumn>
  );
}
