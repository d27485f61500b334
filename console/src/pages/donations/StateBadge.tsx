import { donationStateNames, donationStateTones, type DonationState } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useLanguage } from '@/i18n';
import { Badge } from '@/parts';

export function StateBadge({ state }: { state: DonationState }): ReactElement {
  return <Badge tone={donationStateTones[state]}>{donationStateNames[state][useLanguage()]}</Badge>;
}
