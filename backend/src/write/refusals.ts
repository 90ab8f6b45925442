import { RuleError } from '@flatmate/core';
import type { Resident } from '../db/queries/memberships.ts';
import type { Caller } from './caller.ts';

/** Another flat's record is as unknown as one that never existed. */
export function found<Record>(
  record: Record | null | undefined,
  noun: string,
): Record {
  if (record === undefined || record === null) {
    throw new RuleError('missing', `That ${noun} was not found`);
  }
  return record;
}

export function notInFlat(): RuleError {
  return new RuleError('missing', 'You are not a member of this flat');
}

export function sessionEnded(): RuleError {
  return new RuleError(
    'unauthenticated',
    'Your session has ended. Sign in again',
  );
}

/** The caller's flat; where a route names a flat, it must be that one. */
export function flatIdOf(
  caller: Caller,
  namedFlatId: string | null = caller.flatId,
): string {
  if (caller.flatId === null || caller.flatId !== namedFlatId) {
    throw notInFlat();
  }
  return caller.flatId;
}

export function needsConfirmation(message: string): RuleError {
  return new RuleError('conflict', message, { needsConfirmation: true });
}

export function requireAdmin(
  { flat }: { flat: { adminId: string } },
  caller: Caller,
  action: string,
): void {
  if (caller.userId !== flat.adminId) {
    throw new RuleError('forbidden', `Only the admin can ${action}`);
  }
}

/** Some things only a member says of themselves, or the admin of someone without an account. */
export function requireOwnSay(
  { flat }: { flat: { adminId: string } },
  caller: Caller,
  { member, what }: { member: Resident; what: string },
): void {
  if (member.userId === caller.userId) return;
  if (member.hasAccount) {
    throw new RuleError(
      'forbidden',
      `Only ${member.displayName} can change their ${what}`,
    );
  }
  requireAdmin({ flat }, caller, `change ${member.displayName}'s ${what}`);
}
