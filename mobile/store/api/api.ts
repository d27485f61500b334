import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';
import { tagTypes } from './tags';

const FRESH_SECONDS = 30;

/** Areas add their endpoints with `defineQuery`, `definePagedQuery` and `defineMutation`. */
export const api = createApi({
  baseQuery,
  tagTypes,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: FRESH_SECONDS,
  endpoints: () => ({}),
});
