import type { Gift } from '@hometown-tax/contract';
import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressText } from '@/components/account/AddressText';
import {
  Banner,
  Button,
  Card,
  DoubleTapShield,
  Fact,
  OfflineNotice,
  Screen,
  Section,
  Text,
} from '@/components/common';
import { BalanceAfterDonation } from '@/components/deduction/BalanceAfterDonation';
import { useFormat } from '@/i18n';
import { toApiError } from '@/store/api';
import { GiftLine } from '../GiftLine';
import { Total } from '../Total';
import type { Order } from './donateValues';

interface DonateReviewProps {
  gift: Gift;
  order: Order;
  /** The donation is made, and the screen is about to be left. */
  done: boolean;
  onConfirm: (order: Order) => Promise<void>;
  onEdit: () => void;
}

export function DonateReview({ gift, order, done, onConfirm, onEdit }: DonateReviewProps): ReactElement {
  const { t } = useTranslation('donations');
  const format = useFormat();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  // A second tap can come before the render that disables the button.
  const sending = useRef(false);
  usePreventRemove(!done, () => sending.current || onEdit());

  async function confirm(): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    setBusy(true);
    setFailure(undefined);
    await onConfirm(order).catch((error: unknown) => setFailure(toApiError(error).message));
    sending.current = false;
    setBusy(false);
  }

  const label = busy ? t('pay.working') : t('review.confirm', { amount: format.yen(order.amount) });
  const footer = (
    <>
      {failure ? <Banner tone="bad" message={failure} /> : <OfflineNotice />}
      <Button writes label={label} busy={busy || done} onPress={confirm} />
      <DoubleTapShield />
    </>
  );

  return (
    <Screen title={t('review.title')} footer={footer}>
      <Card raised className="gap-3">
        <GiftLine title={gift.title} image={gift.images[0]} municipality={gift.municipality} />
        <View>
          <Fact label={t('quantity')} value={order.quantity} />
          <Fact label={t('oneStop')} value={t(order.oneStopRequested ? 'oneStopYes' : 'oneStopNo')} />
          <Fact
            label={t('review.payment')}
            value={
              order.card
                ? t('review.cardEnding', { digits: order.card.number.slice(-4) })
                : t('review.cardNext')
            }
          />
        </View>
        <Total amount={order.amount} />
      </Card>
      {!busy && !done && <BalanceAfterDonation amount={order.amount} />}
      <Section title={t('deliverTo')}>
        <AddressText address={order.address} />
      </Section>
      <Section title={t('form.donor')}>
        <AddressText name={order.identity.name} address={order.identity.address} />
      </Section>
      <Text variant="small" tone="muted">
        {t('review.terms')}
      </Text>
      <Button variant="quiet" label={t('review.edit')} disabled={busy} onPress={onEdit} />
    </Screen>
  );
}
