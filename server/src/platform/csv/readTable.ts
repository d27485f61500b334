import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { formatNumber, type Wording } from '@hometown-tax/contract';
import Encoding from 'encoding-japanese';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { type Problem, problem } from '../problems';

export interface TableFormat<Column extends string> {
  /** The headings that each column goes by. Case, width, spaces and punctuation do not matter. */
  headings: Record<Column, readonly string[]>;
  required: readonly Column[];
  /** For a format whose header is optional: where its columns stand, and how to know one of its rows. */
  headerless?: { positions: Partial<Record<Column, number>>; isRow(cells: string[]): boolean };
}

export interface TableRow<Column extends string> {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Trimmed. A column that the file lacks is absent. */
  cells: Partial<Record<Column, string>>;
  /** Set when the row cannot be trusted, such as when it has more cells than the header. */
  fault?: Wording;
}

interface Layout<Format> {
  format: Format;
  delimiter: string;
  firstDataRow: number;
  width: number;
  positions: [string, number][];
}

const DELIMITERS = [',', '\t', ';', '|'];
const HEADER_SEARCH_ROWS = 30;
const SLICE_LENGTH = 128 * 1024;

const unreadable = (wording: Wording): Problem => problem(400, 'unreadable_file', wording)();

const emptyFile = (): Problem => unreadable({ ja: 'ファイルが空です。', en: 'The file is empty.' });

const plainHeading = (heading: string): string =>
  heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

function positionsIn(cells: string[], format: TableFormat<string>): [string, number][] {
  const headings = cells.map(plainHeading);
  return Object.entries(format.headings).flatMap(([column, names]): [string, number][] => {
    const name = names.map(plainHeading).find((known) => headings.includes(known));
    if (name === undefined) return [];
    if (headings.indexOf(name) !== headings.lastIndexOf(name)) {
      const heading = cells[headings.indexOf(name)];
      throw unreadable({
        ja: `見出し「${heading}」の列が2つあります。`,
        en: `Two columns have the heading "${heading}".`,
      });
    }
    return [[column, headings.indexOf(name)]];
  });
}

function findLayout<Format extends TableFormat<string>>(
  top: string,
  formats: readonly Format[],
): Layout<Format> {
  const rows = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(top, { delimiter, preview: HEADER_SEARCH_ROWS }).data.map((cells, index) => ({
      delimiter,
      cells,
      row: index + 1,
    })),
  );
  const candidates = rows
    .flatMap(({ delimiter, cells, row }) =>
      formats.map((format) => {
        const positions = positionsIn(cells, format);
        const missing = format.required.filter(
          (column) => !positions.some(([present]) => present === column),
        );
        return { format, delimiter, firstDataRow: row + 1, width: cells.length, positions, missing };
      }),
    )
    .sort(
      (a, b) =>
        Math.sign(a.missing.length) - Math.sign(b.missing.length) || b.positions.length - a.positions.length,
    );
  const [best] = candidates;
  if (best?.missing.length === 0) return best;

  for (const format of formats) {
    const first = rows.find(({ cells }) => format.headerless?.isRow(cells));
    const positions = Object.entries(format.headerless?.positions ?? {}) as [string, number][];
    if (first) return { format, delimiter: first.delimiter, firstDataRow: 1, width: Infinity, positions };
  }
  if (!best) throw emptyFile();
  const names = best.missing.map((column) => best.format.headings[column]?.[0]).join(', ');
  throw unreadable({
    ja: `見出し行に必要な列がありません: ${names}。CSV 形式で保存されているかも確認してください。`,
    en: `The header row lacks these columns: ${names}. Check too that the file is saved as CSV.`,
  });
}

const withPlainNewlines = (text: string): string => text.replace(/\r\n?/g, '\n');

/** Decodes a slice at a time, so that a large file is never in memory as text and other requests get a turn. */
async function* slicesOf(file: Buffer, encoding: string): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(encoding);
  let heldBack = '';
  for (let start = 0; start < file.length; start += SLICE_LENGTH) {
    const text = heldBack + decoder.write(file.subarray(start, start + SLICE_LENGTH));
    // The other half of a CRLF may begin the next slice.
    heldBack = text.endsWith('\r') ? '\r' : '';
    yield withPlainNewlines(text.slice(0, text.length - heldBack.length));
    await nextTurn();
  }
  yield withPlainNewlines(heldBack + (decoder.end() ?? ''));
}

const extraCells: Wording = {
  ja: '見出しより列が多い行です。カンマを含む値は "" で囲んでください。',
  en: 'This row has more cells than the header. Put quotes around a value that holds a comma.',
};

/** Blank cells past the header's end are harmless, unless a number such as 12,000 has pushed them there. */
const overflows = (cells: string[], width: number): boolean =>
  cells.length > width &&
  (cells.slice(width).some((cell) => cell.trim()) ||
    cells.some((cell, index) => /^\D?\d{1,3},\d{3}\D?$/.test(`${cell.trim()},${cells[index + 1]}`)));

/** Reads a spreadsheet's text export in whichever of the formats its header fits best. Empty rows are skipped. */
export async function readTable<Format extends TableFormat<string>>(
  file: Buffer,
  formats: readonly Format[],
  maxRows: number,
): Promise<{ format: Format; rows: TableRow<keyof Format['headings'] & string>[] }> {
  if (file.length === 0) throw emptyFile();
  const encoding = Encoding.detect(file, ['UTF16', 'UTF8', 'SJIS']);
  if (!encoding) {
    throw unreadable({
      ja: 'ファイルを文字として読めません。UTF-8 か Shift_JIS の CSV で保存してください。',
      en: 'The file cannot be read as text. Save it as CSV, in UTF-8 or Shift_JIS.',
    });
  }
  const top = withPlainNewlines(iconv.decode(file.subarray(0, SLICE_LENGTH), encoding));
  const { format, delimiter, firstDataRow, width, positions } = findLayout(top, formats);

  const rows: TableRow<string>[] = [];
  let row = 0;
  await new Promise<void>((resolve, reject) => {
    const source = Readable.from(slicesOf(file, encoding));
    const refuse = (parser: Papa.Parser, wording: Wording): void => {
      reject(unreadable(wording));
      parser.abort();
      source.destroy();
    };
    Papa.parse<string[]>(source, {
      delimiter,
      newline: '\n',
      complete: () => resolve(),
      error: reject,
      step({ data, errors }, parser) {
        if (++row < firstDataRow || data.every((cell) => cell.trim() === '')) return;
        if (errors.length > 0) {
          return refuse(parser, {
            ja: `${row}行目の引用符（"）が正しく閉じていません。`,
            en: `A quote (") in row ${row} is not closed properly.`,
          });
        }
        if (rows.length === maxRows) {
          const limit = formatNumber(maxRows);
          return refuse(parser, {
            ja: `一度に取り込めるのは${limit}行までです。`,
            en: `A file may have at most ${limit} rows.`,
          });
        }
        const cells = Object.fromEntries(
          positions.map(([column, position]) => [column, data[position]?.trim() ?? '']),
        );
        rows.push({ row, cells, fault: overflows(data, width) ? extraCells : undefined });
      },
    });
  });
  return { format, rows };
}
