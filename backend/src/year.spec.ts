import { addDays, addMonths } from '@flatmate/core';
import { expect, it } from 'vitest';
import { expectSoundLedger } from './ledger/testing/ledger-calls.ts';
import {
  diceOf,
  rentOnPaper,
  roomOn,
  splitOnPaper,
} from './ledger/testing/paper-books.ts';
import { memberPath } from './testing/index.ts';
import { useServer } from './testing/use-server.ts';

const FIRST_DAY = '2027-02-01';
const LAST_DAY = '2028-01-30';
const ROOM_RENTS = [50_000, 70_000, 40_000, 30_000];
const RENT = 190_000;
const INTO_KITTY = 3_000;
const JOBS = ['Bath', 'Kitchen', 'Floors', 'Bins', 'Hall'];
const server = useServer({ now: `${FIRST_DAY}T10:00:00Z` });

const withoutZeros = (sums) =>
  Object.fromEntries(sums.filter(([, minor]) => minor !== 0));

/** Who lives where and who has paid what, as a flatmate would keep it by hand. */
class Paper {
  people: any[] = [];
  orders: any[] = [];
  #sums = {};

  here = (day) =>
    this.people.filter((person) => roomOn(person, day, this.people));
  sums = (potId?) => withoutZeros(Object.entries(this.#sums[potId] ?? {}));

  #add(potId, id, minor) {
    const sums = (this.#sums[potId] ??= {});
    if (id !== potId) sums[id] = (sums[id] ?? 0) + minor;
  }

  pay({ potId, fromId, toId, amountMinor }) {
    this.#add(potId, fromId, amountMinor);
    this.#add(potId, toId, -amountMinor);
  }

  spend({ potId, payerId, amountMinor }: any, people, shares) {
    this.#add(potId, payerId, amountMinor);
    people.forEach(({ id }, place) => this.#add(potId, id, -shares[place]));
  }

  countMonth(day) {
    const { people } = this;
    const rent = { payerId: people[0].id, amountMinor: RENT };
    this.spend(rent, people, rentOnPaper(RENT, day, people));
    for (const { payer, ...order } of this.orders) {
      if (order.dueDay <= day && day <= payer.to) this.pay(order);
    }
  }
}

/** Ana pays the landlord. Ben and Eve share a room and settle together. */
async function setUp() {
  const { flat, members } = await server.createFlat([
    'Ana',
    'Ben',
    'Cleo',
    'Dan',
    'Eve',
  ]);
  const [ana, ben, , , eve] = members as any[];
  const paper = new Paper();
  const rooms: any[] = [];
  for (const rentMinor of ROOM_RENTS) {
    rooms.push(
      await ana.post('/rooms', { name: `Room ${rooms.length}`, rentMinor }),
    );
  }
  const kitty = await ana.post('/pots', { name: 'Kitty' });
  const deposit = await ana.post('/pots', { name: 'Deposit' });

  function arrive(person, from, room) {
    const moves = [{ from: '', room }];
    paper.people.push(
      Object.assign(person, { from, to: 'never', room, moves }),
    );
  }
  async function pay(recorder, payment) {
    await recorder.post('/settlements', payment);
    paper.pay(payment);
  }
  async function startOrders(payer, dueDay) {
    const orders: any[] = [
      { potId: kitty.id, toId: kitty.id, amountMinor: INTO_KITTY },
    ];
    if (payer !== ana && payer !== eve) {
      orders.push({ toId: ana.id, amountMinor: payer.room.rentMinor });
    }
    for (const terms of orders) {
      const order = { ...terms, fromId: payer.id, dueDay };
      await payer.post('/bills', {
        ...order,
        kind: 'settlement',
        frequency: 'monthly',
      });
      paper.orders.push({ ...order, payer });
    }
  }

  await ben.patch(memberPath(ben, ben), { settlesWith: eve.id });
  for (const [place, member] of members.entries()) {
    const room = rooms[place] ?? ben.room;
    await member.put(`${memberPath(member, member)}/room`, { roomId: room.id });
    arrive(member, '', room);
    await startOrders(member, FIRST_DAY);
    await pay(member, {
      potId: deposit.id,
      fromId: member.id,
      toId: deposit.id,
      amountMinor: room.rentMinor,
      date: FIRST_DAY,
    });
  }
  await ana.post('/bills', {
    description: 'Rent',
    amountMinor: RENT,
    payerId: ana.id,
    byRoom: true,
    frequency: 'monthly',
    dueDay: FIRST_DAY,
    covers: { side: 'after', count: 'lived' },
  });
  const choreIds: string[] = [];
  for (const title of JOBS) {
    const { id } = await ana.post('/chores', {
      title,
      frequency: 'weekly',
      dueAt: `${addDays(FIRST_DAY, 6)}T12:00:00Z`,
      rotation: members.map((member) => member.id),
    });
    choreIds.push(id);
  }
  await ana.post('/wheels', { choreIds });
  return { flat, ana, paper, kitty, deposit, arrive, pay, startOrders };
}

/** The newcomer takes the room, buys the leaver out of the deposit, and starts their own standing orders. */
async function replace(
  scene,
  leaver,
  { today, movedOut, movedIn, isNamedFirst },
) {
  const { ana, flat, deposit } = scene;
  await leaver.patch(memberPath(leaver, leaver), { movedOut });
  leaver.to = movedOut;
  const newcomer = await server.signUp(`After ${leaver.name}`);
  const arrival = { movedIn, roomId: leaver.room.id };
  const name =
    isNamedFirst &&
    (await ana.post(`/flats/${flat.id}/members`, {
      displayName: 'Next',
      ...arrival,
    }));
  await newcomer.post('/flats/join', {
    code: flat.inviteCode,
    ...(name ? { as: name.userId } : arrival),
  });
  newcomer.flatId = flat.id;
  scene.arrive(newcomer, movedIn, leaver.room);
  await scene.startOrders(newcomer, addMonths(`${movedIn.slice(0, 7)}-01`, 1));
  await scene.pay(newcomer, {
    potId: deposit.id,
    fromId: newcomer.id,
    toId: leaver.id,
    amountMinor: leaver.room.rentMinor,
    date: today,
  });
}

async function subLet({ ana, flat, paper }, holder, { from, to }) {
  const { userId: id } = await ana.post(`/flats/${flat.id}/members`, {
    displayName: 'Guest',
    movedIn: from,
  });
  await ana.patch(memberPath(ana, { id }), { movedOut: to });
  holder.subLet = { from, to, letTo: id };
  await holder.post('/absences', holder.subLet);
  paper.people.push({ id, from, to, moves: [] });
}

async function shop({ paper }, shopper, expense) {
  await shopper.post('/expenses', {
    ...expense,
    description: 'Shop',
    everyone: true,
  });
  const here = paper.here(expense.date);
  paper.spend(
    expense,
    here,
    splitOnPaper(
      expense.amountMinor,
      here.map(() => 1n),
    ),
  );
}

/** Everyone does what they hold, and `ahead` counts how far that is from their part of the week's jobs. */
async function doChores({ ana, paper }, today) {
  const here = paper.here(today);
  const { chores } = await ana.sync();
  const held = here.map(({ id }) =>
    chores.filter(({ assigneeId }) => assigneeId === id),
  );
  expect(held.flat().map(({ dueDay }) => dueDay)).toEqual(
    JOBS.map(() => today),
  );
  const isWholeWeek = [1, 2, 3, 4, 5, 6].every((back) => {
    const then = paper.here(addDays(today, -back));
    return (
      then.length === here.length &&
      then.every((person) => here.includes(person))
    );
  });
  const counts = held.map(({ length }) => length);
  if (isWholeWeek) {
    expect(
      Math.max(...counts) - Math.min(...counts),
      today,
    ).toBeLessThanOrEqual(1);
  }
  for (const [place, person] of here.entries()) {
    person.ahead =
      (person.ahead ?? 0) + counts[place] - JOBS.length / here.length;
    for (const { id, turn } of held[place]) {
      await (person.token
        ? person.post(`/chores/${id}/complete`, { turn })
        : ana.post(`/chores/${id}/complete`, { turn, doneBy: person.id }));
    }
  }
}

async function expectBooksAsOnPaper({ ana, paper }, today) {
  const { ledger, pots, bills } = await ana.sync();
  expect(
    withoutZeros(
      ledger.balances.map(({ userId, netMinor }) => [userId, netMinor]),
    ),
    today,
  ).toEqual(paper.sums());
  expect(pots).toHaveLength(2);
  for (const { id, stakes } of pots) {
    expect(
      withoutZeros(
        stakes.map(({ userId, stakeMinor }) => [userId, stakeMinor]),
      ),
      today,
    ).toEqual(paper.sums(id));
  }
  expect(ledger.resplits, today).toBeUndefined();
  expect(
    bills.filter(({ review }) => review),
    today,
  ).toEqual([]);
}

it.each([20_271, 912_559])(
  'ends a year of everything together with the right books and an even rota, seed %i',
  async (seed) => {
    const roll = diceOf(seed);
    const scene = await setUp();
    const { flat, ana, paper, kitty } = scene;
    const [, ben, cleo, dan, eve] = paper.people;
    const notices = {
      '2027-04-10': (today, movedOut) =>
        replace(scene, cleo, {
          today,
          movedOut,
          movedIn: addDays(movedOut, roll(2, 12)),
          isNamedFirst: false,
        }),
      '2027-07-05': (_, from) =>
        subLet(scene, dan, { from, to: addDays(from, roll(20, 45)) }),
      '2027-10-12': (today, movedOut) =>
        replace(scene, dan, {
          today,
          movedOut,
          movedIn: addDays(movedOut, -roll(0, 4)),
          isNamedFirst: true,
        }),
    };

    for (let today = FIRST_DAY; today <= LAST_DAY; today = addDays(today, 1)) {
      await server.setTime(`${today}T10:00:00Z`);
      await notices[today]?.(today, addDays(today, roll(6, 28)));
      if (new Date(today).getUTCDay() === 0) {
        const shoppers = paper.here(today).filter(({ token }) => token);
        const shopper = shoppers[roll(0, shoppers.length - 1)];
        const paidBy = roll(0, 1)
          ? { payerId: shopper.id }
          : { payerId: kitty.id, potId: kitty.id };
        await shop(scene, shopper, {
          ...paidBy,
          amountMinor: roll(500, 2_900),
          date: today,
        });
        await doChores(scene, today);
      }
      // By its end, all of a month's moves are known.
      if (addDays(today, 1).endsWith('-01') || today === LAST_DAY) {
        paper.countMonth(`${today.slice(0, 7)}-01`);
        await expectBooksAsOnPaper(scene, today);
      }
    }

    const { ledger, chores } = await ana.sync();
    for (const line of ledger.plan) {
      await scene.pay(ana, { ...line, date: LAST_DAY });
    }
    await expectBooksAsOnPaper(scene, LAST_DAY);
    const betweenPartners = paper.sums()[ben.id];
    expect(paper.sums()).toEqual({
      [ben.id]: betweenPartners,
      [eve.id]: -betweenPartners,
    });
    expect((await ana.sync()).ledger.plan).toEqual([]);
    await expectSoundLedger(server, flat.id);

    expect(chores.map(({ turnBalances }) => turnBalances)).toEqual(
      JOBS.map(() => ({})),
    );
    expect(paper.people).toHaveLength(8);
    for (const { ahead } of paper.people) {
      expect(Math.abs(ahead)).toBeLessThan(3);
    }
  },
  120_000,
);
