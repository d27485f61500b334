import { countShipmentQueues, parcelQueues, QUEUE_COUNT_CAP } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useLocation } from 'react-router';
import { useReply } from '@/api';
import { useFormats } from '@/i18n';
import { Button, Page, SearchBox, Toggles, useFilter } from '@/parts';
import { AttentionQueue } from './Attention';
import { ParcelList } from './ParcelList';
import { useTexts } from './texts';

const queues = [...parcelQueues, 'attention'] as const;
const COUNTS_REFRESH_MS = 30_000;

export function DeskPage(): ReactElement {
  const t = useTexts();
  const format = useFormats();
  const [named, setQueue] = useFilter('queue');
  const queue = queues.find((known) => known === named) ?? 'to_prepare';
  // A tracking number leads to a person, so it stays out of the address bar and its history.
  const [words, setWords] = useState((useLocation().state as string | null) ?? undefined);
  const counts = useReply(countShipmentQueues, {}, { refetchInterval: COUNTS_REFRESH_MS }).data;

  return (
    <Page title={t('desk')}>
      <SearchBox key={words ? 'found' : 'browsing'} label={t('search')} value={words} onChange={setWords} />
      {words ? (
        <>
          <div className="flex flex-wrap items-center justify-between gap-3">
            <h2 className="break-all text-base font-bold">{t('results', { words })}</h2>
            <Button small tone="quiet" onClick={() => setWords(undefined)}>
              {t('backToQueues')}
            </Button>
          </div>
          <ParcelList key={words} words={words} />
        </>
      ) : (
        <>
          <Toggles
            label={t('queues')}
            value={queue}
            onChange={setQueue}
            options={queues.map((value) => ({
              value,
              label: t(value),
              count: counts && format.capped(counts[value], QUEUE_COUNT_CAP),
            }))}
          />
          {queue === 'attention' ? <AttentionQueue /> : <ParcelList key={queue} queue={queue} />}
        </>
      )}
    </Page>
  );
}
