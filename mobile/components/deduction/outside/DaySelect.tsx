import { FIRST_DONATION_YEAR } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError, type Option, Select } from '@/components/common';
import { useFormat } from '@/i18n';

interface DaySelectProps {
  /** As `2027-01-06`. */
  value: string;
  latestYear: number;
  error?: string;
  onChange: (day: string) => void;
}

const range = (first: number, last: number, label: (value: number) => string): Option<number>[] =>
  Array.from({ length: last - first + 1 }, (_, index) => ({
    value: first + index,
    label: label(first + index),
  }));

const daysIn = (year: number, month: number): number => new Date(Date.UTC(year, month, 0)).getUTCDate();

export function DaySelect({ value, latestYear, error, onChange }: DaySelectProps): ReactElement {
  const { t } = useTranslation('deduction');
  const monthNames = new Intl.DateTimeFormat(useFormat().language, { month: 'short', timeZone: 'UTC' });
  const [year = latestYear, month = 1, day = 1] = value.split('-').map(Number);

  function change(part: { year?: number; month?: number; day?: number }): void {
    const next = { year, month, day, ...part };
    const date = Date.UTC(next.year, next.month - 1, Math.min(next.day, daysIn(next.year, next.month)));
    onChange(new Date(date).toISOString().slice(0, 10));
  }

  const years = range(FIRST_DONATION_YEAR, latestYear, (each) => t('year.name', { year: each })).reverse();
  const months = range(1, 12, (each) => monthNames.format(Date.UTC(year, each - 1)));
  const days = range(1, daysIn(year, month), (each) => t('outside.dayName', { day: each }));
  return (
    <View className="gap-2">
      <Select
        label={t('outside.year')}
        options={years}
        value={year}
        onChange={(chosen) => change({ year: chosen })}
      />
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Select
            hideLabel
            label={t('outside.month')}
            options={months}
            value={month}
            onChange={(chosen) => change({ month: chosen })}
          />
        </View>
        <View className="flex-1">
          <Select
            hideLabel
            label={t('outside.day')}
            options={days}
            value={day}
            onChange={(chosen) => change({ day: chosen })}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
