import type { Browser, Page } from '@playwright/test';
import { startRelay } from './relay.ts';

export const FIRST_VISIT_BYTES = 500_000;

/** What the server sends until a first visit falls quiet. Counted on the wire, so the service worker's downloads are included. */
export async function firstVisitBytes(
  browser: Browser,
  serverUrl: string,
  locale: string,
): Promise<number> {
  const relay = await startRelay(serverUrl);
  const page = await browser.newPage({ locale });
  await page.goto(`${relay.url}/app/`);
  await page.getByRole('heading').first().waitFor();
  for (let seen = 0; seen < relay.bytes; await page.waitForTimeout(2_000)) {
    seen = relay.bytes;
  }
  await page.close();
  relay.close();
  return relay.bytes;
}

/** Runs in the page, as React's developer tools do. */
function installRenderCounter(): void {
  const DID_RENDER = 1;
  const counted = Object.assign(window, { renders: 0 });
  function visit(fiber): void {
    if (typeof fiber.type !== 'string' && fiber.flags & DID_RENDER) {
      counted.renders++;
    }
    if (fiber.child === fiber.alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) visit(child);
  }
  Object.assign(window, {
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_id, root) => visit(root.current),
    },
  });
}

/** Reloads the page. Returns what counts the components drawn since it was last called, once drawing has stopped. */
export async function countRenders(page: Page): Promise<() => Promise<number>> {
  await page.addInitScript(installRenderCounter);
  await page.reload();
  let told = 0;
  const read = (): Promise<number> => page.evaluate('renders');
  return async () => {
    let total = -1;
    for (let now = await read(); now > total; now = await read()) {
      total = now;
      await page.waitForTimeout(1_000);
    }
    const fresh = total - told;
    told = total;
    return fresh;
  };
}
