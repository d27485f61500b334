import {
  categories,
  categoryNames,
  giftSorts,
  prefectures,
  type Category,
  type GiftSort,
  type Prefecture,
} from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, Select } from '@/components/common';
import { useFormat } from '@/i18n';

interface Choice<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function CategoryChips({
  allLabel,
  ...choice
}: Choice<Category | undefined> & { allLabel?: string }): ReactElement {
  const { t } = useTranslation('catalogue');
  const { language } = useFormat();
  const options = [
    { value: undefined, label: allLabel ?? t('all') },
    ...categories.map((value) => ({ value, label: categoryNames[value][language] })),
  ];
  return <Chips<Category | undefined> scroll label={t('category')} options={options} {...choice} />;
}

export function SortSelect(choice: Choice<GiftSort>): ReactElement {
  const { t } = useTranslation('catalogue');
  const options = giftSorts.map((value) => ({ value, label: t(`sort.${value}`) }));
  return <Select<GiftSort> hideLabel label={t('sort.label')} options={options} {...choice} />;
}

export function PrefectureSelect(
  choice: Choice<Prefecture | undefined> & { hideLabel?: boolean },
): ReactElement {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const options = [
    { value: undefined, label: t('anyPrefecture') },
    ...prefectures.map((value) => ({ value, label: format.prefecture(value) })),
  ];
  return (
    <Select<Prefecture | undefined>
      icon="map-outline"
      label={t('prefecture')}
      options={options}
      {...choice}
    />
  );
}
