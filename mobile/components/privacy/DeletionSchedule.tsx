import { DELETION_DEADLINE_DAYS, DELETION_UNDO_DAYS, type DeletionDates } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common';
import { useFormat } from '@/i18n';
import { Statement } from './Statement';

/** Without `dates` it counts in days, for someone who has not signed in. */
export function DeletionSchedule({
  dates,
  locked,
}: {
  dates?: DeletionDates;
  locked?: boolean;
}): ReactElement {
  const { t } = useTranslation('privacy');
  const format = useFormat();
  const undoUntil = dates ? format.date(dates.undoUntil) : t('schedule.day', { days: DELETION_UNDO_DAYS });
  const eraseBy = dates ? format.date(dates.eraseBy) : t('schedule.day', { days: DELETION_DEADLINE_DAYS });
  return (
    <Card className="gap-4">
      {!locked && (
        <Statement
          icon="lock-closed-outline"
          tone="accent"
          title={t('schedule.lock')}
          detail={t('schedule.lockDetail')}
        />
      )}
      <Statement
        icon="arrow-undo-outline"
        tone="accent"
        title={t('schedule.undo', { days: DELETION_UNDO_DAYS })}
        detail={t('schedule.undoDetail', { undoUntil: dates ? format.dateTime(dates.undoUntil) : undoUntil })}
      />
      <Statement
        icon="calendar-outline"
        tone="accent"
        title={t('schedule.erase', { undoUntil })}
        detail={t('schedule.eraseDetail', { eraseBy })}
      />
    </Card>
  );
}
