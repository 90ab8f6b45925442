import {
  answer,
  button,
  card,
  choose,
  chooseAction,
  expect,
  expectAccessible,
  field,
  item,
  openTab,
  test,
  text,
} from './support/index.ts';
import { netsOf, spend } from './support/money.ts';

const stakes = (page) => page.getByTestId('stake');

test('a kitty is started, pays for a shop, and is taken from', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = (await server.createFlat()).members;
  await ben.post('/shopping', { name: 'Milk' });
  const page = await openDevice(ana, { path: 'expenses/pots' });
  await card(page, 'Kitty').click();
  await field(page, 'Each has paid in').fill('30');
  await button(page, 'Start').click();
  await expect(stakes(page)).toHaveText([/€30.00/, /€30.00/, /€30.00/]);

  const bens = await openDevice(ben, { path: 'shopping' });
  await item(bens, 'Milk').click();
  await button(bens, /Log this shop/).click();
  await field(bens, 'Amount').fill('31');
  await choose(bens, 'Paid by', 'Kitty');
  await button(bens, 'Save').click();
  await expect(stakes(page)).toHaveText([/€19.66/, /€19.67/, /€19.67/]);
  await expectAccessible(page, 'pot');

  await openTab(bens, 'Expenses');
  await expect(card(bens, 'Kitty')).toHaveText(
    'Kitty · €59.00Your stake: €19.67',
  );
  await card(bens, 'Kitty').click();
  await button(bens, 'Take out').click();
  await field(bens, 'Amount').fill('60');
  await button(bens, 'Record payment').click();
  await expect(bens.getByRole('dialog')).toContainText(
    '€1.00 more than is in “Kitty”',
  );
  await answer(bens, 'Cancel');
  await button(bens, 'Clear the stake: €19.67').click();
  await button(bens, 'Record payment').click();
  await expect(stakes(page)).toHaveText([/€19.66/, /€0.00/, /€19.67/]);
  expect(await netsOf(ana)).toEqual([0, 0, 0]);
});

test('Moving out hands the deposit over and evens out the cents, and a leaver clears a stake', async ({
  server,
  openDevice,
}) => {
  const { flat, members } = await server.createFlat([
    'Ana',
    'Ben',
    'Cleo',
    'Dan',
  ]);
  const [ana, ben, cleo] = members;
  for (let count = 0; count < 3; count++) await spend(ana, [ana, ben, cleo]);
  const page = await openDevice(ana, { path: 'expenses/pots' });
  await card(page, 'Deposit').click();
  await field(page, 'Ana (you)').fill('1200');
  await field(page, 'Ben').fill('1000');
  await field(page, 'Cleo').fill('600');
  await button(page, 'Start').click();
  await expect(text(page, '€2,800.00')).toBeVisible();

  const cleos = await openDevice(cleo, {
    path: `people/${cleo.id}/moving-out`,
  });
  await button(cleos, 'Hand over to Dan').click();
  await answer(cleos, 'Record payment');
  await expect(stakes(page)).toHaveText([
    /€1,200.00/,
    /€1,000.00/,
    /€0.00/,
    /€600.00/,
  ]);
  await card(cleos, 'Even out the cents').click();
  await answer(cleos, 'Even out');
  await expect.poll(() => netsOf(ana)).toEqual([2000, -1000, -1000, 0]);

  await ben.leave();
  const bens = await openDevice(ben, { path: `former-flats/${flat.id}` });
  await card(bens, 'Your stake in Deposit').click();
  await button(bens, 'Record payment with Deposit').click();
  await answer(bens, 'Record payment');
  await expect(text(page, '€1,800.00')).toBeVisible();
});

test('a couple pays once, and is asked what stands when they part', async ({
  server,
  openDevice,
}) => {
  const [ana, ben, cleo] = (await server.createFlat()).members;
  await spend(ana, [ben], { amountMinor: 56_799 });
  await spend(ana, [cleo], { amountMinor: 51_360 });
  const cleos = await openDevice(cleo, { path: `people/${cleo.id}` });
  const page = await openDevice(ben);
  await card(cleos, 'Settle together').click();
  await chooseAction(cleos, 'Ben');
  await expect(
    text(page, 'You and Cleo now settle together').first(),
  ).toBeVisible();

  await button(page, 'You owe €1,081.59').click();
  await button(page, 'Settle up').click();
  await expect(field(page, 'Amount')).toHaveValue('1,081.59');
  await button(page, 'Record payment').click();
  await openTab(page, 'Home');
  await expect(button(page, /^You are settled up/)).toBeVisible();

  await card(cleos, 'Settles together with Ben').click();
  await answer(cleos, 'Stop');
  await expect(text(cleos, 'You owe Ben · €513.60')).toBeVisible();
  await button(page, 'Call it even').click();
  await expect(button(cleos, 'Call it even')).toBeHidden();
  expect(await netsOf(ana)).toEqual([0, 0, 0]);
});

test('a standing order is saved with no typing, pays the rent, and says when it no longer matches', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = (await server.createFlat(['Ana', 'Ben'])).members;
  const rent = await ana.post('/bills', {
    description: 'Rent',
    amountMinor: 90_000,
    payerId: ana.id,
    everyone: true,
    frequency: 'monthly',
    dueDay: '2027-02-01',
  });
  const page = await openDevice(ben, { path: 'expenses/bills' });
  await button(page, 'Add standing order').click();
  await expect(field(page, 'Amount')).toHaveValue('450.00');
  await expectAccessible(page, 'standing-order');
  await button(page, 'Save').click();
  await expect(card(page, 'Standing order')).toContainText('Ben to Ana');

  await server.setTime('2027-02-01T10:00:00Z');
  expect((await ana.sync()).ledger).toMatchObject({
    plan: [],
    entries: [{}, {}],
  });
  await ana.patch(`/bills/${rent.id}`, { amountMinor: 96_000 });
  await page.goto('');
  await card(page, 'Your standing order').click();
  await button(page, 'Share of the bills: €480.00').click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await ana.sync()).bills[1].amountMinor)
    .toBe(48_000);

  await ana.post('/settlements', {
    fromId: ben.id,
    toId: ana.id,
    amountMinor: 48_000,
    date: '2027-02-27',
  });
  await server.setTime('2027-03-01T10:00:00Z');
  await card(page, 'Was “Standing order” paid twice').click();
  await button(page, 'It is the same payment').click();
  await expect(card(page, 'Was “Standing order”')).toBeHidden();
  expect(await netsOf(ana)).toEqual([0, 0]);
});
