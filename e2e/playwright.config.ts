import { defineConfig } from '@playwright/test';
import { CHROMIUM_PATH, PHONE } from './support/browser.ts';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: process.env.CI ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'chromium', testIgnore: ['webkit/**', 'pictures/**'] },
    { name: 'pictures', testDir: 'pictures' },
    { name: 'webkit', testDir: 'webkit' },
  ],
  use: {
    ...PHONE,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: CHROMIUM_PATH },
  },
});
