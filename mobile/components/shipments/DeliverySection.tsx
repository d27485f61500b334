import type { Delivery, Parcel } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Section } from '@/components/common';
import { ParcelCard } from './ParcelCard';
import { useNewsWithoutPushes } from './useNewsWithoutPushes';

const isOutstanding = ({ endedAs, status }: Parcel): boolean => !endedAs && status !== 'delivered';

/** The parcel that the donor most likely came for: one waiting at the carrier, else the next, else the last. */
function parcelInFocus(parcels: readonly Parcel[]): Parcel | undefined {
  const outstanding = parcels.filter(isOutstanding);
  return outstanding.find(({ holdUntil }) => holdUntil) ?? outstanding[0] ?? parcels.at(-1);
}

/** The delivery's part of Donation detail. */
export function DeliverySection({
  donation,
}: {
  donation: Pick<Delivery, 'parcels' | 'cancelRequest'>;
}): ReactElement | null {
  const { t } = useTranslation('shipments');
  const [toggled, setToggled] = useState<Record<string, boolean>>({});
  const parcels = donation.parcels
    .filter(({ endedAs }) => endedAs !== 'cancelled')
    .sort((a, b) => a.round - b.round || a.number - b.number);
  const focus = parcelInFocus(parcels);
  useNewsWithoutPushes(parcels.find(isOutstanding));
  if (!focus) return null;

  return (
    <Section title={t('parcel.section')}>
      {donation.cancelRequest === 'open' && (
        <Banner tone="caution" title={t('cancel.openTitle')} message={t('cancel.open')} />
      )}
      {donation.cancelRequest === 'declined' && parcels.every(({ status }) => status !== 'delivered') && (
        <Banner message={t('cancel.declined')} />
      )}
      {parcels.map((parcel) => {
        const open = toggled[parcel.id] ?? parcel === focus;
        const toggle = (): void => setToggled({ ...toggled, [parcel.id]: !open });
        return (
          <ParcelCard
            key={parcel.id}
            parcel={parcel}
            open={open}
            onToggle={parcels.length > 1 ? toggle : undefined}
          />
        );
      })}
    </Section>
  );
}
