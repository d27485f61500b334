import { requestPasswordReset } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, OutcomeDialog, useSchemaForm } from '@/components/common';
import type { ScreenProps } from '@/routes/navigation';
import { resetRequest } from '@/store/auth';
import { EmailField, Welcome } from './AuthFields';

export function ForgotPassword({ navigation }: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(requestPasswordReset.body, { email: '' });
  const [request, { isSuccess, originalArgs, reset }] = resetRequest.useMutation();
  const close = (): void => {
    reset();
    navigation.goBack();
  };
  return (
    <FormScreen
      title={t('forgot.title')}
      form={form}
      guard={false}
      submitLabel={t('forgot.submit')}
      onSubmit={(body) => request({ body }).unwrap()}
    >
      <Welcome lead={t('forgot.lead')} />
      <EmailField submits />
      <OutcomeDialog
        visible={isSuccess}
        message={t('forgot.sent', { email: originalArgs?.body.email })}
        onClose={close}
      />
    </FormScreen>
  );
}
