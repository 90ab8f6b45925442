import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { WEB_APP_DIR } from '@flatmate/backend/paths';
import {
  countRenders,
  FIRST_VISIT_BYTES,
  firstVisitBytes,
} from './support/budgets.ts';
import { addChore } from './support/chores.ts';
import { expect, test, toast } from './support/index.ts';

/** Its row twice (ticked, then sent), the toast and a tab's badge. */
const RENDERS_PER_TICK = 100;
const ROWS = 30;

for (const locale of ['en-GB', 'de-DE']) {
  test(`a first visit in ${locale} stays within its bytes`, async ({
    server,
    browser,
  }) => {
    const bytes = await firstVisitBytes(browser, server.url, locale);
    expect(bytes).toBeGreaterThan(100_000);
    expect(bytes).toBeLessThan(FIRST_VISIT_BYTES);
  });
}

test('the launch runs no schema and no form library', () => {
  const assets = join(WEB_APP_DIR, 'assets');
  const scriptsWith = (mark: string) =>
    readdirSync(assets).filter(
      (name) =>
        name.endsWith('.js') &&
        readFileSync(join(assets, name), 'utf8').includes(mark),
    );
  const page = readFileSync(join(WEB_APP_DIR, 'index.html'), 'utf8');
  const launch = /launch-.+?\.js/.exec(page)[0];
  const launchCode = readFileSync(join(assets, launch), 'utf8');
  const runAtLaunch = (name: string) =>
    name === launch || launchCode.includes(`=require("./${name}")`);
  for (const mark of ['$ZodError', 'shouldUnregister']) {
    expect(scriptsWith(mark), mark).not.toEqual([]);
    expect(scriptsWith(mark).filter(runAtLaunch), mark).toEqual([]);
  }
});

const LISTS = {
  chores: (members, title) => addChore(members, { title }),
  shopping: ([ana], name) => ana.post('/shopping', { name }),
};

for (const [path, add] of Object.entries(LISTS)) {
  test(`a tick in ${path} redraws its row, not the list`, async ({
    server,
    openDevice,
  }) => {
    const { members } = await server.createFlat();
    for (let row = 1; row <= ROWS; row++) await add(members, `Thing ${row}`);
    const page = await openDevice(members[0], { path });
    const rendersSince = await countRenders(page);
    const checkbox = page.getByRole('checkbox').first();
    await checkbox.waitFor();
    expect(await rendersSince()).toBeGreaterThan(RENDERS_PER_TICK);

    // The list moves only once its hold ends, which the stopped clock puts off.
    await page.clock.pauseAt(server.now().getTime() + 1_000);
    const synced = page.waitForResponse(/\/sync\?/);
    await checkbox.dispatchEvent('click');
    await synced;
    await expect(toast(page)).toBeVisible();
    expect(await rendersSince()).toBeLessThan(RENDERS_PER_TICK);
  });
}
