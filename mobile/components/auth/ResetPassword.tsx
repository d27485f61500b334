import { resetPassword } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, FormScreen, OutcomeDialog, Screen, useSchemaForm } from '@/components/common';
import type { ScreenProps } from '@/routes/navigation';
import { linkToken } from '@/routes/linkToken';
import { setNewPassword } from '@/store/auth';
import { useAppDispatch } from '@/store/hooks';
import { PasswordField, Welcome } from './AuthFields';

const schema = resetPassword.body.omit({ token: true });

export function ResetPassword({ navigation }: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const form = useSchemaForm(schema, { newPassword: '' });
  const [changed, setChanged] = useState(false);
  const token = linkToken();
  const askAgain = { label: t('reset.askAgain'), onPress: () => navigation.replace('ForgotPassword') };

  if (!token) {
    return (
      <Screen title={t('reset.title')}>
        <EmptyState drawing="trouble" message={t('reset.noToken')} action={askAgain} />
      </Screen>
    );
  }
  const goOn = (): void => {
    setChanged(false);
    navigation.replace('SignIn');
  };
  return (
    <FormScreen
      title={t('reset.title')}
      form={form}
      guard={false}
      submitLabel={t('reset.submit')}
      onSubmit={({ newPassword }) =>
        dispatch(setNewPassword({ token, newPassword })).then(() => setChanged(true))
      }
      below={<Button variant="link" {...askAgain} />}
    >
      <Welcome lead={t('reset.lead')} />
      <PasswordField isNew name="newPassword" label={t('reset.password')} />
      <OutcomeDialog
        visible={changed}
        message={t('reset.changed')}
        closeLabel={t('common:signIn')}
        onClose={goOn}
      />
    </FormScreen>
  );
}
