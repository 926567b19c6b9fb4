import { Children, type ReactNode, startTransition, useEffect, useState } from 'react';

interface StaggeredProps {
  children: ReactNode;
}

/**
 * Mounts `children` from the top, twice as many with each interruptible render, so that a long page neither delays
 * its first part nor holds up a tap. Once all are mounted, later changes to `children` render at once.
 */
export function Staggered({ children }: StaggeredProps): ReactNode {
  const [shownCount, setShownCount] = useState(1);
  const items = Children.toArray(children);
  const itemCount = items.length;
  useEffect(() => {
    startTransition(() => setShownCount(shownCount * 2 < itemCount ? shownCount * 2 : Infinity));
  }, [shownCount, itemCount]);
  return items.slice(0, shownCount);
}
