import { formatDueDates, type getDeliveryOutlook, type ReplyOf } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Card, Icon, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { useSignedIn } from '@/store/session';
import { outlookQuery } from '@/store/shipments';
import { TemperatureBadge } from './TemperatureBadge';

const NAMED_CLASHES = 3;

function FreezerNote({
  others,
}: {
  others: ReplyOf<typeof getDeliveryOutlook>['frozenDueThen'];
}): ReactElement {
  const { t } = useTranslation('shipments');
  const { language } = useFormat();
  if (others.length === 0) {
    return (
      <Text variant="small" tone="muted">
        {t('outlook.freezerFree')}
      </Text>
    );
  }
  return (
    <Banner
      tone="cold"
      icon="snow"
      title={t('outlook.freezerTitle', { count: others.length })}
      message={t('outlook.freezer')}
    >
      {others.slice(0, NAMED_CLASHES).map((other, index) => (
        <View key={index} className="mt-1.5">
          <Text variant="small" bold numberOfLines={1}>
            {other.giftTitle}
          </Text>
          <Text variant="caption">{formatDueDates(other, language)}</Text>
        </View>
      ))}
      {others.length > NAMED_CLASHES && (
        <Text variant="caption">{t('outlook.more', { count: others.length - NAMED_CLASHES })}</Text>
      )}
    </Banner>
  );
}

/** When a gift should come if it is paid for now. It is advice, so nothing waits for it. */
export function DeliveryOutlook({ giftId }: { giftId: string }): ReactElement | null {
  const { t } = useTranslation('shipments');
  const { language } = useFormat();
  const signedIn = useSignedIn();
  const outlook = outlookQuery.useQuery(
    { params: { id: giftId } },
    { refetchOnMountOrArgChange: true },
  ).currentData;
  const [first, ...later] = outlook?.parcels ?? [];
  const last = later.at(-1);
  if (!outlook || !first) return null;
  const dates = formatDueDates(first, language);

  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <Icon name="cube-outline" size={22} tone="accent" />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-2">
            <Text variant="small" tone="muted">
              {t('outlook.title')}
            </Text>
            <TemperatureBadge temperature={outlook.temperature} />
          </View>
          <Text bold>{last ? t('outlook.recurring', { count: outlook.parcels.length }) : dates}</Text>
          {last && (
            <Text variant="small">{`${t('outlook.first', { dates })}\n${t('outlook.last', { dates: formatDueDates(last, language) })}`}</Text>
          )}
        </View>
      </View>
      {signedIn && outlook.temperature === 'frozen' && <FreezerNote others={outlook.frozenDueThen} />}
    </Card>
  );
}
