import { getGift, getMunicipality, getRanking, listGifts, listMunicipalities } from '@hometown-tax/contract';
import { definePagedQuery, defineQuery } from '../api';

export const giftPages = definePagedQuery(listGifts, { tags: ['Gifts'], offline: true });

/** One page alone, to have it on the device before it is needed. */
export const giftPageQuery = defineQuery(listGifts, { offline: true });

// A donation moves the ranking, and donating makes every `Gift` stale.
export const rankingPages = definePagedQuery(getRanking, { tags: ['Gifts', 'Gift'], offline: true });

export const giftQuery = defineQuery(getGift, {
  tags: ({ params }) => [{ type: 'Gift', id: params.id }],
  offline: true,
});

export const municipalityPages = definePagedQuery(listMunicipalities, {
  tags: ['Municipalities'],
  offline: true,
});

export const municipalityQuery = defineQuery(getMunicipality, { tags: ['Municipalities'], offline: true });
