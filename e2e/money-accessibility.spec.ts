import {
  answer,
  button,
  card,
  expect,
  expectAccessible,
  field,
  radio,
  test,
  text,
} from './support/index.ts';
import { spend, startExpense } from './support/money.ts';

const FLATS = {
  usual: { names: ['Ana', 'Ben', 'Cleo', 'Dev'], rentMinor: 145_001 },
  crowded: {
    names: [...'ABCDEFGHIJKL'].map(
      (letter) => letter + 'lexandrina Featherstonehaugh-Wolfeschle',
    ),
    rentMinor: 100_000_000,
  },
};

for (const [kind, { names, rentMinor }] of Object.entries(FLATS)) {
  test(`the money screens of a ${kind} flat are accessible`, async ({
    server,
    openDevice,
  }) => {
    test.slow();
    const { members } = await server.createFlat(names);
    const [first, second, third] = members;
    const participants = members.map(({ id }, place) => ({
      userId: id,
      weight: 9 + place,
    }));
    const rent = {
      description: 'Rent',
      amountMinor: rentMinor,
      payerId: second.id,
      splitMethod: 'shares',
      participants,
    };
    await first.post('/bills', {
      ...rent,
      frequency: 'monthly',
      dueDay: '2027-01-01',
    });
    await spend(third, members, {
      description: 'Christmas dinner',
      amountMinor: 8640,
      date: '2026-12-24',
    });
    await third.post('/settlements', {
      fromId: third.id,
      toId: second.id,
      amountMinor: 20_000,
      date: '2027-01-02',
    });
    await third.delete(
      `/expenses/${(await spend(third, members, { description: 'Wrong receipt' })).id}`,
    );
    const { id } = await spend(first, members, { amountMinor: 4250 });
    await first.patch(`/expenses/${id}`, { amountMinor: 4523 });
    const page = await openDevice(first, { path: 'expenses' });
    const check = (screen) => expectAccessible(page, `money-${kind}-${screen}`);

    await check('tab');
    await button(page, 'Payment plan').click();
    await check('plan');
    await card(page, 'Why do I pay').first().click();
    await expect(text(page, 'Expense by expense')).toBeVisible();
    await check('why');
    await answer(page, 'Close');
    await card(page, 'You owe').first().click();
    await check('settle-up');

    await page.goto(`expenses/statements/${first.id}`);
    await expect(text(page, '= Balance')).toBeVisible();
    await check('statement');
    await page.goto(`expenses/entries/${id}`);
    await expect(text(page, 'Edited by you')).toBeVisible();
    await check('entry');
    await page.goto('expenses/search');
    await expect(card(page, 'Groceries')).toBeVisible();
    await check('search');

    await page.goto('expenses/bills');
    await card(page, 'Rent').waitFor();
    await check('bills');
    await card(page, 'Rent').click();
    await check('bill');
    await answer(page, 'Edit');
    await check('bill-editor');

    await page.goto('expenses');
    await startExpense(page, 'Groceries', '10.01');
    await check('equal');
    await radio(page, 'Shares').click();
    await field(page, `Shares for ${names[3]}`).fill('2');
    await check('shares');
    await radio(page, 'Exact').click();
    await field(page, `Amount for ${names[3]}`).fill('9');
    await check('exact');
  });
}
