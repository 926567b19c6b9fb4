import { type ReactNode, useDeferredValue } from 'react';

interface DeferredProps {
  children: ReactNode;
}

/** Leaves `children` out of the first render and adds them in an interruptible one, so that a screen appears sooner. */
export function Deferred({ children }: DeferredProps): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
