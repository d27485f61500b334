import { api } from './api';

export { skipToken } from '@reduxjs/toolkit/query';
export { isTransient, toApiError, type ApiError } from '@/services/apiError';
export type { Cached } from '@/services/replyCache';
export { defineMutation } from './defineMutation';
export { definePagedQuery, type Pages } from './definePagedQuery';
export { defineQuery } from './defineQuery';
export type { Read } from './read';
export { balanceTags, donationTags, type Tag } from './tags';

export const { invalidateTags } = api.util;
