import { displayName, donorIdentity, type User } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  Fact,
  FormScreen,
  QueryView,
  Screen,
  Section,
  Text,
  TextField,
  useSchemaForm,
} from '@/components/common';
import { FormSkeleton } from '@/components/skeletons';
import { useAppNavigation } from '@/routes/navigation';
import { showToast } from '@/services/toast';
import { addressesQuery, donorIdentityUpdate } from '@/store/account';
import { useAppDispatch } from '@/store/hooks';
import { accountQuery, accountUpdate } from '@/store/session';
import { DonorIdentityFields } from './AddressFields';
import { blankIdentity, identityFrom } from './addressValues';

/** Someone who has not yet donated can change their display name without giving an address. */
const schema = z.object({ displayName, donor: donorIdentity.nullable() });

function ProfileForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [firstAddress] =
    addressesQuery.useQuery(undefined, { skip: user.donor !== null }).currentData?.items ?? [];
  const form = useSchemaForm(schema, {
    displayName: user.displayName,
    donor: user.donor && {
      ...user.donor,
      address: { ...user.donor.address, line2: user.donor.address.line2 ?? '' },
    },
  });
  const hasIdentity = useWatch({ control: form.control, name: 'donor', compute: Boolean });

  async function save({ displayName, donor }: z.output<typeof schema>): Promise<void> {
    if (displayName !== user.displayName) await dispatch(accountUpdate.send({ body: { displayName } }));
    if (donor) await dispatch(donorIdentityUpdate.send({ body: donor }));
    showToast(t('common:saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      pinSubmit
      title={t('links.Profile')}
      form={form}
      submitLabel={t('common:save')}
      onSubmit={save}
    >
      <Fact label={t('profile.email')} value={user.email} />
      <TextField
        name="displayName"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
        icon="happy-outline"
      />
      <Section title={t('profile.donor')}>
        <Text variant="small" tone="muted">
          {t('profile.donorLead')}
        </Text>
        {hasIdentity ? (
          <DonorIdentityFields prefix="donor." />
        ) : (
          <Button
            variant="outline"
            icon="add"
            label={t('profile.addDonor')}
            onPress={() => form.setValue('donor', firstAddress ? identityFrom(firstAddress) : blankIdentity)}
          />
        )}
      </Section>
    </FormScreen>
  );
}

export function Profile(): ReactElement {
  const { t } = useTranslation('account');
  const query = accountQuery.useQuery();
  if (query.currentData) return <ProfileForm user={query.currentData} />;
  return (
    <Screen title={t('links.Profile')}>
      <QueryView query={query} skeleton={<FormSkeleton fields={6} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
