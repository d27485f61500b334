import { donorReportRequest, exportDonorReport } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useDownload } from '@/api';
import { MunicipalityField } from '@/pages/listings/MunicipalityField';
import { Form, Notice, Page, SelectField, useSchemaForm } from '@/parts';
import { PeriodFields } from './PeriodFields';
import { useTexts } from './texts';

const encodings = [
  { value: 'utf-8', label: 'UTF-8' },
  { value: 'shift_jis', label: 'Shift_JIS' },
];

export function DonorReportPage(): ReactElement {
  const t = useTexts();
  const download = useDownload(exportDonorReport);
  const form = useSchemaForm(donorReportRequest, {
    municipalityCode: '',
    from: '',
    to: '',
    encoding: 'utf-8',
  });
  return (
    <Page title={t('donorReport')} lead={t('donorReportLead')}>
      <div className="max-w-xl">
        <Form
          form={form}
          submitLabel={t('download')}
          onSubmit={(query) =>
            download({ query }, `donors-${query.municipalityCode}-${query.from}-${query.to}.csv`)
          }
        >
          <MunicipalityField name="municipalityCode" label={t('municipality')} />
          <PeriodFields />
          <SelectField name="encoding" label={t('encoding')} options={encodings} />
          <Notice>{t('audited')}</Notice>
        </Form>
      </div>
    </Page>
  );
}
