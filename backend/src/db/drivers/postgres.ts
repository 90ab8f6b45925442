import { randomUUID } from 'node:crypto';
import DataLoader from 'dataloader';
import postgres from 'postgres';
import { rethrowAsFailure } from '../failure.ts';
import {
  asText,
  TIME_TYPE_IDS,
  type Driver,
  type Run,
  type Statement,
} from './driver.ts';
import { transact } from './transaction.ts';

const CHANNEL = 'flatmate';
const JSON_TYPE_IDS = [114, 3802];
const LONGEST_WAIT_SECONDS = 7;

function queryOf(
  connection: Pick<postgres.Sql, 'unsafe'>,
  { text, parameters = [], asArrays, reuse = false }: Statement,
): postgres.PendingQuery<postgres.Row[]> {
  const query = connection.unsafe<postgres.Row[]>(text, parameters, {
    prepare: reuse,
  });
  if (asArrays) void query.values();
  return query;
}

/** Statements that are sent together get one answer, which spares both sides a system call for each. */
function batchingOn(connection: postgres.ReservedSql): Run {
  const statements = new DataLoader<Statement, unknown[]>(
    (batch) =>
      connection
        .batch(batch.map((statement) => queryOf(connection, statement)))
        .catch(rethrowAsFailure),
    { cache: false },
  );
  return <Row>(statement: Statement) =>
    statements.load(statement) as Promise<Row[]>;
}

export function connectToPostgres(url: string): Driver {
  const pool = postgres(url, {
    connect_timeout: 5,
    cancel_timeout: 1,
    backoff: () => 0.5,
    onnotice: () => undefined,
    connection: {
      TimeZone: 'UTC',
      DateStyle: 'ISO',
      application_name: 'flatmate',
    },
  });
  for (const id of TIME_TYPE_IDS) pool.options.parsers[id] = asText;
  for (const id of [...TIME_TYPE_IDS, ...JSON_TYPE_IDS]) {
    pool.options.serializers[id] = asText;
  }
  const serverId = randomUUID();

  return {
    run: <Row>(statement: Statement) =>
      queryOf(pool, statement).catch(
        rethrowAsFailure,
      ) as Promise<unknown> as Promise<Row[]>,
    async transaction(mode, work) {
      const connection = await pool.reserve().catch(rethrowAsFailure);
      try {
        return await transact(batchingOn(connection), mode, work);
      } finally {
        connection.release();
      }
    },
    async broadcast(message) {
      await pool.notify(CHANNEL, serverId + message).catch(rethrowAsFailure);
    },
    async listen({ onMessage, onGap }) {
      const receive = (payload: string): void => {
        if (!payload.startsWith(serverId)) {
          onMessage(payload.slice(serverId.length));
        }
      };
      await pool.listen(CHANNEL, receive, onGap);
    },
    limitWaits() {
      // The address may have named its own.
      pool.options.query_timeout ||= LONGEST_WAIT_SECONDS;
      pool.options.queue_timeout ||= pool.options.query_timeout;
    },
    close: () => pool.end({ timeout: 5 }),
  };
}
