import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';

import { Column } from '@/components/ui/stack';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';

export const GUARD_DURATION_MS = 300;

/** Captures touches for a moment after a sheet closes, so the second half of a double tap cannot spend what lay under it. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const { getTime } = useServices();
  const isSheetOpen = useAppSelector((state) => state.playOverlays.length > 0);
  const closedAtRef = useRef(-Infinity);

  useEffect(() => {
    if (!isSheetOpen) return;
    return () => {
      closedAtRef.current = getTime();
    };
  }, [isSheetOpen, getTime]);

  return (
    <Column
      isFlexible
      testID="double-tap-guard"
      onStartShouldSetResponderCapture={() => Math.abs(getTime() - closedAtRef.current) < GUARD_DURATION_MS}
    >
      {children}
    </Column>
  );
}
