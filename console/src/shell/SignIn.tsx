import { operatorLogIn } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { call, queryClient, setSession } from '@/api';
import { Dialog, Form, TextField, useCommonTexts, useSchemaForm } from '@/parts';
import { Brand, LanguageSwitch } from './Brand';
import { useShellTexts } from './texts';

export function forgetSession(): void {
  setSession(null);
  queryClient.clear();
}

function SignInForm({ email = '', onCancel }: { email?: string; onCancel?: () => void }): ReactElement {
  const t = useShellTexts();
  const form = useSchemaForm(operatorLogIn.body, { email, password: '' });
  return (
    <Form
      form={form}
      buttons="wide"
      submitLabel={t('signIn')}
      onCancel={onCancel}
      onSubmit={async (body) => {
        setSession(await call(operatorLogIn, { body }));
        void queryClient.invalidateQueries();
      }}
    >
      <TextField name="email" label={t('email')} inputMode="email" autoComplete="username" />
      <TextField name="password" label={t('password')} type="password" autoComplete="current-password" />
    </Form>
  );
}

export function SignInPage(): ReactElement {
  const t = useShellTexts();
  const common = useCommonTexts();
  return (
    <main className="grid min-h-screen place-items-center bg-band p-5">
      <title>{`${t('signIn')} | ${common('console')}`}</title>
      <div className="w-full max-w-md space-y-5">
        <div className="flex items-center justify-between px-2 text-page [&_*]:outline-highlight">
          <Brand />
          <LanguageSwitch />
        </div>
        <div className="space-y-5 rounded-sheet bg-page p-8">
          <h1 className="text-2xl font-bold text-ink">{t('signIn')}</h1>
          <SignInForm />
          <p className="border-t border-line pt-4 text-xs leading-relaxed text-muted">
            {t('forgotten')}
            <code className="mt-1 block">hometown-tax reset-operator &lt;{t('email')}&gt;</code>
          </p>
        </div>
      </div>
    </main>
  );
}

export function SignInAgain({ email }: { email: string }): ReactElement {
  const t = useShellTexts();
  return (
    // A stray Escape must not sign out, since that drops what was typed.
    <Dialog title={t('expired')} onClose={() => undefined}>
      <p className="text-muted">{t('expiredDetail')}</p>
      <SignInForm email={email} onCancel={forgetSession} />
    </Dialog>
  );
}
