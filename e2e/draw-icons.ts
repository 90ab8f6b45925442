// Draws the app's icons from frontend/assets/mark.svg: npx tsx e2e/draw-icons.ts
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import config from './playwright.config.ts';

const asset = (name) =>
  fileURLToPath(new URL(`../frontend/assets/${name}`, import.meta.url));
const mark = readFileSync(asset('mark.svg'), 'utf8');
const BLUE = '#2962FF';
const PICTURES = [
  { name: 'icon.png', size: 1024, zoom: 1.3, ground: BLUE, radius: 0 },
  { name: 'logo.png', size: 384, zoom: 1.3, ground: BLUE, radius: 26 },
  {
    name: 'adaptive-icon.png',
    size: 1024,
    zoom: 0.9,
    ground: 'none',
    radius: 0,
  },
  {
    name: 'notification-icon.png',
    size: 96,
    zoom: 1.9,
    ground: 'none',
    radius: 0,
  },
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
  await page.screenshot({ path: asset(name), omitBackground: true });
}
await browser.close();
