import { getService, operatorLogOut } from '@hometown-tax/contract';
import { LogOut, Menu as MenuIcon } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Link, useLocation } from 'react-router';
import { call, useReply } from '@/api';
import { useLanguage } from '@/i18n';
import { menuGroups } from './area';
import { bandButton, Brand, LanguageSwitch } from './Brand';
import { pages } from './pages';
import { forgetSession } from './SignIn';
import { useShellTexts } from './texts';

const bringIntoView = (link: HTMLElement | null): void => void link?.scrollIntoView({ block: 'nearest' });

function Menu({ isDemo, onChoose }: { isDemo: boolean; onChoose: () => void }): ReactElement {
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
    <nav
      aria-label={t('menu')}
      className="grid grow grid-cols-2 content-start gap-2 overflow-auto px-3 py-1 md:grid-cols-4 lg:grid-cols-1"
    >
      {Object.entries(menuGroups).map(([group, title]) => (
        <div key={group}>
          <p className="px-2.5 py-1 text-xs text-line/70">{title[language]}</p>
          {entries
            .filter((entry) => entry.group === group)
            .map(({ path, label, icon: Icon }) => (
              <Link
                key={path}
                to={`/${path}`}
                ref={path === current?.path ? bringIntoView : undefined}
                onClick={onChoose}
                aria-current={path === current?.path ? 'page' : undefined}
                className="group flex items-center gap-2 rounded-pill py-1.5 pr-2 leading-tight lg:py-0 hover:bg-ink aria-[current]:bg-ink aria-[current]:font-bold"
              >
                <span className="grid size-7 shrink-0 place-items-center rounded-full group-aria-[current]:bg-highlight group-aria-[current]:text-ink">
                  <Icon size={16} />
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
  // Only a narrow window folds the menu away.
  const [isOpen, setIsOpen] = useState(false);
  // This browser forgets the session even when the server cannot be told.
  const signOut = (): Promise<void> => call(operatorLogOut, {}).then(forgetSession, forgetSession);

  return (
    <aside className="flex shrink-0 flex-col bg-band text-page [color-scheme:dark] lg:sticky lg:top-0 lg:h-screen lg:w-60 [&_*]:outline-highlight">
      <div className="flex items-center gap-2 p-3">
        <Brand />
        {isDemo && (
          <span className="whitespace-nowrap rounded-full bg-highlight px-2 text-xs font-bold leading-5 text-ink">
            {t('demo')}
          </span>
        )}
        <button
          aria-label={t('menu')}
          aria-expanded={isOpen}
          className="ml-auto grid size-11 shrink-0 place-items-center rounded-full hover:bg-ink lg:hidden"
          onClick={() => setIsOpen(!isOpen)}
        >
          <MenuIcon />
        </button>
      </div>
      <div className={isOpen ? 'contents' : 'hidden lg:contents'}>
        <Menu isDemo={isDemo} onChoose={() => setIsOpen(false)} />
        <div className="flex flex-wrap justify-between border-t border-muted/50 px-3 py-2">
          <p className="w-full truncate px-2.5 pt-1 text-xs text-line/70">{email}</p>
          <LanguageSwitch />
          <button className={bandButton} onClick={signOut}>
            <LogOut size={14} />
            {t('signOut')}
          </button>
        </div>
      </div>
    </aside>
  );
}
