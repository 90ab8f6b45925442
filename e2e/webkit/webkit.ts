import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { temporaryFolder } from '@flatmate/backend/testing';
import { test as base } from '@playwright/test';
import { Builder } from 'selenium-webdriver';
import { waitForServer } from 'selenium-webdriver/http/util.js';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';

/** Otherwise the toolbar keeps the window wider than a phone. */
const SMALL_TOOLBAR =
  '* { min-width: 0; padding: 0; margin: 0; font-size: 6px }';

function findMiniBrowser() {
  const binary = readdirSync('/usr/lib')
    .map((folder) => join('/usr/lib', folder, 'webkit2gtk-4.1/MiniBrowser'))
    .find(existsSync);
  if (!binary) throw new Error('Install webkit2gtk-driver, xvfb and xauth');
  return binary;
}

/** `webkit` is a WebDriver session in Debian's WebKitGTK, which Playwright cannot drive. */
export const test = base.extend<{ webkit: any }>({
  // eslint-disable-next-line no-empty-pattern
  async webkit({}, use, testInfo) {
    const binary = findMiniBrowser();
    const home = temporaryFolder();
    mkdirSync(join(home, '.config/gtk-3.0'), { recursive: true });
    writeFileSync(join(home, '.config/gtk-3.0/gtk.css'), SMALL_TOOLBAR);
    const port = await findFreePort('127.0.0.1');
    const url = `http://127.0.0.1:${port}`;
    const display = spawn(
      'xvfb-run',
      [
        '-a',
        '-s',
        '-screen 0 1280x1100x24',
        'WebKitWebDriver',
        `--port=${port}`,
      ],
      {
        env: { PATH: process.env.PATH, HOME: home, LANG: 'en_GB.UTF-8' },
        detached: true,
        stdio: 'ignore',
      },
    );
    const exit = once(display, 'exit');
    try {
      await waitForServer(url, 30_000);
      const driver = await new Builder()
        .disableEnvironmentOverrides()
        .usingServer(url)
        .withCapabilities({
          browserName: 'MiniBrowser',
          'webkitgtk:browserOptions': { binary, args: ['--automation'] },
        })
        .build();
      await driver.manage().window().setRect({ width: 390, height: 880 });
      await use(driver);
      writeFileSync(
        testInfo.outputPath('last.png'),
        await driver.takeScreenshot(),
        'base64',
      );
      await driver.quit();
    } finally {
      // The whole group: xvfb-run passes on no signal.
      process.kill(-display.pid);
      await exit;
      rmSync(home, { recursive: true, force: true, maxRetries: 3 });
    }
  },
});
