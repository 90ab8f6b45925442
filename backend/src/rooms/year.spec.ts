import { addDays } from '@flatmate/core';
import { expect, it } from 'vitest';
import {
  expectSoundLedger,
  historyOf,
  ledgerOf,
} from '../ledger/testing/ledger-calls.ts';
import { diceOf, rentOnPaper } from '../ledger/testing/paper-books.ts';
import {
  addRent,
  addRooms,
  decide,
  offersOf,
  partsOf,
} from '../offers/testing/offer-calls.ts';
import { addName, memberPath } from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';

const FIRST_DAY = '2027-01-01';
const RENT = 140_000;
const server = useServer({ now: `${FIRST_DAY}T10:00:00Z` });

/** What can happen in a flat. Each is entered up to six weeks early or late, and noted in `people`. */
function movesIn(admin, people, rooms, roll) {
  const pick = (list) => list[roll(0, Math.max(0, list.length - 1))];
  const tenants = () => people.filter(({ moves }) => moves.length > 0);
  const staying = (day) =>
    tenants().filter(({ from, to }) => to === 'never' && from < day);
  const others = (list) => list.filter(({ id }) => id !== admin.id);
  const path = (person, rest = '') =>
    `${memberPath(admin, person)}${rest}?confirm=true`;
  const ownRoom = ({ moves }, day) =>
    moves.findLast(({ from }) => from <= day).room;
  const arrive = (id, from, room) =>
    people.push({ id, from, to: 'never', moves: [{ from: '', room }] });
  function move(person, from, room) {
    person.moves = [
      ...person.moves.filter((known) => known.from !== from),
      { from, room },
    ].sort((a, b) => a.from.localeCompare(b.from));
  }
  return {
    async replace(movedOut) {
      const leaver = pick(others(staying(movedOut)));
      if (!leaver) return;
      const movedIn = addDays(movedOut, roll(-5, 12));
      const { userId } = await admin.post(path(leaver, '/replace'), {
        movedOut,
        movedIn,
        displayName: 'Next',
      });
      leaver.to = movedOut;
      arrive(userId, movedIn, ownRoom(leaver, movedOut));
    },
    async shareARoom(movedIn) {
      if (staying('never').length > 3) return;
      const room = pick(rooms);
      const { userId } = await admin.post(`/flats/${admin.flatId}/members`, {
        displayName: 'Partner',
        movedIn,
        roomId: room.id,
      });
      arrive(userId, movedIn, room);
    },
    async leave(movedOut) {
      const leaver = pick(others(staying(movedOut)));
      if (!leaver) return;
      await admin.patch(path(leaver), { movedOut });
      leaver.to = movedOut;
    },
    async swap(from) {
      const [one, other] = [pick(staying(from)), pick(staying(from))];
      const [first, second] = [ownRoom(one, from), ownRoom(other, from)];
      if (first === second) return;
      await admin.post('/rooms/swap', {
        userId: one.id,
        withUserId: other.id,
        from,
      });
      move(one, from, second);
      move(other, from, first);
    },
    async subLet(from) {
      const holder = pick(staying(from).filter(({ subLet }) => !subLet));
      if (!holder) return;
      const to = addDays(from, roll(0, 40));
      holder.subLet = await admin.post('/absences', {
        userId: holder.id,
        from,
        to,
        letToName: 'Guest',
      });
      people.push({ id: holder.subLet.letTo, from, to, moves: [] });
    },
    async correctFirstDay() {
      const person = pick(tenants().filter(({ from }) => from));
      const movedIn = person && addDays(person.from, roll(-10, 10));
      if (!person || movedIn > person.to) return;
      await admin.patch(path(person), { movedIn });
      person.from = movedIn;
    },
    async correctLastDay(_, today) {
      const person = pick(tenants().filter(({ to }) => to < today));
      const movedOut = person && addDays(person.to, -roll(1, 10));
      if (!person || movedOut < person.from) return;
      await admin.patch(path(person), { movedOut });
      person.to = movedOut;
    },
  };
}

it.each([20_271, 77_003, 912_559])(
  'gives everyone the rent of a plain count through a year of moves, seed %i',
  async (seed) => {
    const roll = diceOf(seed);
    const {
      flat,
      members: [admin],
    } = await server.createFlat(['Ana']);
    const first = [
      admin,
      await addName(admin, 'Ben'),
      await addName(admin, 'Cleo'),
    ];
    const rooms = await addRooms(first);
    await addRent(admin, {
      byRoom: true,
      amountMinor: RENT,
      dueDay: FIRST_DAY,
    });
    const people = first.map(({ id }, place) => ({
      id,
      from: '',
      to: 'never',
      moves: [{ from: '', room: rooms[place] }],
    }));
    const moves = Object.entries(movesIn(admin, people, rooms, roll));
    let offerCount = 0;

    for (
      let today = FIRST_DAY;
      today < '2028';
      today = addDays(today, roll(2, 12))
    ) {
      await server.setTime(`${today}T10:00:00Z`);
      const [name, enter] = moves[roll(0, moves.length - 1)];
      await enter(addDays(today, roll(-42, 42)), today);

      const offers = await offersOf(admin);
      const stale = (await historyOf(admin))
        .map((entry) => [
          entry.date,
          rentOnPaper(RENT, entry.date, people),
          partsOf(entry, people),
        ])
        .filter(([, right, posted]) => String(right) !== String(posted));
      expect(
        offers.map((offer) => [offer.expense.date, partsOf(offer, people)]),
        `${name} on ${today}`,
      ).toEqual(stale.map(([date, right]) => [date, right]));
      expect((await ledgerOf(admin)).resplits?.[0].count ?? 0).toBe(
        offers.length,
      );
      offerCount += offers.length;
      if (roll(0, 2) === 0) await decide(admin, 'apply');
    }

    await decide(admin, 'apply');
    const entries = await historyOf(admin);
    expect(entries).toHaveLength(12);
    expect(entries.map((entry) => partsOf(entry, people))).toEqual(
      entries.map(({ date }) => rentOnPaper(RENT, date, people)),
    );
    expect(offerCount).toBeGreaterThan(10);
    await expectSoundLedger(server, flat.id);
  },
  60_000,
);
