import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Drawing, Text, TextField, type DrawingName } from '@/components/common';

export function Welcome({
  drawing,
  heading,
  lead,
}: {
  drawing?: DrawingName;
  heading?: string;
  lead: string;
}): ReactElement {
  return (
    <View className="gap-1">
      {drawing && <Drawing name={drawing} />}
      {heading ? (
        <Text variant="heading" className="text-center">
          {heading}
        </Text>
      ) : null}
      <Text variant="small" tone="muted" className="text-center">
        {lead}
      </Text>
    </View>
  );
}

export function EmailField({ submits }: { submits?: boolean }): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <TextField
      name="email"
      label={t('email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      submits={submits}
    />
  );
}

interface PasswordFieldProps {
  name: string;
  label: string;
  /** One that is being chosen, rather than one that is known. */
  isNew?: boolean;
}

export function PasswordField({ name, label, isNew }: PasswordFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <TextField
      name={name}
      label={label}
      icon="lock-closed-outline"
      hint={isNew ? t('passwordHint') : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry
      submits
    />
  );
}
