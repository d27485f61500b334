import { displayName, donorIdentity, type DonorIdentity, type User } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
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
import { MoveNotice } from '@/components/deduction/MoveNotice';
import { FormSkeleton } from '@/components/skeletons';
import { useAppNavigation } from '@/routes/navigation';
import { showToast } from '@/services/toast';
import { addressesQuery, donorIdentityUpdate } from '@/store/account';
import { moveNoticesQuery } from '@/store/deduction/checklist';
import { useAppDispatch } from '@/store/hooks';
import { accountQuery, accountUpdate } from '@/store/session';
import { DonorIdentityFields } from './AddressFields';
import { blankIdentity, identityFrom, isSamePlace } from './addressValues';
import { useStreetNumberCheck } from './useStreetNumberCheck';

/** Someone who has not yet donated can change their display name without giving an address. */
const schema = z.object({ displayName, donor: donorIdentity.nullable() });

const hasMoved = (before: DonorIdentity | null, after: DonorIdentity | null): boolean =>
  before !== null && after !== null && !isSamePlace(before.address, after.address);

function ProfileForm({ user, onMustTellOfMove }: { user: User; onMustTellOfMove: () => void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const addresses = addressesQuery.useQuery(undefined, { skip: user.donor !== null });
  const checkStreetNumber = useStreetNumberCheck();
  const firstAddress = addresses.currentData?.items[0];
  const form = useSchemaForm(schema, {
    displayName: user.displayName,
    donor: user.donor && {
      ...user.donor,
      address: { ...user.donor.address, line2: user.donor.address.line2 ?? '' },
    },
  });
  const hasIdentity = useWatch({ control: form.control, name: 'donor', compute: Boolean });

  async function save({ displayName, donor }: z.output<typeof schema>): Promise<false | void> {
    if ((!user.donor || hasMoved(user.donor, donor)) && !(await checkStreetNumber(donor?.address)))
      return false;
    // Asked first, so that a failure cannot leave the move saved and the donor untold.
    const mustTell =
      hasMoved(user.donor, donor) && (await dispatch(moveNoticesQuery.fetch())).items.length > 0;
    if (displayName !== user.displayName) await dispatch(accountUpdate.send({ body: { displayName } }));
    if (donor) await dispatch(donorIdentityUpdate.send({ body: donor }));
    showToast(t('common:saved'));
    if (mustTell) onMustTellOfMove();
    else navigation.goBack();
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
            busy={addresses.isLoading}
            onPress={() => form.setValue('donor', firstAddress ? identityFrom(firstAddress) : blankIdentity)}
          />
        )}
      </Section>
    </FormScreen>
  );
}

export function Profile(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const query = accountQuery.useQuery();
  const [mustTellOfMove, setMustTellOfMove] = useState(false);
  if (mustTellOfMove) {
    return (
      <Screen
        title={t('links.Profile')}
        footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
      >
        <MoveNotice />
      </Screen>
    );
  }
  if (query.currentData)
    return <ProfileForm user={query.currentData} onMustTellOfMove={() => setMustTellOfMove(true)} />;
  return (
    <Screen title={t('links.Profile')}>
      <QueryView query={query} skeleton={<FormSkeleton fields={6} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
