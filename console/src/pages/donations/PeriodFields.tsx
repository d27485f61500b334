import type { ReactElement } from 'react';
import { TextField } from '@/parts';
import { useTexts } from './texts';

export function PeriodFields(): ReactElement {
  const t = useTexts();
  return (
    <div className="grid gap-4 sm:grid-cols-2">
      <TextField name="from" label={t('from')} type="date" />
      <TextField name="to" label={t('to')} type="date" />
    </div>
  );
}
