import { z } from 'zod';
import type { Wording } from '../core';

export const donationStates = [
  'pending_payment',
  'payment_failed',
  'paid',
  'preparing',
  'shipped',
  'delivered',
  'cancelled',
] as const;
export const donationState = z.enum(donationStates);
export type DonationState = z.output<typeof donationState>;

export const donationStateNames: Record<DonationState, Wording> = {
  pending_payment: { ja: 'お支払い待ち', en: 'Awaiting payment' },
  payment_failed: { ja: '決済エラー', en: 'Payment failed' },
  paid: { ja: '決済完了', en: 'Paid' },
  preparing: { ja: '発送準備中', en: 'Preparing' },
  shipped: { ja: '発送済み', en: 'Shipped' },
  delivered: { ja: 'お届け済み', en: 'Delivered' },
  cancelled: { ja: 'キャンセル済み', en: 'Cancelled' },
};

export const donationStateTones = {
  pending_payment: 'caution',
  payment_failed: 'bad',
  paid: 'good',
  preparing: 'accent',
  shipped: 'accent',
  delivered: 'good',
  cancelled: 'neutral',
} as const satisfies Record<DonationState, string>;

/** These hold stock and can still be paid. */
export const unpaidStates = ['pending_payment', 'payment_failed'] as const satisfies DonationState[];

/** These count toward the year's total. */
export const paidStates = ['paid', 'preparing', 'shipped', 'delivered'] as const satisfies DonationState[];

export const isUnpaid = (state: DonationState): boolean => unpaidStates.some((unpaid) => unpaid === state);
export const isPaid = (state: DonationState): boolean => paidStates.some((paid) => paid === state);

/**
 * Where each state may lead. Shipping may skip steps, and goes back when a wrong event is retracted.
 * A refused donation is `pending_payment` again while its next attempt is unresolved.
 */
const nextStates: Record<DonationState, readonly DonationState[]> = {
  pending_payment: ['paid', 'payment_failed', 'cancelled'],
  payment_failed: ['pending_payment', 'paid', 'cancelled'],
  paid: ['preparing', 'shipped', 'delivered', 'cancelled'],
  preparing: ['paid', 'shipped', 'delivered', 'cancelled'],
  shipped: ['paid', 'preparing', 'delivered'],
  delivered: ['paid', 'preparing', 'shipped'],
  cancelled: [],
};

export const canMoveDonation = (from: DonationState, to: DonationState): boolean =>
  nextStates[from].includes(to);

export const cancelReasons = ['donor', 'operator', 'expired', 'account_deleted'] as const;
export type CancelReason = (typeof cancelReasons)[number];
