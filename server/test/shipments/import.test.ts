import { randomUUID } from 'node:crypto';
import {
  getShipmentImportProgress,
  importShipments,
  MAX_SHIPMENT_IMPORT_ROWS,
  retractShipmentEvent,
} from '@hometown-tax/contract';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { donate } from '../support/donations';
import { notificationsOf } from '../support/notifications';
import { useServer } from '../support/server';
import { trackingNo } from '../support/shipments';
import { attentionFor, importCsv, paidGift, readAtDesk, statusesOf, unlimited } from './helpers';

const server = useServer(unlimited);

const NUMBER = '123456789013';
const TEMPLATE = 'reference,status,carrier,carrierTrackingNo,occurredAt';
const B2_HEADER = 'お客様管理番号,送り状種類,クール区分,伝票番号,出荷予定日,お届け予定日';
const lines = (...rows) => `${rows.join('\r\n')}\r\n`;
const shiftJis = (text) => iconv.encode(text, 'cp932');
const countsOf = ({ applied, skipped, errors }) => [applied, skipped, errors];

describe('formats', () => {
  test.each([
    [
      'B2クラウド',
      'yamato',
      (ref) => shiftJis(lines(B2_HEADER, `"${ref}","0","1","${NUMBER}","2027/06/15","2027/06/16"`)),
    ],
    [
      'B2クラウド without a header',
      'yamato',
      (ref) => shiftJis(lines(`${ref},0,,${NUMBER},2027/06/15,,,山田　花子`)),
    ],
    [
      'e飛伝III',
      'sagawa',
      (ref) =>
        shiftJis(
          lines('お問い合せ送り状No.,お届け先名称１,お客様管理番号,出荷日', `${NUMBER},山田,${ref},20270615`),
        ),
    ],
    [
      'ゆうプリR',
      'japan_post',
      (ref) =>
        shiftJis(
          lines('お問い合わせ番号,お客様側管理番号,仮引受確定作業年月日', `${NUMBER},${ref},20270615`),
        ),
    ],
    ['the template', 'sagawa', (ref) => lines(TEMPLATE, `${ref},集荷,佐川急便,${NUMBER},2027-06-15`)],
    [
      'a template as Excel and people leave it',
      'yamato',
      (ref) =>
        `\uFEFF6月分;;\n\n受付番号;配送状況;配送業者;追跡番号;日時\n;;;;\n ${ref.toLowerCase()} ;荷物受付;ヤマト;１２３４－５６７８－９０１３;2027年6月15日\n\n`,
    ],
  ])('%s', async (_, carrier, fileFor) => {
    const { donation, read } = await paidGift(server);
    expect(countsOf(await importCsv(server, fileFor(donation.receiptNo)))).toEqual([1, 0, []]);
    expect(await read()).toMatchObject({
      state: 'shipped',
      timeline: [{ status: 'shipped', occurredAt: '2027-06-14T15:00:00.000Z', dayOnly: true }],
      parcels: [{ carrier, carrierTrackingNo: NUMBER }],
    });
  });

  test('a file of no known format is refused with the columns that it lacks', async () => {
    const refusal = await server.operator.refusal(importShipments, { body: lines('name,amount', 'a,1') });
    expect(refusal).toMatchObject({ status: 400, code: 'unreadable_file' });
  });
});

test('a preview changes nothing, and says what the import then does', async () => {
  const { donation, pushes, read } = await paidGift(server, { temperature: 'frozen' });
  const ref = donation.receiptNo;
  const file = lines(
    TEMPLATE,
    `${ref},持戻（ご不在）,,,2027/6/15 9:05`,
    `${ref},荷物受付,,${NUMBER},2027/6/14 16:00`,
    `${ref},荷物受付,,${NUMBER},2027/6/14 16:00`,
  );
  const preview = await importCsv(server, file, { carrier: 'yamato', dryRun: true });
  expect(preview.preview[0]).toEqual({
    row: 2,
    cells: [ref, 'Missed delivery', 'Yamato Transport', '', '2027-06-15 09:05'],
  });
  expect((await read()).timeline).toEqual([]);

  const progressId = randomUUID();
  expect(await importCsv(server, file, { carrier: 'yamato', progressId })).toEqual(preview);
  expect(countsOf(preview)).toEqual([2, 1, []]);
  expect((await read()).timeline.map(({ carrierWord }) => carrierWord)).toEqual([
    '荷物受付',
    '持戻（ご不在）',
  ]);
  expect(await pushes.take()).toMatchObject([{ title: 'You missed a delivery' }]);
  expect(await server.operator.call(getShipmentImportProgress, { params: { id: progressId } })).toEqual({
    done: 3,
    total: 3,
  });
});

test('good rows apply, and each bad one is listed with its row and cause', async () => {
  const { donor, gift, donation, read } = await paidGift(server);
  const recurring = (await paidGift(server, { parcelCount: 2 })).donation;
  const unpaid = await donate(donor, gift);
  const ref = donation.receiptNo;
  const bad = [
    [`${ref},shipped,yamato,123456789012,`, /check digit/],
    [`${ref},shipped,,123456789012,`, /check digit/],
    [`${ref},shipped,yamato,4.90715E+11,`, /Excel/],
    ['F00000000000,shipped,,,', /Unknown receipt.*F00000000000/],
    [`${ref},迷子,,,`, /Unknown status.*迷子/],
    [`${ref},shipped,飛脚,,`, /Unknown carrier/],
    [`${ref},shipped,,,06/07/2027`, /year first/],
    [`${ref},delivered,,,2027/7/1`, /future/],
    [`${ref}-2,shipped,,,`, /no such parcel/],
    [`${recurring.receiptNo},shipped,,,`, /several parcels/],
    [`${unpaid.receiptNo},shipped,,,`, /unpaid/],
    [',shipped,,,', /missing/],
  ];
  const report = await importCsv(
    server,
    lines('A title', TEMPLATE, `${ref},preparing,,,`, ...bad.map(([row]) => row)),
  );
  expect(countsOf(report)).toEqual([
    1,
    0,
    bad.map(([, cause], index) => ({ row: index + 4, message: expect.stringMatching(cause) })),
  ]);
  expect(statusesOf(await read())).toEqual(['preparing']);
  expect(await attentionFor(server, unpaid)).toHaveLength(1);
});

test.each([
  ['dated', '2027/6/15 10:00'],
  ['undated', ''],
])('importing a %s row again changes nothing, even after it was retracted', async (_, date) => {
  const { donor, donation, parcel, read } = await paidGift(server);
  const file = lines(TEMPLATE, `${donation.receiptNo},配達完了,,,${date}`);
  await importCsv(server, file);
  await server.advance(3_600_000);
  expect(countsOf(await importCsv(server, file))).toEqual([0, 1, []]);
  expect(await notificationsOf(donor)).toHaveLength(1);

  const [{ id }] = (await readAtDesk(server, parcel)).events;
  await server.operator.call(retractShipmentEvent, { params: { id }, body: { reason: 'Another parcel' } });
  expect(countsOf(await importCsv(server, file))).toEqual([0, 1, []]);
  expect((await read()).state).toBe('paid');
});

test('a file past the limit is refused whole', async () => {
  const { donation, read } = await paidGift(server);
  const body = `reference,status\n${`${donation.receiptNo},shipped\n`.repeat(MAX_SHIPMENT_IMPORT_ROWS + 1)}`;
  expect((await server.operator.refusal(importShipments, { body })).message).toMatch(/100,000 rows/);
  expect((await read()).state).toBe('paid');
});

test('a label file with statuses added is dated by each status, not by the day of shipping', async () => {
  const { donation, read } = await paidGift(server, { temperature: 'frozen' });
  const label = `${donation.receiptNo},${NUMBER},2027/6/12`;
  const file = lines(
    'お客様管理番号,伝票番号,出荷予定日,配送状況,更新日時',
    `${label},荷物受付,2027/6/14 8:00`,
    `${label},ご不在,2027/6/15 9:05`,
  );
  await importCsv(server, file);
  expect(await read()).toMatchObject({
    timeline: [{ occurredAt: '2027-06-11T15:00:00.000Z' }, { occurredAt: '2027-06-15T00:05:00.000Z' }],
    parcels: [{ status: 'absent', carrier: 'yamato', holdUntil: '2027-06-17' }],
  });
});

test.each([
  ['another number', '2027/06/15', `${trackingNo(1)},2027/06/15`, { carrierTrackingNo: trackingNo(1) }],
  ['another day', '2027/07/01', `${NUMBER},2027/07/09`, { shipsOn: '2027-07-09' }],
])('a second label with %s needs attention until the first is retracted', async (_, day, second, settled) => {
  const { donation, parcel, read } = await paidGift(server);
  const header = 'お客様管理番号,伝票番号,出荷予定日';
  await importCsv(server, lines(header, `${donation.receiptNo},${NUMBER},${day}`));
  const { id } = (await readAtDesk(server, parcel)).events.find(({ status }) => status === 'shipped');
  expect(await attentionFor(server, donation)).toEqual([]);

  await importCsv(server, lines(header, `${donation.receiptNo},${second}`));
  expect(await attentionFor(server, donation)).toMatchObject([{ kind: 'two_labels' }]);
  await server.operator.call(retractShipmentEvent, { params: { id }, body: { reason: 'Reprinted' } });
  expect(await attentionFor(server, donation)).toEqual([]);
  expect((await read()).parcels).toMatchObject([settled]);
});

test('a label dated ahead counts at once when the carrier turns out to have the parcel', async () => {
  const { donation, read } = await paidGift(server, { temperature: 'frozen' });
  const ref = donation.receiptNo;
  await importCsv(server, lines('お客様側管理番号,お問い合わせ番号,発送日', `${ref},${NUMBER},20270620`));
  await importCsv(server, lines('reference,status', `${ref},ご不在のため持ち戻り`));
  const { parcels, timeline } = await read();
  expect(timeline.map(({ status }) => status).slice(-2)).toEqual(['shipped', 'absent']);
  expect(parcels).toMatchObject([
    { carrier: 'japan_post', carrierTrackingNo: NUMBER, holdUntil: '2027-06-21' },
  ]);
});

test('a label dated ahead ships on its date', async () => {
  const { donation, read } = await paidGift(server);
  const file = lines(B2_HEADER, `${donation.receiptNo},0,0,${NUMBER},2027/06/17,`);
  await importCsv(server, file);
  expect(countsOf(await importCsv(server, file))).toEqual([0, 1, []]);
  await server.setClock('2027-06-16T23:58:00+09:00');
  expect(await read()).toMatchObject({
    state: 'preparing',
    parcels: [{ shipsOn: '2027-06-17', withSupplier: true }],
  });
  await server.setClock('2027-06-17T00:00:30+09:00');
  expect(await read()).toMatchObject({
    state: 'shipped',
    parcels: [{ shipsOn: null, carrierTrackingNo: NUMBER }],
  });
});
