import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/ui/card';

interface RowGroupProps {
  children: ReactNode;
}

/** A card of rows with a line between them. */
export function RowGroup({ children }: RowGroupProps): ReactElement {
  return (
    <Card isFlush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
