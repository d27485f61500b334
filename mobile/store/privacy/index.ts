import { downloadAccountData, previewDeletion, requestDeletion, undoDeletion } from '@hometown-tax/contract';
import { defineMutation, defineQuery } from '../api';

export const deletionPreviewQuery = defineQuery(previewDeletion, { tags: ['Deletion'] });
export const deletionRequest = defineMutation(requestDeletion);
export const deletionUndo = defineMutation(undoDeletion);
/** Not a query, so that the store keeps no copy of it. */
export const dataDownload = defineMutation(downloadAccountData);
