import { type ReactNode, startTransition, useEffect, useState } from 'react';

interface DeferredProps {
  /** Pass `false` to render `children` at once. Only the value at mount counts. */
  isEnabled?: boolean;
  children: ReactNode;
}

/**
 * Leaves `children` out of the render that mounts it and adds them in an interruptible one, so that what is around them
 * appears sooner. Unlike the initial value of `useDeferredValue`, this also works inside another deferred render.
 */
export function Deferred({ isEnabled = true, children }: DeferredProps): ReactNode {
  const [isShown, setIsShown] = useState(!isEnabled);
  useEffect(() => startTransition(() => setIsShown(true)), []);
  return isShown ? children : null;
}
