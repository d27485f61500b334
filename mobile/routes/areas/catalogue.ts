import { GiftDetail } from '@/components/catalogue/GiftDetail';
import { Municipalities } from '@/components/catalogue/Municipalities';
import { MunicipalityGifts } from '@/components/catalogue/MunicipalityGifts';
import { Ranking } from '@/components/catalogue/Ranking';
import { Search } from '@/components/catalogue/Search';
import { RankingPrefetch } from '@/store/catalogue/search';
import type { Area } from '../area';

export type CatalogueParams = {
  Ranking: undefined;
  GiftDetail: { giftId: string };
  Municipalities: undefined;
  MunicipalityGifts: { code: string };
};

export const catalogueArea: Area<CatalogueParams> = {
  tab: { component: Search },
  background: RankingPrefetch,
  screens: {
    Ranking: { component: Ranking, path: 'ranking' },
    GiftDetail: { component: GiftDetail, path: 'gifts/:giftId' },
    Municipalities: { component: Municipalities, path: 'municipalities' },
    MunicipalityGifts: { component: MunicipalityGifts, path: 'municipalities/:code' },
  },
};
