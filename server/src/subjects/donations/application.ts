import { formatYen, type NewDonation, type PostalAddress } from '@hometown-tax/contract';
import { type Problem, problem } from '../../platform/problems';
import type { GiftRow, MunicipalityRow } from '../catalogue/tables';
import { refuseResident } from './residence';

/** Unpaid donations hold stock, so one donor may have only so many. */
export const MAX_UNPAID_DONATIONS = 20;

const giftClosed = problem(409, 'gift_closed', {
  ja: 'この返礼品は現在、寄付を受け付けていません。',
  en: 'This gift is not taking donations at the moment.',
});

const soldOut = problem(409, 'sold_out', { ja: 'この返礼品は品切れです。', en: 'This gift is sold out.' });

const tooFewLeft = (stock: number): Problem =>
  problem(409, 'not_enough_stock', {
    ja: `在庫は残り${stock}点です。数量を変更してください。`,
    en: `Only ${stock} left. Choose a smaller quantity.`,
  })({ field: 'quantity', details: { stock } });

const amountChanged = (amount: number): Problem =>
  problem(409, 'amount_changed', {
    ja: `寄付金額が${formatYen(amount, 'ja')}に変更されました。内容をご確認のうえ、もう一度お申し込みください。`,
    en: `The amount has changed to ${formatYen(amount, 'en')}. Check it, then confirm again.`,
  })({ field: 'expectedAmount', details: { amount } });

const tooManyUnpaid = problem(409, 'too_many_unpaid', {
  ja: `お支払い待ちの寄付が${MAX_UNPAID_DONATIONS}件あります。お支払いかキャンセルのあとにお申し込みください。`,
  en: `You have ${MAX_UNPAID_DONATIONS} unpaid donations. Pay or cancel one first.`,
});

interface Application {
  order: NewDonation;
  amount: number;
  gift: Pick<GiftRow, 'active' | 'stock'>;
  municipality: Pick<MunicipalityRow, 'name' | 'prefecture' | 'suspended'>;
  registeredAddress: PostalAddress;
}

/** Throws the first reason why this donation cannot be made. */
export function checkApplication({
  order,
  amount,
  gift,
  municipality,
  registeredAddress,
}: Application): void {
  if (!gift.active || municipality.suspended) throw giftClosed({ field: 'giftId' });
  refuseResident(registeredAddress, municipality);
  if (gift.stock === 0) throw soldOut({ field: 'giftId' });
  if (gift.stock !== null && gift.stock < order.quantity) throw tooFewLeft(gift.stock);
  if (order.expectedAmount !== undefined && order.expectedAmount !== amount) throw amountChanged(amount);
}

/** Never empty: it throws when the donor has reached the cap. */
export function freeSlots(taken: readonly number[]): number[] {
  const free = [...Array(MAX_UNPAID_DONATIONS).keys()].filter((slot) => !taken.includes(slot));
  if (free.length === 0) throw tooManyUnpaid();
  return free;
}
