// Takes the README's pictures from the demo. Run with `npm run docs:screenshots`.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { listDonations, listGifts, logIn } from '@hometown-tax/contract';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { root } from '../scripts/bootstrap.js';
import { DEMO_DONOR } from '../server/src/demo/donor/account';
import { clientOf, signInOperator } from './support/api';
import { ensureChromium } from './support/chromium';
import { startSite } from './support/site';
import { visitApp, visitConsole } from './support/visits';

const folder = join(root, 'docs/screenshots');
/** The app holds a request open for pushes, so the network never goes idle. */
const SETTLE_MS = 3000;

async function save(page: Page, name: string) {
  await page.getByRole('button').first().waitFor();
  await page.waitForTimeout(SETTLE_MS);
  await sharp(await page.screenshot())
    .webp({ quality: 80 })
    .toFile(join(folder, `${name}.webp`));
  await page.context().close();
  console.log(`docs/screenshots/${name}.webp`);
}

ensureChromium();
await mkdir(folder, { recursive: true });
const site = await startSite();
try {
  const session = await clientOf(site.server).call(logIn, { body: DEMO_DONOR });
  const donor = clientOf(site.server, session.accessToken);
  const [gift] = (await donor.call(listGifts, { query: { q: 'ホタテ' } })).items;
  const shipped = (await donor.call(listDonations, { query: {} })).items.find(
    ({ state }) => state === 'shipped',
  );
  const screens = {
    home: '',
    search: 'search',
    gift: `gifts/${gift.id}`,
    donation: `donations/${shipped.id}`,
    deliveries: 'deliveries',
    deduction: 'deduction',
  };
  for (const [name, path] of Object.entries(screens)) {
    await save(
      await visitApp(site, { donor: { session }, language: 'ja', path, deviceScaleFactor: 2 }),
      name,
    );
  }
  const operator = await signInOperator(site.server);
  await save(await visitConsole(site, { operator, language: 'ja', path: 'gifts' }), 'console');
} finally {
  await site.dispose();
}
