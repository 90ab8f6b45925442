import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@flatmate/core';
import type { Db } from '../db/database.ts';
import { findFlatIdByCode } from '../db/queries/flats.ts';

export async function unusedInviteCode(db: Db): Promise<string> {
  const code = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');
  return (await findFlatIdByCode(db, { code })) === undefined
    ? code
    : unusedInviteCode(db);
}
