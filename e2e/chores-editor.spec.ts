import { addChore, nextTurns, openChore } from './support/chores.ts';
import {
  button,
  card,
  choose,
  expect,
  field,
  heading,
  radio,
  test,
  text,
} from './support/index.ts';

async function centreOf(locator) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const STEPS = Array.from({ length: 12 }, (_, step) => (step + 1) / 12);
const POINTERS = {
  async mouse(page, from, toY) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    for (const part of STEPS) {
      await page.waitForTimeout(25);
      await page.mouse.move(from.x, from.y + (toY - from.y) * part);
    }
    await page.mouse.up();
  },
  async finger(page, from, toY) {
    const session = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', from);
    for (const part of STEPS) {
      await page.waitForTimeout(25);
      await touch('touchMove', {
        x: from.x,
        y: from.y + (toY - from.y) * part,
      });
    }
    await touch('touchEnd');
  },
};

for (const [pointer, move] of Object.entries(POINTERS)) {
  test(`the order is dragged with a ${pointer}, or moved with the arrows`, async ({
    server,
    openDevice,
  }) => {
    const { members } = await server.createFlat();
    const [ana, ben, cleo] = members;
    const page = await openDevice(ana, {
      path: 'chores/editor',
      hasTouch: pointer === 'finger',
    });
    const drag = async (name, ontoName) => {
      const { y } = await centreOf(page.getByTestId(`drag ${ontoName}`));
      await move(page, await centreOf(page.getByTestId(`drag ${name}`)), y);
    };
    const order = text(page, /^\d\. /);
    await field(page, 'Title').fill('Bins');
    await button(page, 'More').scrollIntoViewIfNeeded();
    await drag('Cleo', 'Ana');
    await expect(order).toHaveText(['1. Cleo', '2. Ana', '3. Ben']);
    await button(page, 'Move Ben up').click();
    await expect(order).toHaveText(['1. Cleo', '2. Ben', '3. Ana']);
    await drag('Cleo', 'Ben');
    await expect(order).toHaveText(['1. Ben', '2. Cleo', '3. Ana']);
    await button(page, 'Save').click();
    await expect
      .poll(async () => (await ana.sync()).chores)
      .toMatchObject([
        { rotation: [ben.id, cleo.id, ana.id], assigneeId: ben.id },
      ]);
  });
}

test('a finger on the names scrolls the form', async ({ openNewFlat }) => {
  const { page } = await openNewFlat({
    names: [...'ABCDEFGH'],
    path: 'chores/editor',
    hasTouch: true,
  });
  const before = await centreOf(text(page, '2. B'));
  await POINTERS.finger(page, before, before.y - 200);
  await expect
    .poll(async () => (await text(page, '2. B').boundingBox()).y)
    .toBeLessThan(before.y - 100);
});

test('the editor says the schedule in words and previews five turns', async ({
  openNewFlat,
}) => {
  const { page } = await openNewFlat({ path: 'chores' });
  await button(page, 'Add chore').click();
  await field(page, 'XP').fill('51');
  await button(page, 'Save').click();
  await expect(text(page, 'Title is required')).toBeVisible();
  await expect(
    text(page, 'XP must be a whole number from 1 to 50'),
  ).toBeVisible();
  await field(page, 'Title').fill('Bins');
  await field(page, 'XP').fill('5');
  await button(page, 'Leave Cleo out').click();
  await button(page, 'More').click();
  await field(page, 'Every how many weeks').fill('2');
  for (const name of ['Thu', 'Mon']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await expect(heading(page, 'Every 2 weeks on Mon and Thu')).toBeVisible();
  const turns = [
    'AnaMon 4 Jan',
    'BenThu 7 Jan',
    'AnaMon 18 Jan',
    'BenThu 21 Jan',
    'AnaMon 1 Feb',
  ];
  await expect(nextTurns(page)).toHaveText(turns);
  await button(page, 'Save').click();
  await openChore(page, 'Bins');
  await expect(nextTurns(page)).toHaveText(turns);
});

test('a new chore takes the suggested starter, or goes round with another', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat(['Ana', 'Ben']);
  await addChore(members);
  const page = await openDevice(members[0], { path: 'chores' });
  await button(page, 'Add chore').click();
  await field(page, 'Title').fill('Hall');
  await expect(button(page, 'Start with Ben')).toBeInViewport();
  await button(page, 'Start with Ben').click();
  await expect(text(page, /^Ben starts/)).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Add chore').click();
  await field(page, 'Title').fill('Stairs');
  await button(page, 'More').click();
  await choose(page, 'Same rotation as', 'Hall');
  await button(page, 'Save').click();
  await radio(page, 'All').click();
  await expect(text(page, 'Stairs')).toBeVisible();
  await expect(heading(page, 'Every week → Ben')).toHaveCount(1);
  const [, hall, stairs] = (await members[0].sync()).chores;
  expect(stairs).toMatchObject({
    assigneeId: members[1].id,
    sharedRotationId: expect.any(String),
  });
  expect(hall.sharedRotationId).toBe(stairs.sharedRotationId);
});

test('an edit does not put back a turn that was done while the form was open', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const { id } = await addChore(members);
  const page = await openDevice(members[0], { path: `chores/${id}` });
  await button(page, 'Edit chore').click();
  await field(page, 'Title').fill('Glass');
  await members[1].post(`/chores/${id}/complete`);
  await button(page, 'Save').click();
  await expect(text(page, 'Glass')).toBeVisible();
  await expect(nextTurns(page).first()).toHaveText('BenMon 11 Jan');
});

test('the finer schedules are said back, and saved as shown', async ({
  openNewFlat,
}) => {
  const { members, page } = await openNewFlat({ path: 'chores' });
  const box = (name) => page.getByRole('checkbox', { name, exact: true });
  await button(page, 'Add chore').click();
  await field(page, 'Title').fill('Oven');
  await button(page, 'More').click();
  await field(page, 'Every how many weeks').fill('3');
  await radio(page, 'The day done').click();
  await expect(
    heading(page, 'Every 3 weeks from the day it is done'),
  ).toBeVisible();

  await field(page, 'Every how many weeks').fill('1');
  await radio(page, 'The due day').click();
  await radio(page, 'Daily').click();
  await radio(page, 'Week').click();
  await expect(heading(page, 'Every day, passing on each week')).toBeVisible();
  await expect(nextTurns(page)).toHaveText(Array(5).fill(/^Ana/));

  await radio(page, 'Turn').click();
  await radio(page, 'Monthly').click();
  await radio(page, 'A weekday').click();
  for (const name of [/^(3rd|third)$/i, 'Tue', 'Mon']) await box(name).click();
  await expect(nextTurns(page)).toHaveText([
    /5 Jan/,
    /19 Jan/,
    /2 Feb/,
    /16 Feb/,
    /2 Mar/,
  ]);
  await button(page, 'Save').click();
  await expect(card(page, 'Oven')).toContainText('Tue 5 Jan');
  expect((await members[0].sync()).chores).toMatchObject([
    { weekdays: [2], weeksOfMonth: [1, 3] },
  ]);
});

test('a chore linked in February to one on the 31st is for the 31st', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const { id } = await addChore(members, {
    frequency: 'monthly',
    dueDay: '2027-01-31',
  });
  await members[0].post(`/chores/${id}/complete`);
  const page = await openDevice(members[0], { path: 'chores/editor' });
  await field(page, 'Title').fill('Oven');
  await button(page, 'More').click();
  await choose(page, 'Same rotation as', 'Bins');
  await expect(nextTurns(page).nth(1)).toHaveText('CleoWed 31 Mar');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await members[0].sync()).chores[1])
    .toMatchObject({ dueDay: '2027-02-28', dayOfMonth: 31 });
});
