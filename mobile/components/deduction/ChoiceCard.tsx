import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Badge, Icon, Text } from '@/components/common';

interface ChoiceCardProps {
  title: string;
  detail?: string;
  badge?: string;
  chosen: boolean;
  disabled?: boolean;
  onChoose: () => void;
}

/** One of a radio group, with room for a sentence. */
export function ChoiceCard({ title, detail, badge, chosen, disabled, onChoose }: ChoiceCardProps): ReactElement {
  const look = chosen ? 'border-accent bg-accent-soft' : `border-line ${disabled ? 'opacity-50' : ''}`;
  return (
    <Pressable role="radio" aria-checked={chosen} disabled={disabled} onPress={onChoose} className={`flex-row gap-3 rounded-card border p-3 active:opacity-70 ${look}`}>
      <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} size={22} tone={chosen ? 'accent' : 'muted'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text bold className="shrink">{title}</Text>
          {badge ? <Badge label={badge} tone="good" /> : null}
        </View>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
