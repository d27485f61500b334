import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useLargeText } from '@/services/useLargeText';
import { useAppSelector } from '@/store/hooks';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

function Message({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  const margin = useLargeText() ? 'mx-3' : 'mx-16';
  if (!isVisible) return null;
  return (
    <View role="status" className={`flex-row items-center gap-2 rounded-pill bg-band px-4 py-3 ${margin}`}>
      <Icon
        name={type === 'bad' ? 'alert-circle' : 'checkmark-circle'}
        tone={type === 'bad' ? 'bad' : 'good'}
      />
      <Text variant="small" tone="page" className="shrink text-center">
        {text1}
      </Text>
    </View>
  );
}

const message = (params: ToastConfigParams<unknown>): ReactElement => <Message {...params} />;
const config: ToastConfig = { good: message, bad: message };

export function Toasts(): ReactElement {
  const banner = useAppSelector((state) => state.banner.height);
  const top = useSafeAreaInsets().top + 8 + (banner && banner + 8);
  return <Toast config={config} type="good" topOffset={top} />;
}
