import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';

const SECOND_MS = 1000;

/** Whole seconds until `endTime`. It reads the clock, so it stays right while the player is in another app. */
export function useCountdown(endTime: number): number {
  const { getTime } = useServices();
  const [time, setTime] = useState(getTime);
  const secondCount = Math.max(0, Math.ceil((endTime - time) / SECOND_MS));
  const isRunning = secondCount > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setTime(getTime()), SECOND_MS);
    return () => clearInterval(interval);
  }, [getTime, isRunning]);

  return secondCount;
}
