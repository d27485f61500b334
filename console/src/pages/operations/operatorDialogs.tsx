import { addOperator, changeOperatorPassword } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useAction } from '@/api';
import { FormDialog, TextField, toast, useSchemaForm } from '@/parts';
import { useTexts } from './texts';

export function AddOperatorDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTexts();
  const add = useAction(addOperator);
  const form = useSchemaForm(addOperator.body, { email: '', password: '' });
  return (
    <FormDialog
      title={t('addOperator')}
      submitLabel={t('add')}
      form={form}
      onClose={onClose}
      onSubmit={async (body) => {
        const { email } = await add({ body });
        toast(t('operatorAdded', { email }));
      }}
    >
      <TextField name="email" label={t('email')} inputMode="email" />
      <TextField
        name="password"
        label={t('firstPassword')}
        hint={t('firstPasswordHint')}
        type="password"
        autoComplete="new-password"
      />
    </FormDialog>
  );
}

export function ChangePasswordDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTexts();
  const change = useAction(changeOperatorPassword);
  const form = useSchemaForm(changeOperatorPassword.body, { currentPassword: '', newPassword: '' });
  return (
    <FormDialog
      title={t('changePassword')}
      form={form}
      onClose={onClose}
      onSubmit={async (body) => {
        await change({ body });
        toast(t('passwordChanged'));
      }}
    >
      <TextField
        name="currentPassword"
        label={t('currentPassword')}
        type="password"
        autoComplete="current-password"
      />
      <TextField
        name="newPassword"
        label={t('newPassword')}
        hint={t('newPasswordHint')}
        type="password"
        autoComplete="new-password"
      />
    </FormDialog>
  );
}
