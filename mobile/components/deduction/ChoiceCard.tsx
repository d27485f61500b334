import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, RadioCard, Text } from '@/components/common';

interface ChoiceCardProps {
  title: string;
  detail?: string;
  badge?: string;
  chosen: boolean;
  disabled?: boolean;
  onChoose: () => void;
}

/** One of a radio group, with room for a sentence. */
export function ChoiceCard({
  title,
  detail,
  badge,
  chosen,
  disabled,
  onChoose,
}: ChoiceCardProps): ReactElement {
  return (
    <RadioCard selected={chosen} disabled={disabled} onPress={onChoose}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text bold className="shrink">
          {title}
        </Text>
        {badge ? <Badge label={badge} tone="good" /> : null}
      </View>
      {detail ? (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      ) : null}
    </RadioCard>
  );
}
