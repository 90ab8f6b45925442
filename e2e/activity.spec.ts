import { equalExpense, weeklyChore } from '@flatmate/backend/testing';
import {
  button,
  card,
  expect,
  expectAccessible,
  test,
  text,
} from './support/index.ts';

test('Home counts what others have done since I last looked, and a chore shows its part', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const [ana, ben, cleo] = members;
  const chore = await ana.post('/chores', weeklyChore(members));
  const page = await openDevice(cleo);
  await card(page, 'Activity · 3 new').click();
  await expect(text(page, /^Ana added “Bins”/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Activity')).toBeVisible();

  await ana.patch(`/chores/${chore.id}`, { rotation: [ben.id, cleo.id] });
  await ben.post('/expenses', equalExpense(members));
  await card(page, 'Activity · 2 new').click();
  await expect(text(page, /^New · /)).toHaveCount(2);
  await expectAccessible(page, 'activity');

  await page.goto(`chores/${chore.id}`);
  await button(page, 'Show activity').click();
  await expect(text(page, /^Ana (edited|changed) “Bins”/)).toBeVisible();
  await expect(text(page, /Groceries/)).toBeHidden();
});
