import { formatPointChange, isPaid, type Donation } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card, Fact, Section } from '@/components/common';
import { useFormat } from '@/i18n';
import { useAppNavigation } from '@/routes/navigation';
import { GiftLine } from './GiftLine';
import { StateBadge } from './StateBadge';
import { Total } from './Total';

export function DonationCard({ donation }: { donation: Donation }): ReactElement {
  const { t } = useTranslation('donations');
  const navigation = useAppNavigation();
  const { giftId, receiptNo, points, state } = donation;
  return (
    <Card raised className="gap-3">
      <StateBadge state={state} />
      <Pressable
        role="link"
        onPress={() => navigation.navigate('GiftDetail', { giftId })}
        className="active:opacity-60"
      >
        <GiftLine
          title={donation.giftTitle}
          image={donation.giftImage}
          municipality={donation.municipality}
        />
      </Pressable>
      <View>
        <Fact
          label={t('detail.receiptNo')}
          value={state === 'cancelled' ? t('detail.receiptVoid', { receiptNo }) : receiptNo}
        />
        <Fact label={t('quantity')} value={donation.quantity} />
        {isPaid(state) && (
          <Fact
            label={t('detail.points')}
            value={t('detail.pointsValue', { points: points > 0 ? formatPointChange(points) : 0 })}
            bold={points > 0}
            tone={points > 0 ? 'good-text' : 'body'}
          />
        )}
      </View>
      <Total amount={donation.amount} />
    </Card>
  );
}

export function DonationFacts({ donation }: { donation: Donation }): ReactElement {
  const { t } = useTranslation('donations');
  const format = useFormat();
  return (
    <Section title={t('detail.facts')}>
      <View>
        <Fact label={t('detail.appliedAt')} value={format.dateTime(donation.createdAt)} />
        {donation.paidAt && <Fact label={t('detail.paidAt')} value={format.dateTime(donation.paidAt)} />}
        {isPaid(donation.state) && (
          <Fact label={t('detail.year')} value={t('detail.yearValue', { year: donation.fiscalYear })} />
        )}
        <Fact label={t('oneStop')} value={t(donation.oneStopRequested ? 'oneStopYes' : 'oneStopNo')} />
      </View>
    </Section>
  );
}
