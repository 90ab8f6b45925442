import { DrizzleQueryError } from 'drizzle-orm';

/** SQLSTATE classes for lost connections, deadlocks, exhausted resources, shutdowns and I/O. */
const TEMPORARY_STATES = /^(08|40|53|57|58|25006)/;
const SQL_STATE = /^[0-9A-DF-Z][0-9A-Z]{4}$/;

export const DISK_FULL = 'DISK_FULL';
/** PostgreSQL aborts when it cannot write its log, which grows 16 MB at a time. */
export const MIN_FREE_MB = 48;
export const OUT_OF_MEMORY = '53200';
const UNIQUE_VIOLATION = '23505';

/** Any driver's error, without the SQL and values that the original quotes. */
export class DatabaseFailure extends Error {
  readonly code: string;
  /** The same request may work later. */
  readonly isTemporary: boolean;

  constructor(code: string) {
    super(`Database error ${code}`);
    this.code = code;
    // A code that is no SQLSTATE comes from the socket or the file system.
    this.isTemporary = !SQL_STATE.test(code) || TEMPORARY_STATES.test(code);
  }
}

/** The embedded database's files are there, but it cannot start from them. */
export class DamagedDatabase extends Error {
  constructor(folder: string) {
    super(`The database in ${folder} is damaged`);
  }
}

export function rethrowAsFailure(error: unknown): never {
  const hasCode =
    error instanceof Error && 'code' in error && typeof error.code === 'string';
  throw hasCode ? new DatabaseFailure(String(error.code)) : error;
}

export function databaseFailureOf(error: unknown): DatabaseFailure | null {
  if (error instanceof DatabaseFailure) return error;
  if (!(error instanceof DrizzleQueryError)) return null;
  return databaseFailureOf(error.cause) ?? new DatabaseFailure('XX000');
}

export function isDuplicate(error: unknown): boolean {
  return databaseFailureOf(error)?.code === UNIQUE_VIOLATION;
}
