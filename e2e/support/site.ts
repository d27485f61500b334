import type { Language } from '@hometown-tax/contract';
import type { BrowserContextOptions } from '@playwright/test';
import { launchTrusting } from './chromium';
import { startServer, type Settings } from './server';

export interface Visit extends BrowserContextOptions {
  /** The browser's language, which the app and the console follow. English unless told. */
  language?: Language;
  /** Below `/app/` or `/console/`. */
  path?: string;
}

export type Site = Awaited<ReturnType<typeof startSite>>;

/** A server, and a browser that trusts its certificate. */
export async function startSite(settings?: Settings) {
  const server = await startServer(settings);
  const browser = await launchTrusting(server.publicKeyHash);
  /** Page errors, breaches of the content security policy, and requests to other origins. */
  const faults: string[] = [];

  /** Opens a page in a profile of its own, as on a separate device. */
  async function open(base: string, stored: Record<string, string>, visit: Visit) {
    const { language = 'en', path = '', ...options } = visit;
    const context = await browser.newContext({
      baseURL: server.origin,
      locale: language === 'ja' ? 'ja-JP' : 'en-GB',
      // Far from Japan, so that a date shown in the device's zone fails a test.
      timezoneId: 'America/Los_Angeles',
      ...options,
    });
    context.on('weberror', (fault) => faults.push(fault.error().stack ?? fault.error().message));
    context.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) faults.push(message.text());
    });
    context.on('request', (request) => {
      const { protocol, origin, href } = new URL(request.url());
      if (protocol.startsWith('http') && origin !== server.origin) faults.push(`Request to ${href}`);
    });

    const page = await context.newPage();
    if (Object.keys(stored).length > 0) {
      await page.goto('/health');
      await page.evaluate((entries) => {
        for (const [place, value] of entries) {
          const [storage, key] = place.split('/');
          window[storage][key] = value;
        }
      }, Object.entries(stored));
    }
    await page.goto(base + path.replace(/^\//, ''));
    return page;
  }

  return {
    server,
    faults,
    open,
    closePages: () => Promise.all(browser.contexts().map((context) => context.close())),
    async dispose() {
      await browser.close();
      await server.dispose();
    },
  };
}
