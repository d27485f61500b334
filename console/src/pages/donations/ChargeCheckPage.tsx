import {
  chargeCheckRequest,
  listUnmatchedCharges,
  refundLostCharge,
  type UnmatchedCharge,
} from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useAction, usePages } from '@/api';
import { useFormats } from '@/i18n';
import {
  Badge,
  Button,
  ConfirmDialog,
  Form,
  Page,
  PagedTable,
  toast,
  useCommonTexts,
  useSchemaForm,
} from '@/parts';
import { CancelButton } from './CancelButton';
import { PeriodFields } from './PeriodFields';
import { useTexts } from './texts';

interface Period {
  from: string;
  to: string;
}

function RefundButton({ charge }: { charge: UnmatchedCharge }): ReactElement {
  const t = useTexts();
  const format = useFormats();
  const refund = useAction(refundLostCharge);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button small tone="quiet" onClick={() => setIsAsking(true)}>
        {t('refundCharge')}
      </Button>
      {isAsking && (
        <ConfirmDialog
          question={t('refundQuestion', { receiptNo: charge.receiptNo, amount: format.yen(charge.amount) })}
          confirmLabel={t('refundCharge')}
          onClose={() => setIsAsking(false)}
          onConfirm={() => refund({ params: { id: charge.id } }).then(() => toast(t('refundQueued')))}
        >
          {t('refundEffect')}
        </ConfirmDialog>
      )}
    </>
  );
}

function Mismatches({ period }: { period: Period }): ReactElement {
  const t = useTexts();
  const common = useCommonTexts();
  const format = useFormats();
  return (
    <PagedTable
      label={t('chargeCheck')}
      pages={usePages(listUnmatchedCharges, { query: period }, { gcTime: 0 })}
      rowKey={({ id }) => id}
      empty={t('allMatch')}
      columns={[
        { head: t('paidAt'), nowrap: true, cell: (charge) => format.dateTime(charge.chargedAt) },
        { head: t('receiptNo'), nowrap: true, cell: (charge) => charge.receiptNo },
        { head: t('paymentRef'), cell: (charge) => charge.reference },
        { head: t('amount'), end: true, cell: (charge) => format.yen(charge.amount) },
        { head: t('problem'), cell: (charge) => <Badge tone="bad">{t(charge.problem)}</Badge> },
        {
          head: common('actions'),
          end: true,
          cell: (charge) =>
            charge.donationId === null ? (
              <RefundButton charge={charge} />
            ) : (
              <CancelButton small id={charge.donationId} receiptNo={charge.receiptNo} />
            ),
        },
      ]}
    />
  );
}

export function ChargeCheckPage(): ReactElement {
  const t = useTexts();
  const form = useSchemaForm(chargeCheckRequest, { from: '', to: '' });
  const [period, setPeriod] = useState<Period>();
  return (
    <Page title={t('chargeCheck')} lead={t('chargeCheckLead')}>
      <div className="max-w-xl">
        <Form form={form} submitLabel={t('compare')} onSubmit={setPeriod}>
          <PeriodFields />
        </Form>
      </div>
      {period && <Mismatches key={form.formState.submitCount} period={period} />}
    </Page>
  );
}
