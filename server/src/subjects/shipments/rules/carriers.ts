import { addDays, type Carrier, type Temperature } from '@hometown-tax/contract';

interface CarrierFacts {
  trackingPage: string;
  /** Left out where redelivery is booked from the tracking page. */
  redeliveryPage?: string;
  numberLengths: readonly number[];
  /** Days that a parcel is kept, counting the day of the first missed delivery. */
  holdDays: { cool: number; ambient: number };
}

/** From the carriers' help pages. The server never calls these addresses; the donor opens them. */
const carrierFacts: Record<Exclude<Carrier, 'other'>, CarrierFacts> = {
  yamato: {
    trackingPage: 'https://member.kms.kuronekoyamato.co.jp/parcel/detail?pno=',
    numberLengths: [12],
    holdDays: { cool: 3, ambient: 7 },
  },
  sagawa: {
    trackingPage: 'https://k2k.sagawa-exp.co.jp/p/web/okurijosearch.do?okurijoNo=',
    numberLengths: [12],
    holdDays: { cool: 4, ambient: 8 },
  },
  japan_post: {
    trackingPage: 'https://trackings.post.japanpost.jp/services/srv/search/direct?reqCodeNo1=',
    redeliveryPage: 'https://trackings.post.japanpost.jp/delivery/deli/',
    numberLengths: [11, 12],
    holdDays: { cool: 7, ambient: 7 },
  },
};

export const factsOf = (carrier: Carrier | null): CarrierFacts | null =>
  carrier === null || carrier === 'other' ? null : carrierFacts[carrier];

export function carrierLinks(
  carrier: Carrier | null,
  trackingNo: string | null,
): { trackingUrl: string | null; redeliveryUrl: string | null } {
  const facts = factsOf(carrier);
  if (!facts) return { trackingUrl: null, redeliveryUrl: null };
  const page = facts.trackingPage + encodeURIComponent(trackingNo ?? '');
  return { trackingUrl: trackingNo ? page : null, redeliveryUrl: facts.redeliveryPage ?? page };
}

/** An unknown carrier gets the shortest hold of any: a date too early loses nothing. */
export function lastHoldDay(
  firstMissedOn: string,
  carrier: Carrier | null,
  temperature: Temperature,
): string {
  const { holdDays } = factsOf(carrier) ?? carrierFacts.yamato;
  return addDays(firstMissedOn, holdDays[temperature === 'ambient' ? 'ambient' : 'cool'] - 1);
}
