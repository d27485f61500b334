import { getService, operatorLogOut } from '@hometown-tax/contract';
import { LogOut } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { call, useReply } from '@/api';
import { useLanguage } from '@/i18n';
import { menuGroups } from './area';
import { bandButton, Brand, LanguageSwitch } from './Brand';
import { pages } from './pages';
import { forgetSession } from './SignIn';
import { useShellTexts } from './texts';

function Menu({ isDemo }: { isDemo: boolean }): ReactElement {
  const t = useShellTexts();
  const language = useLanguage();
  const { pathname } = useLocation();
  const entries = pages.flatMap(({ path, menu }) =>
    menu && (isDemo || !menu.demoOnly) ? [{ path, ...menu }] : [],
  );
  // `gifts/import` is below `gifts`, so the longest path that fits is the current one.
  const [current] = entries
    .filter(({ path }) => `${pathname}/`.startsWith(`/${path}/`))
    .sort((a, b) => b.path.length - a.path.length);

  return (
    <nav aria-label={t('menu')} className="flex grow gap-2 overflow-auto px-3 py-1 md:flex-col">
      {Object.entries(menuGroups).map(([group, title]) => (
        <div key={group} className="flex shrink-0 md:block">
          <p className="hidden px-2.5 py-1 text-xs text-line/70 md:block">{title[language]}</p>
          {entries
            .filter((entry) => entry.group === group)
            .map(({ path, label, icon: Icon }) => (
              <Link
                key={path}
                to={`/${path}`}
                aria-current={path === current?.path ? 'page' : undefined}
                className="group flex items-center gap-2 whitespace-nowrap rounded-pill p-0.5 pr-4 hover:bg-ink aria-[current]:bg-ink aria-[current]:font-bold"
              >
                <span className="grid size-8 place-items-center rounded-full group-aria-[current]:bg-highlight group-aria-[current]:text-ink">
                  <Icon size={17} />
                </span>
                {label[language]}
              </Link>
            ))}
        </div>
      ))}
    </nav>
  );
}

export function Sidebar({ email }: { email: string }): ReactElement {
  const t = useShellTexts();
  const isDemo = useReply(getService, {}).data?.mode === 'demo';
  // This browser forgets the session even when the server cannot be told.
  const signOut = (): Promise<void> => call(operatorLogOut, {}).then(forgetSession, forgetSession);

  return (
    <aside className="flex shrink-0 flex-col bg-band text-page [color-scheme:dark] md:sticky md:top-0 md:h-screen md:w-60 [&_*]:outline-highlight">
      <div className="flex items-center justify-between p-4">
        <Brand />
        {isDemo && (
          <span className="rounded-full bg-highlight px-2 text-xs font-bold leading-5 text-ink">
            {t('demo')}
          </span>
        )}
      </div>
      <Menu isDemo={isDemo} />
      <div className="flex flex-wrap justify-between border-t border-muted/50 px-3 py-2">
        <p className="w-full truncate px-2.5 pt-1 text-xs text-line/70">{email}</p>
        <LanguageSwitch />
        <button className={bandButton} onClick={signOut}>
          <LogOut size={14} />
          {t('signOut')}
        </button>
      </div>
    </aside>
  );
}
