import {
  answer,
  button,
  expect,
  expectAccessible,
  field,
  formError,
  radio,
  test,
  text,
  toast,
} from './support/index.ts';

const dinner = {
  question: 'Dinner on Friday?',
  options: ['Pizza', 'Curry', 'Soup'],
};

test('check 9: results are hidden until voting, and voting ends at the closing time', async ({
  server,
  openDevice,
  openNewFlat,
}) => {
  const { ben, page } = await openNewFlat({
    names: ['Ana', 'Ben'],
    path: 'polls',
    timezoneId: 'America/Los_Angeles',
  });
  await expectAccessible(page, 'polls-empty');
  await button(page, 'Create poll').click();
  await field(page, 'Question').fill(dinner.question);
  await button(page, 'Add option').click();
  for (const [index, option] of dinner.options.entries()) {
    await field(page, `Option ${index + 1}`).fill(option);
  }
  await page.getByRole('switch', { name: 'Close at a set time' }).click();
  await field(page, 'Date').fill('2027-01-04');
  await field(page, 'Time').fill('09:00');
  await button(page, 'Create poll').click();
  await expect(formError(page)).toHaveText(
    'Choose a closing time in the future',
  );
  await expectAccessible(page, 'create-poll');
  await field(page, 'Time').fill('18:00');
  await button(page, 'Create poll').click();

  await expect(
    text(page, 'Asked by Ana · Closes today at 18:00'),
  ).toBeVisible();
  const other = await openDevice(ben, { path: 'polls' });
  await button(other, /^Dinner/).click();
  await radio(other, 'Curry').click();
  await expect(radio(other, 'Curry')).toContainText('1 vote');
  await expect(text(page, /\d votes?$/)).toHaveCount(0);

  await radio(page, 'Pizza').click();
  await expect(text(page, /\d votes?$/)).toHaveText([
    '1 vote',
    '1 vote',
    '0 votes',
  ]);
  await radio(other, 'Pizza').click();
  await expect(text(page, /\d votes?$/)).toHaveText([
    '2 votes',
    '0 votes',
    '0 votes',
  ]);
  await expectAccessible(page, 'poll');

  await server.setTime('2027-01-04T18:00:00Z');
  await expect(text(page, 'Voting has ended. 2 people voted.')).toBeVisible();
  await expect(radio(page, 'Soup')).toHaveCount(0);
  await expect(text(page, '2 votes · Your choice')).toBeVisible();
  await expectAccessible(page, 'poll-closed');
  await button(page, 'Back').click();
  await radio(page, 'Closed').click();
  await expect(button(page, /^Dinner/)).toContainText('Result: Pizza');
  await expectAccessible(page, 'polls');
});

test('options can be removed, and their faults show beside them', async ({
  openNewFlat,
}) => {
  const { ana, page } = await openNewFlat({
    names: ['Ana'],
    path: 'polls/new',
  });
  await field(page, 'Question').fill('Paint?');
  for (let count = 0; count < 4; count++) {
    await button(page, 'Add option').click();
  }
  await expect(button(page, 'Add option')).toBeHidden();
  for (const [index, option] of [
    'Red',
    'red',
    'Blue',
    '',
    'Green',
    'Grey',
  ].entries()) {
    await field(page, `Option ${index + 1}`).fill(option);
  }
  await button(page, 'Create poll').click();
  await expect(formError(page)).toHaveText([
    'This option is listed twice',
    'Option is required',
  ]);
  await button(page, 'Remove option 4').click();
  await button(page, 'Remove option 2').click();
  await button(page, 'Create poll').click();
  await expect(radio(page, 'Grey')).toBeVisible();
  expect((await ana.sync()).polls[0].options.map(({ text }) => text)).toEqual([
    'Red',
    'Blue',
    'Green',
    'Grey',
  ]);
});

test('a multiple-choice poll takes several options, and only its creator closes it', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = (await server.createFlat(['Ana', 'Ben'])).members;
  const { id } = await ben.post('/polls', { ...dinner, multi: true });
  const page = await openDevice(ana, { path: `polls/${id}` });
  await expect(button(page, 'Vote')).toBeDisabled();
  await expect(button(page, 'Close poll')).toBeHidden();
  await page.getByRole('checkbox', { name: 'Pizza' }).click();
  await page.getByRole('checkbox', { name: 'Soup' }).click();
  await expectAccessible(page, 'poll-multiple');
  await button(page, 'Vote').click();
  await expect(text(page, /\d votes?$/)).toHaveText([
    '1 vote',
    '0 votes',
    '1 vote',
  ]);

  const creator = await openDevice(ben, { path: `polls/${id}` });
  await button(creator, 'Close poll').click();
  await answer(creator, 'Close poll');
  for (const device of [page, creator]) {
    await expect(
      text(device, 'Voting has ended. 1 person voted.'),
    ).toBeVisible();
  }
});

test('offline, a vote fails at once and a poll still closes on time', async ({
  server,
  openDevice,
}) => {
  const [ana] = (await server.createFlat(['Ana'])).members;
  const { id } = await ana.post('/polls', {
    ...dinner,
    closesAt: '2027-01-04T18:00:00Z',
  });
  const page = await openDevice(ana, {
    path: `polls/${id}`,
    blockSocket: true,
  });
  await page.context().setOffline(true);
  await radio(page, 'Pizza').click();
  await expect(toast(page)).toContainText('offline');
  await expect(radio(page, 'Pizza')).not.toBeChecked();
  await server.setTime('2027-01-04T18:00:00Z');
  await expect(radio(page, 'Pizza')).toHaveCount(0);
  await page.context().setOffline(false);
  await expect(text(page, 'Voting has ended. 0 people voted.')).toBeVisible();
});

test('on a slow connection the last tapped option is the vote', async ({
  server,
  openDevice,
}) => {
  const [ana] = (await server.createFlat(['Ana'])).members;
  const { id, options } = await ana.post('/polls', dinner);
  const page = await openDevice(ana, { path: `polls/${id}` });
  let letThrough;
  const gate = new Promise((resolve) => (letThrough = resolve));
  await page.route(/\/vote$/, (route) => gate.then(() => route.continue()));
  for (const option of ['Pizza', 'Soup', 'Curry']) {
    await radio(page, option).click();
  }
  await expect(radio(page, 'Curry')).toBeChecked();
  await button(page, 'Back').click();
  letThrough();
  await expect
    .poll(async () => (await ana.sync()).polls[0].myOptionIds)
    .toEqual([options[1].id]);
});

test('leaving with unsent choices asks, and a long summary is cut', async ({
  server,
  openDevice,
}) => {
  const [ana] = (await server.createFlat(['Ana'])).members;
  const options = ['Pizza', 'Curry'].map((dish) =>
    `${dish} from the place on the corner `.repeat(3).trim(),
  );
  await ana.post('/polls', { ...dinner, options, multi: true });
  const page = await openDevice(ana, { path: 'polls' });
  await button(page, /^Dinner/).click();
  for (const name of options) {
    await page.getByRole('checkbox', { name }).click();
  }
  await button(page, 'Back').click();
  await answer(page, 'Keep editing');
  await button(page, 'Vote').click();
  await expect(button(page, 'Change vote')).toBeDisabled();
  await button(page, 'Back').click();
  const lines = await text(page, /^You voted/).evaluate(
    (summary) =>
      summary.clientHeight / parseFloat(getComputedStyle(summary).lineHeight),
  );
  expect(lines).toBeCloseTo(2);
});

test('its creator deletes a poll that a flatmate has open', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = (await server.createFlat()).members;
  const path = `polls/${(await ben.post('/polls', dinner)).id}`;
  const [page, other] = [
    await openDevice(ben, { path }),
    await openDevice(ana, { path }),
  ];
  await radio(other, 'Pizza').waitFor();
  await expect(button(other, 'Delete poll')).toBeHidden();
  await button(page, 'Delete poll').click();
  await answer(page, 'Delete');
  await expect(text(page, /^No open polls/)).toBeVisible();
  await expect(text(other, 'This poll is no longer here.')).toBeVisible();
});
