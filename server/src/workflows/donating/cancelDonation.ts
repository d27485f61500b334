import { type CancelReason, canMoveDonation } from '@hometown-tax/contract';
import type { Tx } from '../../platform/database';
import { found, problem } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { reversePoints } from '../../subjects/campaigns/points';
import { countSale } from '../../subjects/catalogue/sales';
import { lockDonation, moveDonation, returnStock } from '../../subjects/donations/records';
import type { DonationRow } from '../../subjects/donations/tables';
import { notify, type Notice } from '../../subjects/notifications/notify';
import { undoPayment } from '../../subjects/payments/refunds';
import { type Cancellation, cancelParcels } from '../../subjects/shipments/cancel';

type CancelOutcome = 'cancelled' | 'requested' | 'shipped';

const donorErased = problem(409, 'donor_erased', {
  ja: '寄付者のデータは削除済みのため、返金できません。',
  en: "The donor's data has been erased, so there is no card to refund.",
});

const cancelledByOperator = ({ id, giftTitle, paidAt }: DonationRow, userId: string): Notice => ({
  userId,
  type: 'shipment',
  refId: id,
  dedupeKey: `cancelled:${id}`,
  about: giftTitle,
  tone: 'urgent',
  title: { ja: '運営事務局が寄付をキャンセルしました', en: 'We have cancelled your donation' },
  body: paidAt
    ? {
        ja: 'お支払いに使われたカードへ返金します。この寄付は控除の対象になりません。',
        en: 'The card you paid with will be refunded. This donation no longer counts toward your deduction.',
      }
    : { ja: 'お支払いは発生しません。', en: 'There is nothing to pay.' },
});

/** Takes its own locks, and is safe to repeat. Only `cancelled` changes the donation. */
export async function cancelDonation(
  services: Services,
  tx: Tx,
  donationId: string,
  cancellation: Cancellation,
): Promise<CancelOutcome> {
  const { reason } = cancellation;
  const { donation, wrappedKey } = found(await lockDonation(tx, donationId));
  const { state, userId, giftId, paidAt } = donation;
  if (state === 'cancelled') return 'cancelled';
  if (!canMoveDonation(state, 'cancelled')) return 'shipped';
  if (userId === null || wrappedKey === null) throw donorErased();

  if (paidAt) {
    const key = services.vault.donorKey(wrappedKey);
    const outcome = await cancelParcels(services, tx, { id: donationId, userId, key }, cancellation);
    if (outcome !== 'cancelled') return outcome;
  }
  moveDonation(tx, donation, 'cancelled', { cancelledAt: services.clock.now(), cancelReason: reason });
  await undoPayment(services, tx, donationId);
  if (paidAt) await reversePoints(services, tx, donationId);
  if (reason === 'operator') await notify(services, tx, [cancelledByOperator(donation, userId)]);
  await returnStock(tx, donation);
  if (paidAt) countSale(tx, { giftId, paidAt, change: -1 });
  return 'cancelled';
}

const alreadyShipped = problem(409, 'already_shipped', {
  ja: '返礼品が発送済みのため、キャンセルできません。',
  en: 'The gift has shipped, so this donation can no longer be cancelled.',
});

/** For a donor's or an operator's own request. */
export async function cancelOrRefuse(
  services: Services,
  donationId: string,
  reason: CancelReason,
): Promise<void> {
  const outcome = await services.transaction((tx) => cancelDonation(services, tx, donationId, { reason }));
  if (outcome === 'shipped') throw alreadyShipped();
}
