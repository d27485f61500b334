import { subscribe } from 'node:diagnostics_channel';
import * as api from '@hometown-tax/contract';
import { beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { donateAndPay } from '../support/donations';
import { useServer } from '../support/server';
import { endpointsOf, routeName, sightings, textOf } from './inspection';
import { CONTACT, MARKERS, OUTSIDE_AMOUNT, PRIVATE, SECRET, useEveryFeature } from './markedDonor';
import { inputsNaming, namesOnlyPublicThings, readsOf } from './routeInputs';

const mounted = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', (route) => void mounted.push(route)),
);

const server = useServer({ env: { RATE_LIMITS: 'off' } });
let life, stranger;

beforeAll(async () => {
  life = await useEveryFeature(server);
  stranger = await server.donor();
});

const open = (...access) => endpointsOf(server).filter((endpoint) => access.includes(endpoint.access));
const reads = (...access) => open(...access).filter(({ method }) => method === 'GET');
const holdings = async () => ({ ...(await life.donor.call(api.downloadAccountData)), exportedAt: null });

/** The routes that answer this caller with any status but the expected one. */
async function exceptions(caller, endpoints, expected) {
  const found = [];
  for (const endpoint of endpoints) {
    const { status } = await caller.send(endpoint, readsOf(endpoint, life)[0]);
    if (status !== expected) found.push(`${routeName(endpoint)}: ${status}`);
  }
  return found;
}

/** Every reply that the caller can get from these reads, by route. */
async function repliesTo(caller, endpoints) {
  const replies = {};
  for (const endpoint of endpoints) {
    for (const input of readsOf(endpoint, life)) {
      const reply = await caller.send(endpoint, input);
      expect.soft(reply.status, routeName(endpoint)).toBeLessThan(500);
      replies[routeName(endpoint)] = (replies[routeName(endpoint)] ?? '') + textOf(reply);
    }
  }
  return replies;
}

describe('access rules', () => {
  it('cover every route that the server mounts, apart from the static web builds', () => {
    const declared = endpointsOf(server).map(routeName);
    const served = mounted
      .flatMap(({ method, url }) => [method].flat().map((verb) => routeName({ method: verb, path: url })))
      .filter((name) => !/^(HEAD |GET \/$|GET \/(app|console)\b)/.test(name));
    expect(served.sort()).toEqual(declared.sort());
    expect(open('anyone', 'guestOrDonor', 'donor', 'operator')).toHaveLength(declared.length);
  });

  it('keep everything under /operator to operators, and open only these routes to guests', () => {
    const forOperators = endpointsOf(server).filter(({ path }) => path.startsWith('/operator/'));
    expect(forOperators.filter(({ access }) => access !== 'operator')).toEqual([api.operatorLogIn]);
    expect(open('anyone', 'guestOrDonor').map(routeName).sort()).toEqual(
      [
        ...[api.getHealth, api.getService, api.register, api.logIn, api.refreshSession, api.operatorLogIn],
        ...[api.requestPasswordReset, api.resetPassword, api.undoDeletion, api.lookUpPostalCode],
        ...[
          api.listGifts,
          api.getGift,
          api.getRanking,
          api.getPicture,
          api.listGiftReviews,
          api.getDeliveryOutlook,
        ],
        ...[api.listMunicipalities, api.getMunicipality, api.listPrefectures, api.runSimulation],
        ...[api.listCampaigns, api.getCampaign, api.getAnnouncement],
        ...[api.getPaymentOptions, api.showCardPage, api.submitCardPage, api.showCardReturnPage],
      ]
        .map(routeName)
        .sort(),
    );
  });

  it('put no personal field in a URL', () => {
    const fields = endpointsOf(server).flatMap(({ params, query }) =>
      [params, query].flatMap((schema) => Object.keys(schema?.shape ?? {})),
    );
    expect(fields).toContain('page');
    expect(
      fields.filter((name) => /token|password|mail|donor|salary|address|postal|phone|card/i.test(name)),
    ).toEqual([]);
  });
});

describe('a guest', () => {
  it('is refused every donor’s and operator’s route, with or without a made-up token', async () => {
    expect(await exceptions(server.guest, open('donor', 'operator'), 401)).toEqual([]);
    expect(await exceptions(server.withToken('made-up'), open('donor', 'operator'), 401)).toEqual([]);
  });

  it('reads nothing of a donor but their published review', async () => {
    const replies = await repliesTo(server.guest, reads('anyone', 'guestOrDonor'));
    expect(
      sightings({ ...MARKERS, id: life.donor.id, donation: life.donations.delivered.id }, replies),
    ).toEqual(['displayName in GET /gifts/:id/reviews', 'review in GET /gifts/:id/reviews']);
  });
});

describe('another donor', () => {
  it('is refused every operator’s route', async () => {
    expect(await exceptions(stranger, open('operator'), 403)).toEqual([]);
  });

  it('reads nothing of the donor through any route', async () => {
    const replies = await repliesTo(stranger, reads('donor', 'guestOrDonor'));
    expect(
      sightings({ ...PRIVATE, ...CONTACT, ...SECRET, OUTSIDE_AMOUNT, id: life.donor.id }, replies),
    ).toEqual([]);
  });

  it('has a try at every route that takes an id', () => {
    const takesId = ({ params, query, body }) =>
      [params, query, body].some(
        (schema) =>
          schema &&
          /"format":"(uuid|guid)"/.test(
            JSON.stringify(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })),
          ),
      );
    // These two act only on ids that they find among the caller's own rows, and have tests of their own.
    const tried = [
      ...inputsNaming(life).map(([endpoint]) => endpoint),
      api.requestDeletion,
      api.takeQueuedPushes,
    ];
    const untried = open('donor', 'guestOrDonor').filter(
      (endpoint) => takesId(endpoint) && !namesOnlyPublicThings(endpoint) && !tried.includes(endpoint),
    );
    expect(untried.map(routeName)).toEqual([]);
  });

  it('changes nothing of the donor’s by naming it, and is told that it does not exist', async () => {
    const before = await holdings();
    const own = await donateAndPay(stranger, life.gift);
    const mixed = [
      [api.changeParcelPreferences, { params: own.parcels[0], body: { addressId: life.donor.addressId } }],
    ];
    const readdress = (parcelId) =>
      stranger.refusal(api.readdressParcels, {
        params: { id: stranger.addressId },
        body: { parcelIds: [parcelId] },
      });
    expect(await readdress(life.donations.paid.parcels[0].id)).toEqual(await readdress(crypto.randomUUID()));
    // These ignore an id that is not the caller's.
    const ignoring = [api.previewPaymentWarnings, api.markNotificationsRead, api.createOutsideDonation];
    for (const [endpoint, input] of [...inputsNaming(life), ...mixed]) {
      const reply = await stranger.send(endpoint, input);
      if (!ignoring.includes(endpoint)) expect.soft(reply.status, routeName(endpoint)).toBe(404);
      expect.soft(sightings(MARKERS, { [routeName(endpoint)]: textOf(reply) })).toEqual([]);
    }
    expect(await holdings()).toEqual(before);
  });
});

describe('an operator', () => {
  it('is refused every donor’s route', async () => {
    expect(await exceptions(server.operator, open('donor'), 403)).toEqual([]);
  });

  it('never sees a salary, family or limit', async () => {
    const replies = await repliesTo(server.operator, reads('operator', 'guestOrDonor'));
    replies.points = textOf(
      await server.operator.send(api.lookUpDonorPoints, { body: { donor: CONTACT.email } }),
    );
    expect(sightings({ ...PRIVATE, ...SECRET, OUTSIDE_AMOUNT }, replies)).toEqual([]);
    const shapes = open('operator')
      .filter(({ reply }) => reply !== 'file')
      .map(({ reply }) => JSON.stringify(z.toJSONSchema(reply, { unrepresentable: 'any' })));
    expect(shapes.join().match(/"(salary|spouse|dep[A-Z\d]\w*|socialInsurance|\w*[lL]imit)":/g)).toBeNull();
  });

  it('leaves an audit entry with every reply that holds a name, address or phone number', async () => {
    const identifying = Object.fromEntries(
      Object.entries(CONTACT).filter(([name]) => !/^(problem|note|away|retraction)/.test(name)),
    );
    const entries = async () => (await server.query('select from audit_log')).length;
    const showing = new Set();
    for (const endpoint of reads('operator')) {
      for (const input of readsOf(endpoint, life)) {
        const before = await entries();
        const reply = textOf(await server.operator.send(endpoint, input));
        if (sightings(identifying, { reply }).length === 0) continue;
        showing.add(endpoint);
        expect.soft(await entries(), routeName(endpoint)).toBeGreaterThan(before);
      }
    }
    expect([...showing]).toEqual(
      expect.arrayContaining([api.revealParcelAddress, api.downloadParcelExport, api.exportDonorReport]),
    );
  });
});

describe('a locked donor', () => {
  it('is refused every route, and cannot sign in or refresh', async () => {
    const locked = await server.donor();
    await locked.call(api.requestDeletion, { body: { password: locked.password } });
    expect(await exceptions(locked, open('donor', 'guestOrDonor', 'operator'), 401)).toEqual([]);
    expect(await server.guest.refusal(api.logIn, { body: locked })).toMatchObject({ code: 'account_locked' });
    expect(await server.guest.refusal(api.refreshSession, { body: locked })).toMatchObject({ status: 401 });
  });
});

describe('the donor', () => {
  it('gets every personal reply as no-store, as an operator does', async () => {
    for (const [caller, endpoints] of [
      [life.donor, reads('donor', 'guestOrDonor')],
      [server.operator, reads('operator')],
    ]) {
      for (const endpoint of endpoints) {
        for (const input of readsOf(endpoint, life)) {
          expect
            .soft((await caller.send(endpoint, input)).headers['cache-control'], routeName(endpoint))
            .toBe('no-store');
        }
      }
    }
  });

  it('can make each call that the other donor could not', async () => {
    for (const [endpoint, input] of inputsNaming(life)) {
      const { status, headers, body } = await life.donor.send(endpoint, input);
      expect.soft(status, `${routeName(endpoint)} ${JSON.stringify(body.error)}`).toBe(200);
      expect.soft(headers['cache-control']).toBe('no-store');
    }
  });
});
