import { createGift, type GiftFields } from '@hometown-tax/contract';
import type { Page } from '@playwright/test';
import { GIFT_FIELDS } from '../../server/test/support/catalogue';
import type { Operator } from '../support';

export const listGift = (operator: Operator, fields: Partial<GiftFields> = {}) =>
  operator.call(createGift, { body: { ...GIFT_FIELDS, ...fields } });

/** The cards of the screen on top; stacked screens stay in the page, hidden. */
export const cards = (page: Page) => page.getByRole('button').and(page.getByTestId('gift-card'));
