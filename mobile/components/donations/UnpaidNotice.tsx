import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';
import { useAppNavigation } from '@/routes/navigation';
import { skipToken } from '@/store/api';
import { useDashboard } from '@/store/deduction/dashboard';
import { donationsQuery } from '@/store/donations';

/** The donor's own unpaid donation for this gift, which may hold the last one, or get paid beside a second. */
export function UnpaidNotice({ giftId }: { giftId: string }): ReactElement | null {
  const { t } = useTranslation('donations');
  const navigation = useAppNavigation();
  const hasUnpaid = Boolean(useDashboard().currentData?.todos.pay);
  const { items } = donationsQuery.usePages(hasUnpaid ? { query: { filter: 'pay' } } : skipToken);
  const unpaid = items?.find((donation) => donation.giftId === giftId);
  if (!unpaid) return null;
  const open = (): void => navigation.push('DonationDetail', { donationId: unpaid.id });
  return (
    <Banner tone="caution" message={t('unpaid.notice')} action={{ label: t('unpaid.open'), onPress: open }} />
  );
}
