import type { List } from '@hometown-tax/contract';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { Key, ReactElement, ReactNode } from 'react';
import type { Pages } from '@/api';
import { Button } from './Button';
import { Empty, Loaded } from './Loaded';
import { useCommonTexts } from './texts';

export interface Column<Row> {
  head: string;
  cell: (row: Row) => ReactNode;
  /** Figures and buttons sit on the right, on one line. */
  end?: boolean;
  nowrap?: boolean;
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rowKey: (row: Row) => Key;
}

const cellClasses = ({ end, nowrap }: Pick<Column<never>, 'end' | 'nowrap'>): string =>
  `px-4 py-2.5 ${end ? 'text-right tabular-nums' : 'text-left'} ${end || nowrap ? 'whitespace-nowrap' : ''}`;

export function Table<Row>({
  label,
  columns,
  rowKey,
  rows,
}: TableProps<Row> & { rows: Row[] }): ReactElement {
  return (
    // A wide table scrolls sideways, which the keyboard can do only if this takes focus.
    <div tabIndex={0} className="relative overflow-x-auto rounded-card border border-line">
      <table aria-label={label} className="w-full">
        <thead className="whitespace-nowrap bg-accent text-xs text-page">
          <tr>
            {columns.map((column) => (
              <th key={column.head} scope="col" className={`h-10 ${cellClasses(column)}`}>
                {column.head}
              </th>
            ))}
          </tr>
        </thead>
        <tbody className="divide-y divide-line break-words">
          {rows.map((row) => (
            <tr key={rowKey(row)} className="h-12">
              {columns.map((column) => (
                <td key={column.head} className={`max-w-md ${cellClasses(column)}`}>
                  {column.cell(row)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

interface PagedTableProps<Row> extends TableProps<Row> {
  pages: Pages<List<Row>>;
  /** Says what to do when there are no rows. */
  empty: ReactNode;
}

export function PagedTable<Row>({ pages, empty, ...table }: PagedTableProps<Row>): ReactElement {
  const t = useCommonTexts();
  const { reply, number, back, forward } = pages;
  return (
    <div className="space-y-3">
      <Loaded reply={reply}>
        {({ items }) => (items.length > 0 ? <Table {...table} rows={items} /> : <Empty>{empty}</Empty>)}
      </Loaded>
      {(back || forward || reply.isPending) && (
        <div className="flex items-center justify-end gap-3">
          <Button small icon={ChevronLeft} disabled={!back} onClick={back}>
            {t('previous')}
          </Button>
          <span aria-live="polite" className="text-muted">
            {t('pageNumber', { number })}
          </span>
          <Button small disabled={!forward} onClick={forward}>
            {t('next')} <ChevronRight size={16} />
          </Button>
        </div>
      )}
    </div>
  );
}
