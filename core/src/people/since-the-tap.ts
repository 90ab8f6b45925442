import type { Member } from '../contract/people.ts';
import { phrase } from '../language/phrase.ts';
import { RuleError } from '../rule-error.ts';

type Known = Pick<Member, 'userId' | 'status'> & {
  formerSelves: { userId: string }[];
  mergingInto: string | null;
  leftAt: string | null;
};

/** Who a request that waited for signal means: the name in it may have been claimed or merged since. */
export function personNow<Person extends Known>(
  people: readonly Person[],
  namedId: string,
): Person | undefined {
  return (
    people.find(
      ({ userId, mergingInto }) => userId === namedId && mergingInto === null,
    ) ??
    people.find(({ formerSelves }) =>
      formerSelves.some(({ userId }) => userId === namedId),
    )
  );
}

/** Who is credited for `doneBy`, which must have been a flatmate at the time of the tap. */
export function doerOf(
  people: readonly Known[],
  { doneBy, tappedAt }: { doneBy: string; tappedAt: Date },
): string {
  const field = 'doneBy';
  const doer = personNow(people, doneBy);
  const wasHere =
    doer?.status === 'active' ||
    tappedAt.getTime() < Date.parse(doer?.leftAt ?? '');
  if (!doer || !wasHere) {
    throw new RuleError(
      'missing',
      phrase('personNotInFlat', 'That person is not in this flat'),
      {
        field,
      },
    );
  }
  return doer.userId;
}
