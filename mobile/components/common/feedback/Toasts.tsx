import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

function Message({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  if (!isVisible) return null;
  return (
    <View role="status" className="mx-16 flex-row items-center gap-2 rounded-pill bg-band px-4 py-3">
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
  return <Toast config={config} type="good" topOffset={useSafeAreaInsets().top + 8} />;
}
