import {
  formatDeliveryDay,
  revealParcelAddress,
  timeSlotNames,
  type ParcelPreferences,
  type ReplyOf,
} from '@hometown-tax/contract';
import { Eye } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { call } from '@/api';
import { useLanguage } from '@/i18n';
import { Button, Facts } from '@/parts';
import { useTexts } from './texts';

function PreferenceFacts({
  title,
  preferences,
}: {
  title?: string;
  preferences: ParcelPreferences;
}): ReactElement {
  const t = useTexts();
  const language = useLanguage();
  const { address, timeSlot, awayPeriods } = preferences;
  const { postalCode, prefecture, city, line1, line2 } = address;
  const away = awayPeriods.map(
    ({ from, to }) => `${formatDeliveryDay(from, language)} – ${formatDeliveryDay(to, language)}`,
  );
  return (
    <div className="text-left text-body">
      {title && <h3 className="font-bold">{title}</h3>}
      <Facts
        items={[
          [t('recipient'), address.recipientName],
          [t('address'), `〒${postalCode}\n${prefecture}${city}${line1}\n${line2 ?? ''}`.trim()],
          [t('phone'), address.phone],
          [t('timeSlot'), timeSlotNames[timeSlot][language]],
          [t('away'), away.join('\n') || '—'],
        ]}
      />
    </div>
  );
}

/** Each reading is audited, so it is fetched only when asked for, and never cached or refreshed. */
export function AddressPanel({
  parcelId,
  requestedOnly,
}: {
  parcelId: string;
  requestedOnly?: boolean;
}): ReactElement {
  const t = useTexts();
  const [shown, setShown] = useState<ReplyOf<typeof revealParcelAddress>>();
  if (!shown) {
    return (
      <Button
        icon={Eye}
        onClick={async () => setShown(await call(revealParcelAddress, { params: { id: parcelId } }))}
      >
        {t('showAddress')}
      </Button>
    );
  }
  const { preferences, requestedPreferences } = shown;
  return (
    <div className="space-y-4">
      {!(requestedOnly && requestedPreferences) && (
        <PreferenceFacts
          title={requestedPreferences ? t('currentAddress') : undefined}
          preferences={preferences}
        />
      )}
      {requestedPreferences && (
        <PreferenceFacts title={t('requestedAddress')} preferences={requestedPreferences} />
      )}
    </div>
  );
}
