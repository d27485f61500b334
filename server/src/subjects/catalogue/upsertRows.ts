import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { rawStatement, type Db } from '../../platform/database';

type ColumnName<Table extends PgTable> = keyof Table['$inferSelect'] & string;

/**
 * Inserts or updates any number of whole rows in one prepared statement. Columns in `keep` are written
 * on insert only. A row that would not change is left alone, and so are its index entries.
 */
export function upsertRows<Table extends PgTable>(
  table: Table,
  { key, keep = [] }: { key: ColumnName<Table>; keep?: ColumnName<Table>[] },
): (db: Db, rows: Table['$inferSelect'][]) => Promise<unknown> {
  const columns = Object.entries(getTableColumns(table)).map(([field, column]) => ({
    field,
    name: `"${column.name}"`,
    type: column.getSQLType(),
  }));
  const list = (which: typeof columns, write: (column: (typeof columns)[number]) => string): SQL =>
    sql.raw(which.map(write).join(', '));
  const changing = columns.filter(({ field }) => ![key, ...keep].includes(field));
  const incoming = list(changing, ({ name }) => `excluded.${name}`);

  const upsert = rawStatement(sql`
    insert into ${table} as stored (${list(columns, ({ name }) => name)})
    select * from json_to_recordset(${sql.placeholder('rows')}::text::json)
      as given (${list(columns, ({ field, type }) => `"${field}" ${type}`)})
    on conflict (${list(
      columns.filter(({ field }) => field === key),
      ({ name }) => name,
    )})
    do update set (${list(changing, ({ name }) => name)}) = (${incoming})
    where (${list(changing, ({ name }) => `stored.${name}`)}) is distinct from (${incoming})`);
  return (db, rows) => upsert(db, { rows: JSON.stringify(rows) });
}
