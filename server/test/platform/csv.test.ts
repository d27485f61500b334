import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { notInShiftJis, numberCell, readTable, timeCell, writeCsv } from '../../src/platform/csv';

const format = {
  headings: { name: ['name', 'お名前'], amount: ['amount', '金額'] },
  required: ['name', 'amount'],
};
const read = async (file, maxRows = 10) => (await readTable(Buffer.from(file), [format], maxRows)).rows;
const refusal = (file, maxRows?) =>
  read(file, maxRows).then(
    () => 'read',
    (problem) => problem.wording.en,
  );

describe('reading', () => {
  const clean = 'お名前,金額\n髙橋①,"1,000"\n';
  test.each([
    ['UTF-8', clean],
    ['a byte order mark', `\uFEFF${clean}`],
    ['Shift_JIS with CRLF', iconv.encode(clean.replaceAll('\n', '\r\n'), 'cp932')],
    ['UTF-16 with tabs', iconv.encode('お名前\t金額\n髙橋①\t1,000\n', 'utf16')],
    ['semicolons', 'お名前;金額\n髙橋①;1,000'],
    ['other headings, order and padding', 'memo, ＡＭＯＵＮＴ ,Name\nx,"1,000", 髙橋① \n'],
  ])('%s gives the same cells', async (_name, file) => {
    expect((await read(file)).map(({ cells }) => cells)).toEqual([{ name: '髙橋①', amount: '1,000' }]);
  });

  test('rows are numbered as a spreadsheet numbers them', async () => {
    const rows = await read('一覧\n\nname,amount\n"two\nlines",1\n,\n\nlast,2\n');
    expect(rows.map(({ row }) => row)).toEqual([4, 7]);
  });

  test('a large file keeps every row whole', async () => {
    const rows = await read(
      `name,amount\n${Array.from({ length: 30_000 }, (_, index) => `"𠮷\n${index}",${index}`).join('\n')}`,
      30_000,
    );
    expect(
      rows.filter(({ row, cells }, index) => row === index + 2 && cells.name === `𠮷\n${index}`),
    ).toHaveLength(30_000);
  });

  test('a comma outside quotes marks its row', async () => {
    expect((await read('name,amount\nrice,10,000'))[0].fault.en).toContain('more cells than the header');
  });

  test('so does one that pushes only a blank cell past the header, though a stray comma does not', async () => {
    const rows = await read('name,amount,stock,memo\nrice,12,000,5,\nrice,12000,5,,');
    expect(rows.map(({ fault }) => fault?.en)).toEqual([expect.stringContaining('more cells'), undefined]);
  });

  test.each([
    ['', 'empty'],
    ['name,price\na,1', 'lacks these columns: amount'],
    ['name,amount,amount\na,1,2', 'Two columns'],
    ['name,amount\na,1\n"b,2\nc,3', 'row 3'],
    [`name,amount\n${'a,1\n'.repeat(11)}`, 'at most 10 rows'],
  ])('a file that cannot be read names the cause (%#)', async (file, cause) => {
    expect(await refusal(file)).toContain(cause);
  });
});

describe('cells', () => {
  test.each([
    '2027/1/6',
    '2027-01-06',
    '20270106',
    '2027.1.6',
    '２０２７年１月６日（水）',
    '令和9年1月6日',
    'R9.1.6',
    '46393',
    '6-Jan-2027',
    'January 6, 2027',
  ])('%s is a day in Japan', (cell) => {
    expect(timeCell.parse(cell)).toEqual({ at: new Date('2027-01-06T00:00:00+09:00'), hasTime: false });
  });

  test.each([
    '2027/1/6 15:04',
    '2027-01-06T06:04:00.000Z',
    '2027年1月6日 15時04分',
    '202701061504',
    '46393.6278',
    '6 Jan 2027 15:04',
    '2027/1/6 午後3:04',
    '2027年1月6日午後3時4分',
    '2027/01/06 3:04:00 PM',
  ])('%s is a time', (cell) => {
    expect(timeCell.parse(cell)).toEqual({ at: new Date('2027-01-06T15:04:00+09:00'), hasTime: true });
  });

  test('a time may be a whole hour', () => {
    expect(timeCell.parse('2027年1月6日 14時').at).toEqual(new Date('2027-01-06T14:00:00+09:00'));
  });

  test.each(['01/02/2027', '2027/2/30', '27/1/6', '2027/1/6 25:00'])('%s is refused as a date', (cell) => {
    expect(timeCell.safeParse(cell).success).toBe(false);
  });

  test.each(['10000', '10,000', '１０，０００円', '¥10,000', '10000.00', '1万'])(
    '%s is ten thousand',
    (cell) => {
      expect(numberCell.parse(cell)).toBe(10_000);
    },
  );

  test.each(['10.000', '1,00', '1E+4', '99.5'])('%s is refused as a number', (cell) => {
    expect(numberCell.safeParse(cell).success).toBe(false);
  });
});

describe('writing', () => {
  test('no cell runs as a formula', () => {
    const { content } = writeCsv('a.csv', [['=1+1', ' @SUM(A1)', '＝1', '-2\n+3', 5, 'a-b']]);
    expect(iconv.decode(content, 'utf8')).toBe(`"'=1+1","' @SUM(A1)","'＝1","'-2\n+3",5,a-b\r\n`);
  });

  test('Shift_JIS keeps what it can hold, and never loses a character silently', () => {
    expect(iconv.decode(writeCsv('a.csv', [['髙﨑 1〜2−3']], 'shift_jis').content, 'cp932')).toBe(
      '髙﨑 1～2－3\r\n',
    );
    expect(notInShiftJis('𠮷田?')).toEqual(['𠮷']);
    expect(() => writeCsv('a.csv', [['𠮷田']], 'shift_jis')).toThrow('Shift_JIS');
  });
});
