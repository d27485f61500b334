import {
  donationStateNames,
  donationStates,
  municipalityLabel,
  operatorListDonations,
  type DonationState,
} from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { usePages } from '@/api';
import { useFormats, useLanguage } from '@/i18n';
import { FilterSelect, Page, PagedTable, SearchBox, useFilter } from '@/parts';
import { StateBadge } from './StateBadge';
import { useTexts } from './texts';

export function DonationsPage(): ReactElement {
  const t = useTexts();
  const format = useFormats();
  const language = useLanguage();
  const [receiptNo, setReceiptNo] = useFilter('receiptNo');
  const [state, setState] = useFilter<DonationState>('state');
  const pages = usePages(operatorListDonations, { query: { receiptNo, state } });

  return (
    <Page title={t('donations')}>
      <div className="flex flex-wrap items-end gap-4">
        <SearchBox
          label={t('receiptNo')}
          placeholder="F12345678901"
          value={receiptNo}
          onChange={setReceiptNo}
        />
        <FilterSelect
          label={t('state')}
          value={state}
          onChange={setState}
          options={donationStates.map((value) => ({ value, label: donationStateNames[value][language] }))}
        />
      </div>
      <PagedTable
        label={t('donations')}
        pages={pages}
        rowKey={({ id }) => id}
        empty={t('noDonations')}
        columns={[
          {
            head: t('receiptNo'),
            nowrap: true,
            cell: (row) => (
              <Link className="link" to={`/donations/${row.id}`}>
                {row.receiptNo}
              </Link>
            ),
          },
          { head: t('createdAt'), nowrap: true, cell: (row) => format.dateTime(row.createdAt) },
          { head: t('municipality'), cell: (row) => municipalityLabel(row.municipality, language) },
          { head: t('gift'), prose: true, cell: (row) => `${row.giftTitle} × ${row.quantity}` },
          { head: t('amount'), end: true, cell: (row) => format.yen(row.amount) },
          { head: t('state'), cell: (row) => <StateBadge state={row.state} /> },
        ]}
      />
    </Page>
  );
}
