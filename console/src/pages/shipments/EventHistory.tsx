import {
  carrierNames,
  formatTrackingNo,
  parcelStatusNames,
  type RecordedEvent,
} from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useFormats, useLanguage } from '@/i18n';
import { Button, Table } from '@/parts';
import { RetractDialog } from './eventDialogs';
import { useTexts } from './texts';

export function EventHistory({
  events,
  canRetract,
}: {
  events: RecordedEvent[];
  canRetract: boolean;
}): ReactElement {
  const t = useTexts();
  const format = useFormats();
  const language = useLanguage();
  const [retracting, setRetracting] = useState<RecordedEvent>();
  if (events.length === 0) return <p className="text-muted">{t('noEvents')}</p>;

  return (
    <>
      <Table
        label={t('events')}
        rows={events}
        rowKey={({ id }) => id}
        columns={[
          {
            head: t('status'),
            cell: ({ status, carrierWord, retraction }) => (
              <>
                <p className={retraction ? 'text-muted line-through' : 'font-bold'}>
                  {parcelStatusNames[status][language]}
                </p>
                {carrierWord && <p className="text-xs text-muted">{carrierWord}</p>}
                {retraction && (
                  <p className="text-xs text-bad-text">
                    {t('retractedBecause', { reason: retraction.reason })}
                  </p>
                )}
              </>
            ),
          },
          {
            head: t('occurredAt'),
            nowrap: true,
            cell: ({ occurredAt, dayOnly }) => (dayOnly ? format.date : format.dateTime)(occurredAt),
          },
          {
            head: t('trackingNo'),
            cell: ({ carrier, carrierTrackingNo }) =>
              `${carrier ? carrierNames[carrier][language] : ''} ${formatTrackingNo(carrierTrackingNo ?? '')}`,
          },
          { head: t('source'), nowrap: true, cell: ({ source }) => t(`source_${source}`) },
          {
            head: t('actions'),
            end: true,
            cell: (event) =>
              canRetract &&
              !event.retraction && (
                <Button small onClick={() => setRetracting(event)}>
                  {t('retract')}
                </Button>
              ),
          },
        ]}
      />
      {retracting && <RetractDialog event={retracting} onClose={() => setRetracting(undefined)} />}
    </>
  );
}
