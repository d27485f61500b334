import type { Donation } from '@hometown-tax/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FormScreen, useSchemaForm } from '@/components/common';
import { useFormat } from '@/i18n';
import { useAppNavigation, type ScreenProps } from '@/routes/navigation';
import { paymentOptionsQuery } from '@/store/donations';
import { GiftLine } from '../GiftLine';
import { TimeLeft } from '../StatusNotice';
import { Total } from '../Total';
import { useDonation } from '../useDonation';
import { WaitingScreen } from '../WaitingScreen';
import { CardSection } from './CardSection';
import { blankCardValues, cardForm, type PaymentOptions } from './cardValues';
import { usePayment } from './usePayment';

function PayForm({ donation, options }: { donation: Donation; options: PaymentOptions }): ReactElement {
  const { t } = useTranslation('donations');
  const format = useFormat();
  const navigation = useAppNavigation();
  const form = useSchemaForm(cardForm, blankCardValues(options));
  const { pay, cardSheet } = usePayment(options);
  const [submitted, setSubmitted] = useState(false);
  const { id: donationId, amount, municipality, payBy } = donation;

  // It may also be paid on another device, or run out of time, while this form is open.
  const isOver = submitted || payBy === null;
  useEffect(() => {
    if (isOver) navigation.popTo('DonationDetail', { donationId, thanks: true });
  }, [isOver, navigation, donationId]);

  return (
    <FormScreen
      pinSubmit
      title={t('pay.title')}
      form={form}
      guard={!isOver}
      submitLabel={t('pay.action', { amount: format.yen(amount) })}
      onSubmit={async ({ card }) => {
        const outcome = await pay({
          municipalityCode: municipality.code,
          amount,
          donationId,
          card,
          prepare: async () => donationId,
        });
        setSubmitted(outcome !== null);
        return outcome !== null;
      }}
    >
      {payBy && <TimeLeft payBy={payBy} />}
      <Card className="gap-3">
        <GiftLine title={donation.giftTitle} image={donation.giftImage} municipality={municipality} />
        <Total amount={amount} />
      </Card>
      <CardSection options={options} />
      {cardSheet}
    </FormScreen>
  );
}

export function PayDonation({ route }: ScreenProps<'PayDonation'>): ReactElement {
  const { t } = useTranslation('donations');
  const donation = useDonation(route.params.donationId);
  const options = paymentOptionsQuery.useQuery(undefined, { refetchOnMountOrArgChange: true });
  if (!donation.currentData || !options.currentData)
    return <WaitingScreen title={t('pay.title')} queries={[donation, options]} />;
  return <PayForm donation={donation.currentData} options={options.currentData} />;
}
