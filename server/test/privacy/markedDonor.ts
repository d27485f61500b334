import { randomUUID } from 'node:crypto';
import * as api from '@hometown-tax/contract';
import { createGift, MUNICIPALITY_CODES } from '../support/catalogue';
import { donateAndReview } from '../support/reviews';

/** Seen by nobody but the donor. */
export const PRIVATE = {
  salary: 8_735_291,
  socialInsurance: 1_319_743,
  medicalCosts: 937_163,
  limit: 6_281_947,
  outsideNote: '印メモ他サイト',
  deviceName: '印の端末',
  pushToken: 'marked-push-token',
};

/** Seen by operators, who ship gifts and report to municipalities. */
export const CONTACT = {
  email: 'marked.donor@example.com',
  name: '印野寄付子',
  homePostalCode: '9071801',
  homeCity: '印郡寄付町',
  homeStreet: '印住民票三丁目',
  recipientName: '印野受取郎',
  postalCode: '9071751',
  city: '印郡配送村',
  street: '印届先五丁目',
  building: '印ハイツ',
  phone: '09071935713',
  newStreet: '印転居先七丁目',
  awayFrom: '2027-11-23',
  problem: '印の箱がつぶれていました',
  retraction: '印野さま宛ての別便と取り違え',
  noteTitle: '印さまへのご連絡',
  noteBody: '印さま宛ての本文です',
};

/** Seen by everyone while the review is published. */
export const PUBLISHED = { displayName: '印のニックネーム', review: '印のレビュー本文です。おいしかった。' };

/** Never given back to anyone. */
export const SECRET = {
  password: 'marked-password',
  firstPassword: 'marked-first-password',
  cardNumber: '5555555555554444',
  refusedCardNumber: '4000007193570002',
  cardName: 'MARKED CARDHOLDER',
};

export const MARKERS = { ...PRIVATE, ...CONTACT, ...PUBLISHED, ...SECRET };
/** Stored in the clear, as every donation's amount is, and shown to nobody else. */
export const OUTSIDE_AMOUNT = 4_173_913;
export const TRACKING_NUMBER = '471935713911';

const ADDRESS = {
  postalCode: CONTACT.postalCode,
  prefecture: '沖縄県',
  city: CONTACT.city,
  line1: CONTACT.street,
  line2: CONTACT.building,
  recipientName: CONTACT.recipientName,
  phone: CONTACT.phone,
};
export const CARD = {
  number: SECRET.cardNumber,
  expMonth: 12,
  expYear: 2035,
  cvc: '123',
  name: SECRET.cardName,
};

const first = async (list) => (await list).items[0];
const withKey = (input) => ({ ...input, headers: { 'idempotency-key': randomUUID() } });

async function openAccount(server, used) {
  const { email } = CONTACT;
  const account = await server.signUp({
    email,
    password: SECRET.firstPassword,
    displayName: PUBLISHED.displayName,
    deviceName: PRIVATE.deviceName,
  });
  const call = (endpoint, input?) => (used.add(endpoint), account.call(endpoint, input));
  await call(api.changePassword, {
    body: { currentPassword: SECRET.firstPassword, newPassword: SECRET.password },
  });
  await call(api.updateAccount, { body: { displayName: PUBLISHED.displayName, language: 'en' } });
  const home = {
    postalCode: CONTACT.homePostalCode,
    prefecture: '沖縄県',
    city: CONTACT.homeCity,
    line1: CONTACT.homeStreet,
  };
  await call(api.setDonorIdentity, { body: { name: CONTACT.name, address: home } });
  await call(api.lookUpPostalCode, { body: { postalCode: CONTACT.postalCode } });
  await call(api.requestPasswordReset, { body: { email } });
  await call(api.registerDevice, { body: { platform: 'local', token: PRIVATE.pushToken } });
  await call(api.takeQueuedPushes, { body: {} });
  await call(api.updateNotificationSettings, { body: { balance: false } });
  const addressId = (await call(api.createAddress, { body: ADDRESS })).id;
  return { ...account, call, password: SECRET.password, addressId };
}

async function joinCampaign(server, donor) {
  const now = server.services.clock.now().getTime();
  const period = { startAt: new Date(now - api.DAY_MS), endAt: new Date(now + api.DAY_MS) };
  const { id } = await server.operator.call(api.publishCampaign, {
    body: { title: '夏の還元', ...period, rateBp: 1400, capPoints: 50_000, pointsRuleAcknowledged: true },
  });
  await donor.call(api.enterCampaign, { params: { id } });
  await donor.call(api.offerCampaign, { body: { amount: 10_000 } });
  return id;
}

async function donateEveryWay(server, donor) {
  const gift = await createGift(server, { stock: 100, supplier: '北海水産' });
  const create = () =>
    donor.call(
      api.createDonation,
      withKey({ body: { giftId: gift.id, quantity: 1, addressId: donor.addressId, oneStopRequested: true } }),
    );
  const pay = async (card = CARD) =>
    donor.call(api.payDonation, withKey({ params: await create(), body: { card } }));
  const donations = {
    delivered: await pay(),
    shipped: await pay(),
    cancelled: await pay(),
    exported: await pay(),
  };
  await donor.call(api.cancelOwnDonation, { params: donations.cancelled });
  const ship = (params, body) => server.operator.call(api.addShipmentEvent, { params, body });
  await ship(donations.delivered, {
    status: 'shipped',
    carrier: 'other',
    carrierTrackingNo: TRACKING_NUMBER,
  });
  await ship(donations.shipped, { status: 'shipped' });
  await ship(donations.shipped, { status: 'in_transit' });
  const { events } = await server.operator.call(api.getDeskParcel, { params: donations.shipped.parcels[0] });
  await server.operator.call(api.retractShipmentEvent, {
    params: events.find(({ status }) => status === 'in_transit'),
    body: { reason: CONTACT.retraction },
  });
  const parcelExport = await server.operator.call(api.createParcelExport, { body: {} });
  await donor.call(api.cancelOwnDonation, { params: donations.exported });
  donations.paid = await pay();
  donations.refused = await pay({ ...CARD, number: SECRET.refusedCardNumber });
  return { gift, donations, parcelExport };
}

async function followParcels(donor, donations) {
  const parcelOf = ({ parcels }) => ({ id: parcels[0].id });
  await donor.call(api.confirmParcelReceived, { params: parcelOf(donations.delivered) });
  await donor.call(api.reportParcelProblem, {
    params: parcelOf(donations.delivered),
    body: { kind: 'damaged', text: CONTACT.problem },
  });
  for (const donation of [donations.paid, donations.exported]) {
    await donor.call(api.changeParcelPreferences, {
      params: parcelOf(donation),
      body: { timeSlot: 'morning', awayPeriods: [{ from: CONTACT.awayFrom, to: '2027-11-25' }] },
    });
  }
  const params = { id: donor.addressId };
  await donor.call(api.updateAddress, { params, body: { line1: CONTACT.newStreet } });
  await donor.call(api.readdressParcels, { params, body: { parcelIds: [parcelOf(donations.paid).id] } });
}

async function planDeduction(donor) {
  const { salary, socialInsurance, medicalCosts } = PRIVATE;
  const inputs = { salary, socialInsurance, medicalCosts, spouse: true, dep19_22: 2 };
  await donor.call(api.runSimulation, { body: inputs });
  await donor.call(api.updateDeductionPlan, {
    params: { year: 2027 },
    body: { simulatedLimit: PRIVATE.limit, inputs },
  });
  const outside = await donor.call(api.createOutsideDonation, {
    body: { municipalityCode: MUNICIPALITY_CODES[1], amount: OUTSIDE_AMOUNT, donatedOn: '2027-03-01' },
  });
  await donor.call(api.updateOutsideDonation, { params: outside, body: { note: PRIVATE.outsideNote } });
  const { items } = await donor.call(api.listDeductionTasks);
  const tasks = items.filter(({ kind }) => kind === 'request_form');
  for (const { id } of tasks) await donor.call(api.setDeductionTask, { body: { id, done: true } });
  return { outside, tasks };
}

async function deleteHiddenReview(server, donor, gift) {
  const params = await donateAndReview(server, donor, gift);
  await server.operator.call(api.moderateReview, { params, body: { hidden: true } });
  await donor.call(api.deleteReview, { params });
  return donor.call(api.getDonation, { params: { id: params.donationId } });
}

async function joinIn(server, donor, gift, donationId) {
  await donor.call(api.setFavourite, { params: gift, body: { favourite: true } });
  const review = await donor.call(api.createReview, {
    body: { donationId, stars: 2, text: PUBLISHED.review },
  });
  await donor.call(api.updateReview, { params: review, body: { stars: 1 } });
  const note = await server.operator.call(api.publishAnnouncement, {
    body: { title: CONTACT.noteTitle, body: CONTACT.noteBody, donor: CONTACT.email },
  });
  await server.operator.call(api.publishAnnouncement, {
    body: { title: 'みなさまへ', body: '年末のご案内です。' },
  });
  await server.operator.call(api.spendDonorPoints, {
    body: { donor: CONTACT.email, reason: 'used', points: 100 },
  });
  await server.operator.call(api.lookUpDonorPoints, { body: { donor: CONTACT.email } });
  await server.catchUp();
  const notification = await first(donor.call(api.listNotifications));
  await donor.call(api.markNotificationsRead, { body: { id: notification.id } });
  return {
    review,
    note,
    unread: (await donor.call(api.listNotifications)).items.find(({ readAt }) => !readAt),
  };
}

/** A donor whose every personal value is a marker uses every feature. `used` is the endpoints that they called. */
export async function useEveryFeature(server) {
  const used = new Set();
  const donor = await openAccount(server, used);
  const campaignId = await joinCampaign(server, donor);
  const giving = await donateEveryWay(server, donor);
  await followParcels(donor, giving.donations);
  giving.donations.moderated = await deleteHiddenReview(server, donor, giving.gift);
  const deduction = await planDeduction(donor);
  const joined = await joinIn(server, donor, giving.gift, giving.donations.delivered.id);
  await server.operator.call(api.revealParcelAddress, { params: giving.donations.paid.parcels[0] });
  await server.operator.call(api.downloadParcelExport, { params: giving.parcelExport });
  const sessionId = (await first(donor.call(api.listSessions))).id;
  return { donor, used, campaignId, sessionId, ...giving, ...deduction, ...joined };
}
