import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { CardPageProps } from './cardPageProps';

const secureOrigins = ['https://*'];

export function CardPageView({ url, title, onArrive }: CardPageProps): ReactElement {
  return (
    <WebView
      incognito
      startInLoadingState
      accessibilityLabel={title}
      source={{ uri: url }}
      originWhitelist={secureOrigins}
      onNavigationStateChange={(page) => onArrive(page.url)}
    />
  );
}
