import type { Page } from '@playwright/test';

export interface Frame {
  image: Buffer;
  /** The share of the recording's duration for which this frame was on screen. */
  durationRatio: number;
}

/** Returns the frames that `page` paints while `performActions` runs. */
export async function recordFrames(
  page: Page,
  performActions: () => Promise<void>,
): Promise<Frame[]> {
  const session = await page.context().newCDPSession(page);
  const captures: { image: Buffer; timeMs: number }[] = [];
  session.on('Page.screencastFrame', ({ data, sessionId }) => {
    captures.push({ image: Buffer.from(data, 'base64'), timeMs: performance.now() });
    void session.send('Page.screencastFrameAck', { sessionId });
  });

  await session.send('Page.startScreencast', { format: 'jpeg', quality: 92 });
  await performActions();
  await session.send('Page.stopScreencast');

  const endTimeMs = performance.now();
  const durationMs = endTimeMs - (captures[0]?.timeMs ?? 0);
  return captures.map(({ image, timeMs }, index) => ({
    image,
    durationRatio: ((captures[index + 1]?.timeMs ?? endTimeMs) - timeMs) / durationMs,
  }));
}

/** Draws a circle under the finger, so that viewers see each tap and drag. */
export async function showTouches(page: Page): Promise<void> {
  await page.addInitScript(`
    const marker = document.createElement('div');
    marker.popover = 'manual';
    marker.style.cssText = 'width: 44px; height: 44px; margin: -22px; padding: 0; opacity: 0;' +
      'border: 2px solid #fff; border-radius: 50%; background: #0A0A0A55; pointer-events: none';
    for (const type of ['pointerdown', 'pointermove']) {
      addEventListener(type, ({ clientX, clientY }) => {
        document.body.append(marker);
        marker.showPopover();
        Object.assign(marker.style, { left: clientX + 'px', top: clientY + 'px', opacity: 1 });
      }, true);
    }
    addEventListener('pointerup', () => {
      marker.style.opacity = 0;
      marker.animate({ opacity: [1, 1, 0] }, 450);
    }, true);
  `);
}
