import { expect } from '@playwright/test';
import {
  answer,
  button,
  card,
  choose,
  expectAccessible,
  field,
  formError,
  radio,
  test,
  text,
  toast,
} from './support/index.ts';

async function rentsOf(member) {
  const { members, ledger } = await member.sync();
  const nameOf = (id) =>
    members.find(({ userId }) => userId === id).displayName;
  return ledger.entries
    .map(({ shares }) =>
      Object.fromEntries(
        shares.map(({ userId, shareMinor }) => [
          nameOf(userId),
          shareMinor / 100,
        ]),
      ),
    )
    .reverse();
}

/** Ana, Ben and Cleo in rooms of 600, 500 and 300, with April posted. */
async function flatInApril(server) {
  await server.setTime('2027-04-10T10:00:00Z');
  const { flat, members } = await server.createFlat();
  const [ana] = members;
  await ana.post('/rooms/plan', {
    rooms: Object.entries({ Front: 60_000, Garden: 50_000, Box: 30_000 }).map(
      ([name, rentMinor], place) => ({
        name,
        rentMinor,
        userId: members[place].id,
      }),
    ),
  });
  await ana.post('/bills', {
    description: 'Rent',
    amountMinor: 140_000,
    payerId: ana.id,
    byRoom: true,
    covers: { side: 'after', count: 'lived' },
    frequency: 'monthly',
    dueDay: '2027-04-01',
  });
  return { flat, members };
}

test('one flatmate leaves and another joins, typing only the two dates, and two months of rent are right', async ({
  server,
  openDevice,
}) => {
  const {
    flat,
    members: [ana, , cleo],
  } = await flatInApril(server);
  const leaver = await openDevice(cleo, {
    path: `people/${cleo.id}/moving-out`,
  });
  await field(leaver, 'Last day').fill('2027-04-20');
  await expect(text(leaver, '€100.00 less')).toBeVisible();
  await expect(text(leaver, /settle up once it is set/)).toBeVisible();
  await expect(card(leaver, 'You owe')).toBeHidden();
  await expectAccessible(leaver, 'rooms-leaving');
  await button(leaver, 'Set the last day').click();
  await expect(toast(leaver)).toContainText('Last day set');
  await leaver.goto(`people/${cleo.id}/moving-out`);
  await expect(card(leaver, 'You owe')).toContainText('€200.00');

  const page = await openDevice(await server.signUp('Dev'), {
    path: `join/${flat.inviteCode}`,
  });
  await expect(button(page, 'Room: Box · €300.00')).toBeVisible();
  await button(page, 'Join').click();
  await expect(formError(page)).toHaveText('Choose “From the start” or a day');
  await radio(page, 'On a day').click();
  await field(page, 'First day').fill('2027-04-26');
  await expect(text(page, /already posted would be €50.00/)).toBeVisible();
  await expectAccessible(page, 'rooms-joining');
  await button(page, 'Join').click();

  await expect(card(page, '“Box” will be empty 21–25 April')).toContainText(
    'Ana: €27.28 more · Ben: €22.72 more',
  );
  await expectAccessible(page, 'rooms-home');
  await server.setTime('2027-05-01T10:00:00Z');
  expect(await rentsOf(ana)).toEqual([
    { Ana: 627.28, Ben: 522.72, Cleo: 200, Dev: 50 },
    { Ana: 600, Ben: 500, Dev: 300 },
  ]);
});

test('a replacement, a swap and a sub-let each show the rent before and after', async ({
  server,
  openDevice,
}) => {
  const {
    members: [ana],
  } = await flatInApril(server);
  const page = await openDevice(ana, { path: 'rooms' });
  await card(page, 'Replace a flatmate').click();
  await choose(page, 'Who moves out', 'Cleo');
  await field(page, 'Last day').fill('2027-04-30');
  await field(page, 'First day').fill('2027-04-29');
  await button(page, 'Replace').click();
  await expect(formError(page)).toHaveText('Name is required');
  await field(page, 'Name').fill('Dev');
  await expect(text(page, 'was €300.00')).toBeVisible();
  await text(page, '€10.00 more').scrollIntoViewIfNeeded();
  await expectAccessible(page, 'rooms-replace');
  await button(page, 'Replace').click();

  await card(page, 'Swap rooms').click();
  await choose(page, 'Who', 'Ana');
  await choose(page, 'Swaps with', 'Ben');
  await field(page, 'First day in the new rooms').fill('2027-05-01');
  await expect(text(page, 'was €600.00')).toBeVisible();
  await button(page, 'Swap').click();

  await card(page, 'Sub-let a room').click();
  await field(page, 'Name').fill('Eli');
  await field(page, 'First day').fill('2027-05-01');
  await field(page, 'Last day').fill('2027-05-31');
  await expect(text(page, 'was €600.00')).toBeVisible();
  await button(page, 'Sub-let the room').click();

  await expect(card(page, 'Garden')).toContainText('Eli · 1–31 May');
  await expectAccessible(page, 'rooms');
  await card(page, 'Change your room').click();
  await choose(page, 'Room', 'Pays no rent');
  await radio(page, 'On a day').click();
  await field(page, 'First day').fill('2027-07-01');
  await answer(page, 'Save');
  await expect(card(page, 'Change your room')).toContainText(
    'From Thu 1 Jul: Pays no rent',
  );
  await server.setTime('2027-05-01T10:00:00Z');
  expect(await rentsOf(ana)).toEqual([
    { Ana: 600, Ben: 500, Cleo: 290, Dev: 10 },
    { Ben: 600, Dev: 300, Eli: 500 },
  ]);
});

test('a leaver who has paid sees the offer, and is not settled up until it is decided', async ({
  server,
  openDevice,
}) => {
  const {
    flat,
    members: [ana, ben, cleo],
  } = await flatInApril(server);
  await server.setTime('2027-05-02T10:00:00Z');
  for (const [payer, amountMinor] of [
    [ben, 100_000],
    [cleo, 60_000],
  ]) {
    await payer.post('/settlements', {
      fromId: payer.id,
      toId: ana.id,
      amountMinor,
      date: '2027-05-02',
    });
  }
  await cleo.delete(`/flats/${flat.id}/members/${cleo.id}?movedOut=2027-04-20`);
  const former = await openDevice(cleo, { path: `former-flats/${flat.id}` });
  await expect(text(former, '€400.00 less, waiting for Ana')).toBeVisible();
  const home = await openDevice(ben);
  await expect(card(home, 'Your share would change')).toContainText(
    'more, waiting for Ana',
  );
  for (const reader of [former, home]) {
    await expect(text(reader, /settled up/i)).toHaveCount(0);
  }

  const page = await openDevice(ana, { path: 'expenses/resplit' });
  await button(page, 'Re-split all').waitFor();
  await expectAccessible(page, 'rooms-offers');
  await button(page, 'Re-split all').click();
  await expect(text(page, 'Nothing is left to re-split.')).toBeVisible();
  expect(await cleo.get('/me/former-flats')).toMatchObject([
    { netMinor: 40_000 },
  ]);
});

test('rooms come from set-up, or from a rent by shares', async ({
  server,
  openNewFlat,
  openDevice,
}) => {
  const { page, ana } = await openNewFlat({ path: 'first-evening' });
  await button(page, 'Next').click();
  await button(page, /^Add \d+ chores/).click();
  await radio(page, 'By room').click();
  for (const [name, rent] of Object.entries({
    Ana: '600',
    Ben: '500',
    Cleo: '300',
  })) {
    await field(page, `${name}’s room`).fill(rent);
  }
  await expectAccessible(page, 'rooms-set-up');
  await button(page, 'Add the rent').click();
  await button(page, 'Done').waitFor();

  const { members } = await server.createFlat();
  await members[0].post('/bills', {
    description: 'Rent',
    amountMinor: 140_000,
    payerId: members[0].id,
    splitMethod: 'shares',
    participants: members.map(({ id }, place) => ({
      userId: id,
      weight: [6, 5, 3][place],
    })),
    frequency: 'monthly',
    dueDay: '2027-02-01',
  });
  const nextDoor = await openDevice(members[0], { path: 'expenses/bills' });
  await card(nextDoor, 'Split the rent by room').click();
  await button(nextDoor, 'Make these rooms').click();
  await expect(toast(nextDoor)).toContainText('“Rent” now goes by room');

  await server.setTime('2027-02-01T10:00:00Z');
  for (const admin of [ana, members[0]]) {
    expect(await rentsOf(admin)).toEqual([{ Ana: 600, Ben: 500, Cleo: 300 }]);
    expect((await admin.sync()).bills).toMatchObject([{ byRoom: true }]);
  }
});
