import type { ColorName } from '@theme/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, type IconName } from '@/components/common';

interface StatementProps {
  icon: IconName;
  tone?: ColorName;
  title: string;
  detail: string;
}

/** One thing that is true of a donor's data. */
export function Statement({ icon, tone, title, detail }: StatementProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={22} tone={tone} />
      <View className="flex-1">
        <Text bold>{title}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}
