/** A running countdown holds its end time, so it stays right while the app is suspended. */
export type Countdown =
  { state: 'running'; endsAtMs: number } | { state: 'paused'; remainingMs: number };

export function startCountdown(durationMs: number, nowMs: number): Countdown {
  return { state: 'running', endsAtMs: nowMs + durationMs };
}

export function getRemainingMs(countdown: Countdown, nowMs: number): number {
  return countdown.state === 'paused'
    ? countdown.remainingMs
    : Math.max(0, countdown.endsAtMs - nowMs);
}

/** Pauses a running countdown, or resumes a paused one. */
export function toggleCountdown(countdown: Countdown, nowMs: number): Countdown {
  const remainingMs = getRemainingMs(countdown, nowMs);
  return countdown.state === 'paused'
    ? startCountdown(remainingMs, nowMs)
    : { state: 'paused', remainingMs };
}

export function extendCountdown(countdown: Countdown, extraMs: number, nowMs: number): Countdown {
  const remainingMs = getRemainingMs(countdown, nowMs) + extraMs;
  return countdown.state === 'paused'
    ? { state: 'paused', remainingMs }
    : startCountdown(remainingMs, nowMs);
}

/** Formats as `MM:SS`, rounded up so that `00:00` appears only at the end. */
export function formatRemainingTime(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / 1000);
  return [Math.floor(totalSeconds / 60), totalSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
