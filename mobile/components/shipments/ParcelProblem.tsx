import { problemKindNames, problemKinds, problemReport, type ProblemReport } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, SelectField, StaleNotice, TextField, useSchemaForm } from '@/components/common';
import { useFormat } from '@/i18n';
import type { ScreenProps } from '@/routes/navigation';
import { showToast } from '@/services/toast';
import { useAppDispatch } from '@/store/hooks';
import { parcelQuery, problemReporting } from '@/store/shipments';
import { ParcelHeading } from './ParcelHeading';

export function ParcelProblem({ route, navigation }: ScreenProps<'ParcelProblem'>): ReactElement {
  const { t } = useTranslation('shipments');
  const { language } = useFormat();
  const dispatch = useAppDispatch();
  const params = { id: route.params.parcelId };
  const { currentData: parcel, error, refetch } = parcelQuery.useQuery({ params });
  const form = useSchemaForm(problemReport, { text: '' });

  async function send(body: ProblemReport): Promise<void> {
    await dispatch(problemReporting.send({ params, body }));
    showToast(t('problem.sent'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('problem.title')} form={form} submitLabel={t('problem.send')} onSubmit={send}>
      {parcel ? <ParcelHeading parcel={parcel} /> : <StaleNotice error={error} onRetry={refetch} />}
      <SelectField
        name="kind"
        label={t('problem.kind')}
        options={problemKinds.map((value) => ({ value, label: problemKindNames[value][language] }))}
      />
      <TextField multiline optional name="text" label={t('problem.text')} hint={t('problem.hint')} />
    </FormScreen>
  );
}
