import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from '../../scripts/bootstrap.js';
import { expect, expectAccessible, smallPhone, test } from '../support';
import { fillScreens, guestPaths } from './helpers';

function stackRoutes() {
  const folder = join(root, 'mobile/routes/areas');
  return readdirSync(folder)
    .flatMap((file) => [...readFileSync(join(folder, file), 'utf8').matchAll(/([A-Z]\w+): {\s+component/g)])
    .map(([, name]) => name);
}

/** Blank forms and fixed text, which a failing server does not keep from showing. */
const NEED_NO_DATA = [
  'AddressEditor',
  'OutsideDonationEditor',
  'ParcelProblem',
  'PasswordChange',
  'YourData',
];

const retryOn = (page) => page.getByRole('button', { name: '再試行' });
const loadingOn = (page) => page.getByRole('progressbar', { name: '読み込み中' });
const isApi = ({ pathname }: URL) => !pathname.startsWith('/app/');

async function doubleTextSize(page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

const centredTextPastTheEdge = (page) =>
  page
    .locator('.text-center:visible')
    .evaluateAll((lines) =>
      lines.filter((line) => line.getBoundingClientRect().right > innerWidth).map((line) => line.textContent),
    );

test.use({ ownServer: {} });

test('every screen opens from its link, passes axe, and recovers from a server error', async ({
  openApp,
  donor,
  operator,
}) => {
  test.setTimeout(480_000);
  const donorPaths = await fillScreens(donor, operator);
  expect(stackRoutes()).toContain('GiftDetail');
  expect(Object.keys({ ...guestPaths, ...donorPaths })).toEqual(expect.arrayContaining(stackRoutes()));

  for (const [paths, who] of [[guestPaths], [donorPaths, donor]]) {
    const page = await openApp({ donor: who, language: 'ja', viewport: smallPhone });
    for (const [name, path] of Object.entries(paths)) {
      await test.step(name, async () => {
        await page.goto(`/app/${path}`);
        await expect(page.getByRole('heading', { level: 1 })).toHaveCount(1);
        await expect(loadingOn(page)).toHaveCount(0);
        await expect(retryOn(page)).toHaveCount(0);
        await expectAccessible(page);
      });
    }
    await page.close();
  }

  const page = await openApp({ donor, language: 'ja', viewport: smallPhone, serviceWorkers: 'block' });
  await doubleTextSize(page);
  let failing = true;
  await page.route(isApi, (route) => (failing ? route.fulfill({ status: 500 }) : route.continue()));
  for (const [name, path] of Object.entries(donorPaths).filter(([name]) => !NEED_NO_DATA.includes(name))) {
    await test.step(`${name} after a server error, at 200% text`, async () => {
      failing = true;
      await page.goto(`/app/${path}`);
      await expect(retryOn(page)).toBeVisible();
      expect(await centredTextPastTheEdge(page)).toEqual([]);
      failing = false;
      // A screen that also asks again by itself may have recovered already, with no button left to press.
      await expect(async () => {
        if (await retryOn(page).isVisible()) await retryOn(page).click({ timeout: 5_000 });
        await expect(retryOn(page).or(loadingOn(page))).toHaveCount(0, { timeout: 5_000 });
      }).toPass({ timeout: 40_000 });
    });
  }
});
