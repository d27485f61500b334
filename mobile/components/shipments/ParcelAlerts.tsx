import { formatDeliveryDay, japanDay, type Parcel } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/common';
import { useFormat } from '@/i18n';
import { openLink } from '@/services/links';
import { useServerNow } from '@/store/serverTime';

function HoldAlert({ until, redeliveryUrl }: { until: string; redeliveryUrl: string | null }): ReactElement {
  const { t } = useTranslation('shipments');
  const day = formatDeliveryDay(until, useFormat().language);
  const hasPassed = until < japanDay(useServerNow());
  const notice = t(hasPassed ? 'parcel.holdPassedNotice' : 'parcel.holdNotice');
  return (
    <>
      <Banner
        tone="bad"
        title={t(hasPassed ? 'parcel.holdPassedTitle' : 'parcel.holdTitle', { day })}
        message={redeliveryUrl ? notice : `${notice}\n${t('parcel.holdNoLink')}`}
      />
      {redeliveryUrl && (
        <Button
          variant="accent"
          icon="open-outline"
          label={t('parcel.redeliver')}
          onPress={() => openLink(redeliveryUrl)}
        />
      )}
    </>
  );
}

/** What the donor should know or do about a parcel, above its timeline. */
export function ParcelAlerts({ parcel }: { parcel: Parcel }): ReactElement | null {
  const { t } = useTranslation('shipments');
  if (parcel.endedAs) return null;
  return (
    <>
      {parcel.holdUntil && <HoldAlert until={parcel.holdUntil} redeliveryUrl={parcel.redeliveryUrl} />}
      {parcel.status === 'problem' && <Banner tone="caution" message={t('parcel.problemNotice')} />}
      {parcel.status === 'returned' && <Banner tone="caution" message={t('parcel.returnedNotice')} />}
      {parcel.late && parcel.canReport && !parcel.holdUntil && (
        <Banner tone="caution" message={t('parcel.lateNotice')} />
      )}
      {parcel.problemReported && <Banner message={t('parcel.reported')} />}
    </>
  );
}
