import { temperatureNames, timeSlotNames, type ParcelPreferences } from '@hometown-tax/contract';
import { and, eq } from 'drizzle-orm';
import { notInShiftJis, writeCsv, type CsvEncoding } from '../../platform/csv';
import type { FileReply } from '../../platform/http';
import type { Services } from '../../platform/services';
import { users } from '../../subjects/accounts/tables';
import { municipalities } from '../../subjects/catalogue/tables';
import { donations } from '../../subjects/donations/tables';
import { parcels, type ParcelRow } from '../../subjects/shipments/tables';
import { notInEncoding } from './refusals';

interface Label extends ParcelPreferences {
  parcel: ParcelRow;
  giftTitle: string;
  quantity: number;
  municipalityName: string;
}

const slashed = (day: string): string => day.replaceAll('-', '/');

/** In Japanese whatever the console's language, because suppliers and their software read it. */
const columns: Record<string, (label: Label) => string | number> = {
  お客様管理番号: ({ parcel }) => parcel.reference,
  事業者: ({ parcel }) => parcel.supplier,
  自治体: ({ municipalityName }) => municipalityName,
  品名: ({ giftTitle }) => giftTitle,
  数量: ({ quantity }) => quantity,
  温度帯: ({ parcel }) => temperatureNames[parcel.temperature].ja,
  お届け期間開始: ({ parcel }) => slashed(parcel.dueFrom),
  お届け期限: ({ parcel }) => slashed(parcel.dueTo),
  お届け先名: ({ address }) => address.recipientName,
  お届け先電話番号: ({ address }) => address.phone,
  お届け先郵便番号: ({ address }) => address.postalCode,
  お届け先住所: ({ address }) => address.prefecture + address.city + address.line1,
  お届け先建物名: ({ address }) => address.line2 ?? '',
  配達時間帯: ({ timeSlot }) => (timeSlot === 'any' ? '' : timeSlotNames[timeSlot].ja),
  不在期間: ({ awayPeriods }) =>
    awayPeriods.map(({ from, to }) => `${slashed(from)}～${slashed(to)}`).join(' '),
};

/** An export's parcels that are still to ship, with their addresses as they now stand. */
export async function labelsOf({ db, vault }: Services, exportId: string): Promise<Label[]> {
  const rows = await db
    .select({
      parcel: parcels,
      giftTitle: donations.giftTitle,
      quantity: donations.quantity,
      municipalityName: municipalities.name,
      wrappedKey: users.wrappedKey,
    })
    .from(parcels)
    .innerJoin(donations, eq(donations.id, parcels.donationId))
    .innerJoin(municipalities, eq(municipalities.id, donations.municipalityId))
    .innerJoin(users, eq(users.id, parcels.userId))
    .where(and(eq(parcels.exportId, exportId), eq(parcels.queue, 'to_ship')))
    .orderBy(parcels.supplier, parcels.dueTo, parcels.reference);
  return rows.map(({ wrappedKey, ...row }) => ({
    ...row,
    ...vault.donorKey(wrappedKey).open(row.parcel.preferences),
  }));
}

export function labelFile(filename: string, labels: readonly Label[], encoding: CsvEncoding): FileReply {
  const rows = labels.map((label) => Object.values(columns).map((cellOf) => cellOf(label)));
  const unwritable = encoding === 'utf-8' ? [] : rows.filter((row) => notInShiftJis(row.join('')).length > 0);
  if (unwritable.length > 0) {
    const references = unwritable
      .slice(0, 10)
      .map(([reference]) => reference)
      .join(', ');
    throw notInEncoding({
      field: 'encoding',
      wording: {
        ja: `${unwritable.length}件の荷物に Shift_JIS にない文字があります（${references}）。UTF-8 でダウンロードしてください。`,
        en: `Shift_JIS lacks a character in ${unwritable.length} of the parcels (${references}). Download as UTF-8.`,
      },
    });
  }
  return writeCsv(filename, [Object.keys(columns), ...rows], encoding);
}
