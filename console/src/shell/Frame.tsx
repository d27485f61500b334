import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { Outlet, ScrollRestoration, useLocation } from 'react-router';
import { useSession, type Session } from '@/api';
import { Toasts } from '@/parts';
import { Sidebar } from './Sidebar';
import { SignInAgain, SignInPage } from './SignIn';
import { useShellTexts } from './texts';

function Desk({ session: { operator, expired } }: { session: Session }): ReactElement {
  const t = useShellTexts();
  const content = useRef<HTMLElement>(null);
  const { pathname } = useLocation();
  // The keyboard goes on from the top of a new page, not from the menu.
  useLayoutEffect(() => content.current?.focus({ preventScroll: true }), [pathname]);

  return (
    <div className="min-h-screen lg:flex">
      <button
        className="fixed left-3 top-3 z-20 -translate-y-20 rounded-pill bg-highlight px-5 py-3 font-bold focus:translate-y-0"
        onClick={() => content.current?.focus()}
      >
        {t('skip')}
      </button>
      <Sidebar email={operator.email} />
      <main ref={content} tabIndex={-1} className="min-w-0 grow p-5 !outline-none md:p-8">
        <Outlet />
      </main>
      <Toasts />
      <ScrollRestoration />
      {expired && <SignInAgain email={operator.email} />}
    </div>
  );
}

export function Frame(): ReactElement {
  const session = useSession();
  return session ? <Desk session={session} /> : <SignInPage />;
}
