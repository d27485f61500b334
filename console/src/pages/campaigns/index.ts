import { BadgePercent, Coins } from 'lucide-react';
import type { ConsolePage } from '@/shell/area';
import { CampaignsPage } from './CampaignsPage';
import { PointsPage } from './PointsPage';
import { titles } from './texts';

export const campaignsPages: ConsolePage[] = [
  {
    path: 'campaigns',
    Component: CampaignsPage,
    menu: { group: 'outreach', label: titles.campaigns, icon: BadgePercent },
  },
  { path: 'points', Component: PointsPage, menu: { group: 'outreach', label: titles.points, icon: Coins } },
];
