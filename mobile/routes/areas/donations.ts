import type { Area } from '../area';

export type DonationsParams = {
  Donate: { giftId: string };
  Donations: { filter?: 'pay' | 'review'; year?: number; municipalityCode?: string } | undefined;
  DonationDetail: { donationId: string };
};

export const donationsArea: Area<DonationsParams> = { screens: {} };
