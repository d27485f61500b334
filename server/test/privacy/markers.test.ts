import * as api from '@hometown-tax/contract';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { useServer } from '../support/server';
import { dumpOf, endpointsOf, filesOf, routeName, rulesOf, sightings } from './inspection';
import {
  CONTACT,
  MARKERS,
  PRIVATE,
  PUBLISHED,
  SECRET,
  TRACKING_NUMBER,
  useEveryFeature,
} from './markedDonor';

// These tests follow one donor in order, from first use to signing up again.
const server = useServer();
let life, donor;

beforeAll(async () => {
  life = await useEveryFeature(server);
  donor = life.donor;
});

const personalTables = () =>
  rulesOf(server)
    .filter(({ kind }) => kind !== 'impersonal')
    .map(({ name }) => name);

async function dataFolder() {
  server.services.log.flush();
  return filesOf(server.services.settings.DATA_DIR);
}

describe('the donor with marker values', () => {
  it('uses every call that can store something of theirs', () => {
    const ending = [api.logOut, api.requestDeletion];
    const unused = endpointsOf(server)
      .filter(({ access, method }) => /donor/i.test(access) && !['GET', 'DELETE'].includes(method))
      .filter((endpoint) => !life.used.has(endpoint) && !ending.includes(endpoint));
    expect(unused.map(routeName)).toEqual([]);
  });

  it('leaves a row in every table that holds donors’ data', async () => {
    const empty = [];
    for (const table of personalTables()) {
      if ((await server.query(`select from "${table}" limit 1`)).length === 0) empty.push(table);
    }
    // The next tests fill these two.
    expect(empty.filter((table) => !['jobs', 'deletion_requests'].includes(table))).toEqual([]);
  });
});

describe('while the account is open', () => {
  it('no marker or token can be read in a dump', async () => {
    const dump = await dumpOf(server);
    expect(sightings({ id: donor.id }, dump)).toContain('id in users.id');
    expect(sightings({ ...MARKERS, token: donor.token, refreshToken: donor.refreshToken }, dump)).toEqual([]);
  });

  it('nor in the log or any other file, apart from the address on demo mail', async () => {
    const files = await dataFolder();
    expect(files['logs/server.log'].toString()).toContain('/donations/:id/pay');
    const seen = sightings({ ...MARKERS, token: donor.token, refreshToken: donor.refreshToken }, files);
    expect(seen.map((sighting) => sighting.split('/')[0])).toEqual(['email in mail']);
    expect(sightings({ id: donor.id, TRACKING_NUMBER }, { log: files['logs/server.log'] })).toEqual([]);
  });

  it('the download holds everything that they gave, and no secret', async () => {
    const download = JSON.stringify(await donor.call(api.downloadAccountData));
    const given = { ...PRIVATE, ...CONTACT, ...PUBLISHED, TRACKING_NUMBER };
    delete given.pushToken;
    // An operator's own note, which the donor never gave or saw.
    delete given.retraction;
    expect(Object.keys(given).filter((name) => !download.includes(String(given[name])))).toEqual([]);
    expect(
      sightings({ ...SECRET, token: donor.token, hash: '$argon2', bytes: '"type":"Buffer"' }, { download }),
    ).toEqual([]);
  });

  it('the download reads every table of donors’ data, apart from the server’s working state', async () => {
    const workingState = [
      'jobs',
      'queued_pushes',
      'password_resets',
      'idempotency_records',
      'deletion_requests',
    ];
    vi.spyOn(console, 'error').mockImplementation(() => undefined);
    vi.spyOn(server.services.limiter, 'consume').mockResolvedValue();
    const unread = [];
    for (const table of personalTables().filter((name) => !workingState.includes(name))) {
      await server.query(`alter table "${table}" rename to hidden_table`);
      if ((await donor.send(api.downloadAccountData)).status === 200) unread.push(table);
      await server.query(`alter table hidden_table rename to "${table}"`);
    }
    vi.restoreAllMocks();
    expect(unread).toEqual([]);
  });
});

describe('after erasure', () => {
  const totals = () =>
    server.query(`select municipality_id, fiscal_year, state, sum(amount) as amount, count(*) as count
      from donations where paid_at is not null group by 1, 2, 3 order by 1, 2, 3`);
  let totalsBefore, paymentRefs;

  beforeAll(async () => {
    totalsBefore = await totals();
    paymentRefs = await server.query(`select payment_ref from donations where payment_ref is not null`);
    const { eraseBy } = await donor.call(api.requestDeletion, { body: { password: donor.password } });
    await server.catchUp();
    await server.setClock(eraseBy);
  });

  it('no row holds their id, a marker, a tracking number or a payment reference', async () => {
    expect(paymentRefs.length).toBeGreaterThan(0);
    const traces = {
      ...MARKERS,
      TRACKING_NUMBER,
      id: donor.id,
      addressId: donor.addressId,
      ...Object.fromEntries(paymentRefs.map(({ payment_ref }, index) => [`paymentRef${index}`, payment_ref])),
    };
    expect(sightings(traces, await dumpOf(server))).toEqual([]);
  });

  it('no marker is left in the data folder', async () => {
    const files = await dataFolder();
    expect(sightings(MARKERS, files)).toEqual([]);
    expect(Object.keys(files).filter((path) => path.startsWith('mail'))).toEqual([]);
  });

  it('only their donations are left, and nothing else names those', async () => {
    const ids = Object.fromEntries(Object.entries(life.donations).map(([kind, { id }]) => [kind, id]));
    const places = sightings(ids, await dumpOf(server)).map((sighting) => sighting.split(' in ')[1]);
    expect([...new Set(places)]).toEqual(['donations.id']);
  });

  it('a donation keeps its receipt number, municipality, gift, amount, day and state, and no more', async () => {
    const gift = ['gift_id', 'gift_title', 'gift_picture', 'shipping_terms', 'quantity', 'took_stock'];
    const date = ['fiscal_year', 'created_at', 'paid_at', 'cancelled_at'];
    const kept = ['id', 'receipt_no', 'municipality_id', 'amount', 'state', ...gift, ...date];
    const rows = await server.query('select * from donations');
    expect(rows.map((row) => row.receipt_no).sort()).toEqual(
      Object.values(life.donations)
        .map(({ receiptNo }) => receiptNo)
        .sort(),
    );
    for (const row of rows) {
      expect(Object.keys(row).filter((column) => row[column] !== null && !kept.includes(column))).toEqual([]);
      // An exact time would tie together the donations of one sitting.
      const times = Object.values(row).filter((value) => value instanceof Date);
      expect(times).toEqual(times.map((time) => api.startOfJapanDay(api.japanDay(time))));
    }
  });

  it('municipality totals change only by the cancellation they had asked for, and the rating drops their review', async () => {
    const asked = totalsBefore.find(({ state }) => state === 'preparing');
    const withIt = (row) => ({ ...row, amount: row.amount + asked.amount, count: row.count + asked.count });
    expect(await totals()).toEqual(
      totalsBefore
        .filter((row) => row !== asked)
        .map((row) => (row.state === 'cancelled' ? withIt(row) : row)),
    );
    expect(await server.guest.call(api.getGift, { params: life.gift })).toMatchObject({ reviewCount: 0 });
  });

  it('the console still shows the donations, and has nothing left to ship', async () => {
    const { items } = await server.operator.call(api.operatorListDonations);
    expect(items).toHaveLength(Object.keys(life.donations).length);
    for (const params of items) await server.operator.call(api.operatorGetDonation, { params });
    expect((await server.operator.call(api.listDeskParcels)).items).toEqual([]);
    expect((await server.operator.call(api.listAttentionItems)).items).toEqual([]);
    expect((await server.operator.call(api.listFailingJobs)).items).toEqual([]);
  });

  it('the same email signs up again and sees nothing', async () => {
    const again = await server.signUp({ email: CONTACT.email });
    const download = JSON.stringify(await again.call(api.downloadAccountData));
    expect(again.id).not.toBe(donor.id);
    expect(sightings({ ...MARKERS, gift: life.gift.id }, { download })).toEqual(['email in download']);
    expect((await again.call(api.listDonations)).items).toEqual([]);
    expect(await again.call(api.listPoints)).toMatchObject({ items: [], balance: 0 });
  });
});
