import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../content/Text';
import { IconButton } from '../controls/Button';

interface HeaderProps {
  title: string;
  canGoBack: boolean;
  action?: ReactNode;
}

export function Header({ title, canGoBack, action }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <View className="w-11">
        {canGoBack && (
          <IconButton icon="chevron-back" label={t('back')} onPress={() => navigation.goBack()} />
        )}
      </View>
      <Text variant="header" role="heading" numberOfLines={2} className="flex-1 text-center">
        {title}
      </Text>
      <View className="min-w-11 flex-row justify-end">{action}</View>
    </View>
  );
}
