import { type donationSummary, picturePath } from '@hometown-tax/contract';
import type { z } from 'zod';
import type { PlacedDonation } from './records';

export function summaryOf({ donation, municipality }: PlacedDonation): z.input<typeof donationSummary> {
  const { id, receiptNo, state, giftId, giftTitle, giftPicture, quantity, amount, fiscalYear } = donation;
  const { createdAt, payBy, paidAt, cancelledAt, cancelReason } = donation;
  return {
    id,
    receiptNo,
    state,
    giftId,
    giftTitle,
    giftImage: giftPicture && picturePath(giftPicture, 'list'),
    municipalityId: municipality.id,
    municipality,
    quantity,
    amount,
    fiscalYear,
    oneStopRequested: donation.oneStopRequested ?? false,
    createdAt,
    payBy,
    paidAt,
    cancelledAt,
    cancelReason,
  };
}
