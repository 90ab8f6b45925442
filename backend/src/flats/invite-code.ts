import { randomInt } from 'node:crypto';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  phrase,
} from '@flatmate/core';
import { WrongGuess } from '../auth/attempt-limits.ts';
import type { Db } from '../db/database.ts';
import { findFlatIdByCode } from '../db/queries/flats.ts';
import { findInvitedLeaver } from '../db/queries/names.ts';
import type { FlatChange } from '../write/flat-change.ts';

export const UNKNOWN_CODE = phrase(
  'unknownInviteCode',
  'No flat has that invite code',
);

export class UnknownCode extends WrongGuess {
  constructor() {
    super('missing', UNKNOWN_CODE, { field: 'code' });
  }
}

/** To a flat, or to a leaver's statement. */
export async function isInviteCode(db: Db, code: string): Promise<boolean> {
  return !!(
    (await findFlatIdByCode(db, { code })) ??
    (await findInvitedLeaver(db, { code }))
  );
}

export async function unusedInviteCode(db: Db): Promise<string> {
  const code = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
  return (await isInviteCode(db, code)) ? unusedInviteCode(db) : code;
}

export async function changeInviteCode(change: FlatChange): Promise<void> {
  await change.updateFlat({ inviteCode: await unusedInviteCode(change.db) });
}
