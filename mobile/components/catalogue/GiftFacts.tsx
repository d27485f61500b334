import { municipalityLabel, type Gift } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact, Row, Section, Text } from '@/components/common';
import { useLanguage } from '@/i18n';
import { useAppNavigation } from '@/routes/navigation';

export function GiftFacts({ gift }: { gift: Gift }): ReactElement {
  const { t } = useTranslation('catalogue');
  const language = useLanguage();
  const navigation = useAppNavigation();
  return (
    <Section title={t('gift.about')}>
      {gift.description ? <Text selectable>{gift.description}</Text> : null}
      <View className="rounded-card bg-field px-4 py-2">
        {gift.contents ? <Fact label={t('gift.contents')} value={gift.contents} /> : null}
        <Fact label={t('gift.shipWindow')} value={gift.shipWindow} />
        {gift.supplier ? <Fact label={t('gift.supplier')} value={gift.supplier} /> : null}
      </View>
      <Row
        icon="location-outline"
        title={municipalityLabel(gift.municipality, language)}
        detail={t('gift.moreFrom')}
        onPress={() => navigation.push('MunicipalityGifts', { code: gift.municipality.code })}
      />
    </Section>
  );
}
