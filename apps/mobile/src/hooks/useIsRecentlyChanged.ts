import { useEffect, useState } from 'react';

/** Returns true from the render in which `value` changes until `durationMs` later. */
export function useIsRecentlyChanged(value: string, durationMs: number): boolean {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    if (value === debouncedValue) return undefined;
    const timeoutId = setTimeout(() => setDebouncedValue(value), durationMs);
    return () => clearTimeout(timeoutId);
  }, [debouncedValue, durationMs, value]);
  return value !== debouncedValue;
}
