import { addShipmentEvent } from '@hometown-tax/contract';

/** A 12-digit number with a right check digit. */
export const trackingNo = (serial = 0) => `${40_000_000_000 + serial}${(40_000_000_000 + serial) % 7}`;

/** Records an event as an operator, and returns the donation. */
export const addEvent = (server, donation, status, more = {}) =>
  server.operator.call(addShipmentEvent, { params: { id: donation.id }, body: { status, ...more } });

/** Delivers every parcel of a paid donation. */
export async function deliver(server, donation) {
  let reply;
  for (const { number } of donation.parcels)
    reply = await addEvent(server, donation, 'delivered', { parcel: number });
  return reply;
}
