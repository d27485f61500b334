import * as api from '@hometown-tax/contract';
import { MUNICIPALITY_CODES } from '../support/catalogue';
import { CARD } from './markedDonor';

/**
 * A valid input for each call that names something of the marked donor's, in an order in which
 * the donor could make them all.
 */
export function inputsNaming({ donor, donations, gift, outside, tasks, review, note, unread, sessionId }) {
  const address = { id: donor.addressId };
  const [unshipped] = donations.paid.parcels;
  const [shipped] = donations.shipped.parcels;
  return [
    [api.getDonation, { params: donations.paid }],
    [api.getDonationReview, { params: donations.delivered }],
    [api.getParcel, { params: unshipped }],
    [api.getAnnouncement, { params: note }],
    [api.listParcelsToReaddress, { params: address }],
    [
      api.previewPaymentWarnings,
      { query: { municipalityCode: MUNICIPALITY_CODES[0], amount: 1, donationId: donations.refused.id } },
    ],
    [api.createDonation, { body: { giftId: gift.id, quantity: 1, addressId: address.id } }],
    [api.payDonation, { params: donations.refused, body: { card: CARD } }],
    [api.updateAddress, { params: address, body: { line2: '別棟' } }],
    [api.readdressParcels, { params: address, body: { parcelIds: [unshipped.id] } }],
    [api.changeParcelPreferences, { params: unshipped, body: { timeSlot: '18-20' } }],
    [api.reportParcelProblem, { params: shipped, body: { kind: 'not_arrived' } }],
    [api.confirmParcelReceived, { params: shipped }],
    [
      api.createReview,
      { body: { donationId: donations.shipped.id, stars: 5, text: 'とてもおいしかったです。' } },
    ],
    [api.updateReview, { params: review, body: { stars: 5 } }],
    [api.deleteReview, { params: review }],
    ...tasks.map(({ id }) => [api.setDeductionTask, { body: { id, done: false } }]),
    [
      api.createOutsideDonation,
      {
        body: {
          id: outside.id,
          municipalityCode: MUNICIPALITY_CODES[2],
          amount: 5000,
          donatedOn: '2027-02-01',
        },
      },
    ],
    [api.updateOutsideDonation, { params: outside, body: { amount: 1000 } }],
    [api.deleteOutsideDonation, { params: outside }],
    [api.markNotificationsRead, { body: { id: unread.id } }],
    [api.cancelOwnDonation, { params: donations.paid }],
    [api.deleteAddress, { params: address }],
    [api.endSession, { params: { id: sessionId } }],
  ];
}

/** Their ids are those of a gift or a campaign, which belong to no donor. */
export const namesOnlyPublicThings = ({ path }) => /^\/(gifts|campaigns)\//.test(path);

/** Inputs that aim a read at the marked donor: each of their ids in turn where the path takes one. */
export function readsOf(endpoint, life) {
  const { donor, donations, gift, parcelExport, note, campaignId, review } = life;
  const all = Object.values(donations);
  const things = [...all, ...all.flatMap(({ parcels }) => parcels), donor, gift, parcelExport, note, review];
  const ids = endpoint.path.includes(':id')
    ? [...things.map(({ id }) => id), donor.addressId, campaignId]
    : [''];
  const code = MUNICIPALITY_CODES[0];
  const query = { municipalityCode: code, from: '2027-06-01', to: '2027-06-30', amount: 10_000 };
  return ids.map((id) => ({ params: { id, code, year: 2027, size: 'list', name: 'card' }, query }));
}
