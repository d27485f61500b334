import { categories, categoryNames, giftFields, type GiftFields } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { queryClient } from '@/api';
import { useLanguage } from '@/i18n';
import {
  CheckboxField,
  PageForm,
  Section,
  SelectField,
  TextAreaField,
  TextField,
  toast,
  useGoBack,
  useSchemaForm,
} from '@/parts';
import { DeliveryFields } from './DeliveryFields';
import { MunicipalityField } from './MunicipalityField';
import { PICTURE_UPLOAD, PicturesField } from './PicturesField';
import { useGiftTexts } from './texts';

interface Props {
  start: Partial<GiftFields>;
  onSave: (fields: GiftFields) => Promise<unknown>;
}

export function GiftForm({ start, onSave }: Props): ReactElement {
  const t = useGiftTexts();
  const language = useLanguage();
  const form = useSchemaForm(giftFields, start);
  const leave = useGoBack('/gifts');

  async function save(fields: GiftFields): Promise<void> {
    if (queryClient.isMutating({ mutationKey: PICTURE_UPLOAD })) throw new Error(t('stillUploading'));
    await onSave(fields);
    toast(t('saved', { title: fields.title }));
    await leave();
  }

  return (
    <PageForm buttons="pinned" form={form} onSubmit={save} onCancel={leave}>
      <div className="grid items-start gap-5 lg:grid-cols-[3fr_2fr]">
        <div className="min-w-0 space-y-5">
          <Section title={t('about')}>
            <TextField name="title" label={t('title')} />
            <div className="grid gap-4 sm:grid-cols-2">
              <MunicipalityField name="municipalityCode" label={t('municipality')} />
              <SelectField
                name="category"
                label={t('category')}
                options={categories.map((value) => ({ value, label: categoryNames[value][language] }))}
              />
              <TextField name="contents" label={t('contents')} placeholder={t('contentsExample')} nullable />
              <TextField name="sku" label={t('sku')} hint={t('skuHint')} nullable />
            </div>
            <TextAreaField name="description" label={t('description')} />
          </Section>
          <DeliveryFields />
        </div>
        <div className="min-w-0 space-y-5">
          <Section title={t('offer')}>
            <TextField
              name="donationAmount"
              label={t('donationAmount')}
              hint={t('amountHint')}
              inputMode="numeric"
            />
            <TextField name="stock" label={t('stock')} hint={t('stockHint')} inputMode="numeric" nullable />
            <CheckboxField name="active" label={t('listIt')} />
          </Section>
          <PicturesField />
        </div>
      </div>
    </PageForm>
  );
}
