import { donationStateNames, donationStateTones, type DonationState } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { Badge } from '@/components/common';
import { useFormat } from '@/i18n';

export function StateBadge({ state }: { state: DonationState }): ReactElement {
  return <Badge label={donationStateNames[state][useFormat().language]} tone={donationStateTones[state]} />;
}
