import iconv from 'iconv-lite';
import Papa from 'papaparse';
import type { FileReply } from '../http/route';

export type CsvEncoding = 'utf-8' | 'shift_jis';

/** Characters that phones type, and that CP932 holds under another code point. */
const cp932Twins: Record<string, string> = {
  '〜': '～',
  '−': '－',
  '—': '―',
  '–': '－',
  '‖': '∥',
  '¥': '￥',
};
const withTwins = (text: string): string =>
  text.replace(/[〜−—–‖¥]/g, (character) => cp932Twins[character] ?? character);

/** The characters of `text` that a Shift_JIS file cannot hold, such as 𠮷. */
export function notInShiftJis(text: string): string[] {
  const survives = (part: string): boolean => iconv.decode(iconv.encode(part, 'cp932'), 'cp932') === part;
  const folded = withTwins(text);
  return survives(folded) ? [] : [...new Set(folded)].filter((character) => !survives(character));
}

/** A download whose cells never run as formulas. For Shift_JIS, first leave out what `notInShiftJis` finds. */
export function writeCsv(
  filename: string,
  rows: (string | number | null | undefined)[][],
  encoding: CsvEncoding = 'utf-8',
): FileReply {
  const text = `${Papa.unparse(rows, { escapeFormulae: /^\s*[=+\-@＝＋－−–＠]|^[\t\r]/, newline: '\r\n' })}\r\n`;
  const contentType = `text/csv; charset=${encoding}`;
  // Without a byte order mark, Excel reads UTF-8 as Shift_JIS.
  if (encoding === 'utf-8')
    return { filename, contentType, content: iconv.encode(text, 'utf8', { addBOM: true }) };
  if (notInShiftJis(text).length > 0) throw new Error('The export holds a character that Shift_JIS lacks');
  return { filename, contentType, content: iconv.encode(withTwins(text), 'cp932') };
}
