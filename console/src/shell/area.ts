import type { Wording } from '@hometown-tax/contract';
import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';

export const menuGroups = {
  desk: { ja: '寄付・配送', en: 'Daily work' },
  catalogue: { ja: '掲載', en: 'Catalogue' },
  outreach: { ja: '告知', en: 'Outreach' },
  service: { ja: '運用', en: 'Service' },
} satisfies Record<string, Wording>;

export interface ConsolePage {
  /** Below `/console/`, such as `gifts/:id`. */
  path: string;
  Component: ComponentType;
  menu?: { group: keyof typeof menuGroups; label: Wording; icon: LucideIcon; demoOnly?: boolean };
}
