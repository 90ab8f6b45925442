import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

async function seriousViolations(page: Page) {
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await (window as any).axe.run({
      resultTypes: ['violations'],
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html, failureSummary }) =>
            `${id}: ${html.slice(0, 200)} ${failureSummary}`,
        ),
      );
  });
}

/** Controls under 44 points, and text or controls that reach past the screen's sides. */
export function layoutFaults(page: Page) {
  return page.evaluate(() => {
    const CONTROLS =
      'button, input, textarea, a, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
    const scrollsSideways = (element) =>
      element !== null &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));
    return [...document.querySelectorAll(`${CONTROLS}, [dir=auto]`)]
      .filter((element) =>
        element.checkVisibility({ visibilityProperty: true }),
      )
      .filter((element) => !element.closest('[inert]'))
      .flatMap((element) => {
        const { width, height, left, right } = element.getBoundingClientRect();
        const name = element.getAttribute('aria-label') ?? element.textContent;
        if (element.matches(CONTROLS) && Math.min(width, height) < 43.5) {
          return [`"${name}" is ${width} by ${height}`];
        }
        if (
          (left < -1 || right > innerWidth + 1) &&
          !scrollsSideways(element)
        ) {
          return [`"${name}" runs off the screen`];
        }
        return [];
      });
  });
}

/** Does what a phone's text size setting does, which a browser lacks. Returns what undoes it. */
async function doubleTextSize(page: Page) {
  const originals = await page.evaluateHandle(() => {
    const texts = [
      ...document.querySelectorAll<HTMLElement>(
        '[dir=auto], [dir=auto] span, input',
      ),
    ]
      // Icons and the tab bar's labels keep their size on a phone too.
      .filter(
        (element) =>
          !element.closest('[role=tablist], [aria-hidden=true]:not([dir])'),
      )
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return {
          element,
          fontSize,
          lineHeight,
          own: [element.style.fontSize, element.style.lineHeight],
        };
      });
    for (const { element, fontSize, lineHeight } of texts) {
      element.style.fontSize = `calc(2 * ${fontSize})`;
      element.style.lineHeight = `calc(2 * ${lineHeight})`;
    }
    return texts;
  });
  return () =>
    originals.evaluate((texts) => {
      for (const { element, own } of texts) {
        [element.style.fontSize, element.style.lineHeight] = own;
      }
    });
}

/**
 * Checks the screen in front: axe in both themes, 44-point targets, and nothing off the sides,
 * also at 320 points wide with 200% text. With SCREENSHOTS set to a folder, it keeps a picture of each.
 */
export async function expectAccessible(page: Page, name: string) {
  const keepPicture = (variant) =>
    process.env.SCREENSHOTS &&
    page.screenshot({
      path: `${process.env.SCREENSHOTS}/${name}-${variant}.png`,
    });
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect
      .poll(() => seriousViolations(page), `${name}, ${colorScheme}`)
      .toEqual([]);
    await keepPicture(colorScheme);
  }
  await expect.poll(() => layoutFaults(page), name).toEqual([]);

  const viewport = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 640 });
  const restoreTextSize = await doubleTextSize(page);
  await keepPicture('large');
  await expect
    .poll(() => layoutFaults(page), `${name}, narrow with large text`)
    .toEqual([]);
  await restoreTextSize();
  await page.setViewportSize(viewport);
}
