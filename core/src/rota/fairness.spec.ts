import { describe, expect, it } from 'vitest';
import { effortsOf } from '../index.ts';
import { ABC, choreOf, flatOf, on } from '../chores/testing/scenes.ts';

const did = (userId, xp, assigneeId = userId) => ({ userId, assigneeId, xp });

/** From 1 to 10 January, as "name done/fair". */
function standings(totals, flat = ABC, leavers = [], foundedOn = '2026-01-01') {
  const people = [...flat.members.values(), ...leavers];
  const record = { since: '2027-01-01', foundedOn, totals, people };
  return effortsOf(record, [], on('2027-01-10', flat)).map(
    ({ userId, doneXp, fairXp }) => `${userId} ${doneXp}/${fairXp}`,
  );
}

describe('a fair share', () => {
  it('puts first someone who did nothing and was assigned nothing', () => {
    expect(standings([did('A', 60), did('B', 30)])).toEqual([
      'C 0/30',
      'B 30/30',
      'A 60/30',
    ]);
  });

  it('goes by days at home, counting overlapping trips once', () => {
    const flat = flatOf('ABC', {
      B: [
        { from: '2026-12-20', to: '2027-01-04' },
        { from: '2027-01-03', to: '2027-01-05' },
      ],
      C: { from: '2027-01-01', to: '2027-02-01' },
    });
    expect(standings([did('A', 40), did('B', 50)], flat)).toEqual([
      'A 40/60',
      'C 0/0',
      'B 50/30',
    ]);
  });

  it('counts a leaver’s work with their days, and not without', () => {
    const leaver = (stays) => [{ userId: 'D', stays, absences: [] }];
    const totals = [did('A', 20), did('B', 20), did('C', 20), did('D', 80)];
    expect(
      standings(totals, ABC, leaver([{ from: null, to: '2027-01-05' }])),
    ).toEqual(['A 20/40', 'B 20/40', 'C 20/40']);
    expect(standings(totals, ABC, leaver([]))).toEqual([
      'A 20/20',
      'B 20/20',
      'C 20/20',
    ]);
  });

  it('is nothing while nobody was home', () => {
    const flat = flatOf('A', { A: { from: '2027-01-01', to: '2027-01-10' } });
    expect(standings([did('A', 10)], flat)).toEqual(['A 10/0']);
  });

  it('begins no earlier than the flat', () => {
    const flat = flatOf('AB', { B: { from: '2027-01-09', to: '2027-01-09' } });
    expect(standings([did('A', 30)], flat, [], '2027-01-09')).toEqual([
      'B 0/10',
      'A 30/20',
    ]);
  });
});

it('counts own turns as assigned, whoever did them, and overdue ones', () => {
  const totals = [did('B', 20, 'A'), did('B', 10), did('A', 5, null)];
  const chores = [
    choreOf({ assigneeId: 'C' }),
    choreOf({ dueDay: '2027-01-05' }),
  ];
  const record = {
    since: '2027-01-01',
    foundedOn: '2026-01-01',
    totals,
    people: [...ABC.members.values()],
  };
  expect(effortsOf(record, chores, on('2027-01-05'))).toMatchObject([
    { userId: 'C', doneXp: 0, assignedXp: 10 },
    { userId: 'A', doneXp: 5, assignedXp: 20 },
    { userId: 'B', doneXp: 30, assignedXp: 10 },
  ]);
});
