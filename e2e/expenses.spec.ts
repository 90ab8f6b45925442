import {
  answer,
  button,
  card,
  choose,
  expect,
  field,
  radio,
  test,
  text,
  toast,
} from './support/index.ts';
import {
  entriesOf,
  expectBalances,
  spend,
  splitByShares,
  splitLines,
  startExpense,
} from './support/money.ts';

const path = 'expenses';

test('check 4: equal split with remainder', async ({
  openDevice,
  openNewFlat,
}) => {
  const { ben, page } = await openNewFlat({ path });
  const bensPage = await openDevice(ben, { path });
  await expect(
    text(page, 'No expenses yet. Add what you paid for.'),
  ).toBeVisible();

  await startExpense(page, 'Groceries', '10.00');
  await expect(splitLines(page)).toContainText([
    /Ana \(you\)\* €3.34$/,
    /Ben€3.33$/,
    /Cleo€3.33$/,
  ]);
  await expect(text(page, /^\* The €0.01 left by rounding/)).toBeVisible();
  await button(page, 'Save').click();

  await expectBalances(page, { Ana: '+€6.66', Ben: '−€3.33', Cleo: '−€3.33' });
  await expect(card(page, 'Ben owes you')).toContainText('€3.33');
  await expect(card(bensPage, 'You owe Ana')).toContainText('€3.33');
});

test('check 6: exact split validation', async ({ openNewFlat }) => {
  const { page } = await openNewFlat({ path });
  await startExpense(page, 'Takeaway', '10');
  await radio(page, 'Exact').click();
  const fillShares = async (...shares) => {
    for (const [place, name] of ['Ana', 'Ben', 'Cleo'].entries()) {
      await field(page, `Amount for ${name}`).fill(shares[place]);
    }
  };

  for (const [shares, message] of [
    [['3', '3', '3'], '€1.00 left'],
    [['', '', ''], '€10.00 left'],
    [['3.33', '3.33', '3.33'], '€0.01 left'],
    [['6', '6', ''], '€2.00 over'],
    [['5', '5', '0.001'], 'Use at most 2 decimals'],
  ] as const) {
    await fillShares(...shares);
    await expect(text(page, message)).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
  }

  await fillShares('', '2,50', '7.5');
  await button(page, 'Save').click();
  await expectBalances(page, { Ana: '+€10.00', Ben: '−€2.50', Cleo: '−€7.50' });
});

test('a split by shares is edited, reused, duplicated and deleted', async ({
  openNewFlat,
}) => {
  const { page } = await openNewFlat({ path });
  await startExpense(page, 'Rent', '1,450');
  await splitByShares(page, { Ana: '14', Ben: '12', Cleo: '9' });
  await expect(splitLines(page)).toContainText([
    '€580.01',
    '€497.14',
    '€372.85',
  ]);
  await button(page, 'Save').click();

  await startExpense(page, 'Water', '35');
  await button(page, 'Same split as last time').click();
  await expect(splitLines(page)).toContainText(['€14.00', '€12.00', '€9.00']);
  await button(page, 'Save').click();

  await card(page, 'Water').click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Shares for Ben')).toHaveValue('12');
  await field(page, 'Amount').fill('70');
  await button(page, 'Save').click();
  await expect(text(page, 'Edited by you')).toBeVisible();
  await expect(text(page, 'Amount: €35.00 → €70.00')).toBeVisible();

  await button(page, 'Duplicate').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Duplicate')).toBeVisible();
  await expect(text(page, 'Edited by you')).toBeHidden();
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(text(page, 'Deleted by you')).toBeVisible();
  await button(page, 'Back').click();

  await expect(card(page, 'Water')).toContainText([
    'deleted',
    'you lent €42.00',
  ]);
  await expectBalances(page, { Ben: '−€521.14' });
});

test('an old bill keeps its payer who has left, and who it was for', async ({
  server,
  openDevice,
}) => {
  const [ana, ben, cleo] = (await server.createFlat()).members;
  const { id } = await spend(cleo, [ben], { amountMinor: 2000 });
  await cleo.leave();
  const page = await openDevice(ana, { path: `expenses/entries/${id}` });

  await button(page, 'Edit').click();
  await field(page, 'Amount').fill('25');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('someone who has left');
  await answer(page, 'Save anyway');

  await expect(toast(page)).toHaveText(/^“.+” saved: €/);
  expect(await entriesOf(ana)).toMatchObject([
    { payerId: cleo.id, shares: [{ userId: ben.id, shareMinor: 2500 }] },
  ]);
});

test('amounts follow the currency and the phone, and days the flat', async ({
  server,
  openDevice,
}) => {
  await server.setTime('2027-07-04T00:31:00Z');
  for (const [currency, typed, shares] of [
    ['JPY', '1.000', ['¥334', '¥333', '¥333']],
    ['KWD', '1,000', ['0,334', '0,333', '0,333']],
  ] as const) {
    const { members } = await server.createFlat(undefined, {
      currency,
      timeZone: 'America/Los_Angeles',
    });
    const page = await openDevice(members[0], {
      path,
      // A decimal comma, in a language that the app does not speak.
      locale: 'nl-NL',
      timezoneId: 'Europe/Berlin',
    });
    await startExpense(page, 'Tea', '1,2345');
    await button(page, 'Save').click();
    await expect(
      text(page, /has no decimals|at most 3 decimals/),
    ).toBeVisible();

    await field(page, 'Amount').fill(typed);
    await expect(splitLines(page)).toContainText([...shares]);
    await button(page, 'Save').click();
    await expect(card(page, 'Tea')).toContainText('3 Jul');
    expect(await entriesOf(members[0])).toMatchObject([
      { amountMinor: 1000, date: '2027-07-03' },
    ]);
  }
});

test('a double tap on Save stores one expense', async ({ openNewFlat }) => {
  const { ana, page } = await openNewFlat({ path });
  await startExpense(page, 'Soap', '3');
  await button(page, 'Save').dblclick();

  await expectBalances(page, { Ana: '+€2.00' });
  expect(await entriesOf(ana)).toHaveLength(1);
});

test('a retry after a timeout stores one expense', async ({
  server,
  openNewFlat,
}) => {
  const { ana, page } = await openNewFlat({ path });
  // The server gets the first try, and its answer never comes back.
  await page.route(`${server.url}/expenses`, (route) => route.fetch(), {
    times: 1,
  });
  await startExpense(page, 'Soap', '3');
  await button(page, 'Save').click();
  await expect(button(page, 'Try again')).toBeVisible({ timeout: 30_000 });
  expect(await entriesOf(ana)).toHaveLength(1);

  await expect(text(page, /^Offline/)).toHaveCount(0);
  await button(page, 'Try again').click();
  await expectBalances(page, { Ana: '+€2.00' });
  expect(await entriesOf(ana)).toHaveLength(1);
});

test('offline, Save fails with a toast and the form keeps its contents', async ({
  openNewFlat,
}) => {
  const { ana, page } = await openNewFlat({ path });
  await startExpense(page, 'Soap', '3');
  await page.context().setOffline(true);
  await expect(text(page, /^Offline/)).toBeVisible();

  await button(page, 'Save').click();
  await expect(toast(page)).toContainText('offline');
  await expect(field(page, 'Description')).toHaveValue('Soap');

  await page.context().setOffline(false);
  await expect(text(page, /^Offline/)).toHaveCount(0);
  expect(await entriesOf(ana)).toEqual([]);
  await button(page, 'Try again').click();
  await expectBalances(page, { Ana: '+€2.00' });
});

test('history scrolls back without end, and is searched by text and person', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const [ana, ben, cleo] = members;
  await spend(cleo, [cleo], {
    description: 'Café deposit',
    date: '2025-03-01',
  });
  for (let count = 0; count < 110; count++) {
    await spend(ana, [ben], { date: count < 60 ? '2026-12-01' : '2027-01-02' });
  }
  const page = await openDevice(ana, { path });
  await expect(text(page, '€500.00 spent')).toBeVisible();

  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(card(page, 'Café deposit')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 60_000 });

  await page.route(/\/ledger\/entries/, (route) => route.abort());
  await page.goto('expenses/search');
  await expect(text(page, '€500.00 spent')).toBeVisible();
  await page.unrouteAll();
  await field(page, 'Search by word or amount').fill('CAFE');
  await expect(text(page, '€10.00 in matching expenses')).toBeVisible();
  await expect(card(page, 'Groceries')).toHaveCount(0);
  await choose(page, 'Involving', 'Ben');
  await expect(text(page, /^Nothing matches/)).toBeVisible();
});
