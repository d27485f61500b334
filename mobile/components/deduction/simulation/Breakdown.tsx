import type { LimitBreakdown, Simulation } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Disclosure, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { useLargeText } from '@/services/useLargeText';

type Line = Exclude<keyof LimitBreakdown, 'heldBy'>;

/** Each step ends on its result. A line that is 0 for both figures is left out. */
const steps = [
  { result: 'income', lines: ['employmentDeduction', 'childRelief'] },
  { result: 'taxable', lines: ['socialInsurance', 'basicDeduction', 'familyDeductions', 'otherDeductions'] },
  { result: 'levy', lines: ['adjustmentCredit'] },
  { result: 'limit', lines: ['specialCreditCap', 'incomeTaxPercent'] },
] as const satisfies { result: Line; lines: Line[] }[];

function Pair({ label, values, bold }: { label?: string; values: string[]; bold?: boolean }): ReactElement {
  // Two large amounts do not fit on a line, so each takes its own, and keeps to its side.
  const stacked = useLargeText();
  return (
    <View accessible>
      {label ? (
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      ) : null}
      <View className={stacked ? '' : 'flex-row gap-3'}>
        {values.map((value, column) => (
          <Text
            key={column}
            variant={label ? 'small' : 'caption'}
            tone={label ? 'body' : 'accent'}
            bold={bold}
            className={stacked ? (column > 0 ? 'text-right' : '') : 'flex-1 text-right'}
          >
            {value}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function Breakdown({ figures }: { figures: Simulation }): ReactElement {
  const { t } = useTranslation('deduction');
  const { yen } = useFormat();
  const { standard, statutory } = figures.breakdown;
  const valuesOf = (line: Line): string[] =>
    [standard[line], statutory[line]].map((value) =>
      line === 'incomeTaxPercent' ? `${value}%` : yen(value),
    );
  const isShown = (line: Line): boolean => standard[line] > 0 || statutory[line] > 0;

  return (
    <Disclosure title={t('breakdown.title')}>
      <View className="rounded-card bg-field px-3.5">
        {steps.map(({ result, lines }, index) => (
          <Disclosure
            key={result}
            title={`${index + 1}. ${t(`breakdown.lines.${result}`)}`}
            detail={t(`breakdown.how.${result}`)}
            startsOpen={index === 0}
          >
            <Pair
              bold
              values={[t('simulation.standard'), t('simulation.byLaw', { year: figures.lawYear })]}
            />
            {lines.filter(isShown).map((line) => (
              <Pair key={line} label={t(`breakdown.lines.${line}`)} values={valuesOf(line)} />
            ))}
            <Pair bold label={t(`breakdown.lines.${result}`)} values={valuesOf(result)} />
            {result === 'limit' && statutory.heldBy && (
              <Text variant="small">{t(`breakdown.heldBy.${statutory.heldBy}`)}</Text>
            )}
          </Disclosure>
        ))}
      </View>
    </Disclosure>
  );
}
