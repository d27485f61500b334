import { formatRate, type Campaign } from '@hometown-tax/contract';
import { colors } from '@theme/tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { useLargeText } from '@/services/useLargeText';

function Coins(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={64} height={64} viewBox="0 0 72 72">
        <G stroke={colors.band} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={47} cy={26} r={18} fill={colors.page} />
          <Circle cx={30} cy={43} r={24} fill={colors.accent} />
          <Path d="M24 55V31h8a7 7 0 0 1 0 14h-8" stroke={colors.page} strokeWidth={4.5} fill="none" />
          <Path d="M63 52v10M58 57h10M12 6v8M8 10h8" />
        </G>
      </Svg>
    </View>
  );
}

/** The yellow face of a campaign, on Home and atop its own screen. */
export function CampaignFace({
  campaign,
  className = '',
  children,
}: {
  campaign: Campaign;
  className?: string;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('campaigns');
  const format = useFormat();
  const largeText = useLargeText();
  return (
    <View className={`gap-1 rounded-card bg-highlight p-4 ${className}`}>
      <Text variant="small" bold>
        {campaign.title}
      </Text>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="title">{t('rate', { rate: formatRate(campaign.rateBp) })}</Text>
          <Text variant="caption">{t('until', { time: format.dateTime(campaign.endAt) })}</Text>
        </View>
        {!largeText && <Coins />}
      </View>
      {children}
    </View>
  );
}
