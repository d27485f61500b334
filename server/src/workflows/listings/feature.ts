import {
  getManagedGift,
  importGifts,
  listManagedGifts,
  listManagedMunicipalities,
  updateGift,
  updateMunicipality,
  uploadPicture,
} from '@hometown-tax/contract';
import { impersonal } from '../../platform/erasure';
import type { Feature } from '../../platform/feature';
import { handle } from '../../platform/http';
import { changeMunicipality } from '../../subjects/catalogue/municipalities';
import { saveGifts } from '../../subjects/catalogue/saveGifts';
import { importGiftFile } from './import/importGiftFile';
import { managedGiftById, managedGifts, managedMunicipalities } from './lists';
import { importedStocks } from './tables';

export const listingsFeature: Feature = {
  name: 'listings',
  erasure: [impersonal(importedStocks, ['giftId', 'stock'])],
  routes: [
    handle(listManagedMunicipalities, ({ services, query }) => managedMunicipalities(services.db, query)),
    handle(updateMunicipality, ({ services, params, body }) =>
      services.transaction((tx) => changeMunicipality(tx, params.code, body)),
    ),
    handle(listManagedGifts, ({ services, query }) => managedGifts(services.db, query)),
    handle(getManagedGift, ({ services, params }) => managedGiftById(services.db, params.id)),
    handle(updateGift, ({ services, params: { id }, body }) =>
      services.transaction(async (tx) => {
        await saveGifts(services, tx, [{ ...body, id }]);
        return managedGiftById(tx, id);
      }),
    ),
    handle(uploadPicture, async ({ services, file }) => ({ id: await services.pictures.add(file) })),
    handle(importGifts, ({ services, file, query: { dryRun = false }, language }) =>
      importGiftFile(services, file, { dryRun, language }),
    ),
  ],
};
