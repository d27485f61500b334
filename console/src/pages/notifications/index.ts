import { Megaphone } from 'lucide-react';
import type { ConsolePage } from '@/shell/area';
import { AnnouncementsPage } from './AnnouncementsPage';
import { title } from './texts';

export const notificationsPages: ConsolePage[] = [
  {
    path: 'announcements',
    Component: AnnouncementsPage,
    menu: { group: 'outreach', label: title, icon: Megaphone },
  },
];
