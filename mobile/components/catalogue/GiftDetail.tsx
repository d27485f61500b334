import type { Gift } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, OfflineNotice, QueryView, Screen } from '@/components/common';
import { BalanceAfterDonation } from '@/components/deduction/BalanceAfterDonation';
import { UnpaidNotice } from '@/components/donations/UnpaidNotice';
import { FavouriteButton } from '@/components/reviews/FavouriteButton';
import { GiftReviews } from '@/components/reviews/GiftReviews';
import { DetailSkeleton } from '@/components/skeletons';
import { useAppNavigation, type ScreenProps } from '@/routes/navigation';
import { giftQuery } from '@/store/catalogue';
import { GiftFacts } from './GiftFacts';
import { GiftGallery } from './GiftGallery';
import { GiftHeading } from './GiftHeading';

function DonateBar({ gift: { id, availability } }: { gift: Gift }): ReactElement {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  const open = availability === 'available';
  return (
    <>
      {open && <OfflineNotice />}
      <Button
        writes
        disabled={!open}
        label={open ? t('gift.donate') : t(`availability.${availability}`)}
        onPress={() => navigation.navigate('Donate', { giftId: id })}
      />
    </>
  );
}

export function GiftDetail({ route }: ScreenProps<'GiftDetail'>): ReactElement {
  const { t } = useTranslation('catalogue');
  // Stock moves by the second at the year's end, so opening a gift always asks again.
  const query = giftQuery.useQuery(
    { params: { id: route.params.giftId } },
    { refetchOnMountOrArgChange: true },
  );
  const loaded = query.currentData;

  return (
    <Screen
      title={t('gift.title')}
      headerAction={loaded && <FavouriteButton giftId={loaded.id} />}
      onRefresh={query.refetch}
      footer={loaded && <DonateBar gift={loaded} />}
    >
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {(gift) => (
          <>
            <UnpaidNotice giftId={gift.id} />
            <GiftGallery images={gift.images} />
            <GiftHeading gift={gift} />
            {gift.availability === 'available' && <BalanceAfterDonation amount={gift.donationAmount} />}
            {gift.demo && <Banner message={t('gift.demoNote')} />}
            <GiftFacts gift={gift} />
            <GiftReviews giftId={gift.id} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
