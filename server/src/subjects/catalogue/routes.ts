import {
  createGift,
  getGift,
  getMunicipality,
  getPicture,
  getRanking,
  listGifts,
  listMunicipalities,
  listPrefectures,
  RANKING_SIZE,
  startOfJapanWeek,
} from '@hometown-tax/contract';
import { onlyRow } from '../../platform/database';
import { handle } from '../../platform/http';
import { wholeList } from '../../platform/paging';
import { notFound } from '../../platform/problems';
import { giftDetail } from './giftViews';
import { findMunicipalities, municipalityByCode } from './municipalities';
import { prefecturePlaces } from './places';
import { saveGifts } from './saveGifts';
import { searchGifts } from './search/searchGifts';

export const catalogueRoutes = [
  handle(listGifts, ({ services, query }) => searchGifts(services, query)),

  handle(getRanking, async ({ services, query }) => {
    const weekStart = startOfJapanWeek(services.clock.now());
    const { items } = await searchGifts(services, { ...query, sort: 'ranking' }, RANKING_SIZE);
    return { ...wholeList(items.map((gift, index) => ({ ...gift, rank: index + 1 }))), weekStart };
  }),

  handle(getGift, ({ services, params }) => giftDetail(services.db, params.id)),

  handle(createGift, ({ services, body }) =>
    services.transaction(async (tx) => giftDetail(tx, onlyRow(await saveGifts(services, tx, [body])).id)),
  ),

  handle(listMunicipalities, ({ services, query }) => findMunicipalities(services.db, query)),

  handle(getMunicipality, ({ services, params }) => municipalityByCode(services.db, params.code)),

  handle(listPrefectures, () =>
    wholeList(prefecturePlaces.map((place) => ({ ...place, name: place.prefecture }))),
  ),

  handle(getPicture, async ({ services: { pictures }, params: { id, size }, reply }) => {
    if (!pictures.has(id, size)) throw notFound();
    const content = await pictures.read(id, size);
    reply.header('cache-control', 'public, max-age=31536000, immutable');
    return { contentType: 'image/webp', content };
  }),
];
