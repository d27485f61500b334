import { deliveryList, formatDeliveryMonth, type DeliveryList } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  PagedList,
  Screen,
  SignInPrompt,
  Text,
  useRefetchOnFocus,
  WorkListBand,
} from '@/components/common';
import { RowsSkeleton } from '@/components/skeletons';
import { useFormat } from '@/i18n';
import { openTab } from '@/routes/navigation';
import { useSignedIn } from '@/store/session';
import { deliveriesQuery } from '@/store/shipments';
import { DeliveryRow, PICTURE_SIZE } from './DeliveryRow';

function MonthHeading({ month }: { month: string }): ReactElement {
  const { language } = useFormat();
  return (
    <View className="mt-5 flex-row items-center gap-2">
      <View className="h-4 w-1 rounded-full bg-accent" />
      <Text variant="heading" role="heading" aria-level={2} className="shrink">
        {formatDeliveryMonth(month, language)}
      </Text>
    </View>
  );
}

function OwnDeliveries(): ReactElement {
  const { t } = useTranslation('shipments');
  const [list, setList] = useState<DeliveryList>('on_the_way');
  const pages = deliveriesQuery.usePages({ query: { list } });
  useRefetchOnFocus(pages);
  const options = deliveryList.options.map((value) => ({
    value,
    label: t(`list.${value}`),
    count: pages.firstPage?.counts[value],
  }));

  return (
    <Screen
      title={t('list.title')}
      scroll={false}
      top={<WorkListBand label={t('list.title')} options={options} value={list} onChange={setList} />}
    >
      <PagedList
        key={list}
        pages={pages}
        skeleton={<RowsSkeleton picture={PICTURE_SIZE} />}
        renderItem={(parcel, index) => (
          <View>
            {parcel.month !== pages.items?.[index - 1]?.month && <MonthHeading month={parcel.month} />}
            <DeliveryRow parcel={parcel} />
          </View>
        )}
        empty={
          <EmptyState
            drawing="parcel"
            message={t(list === 'arrived' ? 'list.noneArrived' : 'list.noneOnTheWay')}
            action={{ label: t('list.findGift'), onPress: () => openTab('Search') }}
          />
        }
      />
    </Screen>
  );
}

export function Deliveries(): ReactElement {
  const { t } = useTranslation('shipments');
  if (useSignedIn()) return <OwnDeliveries />;
  return (
    <Screen title={t('list.title')}>
      <SignInPrompt drawing="parcel" message={t('list.signIn')} />
    </Screen>
  );
}
