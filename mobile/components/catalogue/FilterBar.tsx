import type { GiftSort } from '@hometown-tax/contract';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip } from '@/components/common';
import { useFormat } from '@/i18n';
import type { SearchFilters } from '@/store/catalogue/search';
import { CategoryChips, SortSelect } from './choices';
import { FilterSheet } from './FilterSheet';
import { useAmountLabel } from './useAmountLabel';

interface FilterBarProps {
  filters: SearchFilters;
  onChange: (changed: SearchFilters) => void;
  sort: GiftSort;
  onSort: (sort: GiftSort) => void;
  /** Null for a guest, or a donor with no saved limit. */
  balance: number | null;
}

/** The category, the sort, and a chip for each other filter in force, which removes it. */
export const FilterBar = memo(function FilterBar({
  filters,
  onChange,
  sort,
  onSort,
  balance,
}: FilterBarProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  const amounts = useAmountLabel()(filters);
  const { category, prefecture, withinBalance } = filters;

  return (
    <View className="gap-1">
      <CategoryChips value={category} onChange={(chosen) => onChange({ category: chosen })} />
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="grow basis-40">
          <SortSelect value={sort} onChange={onSort} />
        </View>
        <Button
          compact
          variant="quiet"
          icon="options-outline"
          label={t('filters.title')}
          className="self-stretch"
          onPress={() => setEditing(true)}
        />
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {balance !== null && (
          <Chip
            icon="wallet-outline"
            selected={withinBalance}
            label={
              withinBalance
                ? t('filters.withinAmount', { amount: format.yen(Math.max(0, balance)) })
                : t('filters.withinBalance')
            }
            onPress={() => onChange({ withinBalance: !withinBalance })}
          />
        )}
        {prefecture && (
          <Chip
            selected
            icon="close"
            label={format.prefecture(prefecture)}
            onPress={() => onChange({ prefecture: undefined })}
          />
        )}
        {amounts && (
          <Chip
            selected
            icon="close"
            label={amounts}
            onPress={() => onChange({ minAmount: undefined, maxAmount: undefined })}
          />
        )}
      </View>
      {editing && <FilterSheet filters={filters} onApply={onChange} onClose={() => setEditing(false)} />}
    </View>
  );
});
