import type { MoneyFormat } from '../amounts/amount-format.ts';
import { listInWords } from '../calendar/wording.ts';
import type { NewExpense } from '../contract/expenses.ts';
import type { Member } from '../contract/people.ts';
import { phrase, shown, type Phrase } from '../language/index.ts';
import { distinctNames } from '../people/names.ts';
import type { Housing, Tenant } from '../rooms/occupancy.ts';
import { required, RuleError } from '../rule-error.ts';
import { inJoinOrder } from './cost.ts';

export type Person = Pick<Member, 'userId' | 'status'>;

/** Everyone who is or was in the flat, in join order, its rooms, and how its amounts are written. */
export interface Books extends Housing {
  people: (Person & Tenant & Pick<Member, 'displayName'>)[];
  format: MoneyFormat;
}

/** The books, and the leavers whom one request may name. */
export interface Naming extends Books {
  allowedLeavers: string[];
}

export function everybodyIn({ people }: Books): string[] {
  return people.map(({ userId }) => userId);
}

export function refuseCost(field: keyof NewExpense, reason: Phrase): never {
  throw new RuleError('invalid', reason, { field });
}

/** People in a refusal: ids for programs, and names for readers. */
export function shownPeople(
  userIds: string[],
  { people }: Books,
): ReturnType<typeof shown> {
  return shown(userIds, (ids) => {
    const names = distinctNames(people);
    return listInWords(ids.map((id) => required(names.get(id))));
  });
}

export function findPerson<Known extends Person>(
  people: Known[],
  userId: string,
  field?: string,
): Known {
  const person = people.find((known) => known.userId === userId);
  if (!person) {
    throw new RuleError(
      'missing',
      phrase('personNotInFlat', 'That person is not in this flat'),
      { field },
    );
  }
  return person;
}

/** In join order. */
export function checkedPeople<Named extends { userId: string }>(
  named: Named[],
  field: keyof NewExpense,
  naming: Naming,
): Named[] {
  const seen = new Set<string>();
  for (const { userId } of named) {
    const { status } = findPerson(naming.people, userId, field);
    if (status === 'left' && !naming.allowedLeavers.includes(userId)) {
      refuseCost(
        field,
        phrase(
          'leaverOutsideStay',
          'Someone who has left the flat can be included only for days on which they lived here',
        ),
      );
    }
    if (seen.has(userId)) {
      refuseCost(field, phrase('listedTwice', 'Nobody can be listed twice'));
    }
    seen.add(userId);
  }
  return inJoinOrder(named, everybodyIn(naming));
}
