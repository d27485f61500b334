import type { Donor, Operator } from './api';
import type { Site, Visit } from './site';

export const phone = { width: 390, height: 844 };
export const smallPhone = { width: 320, height: 568 };
export const desk = { width: 1280, height: 800 };

export type AppVisit = Visit & { donor?: Pick<Donor, 'session'> };
export type ConsoleVisit = Visit & { operator?: Pick<Operator, 'session'> | null };

const credentialsOf = ({ user, accessToken, refreshToken }: Donor['session']) =>
  JSON.stringify({ donorId: user.id, accessToken, refreshToken });

export const visitApp = (site: Site, { donor, ...visit }: AppVisit) =>
  site.open('/app/', donor ? { 'localStorage/session': credentialsOf(donor.session) } : {}, {
    viewport: phone,
    ...visit,
  });

export async function visitConsole(site: Site, { operator, ...visit }: ConsoleVisit) {
  const stored = operator ? { 'sessionStorage/console.session': JSON.stringify(operator.session) } : {};
  const page = await site.open('/console/', stored, { viewport: desk, ...visit });
  // The first page takes the focus as it appears, which would swallow a key pressed before.
  await page.getByRole('heading', { level: 1 }).waitFor();
  return page;
}
