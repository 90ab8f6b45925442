import { addDays, instantAt } from '../../calendar/index.ts';
import type { Chore, Wheel } from '../../contract/index.ts';
import {
  applyPresence,
  catchUpChore,
  completeTurn,
  createWheel,
  dropFromChore,
  editWheel,
  householdOf,
  noteLostOwner,
  reviseWheels,
  skipTurn,
  undoTurn,
  type FinishedTurn,
  type Household,
} from '../index.ts';
import { choreOf } from './scenes.ts';

export const SUNDAY_JOBS = ['Bath', 'Kitchen', 'Floors'].map((title) => ({
  title,
}));

const personOf = (userId: string, from: string | null = null) => ({
  userId,
  status: 'active' as 'active' | 'left',
  hasAccount: true,
  stays: [{ from, to: null as string | null }],
  absences: [] as { id: string; from: string; to: string }[],
});
type Person = ReturnType<typeof personOf>;

/** A flat with one wheel, which takes the steps that the server takes. It starts on Monday 2027-01-04, with chores due on Sundays. */
export class WheelFlat {
  people: Person[];
  household: Household;
  chores: Chore[];
  history: FinishedTurn[] = [];
  #taps = 0;

  constructor(names = 'ABC', jobs: any[] = SUNDAY_JOBS, today = '2027-01-04') {
    this.people = [...names].map((name) => personOf(name));
    this.household = householdOf(
      { timeZone: 'Europe/London' },
      this.people,
      today,
    );
    this.chores = jobs.map(({ sharedRotationId = null, ...job }, at) => ({
      ...choreOf({ dueDay: '2027-01-10', ...job }, this.household),
      id: `job-${at}`,
      sharedRotationId,
    }));
    const choreIds = this.chores.map(({ id }) => id);
    this.#adopt(
      createWheel('wheel', { choreIds }, this.chores, this.household),
    );
  }

  get today(): string {
    return this.household.today;
  }

  get wheel(): Wheel {
    return this.household.wheels[0]!;
  }

  get now(): Date {
    const morning = instantAt(this.today, '06:00', this.household.timeZone);
    return new Date(morning.getTime() + (this.#taps += 1) * 120_000);
  }

  get holders(): string {
    return this.chores.map(({ assigneeId }) => assigneeId).join('');
  }

  #adopt({ wheels, chores }: { wheels: Wheel[]; chores: Chore[] }): void {
    this.household = { ...this.household, wheels };
    this.chores = chores;
  }

  change(
    at: number,
    rule: (chore: Chore, household: Household) => Chore,
  ): void {
    const chores = [...this.chores];
    chores[at] = rule(chores[at]!, this.household);
    this.#adopt(reviseWheels(chores, this.household));
  }

  add(input: object): void {
    const at = this.chores.length;
    this.change(at, (_, household) => ({
      ...choreOf({ ...input, wheelId: 'wheel' }, household),
      id: `job-${at}`,
    }));
  }

  edit(edit: object): void {
    this.#adopt(editWheel(this.wheel, edit, this.chores, this.household));
  }

  #follow(
    userId: string,
    changes: Partial<Person>,
    rule = applyPresence,
  ): void {
    this.people = this.people.map((person) =>
      person.userId === userId ? { ...person, ...changes } : person,
    );
    this.household = householdOf(this.household, this.people, this.today);
    const { now, household } = this;
    const chores = this.chores.map((chore) =>
      noteLostOwner(chore, rule(chore, household), now),
    );
    this.#adopt(reviseWheels(chores, household));
  }

  setTrips(userId: string, trips: { from: string; to: string }[]): void {
    this.#follow(userId, {
      absences: trips.map((trip) => ({ id: '', ...trip })),
    });
  }

  moveIn(userId: string, from = this.today): void {
    this.people.push(personOf(userId, from));
    this.#follow(userId, {});
  }

  leave(userId: string, to = this.today): void {
    const stays = [{ ...this.household.members.get(userId)!.stays[0]!, to }];
    if (to > this.today) return this.#follow(userId, { stays });
    this.#follow(userId, { stays, status: 'left' }, (chore, household) =>
      dropFromChore(chore, userId, household),
    );
  }

  catchUp(): void {
    this.chores = this.chores.map((stored) => {
      const { chore, misses } = catchUpChore(stored, this.household);
      this.history.push(...misses);
      return chore;
    });
  }

  goTo(day: string): void {
    while (this.today < day) {
      this.household = { ...this.household, today: addDays(this.today, 1) };
      this.catchUp();
      for (const { userId, stays } of this.household.members.values()) {
        const lastDay = stays[0]!.to;
        if (lastDay && lastDay < this.today) this.leave(userId, lastDay);
      }
    }
  }

  tick(
    at: number,
    userId = this.chores[at]!.assigneeId!,
    how = {},
  ): FinishedTurn {
    const tap = { userId, tappedAt: this.now, ...how };
    const result = completeTurn(this.chores[at]!, tap, this.household);
    if (result.outcome !== 'counted') throw new Error(result.outcome);
    this.history.push(...result.misses, result);
    this.chores[at] = result.chore;
    return result;
  }

  skip(at: number): FinishedTurn {
    const tap = { userId: 'A', tappedAt: this.now };
    const result = skipTurn(this.chores[at]!, tap, this.household);
    this.history.push(result);
    this.chores[at] = result.chore;
    return result;
  }

  undo(at: number): void {
    const chore = this.chores[at]!;
    const isOwn = ({ entry }: FinishedTurn) => entry.choreId === chore.id;
    const point = this.history.filter(isOwn).at(-1)?.undoPoint;
    const undone = undoTurn(
      chore,
      point,
      { userId: 'A', isAdmin: true },
      this.household,
    );
    this.history = this.history.filter(
      (each) => !isOwn(each) || each.entry.turn < undone.turn,
    );
    this.chores[at] = undone;
  }

  /** Goes on to each of the coming Sundays, notes who holds what, and has them tick all but those at `leftOpen`. */
  liveRounds(count: number, leftOpen: number[] = []): string[] {
    return Array.from({ length: count }, () => {
      do this.goTo(addDays(this.today, 1));
      while (new Date(this.today).getUTCDay() !== 0);
      const { holders } = this;
      this.chores.forEach(({ dueDay }, at) => {
        if (dueDay === this.today && !leftOpen.includes(at)) this.tick(at);
      });
      return holders;
    });
  }
}
