import {
  shippingWindowFromText,
  temperatureNames,
  temperatures,
  type GiftFields,
  type ShippingWindow,
} from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useLanguage } from '@/i18n';
import { FilterSelect, Section, SelectField, TextField } from '@/parts';
import { useGiftTexts } from './texts';

const startingWindows: Record<ShippingWindow['kind'], ShippingWindow> = {
  days: { kind: 'days', minDays: 7, maxDays: 30 },
  season: { kind: 'season', fromMonth: 9, toMonth: 10 },
};
const boundsOf = { days: ['minDays', 'maxDays'], season: ['fromMonth', 'toMonth'] } as const;

function readingOf(window: ShippingWindow): 'readAsDays' | 'readAsSeason' | 'readAsPreOrder' {
  if (window.kind === 'days') return 'readAsDays';
  return window.fromYear ? 'readAsPreOrder' : 'readAsSeason';
}

function WindowFields(): ReactElement {
  const t = useGiftTexts();
  const { setValue } = useFormContext<GiftFields>();
  const [window, shipWindow] = useWatch<GiftFields, ['window', 'shipWindow']>({
    name: ['window', 'shipWindow'],
  });
  const read = shippingWindowFromText(shipWindow);

  return (
    <div className="space-y-2">
      <FilterSelect
        label={t('windowKind')}
        none={t('fromText')}
        value={window?.kind}
        options={(['days', 'season'] as const).map((value) => ({ value, label: t(value) }))}
        onChange={(kind) =>
          setValue('window', kind ? (kind === read.kind ? read : startingWindows[kind]) : null, {
            shouldDirty: true,
          })
        }
      />
      {window && (
        <div className="grid grid-cols-2 gap-4">
          {boundsOf[window.kind].map((bound) => (
            <TextField key={bound} name={`window.${bound}`} label={t(bound)} inputMode="numeric" />
          ))}
          {window.kind === 'season' && (
            <TextField name="window.fromYear" label={t('fromYear')} inputMode="numeric" optional />
          )}
        </div>
      )}
      <p className="px-1 text-xs leading-relaxed text-muted">
        {!window && shipWindow && <b>{t(readingOf(read), read)} </b>}
        {window && <b>{t('setByHand')} </b>}
        {t('windowHint')}
      </p>
    </div>
  );
}

export function DeliveryFields(): ReactElement {
  const t = useGiftTexts();
  const language = useLanguage();
  return (
    <Section title={t('delivery')}>
      <TextField name="shipWindow" label={t('shipWindow')} placeholder={t('shipWindowExample')} />
      <WindowFields />
      <div className="grid gap-4 sm:grid-cols-2">
        <SelectField
          name="temperature"
          label={t('temperature')}
          options={temperatures.map((value) => ({ value, label: temperatureNames[value][language] }))}
        />
        <TextField name="parcelCount" label={t('parcelCount')} hint={t('parcelHint')} inputMode="numeric" />
      </div>
      <TextField name="supplier" label={t('supplier')} hint={t('supplierHint')} nullable />
    </Section>
  );
}
