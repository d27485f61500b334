import { impersonal } from '../../platform/erasure';
import type { Feature } from '../../platform/feature';
import { loadMunicipalities } from './municipalities';
import { catalogueRoutes } from './routes';
import { dropPastWeeks } from './sales';
import { prepareSearch, retagGifts } from './search/upkeep';
import { giftSales, giftSearch, gifts, municipalities, searchVocabulary } from './tables';

const searchColumns = ['giftId', 'listed', 'tags', 'words', 'amount', 'rankScore'] as const;

export const catalogueFeature: Feature = {
  name: 'catalogue',
  routes: catalogueRoutes,
  jobs: [retagGifts],
  sweeps: [dropPastWeeks],
  async start(services) {
    await loadMunicipalities(services.db);
    await prepareSearch(services);
  },
  erasure: [
    impersonal(municipalities, [
      'id',
      'code',
      'name',
      'nameEn',
      'reading',
      'prefecture',
      'suspended',
      'oneStopAddress',
      'oneStopUrl',
    ]),
    impersonal(gifts, [
      'id',
      'municipalityId',
      'sku',
      'title',
      'category',
      'description',
      'contents',
      'donationAmount',
      'pictures',
      'stock',
      'soldOut',
      'shipWindow',
      'window',
      'temperature',
      'parcelCount',
      'supplier',
      'active',
      'demo',
      'rankScore',
      'ratingAvg',
      'reviewCount',
      'createdAt',
    ]),
    impersonal(giftSearch, [...searchColumns, 'ratingScore', 'reviewScore', 'lookupKeys']),
    impersonal(giftSales, [...searchColumns, 'week', 'sales']),
    impersonal(searchVocabulary, ['singleton', 'fingerprint']),
  ],
};
