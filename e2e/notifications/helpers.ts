import { registerDevice } from '@hometown-tax/contract';
import type { Page } from '@playwright/test';
import { expect } from '../support';

/** Waits until the server queues pushes for this page. It looks back, since that may have happened already. */
export const listening = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name)))
    .toContainEqual(expect.stringContaining(registerDevice.path));

/** Toasts and push banners leave after some seconds, which a slow machine can spend between two steps. */
export const holdOverlays = (page: Page) =>
  page.evaluate(() => {
    const start = window.setTimeout;
    const held = (task, delay, ...rest) => start(task, delay >= 3_000 ? 600_000 : delay, ...rest);
    Object.assign(window, { setTimeout: held });
  });
