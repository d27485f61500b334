import {
  formatDeliveryDay,
  parcelStatusNames,
  temperatureNames,
  type ParcelStatus as Status,
  type ParcelSummary,
} from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useLanguage } from '@/i18n';
import { Badge, type Tone } from '@/parts';
import { useTexts } from './texts';

const tones: Partial<Record<Status, Tone>> = {
  scheduled: 'neutral',
  absent: 'bad',
  problem: 'bad',
  returned: 'bad',
  delivered: 'good',
};

export function ParcelStatus({ parcel }: { parcel: ParcelSummary }): ReactElement {
  const t = useTexts();
  const language = useLanguage();
  const { status, endedAs, late, holdUntil } = parcel;
  return (
    <span className="flex flex-wrap gap-1">
      {endedAs !== 'cancelled' && (
        <Badge tone={tones[status] ?? 'accent'}>{parcelStatusNames[status][language]}</Badge>
      )}
      {endedAs && <Badge>{t(endedAs)}</Badge>}
      {late && <Badge tone="caution">{t('late')}</Badge>}
      {holdUntil && (
        <Badge tone="bad">{t('holdUntil', { day: formatDeliveryDay(holdUntil, language) })}</Badge>
      )}
    </span>
  );
}

/** The gift, with what a packer must know of it. */
export function ParcelContents({
  parcel,
}: {
  parcel: ParcelSummary & { giftTitle: string; quantity: number };
}): ReactElement {
  const t = useTexts();
  const language = useLanguage();
  const { giftTitle, quantity, temperature, round, rounds, isResend } = parcel;
  return (
    <span className="flex flex-wrap items-center gap-x-2 gap-y-1">
      <span className="line-clamp-2">{giftTitle}</span>
      {quantity > 1 && <b>×{quantity}</b>}
      {temperature !== 'ambient' && <Badge tone="cold">{temperatureNames[temperature][language]}</Badge>}
      {rounds > 1 && <Badge>{t('round', { round, rounds })}</Badge>}
      {isResend && <Badge>{t('replacement')}</Badge>}
    </span>
  );
}

export function ParcelLink({ id, reference }: { id: string; reference: string }): ReactElement {
  return (
    <Link to={`/shipments/${id}`} className="link whitespace-nowrap tabular-nums">
      {reference}
    </Link>
  );
}
