import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../content/Text';

interface SectionProps {
  title: string;
  /** Beside the title, such as a link to the whole list. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" role="heading" aria-level={2} className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
