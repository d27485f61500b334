import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toApiError } from '@/services/apiError';
import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { Drawing, type DrawingName } from './Drawing';

interface EmptyStateProps {
  drawing: DrawingName;
  message: string;
  detail?: string;
  /** What to do next. */
  action?: ButtonProps;
}

export function EmptyState({ drawing, message, detail, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-6">
      <Drawing name={drawing} />
      <Text bold className="text-center">
        {message}
      </Text>
      {detail ? (
        <Text variant="small" tone="muted" className="text-center">
          {detail}
        </Text>
      ) : null}
      {action && <Button variant="outline" className="mt-2 min-w-48 max-w-full" {...action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const { status, message } = toApiError(error);
  const retry = { label: t('retry'), icon: 'refresh', onPress: onRetry } as const;
  return (
    <View role="alert" className="grow">
      <EmptyState drawing="trouble" message={message} action={status === 404 ? undefined : retry} />
    </View>
  );
}
