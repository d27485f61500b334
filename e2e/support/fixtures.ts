import { test as base, expect, type Page } from '@playwright/test';
import { clientOf, signInOperator, signUpDonor, type Client, type Donor, type Operator } from './api';
import type { Server, Settings } from './server';
import { startSite, type Site } from './site';
import { visitApp, visitConsole, type AppVisit, type ConsoleVisit } from './visits';

interface Fixtures {
  /** Set it, with `test.use`, to give each test a new server: for moving the clock or restarting. */
  ownServer: Settings | undefined;
  site: Site;
  server: Server;
  guest: Client;
  /** A new donor with no address and no donations. */
  donor: Donor;
  newDonor: (who?: Parameters<typeof signUpDonor>[1]) => Promise<Donor>;
  operator: Operator;
  /** As a guest, unless given a donor. */
  openApp: (visit?: AppVisit) => Promise<Page>;
  /** Signed in, unless given `operator: null`. */
  openConsole: (visit?: ConsoleVisit) => Promise<Page>;
}

const START_TIMEOUT_MS = 240_000;

export const test = base.extend<Fixtures, { sharedSite: () => Promise<Site> }>({
  ownServer: [undefined, { option: true }],

  sharedSite: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      let started: Promise<Site> | undefined;
      await provide(() => (started ??= startSite()));
      await (await started)?.dispose();
    },
    { scope: 'worker' },
  ],

  site: [
    async ({ ownServer, sharedSite }, provide) => {
      const site = await (ownServer ? startSite(ownServer) : sharedSite());
      await provide(site);
      await (ownServer ? site.dispose() : site.closePages());
      expect(site.faults.splice(0), 'no page error, and no request to another origin').toEqual([]);
    },
    { timeout: START_TIMEOUT_MS },
  ],

  server: ({ site }, provide) => provide(site.server),
  guest: ({ server }, provide) => provide(clientOf(server)),
  newDonor: ({ server }, provide) => provide((who) => signUpDonor(server, who)),
  donor: async ({ newDonor }, provide) => provide(await newDonor()),
  operator: async ({ server }, provide) => provide(await signInOperator(server)),
  openApp: ({ site }, provide) => provide((visit = {}) => visitApp(site, visit)),
  openConsole: ({ site, operator }, provide) =>
    provide((visit) => visitConsole(site, { operator, ...visit })),
});
