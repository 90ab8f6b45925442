import { addName } from '@flatmate/backend/testing';
import {
  answer,
  button,
  card,
  choose,
  chooseAction,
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
  spend,
  splitByShares,
  splitLines,
  startExpense,
} from './support/money.ts';

const tick = (page, name) =>
  page.getByRole('checkbox', { name: new RegExp(`^${name}`) });
const sharesOf = ({ shares }) => shares.map(({ shareMinor }) => shareMinor);
const latestOf = async (member) => (await entriesOf(member))[0];

async function save(page, { withLeaver = false } = {}) {
  await button(page, 'Save').click();
  if (withLeaver) await answer(page, 'Save anyway');
  await expect(field(page, 'Description')).toBeHidden();
}

async function fillItem(page, name, price, person) {
  await field(page, 'Item (optional)').fill(name);
  await field(page, 'Price').fill(price);
  await tick(page.getByRole('dialog'), person).click();
  await answer(page, 'Done');
}

test('the ticks follow who lived here, through a copy and a refund', async ({
  server,
  openDevice,
}) => {
  const [ana, , cleo] = (await server.createFlat()).members;
  await cleo.leave();
  await server.setTime('2027-02-01T10:00:00Z');
  await addName(ana, 'Dan', '2027-02-10');
  const page = await openDevice(ana, { path: 'expenses' });
  await startExpense(page, 'Gas', '66');
  await expect(tick(page, 'Dan')).not.toBeChecked();
  await expect(tick(page, 'Cleo')).toBeHidden();
  await chooseMore(page, 'Named splits');
  await field(page, 'Name for the split on this form').fill('All of us');
  await answer(page, 'Save this split');
  await field(page, 'Date').fill('2027-02-10');
  await expect(tick(page, 'Dan')).toBeChecked();
  await field(page, 'Date').fill('2027-02-01');

  await chooseMore(page, 'Period');
  await button(page, 'Last month').click();
  await radio(page, 'Days at home').click();
  await tick(page, 'Cleo').click();
  await expect(text(page, 'Leaves out Cleo')).toBeVisible();
  await expectAccessible(page, 'forms-left-out');
  await button(page, 'All of us').click();
  await save(page, { withLeaver: true });
  expect(await latestOf(ana)).toMatchObject({ everyone: true });
  expect(sharesOf(await latestOf(ana))).toEqual([3100, 3100, 400]);

  await card(page, 'Gas').click();
  await button(page, 'Refund').click();
  await field(page, 'Amount').fill('33');
  await expectAccessible(page, 'forms-refund');
  await save(page, { withLeaver: true });
  expect(sharesOf(await latestOf(ana))).toEqual([1550, 1550, 200]);
  await card(page, 'Original expense').click();
  await expect(card(page, 'Refunded')).toContainText('€33.00');
  await expectAccessible(page, 'forms-refunded');

  await button(page, 'Duplicate').click();
  await expectAccessible(page, 'forms-period-question');
  await chooseAction(page, '1–28 February');
  await save(page);
  const copy = await latestOf(ana);
  expect(sharesOf(copy)).toEqual([2464, 2464, 1672]);
  await expect(page).toHaveURL(new RegExp(copy.id));
});

test('the flat’s default split names a newcomer whom it leaves out', async ({
  openNewFlat,
}) => {
  const { ana, page } = await openNewFlat({ path: 'expenses' });
  await startExpense(page, 'Food', '60');
  await splitByShares(page, { Ana: '3', Ben: '2' });
  await chooseMore(page, 'Named splits');
  await field(page, 'Name for the split on this form').fill('Income');
  await answer(page, 'Save this split');
  await chooseMore(page, 'Named splits');
  await choose(page, 'Default for new expenses', 'Income');
  await expect(button(page, 'Default for new expenses: Income')).toBeVisible();
  await expectAccessible(page, 'forms-default-split');
  await answer(page, 'Close');
  await chooseMore(page, 'Note');
  await field(page, 'Note').fill('From the market');
  await save(page);
  expect(await latestOf(ana)).toMatchObject({ note: 'From the market' });

  await addName(ana, 'Dan');
  await startExpense(page, 'Food', '70');
  await expect(text(page, 'Leaves out Dan')).toBeVisible();
  await tick(page, 'Dan').click();
  await expect(button(page, 'Save')).toBeDisabled();
  await field(page, 'Shares for Dan').fill('1');
  await save(page);
  expect(sharesOf(await latestOf(ana))).toEqual([3000, 2000, 1000, 1000]);
});

test('two people add to one receipt, which then gets a discount and a voucher', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const [ana, ben] = members;
  const { id } = await spend(ben, members, { amountMinor: 3300 });
  const page = await openDevice(ben, { path: `expenses/entries/${id}/edit` });
  await chooseMore(page, 'Items');
  await fillItem(page, 'Soup', '10', 'Ben');
  await ana.patch(`/expenses/${id}`, {
    items: [{ description: 'Steak', amountMinor: 2000, userIds: [ana.id] }],
  });
  await button(page, 'Save').click();
  await expect(text(page, 'Item added: Steak €20.00 for Ana')).toBeVisible();
  expect((await latestOf(ana)).items).toHaveLength(1);
  await expectAccessible(page, 'forms-clash');
  await answer(page, 'Back to the form');

  await page
    .getByRole('switch', { name: 'In proportion to the items' })
    .click();
  await expect(splitLines(page)).toContainText(['€22.00', '€11.00']);
  await field(page, 'Amount').fill('27');
  await expect(splitLines(page)).toContainText(['€18.00', '€9.00']);
  await expectAccessible(page, 'forms-by-items');
  await button(page, 'Add item').click();
  await fillItem(page, 'Coupon', '−2.00', 'Ben');
  await button(page, 'Add item').click();
  await page.getByRole('switch', { name: 'Voucher or discount' }).click();
  await fillItem(page, 'Points', '1', 'Ana');
  await save(page);
  expect(sharesOf(await latestOf(ana))).toEqual([1900, 800]);
});

test('an amount in another currency follows its rate, or is asked for again', async ({
  server,
  openDevice,
}) => {
  const [ana] = (await server.createFlat(undefined, { currency: 'GBP' }))
    .members;
  const page = await openDevice(ana, { path: 'expenses' });
  await startExpense(page, 'Ferry', '€120');
  await button(page, 'Enter it in another currency').click();
  await field(page, 'Rate for 1 EUR').fill('0,8571');
  await save(page);

  await card(page, 'Ferry').click();
  await button(page, 'Edit').click();
  await field(page, 'Amount in EUR').fill('150');
  await save(page);
  expect(await latestOf(ana)).toMatchObject({ amountMinor: 12_857 });
  await button(page, 'Duplicate').click();
  await field(page, 'Amount in EUR').fill('30');
  await expect(field(page, 'Amount in GBP')).toHaveValue('25.71');
  await field(page, 'Amount in GBP').fill('26');
  await save(page);

  await button(page, 'Edit').click();
  await field(page, 'Amount in EUR').fill('40');
  await expect(field(page, 'Amount in GBP')).toHaveValue('');
});

test('a bill and an expense go by room, and a bill by exact amounts saves', async ({
  server,
  openDevice,
}) => {
  const { flat, members } = await server.createFlat();
  const [ana] = members;
  for (const [place, name] of ['Attic', 'Front', 'Box room'].entries()) {
    const room = await ana.post('/rooms', {
      name,
      rentMinor: [60_000, 50_000, 30_000][place],
    });
    await ana.put(`/flats/${flat.id}/members/${members[place].id}/room`, {
      roomId: room.id,
    });
  }
  const page = await openDevice(ana, { path: 'expenses' });
  await startExpense(page, 'Heating', '140');
  await radio(page, 'By room').click();
  await save(page);
  expect(sharesOf(await latestOf(ana))).toEqual([6000, 5000, 3000]);

  await page.goto('expenses/bills');
  await button(page, 'Add bill').click();
  await field(page, 'Description').fill('Rent');
  await field(page, 'Amount').fill('1400');
  await radio(page, 'By room').click();
  await splitLines(page).last().scrollIntoViewIfNeeded();
  await expectAccessible(page, 'forms-bill-by-room');
  await save(page);
  await server.setTime('2027-02-01T09:00:00Z');
  expect(sharesOf(await latestOf(ana))).toEqual([60_000, 50_000, 30_000]);

  await card(page, 'Rent').click();
  await answer(page, 'Edit');
  await radio(page, 'Exact').click();
  await button(page, 'Split the rest equally').click();
  await save(page);
  expect((await ana.sync()).bills).toMatchObject([
    { splitMethod: 'exact', covers: null, everyone: false },
  ]);
});

test('an expense typed without a signal waits on Home, and is stored once', async ({
  server,
  openNewFlat,
}) => {
  const { ana, page } = await openNewFlat();
  await startExpense(page, 'Soap', '3');
  await page.context().setOffline(true);
  await expect(text(page, /^Offline/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(toast(page)).toContainText('offline');
  await field(page, 'Amount').fill('4.50');
  await expectAccessible(page, 'forms-draft-kept');
  await button(page, 'Back').click();
  await expect(button(page, 'Add expense')).toBeVisible();
  await expect(card(page, 'Finish')).toBeHidden();

  await page.context().setOffline(false);
  await page.reload();
  await expect(card(page, 'Finish “Soap”')).toContainText('4.50');
  await expectAccessible(page, 'forms-draft-offered');
  expect(await entriesOf(ana)).toEqual([]);

  // This save arrives, but its answer is lost.
  await page.route(
    `${server.url}/expenses`,
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await card(page, 'Finish “Soap”').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Try again')).toBeVisible();
  await page.goto('');
  await card(page, 'Finish “Soap”').click();
  await save(page);
  await expect(card(page, 'Finish')).toBeHidden();
  expect(await entriesOf(ana)).toMatchObject([{ amountMinor: 450 }]);
});

test('two people change the weights of one income', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const [ana, ben] = members;
  const page = await openDevice(ben, { path: 'expenses/bills' });
  await button(page, 'Add bill').click();
  await field(page, 'Description').fill('Parking');
  await field(page, 'Amount').fill('60');
  await chooseMore(page, 'Income');
  await radio(page, 'Shares').click();
  await save(page);

  await card(page, 'Parking').click();
  await answer(page, 'Edit');
  await field(page, 'Shares for Ben').fill('2');
  await ana.patch(`/bills/${(await ana.sync()).bills[0].id}`, {
    everyone: true,
    participants: members.map(({ id }) => ({
      userId: id,
      weight: id === ana.id ? 3 : 1,
    })),
  });
  await button(page, 'Save').click();
  await expect(text(page, 'Ana’s share: 1 share → 3 shares')).toBeVisible();
  await answer(page, 'Back to the form');
  await save(page);

  await server.setTime('2027-02-01T09:00:00Z');
  expect(await latestOf(ana)).toMatchObject({
    kind: 'refund',
    everyone: true,
    period: { from: '2027-02-01', to: '2027-02-28', count: 'lived' },
  });
  expect(sharesOf(await latestOf(ana))).toEqual([3000, 2000, 1000]);
});

test('a copy of a receipt leaves out the items of someone who has gone', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const [ana, ben, cleo] = members;
  const { id } = await spend(ana, members, {
    items: [{ amountMinor: 400, userIds: [ben.id, cleo.id] }],
  });
  await cleo.leave();
  await server.setTime('2027-01-05T10:00:00Z');
  const page = await openDevice(ana, { path: `expenses/entries/${id}` });
  await button(page, 'Duplicate').click();
  await save(page);
  expect(sharesOf(await latestOf(ana))).toEqual([300, 700]);
});
