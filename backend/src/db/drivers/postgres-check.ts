import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import postgres from 'postgres';
import { OperatorError } from '../../operator-error.ts';
import { rethrowAsFailure } from '../failure.ts';

const HEARD_WITHIN_MS = 3_000;
/** Nothing was heard, or a prepared statement was missing or someone else's. */
const POOLED = ['ABORT_ERR', '26000', '42P05'];
/** PostgreSQL takes the options in an address as its own settings. */
const UNKNOWN_SETTING = '42704';
/** A standby cannot listen, and will still do for a backup. */
const READ_ONLY = '25006';

/**
 * Refuses an address that will not do. A pooler that lends a session for one transaction seems to work until
 * requests overlap, but gives itself away by losing notifications.
 */
export async function checkPostgres(url: string): Promise<void> {
  const sql = postgres(url, {
    max: 1,
    connect_timeout: 5,
    query_timeout: 5,
    fetch_types: false,
    connection: { application_name: 'flatmate-probe' },
  });
  const channel = `probe_${randomUUID().replaceAll('-', '')}`;
  const echo = new EventEmitter();
  const patience = new AbortController();
  const heard = once(echo, 'heard', { signal: patience.signal });
  try {
    await sql.listen(channel, () => echo.emit('heard'));
    await sql.unsafe(`notify ${channel}`);
    setTimeout(() => patience.abort(), HEARD_WITHIN_MS).unref();
    await heard;
  } catch (error) {
    const { code = '' } = error as { code?: string };
    if (POOLED.includes(code)) {
      throw new OperatorError(
        'DATABASE_URL leads to a pooler in transaction mode, such as PgBouncer. Flatmate needs sessions of its own, for LISTEN and prepared statements: connect to PostgreSQL directly, or set pool_mode = session.',
      );
    }
    if (code === UNKNOWN_SETTING) {
      throw new OperatorError(
        `PostgreSQL refuses an option in DATABASE_URL: ${(error as Error).message}. Remove it from the address. Flatmate always uses the schema "public".`,
      );
    }
    if (code !== READ_ONLY) rethrowAsFailure(error);
  } finally {
    await sql.end({ timeout: 0 });
  }
}
