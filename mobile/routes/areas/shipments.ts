import { Deliveries } from '@/components/shipments/Deliveries';
import { ParcelPreferences } from '@/components/shipments/ParcelPreferences';
import { ParcelProblem } from '@/components/shipments/ParcelProblem';
import type { Area } from '../area';

export type ShipmentsParams = {
  ParcelPreferences: { parcelId: string };
  ParcelProblem: { parcelId: string };
};

export const shipmentsArea: Area<ShipmentsParams> = {
  tab: { component: Deliveries },
  screens: {
    ParcelPreferences: {
      component: ParcelPreferences,
      path: 'parcels/:parcelId/preferences',
      donorOnly: true,
    },
    ParcelProblem: { component: ParcelProblem, path: 'parcels/:parcelId/problem', donorOnly: true },
  },
};
