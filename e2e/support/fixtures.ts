import {
  START_TIME,
  startTestServer,
  type ApiClient,
} from '@flatmate/backend/testing';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { storedSession } from './browser.ts';
import { paceTaps } from './taps.ts';

type Server = Awaited<ReturnType<typeof startTestServer>>;

interface DeviceOptions extends BrowserContextOptions {
  /** Under /app/. */
  path?: string;
  /** Leaves the device to its 3-second polling. */
  blockSocket?: boolean;
}

interface Fixtures {
  contexts: BrowserContext[];
  /** The real server on a fresh database. Its clock runs; `setTime` and `advance` move the devices' too. */
  server: Server;
  /** Opens the app in a browser context of its own: signed in as `member`, or freshly installed for null. */
  openDevice: (member: any, options?: DeviceOptions) => Promise<Page>;
  /** Makes a flat, of Ana, Ben and Cleo unless `names` says otherwise, and opens the app as its admin. */
  openNewFlat: (
    options?: DeviceOptions & { names?: string[] },
  ) => Promise<
    Awaited<ReturnType<Server['createFlat']>> &
      Record<'ana' | 'ben' | 'cleo', ApiClient> & { page: Page }
  >;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern
  contexts: ({}, use) => use([]),

  async server({ contexts }, use) {
    let offset = Date.parse(START_TIME) - Date.now();
    const now = () => new Date(Date.now() + offset);
    const server = await startTestServer({ clock: { now } });
    async function setTime(instant) {
      offset = new Date(instant).getTime() - Date.now();
      await Promise.all(
        contexts.map((context) => context.clock.setSystemTime(now())),
      );
      await server.runDueWork();
    }
    await use({
      ...server,
      setTime,
      advance: (milliseconds) => setTime(now().getTime() + milliseconds),
    });
    await server.close();
  },

  async openDevice({ browser, contexts, server }, use) {
    const crashes: string[] = [];
    await use(async (member, { path = '', blockSocket, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        permissions: ['clipboard-read', 'clipboard-write'],
        // Storing the app's files costs every device time; the tests of installing allow it.
        serviceWorkers: 'block',
        storageState: member
          ? await storedSession(server.url, member)
          : undefined,
        ...options,
      });
      contexts.push(context);
      await context.addInitScript(paceTaps);
      await context.clock.setSystemTime(server.now());
      if (blockSocket) {
        await context.routeWebSocket(/socket\.io/, (socket) => socket.close());
      }
      context.on('weberror', (crash) =>
        crashes.push(String(crash.error().stack)),
      );
      const page = await context.newPage();
      await page.goto(path);
      await page.getByRole('heading').first().waitFor();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },

  openNewFlat: ({ server, openDevice }, use) =>
    use(async ({ names, ...options } = {}) => {
      const { flat, members } = await server.createFlat(names);
      const [ana, ben, cleo] = members;
      const page = await openDevice(ana, options);
      return { flat, members, ana, ben, cleo, page };
    }),
});
