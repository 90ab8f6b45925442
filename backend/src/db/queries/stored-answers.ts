import { FORMER_FLATMATE } from '@flatmate/core';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { idempotencyKeys } from '../schema/accounts.ts';
import { memberships } from '../schema/flats.ts';

interface Person {
  userId: string;
  displayName: string;
}

const ERASED: Record<string, unknown> = {
  displayName: FORMER_FLATMATE,
  name: FORMER_FLATMATE,
  email: null,
  payTo: null,
  claimedName: null,
};

/** By name too: they may have been listed under another id before they had an account. */
function standsFor(value: object, { userId, displayName }: Person): boolean {
  const record = value as Record<string, unknown>;
  const name = record['displayName'] ?? record['name'];
  return 'userId' in record
    ? record['userId'] === userId || name === displayName
    : record['id'] === userId;
}

function without(person: Person, answer: string): string {
  return JSON.stringify(
    JSON.parse(answer, function (this: object, field, value: unknown) {
      const isPersonal =
        Object.hasOwn(ERASED, field) && standsFor(this, person);
      return isPersonal ? ERASED[field] : value;
    }),
  );
}

const contains = (text: string): SQL =>
  sql`strpos(${idempotencyKeys.answer}, ${text}) > 0`;

/** Takes a person's details out of the answers that are kept for their flatmates. The keys go on working. */
export async function forgetInStoredAnswers(
  db: Db,
  person: Person,
): Promise<void> {
  const flatIds = db
    .select({ id: memberships.flatId })
    .from(memberships)
    .where(eq(memberships.userId, person.userId));
  const flatmateIds = db
    .select({ id: memberships.userId })
    .from(memberships)
    .where(inArray(memberships.flatId, flatIds));
  const mentions = await db
    .select()
    .from(idempotencyKeys)
    .where(
      and(
        inArray(idempotencyKeys.userId, flatmateIds),
        or(...Object.keys(ERASED).map((field) => contains(`"${field}":"`))),
        or(
          contains(person.userId),
          contains(JSON.stringify(person.displayName)),
        ),
      ),
    );
  for (const { userId, key, answer } of mentions) {
    const cleaned = without(person, answer);
    if (cleaned === answer) continue;
    await db
      .update(idempotencyKeys)
      .set({ answer: cleaned })
      .where(
        and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key)),
      );
  }
}
