import type { Locator, Page } from '@playwright/test';
import { expect } from '../support';

const MAX_TABS = 150;

/** Works a page by real key presses alone: a control that Tab cannot reach fails the test. */
export function keyboardOn(page: Page) {
  async function tabTo(target: Locator) {
    await expect(target).toBeEnabled();
    const hasFocus = () => target.evaluate((element) => element === document.activeElement);
    const isAhead = await target.evaluate((element) =>
      Boolean(document.activeElement.compareDocumentPosition(element) & Node.DOCUMENT_POSITION_FOLLOWING),
    );
    for (let tabs = 0; tabs < MAX_TABS && !(await hasFocus()); tabs++) {
      await page.keyboard.press(isAhead ? 'Tab' : 'Shift+Tab');
    }
    await expect(target).toBeFocused();
  }
  async function press(target: Locator, key = 'Enter') {
    await tabTo(target);
    await page.keyboard.press(key);
  }
  const button = (name: string | RegExp, within: Page | Locator = page) =>
    press(within.getByRole('button', { name, exact: true }));

  return {
    press,
    button,
    link: (name: string) => press(page.getByRole('link', { name, exact: true })),
    async type(label: string, text: string) {
      await tabTo(page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')));
      await page.keyboard.type(text);
    },
    async choose(label: string, value: string) {
      const select = page.getByRole('combobox', { name: label, exact: true });
      await tabTo(select);
      for (const _ of await select.getByRole('option').all()) {
        if ((await select.inputValue()) !== value) await page.keyboard.press('ArrowDown');
      }
      await expect(select).toHaveValue(value);
    },
    /** Presses a button of the open dialog, and waits for it to close. */
    async confirm(name: string) {
      await button(name, page.getByRole('dialog'));
      await expect(page.getByRole('dialog')).toBeHidden();
    },
  };
}
