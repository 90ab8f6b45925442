import {
  answer,
  button,
  card,
  expect,
  field,
  radio,
  test,
  text,
} from './support/index.ts';
import { entriesOf, expectBalances } from './support/money.ts';

test('rent by shares posts on the 1st, waits for review after a departure, and is paused and stopped', async ({
  server,
  openDevice,
}) => {
  const [ana, , cleo] = (await server.createFlat()).members;
  const page = await openDevice(ana, { path: 'expenses' });
  await button(page, 'Recurring bills').click();
  await button(page, 'Add bill').click();
  await field(page, 'Description').fill('Rent');
  await field(page, 'Amount').fill('1450');
  await radio(page, 'Shares').click();
  for (const [name, weight] of Object.entries({
    Ana: '14',
    Ben: '12',
    Cleo: '9',
  })) {
    await field(page, `Shares for ${name}`).fill(weight);
  }
  await button(page, 'Save').click();
  await expect(card(page, 'Rent')).toContainText(
    'Every month on the 1st€1,450.00next Mon 1 Feb',
  );
  await button(page, 'Back').click();

  await server.setTime('2027-02-01T00:00:01Z');
  await expect(card(page, 'Rent')).toContainText('Mon 1 Feb');
  await expectBalances(page, { Ben: '−€497.14', Cleo: '−€372.85' });

  await cleo.leave();
  await server.setTime('2027-03-02T09:00:00Z');
  await expect(page.getByRole('tab', { name: '1 to review' })).toBeVisible();
  await card(page, 'Review Rent').click();
  await expect(
    text(page, 'Every month on the 1st. Saving posts 1 expense now.'),
  ).toBeVisible();
  await button(page, 'Save').click();
  await expectBalances(page, { Ben: '−€1,166.37', 'Cleo (left)': '−€372.85' });

  await button(page, 'Recurring bills').click();
  await card(page, 'Rent').click();
  await answer(page, 'Pause');
  await expect(card(page, 'Rent')).toContainText('paused');
  await server.setTime('2027-04-02T09:00:00Z');
  await card(page, 'Rent').click();
  await answer(page, 'Stop');
  await answer(page, 'Stop bill');
  await expect(text(page, /^Add rent or internet once/)).toBeVisible();
  expect((await entriesOf(ana)).map(({ date }) => date)).toEqual([
    '2027-03-01',
    '2027-02-01',
  ]);
});
