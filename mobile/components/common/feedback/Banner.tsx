import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { tones, type Tone } from '../content/tones';
import { Button } from '../controls/Button';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

const icons: Partial<Record<Tone, IconName>> = {
  good: 'checkmark-circle',
  bad: 'alert-circle',
  caution: 'warning',
};

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  children,
}: BannerProps): ReactElement {
  const { fill, text } = tones[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      className={`flex-row gap-2.5 rounded-card p-3.5 ${fill}`}
    >
      <Icon name={icon ?? icons[tone] ?? 'information-circle'} tone={text} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="small" bold tone={text}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" tone={title || tone === 'neutral' ? 'body' : text}>
          {message}
        </Text>
        {children}
        {action && <Button compact variant="link" {...action} className="-mb-2.5 self-start" />}
      </View>
    </View>
  );
}
