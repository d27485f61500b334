import { MAX_ADDRESSES, type Address } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  IconButton,
  QueryView,
  Screen,
  useConfirm,
} from '@/components/common';
import { CardsSkeleton } from '@/components/skeletons';
import { useAppNavigation, type ScreenProps } from '@/routes/navigation';
import { showFailure, showToast } from '@/services/toast';
import { useLargeText } from '@/services/useLargeText';
import { addressesQuery, addressRemoval } from '@/store/account';
import { useOffline } from '@/store/offline';
import { AddressText } from './AddressText';

function AddressCard({ address }: { address: Address }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const offline = useOffline();
  const stacked = useLargeText();
  const [remove, removal] = addressRemoval.useMutation();
  const name = address.recipientName;

  async function askAndRemove(): Promise<void> {
    const agreed = await confirm({
      message: t('addresses.deleteQuestion'),
      detail: t('addresses.deleteDetail'),
      confirmLabel: t('common:delete'),
      danger: true,
    });
    if (!agreed) return;
    await remove({ params: { id: address.id } })
      .unwrap()
      .then(() => showToast(t('addresses.deleted')), showFailure);
  }

  return (
    <Card className={stacked ? '' : 'flex-row items-start justify-between gap-2'}>
      <AddressText address={address} />
      <View className={`-mr-2 flex-row justify-end ${stacked ? '-mb-2' : '-mt-2'}`}>
        <IconButton
          bare
          icon="create-outline"
          label={t('addresses.editOf', { name })}
          onPress={() => navigation.navigate('AddressEditor', { addressId: address.id })}
        />
        <IconButton
          bare
          icon="trash-outline"
          tone="muted"
          label={t('addresses.deleteOf', { name })}
          disabled={offline || removal.isLoading}
          onPress={askAndRemove}
        />
      </View>
    </Card>
  );
}

export function Addresses({ navigation }: ScreenProps<'Addresses'>): ReactElement {
  const { t } = useTranslation('account');
  const query = addressesQuery.useQuery();
  const full = (query.currentData?.items.length ?? 0) >= MAX_ADDRESSES;
  return (
    <Screen
      title={t('links.Addresses')}
      onRefresh={query.refetch}
      footer={
        full ? (
          <Banner message={t('addresses.full', { max: MAX_ADDRESSES })} />
        ) : (
          <Button
            writes
            icon="add"
            label={t('addresses.add')}
            onPress={() => navigation.navigate('AddressEditor')}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<CardsSkeleton heights={[120, 120]} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState drawing="parcel" message={t('addresses.empty')} detail={t('addresses.emptyDetail')} />
          ) : (
            <View className="gap-3">
              {items.map((address) => (
                <AddressCard key={address.id} address={address} />
              ))}
            </View>
          )
        }
      </QueryView>
    </Screen>
  );
}
