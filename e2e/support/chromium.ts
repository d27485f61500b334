import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';
import { npmSucceeds } from '../../scripts/bootstrap.js';

const programNames = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function chromiumPath() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = programNames.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  return process.env.CHROMIUM_PATH || onPath || chromium.executablePath();
}

export function ensureChromium() {
  if (existsSync(chromiumPath())) return;
  if (process.env.CHROMIUM_PATH) throw new Error(`CHROMIUM_PATH names no file: ${process.env.CHROMIUM_PATH}`);
  if (!npmSucceeds(['exec', '--no', '--', 'playwright', 'install', '--no-shell', 'chromium'])) {
    throw new Error('Chromium could not be installed. Put it on PATH, or set CHROMIUM_PATH.');
  }
}

/** Launch options for a browser that accepts this one key beside the usual authorities, and still refuses any other. */
export const trusting = (publicKeyHash: string) => ({
  executablePath: chromiumPath(),
  args: [`--ignore-certificate-errors-spki-list=${publicKeyHash}`, '--disable-quic'],
});

export const launchTrusting = (publicKeyHash: string) => chromium.launch(trusting(publicKeyHash));
