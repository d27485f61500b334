import { japanTimeOfDay, type Donation } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';
import { useFormat } from '@/i18n';
import { useAppNavigation } from '@/routes/navigation';
import { useServerNow } from '@/store/serverTime';

export function TimeLeft({ payBy }: { payBy: string }): ReactElement {
  const { t } = useTranslation('donations');
  const seconds = Math.max(0, Math.floor((Date.parse(payBy) - useServerNow(1000).getTime()) / 1000));
  const left = { minutes: Math.floor(seconds / 60), seconds: String(seconds % 60).padStart(2, '0') };
  return (
    <Banner
      tone="caution"
      icon="time"
      title={t('pay.timeLeft', left)}
      message={t('pay.timeLimit', { time: japanTimeOfDay(payBy) })}
    />
  );
}

/** What the donor must know about a donation that is unpaid or cancelled. */
export function StatusNotice({ donation }: { donation: Donation }): ReactElement | null {
  const { t } = useTranslation('donations');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { cancelReason, refund, openPayment, failureReason, payBy, giftId } = donation;

  if (cancelReason) {
    return (
      <Banner
        title={t(`detail.cancelled.${cancelReason}`)}
        message={t(`detail.refund.${refund ?? 'none'}`, { amount: format.yen(donation.amount) })}
        action={{ label: t('detail.again'), onPress: () => navigation.navigate('Donate', { giftId }) }}
      />
    );
  }
  if (openPayment?.status === 'unknown') {
    return (
      <Banner tone="caution" icon="hourglass" title={t('pay.checking')} message={t('pay.checkingDetail')} />
    );
  }
  return (
    <>
      {failureReason ? <Banner tone="bad" message={failureReason} /> : null}
      {payBy ? <TimeLeft payBy={payBy} /> : null}
    </>
  );
}
