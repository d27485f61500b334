import { setTimeout as delay } from 'node:timers/promises';
import {
  addShipmentEvent,
  cancelOwnDonation,
  createDonation,
  enterCampaign,
  getDonation,
  isPaid,
  payDonation,
  publishCampaign,
  refreshSession,
  updateDeductionPlan,
} from '@hometown-tax/contract';
import { createGift, MUNICIPALITY_CODES } from '../support/catalogue';
import { CARDS, orderOf } from '../support/donations';

export const LIMIT = 1_000_000;
export const RATE_BP = 1400;
export const CAP_POINTS = 20_000;
const RETRIES = 5;
const JOURNEY = ['preparing', 'shipped', 'in_transit', 'delivered'];

/** Donors and an operator who act at random on the same few donations, and remember what they were told. */
export async function gatherCrowd(world, random, { year, donorCount, stock }) {
  const operator = await world.signInOperator();
  const terms = {
    startAt: `${year}-01-01T00:00:00+09:00`,
    endAt: `${year + 9}-01-01T00:00:00+09:00`,
    rateBp: RATE_BP,
    capPoints: CAP_POINTS,
  };
  const campaign = await operator.call(publishCampaign, {
    body: { title: '試験', ...terms, pointsRuleAcknowledged: true },
  });
  const gifts = await Promise.all(
    MUNICIPALITY_CODES.map((municipalityCode, index) =>
      // The first is scarce, so that it sells out and comes back again and again.
      createGift(
        { operator },
        { municipalityCode, donationAmount: 7001 * (index + 1), stock: index === 0 ? 5 : stock },
      ),
    ),
  );
  const donors = [];
  while (donors.length < donorCount) {
    const donor = await world.donor();
    await donor.call(enterCampaign, { params: campaign });
    await donor.call(updateDeductionPlan, { params: { year }, body: { simulatedLimit: LIMIT } });
    donors.push(donor);
  }

  const known = [];
  const statuses = {};
  let keys = 0;

  async function renew(donor) {
    const { status, body } = await world.guest.send(refreshSession, {
      body: { refreshToken: donor.refreshToken },
    });
    if (status === 200)
      Object.assign(donor, world.withToken(body.accessToken), { refreshToken: body.refreshToken });
  }

  /** Sends as the app does: the same request again when there is no clear answer. */
  async function send(caller, endpoint, input) {
    let reply;
    for (let attempt = 0; attempt < RETRIES; attempt++) {
      reply = await caller.send(endpoint, input);
      statuses[reply.status] = (statuses[reply.status] ?? 0) + 1;
      if (reply.status === 401)
        await (caller.renewing ??= renew(caller).finally(() => (caller.renewing = undefined)));
      else if (reply.status !== 0 && reply.status < 500) break;
      else await delay(20 * 3 ** attempt);
    }
    return reply;
  }

  const keyed = (input) => ({ ...input, headers: { 'idempotency-key': `key-${keys++}` } });
  const sometimesTwice = (call) => Promise.all(random.chance(0.15) ? [call(), call()] : [call()]);
  const note = (donation, { status, body }) => {
    if (status === 200 && isPaid(body.state)) donation.toldPaid = true;
  };

  async function donate() {
    const donor = random.pick(donors);
    const input = keyed({ body: orderOf(donor, random.pick(gifts), { quantity: 1 + random.below(3) }) });
    const made = (await sometimesTwice(() => send(donor, createDonation, input))).filter(
      ({ status }) => status === 200,
    );
    if (made.length > 0)
      known.push({
        donor,
        params: { id: made[0].body.id },
        ids: new Set(made.map(({ body }) => body.id)),
        step: 0,
      });
  }

  async function pay(donation) {
    const card = random.pick([
      CARDS.accepted,
      CARDS.accepted,
      CARDS.accepted,
      CARDS.refused,
      CARDS.lostReply,
      CARDS.challenge,
    ]);
    const input = keyed({
      params: donation.params,
      body: { card, acknowledgedWarnings: random.chance(0.2) ? [] : undefined },
    });
    for (const reply of await sometimesTwice(() => send(donation.donor, payDonation, input)))
      note(donation, reply);
  }

  async function cancel(donation) {
    donation.askedToCancel = true;
    await send(donation.donor, cancelOwnDonation, { params: donation.params });
  }

  async function ship(donation) {
    const status = JOURNEY[donation.step];
    if (!status || !donation.toldPaid) return pay(donation);
    if (
      (await send(operator, addShipmentEvent, { params: donation.params, body: { status } })).status === 200
    ) {
      donation.step = Math.max(donation.step, JOURNEY.indexOf(status) + 1);
    }
  }

  const look = async (donation) =>
    note(donation, await send(donation.donor, getDonation, { params: donation.params }));
  const actions = [donate, donate, donate, pay, pay, pay, pay, cancel, ship, ship, ship, look];

  return {
    operator,
    gifts,
    donors,
    known,
    statuses,
    send,
    act: () => (known.length === 0 ? donate() : random.pick(actions)(random.pick(known.slice(-40)))),
  };
}
