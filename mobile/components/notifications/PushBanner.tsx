import { shadows } from '@theme/tokens';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '@/components/common';
import type { ArrivedPush } from '@/services/push/PushService';
import { useAppDispatch } from '@/store/hooks';
import { bannerMeasured } from '@/store/notifications/bannerSlice';
import { NewsIcon } from './NewsIcon';

interface PushBannerProps {
  push: ArrivedPush;
  onOpen: () => void;
  onClose: () => void;
}

const overTheHeader = {
  position: 'absolute',
  left: 12,
  right: 12,
  maxWidth: 616,
  marginHorizontal: 'auto',
} as const;
const shadow = { boxShadow: shadows.floating };

export function PushBanner({ push, onOpen, onClose }: PushBannerProps): ReactElement {
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + 8;
  const dispatch = useAppDispatch();
  useEffect(() => () => void dispatch(bannerMeasured(0)), [dispatch]);
  return (
    <Animated.View entering={FadeInUp.duration(200)} style={[overTheHeader, { top }]}>
      <View
        role="alert"
        testID="push-banner"
        className="flex-row items-center rounded-sheet border border-line bg-page pr-1"
        style={shadow}
        onLayout={({ nativeEvent }) => dispatch(bannerMeasured(nativeEvent.layout.height))}
      >
        <Pressable
          role="button"
          onPress={onOpen}
          className="flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-60"
        >
          <NewsIcon type={push.target.type} />
          <View className="flex-1">
            <Text bold numberOfLines={2}>
              {push.title}
            </Text>
            <Text variant="small" tone="muted" numberOfLines={4}>
              {push.body}
            </Text>
          </View>
        </Pressable>
        <IconButton bare icon="close" tone="muted" label={t('close')} onPress={onClose} />
      </View>
    </Animated.View>
  );
}
