import {
  addDays,
  preferenceChanges,
  timeSlotNames,
  timeSlots,
  type getParcel,
  type PreferenceChanges,
  type ReplyOf,
} from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  CheckboxField,
  Chips,
  EmptyState,
  FormScreen,
  QueryView,
  Screen,
  Section,
  useSchemaForm,
} from '@/components/common';
import { FormSkeleton } from '@/components/skeletons';
import { useFormat } from '@/i18n';
import { useAppNavigation, type ScreenProps } from '@/routes/navigation';
import { showToast } from '@/services/toast';
import { useAppDispatch } from '@/store/hooks';
import { parcelQuery, preferencesUpdate } from '@/store/shipments';
import { AddressChoice } from './AddressChoice';
import { AwayPeriodFields } from './AwayPeriodFields';
import { ParcelHeading } from './ParcelHeading';

function PreferencesForm({ parcel }: { parcel: ReplyOf<typeof getParcel> }): ReactElement {
  const { t } = useTranslation('shipments');
  const { language } = useFormat();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { address, timeSlot, awayPeriods } = parcel.requestedPreferences ?? parcel.preferences;
  const { laterParcelCount, withSupplier } = parcel;
  const form = useSchemaForm(preferenceChanges, {
    addressId: null,
    timeSlot,
    awayPeriods,
    includeLaterParcels: false,
  });

  async function save(body: PreferenceChanges): Promise<void> {
    const { requested } = await dispatch(preferencesUpdate.send({ params: { id: parcel.id }, body }));
    showToast(t(requested > 0 ? 'preferences.requestSent' : 'preferences.changed'));
    navigation.goBack();
  }

  return (
    <FormScreen
      pinSubmit
      title={t('preferences.title')}
      form={form}
      submitLabel={t(withSupplier ? 'preferences.request' : 'preferences.save')}
      onSubmit={save}
    >
      <ParcelHeading parcel={parcel} />
      {withSupplier && <Banner tone="caution" message={t('preferences.withSupplier')} />}
      <AddressChoice
        current={address}
        currentLabel={t(parcel.requestedPreferences ? 'preferences.requested' : 'preferences.current')}
      />
      <Section title={t('preferences.timeSlot')}>
        <Controller
          control={form.control}
          name="timeSlot"
          render={({ field }) => (
            <Chips
              label={t('preferences.timeSlot')}
              options={timeSlots.map((value) => ({ value, label: timeSlotNames[value][language] }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <AwayPeriodFields
        due={{ dueFrom: parcel.dueFrom, dueTo: addDays(parcel.dueTo, laterParcelCount * 31) }}
      />
      {laterParcelCount > 0 && (
        <CheckboxField
          name="includeLaterParcels"
          label={t('preferences.includeLater', { count: laterParcelCount })}
        />
      )}
    </FormScreen>
  );
}

export function ParcelPreferences({ route }: ScreenProps<'ParcelPreferences'>): ReactElement {
  const { t } = useTranslation('shipments');
  const query = parcelQuery.useQuery({ params: { id: route.params.parcelId } });
  if (query.currentData?.canChange) return <PreferencesForm parcel={query.currentData} />;
  return (
    <Screen title={t('preferences.title')}>
      <QueryView query={query} skeleton={<FormSkeleton fields={3} />}>
        {() => (
          <EmptyState
            drawing="parcel"
            message={t('preferences.tooLate')}
            detail={t('preferences.tooLateDetail')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
