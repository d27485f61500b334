import type { AddressFields, DonorIdentity, PostalAddress, Prefecture } from '@hometown-tax/contract';

/** No prefecture is chosen yet, which the schema refuses. */
const blankPostalAddress: PostalAddress = {
  postalCode: '',
  prefecture: '' as Prefecture,
  city: '',
  line1: '',
  line2: '',
};

export const blankAddress: AddressFields = { ...blankPostalAddress, recipientName: '', phone: '' };
export const blankIdentity: DonorIdentity = { name: '', address: blankPostalAddress };

/** Most donors have gifts sent to where they are registered. */
export function identityFrom({
  recipientName,
  postalCode,
  prefecture,
  city,
  line1,
  line2,
}: AddressFields): DonorIdentity {
  return { name: recipientName, address: { postalCode, prefecture, city, line1, line2: line2 ?? '' } };
}

export const isSamePlace = (a: PostalAddress, b: PostalAddress): boolean =>
  addressLines(a).join() === addressLines(b).join();

/** As it goes on a parcel, so it stays in Japanese order in every language. */
export function addressLines({ postalCode, prefecture, city, line1, line2 }: PostalAddress): string[] {
  const lines = [`〒${postalCode.slice(0, 3)}-${postalCode.slice(3)}`, `${prefecture}${city}${line1}`];
  return line2 ? [...lines, line2] : lines;
}
