import {
  addName,
  claim,
  memberPath,
  PASSWORD,
} from '@flatmate/backend/testing';
import {
  answer,
  button,
  card,
  expect,
  expectAccessible,
  field,
  formError,
  heading,
  radio,
  test,
  text,
} from './support/index.ts';
import { spend } from './support/money.ts';

test('a wrong claim is given back for the right name, and the admin sees what was recorded', async ({
  server,
  openNewFlat,
  openDevice,
}) => {
  const { flat, ana, page: admin } = await openNewFlat({ names: ['Ana'] });
  const dan = await addName(ana, 'Dan');
  await addName(ana, 'Eve');
  const eve = await claim(await server.signUp('Eve'), flat, dan);
  await spend(eve, [ana, eve], { description: 'Pizza' });
  const page = await openDevice(eve);
  await expect(text(page, 'You joined as “Dan”')).toBeVisible();
  await expectAccessible(page, 'own claim');
  await button(page, 'This isn’t me').click();
  await answer(page, 'This isn’t me');
  await expect(radio(page, 'Eve')).toBeChecked();

  await card(admin, 'A wrong claim of “Dan”').click();
  await expect(heading(admin, 'Recorded by Eve')).toBeVisible();
  await expectAccessible(admin, 'wrong claim');
  await card(admin, 'Eve added “Pizza”').click();
  await expect(heading(admin, 'Details')).toBeVisible();

  await button(page, 'Join as Eve').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(button(page, 'This isn’t me')).toBeHidden();
});

test('leavers without accounts get their statements, which show offline and can be made read-only', async ({
  server,
  openDevice,
}) => {
  const [ana] = (await server.createFlat(['Ana'])).members;
  const [dan, eve] = [await addName(ana, 'Dan'), await addName(ana, 'Eve')];
  await spend(ana, [dan, eve]);
  for (const name of [dan, eve]) {
    await ana.delete(`${memberPath(ana, name)}?confirm=true`);
  }
  const admin = await openDevice(ana, { path: `people/${dan.id}` });
  await expectAccessible(admin, 'leaver without an account');
  await card(admin, 'Invite to their statement').click();
  const code = await admin.getByTestId('statement-code').innerText();
  await expectAccessible(admin, 'statement invite');

  const danny = await server.signUp('Danny');
  const page = await openDevice(danny, { path: `join/${code}` });
  await button(page, 'See my statement').click();
  await expect(button(page, 'Record payment with Ana')).toBeVisible();

  await admin.goto(`people/${danny.id}`);
  await admin.getByRole('switch', { name: 'Read-only' }).click();
  await answer(admin, 'Make read-only');
  await expect(text(admin, /· Read-only$/)).toBeVisible();
  await page.reload();
  await expect(
    text(page, 'Someone in the flat records your payments.'),
  ).toBeVisible();

  await page.route(/\/me\b/, (route) => route.abort());
  await page.goto('');
  await expect(formError(page)).toContainText('Can’t reach the server');
  await expect(card(page, 'Elm St')).toContainText('5.00');
  await expectAccessible(page, 'a debt offline');

  const [evie] = (await server.createFlat(['Evie'], { name: 'Oak Rd' }))
    .members;
  const invite = await ana.post(`${memberPath(ana, eve)}/statement-invite`);
  const elsewhere = await openDevice(evie, { path: `join/${invite.code}` });
  await button(elsewhere, 'See my statement').click();
  await expect(text(elsewhere, 'You owe Ana')).toBeVisible();
});

test('set-up refuses one’s own name, and deletes one that was added by mistake', async ({
  openNewFlat,
}) => {
  const { ana, page } = await openNewFlat({
    names: ['Ana Silva'],
    path: 'first-evening',
  });
  await addName(ana, 'Bne');
  await field(page, 'Flatmate’s name').fill('ana');
  await button(page, 'Add name').click();
  await expect(formError(page)).toContainText('already on the list');
  await button(page, 'Remove Bne').click();
  await answer(page, 'Delete');
  await expect(text(page, 'Bne')).toBeHidden();
  expect((await ana.sync()).members).toHaveLength(1);
});

test('a phone follows a changed address, and says when the clocks disagree', async ({
  openNewFlat,
}) => {
  const { ana, page } = await openNewFlat({ path: 'settings' });
  await expect(text(page, ana.email)).toBeVisible();
  await page.clock.setSystemTime('2026-12-14T10:00:00Z');
  await addName(ana, 'Dan');
  await expect(text(page, /^The server says it is Mon 4 Jan/)).toBeVisible();
  await ana.post('/me/email', { email: 'ana@example.org', current: PASSWORD });
  await expect(text(page, 'ana@example.org')).toBeVisible();
  await expectAccessible(page, 'clocks disagree');
});
