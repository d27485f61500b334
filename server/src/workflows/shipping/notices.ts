import type { Wording } from '@hometown-tax/contract';
import type { Notice } from '../../subjects/notifications/notify';
import type { KnownEvent, ParcelRecord } from '../../subjects/shipments/parcelRecords';
import { isMilestone, type Journey } from '../../subjects/shipments/rules/journey';
import { eventMessage, overtakenEventMessage, receivedMessage, type Message } from './messages';
import type { ShipmentRecord } from './records';

function titleFor(title: Wording, parcel: ParcelRecord | undefined): Wording {
  if (!parcel || parcel.rounds === 1) return title;
  const { round, rounds } = parcel;
  return { ja: `${title.ja}（${round}/${rounds}回目）`, en: `${title.en} (${round} of ${rounds})` };
}

export const noticeOf = (
  record: Pick<ShipmentRecord, 'id' | 'userId' | 'giftTitle'>,
  parcel: ParcelRecord | undefined,
  dedupeKey: string,
  message: Message,
): Notice => ({
  ...message,
  title: titleFor(message.title, parcel),
  userId: record.userId,
  type: 'shipment',
  refId: record.id,
  dedupeKey,
  about: record.giftTitle,
});

const isSameNews = (a: KnownEvent, b: KnownEvent): boolean =>
  a.status === b.status && (isMilestone(a.status) || a.occurredAt.getTime() === b.occurredAt.getTime());

/** One notice for each fresh event that says something new, pushed only if it is where the parcel now is. */
export function eventNotices(
  record: ShipmentRecord,
  parcel: ParcelRecord,
  journey: Journey<KnownEvent>,
  { fresh, earlier }: { fresh: KnownEvent[]; earlier: KnownEvent[] },
): Notice[] {
  // A parcel that comes back to a status is news again.
  const told = earlier.filter(({ status }) => status !== journey.status || status === parcel.status);
  const notices: Notice[] = [];
  for (const event of fresh.toSorted((a, b) => a.occurredAt.getTime() - b.occurredAt.getTime())) {
    if (told.some((other) => isSameNews(other, event))) continue;
    told.push(event);
    const key = `event:${event.id}`;
    if (event.source === 'donor') {
      notices.push({ ...noticeOf(record, parcel, key, receivedMessage), push: false });
    } else if (journey.current && isSameNews(journey.current, event)) {
      const message = eventMessage(event.status, {
        temperature: parcel.temperature,
        holdUntil: journey.holdUntil,
      });
      notices.push(noticeOf(record, parcel, key, message));
    } else {
      // The timeline has the truer date of a label that the carrier took early.
      const shipped = journey.entries.find(({ status }) => status === 'shipped');
      const { occurredAt } = event.status === 'shipped' && shipped ? shipped : event;
      const message = overtakenEventMessage(event.status, occurredAt, journey.status);
      notices.unshift({ ...noticeOf(record, parcel, key, message), push: false });
    }
  }
  return notices;
}
