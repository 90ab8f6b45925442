import { describe, expect, it } from 'vitest';
import {
  addToRotation,
  applyPresence,
  choreReminderOf,
  choresDueFor,
  choresFor,
  coveredIdOf,
  createChore,
  dropFromChore,
  editChore,
  forgiveTurn,
  giveTurnBack,
  isAssigneeAway,
  keepInStep,
  mergeInChore,
  paybackOf,
  reviseInStep,
  settleChore,
  skipTurn,
  swapTurn,
  takeTurn,
  turnDebtsOf,
} from '../index.ts';
import {
  ABC,
  choreOf,
  done,
  flatOf,
  namesOf,
  on,
  play,
  tapOn,
} from './testing/scenes.ts';

const ABCD = flatOf('ABCD');
const onB = () => choreOf({ assigneeId: 'B' });
const swapped = () => swapTurn(choreOf(), { userId: 'C' }, ABC);
const cover = (chore, userId, flat = ABC) =>
  done(chore, undefined, userId, flat, { cover: true }).chore;
const by = (userId, isAdmin = false) => ({ userId, isAdmin });
const trip = (from, to = from) => ({ from: `2027-${from}`, to: `2027-${to}` });
const without = (userId) => flatOf('ABC'.replace(userId, ''));

describe('leaving and joining', () => {
  it.each([
    ['A', 'BCBC'],
    ['B', 'CACA'],
    ['C', 'BABA'],
  ])('on B’s turn, %s leaves: %s', (leaver, names) => {
    const chore = dropFromChore(onB(), leaver, without(leaver));
    expect(chore.dueDay).toBe('2027-01-04');
    expect(namesOf(chore, 4)).toBe(names);
  });

  it.each([{ rotation: ['A'] }, { rotation: [], assigneeId: 'A' }])(
    'leaves %j to whoever takes it',
    (input) => {
      const chore = dropFromChore(choreOf(input), 'A', without('A'));
      expect(chore.assigneeId).toBeNull();
      expect(choresFor([chore], 'C')).toEqual([chore]);
      expect(choreReminderOf(chore, ABC)).toBeNull();
      expect(namesOf(takeTurn(chore, { userId: 'C' }, ABC), 3)).toBe('CCC');
    },
  );

  it('keeps a chore for anyone unassigned, even after a turn was taken', () => {
    const chore = choreOf({ rotation: [] });
    expect(namesOf(chore, 3)).toBe('---');
    expect(done(chore, undefined, 'B').entry.userId).toBe('B');
    const taken = takeTurn(chore, { userId: 'B' }, ABC);
    expect(namesOf(taken, 3)).toBe('B--');
    expect(() => takeTurn(taken, { userId: 'C' }, ABC)).toThrow('already has');
  });

  it.each([
    ['for anyone', choreOf({ rotation: [] })],
    [
      'left behind',
      dropFromChore(choreOf({ rotation: ['A'] }), 'A', without('A')),
    ],
  ])('gives back a chore %s that was taken', (_, chore) => {
    const taken = takeTurn(chore, { userId: 'B' }, ABC);
    expect(() => giveTurnBack(taken, by('C'), ABC)).toThrow('Only those');
    expect(giveTurnBack(taken, by('B'), ABC)).toEqual(chore);
    expect(() => giveTurnBack(chore, by('B'), ABC)).toThrow('neither');
  });

  it('gives a leaver’s overdue turn to someone at home, from that day', () => {
    const flat = on('2027-01-05', flatOf('BC', { B: trip('01-05', '01-06') }));
    const chore = dropFromChore(choreOf(), 'A', flat);
    expect(chore.assigneeId).toBe('C');
    expect(settleChore(chore, on('2027-01-08', flat)).assigneeId).toBe('C');
    expect(done(chore, '2027-01-05', 'C', flat)).toMatchObject({
      chore: { assigneeId: 'B' },
      entry: { daysLate: 0 },
    });
    expect(done(chore, '2027-01-05', 'C', flat).chore.turnBalances).toEqual({});
  });

  it('passes over whoever has not moved in yet, or will have moved out', () => {
    const flat = flatOf('ABC');
    flat.members.get('B')!.stays = [{ from: '2027-01-20', to: null }];
    flat.members.get('C')!.stays = [{ from: null, to: '2027-01-12' }];
    expect(namesOf(choreOf({}, flat), 5, flat)).toBe('ACABA');
  });

  it('lets a leaver’s balance lapse, shrinking the largest on the other side', () => {
    const turnBalances = { A: -3, B: 3, C: 1, D: -1 };
    const chore = { ...choreOf({}, ABCD), turnBalances };
    expect(turnDebtsOf(chore)).toEqual([
      { fromId: 'A', toId: 'B', turns: 3 },
      { fromId: 'D', toId: 'C', turns: 1 },
    ]);
    expect(dropFromChore(chore, 'D', ABC).turnBalances).toEqual({
      A: -3,
      B: 2,
      C: 1,
    });
    expect(dropFromChore(chore, 'A', flatOf('BCD')).turnBalances).toEqual({
      C: 1,
      D: -1,
    });
  });

  it('merges two names at the earlier place, adding their balances', () => {
    const chore = {
      ...choreOf({ assigneeId: 'D' }, ABCD),
      turnBalances: { B: 1, C: -2, D: 1 },
    };
    expect(mergeInChore(chore, { fromId: 'B', intoId: 'D' })).toMatchObject({
      rotation: [...'ADC'],
      rotationIndex: 1,
      turnBalances: { C: -2, D: 2 },
    });
  });

  it('does not hand an overdue turn to a joiner who moved in after its due day', () => {
    const flat = on('2027-01-06', flatOf('ABCD', { C: trip('01-04') }));
    flat.members.get('D')!.stays = [{ from: '2027-01-05', to: null }];
    const chore = applyPresence(
      choreOf({ assigneeId: 'C' }),
      on('2027-01-04', flat),
    );
    expect(chore.assigneeId).toBe('A');
    const joined = addToRotation(chore, 'D', flat);
    expect(settleChore(joined, flat).assigneeId).toBe('A');
  });

  it('adds a joiner last, keeping the turn and an open swap', () => {
    expect(namesOf(addToRotation(onB(), 'D', ABCD), 5, ABCD)).toBe('BCDAB');
    expect(namesOf(addToRotation(swapped(), 'D', ABCD), 7, ABCD)).toBe(
      'CBADABC',
    );
  });
});

describe('editing', () => {
  it.each([
    ['CBA', 'BACB'],
    ['CA', 'CACA'],
    ['ADC', 'CADC'],
    ['D', 'DDDD'],
  ])('on B’s turn, the order becomes %s: %s', (order, names) => {
    const chore = editChore(onB(), { rotation: [...order] }, ABCD);
    expect(chore.dueDay).toBe('2027-01-04');
    expect(namesOf(chore, 4, ABCD)).toBe(names);
  });

  it('keeps the 31st when the chore is saved in February', () => {
    const { chore } = done(
      choreOf({ frequency: 'monthly', dueDay: '2027-01-31' }),
    );
    const edit = {
      xpValue: 20,
      frequency: 'monthly',
      dueAt: chore.dueAt,
    } as const;
    expect(done(editChore(chore, edit, ABC)).chore.dueDay).toBe('2027-03-31');
    const moved = editChore(chore, { dueDay: '2027-02-15' }, ABC);
    expect(done(moved).chore.dueDay).toBe('2027-03-15');
  });

  it('keeps balances, and whoever is paying one back, through a new order', () => {
    const chore = editChore(
      cover(choreOf(), 'B'),
      { rotation: [...'CBA'] },
      ABC,
    );
    expect(chore.turnBalances).toEqual({ A: -1, B: 1 });
    expect(namesOf(chore, 4)).toBe('AACB');
  });

  it('gives the turn to whoever is named, even if they are owed one', () => {
    const edit = { rotation: [...'ABC'], assigneeId: 'B' };
    const chore = editChore(cover(choreOf(), 'B'), edit, ABC);
    expect(namesOf(chore, 5)).toBe('BCAAC');
  });

  it('makes nobody late for the days before an edit gave them the turn', () => {
    const today = on('2027-01-07');
    for (const rotation of [[], [...'ABC']]) {
      const chore = editChore(choreOf(), { rotation, assigneeId: 'C' }, today);
      expect(done(chore, '2027-01-08').entry.daysLate).toBe(1);
    }
  });

  it('makes a chore one person’s for good when they have taken this turn, unless it is only sent back whole', () => {
    const taken = takeTurn(choreOf({ rotation: [] }), { userId: 'B' }, ABC);
    const theirs = editChore(taken, { rotation: [], assigneeId: 'B' }, ABC);
    expect(namesOf(theirs, 3)).toBe('BBB');
    expect(editChore(taken, taken, ABC)).toBe(taken);
  });

  it('refuses strangers, and a starter outside the order', () => {
    expect(() => choreOf({ rotation: ['A', 'Z'] })).toThrow('not in this flat');
    expect(() => choreOf({ rotation: ['A'], assigneeId: 'B' })).toThrow(
      'must be in the rotation',
    );
  });
});

describe('covering', () => {
  it('moves on as ever when it is a favour', () => {
    expect(namesOf(done(choreOf(), undefined, 'B').chore, 3)).toBe('BCA');
  });

  it('has the covered one pay it back in the coverer’s place', () => {
    const chore = cover(choreOf(), 'B');
    expect(chore).toMatchObject({
      ownerId: 'B',
      turnBalances: { A: -1, B: 1 },
    });
    expect(namesOf(chore, 5)).toBe('ACABC');
    expect(namesOf(cover(chore, 'B'), 6)).toBe('CAACAB');
  });

  it.each([
    ['a plain turn', choreOf({}, ABCD)],
    ['a swapped turn', swapTurn(choreOf({}, ABCD), { userId: 'C' }, ABCD)],
    ['a payback', cover(choreOf({}, ABCD), 'B', ABCD)],
    [
      'a swapped payback',
      swapTurn(cover(choreOf({}, ABCD), 'B', ABCD), { userId: 'C' }, ABCD),
    ],
  ])('says beforehand who will owe for %s', (_, chore) => {
    expect(turnDebtsOf(cover(chore, 'D', ABCD))).toEqual([
      { fromId: coveredIdOf(chore), toId: 'D', turns: 1 },
    ]);
  });

  it('counts as a favour from someone outside the order', () => {
    const chore = cover(choreOf({ rotation: [...'AB'] }), 'C');
    expect(chore.turnBalances).toEqual({});
  });

  it('gives the turn to whoever owes most, and on a tie to the next in the order', () => {
    const holderWith = (turnBalances) =>
      settleChore({ ...choreOf({ assigneeId: 'B' }, ABCD), turnBalances }, ABCD)
        .assigneeId;
    expect(holderWith({ A: -2, B: 3, D: -1 })).toBe('A');
    expect(holderWith({ A: -1, B: 2, D: -1 })).toBe('D');
  });

  it('is forgiven by whoever is owed, or by the admin for someone without an account', () => {
    const chore = cover(choreOf(), 'B');
    expect(namesOf(forgiveTurn(chore, { userId: 'A' }, by('B'), ABC), 3)).toBe(
      'BCA',
    );
    expect(() => forgiveTurn(chore, { userId: 'A' }, by('C'), ABC)).toThrow(
      'nothing to forgive',
    );
    expect(() =>
      forgiveTurn(chore, { userId: 'A', owedId: 'B' }, by('A', true), ABC),
    ).toThrow('Only whoever is owed');

    const flat = flatOf('Ab');
    const how = { cover: true, doneBy: 'b' };
    const owed = done(choreOf({}, flat), undefined, 'A', flat, how).chore;
    expect(
      forgiveTurn(owed, { userId: 'A', owedId: 'b' }, by('A', true), flat)
        .turnBalances,
    ).toEqual({});
  });

  it('keeps the place, the swap and the balances through a skip', () => {
    const chore = swapTurn(cover(choreOf(), 'B'), { userId: 'C' }, ABC);
    const { rotationIndex, swap, turnBalances } = chore;
    expect(skipTurn(chore, tapOn('2027-01-11'), ABC).chore).toMatchObject({
      rotationIndex,
      swap,
      turnBalances,
      assigneeId: 'C',
    });
  });
});

describe('swapping', () => {
  it('gives C, then B, A, A, B, C', () => {
    expect(swapped()).toMatchObject({ turn: 0, rotationIndex: 0 });
    expect(namesOf(swapped(), 6)).toBe('CBAABC');
    expect(paybackOf(swapped(), ABC)?.dueDay).toBe('2027-01-18');
  });

  it('falls back to the giver, with no debt, when the taker goes away', () => {
    const flat = flatOf('ABC', { C: trip('01-04') });
    const chore = applyPresence(swapped(), flat);
    expect(namesOf(chore, 4, flat)).toBe('ABCA');
    expect(applyPresence(chore, ABC).assigneeId).toBe('C');
  });

  it('is paid back later when the giver is away in the taker’s place', () => {
    const flat = flatOf('ABC', { A: trip('01-11') });
    const chore = swapTurn(choreOf(), { userId: 'B' }, flat);
    expect(namesOf(chore, 8, flat)).toBe('BBCAACAB');
    expect(paybackOf(chore, flat)?.dueDay).toBe('2027-02-01');
  });

  it('is taken back by either party, and by nobody else', () => {
    for (const userId of 'AC') {
      expect(namesOf(giveTurnBack(swapped(), by(userId), ABC), 3)).toBe('ABC');
    }
    expect(() => giveTurnBack(swapped(), by('B'), ABC)).toThrow('Only those');
  });

  it('allows one for each turn', () => {
    expect(() => swapTurn(swapped(), { userId: 'B' }, ABC)).toThrow(
      'open swap',
    );
    expect(
      swapTurn(done(swapped()).chore, { userId: 'A' }, ABC).assigneeId,
    ).toBe('A');
  });

  it('needs another member of the rotation', () => {
    expect(() => swapTurn(choreOf(), { userId: 'A' }, ABC)).toThrow('already');
    expect(() => swapTurn(choreOf(), { userId: 'D' }, ABCD)).toThrow(
      'not in the rotation',
    );
  });

  it.each([
    [0, 'A', 'BCBC'],
    [0, 'C', 'ABAB'],
    [0, 'B', 'CAAC'],
    [1, 'A', 'BCBC'],
    [1, 'C', 'BABA'],
    [1, 'B', 'AACA'],
    [2, 'A', 'CBCB'],
    [2, 'C', 'ABAB'],
  ])('%i turns in, %s leaves: %s', (turns, leaver, names) => {
    const chore = play(swapped(), turns + 1).at(-1)!;
    expect(namesOf(dropFromChore(chore, leaver, without(leaver)), 4)).toBe(
      names,
    );
  });
});

describe('being away', () => {
  it('passes a place over at no cost, and the order goes on from there', () => {
    expect(namesOf(choreOf(), 5, flatOf('ABC', { B: trip('01-11') }))).toBe(
      'ACABC',
    );
  });

  it('gives the turn back when the trip is cancelled', () => {
    const chore = choreOf();
    const passed = applyPresence(chore, flatOf('ABC', { A: trip('01-04') }));
    expect(passed).toMatchObject({ assigneeId: 'B', rotationIndex: 0 });
    expect(applyPresence(passed, ABC)).toEqual(chore);
  });

  it('sends a daily chore that was missed on the eve of a trip round those at home', () => {
    const flat = on('2027-01-05', flatOf('ABC', { A: trip('01-05', '01-14') }));
    const chore = settleChore(choreOf({ frequency: 'daily' }), flat);
    expect(chore).toMatchObject({ ownerId: 'A', assigneeId: 'B' });
    const next = done(chore, '2027-01-05', 'B', flat).chore;
    expect(next.turnBalances).toEqual({ A: -1, B: 1 });
    expect(namesOf(next, 12, flat)).toBe('BCBCBCBCBCAA');
  });

  it('lists an overdue turn as the stand-in’s from the midnight that a trip begins', () => {
    const flat = on('2027-01-05', flatOf('ABC', { A: trip('01-05', '01-14') }));
    const dueFor = (userId) => choresDueFor([choreOf()], userId, flat).length;
    expect([...'ABC'].map(dueFor)).toEqual([0, 1, 0]);
  });

  it('passes an overdue turn on from the day that a trip is backdated, until that is cancelled', () => {
    const today = on('2027-01-08');
    const flat = on('2027-01-08', flatOf('ABC', { A: trip('01-03', '01-05') }));
    const chore = applyPresence(choreOf(), flat);
    expect(done(chore, '2027-01-09', 'B', flat).entry).toMatchObject({
      assigneeId: 'B',
      daysLate: 1,
    });
    expect(done(applyPresence(chore, today), '2027-01-09').entry).toMatchObject(
      { assigneeId: 'A', daysLate: 5 },
    );
  });

  it('gives the turn to the first one back when everyone is away', () => {
    const flat = flatOf('ABC', {
      A: trip('01-01', '01-09'),
      B: [trip('01-01', '01-05'), trip('01-06', '01-08')],
      C: trip('01-01', '01-06'),
    });
    const chore = applyPresence(choreOf(), flat);
    expect(chore).toMatchObject({ assigneeId: 'C', dueDay: '2027-01-04' });
    expect(choreReminderOf(chore, flat)).toBeNull();
  });

  it('leaves one person’s chore with them, marked and silent', () => {
    const flat = flatOf('ABC', { A: trip('01-01', '01-05') });
    const chore = choreOf({ rotation: [], assigneeId: 'A' });
    expect(applyPresence(chore, flat)).toBe(chore);
    expect(isAssigneeAway(chore, flat)).toBe(true);
    expect(choreReminderOf(chore, flat)).toBeNull();
  });
});

describe('a daily chore that passes on each week', () => {
  const daily = (flat = ABC) =>
    choreOf(
      { frequency: 'daily', passesOn: 'week', dueDay: '2027-01-07' },
      flat,
    );

  it('is A’s until Sunday and B’s from Monday', () => {
    expect(namesOf(daily(), 12)).toBe('AAAABBBBBBBC');
    expect(done(daily(), '2027-01-26').chore.assigneeId).toBe('B');
  });

  it('has the next at home stand in on single days, at no cost', () => {
    const flat = flatOf('ABC', { B: trip('01-11', '01-13') });
    expect(namesOf(daily(flat), 12, flat)).toBe('AAAACCCBBBBC');
    expect(play(daily(flat), 12, flat).at(-1)!.turnBalances).toEqual({});
  });

  it('passes over only someone who is away for all of it', () => {
    const flat = flatOf('ABC', {
      B: [trip('01-11', '01-13'), trip('01-14', '01-17')],
    });
    expect(namesOf(daily(flat), 12, flat)).toBe('AAAACCCCCCCA');
  });

  it('passes on with the week when Sunday is skipped', () => {
    const sunday = play(daily(), 4).at(-1)!;
    expect(skipTurn(sunday, tapOn('2027-01-10'), ABC).chore.assigneeId).toBe(
      'B',
    );
  });

  it('can pass on each month instead', () => {
    expect(namesOf(choreOf({ passesOn: 'month' }), 9)).toBe('AAAABBBBC');
  });
});

describe('chores that go round together', () => {
  const linked = (flat = ABC) => ({
    ...choreOf({}, flat),
    sharedRotationId: 'pair',
  });
  /** One has been ticked, so it is a week ahead. */
  const pair = (flat = ABC) => [
    linked(flat),
    done(linked(flat), undefined, 'A', flat).chore,
  ];
  const expectInStep = ([behind, ahead], flat = ABC) =>
    expect(namesOf(behind, 6, flat).slice(1)).toBe(namesOf(ahead, 5, flat));

  it.each([
    { rotation: [...'ABC'], assigneeId: 'C' },
    { rotation: [...'ACB'] },
    { rotation: [...'CA'] },
    { rotation: [...'DCBA'], assigneeId: 'D' },
  ])('stay in step when either is given %j', (edit) => {
    for (const at of [0, 1]) {
      const chores = pair();
      const before = chores[at]!;
      const after = editChore(before, edit, ABCD);
      chores[1 - at] = keepInStep(chores[1 - at]!, { before, after }, ABCD);
      chores[at] = after;
      expectInStep(chores, ABCD);
    }
  });

  it.each([...'ABC'])('stay in step when %s leaves', (leaver) => {
    const flat = without(leaver);
    const rule = (chore) => dropFromChore(chore, leaver, flat);
    expectInStep(reviseInStep(pair(), rule, flat), flat);
  });

  it('stay together when the turn is given to someone whose trip is then cancelled', () => {
    const flat = flatOf('ABC', { C: { from: '2027-01-04', to: '2027-01-05' } });
    const before = linked(flat);
    const edit = { rotation: [...'ABC'], assigneeId: 'C' };
    const after = editChore(before, edit, flat);
    const other = keepInStep(linked(flat), { before, after }, flat);
    expect(settleChore(other, ABC).assigneeId).toBe('C');
  });

  it('stay in step when someone joins where the order wraps round', () => {
    const behind = play(linked(), 3).at(-1)!;
    const rule = (chore) => addToRotation(chore, 'D', ABCD);
    const chores = reviseInStep(
      [behind, play(linked(), 4).at(-1)!],
      rule,
      ABCD,
    );
    expect(chores.map(({ assigneeId }) => assigneeId)).toEqual(['C', 'D']);
  });

  it('link in February to one on the 31st', () => {
    const model = {
      ...done(choreOf({ frequency: 'monthly', dueDay: '2027-01-31' })).chore,
      sharedRotationId: 'pair',
    };
    const input = {
      title: 'Oven',
      xpValue: 5,
      frequency: 'monthly',
      dueDay: '2027-02-28',
    } as const;
    const chore = createChore(input, model, ABC, model);
    expect(chore.assigneeId).toBe('B');
    expect(done(chore).chore.dueDay).toBe('2027-03-31');
  });
});
