import {
  donationFilters,
  japanTimeOfDay,
  municipalityLabel,
  type DonationSummary,
} from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import {
  Chip,
  EmptyState,
  PagedList,
  Screen,
  Text,
  useRefetchOnFocus,
  WorkListBand,
} from '@/components/common';
import { RowsSkeleton } from '@/components/skeletons';
import { useFormat } from '@/i18n';
import { openTab, useAppNavigation, type ScreenProps } from '@/routes/navigation';
import { donationsQuery } from '@/store/donations';
import { GiftLine } from './GiftLine';
import { StateBadge } from './StateBadge';

function DonationRow({ donation }: { donation: DonationSummary }): ReactElement {
  const { t } = useTranslation('donations');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id, giftTitle, giftImage, municipality, payBy, paidAt, createdAt } = donation;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('DonationDetail', { donationId: id })}
      className="border-b border-line py-4 active:opacity-60"
    >
      <GiftLine title={giftTitle} image={giftImage} municipality={municipality}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text bold>{format.yen(donation.amount)}</Text>
          <StateBadge state={donation.state} />
        </View>
        <Text variant="caption" tone={payBy ? 'caution-text' : 'muted'}>
          {payBy ? t('list.payBy', { time: japanTimeOfDay(payBy) }) : format.date(paidAt ?? createdAt)}
        </Text>
      </GiftLine>
    </Pressable>
  );
}

export function Donations({ route, navigation }: ScreenProps<'Donations'>): ReactElement {
  const { t } = useTranslation('donations');
  const { language } = useFormat();
  const { filter, year, municipalityCode } = route.params ?? {};
  const pages = donationsQuery.usePages({ query: { filter, year, municipalityCode } });
  useRefetchOnFocus(pages);
  const place = pages.items?.[0]?.municipality;
  const filters = [undefined, ...donationFilters].map((value) => ({
    value,
    label: t(`list.${value ?? 'all'}`),
  }));

  const narrowings = (
    <View className="flex-row flex-wrap gap-x-2 pt-1">
      {year !== undefined && (
        <Chip
          selected
          icon="close"
          label={t('list.year', { year })}
          onPress={() => navigation.setParams({ year: undefined })}
        />
      )}
      {municipalityCode !== undefined && (
        <Chip
          selected
          icon="close"
          label={place ? municipalityLabel(place, language) : t('list.oneMunicipality')}
          onPress={() => navigation.setParams({ municipalityCode: undefined })}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={t('list.title')}
      scroll={false}
      top={
        <WorkListBand
          label={t('list.filter')}
          options={filters}
          value={filter}
          onChange={(chosen) => navigation.setParams({ filter: chosen })}
        />
      }
    >
      <PagedList
        pages={pages}
        header={narrowings}
        skeleton={<RowsSkeleton picture={72} />}
        renderItem={(donation) => <DonationRow donation={donation} />}
        empty={
          <EmptyState
            drawing="gift"
            message={t(`list.empty.${filter ?? 'all'}`)}
            action={{ label: t('list.findGift'), onPress: () => openTab('Search') }}
          />
        }
      />
    </Screen>
  );
}
