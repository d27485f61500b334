import type { DeductionChecklist } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, ProgressBar, Text, type Tone } from '@/components/common';
import { useFormat } from '@/i18n';
import { useDaysLeft } from '../useDaysLeft';

const urgencyOf = (daysLeft: number): Tone =>
  daysLeft <= 3 ? 'bad' : daysLeft <= 14 ? 'caution' : 'neutral';

export function Progress({ checklist }: { checklist: DeductionChecklist }): ReactElement {
  const { t } = useTranslation('deduction');
  const format = useFormat();
  const daysLeftIn = useDaysLeft();
  const { items, route, deadline, daysLeft } = checklist;
  const done = items.filter((task) => task.done).length;
  const finished = done === items.length;

  return (
    <Card raised className="gap-3">
      <View>
        <Text variant="small" bold tone="muted">
          {t(`deadline.${route}`)}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="title">{format.date(deadline)}</Text>
          <View>
            {finished ? (
              <Badge tone="good" icon="checkmark" label={t('checklist.finished')} />
            ) : (
              <Badge tone={urgencyOf(daysLeft)} label={daysLeftIn(daysLeft)} />
            )}
          </View>
        </View>
      </View>
      <ProgressBar
        label={t('checklist.progress')}
        value={done / items.length}
        tone={finished ? 'good' : 'accent'}
      />
      <Text variant="small" aria-live="polite">
        {t('checklist.done', { done, total: items.length })}
      </Text>
    </Card>
  );
}
