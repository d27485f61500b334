import { fillPlaceholders, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Db, DriverQuery, Rows, Tx } from './connection';

type Values = Record<string, unknown>;

interface Prepared<Result> {
  execute(values?: Values): Promise<Result>;
}

let statementCount = 0;
const nextName = (): string => `s${++statementCount}`;

/**
 * A query built once per connection and planned once by PostgreSQL, with `sql.placeholder` for its values.
 * Building a query costs several times more than running a simple one, so hot paths use this.
 */
export function statement<Result>(
  build: (db: Db) => { prepare(name: string): Prepared<Result> },
): (db: Db, values?: Values) => Promise<Result> {
  const name = nextName();
  const byConnection = new WeakMap<Db, Prepared<Result>>();
  return (db, values) => {
    const prepared = byConnection.get(db) ?? build(db).prepare(name);
    byConnection.set(db, prepared);
    return prepared.execute(values);
  };
}

const dialect = new PgDialect();

export interface RawStatement<Row> {
  (db: Db, values?: Values): Promise<Row[]>;
  /** Runs it without waiting: it travels with the transaction's next statement, or with its commit. */
  queue(tx: Tx, values: Values): Promise<Rows<Row>>;
}

/** As `statement`, for SQL that the query builder cannot say. Cast placeholders, and quote camelCase aliases. */
export function rawStatement<Row>(query: SQL): RawStatement<Row> {
  const name = nextName();
  const { sql: text, params } = dialect.sqlToQuery(query);
  const filled = (values: Values): DriverQuery => ({ name, text, values: fillPlaceholders(params, values) });
  return Object.assign(
    async (db: Db, values: Values = {}) => (await db.driverQuery<Row>(filled(values))).rows,
    {
      queue: (tx: Tx, values: Values) => tx.queue<Row>(filled(values)),
    },
  );
}

/** SQL that differs from call to call, planned afresh for its values. */
export async function rawRows<Row>(db: Db, query: SQL): Promise<Row[]> {
  const { sql: text, params } = dialect.sqlToQuery(query);
  return (await db.driverQuery<Row>({ text, values: params })).rows;
}

/** The one row that an insert, or a query by a key known to exist, must give. */
export function onlyRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The query returned no row');
  return row;
}
