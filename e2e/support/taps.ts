import type { Locator, Page } from '@playwright/test';

type Spot = [x: number, y: number];

/**
 * Runs in the page. The app ignores the second half of a double tap, and a script taps faster than
 * any thumb. So each tap is stamped a second after the last, unless it is meant as a double tap.
 */
export function paceTaps(): void {
  let time = 0;
  addEventListener(
    'click',
    (click) => {
      const isDouble = click.pointerType === 'mouse' && click.detail > 1;
      time += window.tapGapMs ?? (isDouble ? 100 : 1_000);
      Object.defineProperty(click, 'timeStamp', { value: time });
    },
    { capture: true },
  );
}

declare global {
  interface Window {
    tapGapMs?: number;
  }
}

/** Waits until the control is in view and can be tapped. */
export async function aimAt(control: Locator): Promise<Spot> {
  await control.tap({ trial: true });
  const box = await control.boundingBox();
  if (box === null) throw new Error(`${control} is not on the screen`);
  return [box.x + box.width / 2, box.y + box.height / 2];
}

/** As a hasty thumb does it: on these spots, whatever lies there by then. */
export async function tapHastily(
  page: Page,
  spots: Spot[],
  gapMs = 150,
): Promise<void> {
  for (const spot of spots) {
    await page.touchscreen.tap(...spot);
    await page.evaluate((gap) => {
      window.tapGapMs = gap;
      return new Promise((resolve) => setTimeout(resolve, gap));
    }, gapMs);
  }
  await page.evaluate(() => delete window.tapGapMs);
}

export async function doubleTap(control: Locator): Promise<void> {
  const spot = await aimAt(control);
  await tapHastily(control.page(), [spot, spot]);
}
