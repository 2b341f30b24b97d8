import { useEffect, useState } from 'react';

/** Whether the ISO timestamp `expiresAt` has passed. Re-renders at the moment that it does. */
export function useIsExpired(expiresAt: string | undefined): boolean {
  const expiryMs = expiresAt === undefined ? Infinity : Date.parse(expiresAt);
  const [checkedAtMs, setCheckedAtMs] = useState(Date.now);

  useEffect(() => {
    if (expiryMs === Infinity) return;
    const timer = setTimeout(() => setCheckedAtMs(expiryMs), expiryMs - Date.now());
    return () => clearTimeout(timer);
  }, [expiryMs]);

  return expiryMs <= checkedAtMs;
}
