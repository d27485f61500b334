import { z } from 'zod';
import type { Wording } from '../core';

/** In the order of a journey, which also settles events that carry the same time. */
export const shipmentStatuses = [
  'preparing',
  'shipped',
  'in_transit',
  'held',
  'out_for_delivery',
  'absent',
  'problem',
  'returned',
  'delivered',
] as const;
export const shipmentStatus = z.enum(shipmentStatuses);
export type ShipmentStatus = z.output<typeof shipmentStatus>;

/** A parcel is `scheduled` until its first event. */
export const parcelStatus = z.enum(['scheduled', ...shipmentStatuses]);
export type ParcelStatus = z.output<typeof parcelStatus>;

export const parcelStatusNames: Record<ParcelStatus, Wording> = {
  scheduled: { ja: '受付済み', en: 'Scheduled' },
  preparing: { ja: '発送準備中', en: 'Preparing' },
  shipped: { ja: '発送済み', en: 'Shipped' },
  in_transit: { ja: '輸送中', en: 'In transit' },
  held: { ja: '保管中', en: 'Held' },
  out_for_delivery: { ja: '配達中', en: 'Out for delivery' },
  absent: { ja: 'ご不在', en: 'Missed delivery' },
  problem: { ja: '調査中', en: 'Delivery problem' },
  returned: { ja: '返送', en: 'Returned' },
  delivered: { ja: '配達完了', en: 'Delivered' },
};

/** Why a parcel is no longer expected. `not_resent` is a return that the operator closed. */
export const parcelEnding = z.enum(['cancelled', 'replaced', 'not_resent']);
export type ParcelEnding = z.output<typeof parcelEnding>;

export const carriers = ['yamato', 'sagawa', 'japan_post', 'other'] as const;
export const carrier = z.enum(carriers);
export type Carrier = z.output<typeof carrier>;

export const carrierNames: Record<Carrier, Wording> = {
  yamato: { ja: 'ヤマト運輸', en: 'Yamato Transport' },
  sagawa: { ja: '佐川急便', en: 'Sagawa Express' },
  japan_post: { ja: '日本郵便', en: 'Japan Post' },
  other: { ja: 'その他の配送業者', en: 'Another carrier' },
};

/** The slots that all three carriers offer. */
export const timeSlots = ['any', 'morning', '14-16', '16-18', '18-20', '19-21'] as const;
export const timeSlot = z.enum(timeSlots);
type TimeSlot = z.output<typeof timeSlot>;

export const timeSlotNames: Record<TimeSlot, Wording> = {
  any: { ja: '指定なし', en: 'Any time' },
  morning: { ja: '午前中', en: 'Morning' },
  '14-16': { ja: '14〜16時', en: '14:00–16:00' },
  '16-18': { ja: '16〜18時', en: '16:00–18:00' },
  '18-20': { ja: '18〜20時', en: '18:00–20:00' },
  '19-21': { ja: '19〜21時', en: '19:00–21:00' },
};

export const problemKinds = ['not_arrived', 'damaged', 'spoiled', 'wrong_item', 'other'] as const;
export const problemKind = z.enum(problemKinds);
type ProblemKind = z.output<typeof problemKind>;

export const problemKindNames: Record<ProblemKind, Wording> = {
  not_arrived: { ja: '届かない', en: 'It has not arrived' },
  damaged: { ja: '破損していた', en: 'It was damaged' },
  spoiled: { ja: '傷んでいた・解けていた', en: 'It was spoiled or thawed' },
  wrong_item: { ja: '品物・数量が違う', en: 'Wrong item or quantity' },
  other: { ja: 'その他', en: 'Something else' },
};

/** As printed on a label: `1234-5678-9013`. */
export const formatTrackingNo = (number: string): string =>
  number.replace(/^(\d{4})(\d{4})(\d{4})$/, '$1-$2-$3');
