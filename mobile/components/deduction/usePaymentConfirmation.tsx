import {
  type InputOf,
  type PaymentWarning,
  paymentWarningList,
  type previewPaymentWarnings,
} from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, useConfirm } from '@/components/common';
import { useFormat } from '@/i18n';
import { invalidateTags } from '@/store/api';
import { paymentWarningsQuery } from '@/store/deduction/dashboard';
import { useAppDispatch } from '@/store/hooks';

/** The warnings to send with the payment, or null if the donor went back. */
type Answer = Promise<PaymentWarning[] | null>;

interface PaymentConfirmation {
  /** Asks the server what this payment would mean, and the donor only if there is something to confirm. */
  confirmBeforePaying(payment: InputOf<typeof previewPaymentWarnings>['query']): Answer;
  /** For the `details` of a payment refused because the figures have changed since. */
  confirmRefusal(details: unknown): Answer;
}

function Warning({ warning }: { warning: PaymentWarning }): ReactElement {
  const { t } = useTranslation('deduction');
  const { yen } = useFormat();
  if (warning.kind !== 'over_limit') {
    const years = { year: warning.fiscalYear, next: warning.fiscalYear + 1, last: warning.fiscalYear - 1 };
    return (
      <Banner
        tone="caution"
        title={t(`warnings.${warning.kind}.title`, years)}
        message={t(`warnings.${warning.kind}.text`, years)}
      />
    );
  }
  const figures = {
    excess: yen(warning.excess),
    limit: yen(warning.limit),
    inProgress: yen(warning.inProgress),
  };
  return (
    <Banner
      tone="bad"
      title={t('warnings.over_limit.title', figures)}
      message={t(
        warning.inProgress > 0 ? 'warnings.over_limit.withOthers' : 'warnings.over_limit.text',
        figures,
      )}
    />
  );
}

export function usePaymentConfirmation(): PaymentConfirmation {
  const { t } = useTranslation('deduction');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function ask(warnings: PaymentWarning[]): Answer {
    if (warnings.length === 0) return warnings;
    // The balance behind the dialog may predate what another device did.
    dispatch(invalidateTags(['Dashboard']));
    const goOn = await confirm({
      message: t('warnings.question'),
      detail: warnings.map((warning) => <Warning key={warning.kind} warning={warning} />),
      confirmLabel: t('warnings.goOn'),
    });
    return goOn ? warnings : null;
  }

  return {
    confirmBeforePaying: async (query) =>
      ask((await dispatch(paymentWarningsQuery.fetch({ query }))).warnings),
    confirmRefusal: (details) => ask(paymentWarningList.parse(details).warnings),
  };
}
