import { register } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField, useSchemaForm } from '@/components/common';
import { showToast } from '@/services/toast';
import { signUp } from '@/store/auth';
import { useAppDispatch } from '@/store/hooks';
import { useSignedIn } from '@/store/session';
import { EmailField, PasswordField, Welcome } from './AuthFields';
import { useReturnAfterSignIn } from './useReturnAfterSignIn';

export function SignUp(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const signedIn = useSignedIn();
  const form = useSchemaForm(register.body, { displayName: '', email: '', password: '' });
  useReturnAfterSignIn();
  return (
    <FormScreen
      title={t('common:signUp')}
      form={form}
      guard={!signedIn}
      submitLabel={t('signUp.submit')}
      onSubmit={async (typed) => {
        await dispatch(signUp(typed));
        showToast(t('signUp.welcome'));
      }}
    >
      <Welcome drawing="gift" heading={t('signUp.heading')} lead={t('signUp.lead')} />
      <TextField
        name="displayName"
        label={t('signUp.displayName')}
        hint={t('signUp.displayNameHint')}
        icon="person-outline"
        autoComplete="nickname"
      />
      <EmailField />
      <PasswordField isNew name="password" label={t('password')} />
    </FormScreen>
  );
}
