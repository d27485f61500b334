import { getDonation, getGift, MINUTE_MS } from '@hometown-tax/contract';
import { vi } from 'vitest';
import { createGift } from '../support/catalogue';
import { donate } from '../support/donations';

export const minutes = (count) => count * MINUTE_MS;
export const withKey = (key) => ({ 'idempotency-key': key });
export const about = ({ id }) => ({ params: { id } });
export const reread = (donor, donation) => donor.call(getDonation, about(donation));
export const stockOf = async (server, gift) => (await server.guest.call(getGift, about(gift))).stock;

/** The state in the database, read without the look-up that a donor's read sets off. */
export const storedState = async (server, { id }) =>
  (await server.query('select state from donations where id = $1', [id]))[0].state;

/** A new donor's unpaid donation of one of five gifts. */
export async function unpaidDonation(server) {
  const [donor, gift] = await Promise.all([server.donor(), createGift(server, { stock: 5 })]);
  return { donor, gift, donation: await donate(donor, gift) };
}

export async function allCharges(server) {
  const charges = [];
  const { processor } = server.services;
  for await (const charge of processor.listCharges({ from: new Date(0), until: new Date('2200-01-01') })) {
    charges.push(charge);
  }
  return charges;
}

/** What the processor's own books say of a donation: `paid` or `refunded` for each charge. */
export const chargesOf = async (server, { receiptNo }) =>
  (await allCharges(server))
    .filter((charge) => charge.receiptNo === receiptNo)
    .map(({ status }) => status)
    .sort();

/** Puts `fault(real, argument)` in the place of a processor's method, until mocks are restored. */
export async function tamper(server, method, fault, { once = true } = {}) {
  const { processor } = server.services;
  const real = processor[method].bind(processor);
  const spy = vi.spyOn(processor, method);
  return spy[once ? 'mockImplementationOnce' : 'mockImplementation']((argument) => fault(real, argument));
}

export const outage = (server, method) =>
  tamper(server, method, () => Promise.reject(new Error('down')), { once: false });

/** Holds the next charge at the processor, `before` or `after` it is booked, until `release` is called. */
export async function holdNextCharge(server, when) {
  let release, arrive;
  const released = new Promise((resolve) => (release = resolve));
  const arrived = new Promise((resolve) => (arrive = resolve));
  await tamper(server, 'charge', async (real, request) => {
    const early = when === 'after' ? await real(request) : undefined;
    arrive();
    await released;
    return early ?? real(request);
  });
  return { arrived, release };
}

export const postForm = (server, url, fields) =>
  server.app.inject({
    method: 'POST',
    url,
    payload: new URLSearchParams(fields).toString(),
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  });

export const answerChallenge = (server, { openPayment }, answer) =>
  postForm(server, openPayment.challengeUrl, { answer });
