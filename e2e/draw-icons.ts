// Draws the app's icons from frontend/assets/mark.svg: npx tsx e2e/draw-icons.ts
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import config from './playwright.config.ts';

const file = (name) =>
  fileURLToPath(new URL(`../frontend/${name}`, import.meta.url));
const mark = readFileSync(file('assets/mark.svg'), 'utf8');
const BLUE = '#2962FF';
const ROUNDED = { zoom: 1.3, ground: BLUE, radius: 26 };
const SQUARE = { zoom: 1.3, ground: BLUE, radius: 0 };
const BARE = { ground: 'none', radius: 0 };
const PICTURES = [
  { name: 'assets/icon.png', size: 1024, ...SQUARE },
  { name: 'assets/logo.png', size: 384, ...ROUNDED },
  { name: 'assets/logo-small.png', size: 192, ...ROUNDED },
  { name: 'assets/adaptive-icon.png', size: 1024, ...BARE, zoom: 0.9 },
  { name: 'assets/notification-icon.png', size: 96, ...BARE, zoom: 1.9 },
  { name: 'public/icons/192.png', size: 192, ...ROUNDED },
  { name: 'public/icons/512.png', size: 512, ...ROUNDED },
  { name: 'public/icons/maskable.png', size: 512, ...SQUARE, zoom: 1.05 },
  { name: 'public/icons/apple.png', size: 180, ...SQUARE },
];

const browser = await chromium.launch(config.use.launchOptions);
for (const { name, size, zoom, ground, radius } of PICTURES) {
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  await page.setContent(
    `<style>svg { width: 100%; height: 100%; scale: ${zoom} }</style>
     <div style="position: fixed; inset: 0; background: ${ground}; border-radius: ${radius}%">${mark}</div>`,
  );
  await page.screenshot({ path: file(name), omitBackground: true });
}
await browser.close();
