export type Parameter = string | number | boolean | null;

export interface Statement {
  text: string;
  parameters?: Parameter[];
  /** Rows as arrays, not objects. */
  asArrays?: boolean;
  /** Keep the statement parsed and planned on the connection. */
  reuse?: boolean;
  /** Inside a transaction nothing waits for such a statement; if it fails, the transaction does. */
  returnsNothing?: boolean;
}

export type Run = <Row = unknown>(statement: Statement) => Promise<Row[]>;

export type TransactionMode = 'write' | 'snapshot';

export interface Listener {
  onMessage(message: string): void;
  /** Listening has begun again, and messages may have been missed. */
  onGap(): void;
}

/** What differs between the embedded database and a PostgreSQL server. Dates and times come back as text. */
export interface Driver {
  run: Run;
  transaction<Result>(
    mode: TransactionMode,
    work: (run: Run) => Promise<Result>,
  ): Promise<Result>;
  /** Reaches the other servers on this database. */
  broadcast(message: string): Promise<void>;
  listen(listener: Listener): Promise<void>;
  /** From now on a statement that gets no answer fails within seconds. Too strict for a migration or a restore. */
  limitWaits?(): void;
  close(): Promise<void>;
}

/** date, timestamp and timestamptz */
export const TIME_TYPE_IDS = [1082, 1114, 1184];

export const asText = (value: string): string => value;
