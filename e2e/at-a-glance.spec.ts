import {
  answer,
  button,
  card,
  chooseAction,
  expect,
  expectAccessible,
  field,
  heading,
  radio,
  test,
  text,
  toast,
} from './support/index.ts';
import { entriesOf, spend, startExpense } from './support/money.ts';

const SIX = ['Ana', 'Ben', 'Cleo', 'Dev', 'Elif', 'Femi'];

/** A large picture, with a place written where a camera writes it. */
async function cameraFile(page) {
  const picture = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 1500,
      height: 2000,
    });
    const pen = canvas.getContext('2d');
    pen.fillStyle = 'ivory';
    pen.fillRect(0, 0, 1500, 2000);
    Object.assign(pen, { fillStyle: 'black', font: '90px monospace' });
    for (let line = 1; line < 12; line++) {
      pen.fillText(`ITEM ${line} ....... 1.${line}0`, 150, 160 * line);
    }
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  const jpeg = Buffer.from(picture, 'base64');
  const exif = Buffer.from('\xff\xe1\x00\x12Exif\x00\x00GPS 51.50N', 'latin1');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]);
  return { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer };
}

test('six people’s balances leave room for three entries, and Details explains on a tap', async ({
  openNewFlat,
}) => {
  const { page, ana, ben, members } = await openNewFlat({
    names: SIX,
    path: 'expenses',
  });
  await ana.post('/pots', { name: 'Kitty' });
  await ana.post('/pots', { name: 'Deposit' });
  await ben.post('/absences', { from: '2026-12-18', to: '2026-12-31' });
  await spend(ana, members, {
    description: 'Gas',
    category: 'utilities',
    amountMinor: 34_401,
    note: 'The meter read <b>4711</b>',
    period: { from: '2026-12-01', to: '2026-12-31', count: 'home' },
  });
  await spend(ben, members, {
    description: 'Pizza night',
    category: 'eatingOut',
    amountMinor: 3_600,
  });
  await spend(ana, members, { category: 'groceries' });

  await expect(card(page, 'Groceries')).toBeVisible();
  await expect(card(page, '\\w+ owes you')).toHaveCount(5);
  await expectAccessible(page, 'six-balances');
  await expect(card(page, 'Gas')).toBeInViewport({ ratio: 1 });

  await card(page, 'Gas').click();
  await expect(heading(page, 'Split by days at home')).toBeVisible();
  await expect(text(page, 'The meter read <b>4711</b>')).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'Ana 18%, Ben 10%' }),
  ).toBeVisible();
  await expect(text(page, /÷/)).toHaveCount(0);
  await page.getByTestId('share').nth(1).click();
  await expect(text(page, /€344.01 × 17 ÷ 172/)).toBeVisible();
  await expectAccessible(page, 'details-by-days');
});

test('the form guesses a category, and Spending leads back to the entry', async ({
  openNewFlat,
}) => {
  const { page, ana, members } = await openNewFlat({ path: 'expenses' });
  await spend(ana, members, {
    description: 'Joe',
    category: 'repairs',
    date: '2026-05-01',
  });
  for (let count = 0; count < 50; count++) {
    await spend(ana, members, { date: `2026-1${(count % 4) % 3}-01` });
  }
  for (const [description, guess, choice] of [
    ['joe', 'Repairs'],
    ['Pizza', 'Eating out', 'Groceries'],
    ['pizza', 'Groceries'],
  ]) {
    await startExpense(page, description, '30');
    await expect(button(page, `Category: ${guess}`)).toBeVisible();
    if (choice) {
      await button(page, `Category: ${guess}`).click();
      await expectAccessible(page, 'categories');
      await radio(page, choice).click();
    }
    await button(page, 'Save').click();
  }

  await button(page, 'Spending').click();
  await expect(radio(page, 'January 2027 · €90.00')).toBeChecked();
  await expectAccessible(page, 'spending');
  await radio(page, 'My share').click();
  await expect(card(page, 'Groceries')).toContainText('€20.00');
  await button(page, 'Earlier months').click();
  await radio(page, 'May 2026 · €3.34').click();
  await card(page, 'Repairs').click();
  await expect(card(page, '[Jj]oe')).toHaveText([/1 May/]);
  await expectAccessible(page, 'spending-entries');
});

test('a photo leaves without its location, outlasts a failed upload, and gets a comment', async ({
  openNewFlat,
  openDevice,
}) => {
  const { page, ana, ben } = await openNewFlat({ path: 'expenses' });
  await startExpense(page, 'Weekly shop', '42');
  await button(page, 'Add a photo').click();
  const choosing = page.waitForEvent('filechooser');
  await chooseAction(page, 'Take a photo');
  await (await choosing).setFiles(await cameraFile(page));
  await expect(button(page, 'Remove the photo')).toBeVisible();
  await expectAccessible(page, 'form-with-photo');

  await page.route('**/photos', (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await expect(toast(page)).toContainText('its photo was not sent');
  await card(page, 'Weekly shop').click();
  await button(page, 'Send again').click();
  await expect(button(page, 'Photo 1')).toBeVisible();

  const [{ id }] = await entriesOf(ana);
  const { photos } = await ana.get(`/ledger/entries/${id}`);
  expect(photos).toHaveLength(1);
  expect(await ana.get(`/photos/${photos[0].id}`)).not.toMatch(/Exif|GPS/);

  const bens = await openDevice(ben, { path: `expenses/entries/${id}` });
  await button(bens, 'Photo 1').click();
  await expect(button(bens, 'Zoom in').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1369,
  );
  await expectAccessible(bens, 'photo');
  await answer(bens, 'Close');
  await field(bens, 'Add a comment').fill('I wasn’t there for <this>');
  await button(bens, 'Send the comment').dblclick();
  await expect(text(page, 'I wasn’t there for <this>')).toHaveCount(1);
  await expect(field(bens, 'Add a comment')).toHaveValue('');
  await expectAccessible(page, 'details-with-photo');

  await button(page, 'Delete the comment by Ben').click();
  await answer(page, 'Delete');
  await button(page, 'Photo 1').click();
  await answer(page, 'Delete photo');
  await answer(page, 'Delete');
  await expect(button(bens, 'Photo 1')).toBeHidden();
  await expect(heading(bens, 'Comments')).toBeHidden();
});
