import { GIFT_COUNT_CAP, type ListedMunicipality } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common';
import type { ScreenProps } from '@/routes/navigation';
import { MunicipalityList } from './MunicipalityList';

export function Municipalities({ navigation }: ScreenProps<'Municipalities'>): ReactElement {
  const { t } = useTranslation('catalogue');
  const giftCountOf = ({ giftCount: count }: ListedMunicipality): string => {
    if (count === 0) return t('municipalities.noGifts');
    return t(count < GIFT_COUNT_CAP ? 'municipalities.giftCount' : 'municipalities.manyGifts', { count });
  };
  return (
    <Screen scroll={false} title={t('municipalities.title')}>
      <MunicipalityList
        noteOf={giftCountOf}
        onChoose={({ code }) => navigation.push('MunicipalityGifts', { code })}
      />
    </Screen>
  );
}
