import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useEffectEvent, useState } from 'react';

import { getRemainingMs, type Countdown } from '@/domain/countdown';

const TICK_INTERVAL_MS = 250;

/**
 * Returns the remaining time of `countdown` in milliseconds, rounded up to a whole second.
 * Calls `onEnd` when it reaches zero while mounted.
 */
export function useRemainingTime(countdown: Countdown, onEnd?: () => void): number {
  const readRemainingMs = (): number =>
    Math.ceil(getRemainingMs(countdown, Date.now()) / millisecondsInSecond) * millisecondsInSecond;
  const [remainingMs, setRemainingMs] = useState(readRemainingMs);

  const onTick = useEffectEvent(() => {
    const nextRemainingMs = readRemainingMs();
    if (nextRemainingMs === 0 && remainingMs > 0) onEnd?.();
    setRemainingMs(nextRemainingMs);
  });
  useEffect(() => {
    const intervalId = setInterval(() => onTick(), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return remainingMs;
}
