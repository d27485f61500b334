import type { PostalAddress } from '../accounts';
import type { Wording } from '../core';

export const ownMunicipalityReason: Wording = {
  ja: '住民票のある自治体からは、制度上、返礼品を受け取れません。ほかの自治体の返礼品をお選びください。',
  en: 'By law, the municipality where you are registered cannot send you a gift. Choose one from elsewhere.',
};

const folded = (place: string): string =>
  place
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/[ヶがガ]/g, 'ケ')
    // Japan Post keeps the old characters in these two towns' names.
    .replace('檮原', '梼原')
    .replace('須惠', '須恵');

const county = /^.{1,4}?郡/;
const island = /^[^市区町村]{1,4}?島/;

/**
 * Whether an address lies in a municipality. People write a town after its county or island
 * (白糠郡白糠町, 八丈島八丈町), a ward after its city (札幌市中央区), and sometimes the prefecture again.
 */
export function livesIn(address: PostalAddress, municipality: { prefecture: string; name: string }): boolean {
  if (address.prefecture !== municipality.prefecture) return false;
  // A prefecture takes donations in its own name too.
  if (municipality.name === municipality.prefecture) return true;
  const place = folded(address.city + address.line1).replace(new RegExp(`^${address.prefecture}`), '');
  const name = folded(municipality.name);
  const prefixes = /[町村]$/.test(name) ? [county, island] : [];
  return [place, ...prefixes.map((prefix) => place.replace(prefix, ''))].some((rest) =>
    rest.startsWith(name),
  );
}
