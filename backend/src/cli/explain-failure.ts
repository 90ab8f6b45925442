import { databaseFailureOf, DISK_FULL, OUT_OF_MEMORY } from '../db/failure.ts';
import { OperatorError } from '../operator-error.ts';

const DATABASE_ADVICE: Record<string, string> = {
  [DISK_FULL]: 'The disk that holds the data folder is full.',
  [OUT_OF_MEMORY]: 'There is not enough memory for the database.',
  ECONNREFUSED: 'Nothing answers at DATABASE_URL.',
  '28P01': 'PostgreSQL refused the user or password in DATABASE_URL.',
  '3D000': 'The database named in DATABASE_URL does not exist.',
};

/** What to print for an error that whoever runs the command can act on; null for a bug. */
export function explainFailure(error: unknown): string | null {
  if (error instanceof OperatorError) return error.message;
  const failure = databaseFailureOf(error);
  if (failure) {
    return (
      DATABASE_ADVICE[failure.code] ??
      `The database could not be used (error ${failure.code}).`
    );
  }
  if (!(error instanceof Error && 'code' in error)) return null;
  if (error.code === 'ADDON_NOT_FOUND') {
    return 'The embedded database cannot lock its folder on this platform. Use a 64-bit system with glibc, or set DATABASE_URL.';
  }
  if (error.code === 'EADDRINUSE') {
    return `${error.message}. Set PORT to another port.`;
  }
  return 'syscall' in error ? error.message : null;
}
