import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

type ColumnName<Table extends PgTable> = keyof Table['$inferSelect'] & string;

/** What happens to a table when a donor is erased. Every table has one rule. */
export type ErasureRule =
  | { kind: 'cascade'; table: PgTable }
  | { kind: 'delete'; table: PgTable; owner: PgColumn }
  | { kind: 'anonymise'; table: PgTable; owner: PgColumn; columns: Record<string, 'keep' | 'clear'> }
  | { kind: 'impersonal'; table: PgTable; columns: readonly string[] };

/** The rows go with the donor's own, through `ON DELETE CASCADE`. */
export const erasedWithDonor = (table: PgTable): ErasureRule => ({ kind: 'cascade', table });

/** The rows whose `owner` is the donor are deleted. */
export const deletedByOwner = (table: PgTable, owner: PgColumn): ErasureRule => ({
  kind: 'delete',
  table,
  owner,
});

/** The donor's rows stay, and each column marked `clear` becomes null. */
export const anonymised = <Table extends PgTable>(
  table: Table,
  owner: PgColumn,
  columns: Record<ColumnName<Table>, 'keep' | 'clear'>,
): ErasureRule => ({ kind: 'anonymise', table, owner, columns });

/** The table says nothing about a donor. Its columns are listed so that a new one has to be thought about. */
export const impersonal = <Table extends PgTable>(
  table: Table,
  columns: readonly ColumnName<Table>[],
): ErasureRule => ({
  kind: 'impersonal',
  table,
  columns,
});
