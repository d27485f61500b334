import { useState, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { ErrorState } from '@/components/common';
import { localError } from '@/services/apiError';
import type { CardPageProps } from './cardPageProps';

// iOS checks frames against this too, and 3-D Secure scripts write frames of their own.
const secureOrigins = ['https://*', 'about:srcdoc'];

export function CardPageView({ url, title, onArrive }: CardPageProps): ReactElement {
  const [failed, setFailed] = useState(false);
  if (failed) return <ErrorState error={localError('offline')} onRetry={() => setFailed(false)} />;
  return (
    <WebView
      incognito
      startInLoadingState
      accessibilityLabel={title}
      source={{ uri: url }}
      originWhitelist={secureOrigins}
      onNavigationStateChange={(page) => onArrive(page.url)}
      onError={() => setFailed(true)}
    />
  );
}
