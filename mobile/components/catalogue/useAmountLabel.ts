import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n';
import type { SearchFilters } from '@/store/catalogue/search';

export type AmountRange = Pick<SearchFilters, 'minAmount' | 'maxAmount'>;

/** Words for a range of amounts, or undefined when it is open at both ends. */
export function useAmountLabel(): (range: AmountRange) => string | undefined {
  const { t } = useTranslation('catalogue');
  const { yen } = useFormat();
  return ({ minAmount, maxAmount }) => {
    if (maxAmount === undefined) return minAmount ? t('filters.from', { min: yen(minAmount) }) : undefined;
    const max = yen(maxAmount);
    return minAmount ? t('filters.between', { min: yen(minAmount), max }) : t('filters.upTo', { max });
  };
}
