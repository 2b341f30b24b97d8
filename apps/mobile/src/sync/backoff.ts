const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Doubles from 1 s to 60 s. The jitter spreads the clients that one outage made fail together. */
export function getRetryDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
  return (ceilingMs / 2) * (1 + Math.random());
}
