import type { ColorName } from '@theme/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text, type IconName } from '@/components/common';
import { useAppNavigation } from '@/routes/navigation';

interface ShortcutProps {
  route: 'Ranking' | 'Municipalities';
  label: string;
  icon: IconName;
  tone: ColorName;
  look: string;
}

function Shortcut({ route, label, icon, tone, look }: ShortcutProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="link"
      onPress={() => navigation.navigate(route)}
      className={`min-h-12 grow flex-row items-center justify-center gap-2 rounded-tile border px-2 active:opacity-70 ${look}`}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="small" bold className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

/** The other two ways into the catalogue. */
export function Shortcuts(): ReactElement {
  const { t } = useTranslation('catalogue');
  return (
    <View className="flex-row flex-wrap gap-3 pb-2">
      <Shortcut
        route="Ranking"
        label={t('ranking.title')}
        icon="trophy"
        tone="caution"
        look="border-caution bg-highlight-soft"
      />
      <Shortcut
        route="Municipalities"
        label={t('municipalities.shortcut')}
        icon="location"
        tone="accent"
        look="border-accent bg-accent-soft"
      />
    </View>
  );
}
