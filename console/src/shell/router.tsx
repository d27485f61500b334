import type { ReactElement } from 'react';
import { createBrowserRouter, Navigate } from 'react-router';
import { ButtonLink, Page } from '@/parts';
import { Frame } from './Frame';
import { pages } from './pages';
import { useShellTexts } from './texts';

function DeadEnd({ reason }: { reason: 'notFound' | 'broken' }): ReactElement {
  const t = useShellTexts();
  return (
    <Page title={t(reason)}>
      <ButtonLink reloadDocument to="/" tone="main">
        {t('toStart')}
      </ButtonLink>
    </Page>
  );
}

const routes = [
  { index: true, element: <Navigate replace to={`/${pages[0]?.path}`} /> },
  ...pages.map(({ path, Component }) => ({ path, Component })),
  { path: '*', element: <DeadEnd reason="notFound" /> },
];

export const router = createBrowserRouter(
  [{ Component: Frame, children: [{ errorElement: <DeadEnd reason="broken" />, children: routes }] }],
  { basename: import.meta.env.BASE_URL },
);
