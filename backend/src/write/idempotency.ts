import { phrase, required, RuleError } from '@flatmate/core';
import { DAY_MS, instantAfter } from '../clock.ts';
import type { Db } from '../db/database.ts';
import { addAttempts } from '../db/queries/attempts.ts';
import { claimKey, findUsedKey } from '../db/queries/idempotency.ts';
import type { Caller } from './caller.ts';

const KEY_LIFETIME_MS = 90 * DAY_MS;
const EMPTY_WRITES_A_DAY = 1_000;

export async function storeAnswer(
  db: Db,
  { userId, idempotency }: Caller,
  { answer, now }: { answer: unknown; now: Date },
): Promise<void> {
  await claimKey(db, {
    userId,
    ...required(idempotency),
    answer: JSON.stringify(answer ?? null),
    expiresAt: instantAfter(now, KEY_LIFETIME_MS),
  });
}

/** A write that changes no flat meets none of a flat's limits, yet its key is kept like any other. */
export async function countEmptyWrite(
  db: Db,
  { userId }: Caller,
  now: Date,
): Promise<void> {
  const { count } = await addAttempts(db, {
    key: `empty writes ${userId}`,
    step: 1,
    now: now.toISOString(),
    expiresAt: instantAfter(now, DAY_MS),
  });
  if (count > EMPTY_WRITES_A_DAY) {
    throw new RuleError(
      'tooFast',
      phrase(
        'tooManyEmptyWrites',
        'Too many saves that change nothing: the limit is {limit, number} a day',
        { limit: EMPTY_WRITES_A_DAY },
      ),
    );
  }
}

/** What a refused write gets: the first answer if it is a repeat, and otherwise its refusal. */
export async function answerAgain<Answer>(
  db: Db,
  { userId, idempotency }: Caller,
  refusal: unknown,
): Promise<Answer> {
  const first =
    idempotency && (await findUsedKey(db, { userId, key: idempotency.key }));
  if (!first) throw refusal;
  const saved = JSON.parse(first.answer) as Answer;
  if (first.requestHash === idempotency.requestHash) return saved;
  throw new RuleError(
    'conflict',
    phrase('keyReused', 'This was already saved, with other details'),
    {
      saved,
    },
  );
}
