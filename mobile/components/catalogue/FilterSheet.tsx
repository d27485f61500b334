import { amountRange } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button, Chips, Sheet, submitWith, Text, TextField, useSchemaForm } from '@/components/common';
import type { SearchFilters } from '@/store/catalogue/search';
import { PrefectureSelect } from './choices';
import { useAmountLabel, type AmountRange } from './useAmountLabel';

const commonRanges: AmountRange[] = [
  {},
  { maxAmount: 10_000 },
  { minAmount: 10_000, maxAmount: 20_000 },
  { minAmount: 20_000, maxAmount: 50_000 },
  { minAmount: 50_000 },
];

const typedBound = z.string().transform((text): string | number | undefined => text.trim() || undefined);
const typedRange = z
  .object({ minAmount: typedBound, maxAmount: typedBound })
  .transform((range): z.input<typeof amountRange> => range)
  .pipe(amountRange);

const asTyped = ({ minAmount, maxAmount }: AmountRange): z.input<typeof typedRange> => ({
  minAmount: String(minAmount ?? ''),
  maxAmount: String(maxAmount ?? ''),
});

interface FilterSheetProps {
  filters: SearchFilters;
  onApply: (changed: SearchFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const amountLabel = useAmountLabel();
  const [prefecture, setPrefecture] = useState(filters.prefecture);
  const form = useSchemaForm(typedRange, asTyped(filters));
  const typed = useWatch({ control: form.control });
  const chosenRange = commonRanges.find((range) => {
    const { minAmount, maxAmount } = asTyped(range);
    return minAmount === typed.minAmount && maxAmount === typed.maxAmount;
  });
  const apply = submitWith(form, ({ minAmount, maxAmount }) => {
    onApply({ prefecture, minAmount, maxAmount });
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('filters.title')}
      onClose={onClose}
      footer={<Button label={t('filters.apply')} onPress={apply} />}
    >
      <PrefectureSelect value={prefecture} onChange={setPrefecture} />
      <View className="gap-1">
        <Text variant="small" bold className="px-1">
          {t('filters.amount')}
        </Text>
        <Chips<AmountRange>
          label={t('filters.amount')}
          options={commonRanges.map((value) => ({
            value,
            label: amountLabel(value) ?? t('filters.anyAmount'),
          }))}
          value={chosenRange}
          onChange={(range) => form.reset(asTyped(range))}
        />
      </View>
      <View className="flex-row gap-3">
        {(['minAmount', 'maxAmount'] as const).map((name) => (
          <View key={name} className="flex-1">
            <TextField
              control={form.control}
              name={name}
              label={t(`filters.${name}`)}
              placeholder={t('filters.anyAmount')}
              inputMode="numeric"
              onSubmitEditing={apply}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
