import type { Area } from '../area';

export type ShipmentsParams = {
  ParcelPreferences: { donationId: string; parcelId: string };
};

export const shipmentsArea: Area<ShipmentsParams> = { screens: {} };
