import { municipalityLabel } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { moveNoticesQuery } from '@/store/deduction/checklist';

/** After a change of registered address: the municipalities that hold a one-stop form with the old one. */
export function MoveNotice(): ReactElement {
  const { t } = useTranslation('deduction');
  const format = useFormat();
  const notices = moveNoticesQuery.useQuery().currentData?.items ?? [];
  return (
    <>
      {notices.map(({ fiscalYear, deadline, municipalities }) => (
        <Banner
          key={fiscalYear}
          tone="caution"
          title={t('move.title', { year: fiscalYear })}
          message={t('move.text', { next: fiscalYear + 1, deadline: format.date(deadline) })}
        >
          {municipalities.map((municipality) => (
            <View key={municipality.code} className="pt-1">
              <Text variant="small" bold>
                {municipalityLabel(municipality, format.language)}
              </Text>
              {municipality.oneStopAddress ? (
                <Text variant="caption" selectable>
                  {municipality.oneStopAddress}
                </Text>
              ) : null}
            </View>
          ))}
        </Banner>
      ))}
    </>
  );
}
