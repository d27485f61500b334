import {
  cancelOwnDonation,
  changeParcelPreferences,
  createParcelExport,
  downloadParcelExport,
  listAuditLog,
  listExportableSuppliers,
  PAGE_SIZE,
  revealParcelAddress,
} from '@hometown-tax/contract';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { useServer } from '../support/server';
import { addEvent } from '../support/shipments';
import { paidGift, unlimited } from './helpers';

const server = useServer(unlimited);

const exportFor = (body) => server.operator.call(createParcelExport, { body });
const newestAudit = async () => (await server.operator.call(listAuditLog, { query: {} })).items[0];

async function rowsOf({ id }, encoding = 'utf-8') {
  const file = await server.operator.call(downloadParcelExport, { params: { id }, query: { encoding } });
  return Papa.parse(iconv.decode(file, encoding), { header: true, skipEmptyLines: true }).data;
}

test("an export takes one supplier's due parcels, marks them preparing, and leaves them out next time", async () => {
  const recurring = await paidGift(server, { supplier: '山田農園', parcelCount: 3, temperature: 'chilled' });
  const cancelled = await paidGift(server, { supplier: '山田農園' });
  const other = await paidGift(server);
  await cancelled.donor.call(cancelOwnDonation, { params: { id: cancelled.donation.id } });
  await recurring.donor.call(changeParcelPreferences, {
    params: { id: recurring.parcel.id },
    body: { timeSlot: '14-16', awayPeriods: [{ from: '2027-06-23', to: '2027-06-25' }] },
  });
  expect((await server.operator.call(listExportableSuppliers, { query: {} })).items).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ supplier: '山田農園', parcelCount: 1 }),
      expect.objectContaining({ supplier: expect.stringContaining('紋別市') }),
    ]),
  );

  const batch = await exportFor({ supplier: '山田農園' });
  expect(await rowsOf(batch, 'shift_jis')).toMatchObject([
    {
      お客様管理番号: recurring.parcel.reference,
      温度帯: '冷蔵',
      お届け先住所: '東京都千代田区千代田1-1',
      配達時間帯: '14～16時',
      不在期間: '2027/06/23～2027/06/25',
    },
  ]);
  expect(await newestAudit()).toMatchObject({ action: 'export_parcels', rowCount: 1 });
  expect([(await recurring.read()).state, (await other.read()).state]).toEqual(['preparing', 'paid']);
  expect(await recurring.pushes.take()).toHaveLength(1);

  await expect(exportFor({ supplier: '山田農園' })).rejects.toThrow('nothing_to_export');
  expect((await exportFor({ supplier: '山田農園', dueBy: '2027-07-31' })).parcelCount).toBe(1);
  await addEvent(server, recurring.donation, 'shipped', { parcel: 1 });
  expect(await rowsOf(batch)).toEqual([]);
});

test('waiting suppliers are paged, past those that do not match or have nothing due', async () => {
  const names = Array.from({ length: PAGE_SIZE + 2 }, (_, index) => `Farm ${index + 10}`);
  for (const supplier of [...names, 'Dairy', 'Farm 10']) await paidGift(server, { supplier });
  await paidGift(server, { supplier: 'Farm 00', shipWindow: '11月〜12月' });
  const list = (query) => server.operator.call(listExportableSuppliers, { query: { q: 'farm', ...query } });

  const first = await list({});
  const second = await list({ page: first.nextPage });
  expect([first.items.length, second.nextPage]).toEqual([PAGE_SIZE, null]);
  expect([...first.items, ...second.items]).toMatchObject(
    names.map((supplier) => ({ supplier, parcelCount: supplier === 'Farm 10' ? 2 : 1 })),
  );
  expect((await list({ dueBy: '2027-11-01' })).items[0]).toEqual({
    supplier: 'Farm 00',
    parcelCount: 1,
    firstDueFrom: '2027-11-01',
  });
});

test('two exports at once hand each parcel over once', async () => {
  for (let count = 0; count < 3; count++) await paidGift(server, { supplier: '同時' });
  const replies = await Promise.all(
    [1, 2].map(() => server.operator.send(createParcelExport, { body: { supplier: '同時' } })),
  );
  expect(replies.reduce((sum, { body }) => sum + (body.parcelCount ?? 0), 0)).toBe(3);
});

test('cells never run as formulas, and Shift_JIS never corrupts a name', async () => {
  const { parcel } = await paidGift(
    server,
    { supplier: '𠮷田商店' },
    { address: { recipientName: '=1+1', line2: '@home' } },
  );
  const batch = await exportFor({ supplier: '𠮷田商店' });
  await expect(rowsOf(batch, 'shift_jis')).rejects.toThrow(parcel.reference);
  expect(await rowsOf(batch)).toMatchObject([
    { 事業者: '𠮷田商店', お届け先名: "'=1+1", お届け先建物名: "'@home" },
  ]);
});

test('reading an address is audited', async () => {
  const { parcel } = await paidGift(server);
  const { preferences } = await server.operator.call(revealParcelAddress, { params: { id: parcel.id } });
  expect(preferences.address.recipientName).toBe('試験 太郎');
  expect(await newestAudit()).toMatchObject({ action: 'read_parcel_address', subject: parcel.reference });
});
