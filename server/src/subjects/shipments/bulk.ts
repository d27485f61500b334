import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { rawRows, type Db } from '../../platform/database';

type Row = Record<string, unknown>;

const columnName = (table: PgTable, field: string): string =>
  (getTableColumns(table)[field] as PgColumn).name;

const asJsonValue = (value: unknown): unknown =>
  value instanceof Uint8Array ? `\\x${Buffer.from(value).toString('hex')}` : value;

/** Any number of rows as one parameter, for `json_populate_recordset`. */
export function rowsAsJson(table: PgTable, rows: readonly Row[]): string {
  const names = Object.keys(rows[0] ?? {}).map((field) => [field, columnName(table, field)] as const);
  return JSON.stringify(
    rows.map((row) => Object.fromEntries(names.map(([field, name]) => [name, asJsonValue(row[field])]))),
  );
}

const columnsOf = (table: PgTable, fields: readonly string[], prefix = sql``): SQL =>
  sql.join(
    fields.map((field) => sql`${prefix}${sql.identifier(columnName(table, field))}`),
    sql`, `,
  );

const recordset = (table: PgTable, json: unknown): SQL =>
  sql`json_populate_recordset(null::${table}, ${json}::text::json)`;

export const insertFromJson = (table: PgTable, fields: readonly string[], json: unknown): SQL =>
  sql`insert into ${table} (${columnsOf(table, fields)})
    select ${columnsOf(table, fields)} from ${recordset(table, json)} on conflict do nothing`;

/** One statement, however many rows. They must all have the same fields. */
export async function insertMany<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  if (rows[0]) await rawRows(db, insertFromJson(table, Object.keys(rows[0]), rowsAsJson(table, rows)));
}

/** As `insertMany`, setting the given fields of the rows with these ids. */
export async function updateMany<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: readonly (Partial<Table['$inferSelect']> & { id: string })[],
): Promise<void> {
  if (!rows[0]) return;
  const fields = Object.keys(rows[0]).filter((field) => field !== 'id');
  await rawRows(
    db,
    sql`update ${table} set (${columnsOf(table, fields)}) = row(${columnsOf(table, fields, sql`changed.`)})
      from ${recordset(table, rowsAsJson(table, rows))} changed
      where ${table}.id = changed.id and ${table}.id = any (${sql.param(rows.map(({ id }) => id))}::uuid[])`,
  );
}

export const isAnyOf = (column: PgColumn, ids: readonly string[]): SQL =>
  sql`${column} = any (${sql.param(ids)}::uuid[])`;
