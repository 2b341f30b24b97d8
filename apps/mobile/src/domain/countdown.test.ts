import {
  extendCountdown,
  formatRemainingTime,
  getRemainingMs,
  toggleCountdown,
  startCountdown,
} from './countdown';

describe('countdown', () => {
  const countdown = startCountdown(600_000, 1_000);

  it('derives the remaining time from the clock', () => {
    expect(getRemainingMs(countdown, 241_000)).toBe(360_000);
  });

  it('stops at zero', () => {
    expect(getRemainingMs(countdown, 9_000_000)).toBe(0);
  });

  it('keeps the remaining time while paused', () => {
    expect(getRemainingMs(toggleCountdown(countdown, 61_000), 9_000_000)).toBe(540_000);
  });

  it('resumes with the time that remained at the pause', () => {
    const resumedCountdown = toggleCountdown(toggleCountdown(countdown, 61_000), 9_000_000);
    expect(getRemainingMs(resumedCountdown, 9_040_000)).toBe(500_000);
  });

  it('extends an ended countdown from the current time', () => {
    expect(getRemainingMs(extendCountdown(countdown, 60_000, 9_000_000), 9_000_000)).toBe(60_000);
  });

  it('stays paused when extended', () => {
    expect(extendCountdown(toggleCountdown(countdown, 1_000), 60_000, 5_000)).toEqual({
      state: 'paused',
      remainingMs: 660_000,
    });
  });

  it.each([
    [462_000, '07:42'],
    [1, '00:01'],
    [0, '00:00'],
  ])('formats %d ms as %s', (remainingMs, expectedText) => {
    expect(formatRemainingTime(remainingMs)).toBe(expectedText);
  });
});
