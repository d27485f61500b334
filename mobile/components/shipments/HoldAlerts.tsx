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

/** After a missed delivery: the last day to get the parcel, and the way to redelivery. */
export const HoldAlerts = ({ parcels }: { parcels: readonly Parcel[] }): ReactElement => (
  <>
    {parcels.map(
      ({ id, endedAs, holdUntil, redeliveryUrl }) =>
        holdUntil && !endedAs && <HoldAlert key={id} until={holdUntil} redeliveryUrl={redeliveryUrl} />,
    )}
  </>
);
