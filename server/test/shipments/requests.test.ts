import {
  cancelOwnDonation,
  changeParcelPreferences,
  confirmParcelReceived,
  createAddress,
  createParcelExport,
  listParcelsToReaddress,
  operatorCancelDonation,
  readdressParcels,
  reportParcelProblem,
  settleAttentionItem,
  updateAddress,
} from '@hometown-tax/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { HOME_ADDRESS } from '../support/client';
import { donateAndPay } from '../support/donations';
import { notificationsOf } from '../support/notifications';
import { useServer } from '../support/server';
import { addEvent } from '../support/shipments';
import { attentionFor, paidGift, readDonation, settle, unlimited } from './helpers';

const server = useServer(unlimited);

const cancel = (donor, { id }) => donor.send(cancelOwnDonation, { params: { id } });
const change = (donor, { id }, body) => donor.call(changeParcelPreferences, { params: { id }, body });
const elsewhere = (donor) => donor.call(createAddress, { body: { ...HOME_ADDRESS, line1: '丸の内9-9' } });

async function exportedGift(giftFields = {}) {
  const supplier = randomUUID();
  const paid = await paidGift(server, { supplier, ...giftFields });
  await server.operator.call(createParcelExport, { body: { supplier } });
  await paid.pushes.take();
  return paid;
}

describe('cancelling', () => {
  test('before the export is immediate, even while preparing', async () => {
    const { donor, donation } = await paidGift(server);
    await addEvent(server, donation, 'preparing');
    expect((await cancel(donor, donation)).body).toMatchObject({
      state: 'cancelled',
      parcels: [{ endedAs: 'cancelled' }],
    });
  });

  test('after the export is one request, and is refunded only when approved', async () => {
    const { donor, donation, pushes, read } = await exportedGift();
    await cancel(donor, donation);
    expect((await cancel(donor, donation)).body).toMatchObject({
      state: 'preparing',
      cancelRequest: 'open',
      refund: null,
    });
    const items = await attentionFor(server, donation);
    expect(items).toMatchObject([{ kind: 'cancel_request' }]);

    await settle(server, items[0], 'approve');
    await server.catchUp();
    expect(await read()).toMatchObject({ state: 'cancelled', cancelRequest: null, refund: 'done' });
    expect(await pushes.take()).toMatchObject([{ title: 'Your donation was cancelled' }]);
  });

  test("an operator's own request keeps its reason, and the donor is told once", async () => {
    const { donation, pushes, read } = await exportedGift();
    await server.operator.call(operatorCancelDonation, { params: { id: donation.id } });
    await settle(server, (await attentionFor(server, donation))[0], 'approve');
    expect(await read()).toMatchObject({ state: 'cancelled', cancelReason: 'operator' });
    expect(await pushes.take()).toMatchObject([{ title: 'We have cancelled your donation' }]);
  });

  test.each([
    ['declined', async (donation) => settle(server, (await attentionFor(server, donation))[0], 'decline')],
    ['overtaken by the shipment', (donation) => addEvent(server, donation, 'shipped')],
  ])("the donor never hears of an operator's request that is %s", async (_, end) => {
    const { donor, donation, read } = await exportedGift();
    await server.operator.call(operatorCancelDonation, { params: { id: donation.id } });
    expect((await read()).cancelRequest).toBeNull();
    await end(donation);
    expect([(await read()).cancelRequest, await attentionFor(server, donation)]).toEqual([null, []]);
    expect((await notificationsOf(donor)).filter(({ title }) => /cancel/.test(title))).toEqual([]);
  });

  test("the donor's request takes the place of an operator's", async () => {
    const { donor, donation, read } = await exportedGift();
    await server.operator.call(operatorCancelDonation, { params: { id: donation.id } });
    expect((await cancel(donor, donation)).body.cancelRequest).toBe('open');
    const items = await attentionFor(server, donation);
    expect(items).toHaveLength(1);
    await settle(server, items[0], 'approve');
    expect(await read()).toMatchObject({ state: 'cancelled', cancelReason: 'donor' });
  });

  test('a declined request leaves the gift on its way', async () => {
    const { donor, donation, pushes, read } = await exportedGift();
    await cancel(donor, donation);
    await settle(server, (await attentionFor(server, donation))[0], 'decline');
    expect(await read()).toMatchObject({ state: 'preparing', cancelRequest: 'declined' });
    expect(await pushes.take()).toHaveLength(1);
  });

  test('when a cancel and a shipment race, exactly one wins', async () => {
    const { donor, gift } = await paidGift(server);
    for (let round = 0; round < 12; round++) {
      const donation = await donateAndPay(donor, gift);
      const late = () => new Promise((resolve) => setTimeout(resolve, round));
      const [cancelled, shipped] = await Promise.all([
        late().then(() => cancel(donor, donation)),
        addEvent(server, donation, 'shipped'),
      ]);
      const { state, refund, timeline } = await readDonation(donor, donation);
      expect([cancelled.status, shipped.eventOutcome, state, refund !== null, timeline.length]).toEqual(
        state === 'cancelled'
          ? [200, 'set_aside', 'cancelled', true, 0]
          : [409, 'recorded', 'shipped', false, 1],
      );
    }
  });

  test('when an approval and a shipment race, nobody gets both refund and gift', async () => {
    for (let round = 0; round < 4; round++) {
      const { donor, donation, read } = await exportedGift();
      await cancel(donor, donation);
      const [{ id }] = await attentionFor(server, donation);
      const [approval, shipped] = await Promise.all([
        server.operator.send(settleAttentionItem, { params: { id }, body: { settlement: 'approve' } }),
        addEvent(server, donation, 'shipped'),
      ]);
      const { state, refund } = await read();
      expect([approval.status, shipped.eventOutcome, refund !== null]).toEqual(
        state === 'cancelled' ? [200, 'set_aside', true] : [409, 'recorded', false],
      );
    }
  });
});

describe('changing a parcel', () => {
  test('takes an address, a time slot and days away, for later parcels too', async () => {
    const { donor, donation, read } = await paidGift(server, { parcelCount: 3 });
    const wishes = { timeSlot: '18-20', awayPeriods: [{ from: '2027-07-01', to: '2027-07-05' }] };
    const body = { ...wishes, addressId: (await elsewhere(donor)).id, includeLaterParcels: true };
    expect(await change(donor, donation.parcels[1], body)).toEqual({ changed: 2, requested: 0 });

    const after = await read();
    expect(after.parcels.map(({ preferences }) => preferences.address.line1)).toEqual([
      '千代田1-1',
      '丸の内9-9',
      '丸の内9-9',
    ]);
    expect(after.parcels[2].preferences).toMatchObject(wishes);
    expect(after.deliveryAddress.line1).toBe('千代田1-1');
  });

  test.each([
    ['approve', '丸の内9-9'],
    ['decline', '千代田1-1'],
  ])('after the export it waits for the operator to %s', async (settlement, line1) => {
    const { donor, donation, parcel, pushes, read } = await exportedGift();
    expect(await change(donor, parcel, { addressId: (await elsewhere(donor)).id })).toEqual({
      changed: 0,
      requested: 1,
    });
    expect((await read()).parcels[0].preferences.address.line1).toBe('千代田1-1');

    await settle(server, (await attentionFor(server, donation))[0], settlement);
    expect((await read()).parcels[0]).toMatchObject({
      preferences: { address: { line1 } },
      requestedPreferences: null,
    });
    expect(await pushes.take()).toHaveLength(1);
  });

  test('a request that the donor has since changed cannot be approved, and one they undo goes away', async () => {
    const { donor, donation, parcel } = await exportedGift();
    await change(donor, parcel, { timeSlot: 'morning' });
    const [seen] = await attentionFor(server, donation);
    await change(donor, parcel, { timeSlot: '19-21' });
    await expect(settle(server, seen, 'approve')).rejects.toThrow('already_settled');
    expect(await attentionFor(server, donation)).toHaveLength(1);
    await change(donor, parcel, { timeSlot: 'any' });
    expect(await attentionFor(server, donation)).toEqual([]);
  });

  test("is refused once shipped, for another donor's parcel or address, and for days in the wrong order", async () => {
    const { donor, donation, parcel } = await paidGift(server);
    const stranger = await server.donor();
    const refusalOf = (caller, body) =>
      caller.refusal(changeParcelPreferences, { params: { id: parcel.id }, body });
    expect(await refusalOf(stranger, { timeSlot: 'morning' })).toMatchObject({ status: 404 });
    expect(await refusalOf(donor, { addressId: stranger.addressId })).toMatchObject({
      status: 404,
      field: 'addressId',
    });
    expect(await refusalOf(donor, { awayPeriods: [{ from: '2027-07-02', to: '2027-07-01' }] })).toMatchObject(
      { field: 'awayPeriods.0.to' },
    );
    await addEvent(server, donation, 'shipped');
    expect(await refusalOf(donor, { timeSlot: 'morning' })).toMatchObject({ code: 'parcel_shipped' });
  });

  test('editing a saved address changes no parcel, and offers the unshipped ones', async () => {
    const { donor, donation, read } = await paidGift(server, { parcelCount: 2 });
    const params = { id: donor.addressId };
    await addEvent(server, donation, 'shipped', { parcel: 1 });
    expect((await donor.call(listParcelsToReaddress, { params })).items).toEqual([]);

    await donor.call(updateAddress, { params, body: { line1: '大手町2-2' } });
    const { items } = await donor.call(listParcelsToReaddress, { params });
    expect(items).toMatchObject([{ number: 2 }]);
    await donor.call(readdressParcels, { params, body: { parcelIds: [items[0].id] } });
    expect((await read()).parcels.map(({ preferences }) => preferences.address.line1)).toEqual([
      '千代田1-1',
      '大手町2-2',
    ]);
    expect((await donor.call(listParcelsToReaddress, { params })).items).toEqual([]);
  });
});

describe('after shipping', () => {
  test('"Received" delivers a shipped parcel, and the carrier saying so too is no news', async () => {
    const { donor, donation, parcel, read } = await paidGift(server);
    const params = { id: parcel.id };
    expect(await donor.refusal(confirmParcelReceived, { params })).toMatchObject({ status: 409 });
    await addEvent(server, donation, 'shipped');
    await donor.call(confirmParcelReceived, { params });
    await donor.call(confirmParcelReceived, { params });
    await addEvent(server, donation, 'delivered', { occurredAt: server.services.clock.now().toISOString() });
    expect(await read()).toMatchObject({
      state: 'delivered',
      timeline: [{ status: 'shipped' }, { status: 'delivered' }],
    });
    expect(await notificationsOf(donor)).toMatchObject([{ title: 'You received your gift' }, {}]);
  });

  test('a reported problem reaches the operator once, and can be answered with a replacement', async () => {
    const { donor, donation, parcel, read } = await paidGift(server);
    const input = { params: { id: parcel.id }, body: { kind: 'spoiled', text: '解けていました' } };
    await addEvent(server, donation, 'delivered');
    await donor.call(reportParcelProblem, input);
    expect(await donor.refusal(reportParcelProblem, input)).toMatchObject({ code: 'already_reported' });

    const items = await attentionFor(server, donation);
    expect(items).toMatchObject([{ kind: 'problem_report', report: input.body }]);
    await expect(settle(server, items[0], 'approve')).rejects.toThrow('wrong_settlement');
    await settle(server, items[0], 'resend');
    expect(await read()).toMatchObject({
      state: 'delivered',
      parcels: [{ problemReported: false }, { isResend: true }],
    });
  });
});
