import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';

export interface FieldFrameProps {
  label: string;
  /** The label is only read out, as for a search box. */
  hideLabel?: boolean;
  optional?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  return message ? (
    <Text variant="small" tone="bad-text" role="alert" className="px-1">
      {message}
    </Text>
  ) : null;
}

/** The label above, the pill, and the error or hint beneath. */
export function FieldFrame({
  label,
  hideLabel,
  optional,
  icon,
  hint,
  error,
  focused,
  children,
}: FieldFrameProps & { focused?: boolean; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const border = error ? 'border-bad' : focused ? 'border-body' : 'border-field';
  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <View aria-hidden className="flex-row flex-wrap items-center gap-x-2 px-1">
          <Text variant="small" bold className="shrink">
            {label}
          </Text>
          {optional && (
            <Text variant="caption" tone="muted">
              {t('optional')}
            </Text>
          )}
        </View>
      )}
      <View
        className={`min-h-[52px] flex-row items-center gap-2 rounded-pill border bg-field px-4 ${border}`}
      >
        {icon && <Icon name={icon} tone="muted" />}
        {children}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="muted" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
