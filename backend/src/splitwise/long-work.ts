import { dayAt, RuleError, startOfMonth, type Day } from '@flatmate/core';
import type { Db } from '../db/database.ts';
import { findFlat } from '../db/queries/flats.ts';
import { listImports } from '../db/queries/imports.ts';
import {
  listMemberProfiles,
  type MemberProfile,
} from '../db/queries/memberships.ts';
import type { FlatRow } from '../db/schema/flats.ts';
import type { ImportRow } from '../db/schema/imports.ts';
import type { Caller } from '../write/caller.ts';
import { found } from '../write/refusals.ts';
import type { Writer } from '../write/writer.ts';

/** A flat as it stood when long work on it began. Nothing is locked, so a write must check what it relies on. */
export interface Outset {
  flat: FlatRow;
  today: Day;
  /** In join order, leavers included. */
  members: MemberProfile[];
  /** The published ones, latest first. */
  imports: ImportRow[];
}

export async function readOutset(
  db: Db,
  flatId: string,
  now: Date,
): Promise<Outset> {
  const flat = found(await findFlat(db, { flatId }), 'flat');
  const today = dayAt(now, flat.timeZone);
  const members = await listMemberProfiles(db, {
    flatId,
    monthStart: startOfMonth(today),
  });
  const imports = await listImports(db, { flatId });
  return {
    flat,
    today,
    members,
    imports: imports.filter(({ status }) => status === 'published'),
  };
}

/** For the writes that lead up to the one which answers the request, and so claims its idempotency key. */
export function withoutKey(caller: Caller): Caller {
  return { ...caller, idempotency: null };
}

/** A repeated request may be refused by what the first one did, before its key is looked at. It gets the first answer. */
export async function answerOnce<Answer>(
  writer: Writer,
  caller: Caller,
  work: () => Promise<Answer>,
): Promise<Answer> {
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof RuleError) || !caller.idempotency) throw error;
    return writer.asUser(caller, () => Promise.reject(error));
  }
}
