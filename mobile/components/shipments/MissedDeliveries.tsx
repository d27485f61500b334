import { formatDeliveryDay, japanDay } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, useRefetchOnFocus } from '@/components/common';
import { useFormat } from '@/i18n';
import { useAppNavigation } from '@/routes/navigation';
import { useServerNow } from '@/store/serverTime';
import { deliveriesQuery } from '@/store/shipments';

/** For Home: the parcels that wait at a carrier. The list starts with those due soonest, so its first page has them. */
export function MissedDeliveries(): ReactElement {
  const { t } = useTranslation('shipments');
  const { language } = useFormat();
  const navigation = useAppNavigation();
  const today = japanDay(useServerNow());
  const pages = deliveriesQuery.usePages({ query: { list: 'on_the_way' } });
  useRefetchOnFocus(pages);
  return (
    <>
      {pages.items?.map(
        ({ id, donationId, giftTitle, holdUntil }) =>
          holdUntil && (
            <Banner
              key={id}
              tone="bad"
              title={t(holdUntil < today ? 'parcel.holdPassedTitle' : 'parcel.missedTitle', {
                day: formatDeliveryDay(holdUntil, language),
              })}
              message={giftTitle}
              action={{
                label: t('parcel.missedAction'),
                onPress: () => navigation.navigate('DonationDetail', { donationId }),
              }}
            />
          ),
      )}
    </>
  );
}
