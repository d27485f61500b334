import type { DonationFilter } from '@hometown-tax/contract';
import { Donate } from '@/components/donations/donate/Donate';
import { DonationDetail } from '@/components/donations/DonationDetail';
import { Donations } from '@/components/donations/Donations';
import { PayDonation } from '@/components/donations/payment/PayDonation';
import type { Area } from '../area';

export type DonationsParams = {
  Donate: { giftId: string };
  Donations: { filter?: DonationFilter; year?: number; municipalityCode?: string } | undefined;
  /** With `thanks`, it opens under the card that thanks the donor, once the donation is paid. */
  DonationDetail: { donationId: string; thanks?: boolean };
  PayDonation: { donationId: string };
};

export const donationsArea: Area<DonationsParams> = {
  screens: {
    Donate: { component: Donate, path: 'gifts/:giftId/donate', donorOnly: true },
    Donations: { component: Donations, path: 'donations', parse: { year: Number }, donorOnly: true },
    DonationDetail: { component: DonationDetail, path: 'donations/:donationId', donorOnly: true },
    PayDonation: { component: PayDonation, path: 'donations/:donationId/pay', donorOnly: true },
  },
};
