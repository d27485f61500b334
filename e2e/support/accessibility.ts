import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

async function graveIssuesOn(page: Page) {
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ resultTypes: ["violations"] })');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

/** axe finds no serious or critical issue. It looks again for a while, since a fade has little contrast. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  await expect.poll(() => graveIssuesOn(page)).toEqual([]);
}
