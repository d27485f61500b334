import { changePassword, type InputOf } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '@/components/auth/AuthFields';
import { FormScreen, Text, useSchemaForm } from '@/components/common';
import type { ScreenProps } from '@/routes/navigation';
import { showToast } from '@/services/toast';
import { passwordChange } from '@/store/account';
import { useAppDispatch } from '@/store/hooks';

export function PasswordChange({ navigation }: ScreenProps<'PasswordChange'>): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const form = useSchemaForm(changePassword.body, { currentPassword: '', newPassword: '' });

  async function save(body: InputOf<typeof changePassword>['body']): Promise<void> {
    await dispatch(passwordChange.send({ body }));
    showToast(t('password.changed'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('password.title')}
      form={form}
      guard={false}
      submitLabel={t('password.submit')}
      onSubmit={save}
    >
      <Text variant="small" tone="muted">
        {t('password.lead')}
      </Text>
      <PasswordField name="currentPassword" label={t('password.current')} />
      <PasswordField isNew name="newPassword" label={t('password.new')} />
    </FormScreen>
  );
}
