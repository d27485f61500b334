import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { root } from '../../scripts/bootstrap.js';
import { desk, expect, expectAccessible, smallPhone } from '../support';
import { dialogsOf, expectLoaded, pathsOf, test } from './helpers';

function routes() {
  const folder = join(root, 'console/src/pages');
  return readdirSync(folder)
    .flatMap((area) => [...readFileSync(join(folder, area, 'index.ts'), 'utf8').matchAll(/path: '(.+?)'/g)])
    .map(([, path]) => path);
}

async function expectUsable(page) {
  await expectAccessible(page);
  await page.setViewportSize(smallPhone);
  await expect.poll(() => page.evaluate('document.documentElement.scrollWidth')).toBe(smallPhone.width);
  await page.setViewportSize(desk);
}

test.use({ ownServer: { DEMO_CATALOGUE: 'off' } });

test('every page and dialog passes axe and fits a narrow window, and dialogs work by keyboard', async ({
  filled,
  openConsole,
}) => {
  test.setTimeout(480_000);
  const [paths, dialogs] = [pathsOf(filled), dialogsOf(filled)];
  expect(routes()).toContain('gifts/:id');
  expect(Object.keys(paths)).toEqual(expect.arrayContaining(routes()));

  const page = await openConsole({ language: 'ja' });
  for (const [route, path] of Object.entries(paths)) {
    await test.step(route, async () => {
      const { first, buttons = [] } = dialogs[route] ?? {};
      await page.goto(`/console/${path}`);
      await expectLoaded(page);
      await first?.(page);
      for (const name of buttons) {
        const opener = page.getByRole('button', { name, exact: true }).first();
        await opener.press('Enter');
        await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
        await expectUsable(page);
        await page.keyboard.press('Escape');
        await expect(opener).toBeFocused();
      }
      await expect(page.getByRole('alert')).toHaveCount(0);
      await expectUsable(page);
    });
  }
});
