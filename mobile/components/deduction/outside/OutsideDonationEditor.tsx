import {
  formatNumber,
  japanDay,
  japanYear,
  outsideDonationFields,
  type OutsideDonation,
} from '@hometown-tax/contract';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MunicipalityPicker } from '@/components/catalogue/MunicipalityPicker';
import {
  Button,
  EmptyState,
  FormScreen,
  QueryView,
  Screen,
  TextField,
  useConfirm,
  useSchemaForm,
} from '@/components/common';
import { FormSkeleton } from '@/components/skeletons';
import { type ScreenProps, useAppNavigation } from '@/routes/navigation';
import { showFailure, showToast } from '@/services/toast';
import { skipToken } from '@/store/api';
import {
  outsideDonationCreation,
  outsideDonationRemoval,
  outsideDonationsQuery,
  outsideDonationUpdate,
} from '@/store/deduction/outsideDonations';
import { useAppDispatch } from '@/store/hooks';
import { useServerNow } from '@/store/serverTime';
import { AmountInput } from '../AmountInput';
import { DaySelect } from './DaySelect';

function Editor({ year, saved }: { year: number; saved?: OutsideDonation }): ReactElement {
  const { t } = useTranslation(['deduction', 'common']);
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const now = useServerNow();
  // Made once, so that saving again after a lost reply records the donation once.
  const [newId] = useState(randomUUID);
  const [municipality, setMunicipality] = useState(saved?.municipality ?? null);
  const [removing, setRemoving] = useState(false);
  const form = useSchemaForm(outsideDonationFields, {
    municipalityCode: saved?.municipalityCode,
    amount: saved ? formatNumber(saved.amount) : '',
    donatedOn: saved?.donatedOn ?? (year < japanYear(now) ? `${year}-12-31` : japanDay(now)),
    note: saved?.note ?? '',
  });

  async function remove(id: string): Promise<void> {
    if (
      !(await confirm({
        message: t('outside.removeQuestion'),
        confirmLabel: t('common:delete'),
        danger: true,
      }))
    )
      return;
    setRemoving(true);
    try {
      await dispatch(outsideDonationRemoval.send({ params: { id } }));
      showToast(t('outside.removed'));
      navigation.goBack();
    } catch (failure) {
      showFailure(failure);
      setRemoving(false);
    }
  }

  return (
    <FormScreen
      title={t(saved ? 'outside.editTitle' : 'outside.addTitle')}
      form={form}
      guard={!removing}
      submitLabel={t('common:save')}
      onSubmit={async (body) => {
        const { fiscalYear } = await dispatch(
          saved
            ? outsideDonationUpdate.send({ params: { id: saved.id }, body })
            : outsideDonationCreation.send({ body: { ...body, id: newId } }),
        );
        showToast(t('common:saved'));
        navigation.popTo('OutsideDonations', { year: fiscalYear });
      }}
      below={
        saved && (
          <Button
            writes
            variant="dangerLink"
            label={t('outside.remove')}
            busy={removing}
            onPress={() => remove(saved.id)}
          />
        )
      }
    >
      <Controller
        control={form.control}
        name="municipalityCode"
        render={({ field, fieldState }) => (
          <MunicipalityPicker
            includeSuspended
            label={t('outside.municipality')}
            value={municipality}
            error={fieldState.error && t('outside.chooseMunicipality')}
            onChange={(chosen) => {
              setMunicipality(chosen);
              field.onChange(chosen?.code);
            }}
          />
        )}
      />
      <Controller
        control={form.control}
        name="amount"
        render={({ field, fieldState }) => (
          <AmountInput
            ref={field.ref}
            label={t('outside.amount')}
            value={String(field.value)}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="donatedOn"
        render={({ field, fieldState }) => (
          <DaySelect
            value={field.value}
            latestYear={japanYear(now)}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <TextField optional name="note" label={t('outside.note')} hint={t('outside.noteHint')} />
    </FormScreen>
  );
}

export function OutsideDonationEditor({ route }: ScreenProps<'OutsideDonationEditor'>): ReactElement {
  const { t } = useTranslation('deduction');
  const { year, donationId } = route.params;
  const query = outsideDonationsQuery.useQuery(donationId ? { query: { year } } : skipToken);
  const listed = query.currentData?.items.find(({ id }) => id === donationId);
  // Kept, since the entry leaves this year's list when it is deleted or moved to another year.
  const [saved, setSaved] = useState(listed);
  if (listed && !saved) setSaved(listed);

  if (!donationId || saved) return <Editor year={year} saved={saved} />;
  return (
    <Screen title={t('outside.editTitle')}>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {() => <EmptyState drawing="papers" message={t('outside.gone')} />}
      </QueryView>
    </Screen>
  );
}
