import { PASSWORD, startTestServer } from '@flatmate/backend/testing';
import { expect } from '@playwright/test';
import { By } from 'selenium-webdriver';
import { startRelay } from '../support/relay.ts';
import { test as base } from './webkit.ts';

/** These taps carry their real times, so each waits until it cannot be half of a double tap. */
const BETWEEN_TAPS_MS = 450;

const test = base.extend<{ server: any; network: any }>({
  // eslint-disable-next-line no-empty-pattern
  async server({}, use) {
    const server = await startTestServer({ clock: { now: () => new Date() } });
    await use(server);
    await server.close();
  },
  async network({ server }, use) {
    const relay = await startRelay(server.url);
    await use(relay);
    relay.close();
  },
});

function stepsIn(webkit) {
  const control = (label) =>
    webkit.wait(
      async () => {
        for (const found of await webkit.findElements(
          By.css(`[aria-label="${label}"]`),
        )) {
          if (await found.isDisplayed()) return found;
        }
      },
      15_000,
      `No “${label}” is showing`,
    );
  return {
    control,
    type: async (label, text) => (await control(label)).sendKeys(text),
    async tap(label) {
      await (await control(label)).click();
      await webkit.sleep(BETWEEN_TAPS_MS);
    },
    expectText: () =>
      expect.poll(() => webkit.executeScript('return document.body.innerText')),
    // The driver passes on no console output.
    collectErrors: () =>
      webkit.executeScript(`
        window.errors = [];
        addEventListener('error', ({ message }) => errors.push(message));
        addEventListener('unhandledrejection', ({ reason }) => errors.push(String(reason)));`),
    errors: () => webkit.executeScript('return errors'),
  };
}

test('sign in, tick, add an expense, reload offline and reconnect', async ({
  server,
  network,
  webkit,
}) => {
  const [ana, ben] = (await server.createFlat()).members;
  for (const name of ['Milk', 'Eggs']) await ben.post('/shopping', { name });
  const buyers = async () =>
    (await ben.sync()).shopping.map(({ boughtBy }) => boughtBy);
  const { control, type, tap, expectText, collectErrors, errors } =
    stepsIn(webkit);

  await webkit.get(network.url);
  await collectErrors();
  await type('E-mail', ana.email);
  await webkit.findElement(By.xpath('//*[@role="radio"][.="Sign in"]')).click();
  await type('Password', PASSWORD);
  await tap('Sign in');

  await tap('Shopping');
  await webkit
    .actions()
    .doubleClick(await control('Milk'))
    .perform();
  await expectText().toContain('Bought (1)');
  await expect.poll(buyers).toEqual([ana.id, null]);

  await tap('Expenses');
  await tap('Add expense');
  await type('Description', 'Pizza');
  await type('Amount', '10');
  await tap('Save');
  await expectText().toContain('€6.66');
  expect((await ben.sync()).ledger.entries).toMatchObject([
    { description: 'Pizza', amountMinor: 1000 },
  ]);
  expect(await errors()).toEqual([]);

  await webkit.wait(
    () =>
      webkit.executeScript(
        'return navigator.serviceWorker.controller !== null',
      ),
    15_000,
  );
  network.cut();
  await webkit.navigate().refresh();
  await collectErrors();
  await expectText().toContain('Offline – changes will sync');
  await expectText().toContain('€6.66');
  await tap('Shopping');
  await tap('Eggs');
  await expectText().toContain('Bought (2)');
  await ben.post('/shopping', { name: 'Tea' });
  expect(await buyers()).toEqual([ana.id, null, null]);

  network.mend();
  await expect.poll(buyers).toEqual([ana.id, ana.id, null]);
  await control('Tea');
  await expectText().not.toContain('Offline');
  expect(await errors()).toEqual([]);
});
