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
  /** Japanese breaks anywhere, so a crowded table would squeeze a long text to one letter a line. */
  prose?: boolean;
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rowKey: (row: Row) => Key;
}

const cellClasses = ({ end, nowrap }: Pick<Column<never>, 'end' | 'nowrap'>): string =>
  `px-4 text-left md:py-2.5 ${end ? 'tabular-nums md:text-right' : ''} ${end || nowrap ? 'md:whitespace-nowrap' : ''}`;

/** In a narrow window each row becomes a list of labelled cells, so that its buttons stay in sight. */
const stackedCell = `max-md:flex max-md:items-baseline max-md:gap-3 max-md:py-1
  before:w-24 before:shrink-0 before:text-xs before:text-muted max-md:before:content-[attr(data-head)]`;

export function Table<Row>({
  label,
  columns,
  rowKey,
  rows,
}: TableProps<Row> & { rows: Row[] }): ReactElement {
  return (
    // A wide table scrolls sideways, which the keyboard can do only if this takes focus.
    <div tabIndex={0} className="relative overflow-x-auto rounded-card border border-line">
      <table aria-label={label} className="w-full max-md:block">
        <thead className="whitespace-nowrap bg-accent text-xs text-page max-md:hidden">
          <tr>
            {columns.map((column) => (
              <th key={column.head} scope="col" className={`h-10 ${cellClasses(column)}`}>
                {column.head}
              </th>
            ))}
          </tr>
        </thead>
        <tbody className="divide-y divide-line break-words max-md:block">
          {rows.map((row) => (
            <tr key={rowKey(row)} className="max-md:block max-md:py-2 md:h-12">
              {columns.map((column) => (
                <td
                  key={column.head}
                  data-head={column.head}
                  className={`md:max-w-md ${stackedCell} ${cellClasses(column)} ${column.prose ? 'md:min-w-56' : 'md:break-keep'}`}
                >
                  <div className="min-w-0">{column.cell(row)}</div>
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
