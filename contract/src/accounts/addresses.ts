import { z } from 'zod';
import { bareDigits, emptyReply, endpoint, id, idParams, line, listOf, prefecture, rule } from '../core';

export const MAX_ADDRESSES = 20;

export const postalCode = z
  .string()
  .max(20)
  .overwrite(bareDigits)
  .check(
    rule((value) => /^\d{7}$/.test(value), {
      ja: '郵便番号は7桁で入力してください。',
      en: 'A postal code has 7 digits.',
    }),
  );

const phone = z
  .string()
  .max(30)
  .overwrite((typed) => bareDigits(typed).replace(/^\+810?/, '0'))
  .check(
    rule((value) => /^0\d{9,10}$/.test(value), {
      ja: '電話番号は0から始まる10桁または11桁で入力してください。',
      en: 'A phone number has 10 or 11 digits and starts with 0.',
    }),
  );

export const postalAddressFields = z.object({
  postalCode,
  prefecture,
  city: line(1, 50),
  line1: line(1, 100),
  line2: line(0, 100).nullish(),
});
export type PostalAddress = z.output<typeof postalAddressFields>;

export const addressFields = postalAddressFields.extend({ recipientName: line(1, 50), phone });
export type AddressFields = z.output<typeof addressFields>;

export const address = addressFields.extend({ id });
export type Address = z.output<typeof address>;

export const listAddresses = endpoint({
  method: 'GET',
  path: '/addresses',
  access: 'donor',
  summary: 'List saved delivery addresses',
  reply: listOf(address),
});

export const createAddress = endpoint({
  method: 'POST',
  path: '/addresses',
  access: 'donor',
  summary: 'Save a delivery address',
  body: addressFields,
  reply: address,
});

export const updateAddress = endpoint({
  method: 'PATCH',
  path: '/addresses/:id',
  access: 'donor',
  summary: 'Change a saved address; donations keep the address they were made with',
  params: idParams,
  body: addressFields.partial(),
  reply: address,
});

export const deleteAddress = endpoint({
  method: 'DELETE',
  path: '/addresses/:id',
  access: 'donor',
  summary: 'Delete a saved address',
  params: idParams,
  reply: emptyReply,
});

export const lookUpPostalCode = endpoint({
  // A POST keeps the postal code out of URLs.
  method: 'POST',
  path: '/postal-codes/lookup',
  access: 'anyone',
  summary: 'Find the places that a postal code covers',
  body: z.object({ postalCode }),
  reply: listOf(z.object({ prefecture, city: z.string(), town: z.string() })),
});
