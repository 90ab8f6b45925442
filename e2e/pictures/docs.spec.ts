// Retakes docs/images from the demo flat: npm run pictures
import { join } from 'node:path';
import { saveContactSheet } from '../support/contact-sheet.ts';
import { liveInDemoFlat } from '../support/demo-flat.ts';
import { test } from '../support/index.ts';

const IMAGES = join(import.meta.dirname, '../../docs/images');
const SETTLE_MS = 1_000;

test('pictures for the docs', async ({ server, openDevice, browser }) => {
  test.slow();
  const [ana, ben] = await liveInDemoFlat(server);
  const { ledger, pots } = await ana.sync();
  const entry = (name) =>
    `expenses/entries/${ledger.entries.find(({ description }) => description === name).id}`;
  const sheets = {
    screens: ['home', 'chores/rota', 'expenses', entry('Gas')],
    chores: ['chores/rota', 'chores/fairness'],
    money: ['expenses', entry('Gas')],
    rooms: ['rooms', entry('Rent')],
    pots: ['expenses/pots', `expenses/pots/${pots[0].id}`],
  };
  const page = await openDevice(ben);
  for (const [name, paths] of Object.entries(sheets)) {
    const pictures = [];
    for (const path of paths) {
      await page.goto(path);
      await page.getByRole('heading').first().waitFor();
      await page.waitForTimeout(SETTLE_MS);
      pictures.push(await page.screenshot());
    }
    await saveContactSheet(browser, pictures, join(IMAGES, `${name}.png`));
  }
});
