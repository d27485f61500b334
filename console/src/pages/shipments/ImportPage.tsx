import {
  carrierNames,
  carriers,
  getShipmentImportProgress,
  importShipments,
  type Carrier,
} from '@hometown-tax/contract';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { call, saveFile } from '@/api';
import { useLanguage } from '@/i18n';
import { Button, CsvImportPanel, FilterSelect, Page, Section, useFilter } from '@/parts';
import { useFileTexts } from './fileTexts';
import { useTexts } from './texts';

/** Without it, Excel reads UTF-8 as Shift_JIS. */
const BYTE_ORDER_MARK = '\uFEFF';

function TemplateHelp(): ReactElement {
  const t = useFileTexts();
  const save = (): void =>
    saveFile(
      new Blob([BYTE_ORDER_MARK, t('templateHeader'), '\r\n'], { type: 'text/csv' }),
      'shipment-statuses.csv',
    );
  return (
    <Section
      title={t('template')}
      lead={t('templateLead')}
      actions={
        <Button icon={Download} onClick={save}>
          {t('getTemplate')}
        </Button>
      }
    >
      <p>{t('templateColumns')}</p>
    </Section>
  );
}

export function ImportPage(): ReactElement {
  const t = useFileTexts();
  const desk = useTexts();
  const language = useLanguage();
  const [carrier, setCarrier] = useFilter<Carrier>('carrier');
  return (
    <Page title={t('importTitle')} lead={t('importLead')}>
      <CsvImportPanel
        endpoint={importShipments}
        query={{ carrier }}
        progress={(id) => call(getShipmentImportProgress, { params: { id } })}
        previewHeads={[desk('reference'), desk('status'), desk('carrier'), desk('trackingNo'), t('when')]}
        help={<TemplateHelp />}
      >
        <div className="max-w-sm">
          <FilterSelect
            label={t('fallbackCarrier')}
            none={t('noCarrier')}
            options={carriers.map((value) => ({ value, label: carrierNames[value][language] }))}
            value={carrier}
            onChange={setCarrier}
          />
        </div>
      </CsvImportPanel>
    </Page>
  );
}
