import { isPaid, isUnpaid, municipalityLabel, type Donation } from '@hometown-tax/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { AddressText } from '@/components/account/AddressText';
import { Button, OfflineNotice, OutcomeDialog, QueryView, Screen, Section } from '@/components/common';
import { ReviewAction } from '@/components/reviews/ReviewAction';
import { DeliverySection } from '@/components/shipments/DeliverySection';
import { HoldAlerts } from '@/components/shipments/HoldAlerts';
import { CardsSkeleton } from '@/components/skeletons';
import { useFormat } from '@/i18n';
import { useAppNavigation, type ScreenProps } from '@/routes/navigation';
import { CancelAction } from './CancelAction';
import { DonationCard, DonationFacts } from './DonationFacts';
import { StatusNotice } from './StatusNotice';
import { useDonation } from './useDonation';

function PayBar({ donation }: { donation: Donation }): ReactElement {
  const { t } = useTranslation('donations');
  const navigation = useAppNavigation();
  return (
    <>
      <OfflineNotice />
      <Button
        writes
        label={t('pay.action', { amount: useFormat().yen(donation.amount) })}
        onPress={() => navigation.navigate('PayDonation', { donationId: donation.id })}
      />
    </>
  );
}

export function DonationDetail({ route, navigation }: ScreenProps<'DonationDetail'>): ReactElement {
  const { t } = useTranslation('donations');
  const { language } = useFormat();
  const query = useDonation(route.params.donationId);
  const loaded = query.currentData;
  const payable = loaded && isUnpaid(loaded.state) && loaded.openPayment?.status !== 'unknown';

  // Cancel is at the foot of the page, and the word on the refund at its head.
  const page = useRef<ScrollView>(null);
  const isCancelled = loaded?.state === 'cancelled';
  useEffect(() => {
    if (isCancelled) page.current?.scrollTo({ y: 0 });
  }, [isCancelled]);

  return (
    <Screen
      title={t('detail.title')}
      scrollRef={page}
      onRefresh={query.refetch}
      footer={payable && <PayBar donation={loaded} />}
    >
      <QueryView query={query} skeleton={<CardsSkeleton heights={[260, 200]} />}>
        {(donation) => (
          <>
            <StatusNotice donation={donation} />
            <HoldAlerts parcels={donation.parcels} />
            <DonationCard donation={donation} />
            <ReviewAction donationId={donation.id} delivered={donation.state === 'delivered'} />
            {isPaid(donation.state) && <DeliverySection donation={donation} />}
            {isUnpaid(donation.state) && (
              <Section title={t('deliverTo')}>
                <AddressText address={donation.deliveryAddress} />
              </Section>
            )}
            <DonationFacts donation={donation} />
            <CancelAction donation={donation} />
            <OutcomeDialog
              visible={Boolean(route.params.thanks) && isPaid(donation.state)}
              message={t('pay.thanks', { municipality: municipalityLabel(donation.municipality, language) })}
              onClose={() => navigation.setParams({ thanks: undefined })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
