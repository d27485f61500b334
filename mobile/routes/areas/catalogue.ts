import type { Area } from '../area';

export type CatalogueParams = {
  Ranking: undefined;
  GiftDetail: { giftId: string };
  Municipalities: undefined;
  MunicipalityGifts: { code: string };
};

export const catalogueArea: Area<CatalogueParams> = { screens: {} };
