import {
  addDays,
  formatDeliveryDay,
  japanDay,
  MAX_AWAY_PERIODS,
  type DueDates,
  type PreferenceChanges,
} from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Section, Select, SelectField, Text, type Option } from '@/components/common';
import { useFormat } from '@/i18n';
import { useServerNow } from '@/store/serverTime';

/** Parcels come early and late, so the days on offer reach beyond the window. */
const DAYS_BEFORE = 14;
const DAYS_AFTER = 60;
/** The labels carry no year. */
const MAX_DAYS = 365;

const later = (a: string, b: string): string => (a > b ? a : b);

function daysAround({ dueFrom, dueTo }: DueDates, today: string): string[] {
  const first = later(today, addDays(dueFrom, -DAYS_BEFORE));
  const last = addDays(later(today, dueTo), DAYS_AFTER);
  return Array.from({ length: MAX_DAYS }, (_, index) => addDays(first, index)).filter((day) => day <= last);
}

export function AwayPeriodFields({ due }: { due: DueDates }): ReactElement {
  const { t } = useTranslation('shipments');
  const { language } = useFormat();
  const today = japanDay(useServerNow());
  const { control, setValue } = useFormContext<PreferenceChanges>();
  const { fields, append, remove } = useFieldArray({ control, name: 'awayPeriods' });
  const periods = useWatch({ control, name: 'awayPeriods' }) ?? [];

  const days = [
    ...new Set([...daysAround(due, today), ...periods.flatMap(({ from, to }) => [from, to])]),
  ].sort();
  const options: Option<string>[] = days.map((value) => ({
    value,
    label: formatDeliveryDay(value, language),
  }));
  const suggested = later(addDays(today, 1), due.dueFrom);

  return (
    <Section title={t('preferences.away')}>
      <Text variant="small" tone="muted">
        {t('preferences.awayHint')}
      </Text>
      {fields.map((field, index) => {
        const { from, to } = periods[index] ?? field;
        const number = index + 1;
        const setFrom = (day: string): void => {
          setValue(`awayPeriods.${index}.from`, day, { shouldDirty: true });
          setValue(`awayPeriods.${index}.to`, later(day, to), { shouldDirty: true });
        };
        return (
          <Card key={field.id} className="gap-3">
            <Select
              label={t('preferences.awayFrom', { number })}
              options={options}
              value={from}
              onChange={setFrom}
            />
            <SelectField
              name={`awayPeriods.${index}.to`}
              label={t('preferences.awayTo', { number })}
              options={options.filter(({ value }) => value >= from)}
            />
            <View className="-mb-2 items-end">
              <Button
                compact
                variant="dangerLink"
                label={t('preferences.removeAway', { number })}
                onPress={() => remove(index)}
              />
            </View>
          </Card>
        );
      })}
      {fields.length < MAX_AWAY_PERIODS && (
        <Button
          compact
          variant="quiet"
          icon="add"
          label={t('preferences.addAway')}
          onPress={() => append({ from: suggested, to: suggested })}
        />
      )}
    </Section>
  );
}
