import {
  formatPointChange,
  formatNumber,
  ledgerRowKind,
  lookUpDonorPoints,
  pointSpendReasons,
  spendDonorPoints,
} from '@hometown-tax/contract';
import { Minus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useAction, usePages } from '@/api';
import { useFormats } from '@/i18n';
import {
  Button,
  Empty,
  FormDialog,
  Page,
  PagedTable,
  SearchBox,
  SelectField,
  TextField,
  toast,
  useSchemaForm,
} from '@/parts';
import { useTexts } from './texts';

const spending = spendDonorPoints.body.pick({ reason: true, points: true });

function SpendDialog({ donor, onClose }: { donor: string; onClose: () => void }): ReactElement {
  const t = useTexts();
  const spend = useAction(spendDonorPoints);
  const form = useSchemaForm(spending, { reason: 'used', points: '' });
  // Pressing Record again after a lost reply takes the points off once.
  const [id] = useState(() => crypto.randomUUID());
  return (
    <FormDialog
      title={t('spend')}
      submitLabel={t('record')}
      form={form}
      onClose={onClose}
      onSubmit={async (values) => {
        await spend({ body: { ...values, id, donor } });
        toast(t('recorded'));
      }}
    >
      <SelectField
        name="reason"
        label={t('reason')}
        options={pointSpendReasons.map((value) => ({ value, label: t(value) }))}
      />
      <TextField name="points" label={t('amount')} inputMode="numeric" />
    </FormDialog>
  );
}

function Ledger({ donor }: { donor: string }): ReactElement {
  const t = useTexts();
  const format = useFormats();
  const pages = usePages(lookUpDonorPoints, { body: { donor }, query: {} });
  const [isSpending, setIsSpending] = useState(false);
  const balance = pages.reply.data?.balance;
  return (
    <>
      {balance !== undefined && (
        <div className="flex flex-wrap items-center justify-between gap-4">
          <h2 className="text-xl font-bold text-ink">{t('balance', { points: formatNumber(balance) })}</h2>
          <Button tone="main" icon={Minus} disabled={balance <= 0} onClick={() => setIsSpending(true)}>
            {t('spend')}
          </Button>
        </div>
      )}
      <PagedTable
        label={t('points')}
        pages={pages}
        empty={t('noHistory')}
        rowKey={({ id }) => id}
        columns={[
          { head: t('at'), nowrap: true, cell: ({ createdAt }) => format.dateTime(createdAt) },
          { head: t('reason'), cell: (row) => t(ledgerRowKind(row)) },
          { head: t('campaignTitle'), cell: ({ campaignTitle }) => campaignTitle },
          { head: t('change'), end: true, cell: ({ delta }) => <b>{formatPointChange(delta)}</b> },
        ]}
      />
      {isSpending && <SpendDialog donor={donor} onClose={() => setIsSpending(false)} />}
    </>
  );
}

export function PointsPage(): ReactElement {
  const t = useTexts();
  // An email address, so it stays out of the page's address.
  const [donor, setDonor] = useState<string>();
  return (
    <Page title={t('points')} lead={t('pointsLead')}>
      <SearchBox label={t('donor')} value={donor} onChange={setDonor} />
      {donor ? <Ledger key={donor} donor={donor} /> : <Empty>{t('searchFirst')}</Empty>}
    </Page>
  );
}
