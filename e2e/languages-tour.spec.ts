// To read a translation in context: TOUR_LANGUAGE=de TOUR_PICTURES=<folder> npm run test:browser -- languages-tour
import { signUp } from '@flatmate/backend/testing';
import { require as requireSource } from 'tsx/cjs/api';
import { saveContactSheet } from './support/contact-sheet.ts';
import { liveInDemoFlat } from './support/demo-flat.ts';
import { expect, layoutFaults, test } from './support/index.ts';
import {
  pseudoTextsOn,
  speakPseudoLanguage,
} from './support/pseudo-language.ts';

// The app is no ES module, and Playwright's own loader cannot read it.
const { FLAT_ROUTES, SIGNED_OUT_ROUTES, TAB_NAMES } = requireSource(
  '../frontend/src/navigation/routes.ts',
  import.meta.url,
);
const { TOUR_LANGUAGE, TOUR_PICTURES } = process.env;
const PICTURES_A_SHEET = 6;

async function flatPaths(member) {
  const { chores, ledger, members, bills, pots, polls } = await member.sync();
  const ids = {
    choreId: chores[0].id,
    entryId: ledger.entries.find(({ period }) => period).id,
    userId: members[1].userId,
    billId: (bills.find((bill) => bill.amountMinor === null) ?? bills[0]).id,
    potId: pots[0].id,
    pollId: polls[0].id,
    flatId: member.flatId,
  };
  return [
    ...TAB_NAMES.map((name) => name.toLowerCase()),
    ...Object.values(FLAT_ROUTES).map(({ path }) =>
      path.replace(/:(\w+)/, (_, name) => ids[name]),
    ),
  ];
}

async function untilStill(page) {
  await page.getByRole('heading').first().waitFor();
  await expect(
    page.locator('[role=progressbar]:not([aria-valuenow])'),
  ).toHaveCount(0);
  let [before, now] = [null, ''];
  while (before !== now) {
    await page.waitForTimeout(150);
    [before, now] = [now, await page.locator('body').innerText()];
  }
}

test('no screen clips words that are 40% longer, at 320 points', async ({
  server,
  openDevice,
  browser,
}) => {
  test.slow();
  const [ana] = await liveInDemoFlat(server);
  const stages = [
    [ana, await flatPaths(ana)],
    [await signUp(server.url), ['setup']],
    [null, Object.values(SIGNED_OUT_ROUTES).map(({ path }) => path)],
  ];
  const [faults, pictures] = [[], []];
  for (const [member, paths] of stages) {
    const page = await openDevice(member, {
      locale: TOUR_LANGUAGE ?? 'de',
      viewport: { width: 320, height: 1100 },
    });
    if (!TOUR_LANGUAGE) await speakPseudoLanguage(page);
    for (const path of paths) {
      await page.goto(path);
      await untilStill(page);
      if (TOUR_PICTURES) pictures.push(await page.screenshot());
      const { count, clipped } = await pseudoTextsOn(page);
      if (!TOUR_LANGUAGE) expect(count, path).toBeGreaterThan(0);
      for (const fault of [...clipped, ...(await layoutFaults(page))]) {
        faults.push(`${path}: ${fault}`);
      }
    }
  }
  for (let sheet = 1; pictures.length > 0; sheet++) {
    const some = pictures.splice(0, PICTURES_A_SHEET);
    await saveContactSheet(browser, some, `${TOUR_PICTURES}/${sheet}.png`);
  }
  expect(faults).toEqual([]);
});
