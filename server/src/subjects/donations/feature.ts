import { eq } from 'drizzle-orm';
import { anonymised } from '../../platform/erasure';
import type { Feature } from '../../platform/feature';
import { municipalities } from '../catalogue/tables';
import { municipalityColumns, toItsMunicipality } from './records';
import { summaryOf } from './summary';
import { donations } from './tables';

export const donationsFeature: Feature = {
  name: 'donations',
  erasure: [
    // What a municipality's receipt needs stays: the number, the gift, the amount, the date and the state.
    anonymised(donations, donations.userId, {
      id: 'keep',
      receiptNo: 'keep',
      state: 'keep',
      municipalityId: 'keep',
      giftId: 'keep',
      giftTitle: 'keep',
      giftPicture: 'keep',
      shippingTerms: 'keep',
      quantity: 'keep',
      tookStock: 'keep',
      amount: 'keep',
      fiscalYear: 'keep',
      createdAt: 'keep',
      paidAt: 'keep',
      userId: 'clear',
      addressId: 'clear',
      parties: 'clear',
      oneStopRequested: 'clear',
      payBy: 'clear',
      unpaidSlot: 'clear',
      refusalCode: 'clear',
      paymentRef: 'clear',
      campaignEntryId: 'clear',
      cancelledAt: 'clear',
      cancelReason: 'clear',
    }),
  ],
  async exportDonorData({ db }, donor) {
    const rows = await db
      .select({ donation: donations, municipality: municipalityColumns })
      .from(donations)
      .innerJoin(municipalities, toItsMunicipality)
      .where(eq(donations.userId, donor.id))
      .orderBy(donations.createdAt);
    return {
      donations: rows.map((row) => ({
        ...summaryOf(row),
        ...(row.donation.parties && donor.key.open(row.donation.parties)),
        paymentRef: row.donation.paymentRef,
      })),
    };
  },
};
