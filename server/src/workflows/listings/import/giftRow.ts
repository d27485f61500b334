import {
  categoryNames,
  giftColumnNames,
  giftFields,
  requiredGiftColumns,
  rule,
  temperatureNames,
  type GiftColumn,
  type Wording,
} from '@hometown-tax/contract';
import { z } from 'zod';
import { numberCell, type TableFormat } from '../../../platform/csv';
import { municipalityCell } from './municipalityCell';

/** Headings that municipalities' and suppliers' own sheets use. */
const otherHeadings: Partial<Record<GiftColumn, string[]>> = {
  sku: ['商品コード', '管理番号', '管理コード'],
  municipalityCode: ['団体コード', '地方公共団体コード', '市区町村コード'],
  title: ['商品名', 'お礼の品名'],
  category: ['カテゴリー'],
  description: ['説明文', '商品説明'],
  donationAmount: ['寄附金額', '寄付額', '寄附額'],
  stock: ['在庫'],
  supplier: ['事業者名'],
};

export const giftFormat: TableFormat<GiftColumn> = {
  required: requiredGiftColumns,
  headings: Object.fromEntries(
    Object.entries(giftColumnNames).map(([column, { ja, en }]) => [
      column,
      [column, ja, en, ...(otherHeadings[column as GiftColumn] ?? [])],
    ]),
  ) as Record<GiftColumn, string[]>,
};

const plain = (word: string): string => word.normalize('NFKC').toLowerCase();

/** A cell that holds one of a few values, by its key, its name in either language, or a synonym. */
function wordCell<Value extends string>(
  names: Record<Value, Wording>,
  synonyms: Partial<Record<NoInfer<Value>, string[]>> = {},
): z.ZodType<Value, string> {
  const entries = Object.entries(names) as [Value, Wording][];
  const valueOf = new Map(
    entries.flatMap(([value, { ja, en }]) =>
      [value, ja, en, ...(synonyms[value] ?? [])].map((word) => [plain(word), value] as const),
    ),
  );
  const wording = {
    ja: `「${entries.map(([, { ja }]) => ja).join('」「')}」のいずれかを入力してください。`,
    en: `Write one of: ${entries.map(([value]) => value).join(', ')}.`,
  };
  return z
    .string()
    .check(rule((word) => valueOf.has(plain(word)), wording))
    .transform((word) => valueOf.get(plain(word)) as Value);
}

const categoryCell = wordCell(categoryNames, {
  rice: ['お米'],
  meat: ['お肉', '肉類'],
  seafood: ['魚介類', '魚貝類', '海産物'],
  fruit: ['くだもの', '果物類', 'フルーツ'],
});

const yesOrNoCell = wordCell(
  { true: { ja: '公開', en: 'yes' }, false: { ja: '非公開', en: 'no' } },
  { true: ['1', 'はい'], false: ['0', 'いいえ'] },
).transform((word) => word === 'true');

const { shape } = giftFields;

const skuCell = z
  .string()
  .normalize('NFKC')
  .check(
    rule((sku) => !/^\d(\.\d+)?E\+\d+$/i.test(sku), {
      ja: 'Excel が指数表記に変えたため、元の値が失われています。列の書式を「文字列」にして入力し直してください。',
      en: 'Excel has turned this into a rounded number. Format the column as text and enter it again.',
    }),
  )
  .pipe(shape.sku.unwrap().unwrap());

/** A cell that may be empty, and what it then means. */
const blankIs = <Blank, Value>(
  blank: Blank,
  cell: z.ZodType<Value, string>,
): z.ZodOptional<z.ZodType<Value | Blank, string>> =>
  z
    .preprocess((text: string) => (text === '' ? null : text), cell.nullable())
    .transform((value) => value ?? blank)
    .optional();

const counted = <Value>(bounds: z.ZodType<Value, string | number>): z.ZodType<Value, string> =>
  z
    .string()
    .overwrite((text) => text.replace(/[個点回]$/, ''))
    .pipe(numberCell)
    .transform((value): string | number => value)
    .pipe(bounds);

/** One row's cells as a gift's fields. A column that the file lacks stays undefined. */
export const giftRow = z.object({
  sku: skuCell,
  municipalityCode: municipalityCell,
  title: shape.title,
  category: categoryCell,
  description: shape.description.optional(),
  donationAmount: counted(shape.donationAmount),
  stock: z
    .string()
    .overwrite((text) => text.replace(/^(無制限|unlimited)$/i, ''))
    .pipe(blankIs(null, counted(shape.stock.unwrap().unwrap())).unwrap())
    .optional(),
  shipWindow: shape.shipWindow,
  contents: blankIs(null, shape.contents.unwrap().unwrap()),
  temperature: blankIs(undefined, wordCell(temperatureNames)),
  parcelCount: blankIs(undefined, counted(shape.parcelCount.unwrap())),
  supplier: blankIs(null, shape.supplier.unwrap().unwrap()),
  active: blankIs(undefined, yesOrNoCell),
} satisfies Record<GiftColumn, z.ZodType>);

export type GiftRowFields = z.output<typeof giftRow>;
