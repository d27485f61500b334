import {
  formatDeliveryDay,
  formatDueDates,
  japanDay,
  parcelStatusNames,
  type ParcelSummary,
} from '@hometown-tax/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n';
import { useServerNow } from '@/store/serverTime';

interface ParcelWords {
  status: string;
  /** Which of its donation's parcels it is; empty for the only one. */
  name: string;
  /** The date that matters most now. */
  when: string;
}

export function useParcelWords(parcel: ParcelSummary & { shipsOn?: string | null }): ParcelWords {
  const { t } = useTranslation('shipments');
  const { language } = useFormat();
  const today = japanDay(useServerNow());
  const { round, rounds, statusAt, holdUntil, shipsOn, endedAs } = parcel;
  const statusName = parcelStatusNames[parcel.status][language];
  const dayOf = (day: string): string => formatDeliveryDay(day, language);

  function when(): string {
    if (holdUntil)
      return t(holdUntil < today ? 'parcel.holdPassedTitle' : 'parcel.holdShort', { day: dayOf(holdUntil) });
    if (shipsOn) return t('parcel.shipsOn', { day: dayOf(shipsOn) });
    if (endedAs === 'cancelled') return '';
    if (statusAt && parcel.status !== 'preparing')
      return t('parcel.since', { day: dayOf(japanDay(statusAt)), status: statusName });
    return t('parcel.due', { dates: formatDueDates(parcel, language) });
  }

  return {
    status: endedAs ? t(`parcel.${endedAs}`) : statusName,
    name: [rounds > 1 && t('parcel.round', { round, rounds }), parcel.isResend && t('parcel.resend')]
      .filter(Boolean)
      .join(' · '),
    when: when(),
  };
}
