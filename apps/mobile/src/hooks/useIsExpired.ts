import { useEffect, useState } from 'react';

import { useAppSelector } from '@/store/hooks';

/** Whether `expiresAt` has passed on the server's clock. Re-renders at the moment that it does. */
export function useIsExpired(expiresAt: string | undefined): boolean {
  const clockOffsetMs = useAppSelector((state) => state.clock.offsetMs);
  const expiryMs = expiresAt === undefined ? Infinity : Date.parse(expiresAt) - clockOffsetMs;
  const [checkedAtMs, setCheckedAtMs] = useState(Date.now);

  useEffect(() => {
    if (expiryMs === Infinity) return;
    const timer = setTimeout(() => setCheckedAtMs(expiryMs), expiryMs - Date.now());
    return () => clearTimeout(timer);
  }, [expiryMs]);

  return expiryMs <= checkedAtMs;
}
