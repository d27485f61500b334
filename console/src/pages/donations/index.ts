import { FileSpreadsheet, HandCoins, Scale } from 'lucide-react';
import type { ConsolePage } from '@/shell/area';
import { ChargeCheckPage } from './ChargeCheckPage';
import { DonationPage } from './DonationPage';
import { DonationsPage } from './DonationsPage';
import { DonorReportPage } from './DonorReportPage';
import { titles } from './texts';

export const donationsPages: ConsolePage[] = [
  {
    path: 'donations',
    Component: DonationsPage,
    menu: { group: 'desk', label: titles.donations, icon: HandCoins },
  },
  { path: 'donations/:id', Component: DonationPage },
  {
    path: 'donor-report',
    Component: DonorReportPage,
    menu: { group: 'desk', label: titles.donorReport, icon: FileSpreadsheet },
  },
  {
    path: 'charge-check',
    Component: ChargeCheckPage,
    menu: { group: 'service', label: titles.chargeCheck, icon: Scale },
  },
];
