import { municipalityLabel, updateMunicipality, type ManagedMunicipality } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useAction } from '@/api';
import { useLanguage } from '@/i18n';
import { CheckboxField, FormDialog, TextAreaField, TextField, toast, useSchemaForm } from '@/parts';
import { useMunicipalityTexts } from './texts';

export function MunicipalityDialog({
  place,
  onClose,
}: {
  place: ManagedMunicipality;
  onClose: () => void;
}): ReactElement {
  const t = useMunicipalityTexts();
  const name = municipalityLabel(place, useLanguage());
  const update = useAction(updateMunicipality);
  const form = useSchemaForm(updateMunicipality.body, place);
  return (
    <FormDialog
      title={name}
      form={form}
      onClose={onClose}
      onSubmit={async (body) => {
        await update({ params: { code: place.code }, body });
        toast(t('saved', { name }));
      }}
    >
      <TextAreaField name="oneStopAddress" label={t('address')} hint={t('addressHint')} rows={3} nullable />
      <TextField name="oneStopUrl" label={t('link')} inputMode="url" placeholder="https://" nullable />
      <CheckboxField name="suspended" label={t('suspend')} hint={t('suspendHint')} />
    </FormDialog>
  );
}
