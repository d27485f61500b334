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

test.use({ ownServer: {} });

test('every screen opens from its link, has a heading and passes axe', async ({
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
        await expect(page.getByRole('progressbar', { name: '読み込み中' })).toHaveCount(0);
        await expect(page.getByRole('button', { name: '再試行' })).toHaveCount(0);
        await expectAccessible(page);
      });
    }
  }
});
