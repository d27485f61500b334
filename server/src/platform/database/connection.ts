import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export interface Rows<Row> {
  rows: Row[];
}

interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

export interface DriverQuery {
  name?: string;
  text: string;
  values?: unknown[];
}

/** The pool or an open transaction, on either engine. */
export type Db = Omit<PgDatabase<RowsResult>, 'transaction'> & {
  /** The driver's own call. Times come back as dates, days as text, and counts and sums as numbers. */
  driverQuery<Row>(query: DriverQuery): Promise<Rows<Row>>;
};

export type Tx = Db & {
  /** Runs once the transaction has committed, and never after a rollback. */
  afterCommit(action: () => void): void;
  /** Sends a statement that nobody need wait for. It runs in its turn, and if it fails so does the transaction. */
  queue<Row>(query: DriverQuery): Promise<Rows<Row>>;
};

export type Transaction = <Result>(work: (tx: Tx) => Promise<Result>) => Promise<Result>;

export interface Database {
  db: Db;
  transaction: Transaction;
  /** Keeps other server processes out while one migrates and seeds. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
  migrate(): Promise<void>;
  close(): Promise<void>;
}

/** The driver's error code, such as `23505`; Drizzle wraps the driver's error in its own. */
export function errorCodeOf(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return 'code' in error && typeof error.code === 'string' ? error.code : errorCodeOf(error.cause);
}

export const isUniqueViolation = (error: unknown): boolean => errorCodeOf(error) === '23505';
