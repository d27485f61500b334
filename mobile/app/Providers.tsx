import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from '@/components/common/dialogs/ConfirmProvider';
import { Toasts } from '@/components/common/feedback/Toasts';
import type { AppStore } from '@/store';

export function Providers({ store, children }: { store: AppStore; children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <Provider store={store}>
          <ConfirmProvider>{children}</ConfirmProvider>
          <Toasts />
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
