import type { MemberAbsence, Stay } from '../contract/people.ts';
import { phrase, type Phrase } from '../language/phrase.ts';
import {
  livedHereDuring,
  subLetsOf,
  type Presence,
} from '../people/presence.ts';
import { withStayDates } from '../people/stays.ts';
import { RuleError } from '../rule-error.ts';

function refuse(reason: Phrase): never {
  throw new RuleError('invalid', reason, { field: 'letTo' });
}

/** Refuses a sub-let that would leave it open who has the room. */
export function checkSubLet(
  subLet: MemberAbsence,
  { landlord, subLetter }: Record<'landlord' | 'subLetter', Presence>,
  people: readonly Presence[],
): void {
  if (landlord.userId === subLetter.userId) {
    refuse(phrase('letToSelf', 'A room can only be let to someone else'));
  }
  const overlaps = ({ id, from, to }: MemberAbsence): boolean =>
    id !== subLet.id && from <= subLet.to && subLet.from <= to;
  if (subLetsOf(landlord).some(overlaps)) {
    refuse(
      phrase('roomAlreadyLet', 'The room is already let on some of these days'),
    );
  }
  if (
    people
      .flatMap(subLetsOf)
      .some((other) => overlaps(other) && other.letTo === subLet.letTo)
  ) {
    refuse(
      phrase(
        'alreadySubLetter',
        'Another room is already let to them on some of these days',
      ),
    );
  }
  if (!livedHereDuring(subLetter, subLet)) {
    refuse(
      phrase(
        'subLetterNotHere',
        'They do not live here on any of these days. Change their first or last day first',
      ),
    );
  }
}

/** A name whose stay is just the sub-let comes and goes with it. Null when their stays are their own. */
export function staysFollowingSubLet(
  { stays, nameOnly }: Pick<Presence, 'stays'> & { nameOnly?: boolean },
  before: Pick<MemberAbsence, 'from' | 'to'>,
  after: Pick<MemberAbsence, 'from' | 'to'> | null,
): Stay[] | null {
  const { from, to } = stays.at(-1) ?? {};
  if (!nameOnly || from !== before.from || to !== before.to) return null;
  return after
    ? withStayDates([...stays], { movedIn: after.from, movedOut: after.to })
    : stays.slice(0, -1);
}
