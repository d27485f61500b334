import {
  createAddress,
  deleteAddress,
  getAccount,
  listAddresses,
  lookUpPostalCode,
  MAX_ADDRESSES,
  setDonorIdentity,
  updateAccount,
  updateAddress,
} from '@hometown-tax/contract';
import { expect, test } from 'vitest';
import { HOME_ADDRESS } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();

test('full-width digits, hyphens and spaces are accepted in a postal code and phone number', async () => {
  const donor = await server.signUp();
  const body = { ...HOME_ADDRESS, postalCode: '〒１００ー０００１', phone: '+81 (90) １２３４−5678' };
  expect(await donor.call(createAddress, { body })).toMatchObject({
    postalCode: '1000001',
    phone: '09012345678',
  });
});

test.each([
  ['postalCode', '123'],
  ['prefecture', '東京'],
  ['city', '  '],
  ['line1', 'a\u0000b'],
  ['recipientName', 'あ'.repeat(51)],
  ['phone', undefined],
])('a bad %s is named in the refusal', async (field, value) => {
  const donor = await server.signUp();
  const refusal = await donor.refusal(createAddress, { body: { ...HOME_ADDRESS, [field]: value } });
  expect(refusal).toMatchObject({ status: 400, code: 'invalid_input', field });
});

test('a refusal is worded in the language of the caller', async () => {
  const body = { postalCode: '12' };
  expect((await server.guest.refusal(lookUpPostalCode, { body })).message).toBe(
    'A postal code has 7 digits.',
  );
  const headers = { 'accept-language': 'ja-JP,en;q=0.8' };
  expect((await server.guest.refusal(lookUpPostalCode, { body, headers })).message).toBe(
    '郵便番号は7桁で入力してください。',
  );
});

test('a postal code gives its place, and an unknown one gives none', async () => {
  const known = await server.guest.call(lookUpPostalCode, { body: { postalCode: '100-0001' } });
  expect(known.items).toEqual([{ prefecture: '東京都', city: '千代田区', town: '千代田' }]);
  expect((await server.guest.call(lookUpPostalCode, { body: { postalCode: '0000000' } })).items).toEqual([]);
});

test('a change keeps the fields that it does not name, and a deleted address is gone', async () => {
  const donor = await server.donor();
  const params = { id: donor.addressId };
  await donor.call(updateAddress, { params, body: { line2: '101号室' } });
  expect((await donor.call(listAddresses)).items).toEqual([{ ...HOME_ADDRESS, ...params, line2: '101号室' }]);
  await donor.call(deleteAddress, { params });
  expect((await donor.call(listAddresses)).items).toEqual([]);
});

test("a donor can neither read nor change another's address", async () => {
  const [owner, other] = [await server.donor(), await server.signUp()];
  const params = { id: owner.addressId };
  expect((await other.call(listAddresses)).items).toEqual([]);
  expect((await other.refusal(updateAddress, { params, body: { city: '港区' } })).status).toBe(404);
  expect((await other.refusal(deleteAddress, { params })).status).toBe(404);
  expect((await owner.call(listAddresses)).items).toMatchObject([HOME_ADDRESS]);
});

test('saved addresses are capped', async () => {
  const donor = await server.signUp();
  const replies = await Promise.all(
    Array.from({ length: MAX_ADDRESSES + 2 }, () => donor.send(createAddress, { body: HOME_ADDRESS })),
  );
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(MAX_ADDRESSES);
});

test('the profile keeps its display name, language and registered address', async () => {
  const donor = await server.signUp();
  const identity = {
    name: '𠮷田 花子',
    address: { postalCode: '0600001', prefecture: '北海道', city: '札幌市中央区', line1: '北1条西2' },
  };
  await donor.call(setDonorIdentity, { body: identity });
  await donor.call(updateAccount, { body: { displayName: 'はな' } });
  await donor.call(updateAccount, { body: { language: 'ja' } });
  expect(await donor.call(getAccount)).toMatchObject({
    email: donor.email,
    displayName: 'はな',
    language: 'ja',
    donor: identity,
  });
});
