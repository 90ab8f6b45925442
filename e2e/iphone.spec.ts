// Chromium, made to behave as Safari on an iPhone does where the two differ.
import {
  answer,
  button,
  expect,
  expectAccessible,
  field,
  test,
  text,
} from './support/index.ts';

test('Save and the field stay above a keyboard that only shrinks the visual viewport', async ({
  openNewFlat,
}) => {
  const { page } = await openNewFlat({ path: 'expenses/new' });
  const showOnly = (part) =>
    page.evaluate((part) => {
      for (const [name, value] of Object.entries(part)) {
        Object.defineProperty(visualViewport, name, {
          value,
          configurable: true,
        });
      }
      visualViewport.dispatchEvent(new Event('resize'));
    }, part);
  const save = button(page, /^Save/);
  const atRest = await save.boundingBox();
  await field(page, 'Amount').fill('12');

  for (const pageTop of [0, 120]) {
    await showOnly({ height: 440, pageTop });
    for (const control of [save, field(page, 'Amount')]) {
      const { y, height } = await control.boundingBox();
      expect(y).toBeGreaterThanOrEqual(pageTop);
      expect(y + height).toBeLessThanOrEqual(pageTop + 440);
    }
  }
  await showOnly({ height: 422, scale: 2 });
  expect(await save.boundingBox()).toEqual(atRest);
  await showOnly({ height: 844, scale: 1, pageTop: 0 });
  expect(await save.boundingBox()).toEqual(atRest);
});

test('from the home screen, an export goes to the share sheet on a fresh tap', async ({
  openNewFlat,
}) => {
  const { page } = await openNewFlat({ path: 'expenses/import' });
  await page.evaluate(() => {
    const phone = window as any;
    const noteTap = () => {
      phone.isTapFresh = true;
      setTimeout(() => (phone.isTapFresh = false));
    };
    addEventListener('click', noteTap, true);
    Object.assign(navigator, {
      standalone: true,
      async share({ files: [file] }) {
        if (!phone.isTapFresh) throw new DOMException('', 'NotAllowedError');
        phone.shared = `${file.name} ${await file.text()}`;
      },
    });
  });
  await button(page, 'Export CSV').click();
  await answer(page, 'Save or share');
  await expect
    .poll(() => page.evaluate(() => (window as any).shared))
    .toMatch(/^flatmate-2027-01-04.csv Date,/);
  await expect(text(page, /^Downloaded/)).toBeHidden();
});

test('Settings follows the browser’s permission, and offers other ways where it has no notifications', async ({
  openNewFlat,
}) => {
  const { page } = await openNewFlat({ names: ['Ana'], path: 'settings' });
  await page.addInitScript(() => {
    const answers = ['default', 'default', 'denied'];
    const stub = {
      permission: 'default',
      requestPermission: async () => (stub.permission = answers.shift()),
    };
    Object.assign(window, { Notification: stub, answers });
  });
  await page.reload();
  for (const left of [2, 1, 0]) {
    await button(page, 'Enable notifications').click();
    await expect
      .poll(() => page.evaluate(() => (window as any).answers.length))
      .toBe(left);
  }
  await button(page, 'Enable notifications').click();
  await expect(text(page, /browser’s settings/)).toBeVisible();

  await page.addInitScript(() => delete window.Notification);
  await page.reload();
  await text(page, /by mail or in your calendar/).scrollIntoViewIfNeeded();
  await expect(button(page, 'Enable notifications')).toBeHidden();
  await expectAccessible(page, 'notifications-unavailable');
});
