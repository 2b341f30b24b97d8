import type { Locator, Page } from '@playwright/test';

// Longer than the app's 300 ms long press.
const LONG_PRESS_MS = 600;
// Chromium treats a touch that ends in motion as a fling, and then ignores the next tap.
const RELEASE_DELAY_MS = 150;
const MOVE_STEP_COUNT = 10;

interface Point {
  x: number;
  y: number;
}

type Target = Locator | Point;

export async function getCenter(target: Target): Promise<Point> {
  if ('x' in target) return target;
  const box = (await target.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

const waitForFrame = (page: Page) => page.evaluate(() => new Promise(requestAnimationFrame));

/** A timer in the page fires after the app's own earlier timers, however slow the machine is. */
const waitForPageTimer = (page: Page, delayMs: number) =>
  page.evaluate((ms) => new Promise<void>((resolve) => setTimeout(resolve, ms)), delayMs);

/** Starts a touch on `source`. Playwright's own touch API can only tap, so this uses CDP. */
export async function startTouch(page: Page, source: Target) {
  // A trial tap waits until the element is in view, at rest and not covered.
  if (!('x' in source)) await source.tap({ trial: true });
  const session = await page.context().newCDPSession(page);
  let point = await getCenter(source);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });

  const endTouch = async (type: 'touchEnd' | 'touchCancel') => {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [] });
    await session.detach();
  };

  return {
    startPoint: point,
    async moveTo(target: Target) {
      const [from, to] = [point, await getCenter(target)];
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const progress = step / MOVE_STEP_COUNT;
        point = { x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
        await waitForFrame(page);
      }
    },
    async release() {
      await waitForPageTimer(page, RELEASE_DELAY_MS);
      await endTouch('touchEnd');
    },
    cancel: () => endTouch('touchCancel'),
  };
}

export const waitForLongPress = (page: Page) => waitForPageTimer(page, LONG_PRESS_MS);

/** Long-presses `source` without ending the touch. */
export async function startDrag(page: Page, source: Target) {
  const touch = await startTouch(page, source);
  await waitForLongPress(page);
  return touch;
}

export async function dragTo(page: Page, source: Target, target: Target) {
  const drag = await startDrag(page, source);
  await drag.moveTo(target);
  await drag.release();
}

export async function swipeElement(page: Page, source: Target, deltaX: number) {
  const touch = await startTouch(page, source);
  await touch.moveTo({ x: touch.startPoint.x + deltaX, y: touch.startPoint.y });
  await touch.release();
}
