import {
  changeParcelPreferences,
  confirmParcelReceived,
  getDeliveryOutlook,
  getParcel,
  listDeliveries,
  listParcelsToReaddress,
  readdressParcels,
  reportParcelProblem,
} from '@hometown-tax/contract';
import { defineMutation, definePagedQuery, defineQuery } from '../api';

export const deliveriesQuery = definePagedQuery(listDeliveries, { tags: ['Deliveries'], offline: true });
export const outlookQuery = defineQuery(getDeliveryOutlook, { tags: ['Deliveries'] });
export const parcelQuery = defineQuery(getParcel, { tags: ['Deliveries'] });
export const outdatedParcelsQuery = defineQuery(listParcelsToReaddress);

const parcelChange = { invalidates: ['Deliveries', 'Donations'] } as const;
export const preferencesUpdate = defineMutation(changeParcelPreferences, parcelChange);
export const readdressing = defineMutation(readdressParcels, parcelChange);
export const problemReporting = defineMutation(reportParcelProblem, parcelChange);
export const receiptConfirmation = defineMutation(confirmParcelReceived, {
  invalidates: ['Deliveries', 'Donations', 'Dashboard', 'Deletion', 'Notifications'],
});
