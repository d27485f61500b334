import { giftColumnNames, importGifts, requiredGiftColumns, type GiftColumn } from '@hometown-tax/contract';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { saveFile } from '@/api';
import { Button, CsvImportPanel, Facts, Page, Section } from '@/parts';
import { useGiftTexts } from './texts';

const columns = Object.keys(giftColumnNames) as GiftColumn[];
const optionalColumns = columns.filter(
  (column) => !requiredGiftColumns.some((required) => required === column),
);

// Without the byte order mark, Excel reads the file as Shift_JIS.
const templateOf = (heads: string[]): Blob => new Blob([`\uFEFF${heads.join()}\r\n`], { type: 'text/csv' });

export function GiftImportPage(): ReactElement {
  const t = useGiftTexts();
  const named = (chosen: readonly GiftColumn[]): string[] => chosen.map((column) => t(column));
  return (
    <Page
      title={t('importTitle')}
      lead={t('importLead')}
      backTo="/gifts"
      actions={
        <Button icon={Download} onClick={() => saveFile(templateOf(named(columns)), 'gifts.csv')}>
          {t('template')}
        </Button>
      }
    >
      <CsvImportPanel
        endpoint={importGifts}
        previewHeads={[
          t('change'),
          t('sku'),
          t('municipality'),
          ...named(['title', 'donationAmount', 'stock']),
        ]}
        help={
          <Section title={t('columns')}>
            <Facts
              items={[
                [t('requiredColumns'), named(requiredGiftColumns).join(' / ')],
                [t('optionalColumns'), `${named(optionalColumns).join(' / ')}\n${t('optionalRule')}`],
                [t('stock'), t('stockRule')],
              ]}
            />
          </Section>
        }
      />
    </Page>
  );
}
