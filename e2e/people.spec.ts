import {
  addName,
  equalExpense,
  PASSWORD,
  weeklyChore,
} from '@flatmate/backend/testing';
import {
  answer,
  button,
  card,
  choose,
  clipboard,
  expect,
  expectAccessible,
  field,
  formError,
  heading,
  radio,
  test,
  text,
  toast,
} from './support/index.ts';
import { spend } from './support/money.ts';

const membersOf = async (member) => (await member.sync()).members;

test('five people, six chores and rent take a handful of taps', async ({
  server,
  openNewFlat,
}) => {
  const { ana, page } = await openNewFlat({ names: ['Ana'] });
  await page.evaluate(() => {
    sessionStorage.taps = 0;
    addEventListener('pointerdown', () => sessionStorage.taps++, true);
  });
  await expectAccessible(page, 'first evening card');
  await button(page, 'Set up the flat').click();
  for (const name of ['Ben', 'Cleo', 'Typo', 'Dan']) {
    await field(page, 'Flatmate’s name').fill(name);
    await button(page, 'Add name').click();
  }
  await button(page, 'Remove Typo').click();
  await field(page, 'Flatmate’s name').fill('Eve');
  await expectAccessible(page, 'who lives here');
  await button(page, 'Next').click();

  await expect(text(page, '20 XP')).toBeVisible();
  await expectAccessible(page, 'starter chores');
  await button(page, 'Add 6 chores').click();
  await field(page, 'Amount').click();
  await field(page, 'Amount').fill('2000');
  await expectAccessible(page, 'rent');
  await button(page, 'Add the rent').click();

  await expect(
    page.getByRole('img', { name: 'QR code that joins Elm St' }),
  ).toBeVisible();
  await expectAccessible(page, 'ready');
  await button(page, 'Share link').click();
  await expect
    .poll(() => clipboard(page))
    .toMatch(/^Join Elm St .*pick your name/);
  await button(page, 'Done').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(button(page, 'Set up the flat')).toBeHidden();
  expect(
    Number(await page.evaluate(() => sessionStorage.taps)),
  ).toBeLessThanOrEqual(25);

  await server.setTime('2027-02-01T09:00:00Z');
  const { members, chores, ledger } = await ana.sync();
  expect(members.map(({ displayName }) => displayName)).toEqual([
    'Ana',
    'Ben',
    'Cleo',
    'Dan',
    'Eve',
  ]);
  expect(chores).toHaveLength(6);
  expect(new Set(chores.map(({ assigneeId }) => assigneeId)).size).toBe(5);
  expect(ledger.balances.map(({ netMinor }) => netMinor)).toEqual([
    160000, -40000, -40000, -40000, -40000,
  ]);
});

test('a link leads through sign-up and a reload to my name, chores and balance', async ({
  server,
  openDevice,
}) => {
  const { flat, members } = await server.createFlat(['Ana']);
  const [ana] = members;
  await addName(ana, 'Cleo');
  const dan = await addName(ana, 'Dan');
  await ana.post('/chores', weeklyChore([dan, ana]));
  await spend(ana, [ana, dan]);

  const page = await openDevice(null, { path: `join/${flat.inviteCode}` });
  await expect(page).toHaveURL(/sign-in/);
  await page.reload();
  await field(page, 'Your name').fill('Daniel');
  await field(page, 'E-mail').fill('daniel@example.com');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(heading(page, 'Join Elm St')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Join')).toBeDisabled();
  await radio(page, 'Dan').click();
  await expectAccessible(page, 'which one');
  await button(page, 'Join as Dan').click();

  await expect(text(page, 'Bins')).toBeVisible();
  await expect(text(page, /€5\.00/).first()).toBeVisible();
  expect(
    await page.evaluate(() => localStorage['pending-invite']),
  ).toBeUndefined();
});

test('a newcomer pastes the link, gives a first day, and joins rotations and bills', async ({
  server,
  openDevice,
}) => {
  const { flat, members } = await server.createFlat(['Ana', 'Ben']);
  const [ana] = members;
  const monthly = { frequency: 'monthly', dueDay: '2027-02-01' };
  await ana.post('/chores', weeklyChore(members));
  await ana.post('/chores', weeklyChore(members, { title: 'Upstairs' }));
  await ana.post(
    '/bills',
    equalExpense(members, { description: 'Internet', ...monthly }),
  );
  const admin = await openDevice(ana);
  const eve = await server.signUp('Eve');
  const page = await openDevice(eve);
  await radio(page, 'Join flat').click();
  await field(page, 'Invite code').fill(
    `${server.url}/app/join/${flat.inviteCode}`,
  );
  await button(page, 'Join flat').click();
  await radio(page, 'On a day').click();
  await field(page, 'First day').fill('2027-01-15');
  await expectAccessible(page, 'first day');
  await button(page, 'Join').click();
  await expect(text(page, 'Welcome to the flat')).toBeVisible();

  await ana.post('/chores', weeklyChore([ana, eve], { title: 'Plants' }));
  await expect(text(admin, 'Eve is new here')).toBeVisible();
  await expectAccessible(admin, 'newcomer card');
  await button(admin, 'Choose which to join').click();
  await expect(text(admin, /from Mon 1 Feb$/)).toBeVisible();
  await admin.getByRole('checkbox', { name: 'Upstairs' }).click();
  await expectAccessible(admin, 'newcomer');
  await button(admin, 'Add to 1 rotation and 1 bill').click();
  await expect(toast(admin)).toContainText('Eve joined');
  await expect(text(admin, 'Eve is new here')).toBeHidden();

  const { chores, bills, members: all } = await ana.sync();
  expect(all[2].stays).toEqual([{ from: '2027-01-15', to: null }]);
  expect(
    chores
      .filter(({ rotation }) => rotation.includes(eve.id))
      .map(({ title }) => title),
  ).toEqual(['Bins', 'Plants']);
  expect(bills[0].shares).toHaveLength(3);
});

test('a name that was picked meanwhile, and a replaced code, say what to do', async ({
  server,
  openDevice,
}) => {
  const { flat, members } = await server.createFlat(['Ana']);
  const dan = await addName(members[0], 'Dan');
  await addName(members[0], 'Cleo');
  const page = await openDevice(await server.signUp('Dan'), {
    path: `join/${flat.inviteCode}`,
  });
  await expect(radio(page, 'Dan')).toBeChecked();
  await (
    await server.signUp()
  ).post('/flats/join', { code: flat.inviteCode, as: dan.id });
  await button(page, 'Join as Dan').click();
  await expect(formError(page)).toContainText('not free to claim');
  await expect(radio(page, 'Dan')).toBeHidden();

  await members[0].post(`/flats/${flat.id}/invite-code`);
  await page.reload();
  await expect(formError(page)).toContainText('No flat has this code');
  await button(page, 'Enter another code').click();
  await expect(radio(page, 'Create flat')).toBeVisible();
});

test('the admin takes a wrong claim back, and merges a name', async ({
  server,
  openDevice,
}) => {
  const { flat, members } = await server.createFlat(['Ana', 'Sam']);
  const [ana, sam] = members;
  const [name, dan] = [await addName(ana, 'Sam'), await addName(ana, 'Dan')];
  await spend(ana, [sam, name]);
  const eve = await server.signUp('Eve');
  await eve.post('/flats/join', { code: flat.inviteCode, as: dan.id });
  const claimer = await openDevice(eve);
  const page = await openDevice(ana, { path: 'settings' });
  await card(page, 'Eve').scrollIntoViewIfNeeded();
  await expectAccessible(page, 'members');

  await card(page, 'Eve').click();
  await expectAccessible(page, 'claimer');
  await card(page, 'Take the claim back').click();
  await answer(page, 'Take it back');
  await expect(card(page, 'Dan')).toBeVisible();
  await expect(radio(claimer, 'Create flat')).toBeVisible();

  await card(page, 'Sam \\(2\\)').click();
  await expectAccessible(page, 'name');
  await card(page, 'Merge into a member').click();
  await radio(page, 'Sam (1)').click();
  await expect(page.getByRole('dialog')).toContainText(/5\.00 → .*10\.00/);
  await expectAccessible(page, 'merge');
  await answer(page, 'Merge');
  await expect(text(page, '3 members')).toBeVisible();
});

test('a name is added, dated, moved out and moved back in', async ({
  openNewFlat,
}) => {
  const { ana, page } = await openNewFlat({ names: ['Ana'], path: 'settings' });
  await button(page, 'Add a flatmate by name').click();
  await field(page, 'Name').fill('Dan');
  await expectAccessible(page, 'add a name');
  await answer(page, 'Add');
  await card(page, 'Dan').click();
  await card(page, 'Days lived here').click();
  await radio(page, 'On a day').click();
  await field(page, 'First day').fill('2026-10-01');
  await answer(page, 'Save');

  await button(page, 'Move out').click();
  await field(page, 'Dan’s last day').fill('2026-09-01');
  await button(page, 'Move out Dan').click();
  await answer(page, 'Move out');
  await expect(formError(page)).toContainText('cannot be before the first');
  await field(page, 'Dan’s last day').fill('2026-12-20');
  await button(page, 'Move out Dan').click();
  await answer(page, 'Move out');
  await button(page, 'Move back in').click();
  await answer(page, 'Move in');
  await expect(button(page, 'Move out')).toBeVisible();
  expect((await membersOf(ana))[1].stays).toEqual([
    { from: '2026-10-01', to: '2026-12-20' },
    { from: '2027-01-04', to: null },
  ]);
});

test('several trips are kept, for a name too, and coming home early keeps the days gone', async ({
  server,
  openDevice,
}) => {
  const [ana] = (await server.createFlat(['Ana', 'Ben'])).members;
  await addName(ana, 'Dan');
  const page = await openDevice(ana, { path: 'chores/away' });
  async function addTrip(from, to) {
    await button(page, 'Add days away').click();
    await field(page, 'First day').fill(from);
    await field(page, 'Last day').fill(to);
    await answer(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await expectAccessible(page, 'no trips');
  await addTrip('2027-01-01', '2027-01-08');
  await addTrip('2027-03-01', '2027-03-05');
  await button(page, /^More for/)
    .first()
    .click();
  await answer(page, 'Back home today');
  await expect(heading(page, 'Past')).toBeVisible();
  await expectAccessible(page, 'trips');

  await choose(page, 'Who', 'Dan');
  await addTrip('2027-02-01', '2027-02-02');
  expect(await membersOf(ana)).toMatchObject([
    {
      absences: [
        { from: '2027-01-01', to: '2027-01-03' },
        { from: '2027-03-01' },
      ],
    },
    { absences: [] },
    { absences: [{ from: '2027-02-01' }] },
  ]);
  await button(page, /^More for/).click();
  await answer(page, 'Not going');
  await answer(page, 'Delete');
  await expect(text(page, /^No days away yet/)).toBeVisible();
});

test('a leaver sees what changes, and afterwards settles their own debt', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const [ana, ben] = members;
  await ana.post('/chores', weeklyChore(members));
  await ana.post(
    '/bills',
    equalExpense(members, {
      description: 'Rent',
      frequency: 'monthly',
      dueDay: '2027-02-01',
    }),
  );
  await spend(ana, [ana, ben]);
  const admin = await openDevice(ana, { path: 'settings' });
  await card(admin, 'How to pay you').click();
  await field(admin, 'IBAN, link or phone number').fill('GB33 BUKB 2020');
  await answer(admin, 'Save');

  const page = await openDevice(ben, { path: 'settings' });
  let letStatementThrough;
  const held = new Promise((release) => (letStatementThrough = release));
  await page.route(/\/statements\//, (route) =>
    held.then(() => route.continue()),
  );
  await button(page, 'Leave flat').click();
  for (const shown of ['You owe Ana', 'GB33 BUKB 2020', 'Rent', 'Bins']) {
    await expect(text(page, shown)).toBeVisible();
  }
  await expectAccessible(page, 'leaving');
  await button(page, 'Share the statement').click();
  letStatementThrough();
  await expect
    .poll(() => clipboard(page))
    .toMatch(/Pay Ana €5.00: GB33 BUKB 2020\s+\S+ Groceries/);
  await button(page, 'Leave Elm St').click();
  await answer(page, 'Leave');

  await expect(card(page, 'Elm St')).toBeVisible();
  await expectAccessible(page, 'former flats');
  await card(page, 'Elm St').click();
  await button(page, 'Copy how to pay Ana').click();
  await expect.poll(() => clipboard(page)).toBe('GB33 BUKB 2020');
  await expectAccessible(page, 'former flat');
  await button(page, 'Record payment with Ana').click();
  await answer(page, 'Record payment');
  await expect(text(page, /^Settled up/)).toBeVisible();
  await page.reload();
  await expectAccessible(page, 'settled');
  await button(page, 'Void Ben paid Ana').click();
  await answer(page, 'Void');
  await expect(text(page, 'You owe Ana')).toBeVisible();
});

test('a last day to come can be cancelled, and otherwise ends the membership', async ({
  server,
  openNewFlat,
}) => {
  const { cleo, page } = await openNewFlat({ path: 'settings' });
  async function plan() {
    await button(page, 'Leave flat').click();
    await field(page, 'Last day').fill('2027-01-06');
    await button(page, 'Set the last day').click();
    await expect(formError(page)).toHaveText('Choose who becomes the admin');
    await choose(page, 'Next admin', 'Cleo');
    await button(page, 'Set the last day').click();
    await expect(text(page, /^Admin · Last day/)).toBeVisible();
  }
  await plan();
  await button(page, 'Leave flat').click();
  await button(page, 'Stay after all').click();
  await expect(text(page, 'Admin')).toBeVisible();

  await plan();
  await server.setTime('2027-01-07T00:00:01Z');
  await expect(radio(page, 'Create flat')).toBeVisible();
  expect((await cleo.sync()).flat.adminId).toBe(cleo.id);
});

test('a last day to come warns whoever it would lock out, or hold to a claim', async ({
  server,
  openDevice,
}) => {
  const { flat, members } = await server.createFlat(['Ana']);
  const [ana] = members;
  const dan = await addName(ana, 'Dan');
  async function plan(member) {
    const page = await openDevice(member, { path: 'settings' });
    await button(page, 'Leave flat').click();
    await field(page, 'Last day').fill('2027-01-06');
    await button(page, 'Set the last day').click();
    await expect(page.getByRole('dialog')).toContainText(
      'Leave Elm St after Wed 6 Jan?',
    );
    return page.getByRole('dialog');
  }
  await expect(await plan(ana)).toContainText(flat.inviteCode);

  const eve = await server.signUp('Eve');
  await eve.post('/flats/join', { code: flat.inviteCode, as: dan.id });
  await expect(await plan(eve)).toContainText('take the claim back instead');
});
