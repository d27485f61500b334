import type { NotificationTone, NotificationType } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, type Tone } from '@/components/common';
import { tones } from '@/components/common/content/tones';

const byType: Record<NotificationType, { icon: IconName; look: Tone }> = {
  shipment: { icon: 'cube-outline', look: 'cold' },
  announcement: { icon: 'megaphone-outline', look: 'accent' },
  deadline: { icon: 'calendar-outline', look: 'caution' },
  balance: { icon: 'wallet-outline', look: 'highlight' },
};

const byTone: Partial<Record<NotificationTone, Tone>> = { good: 'good', urgent: 'bad' };

export function NewsIcon({
  type,
  tone = 'plain',
}: {
  type: NotificationType;
  tone?: NotificationTone;
}): ReactElement {
  const { fill, text } = tones[byTone[tone] ?? byType[type].look];
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-full ${fill}`}>
      <Icon name={byType[type].icon} tone={text} />
    </View>
  );
}
