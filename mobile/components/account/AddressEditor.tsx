import { addressFields, type Address, type AddressFields as Fields } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FormScreen, QueryView, Screen, useConfirm, useSchemaForm } from '@/components/common';
import { useReaddressOffer } from '@/components/shipments/useReaddressOffer';
import { FormSkeleton } from '@/components/skeletons';
import { useAppNavigation, type ScreenProps } from '@/routes/navigation';
import { showToast } from '@/services/toast';
import { addressCreation, addressesQuery, addressUpdate } from '@/store/account';
import { useAppDispatch } from '@/store/hooks';
import { accountQuery } from '@/store/session';
import { AddressFields } from './AddressFields';
import { blankAddress, isSamePlace } from './addressValues';
import { useStreetNumberCheck } from './useStreetNumberCheck';

function AddressForm({ saved }: { saved?: Address }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const offerToReaddress = useReaddressOffer();
  const checkStreetNumber = useStreetNumberCheck();
  const confirm = useConfirm();
  const registered = accountQuery.useQuery().currentData?.donor?.address;
  const form = useSchemaForm(addressFields, saved ? { ...saved, line2: saved.line2 ?? '' } : blankAddress);

  async function save(body: Fields): Promise<false | void> {
    if (!(await checkStreetNumber(body))) return false;
    await dispatch(
      saved ? addressUpdate.send({ params: { id: saved.id }, body }) : addressCreation.send({ body }),
    );
    showToast(t('common:saved'));
    if (saved) await offerToReaddress(saved.id);
    const outdatesRegistered =
      saved && registered && isSamePlace(saved, registered) && !isSamePlace(body, registered);
    const followUp = {
      message: t('addresses.registeredQuestion'),
      detail: t('addresses.registeredDetail'),
      cancelLabel: t('addresses.keepRegistered'),
      confirmLabel: t('addresses.openRegistered'),
    };
    if (outdatesRegistered && (await confirm(followUp))) navigation.replace('Profile');
    else navigation.goBack();
  }

  return (
    <FormScreen
      pinSubmit
      title={t(saved ? 'addresses.edit' : 'addresses.add')}
      form={form}
      submitLabel={t('common:save')}
      onSubmit={save}
    >
      <AddressFields />
    </FormScreen>
  );
}

export function AddressEditor({ route }: ScreenProps<'AddressEditor'>): ReactElement {
  const { t } = useTranslation('account');
  const addressId = route.params?.addressId;
  const query = addressesQuery.useQuery(undefined, { skip: !addressId });
  const saved = query.currentData?.items.find(({ id }) => id === addressId);
  if (saved || !addressId) return <AddressForm saved={saved} />;
  return (
    <Screen title={t('addresses.edit')}>
      <QueryView query={query} skeleton={<FormSkeleton fields={6} />}>
        {() => <EmptyState drawing="trouble" message={t('addresses.gone')} />}
      </QueryView>
    </Screen>
  );
}
