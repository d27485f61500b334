import {
  getDeskParcel,
  getDonation,
  importShipments,
  listAttentionItems,
  settleAttentionItem,
} from '@hometown-tax/contract';
import { createGift } from '../support/catalogue';
import { donateAndPay } from '../support/donations';
import { listenForPushes } from '../support/notifications';

export const unlimited = { env: { RATE_LIMITS: 'off' } };

/** A new donor who has paid for a new gift, and whose device takes pushes. */
export async function paidGift(server, giftFields = {}, donorFields = {}) {
  const donor = await server.donor(donorFields);
  const gift = await createGift(server, giftFields);
  const donation = await donateAndPay(donor, gift);
  const pushes = await listenForPushes(donor);
  return {
    donor,
    gift,
    donation,
    pushes,
    parcel: donation.parcels[0],
    read: () => readDonation(donor, donation),
  };
}

export const readDonation = (donor, { id }) => donor.call(getDonation, { params: { id } });
export const readAtDesk = (server, { id }) => server.operator.call(getDeskParcel, { params: { id } });
export const statusesOf = (donation) => donation.timeline.map(({ status }) => status);

export const hoursAgo = (server, hours) =>
  new Date(server.services.clock.now().getTime() - hours * 3_600_000).toISOString();

export const importCsv = (server, body, query = {}) => server.operator.call(importShipments, { body, query });

export async function attentionFor(server, donation) {
  const items = [];
  let page;
  do {
    const reply = await server.operator.call(listAttentionItems, { query: { page } });
    items.push(...reply.items);
    page = reply.nextPage;
  } while (page);
  return items.filter(({ donationId }) => donationId === donation.id);
}

export const settle = (server, { id }, settlement) =>
  server.operator.call(settleAttentionItem, { params: { id }, body: { settlement } });
