import { createReview } from '@hometown-tax/contract';
import { donateAndPay } from './donations';
import { deliver } from './shipments';

/** Donates for the gift, has it delivered and reviews it. */
export async function donateAndReview(server, donor, gift, given = {}) {
  const donation = await donateAndPay(donor, gift);
  await deliver(server, donation);
  return donor.call(createReview, {
    body: { donationId: donation.id, stars: 4, text: '大粒で甘く、家族に好評でした。', ...given },
  });
}
