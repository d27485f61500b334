import {
  exportDonorReport,
  listAuditLog,
  listNotifications,
  listUnmatchedCharges,
  operatorCancelDonation,
  operatorListDonations,
  refundLostCharge,
} from '@hometown-tax/contract';
import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import { askToLeave } from '../privacy/leaving';
import { createGift } from '../support/catalogue';
import { CARDS, donate, donateAndPay } from '../support/donations';
import { useServer } from '../support/server';
import { addEvent, deliver } from '../support/shipments';
import { about, chargesOf, minutes } from './helpers';

const server = useServer();
const period = { from: '2027-06-15', to: '2027-06-15' };

it('finds a donation by its receipt number, and cancels it with a refund unless it has shipped', async () => {
  const [donor, gift] = [await server.donor(), await createGift(server)];
  const [paid, shipped] = [await donateAndPay(donor, gift), await donateAndPay(donor, gift)];
  await addEvent(server, shipped, 'shipped');
  const idsOf = async (query) =>
    (await server.operator.call(operatorListDonations, { query })).items.map(({ id }) => id);
  expect([await idsOf({ receiptNo: paid.receiptNo }), await idsOf({ state: 'shipped' })]).toEqual([
    [paid.id],
    [shipped.id],
  ]);

  expect(await server.operator.call(operatorCancelDonation, about(paid))).toMatchObject({
    state: 'cancelled',
    cancelReason: 'operator',
  });
  expect((await server.operator.refusal(operatorCancelDonation, about(shipped))).code).toBe(
    'already_shipped',
  );
  await server.catchUp();
  expect([await chargesOf(server, paid), await chargesOf(server, shipped)]).toEqual([['refunded'], ['paid']]);
});

it("reports a municipality's paid donations with registered addresses, as text, and audits it", async () => {
  const municipalityCode = '452025';
  const [donor, gift] = [
    await server.donor({ name: '=𠮷田' }),
    await createGift(server, { municipalityCode }),
  ];
  const paid = await donateAndPay(donor, gift);
  await donate(donor, gift);
  const query = { ...period, municipalityCode };

  const [, ...rows] = iconv
    .decode(await server.operator.call(exportDonorReport, { query }), 'utf8')
    .trim()
    .split('\r\n');

  expect(rows).toEqual([
    `${paid.receiptNo},2027-06-15,10000,${gift.title},1,"'=𠮷田",100-0001,東京都,千代田区,千代田1-1,,希望する,`,
  ]);
  expect((await server.operator.call(listAuditLog)).items[0]).toMatchObject({
    action: 'export donor report',
    rowCount: 1,
  });
  const lossy = await server.operator.refusal(exportDonorReport, {
    query: { ...query, encoding: 'shift_jis' },
  });
  expect(lossy.message).toContain(paid.receiptNo);
});

it('refunds a charge that the database has lost, and no other', async () => {
  const paid = await donateAndPay(await server.donor(), await createGift(server));
  const lost = {
    id: crypto.randomUUID(),
    amount: 5000,
    receiptNo: 'F00000000000',
    source: { card: CARDS.accepted },
  };
  await server.services.processor.charge(lost);
  await server.advance(minutes(5));
  const unmatched = async () => (await server.operator.call(listUnmatchedCharges, { query: period })).items;
  expect(await unmatched()).toMatchObject([{ id: lost.id, problem: 'charge_lost' }]);

  const [known] = await server.query('select id from payment_attempts where donation_id = $1', [paid.id]);
  await server.operator.refusal(refundLostCharge, about(known));
  await server.operator.call(refundLostCharge, about(lost));
  await server.catchUp();
  expect([await chargesOf(server, lost), await chargesOf(server, paid), await unmatched()]).toEqual([
    ['refunded'],
    ['paid'],
    [],
  ]);
});

it('tells the donor once when an operator cancels, and promises a refund only for what was paid', async () => {
  const [donor, gift] = [await server.donor(), await createGift(server)];
  const [paid, unpaid] = [await donateAndPay(donor, gift), await donate(donor, gift)];
  for (const donation of [paid, paid, unpaid])
    await server.operator.call(operatorCancelDonation, about(donation));

  const { items } = await donor.call(listNotifications);
  const bodiesOf = ({ id }) => items.filter(({ refId }) => refId === id).map(({ body }) => body);
  expect(bodiesOf(paid)).toEqual([expect.stringContaining('refunded')]);
  expect(bodiesOf(unpaid)).toEqual(['There is nothing to pay.']);
});

it('refuses a receipt number that holds a control character', async () => {
  expect(
    await server.operator.refusal(operatorListDonations, { query: { receiptNo: 'F1\0' } }),
  ).toMatchObject({ status: 400, field: 'receiptNo' });
});

it("does not take an erased donor's charge for a lost one", async () => {
  const donor = await server.donor();
  const paid = await donateAndPay(donor, await createGift(server));
  const [attempt] = await server.query('select id from payment_attempts where donation_id = $1', [paid.id]);
  await deliver(server, paid);
  await server.setClock((await askToLeave(donor)).eraseBy);
  expect((await server.operator.refusal(refundLostCharge, about(attempt))).code).toBe('charge_not_lost');
});
