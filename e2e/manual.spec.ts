import { button, expect, layoutFaults, test } from './support/index.ts';

test('Settings opens the manual, where every link and picture leads somewhere', async ({
  server,
  openNewFlat,
}) => {
  const { page } = await openNewFlat({
    path: 'settings',
    serviceWorkers: 'allow',
  });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const opened = page.context().waitForEvent('page');
  await button(page, 'Manual').click();
  const manual = await opened;
  await expect(manual.locator('h1')).toHaveText('Manual');
  expect(await layoutFaults(manual)).toEqual([]);

  const root = `${server.url}/manual/`;
  const addresses = new Set([root]);
  for (const address of addresses) {
    const response = await fetch(address);
    expect(response.status, address).toBe(200);
    const html = await response.text();
    const anchor = new URL(address).hash.slice(1);
    if (anchor) expect(html.includes(`id="${anchor}"`), address).toBe(true);
    for (const [, link] of html.matchAll(/ (?:href|src)="([^"]+)"/g)) {
      const { href } = new URL(link, address);
      if (href.startsWith(root)) addresses.add(href);
    }
  }
  expect(addresses).toContain(`${root}chores.html`);
});
