import type { Parcel } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';

/** What the donor should know or do about a parcel, above its timeline. */
export function ParcelAlerts({ parcel }: { parcel: Parcel }): ReactElement | null {
  const { t } = useTranslation('shipments');
  if (parcel.endedAs) return null;
  return (
    <>
      {parcel.status === 'problem' && <Banner tone="caution" message={t('parcel.problemNotice')} />}
      {parcel.status === 'returned' && <Banner tone="caution" message={t('parcel.returnedNotice')} />}
      {parcel.late && parcel.canReport && !parcel.holdUntil && (
        <Banner tone="caution" message={t('parcel.lateNotice')} />
      )}
      {parcel.problemReported && <Banner message={t('parcel.reported')} />}
    </>
  );
}
