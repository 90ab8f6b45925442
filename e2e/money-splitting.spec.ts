import {
  answer,
  button,
  card,
  choose,
  expect,
  expectAccessible,
  field,
  radio,
  test,
  text,
  toast,
} from './support/index.ts';
import {
  chooseMore,
  entriesOf,
  netsOf,
  spend,
  splitByShares,
  splitLines,
  startExpense,
} from './support/money.ts';

const path = 'expenses';
const shareRows = (page) => page.getByTestId('share').filter({ visible: true });
const sharesOf = ({ shares }) => shares.map(({ shareMinor }) => shareMinor);
const APRIL = { from: '2027-04-01', to: '2027-04-30' };

async function save(page) {
  await button(page, 'Save').click();
  await expect(toast(page)).toContainText('saved: ');
}

async function fillItem(page, name, price, people) {
  await field(page, 'Item (optional)').fill(name);
  await field(page, 'Price').fill(price);
  for (const person of people) {
    await page
      .getByRole('dialog')
      .getByRole('checkbox', { name: person })
      .click();
  }
}

test('a receipt with personal items, paid by two, is explained to a flatmate', async ({
  openDevice,
  openNewFlat,
}) => {
  test.slow();
  const { ana, ben, page } = await openNewFlat({ path });
  await startExpense(page, 'Big shop', '70');
  await button(page, 'Show the sum keys').click();
  await button(page, 'Minus').click();
  await page.keyboard.type('5,80');
  await expect(text(page, 'Read as €64.20')).toBeVisible();
  await expectAccessible(page, 'splitting-sum');
  await card(page, 'More').click();
  await expectAccessible(page, 'splitting-more');
  await card(page, 'Items').click();

  await fillItem(page, 'Wine', '8.50', ['Ben']);
  await expectAccessible(page, 'splitting-item');
  await answer(page, 'Done');
  await button(page, 'Add item').click();
  await fillItem(page, 'Crisps', '2*2.50', ['Cleo', 'Ana']);
  await answer(page, 'Done');
  await expect(splitLines(page)).toContainText(['€19.40', '€25.40', '€19.40']);

  await chooseMore(page, 'Several payers');
  await field(page, 'Paid by Ana').fill('24.20');
  await expect(text(page, /€40.00 left$/)).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await field(page, 'Paid by Ben').fill('40');
  await expectAccessible(page, 'splitting-receipt');
  await save(page);
  expect(await netsOf(ana)).toEqual([480, 1460, -1940]);

  const bensPage = await openDevice(ben, { path });
  await expect(card(bensPage, 'Big shop')).toContainText('Ana and Ben paid');
  await card(bensPage, 'Big shop').click();
  await shareRows(bensPage).nth(1).click();
  await expect(shareRows(bensPage).nth(1)).toContainText(
    '€50.70 ÷ 3 = €16.90, plus €8.50 for Wine',
  );
  await expectAccessible(bensPage, 'splitting-receipt-entry');

  await card(page, 'Big shop').click();
  await button(page, 'Edit').click();
  await card(page, 'Wine').click();
  await answer(page, 'Remove item');
  await button(page, 'Save').click();
  await expect(
    text(bensPage, 'Item removed: Wine €8.50 for Ben'),
  ).toBeVisible();
});

test('a bill is split by days, and offered again when someone’s days change', async ({
  server,
  openDevice,
}) => {
  test.slow();
  await server.setTime('2027-05-03T10:00:00Z');
  const { flat, members } = await server.createFlat();
  const [ana, ben, cleo] = members;
  await ana.patch(`/flats/${flat.id}/members/${cleo.id}`, {
    movedIn: '2027-04-21',
  });
  const page = await openDevice(ana, { path });
  await startExpense(page, 'Gas', '900');
  await field(page, 'Date').fill('2027-04-15');
  await expect(splitLines(page).nth(2)).toContainText('moved in on Wed 21 Apr');

  await chooseMore(page, 'Period');
  await expect(splitLines(page)).toContainText([
    '€400.0030 days',
    '€400.0030 days',
    '€100.0010 days',
  ]);
  await field(page, 'Last day').fill('2027-03-30');
  await expect(
    text(page, 'A period cannot end before it begins'),
  ).toBeVisible();
  await button(page, 'Last month').click();
  await radio(page, 'Days at home').click();
  await expect(splitLines(page)).toContainText([
    '€385.72',
    '€385.71',
    '€128.57',
  ]);
  await splitLines(page).nth(2).scrollIntoViewIfNeeded();
  await expectAccessible(page, 'splitting-period');
  await save(page);

  await ben.post('/absences', { ...APRIL, to: '2027-04-10' });
  await card(page, '1 expense would now split differently').click();
  await expect(text(page, '€385.71 → €300.00')).toBeVisible();
  await expectAccessible(page, 'splitting-resplit');
  expect(sharesOf((await entriesOf(ana))[0])).toEqual([38_572, 38_571, 12_857]);
  await button(page, 'Re-split Gas').click();
  await expect(text(page, 'Nothing is left to re-split.')).toBeVisible();

  const [{ id }] = await entriesOf(ana);
  const bensPage = await openDevice(ben, { path: `expenses/entries/${id}` });
  await shareRows(bensPage).nth(1).click();
  await expect(shareRows(bensPage).nth(1)).toContainText(
    'At home 20 of 30 days: €900.00 × 20 ÷ 60 (everyone’s days) = €300.00',
  );
  await expect(text(bensPage, 'Ben’s share: €385.71 → €300.00')).toBeVisible();
  await expectAccessible(bensPage, 'splitting-period-entry');
});

test('a refund credits everyone', async ({ openNewFlat }) => {
  const { ana, page } = await openNewFlat({ path });
  await startExpense(page, 'Kettle returned', '10');
  await chooseMore(page, 'Refund');
  await expect(button(page, 'Received by: Ana (you)')).toBeVisible();
  await save(page);

  await expect(card(page, 'Kettle returned')).toContainText(
    'Refund to you−€10.00you pass on €6.66',
  );
  expect(await netsOf(ana)).toEqual([-666, 333, 333]);
});

test('€120 in a GBP flat is never saved as pounds', async ({
  server,
  openDevice,
}) => {
  const [ana] = (await server.createFlat(undefined, { currency: 'GBP' }))
    .members;
  const page = await openDevice(ana, { path });
  await startExpense(page, 'Ferry', '€120');
  await button(page, 'Save').click();
  await expect(text(page, 'This flat counts in GBP, not EUR')).toBeVisible();

  await button(page, 'Enter it in another currency').click();
  await field(page, 'Rate for 1 EUR').fill('0.8571');
  await expect(field(page, 'Amount in GBP')).toHaveValue('102.85');
  await expectAccessible(page, 'splitting-currency');
  await choose(page, 'Currency', /^AED/);
  await expect(button(page, 'Save')).toBeDisabled();
  await page.getByRole('button', { name: 'Currency: ' }).click();
  await field(page, 'Search').fill('euro');
  await page.getByRole('radio', { name: /^EUR/ }).click();
  await field(page, 'Rate for 1 EUR').fill('0.8571');
  await field(page, 'Amount in GBP').fill('103.10');
  await expect(field(page, 'Rate for 1 EUR')).toHaveValue('');
  await save(page);

  expect(await entriesOf(ana)).toMatchObject([
    { amountMinor: 10_310, original: { currency: 'EUR', amountMinor: 12_000 } },
  ]);
  await card(page, 'Ferry').click();
  await expect(text(page, 'Originally EUR 120.00')).toBeVisible();
});

test('decimal weights get a name that a flatmate uses, and exact splits the rest', async ({
  openDevice,
  openNewFlat,
}) => {
  const { ana, ben, page } = await openNewFlat({ path });
  await startExpense(page, 'Rent', '900');
  await splitByShares(page, { Ana: '9.5', Ben: '12', Cleo: '8,5' });
  await chooseMore(page, 'Named splits');
  await field(page, 'Name for the split on this form').fill('By room');
  await answer(page, 'Save this split');
  await expect(button(page, 'By room')).toBeVisible();
  await chooseMore(page, 'Named splits');
  await expectAccessible(page, 'splitting-named');
  await answer(page, 'Close');
  await save(page);
  expect(await entriesOf(ana)).toMatchObject([
    {
      weightDecimals: 1,
      shares: [{ weight: 95 }, { weight: 120 }, { weight: 85 }],
    },
  ]);

  const bensPage = await openDevice(ben, { path });
  await startExpense(bensPage, 'Heating', '30');
  await button(bensPage, 'By room').click();
  await expect(field(bensPage, 'Shares for Ana')).toHaveValue('9.5');
  await expect(splitLines(bensPage)).toContainText([
    '€9.50',
    '€12.00',
    '€8.50',
  ]);

  await radio(bensPage, 'Exact').click();
  await field(bensPage, 'Amount for Ben').fill('19.99');
  await button(bensPage, 'Split the rest equally').click();
  await save(bensPage);
  expect(sharesOf((await entriesOf(ana))[0])).toEqual([501, 1999, 500]);
});

test('a form that was open during someone else’s edit does not undo it', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const [ana, ben] = members;
  const { id } = await spend(ben, members, { amountMinor: 2000 });
  const [page, bensPage] = await Promise.all(
    [ana, ben].map((member) =>
      openDevice(member, { path: `expenses/entries/${id}/edit` }),
    ),
  );
  await field(page, 'Description').fill('Paint');
  await field(bensPage, 'Amount').fill('50');
  await save(bensPage);
  await save(page);

  expect(await entriesOf(ana)).toMatchObject([
    { description: 'Paint', amountMinor: 5000 },
  ]);
});

for (const locale of ['ar-EG', 'fa-IR']) {
  test(`an amount survives an edit and a copy in ${locale}`, async ({
    server,
    openDevice,
  }) => {
    const { members } = await server.createFlat();
    const { id } = await spend(members[0], members, { amountMinor: 145_050 });
    const page = await openDevice(members[0], {
      path: `expenses/entries/${id}`,
      locale,
    });
    await button(page, 'Edit').click();
    await field(page, 'Description').fill('Rent');
    await button(page, 'Save').click();
    await button(page, 'Duplicate').click();
    await button(page, 'Save').click();

    await expect
      .poll(() => entriesOf(members[0]))
      .toMatchObject([{ amountMinor: 145_050 }, { amountMinor: 145_050 }]);
  });
}

test('a date in 2072 is asked about', async ({ openNewFlat }) => {
  const { ana, page } = await openNewFlat({ path });
  await startExpense(page, 'Soap', '3');
  await field(page, 'Date').fill('2072-01-04');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('4 Jan 2072');
  await answer(page, 'Change it');
  await expect(field(page, 'Description')).toHaveValue('Soap');
  expect(await entriesOf(ana)).toEqual([]);

  await button(page, 'Save').click();
  await answer(page, 'Keep this date');
  await expect
    .poll(() => entriesOf(ana))
    .toMatchObject([{ date: '2072-01-04' }]);
});

test('bought items become one expense, paid by their buyer', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = (await server.createFlat()).members;
  const ids = [];
  for (const name of ['Milk', 'Eggs']) {
    const { id } = await ana.post('/shopping', { name });
    await ana.post(`/shopping/${id}/bought`);
    ids.push(id);
  }
  const page = await openDevice(ben, {
    path: `expenses/new?description=Shop&shoppingItemIds=${ids}`,
  });
  await expect(button(page, 'Paid by: Ana')).toBeVisible();
  await field(page, 'Amount').fill('4');
  await save(page);

  const { ledger, shopping } = await ana.sync();
  expect(ledger.entries).toMatchObject([{ payerId: ana.id }]);
  expect(shopping).toMatchObject(
    ids.map(() => ({ expenseId: ledger.entries[0].id })),
  );
});
