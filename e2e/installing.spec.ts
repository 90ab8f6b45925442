import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { storedSession } from './support/browser.ts';
import {
  button,
  expect,
  expectAccessible,
  field,
  item,
  openTab,
  test,
  text,
  toast,
} from './support/index.ts';

const offer = (page) => text(page, 'Add Flatmate to your home screen');
const isStored = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);
const boughtBy = async (member) => (await member.sync()).shopping[0].boughtBy;

/** Stands before the server, to be another release of it or to be gone, for the service worker too. */
async function frontOf(server) {
  const front = {
    url: '',
    isDown: false,
    rewrite: (_path, body) => body,
    close,
  };
  const proxy = createServer((incoming, outgoing) => {
    if (front.isDown) return incoming.destroy();
    const { method, url } = incoming;
    const headers = {
      ...incoming.headers,
      'accept-encoding': 'identity',
      'if-none-match': '',
      'if-modified-since': '',
    };
    const forwarded = request(
      server.url + url,
      { method, headers },
      async (answer) => {
        if (!/^\/(health|app\/sw\.js)$/.test(url)) {
          return answer.pipe(
            outgoing.writeHead(answer.statusCode, answer.headers),
          );
        }
        outgoing
          .writeHead(200, { 'content-type': answer.headers['content-type'] })
          .end(front.rewrite(url, await readText(answer)));
      },
    );
    incoming.pipe(forwarded.on('error', () => outgoing.destroy()));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  front.url = `http://127.0.0.1:${proxy.address().port}`;
  function close() {
    proxy.close().closeAllConnections();
  }
  return front;
}

async function behindFront({ server, openDevice }) {
  const [ana] = (await server.createFlat(['Ana', 'Ben'])).members;
  await ana.post('/shopping', { name: 'Milk' });
  const front = await frontOf(server);
  const open = async (more = {}) =>
    openDevice(ana, {
      baseURL: `${front.url}/app/`,
      storageState: await storedSession(front.url, ana),
      path: 'shopping',
      ...more,
    });
  return { ana, front, open };
}

const asVersion = (version) => (path, body) =>
  path === '/health' ? JSON.stringify({ version }) : `${body}\n// ${version}`;

test('with no network the app reloads, opens every tab and a form, and queues a tick', async ({
  server,
  openDevice,
}) => {
  const { ana, front, open } = await behindFront({ server, openDevice });
  const page = await open({ path: '', serviceWorkers: 'allow' });
  await isStored(page);
  await expect(page.getByRole('tab', { name: 'Shopping' })).toBeVisible();
  front.isDown = true;
  await (
    await page.context().newCDPSession(page)
  ).send('Network.clearBrowserCache');

  await page.goto('shopping');
  await item(page, 'Milk').click();
  await expect(toast(page)).toContainText('“Milk” bought');
  await page.reload();
  await expect(text(page, 'Offline – changes will sync')).toBeVisible();
  await expect(button(page, /^Bought \(1\)/)).toBeVisible();
  for (const tab of ['Home', 'Chores', 'Expenses', 'Profile', 'Polls']) {
    await openTab(page, tab);
  }
  await button(page, 'Create poll').click();
  await expect(field(page, 'Question')).toBeVisible();

  front.isDown = false;
  await expect.poll(() => boughtBy(ana)).toBe(ana.id);
  const cachedPaths = await page.evaluate(async () => {
    const stores = await Promise.all(
      (await caches.keys()).map((name) => caches.open(name)),
    );
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cachedPaths).toContain('/app/index.html');
  expect(cachedPaths.filter((path) => !path.startsWith('/app/'))).toEqual([]);
  front.close();
});

for (const serviceWorkers of ['allow', 'block']) {
  test(`a tab older than its server reloads once and loses nothing, ${serviceWorkers === 'allow' ? 'with' : 'without'} a worker`, async ({
    server,
    openDevice,
  }) => {
    const { ana, front, open } = await behindFront({ server, openDevice });
    const page = await open({ serviceWorkers });
    if (serviceWorkers === 'allow') await isStored(page);
    await expect(item(page, 'Milk')).toBeVisible();
    front.isDown = true;
    await item(page, 'Milk').click();
    await expect(text(page, 'Offline – changes will sync')).toBeVisible();

    const reloaded = page.waitForEvent('load');
    Object.assign(front, { isDown: false, rewrite: asVersion('99.0.0') });
    await reloaded;
    await expect.poll(() => boughtBy(ana)).toBe(ana.id);
    // These files are still the old release's, so only the guard keeps it from going round for ever.
    await expect(async () => {
      await page.evaluate(() => (window.isSamePage = true));
      await ana.post('/shopping', { name: `Tea ${Date.now()}` });
      await expect(page.getByRole('checkbox')).toHaveCount(
        (await ana.sync()).shopping.length - 1,
      );
      expect(await page.evaluate(() => window.isSamePage)).toBe(true);
    }).toPass({ timeout: 30_000 });
    front.close();
  });
}

test('an update waits for a half-typed form, since iOS would not ask', async ({
  server,
  openDevice,
}) => {
  const { ana, front, open } = await behindFront({ server, openDevice });
  const page = await open({ path: 'reminders', serviceWorkers: 'allow' });
  page.on('dialog', (dialog) => dialog.accept());
  await isStored(page);
  await button(page, 'Add reminder').click();
  await field(page, 'Title').fill('Bins');
  front.rewrite = (path, body) =>
    path === '/health' ? body : `${body}\n// next`;
  await page.evaluate(async () => {
    const { serviceWorker } = navigator;
    const changed = new Promise((resolve) =>
      serviceWorker.addEventListener('controllerchange', resolve),
    );
    await (await serviceWorker.getRegistration()).update();
    await changed;
  });

  await field(page, 'Title').pressSequentially(' out', { delay: 100 });
  const reloaded = page.waitForEvent('load');
  await button(page, 'Save').click();
  await reloaded;
  await expect(page).toHaveURL(/reminders$/);
  expect((await ana.sync()).reminders).toMatchObject([{ title: 'Bins out' }]);
  front.close();
});

test('under a proxy’s path, the page says why it cannot open', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice(null);
  await page.route('**', async (route) => {
    const path = /^\/flat(\/.*)/.exec(
      new URL(route.request().url()).pathname,
    )?.[1];
    await route.fulfill(
      path
        ? { response: await route.fetch({ url: server.url + path }) }
        : { status: 404 },
    );
  });
  await page.goto(`${server.url}/flat/app/join/ABC234`);
  await expect(page.getByText('cannot run under a path')).toBeVisible();
});

test('an older server is not written to, and gets the queue once it is updated', async ({
  server,
  openDevice,
}) => {
  const { ana, front, open } = await behindFront({ server, openDevice });
  const { rewrite: asItIs } = front;
  const outdated = asVersion('1.1.0');
  front.rewrite = outdated;
  const page = await open();
  await expect(text(page, /^This server needs updating/)).toBeVisible();
  front.rewrite = asItIs;
  await expect(item(page, 'Milk')).toBeVisible();

  front.rewrite = outdated;
  await page.reload();
  await expect(text(page, /^This server needs updating/)).toBeVisible();
  await item(page, 'Milk').click();
  await expectAccessible(page, 'server-outdated');
  await page.goto('expenses/new');
  await field(page, 'Description').fill('Soap');
  await field(page, 'Amount').fill('2');
  await button(page, /^Save/).click();
  await expect(text(page, /^This server needs updating/)).toHaveCount(2);
  expect(await ana.sync()).toMatchObject({
    ledger: { entries: [] },
    shopping: [{ boughtBy: null }],
  });

  front.rewrite = asItIs;
  await expect.poll(() => boughtBy(ana)).toBe(ana.id);
  await button(page, /^Save/).click();
  await expect
    .poll(async () => (await ana.sync()).ledger.entries)
    .toHaveLength(1);
  front.close();
});

test('the manifest is sound, and installing is offered once', async ({
  openNewFlat,
}) => {
  const { page } = await openNewFlat({
    names: ['Ana', 'Ben'],
    serviceWorkers: 'allow',
  });
  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const { src } of JSON.parse(data).icons) {
    expect((await page.request.get(src)).headers()['content-type']).toBe(
      'image/png',
    );
  }

  // A browser under test is never offered the real dialog.
  const offerInstalling = () =>
    page.evaluate(() =>
      window.dispatchEvent(
        Object.assign(new Event('beforeinstallprompt'), {
          prompt: async () => (window.wasPrompted = true),
        }),
      ),
    );
  await offerInstalling();
  await expect(offer(page)).toBeVisible();
  await expectAccessible(page, 'install-offer');
  await button(page, 'Install').click();
  await expect(offer(page)).toBeHidden();
  expect(await page.evaluate(() => window.wasPrompted)).toBe(true);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await offerInstalling();
  await expect(offer(page)).toBeHidden();
});

test('an iPhone is told the steps, also where there is no worker', async ({
  server,
  openDevice,
}) => {
  const [ana] = (await server.createFlat(['Ana', 'Ben'])).members;
  const page = await openDevice(ana, {
    userAgent:
      'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Safari/604.1',
  });
  // As over plain HTTP.
  await page.addInitScript(() => delete Navigator.prototype.serviceWorker);
  await page.reload();
  await expect(text(page, /“Add to Home Screen”/)).toBeVisible();
  await expect(text(page, /seven days is signed out/)).toBeVisible();
  await expectAccessible(page, 'install-iphone');
  await button(page, 'Got it').click();
  await expect(offer(page)).toBeHidden();
});
