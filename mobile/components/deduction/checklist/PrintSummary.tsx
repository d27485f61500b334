import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import { printHtml } from '@/services/printing';
import { showFailure } from '@/services/toast';
import { summaryQuery } from '@/store/deduction/checklist';
import { useAppDispatch } from '@/store/hooks';
import { useOffline } from '@/store/offline';

export function PrintSummary({ year }: { year: number }): ReactElement {
  const { t } = useTranslation('deduction');
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);

  async function print(): Promise<void> {
    setBusy(true);
    const page = await dispatch(summaryQuery.fetch({ query: { year } })).catch(showFailure);
    setBusy(false);
    // iOS rejects when the donor closes the print dialog, which is no failure.
    if (page) await printHtml(page).catch(() => undefined);
  }

  return (
    <Button
      variant="outline"
      icon="print-outline"
      label={t('checklist.print')}
      busy={busy}
      disabled={useOffline()}
      onPress={print}
    />
  );
}
