import { UserX } from 'lucide-react';
import type { ConsolePage } from '@/shell/area';
import { DeletionsPage } from './DeletionsPage';
import { title } from './texts';

export const privacyPages: ConsolePage[] = [
  { path: 'deletions', Component: DeletionsPage, menu: { group: 'service', label: title, icon: UserX } },
];
