import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  const { fill, text } = tones[tone];
  return (
    <View className={`max-w-full flex-row items-center gap-1 self-start rounded-pill px-2.5 py-0.5 ${fill}`}>
      {icon && <Icon name={icon} size={13} tone={text} />}
      <Text variant="caption" bold tone={text} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export const badgeCount = (count: number): string => (count > 99 ? '99+' : String(count));

interface CountBadgeProps {
  count: number;
  /** White, for an accent ground. */
  inverse?: boolean;
  className?: string;
}

export function CountBadge({ count, inverse, className = '' }: CountBadgeProps): ReactElement {
  return (
    <View
      className={`min-h-[18px] min-w-[18px] items-center justify-center rounded-full px-1 ${inverse ? 'bg-page' : 'bg-accent'} ${className}`}
    >
      <Text variant="tab" bold tone={inverse ? 'accent' : 'page'}>
        {badgeCount(count)}
      </Text>
    </View>
  );
}
