import { municipalityLabel, type Municipality } from '@hometown-tax/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GiftPicture } from '@/components/catalogue/GiftPicture';
import { Text } from '@/components/common';
import { useFormat } from '@/i18n';

interface GiftLineProps {
  title: string;
  image: string | null | undefined;
  municipality: Municipality;
  /** Beneath the title. */
  children?: ReactNode;
}

export function GiftLine({ title, image, municipality, children }: GiftLineProps): ReactElement {
  const { language } = useFormat();
  return (
    <View className="flex-row items-start gap-3">
      <GiftPicture path={image} size={72} />
      <View className="flex-1 gap-0.5">
        <Text variant="caption" tone="muted">
          {municipalityLabel(municipality, language)}
        </Text>
        <Text variant="small" bold numberOfLines={3}>
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}
