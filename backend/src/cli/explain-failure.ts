import { databaseFailureOf, DISK_FULL, OUT_OF_MEMORY } from '../db/failure.ts';
import { OperatorError } from '../operator-error.ts';

const DATABASE_ADVICE: Record<string, string> = {
  [DISK_FULL]: 'The disk that holds the data folder is full.',
  [OUT_OF_MEMORY]: 'There is not enough memory for the database.',
  ECONNREFUSED: 'Nothing answers at DATABASE_URL.',
  '28P01': 'PostgreSQL refused the user or password in DATABASE_URL.',
  '3D000': 'The database named in DATABASE_URL does not exist.',
  ENOTFOUND: 'The host in DATABASE_URL is not known.',
  CONNECT_TIMEOUT:
    'The server at DATABASE_URL does not answer. Check its port, and any firewall.',
  '42501':
    'The user in DATABASE_URL has no permission to create or use the tables. Make it the owner: ALTER DATABASE <database> OWNER TO <user>; and for tables that another user made, in that database: REASSIGN OWNED BY <other> TO <user>;',
  '28000':
    'PostgreSQL does not let the user in DATABASE_URL in this way. If it takes only TLS, add ?sslmode=verify-full to the address, or ?sslmode=require to leave its certificate unchecked. Otherwise see that the user exists, and that pg_hba.conf allows it.',
};

/** What to print for an error that whoever runs the command can act on; null for a bug. */
export function explainFailure(error: unknown): string | null {
  if (error instanceof OperatorError) return error.message;
  const failure = databaseFailureOf(error);
  if (failure && /CERT|SIGNATURE/.test(failure.code)) {
    return `PostgreSQL's certificate cannot be trusted (${failure.code}). Name its authority with ?sslrootcert=<file> in DATABASE_URL.`;
  }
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
