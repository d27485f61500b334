import {
  DAY_MS,
  endCampaign,
  enterCampaign,
  listAllCampaigns,
  listCampaigns,
  offerCampaign,
  publishCampaign,
} from '@hometown-tax/contract';
import { afterEach, expect, it } from 'vitest';
import { campaignFieldsAt, createCampaign, enter } from '../support/campaigns';
import { useServer } from '../support/server';

const server = useServer();
const inDays = (days) => new Date(server.services.clock.now().getTime() + days * DAY_MS).toISOString();
afterEach(() => server.advance(10 * DAY_MS));

it.each([
  ['pointsRuleAcknowledged', { pointsRuleAcknowledged: undefined }],
  ['pointsRuleAcknowledged', { pointsRuleAcknowledged: false }],
  ['rateBp', { rateBp: 1401 }],
  ['capPoints', { capPoints: 0 }],
  ['endAt', { endAt: '2020-01-01T00:00:00+09:00' }],
  ['startAt', { startAt: 'tomorrow' }],
])('refuses a campaign with a bad %s', async (field, given) => {
  const body = campaignFieldsAt(server.services.clock.now(), given);
  expect(await server.operator.refusal(publishCampaign, { body })).toMatchObject({ status: 400, field });
});

it('lists and takes entries only while a campaign runs', async () => {
  const donor = await server.signUp();
  const { id } = await createCampaign(server, { startAt: inDays(1), endAt: inDays(2) });
  const expectClosed = async () => {
    expect((await server.guest.call(listCampaigns)).items).toEqual([]);
    expect(await donor.refusal(enterCampaign, { params: { id } })).toMatchObject({
      code: 'campaign_not_running',
    });
  };

  await expectClosed();
  await server.advance(1.5 * DAY_MS);
  expect((await server.guest.call(listCampaigns)).items).toMatchObject([
    { id, status: 'active', entry: null },
  ]);
  await server.advance(DAY_MS);
  await expectClosed();
});

it("keeps a donor's first entry, and shows it to them alone", async () => {
  const [donor, other, campaign] = [
    await server.signUp(),
    await server.signUp(),
    await createCampaign(server),
  ];
  const [first, second] = await Promise.all([enter(donor, campaign), enter(donor, campaign)]);
  expect(second).toEqual(first);
  expect((await donor.call(listCampaigns)).items).toMatchObject([{ entry: first }]);
  expect((await other.call(listCampaigns)).items).toMatchObject([{ entry: null }]);
});

it('offers the campaign that gives most for an amount', async () => {
  const donor = await server.signUp();
  const offerFor = async (amount) => (await donor.call(offerCampaign, { body: { amount } })).offer;
  expect(await offerFor(10_000)).toBeNull();

  const capped = await createCampaign(server, { rateBp: 1400, capPoints: 2000 });
  const steady = await createCampaign(server, { rateBp: 500 });
  expect(await offerFor(10_000)).toMatchObject({ points: 1400, campaign: { id: capped.id } });
  expect(await offerFor(100_000)).toMatchObject({ points: 5000, campaign: { id: steady.id } });
  await enter(donor, steady);
  expect(await offerFor(40_000)).toMatchObject({ points: 2000, campaign: { id: steady.id } });
});

it('never starts a campaign that was ended before its start', async () => {
  const { id } = await createCampaign(server, { startAt: inDays(1), endAt: inDays(3) });
  expect(await server.operator.call(endCampaign, { params: { id } })).toMatchObject({ status: 'ended' });
  await server.advance(2 * DAY_MS);
  expect((await server.guest.call(listCampaigns)).items).toEqual([]);
  expect((await server.operator.call(listAllCampaigns)).items[0]).toMatchObject({ id, status: 'ended' });
});
