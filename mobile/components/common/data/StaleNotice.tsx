import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '@/services/apiError';
import { Banner } from '../feedback/Banner';

/** A fetch failed while the screen has something else to show. Being offline has its own banner. */
export function StaleNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  const { code, message } = toApiError(error);
  if (code === 'offline') return null;
  return <Banner tone="caution" message={message} action={{ label: t('retry'), onPress: onRetry }} />;
}
