import { addDays, type Day } from '../calendar/day.ts';
import type { MemberAbsence, Stay } from '../contract/people.ts';

/** When someone lives here, and when they are away. */
export interface Presence {
  userId: string;
  /** Earliest first. They never overlap. */
  stays: readonly Stay[];
  /** Earliest first. They may overlap, and reach outside a stay. */
  absences: readonly MemberAbsence[];
}

/** The absences with someone in their place. */
export function subLetsOf({
  absences,
}: Pick<Presence, 'absences'>): MemberAbsence[] {
  return absences.filter(({ letTo }) => letTo !== undefined);
}

/** Whether a day lies in a stay of theirs, even with their room let. */
export function staysHereOn(
  { stays }: Pick<Presence, 'stays'>,
  day: Day,
): boolean {
  return stays.some(
    ({ from, to }) => (from ?? day) <= day && day <= (to ?? day),
  );
}

/** Whether they live here on any of these days. Someone who has let their room does not. */
export function livedHereDuring(
  person: Omit<Presence, 'userId'>,
  span: { from: Day; to: Day },
): boolean {
  return person.stays.some((stay) => {
    let day = stay.from && stay.from > span.from ? stay.from : span.from;
    for (const { from, to, letTo } of person.absences) {
      if (letTo && from <= day && day <= to) day = addDays(to, 1);
    }
    return day <= span.to && day <= (stay.to ?? day);
  });
}

export function livesHereOn(
  person: Omit<Presence, 'userId'>,
  day: Day,
): boolean {
  return livedHereDuring(person, { from: day, to: day });
}

export function isAwayOn(
  { absences }: Pick<Presence, 'absences'>,
  day: Day,
): boolean {
  return absences.some(({ from, to }) => from <= day && day <= to);
}

export function isHomeOn(person: Omit<Presence, 'userId'>, day: Day): boolean {
  return staysHereOn(person, day) && !isAwayOn(person, day);
}

/** The one under way, or else the next to begin. */
export function nextAbsence(
  { absences }: Pick<Presence, 'absences'>,
  today: Day,
): MemberAbsence | null {
  return absences.find(({ to }) => to >= today) ?? null;
}

/** Null while no last day is set, and for a leaver whose last day is unknown. */
export function lastDayOf({ stays }: Pick<Presence, 'stays'>): Day | null {
  return stays.at(-1)?.to ?? null;
}

export function inDayOrder(
  absences: readonly MemberAbsence[],
): MemberAbsence[] {
  return [...absences].sort(
    (a, b) => a.from.localeCompare(b.from) || a.to.localeCompare(b.to),
  );
}
