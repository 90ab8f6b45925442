import type { Browser } from '@playwright/test';

/** Saves screenshots side by side, as one picture. */
export async function saveContactSheet(
  browser: Browser,
  pictures: Buffer[],
  path: string,
) {
  const page = await browser.newPage();
  const images = pictures.map(
    (picture) =>
      `<img style="border-radius: 16px" src="data:image/png;base64,${picture.toString('base64')}">`,
  );
  await page.setContent(
    `<main style="display: inline-flex; gap: 16px; padding: 16px; background: #c5d6f7">${images.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path });
  await page.close();
}
