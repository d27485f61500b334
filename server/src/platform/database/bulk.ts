import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './connection';
import { rawRows, rawStatement } from './statements';

// Any number of rows travel as one JSON parameter, so each write here is one statement.

type Row = Record<string, unknown>;
type Field<Table extends PgTable> = keyof Table['$inferSelect'] & string;

const columnOf = (table: PgTable, field: string): PgColumn => getTableColumns(table)[field] as PgColumn;

const listOf = (fields: readonly string[], write: (field: string) => string): SQL =>
  sql.raw(fields.map(write).join(', '));

const columnsOf = (table: PgTable, fields: readonly string[], prefix = ''): SQL =>
  listOf(fields, (field) => `${prefix}"${columnOf(table, field).name}"`);

const given = (table: PgTable, fields: readonly string[], json: unknown): SQL =>
  sql`json_to_recordset(${json}::text::json)
    as given (${listOf(fields, (field) => `"${field}" ${columnOf(table, field).getSQLType()}`)})`;

const asHex = (bytes: unknown): unknown =>
  bytes instanceof Uint8Array ? `\\x${Buffer.from(bytes).toString('hex')}` : bytes;

export function rowsAsJson(table: PgTable, rows: readonly Row[]): string {
  const binary = Object.keys(rows[0] ?? {}).filter(
    (field) => getTableColumns(table)[field]?.getSQLType() === 'bytea',
  );
  return JSON.stringify(
    rows.map((row) => ({ ...row, ...Object.fromEntries(binary.map((field) => [field, asHex(row[field])])) })),
  );
}

/** `json` is from `rowsAsJson`, or a placeholder for that. */
export const insertFromJson = (table: PgTable, fields: readonly string[], json: unknown): SQL =>
  sql`insert into ${table} (${columnsOf(table, fields)})
    select * from ${given(table, fields, json)} on conflict do nothing`;

/** The rows must all have the same fields. */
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
  const fields = Object.keys(rows[0]);
  const changing = fields.filter((field) => field !== 'id');
  await rawRows(
    db,
    sql`update ${table} set (${columnsOf(table, changing)}) = row(${listOf(changing, (field) => `given."${field}"`)})
      from ${given(table, fields, rowsAsJson(table, rows))}
      where ${table}.id = given.id and ${table}.id = any (${sql.param(rows.map(({ id }) => id))}::uuid[])`,
  );
}

/**
 * A prepared insert or update of whole rows. Fields in `keep` are written on insert only. A row that
 * would not change is left alone, and so are its index entries.
 */
export function upsertRows<Table extends PgTable>(
  table: Table,
  { key, keep = [] }: { key: Field<Table>; keep?: Field<Table>[] },
): (db: Db, rows: Required<Table['$inferInsert']>[]) => Promise<unknown> {
  const fields = Object.keys(getTableColumns(table)).filter((field) => !columnOf(table, field).generated);
  const changing = fields.filter((field) => ![key, ...keep].includes(field));
  const incoming = columnsOf(table, changing, 'excluded.');
  const upsert = rawStatement(sql`
    insert into ${table} as stored (${columnsOf(table, fields)})
    select * from ${given(table, fields, sql.placeholder('rows'))}
    on conflict (${columnsOf(table, [key])}) do update set (${columnsOf(table, changing)}) = (${incoming})
    where (${columnsOf(table, changing, 'stored.')}) is distinct from (${incoming})`);
  return (db, rows) => upsert(db, { rows: rowsAsJson(table, rows) });
}

export const isAnyOf = (column: PgColumn, ids: readonly string[]): SQL =>
  sql`${column} = any (${sql.param(ids)}::uuid[])`;
