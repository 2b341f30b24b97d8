import type { Page } from '@playwright/test';

const MIN_SUPPRESSED_DELAY_MS = 3000;
const STABLE_FRAME_COUNT = 3;

/** Keeps toasts and award celebrations on screen, however long an inspection takes. */
export async function suppressLongTimers(page: Page) {
  await page.addInitScript(`{
    const startTimer = setTimeout;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs >= ${MIN_SUPPRESSED_DELAY_MS} ? 0 : startTimer(callback, delayMs, ...args);
  }`);
}

/** Waits until the DOM is unchanged for a few frames. Virtualized lists lay out in several passes. */
export async function waitForStableLayout(page: Page) {
  await page.evaluate(async (frameCount) => {
    let remainingFrameCount = frameCount;
    const observer = new MutationObserver(() => (remainingFrameCount = frameCount));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    while (remainingFrameCount-- > 0) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
