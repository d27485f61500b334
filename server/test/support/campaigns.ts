import { DAY_MS, enterCampaign, publishCampaign } from '@hometown-tax/contract';

/** 14% from now until a day from now, with a cap that is out of reach. */
export function campaignFieldsAt(now, given = {}) {
  return {
    title: 'ポイント祭',
    startAt: now.toISOString(),
    endAt: new Date(now.getTime() + DAY_MS).toISOString(),
    rateBp: 1400,
    capPoints: 1_000_000,
    pointsRuleAcknowledged: true,
    ...given,
  };
}

export const createCampaign = (server, given = {}) =>
  server.operator.call(publishCampaign, { body: campaignFieldsAt(server.services.clock.now(), given) });

export const enter = (donor, { id }) => donor.call(enterCampaign, { params: { id } });
