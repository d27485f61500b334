import { livesIn, MAX_DONATION_QUANTITY, ownMunicipalityReason } from '@hometown-tax/contract';
import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { CampaignEntryRow } from '@/components/campaigns/CampaignEntryRow';
import {
  Banner,
  Card,
  CheckboxField,
  FormScreen,
  Section,
  StepperField,
  Text,
  type SchemaForm,
} from '@/components/common';
import { BalanceAfterDonation } from '@/components/deduction/BalanceAfterDonation';
import { DeliveryOutlook } from '@/components/shipments/DeliveryOutlook';
import { useFormat } from '@/i18n';
import { useDashboard } from '@/store/deduction/dashboard';
import { GiftLine } from '../GiftLine';
import { CardSection } from '../payment/CardSection';
import { Total } from '../Total';
import { AddressChoice } from './AddressChoice';
import type { DonateValues, Setting, ValidValues } from './donateValues';
import { DonorSection } from './DonorSection';

interface DonateFormProps {
  form: SchemaForm<DonateValues, ValidValues>;
  setting: Setting;
  /** What this form's own unpaid donation has already taken from the stock. */
  heldQuantity: number;
  startAtCard: boolean;
  onSubmit: (values: ValidValues) => unknown;
}

export function DonateForm({
  form,
  setting,
  heldQuantity,
  startAtCard,
  onSubmit,
}: DonateFormProps): ReactElement {
  const { t } = useTranslation('donations');
  const format = useFormat();
  const { gift, addresses, identity, options } = setting;
  const amount = gift.donationAmount * useWatch({ control: form.control, name: 'quantity' });
  const filesReturn = useDashboard().currentData?.route === 'tax_return';
  const stock = gift.stock === null ? Infinity : gift.stock + heldQuantity;
  const obstacle =
    gift.availability === 'closed' || stock === 0
      ? t('form.unavailable')
      : identity && livesIn(identity.address, gift.municipality) && ownMunicipalityReason[format.language];

  const page = useRef<ScrollView>(null);
  const goesToCard = useRef(startAtCard);
  function showCardOnce({ nativeEvent }: LayoutChangeEvent): void {
    if (goesToCard.current) page.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    goesToCard.current = false;
  }

  return (
    <FormScreen
      pinSubmit
      title={t('form.title')}
      form={form}
      scrollRef={page}
      submitLabel={t('form.review')}
      submitDisabled={Boolean(obstacle)}
      onSubmit={onSubmit}
    >
      {obstacle ? <Banner tone="caution" message={obstacle} /> : null}
      <Card raised className="gap-3">
        <GiftLine title={gift.title} image={gift.images[0]} municipality={gift.municipality}>
          <Text variant="small" tone="muted">
            {t('form.each', { amount: format.yen(gift.donationAmount) })}
          </Text>
        </GiftLine>
        <StepperField
          name="quantity"
          label={t('quantity')}
          detail={stock < MAX_DONATION_QUANTITY ? t('form.stockLeft', { count: stock }) : undefined}
          min={1}
          max={Math.min(stock, MAX_DONATION_QUANTITY)}
        />
        <Total amount={amount} />
      </Card>
      <BalanceAfterDonation amount={amount} />
      <CampaignEntryRow amount={amount} />
      <AddressChoice addresses={addresses} />
      <DeliveryOutlook giftId={gift.id} />
      <DonorSection identity={identity} addresses={addresses} />
      <Section title={t('form.deduction')}>
        <CheckboxField
          name="oneStopRequested"
          label={t('form.oneStop')}
          detail={t(filesReturn ? 'form.oneStopUseless' : 'form.oneStopHint')}
        />
      </Section>
      <View onLayout={showCardOnce}>
        <CardSection options={options} />
      </View>
    </FormScreen>
  );
}
