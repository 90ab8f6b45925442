import { readCatalogue } from '../scripts/messages/catalogue-files.ts';
import { card, expect, radio, test, text, toast } from './support/index.ts';

const [german, polish] = ['de', 'pl'].map(readCatalogue);
const SHOPPING_TAB = 'Shopping|a tab, ten letters at most';
const shoppingTab = (page, words) =>
  page.getByRole('tab', { name: words[SHOPPING_TAB] });

test('each device reads the flat in its own language, and has only that one, offline too', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const [ana, ben] = members;
  await ana.post('/expenses', {
    description: 'Sofa',
    amountMinor: 123_450,
    payerId: ana.id,
    date: server.now().toISOString().slice(0, 10),
    everyone: true,
  });
  const inPolish = await openDevice(ben, { locale: 'pl-PL' });
  await expect(shoppingTab(inPolish, polish)).toBeVisible();

  const page = await openDevice(ana, {
    locale: 'de-DE',
    path: 'expenses',
    serviceWorkers: 'allow',
  });
  await expect(text(page, /^1\.234,50\s€$/).first()).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const kept = await page.evaluate(async () => {
    const [name] = await caches.keys();
    return (await (await caches.open(name)).keys()).map(({ url }) => url);
  });
  expect(kept.join()).toContain('/launch-');
  expect(kept.join()).not.toContain('/catalogues/');

  await page.context().setOffline(true);
  await page.reload();
  await expect(shoppingTab(page, german)).toBeVisible();
});

test('a language chosen in Settings stands over the device’s, once it can be loaded', async ({
  openNewFlat,
}) => {
  const { page } = await openNewFlat({ path: 'settings' });
  const asked = new Set<string>();
  page.on('request', (request) => asked.add(request.url()));
  await page.route('**/catalogues/**', (route) => route.abort(), { times: 1 });
  await card(page, 'Language').click();
  await radio(page, 'Polski').click();
  await expect(toast(page)).toContainText('could not be loaded');

  await card(page, 'Language').click();
  const reloaded = page.waitForEvent('load');
  await radio(page, 'Polski').click();
  await reloaded;
  await card(page, polish['Language']).click();
  await page
    .getByRole('radio', { name: polish['Same as this device'] })
    .click();
  await expect(card(page, 'Language')).toContainText('English');
  expect([...asked].filter((url) => url.includes('/catalogues/'))).toEqual([
    expect.stringMatching(/\/pl\.json$/),
  ]);
});
