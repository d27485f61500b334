import { starLevels, type ReviewSummary } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ProgressBar, Stars, Text } from '@/components/common';
import { useFormat } from '@/i18n';

const bestFirst = [...starLevels].reverse();

export function RatingSummary({ summary }: { summary: ReviewSummary }): ReactElement {
  const { t } = useTranslation(['reviews', 'common']);
  const format = useFormat();
  const { ratingAvg, reviewCount, starCounts } = summary;
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-3 rounded-card border border-line p-4">
      <View className="items-center">
        <Text variant="figure">{ratingAvg.toFixed(1)}</Text>
        <Stars value={ratingAvg} size={16} />
        <Text variant="caption" tone="muted" className="mt-1">
          {t('count', { count: reviewCount, shown: format.number(reviewCount) })}
        </Text>
      </View>
      <View className="min-w-32 flex-1">
        {bestFirst.map((stars) => {
          const count = starCounts[stars - 1] ?? 0;
          return (
            <View key={stars} className="flex-row items-center gap-1">
              <Text variant="caption" tone="muted">
                {stars}
              </Text>
              <Icon name="star" size={10} tone="muted" />
              <View className="ml-1 flex-1">
                <ProgressBar
                  value={count / reviewCount}
                  label={t('common:starCount', { count: stars })}
                  tone="caution"
                  height={6}
                />
              </View>
              <Text variant="caption" tone="muted" className="min-w-7 text-right">
                {format.number(count)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}
