import { logIn } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FormScreen, Text, useSchemaForm } from '@/components/common';
import { useAppNavigation } from '@/routes/navigation';
import { signIn } from '@/store/auth';
import { useAppDispatch } from '@/store/hooks';
import { EmailField, PasswordField, Welcome } from './AuthFields';
import { useReturnAfterSignIn } from './useReturnAfterSignIn';

export function SignIn(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const form = useSchemaForm(logIn.body, { email: '', password: '' });
  useReturnAfterSignIn();
  return (
    <FormScreen
      title={t('common:signIn')}
      form={form}
      guard={false}
      submitLabel={t('common:signIn')}
      onSubmit={(typed) => dispatch(signIn(typed))}
      below={
        <View className="-mt-2 gap-3">
          <Button
            variant="link"
            label={t('signIn.forgot')}
            onPress={() => navigation.navigate('ForgotPassword')}
          />
          <View className="gap-2 border-t border-line pt-5">
            <Text variant="small" tone="muted" className="text-center">
              {t('signIn.newHere')}
            </Text>
            <Button
              variant="outline"
              label={t('common:signUp')}
              onPress={() => navigation.navigate('SignUp')}
            />
          </View>
        </View>
      }
    >
      <Welcome drawing="town" heading={t('signIn.heading')} lead={t('signIn.lead')} />
      <EmailField />
      <PasswordField name="password" label={t('password')} />
    </FormScreen>
  );
}
