import type { Day } from '../calendar/day.ts';
import { LIMITS } from '../contract/limits.ts';
import type { Member, Stay } from '../contract/people.ts';
import { phrase } from '../language/phrase.ts';
import { RuleError } from '../rule-error.ts';
import { inDayOrder, lastDayOf } from './presence.ts';
import { tooManyStays, uniteStays, withStayDates } from './stays.ts';

type Days = Pick<Member, 'stays' | 'absences'>;
type Person = Days & Pick<Member, 'status'>;

/** Of two last days to come, the earlier stands. */
export function mergedStays(member: Person, name: Person): Stay[] {
  const stays = uniteStays(member.stays, name.stays);
  const firstDay = stays.at(-1)?.from ?? '';
  const [movedOut] = [member, name]
    .filter(({ status }) => status === 'active')
    .map(lastDayOf)
    .filter((day): day is Day => day !== null && day >= firstDay)
    .sort();
  return movedOut ? withStayDates(stays, { movedOut }) : stays;
}

/** The days of two who turn out to be one person. */
export function uniteDays(member: Person, name: Person): Days {
  const further = name.absences.filter(
    ({ from, to, letTo }) =>
      letTo || !member.absences.some((own) => own.from <= from && to <= own.to),
  );
  const absences = inDayOrder([...further, ...member.absences]);
  if (absences.length > LIMITS.absences) {
    throw new RuleError(
      'conflict',
      phrase(
        'tooManyAbsencesToMerge',
        'Together they have {count} absences, and one person can have at most {limit}. Delete some first',
        { count: absences.length, limit: LIMITS.absences },
      ),
    );
  }
  const stays = mergedStays(member, name);
  if (stays.length > LIMITS.stays) throw tooManyStays();
  return { stays, absences };
}
