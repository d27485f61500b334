import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common';
import { apiOrigin } from '@/config/apiOrigin';
import { Routes } from '@/routes/Routes';
import { createStore } from '@/store';
import { CrashBoundary } from './CrashBoundary';
import { Providers } from './Providers';
import { useStartUp } from './useStartUp';

function Started(): ReactElement | null {
  const { t } = useTranslation();
  if (!useStartUp()) return null;
  return apiOrigin ? <Routes /> : <EmptyState drawing="trouble" message={t('errors.insecure')} />;
}

export function App(): ReactElement {
  const [store] = useState(createStore);
  return (
    <Providers store={store}>
      <StatusBar style="dark" />
      <CrashBoundary>
        <Started />
      </CrashBoundary>
    </Providers>
  );
}
