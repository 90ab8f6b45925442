import { Logger } from '@nestjs/common';
import { databaseFailureOf } from './db/failure.ts';

const logger = new Logger('Flatmate');

/** Database errors quote SQL and its values, so of those only the code and the call stack are logged. */
export function logFailure(doing: string, error: unknown): void {
  if (!(error instanceof Error)) return logger.error(`${doing} failed`);
  const failure = databaseFailureOf(error);
  const cause = failure
    ? `database error ${failure.code}`
    : `${error.name}: ${error.message}`;
  const calls = error.stack?.slice(
    error.stack.indexOf(error.message) + error.message.length,
  );
  logger.error(`${doing} failed: ${cause}${failure?.isTemporary ? '' : calls}`);
}

export function logWarning(message: string): void {
  logger.warn(message);
}
