import { defaultSerializeQueryArgs, type BaseQueryFn } from '@reduxjs/toolkit/query';
import { localError, toApiError, type ApiError } from '@/services/apiError';
import { credentials } from '@/services/credentials';
import { EVERYONE } from '@/services/deviceDatabase';
import { send, SessionEnded, type ApiRequest } from '@/services/http';
import { savedReply, saveReply, type CacheKey } from '@/services/replyCache';
import { serverReached } from '../offline/connectionSlice';
import { sessionRefused } from '../session/sessionSlice';

export interface Call extends ApiRequest {
  /** Keep the reply on the device, and answer with it while the server cannot be reached. */
  offline?: boolean;
}

export type BaseQuery = BaseQueryFn<Call, unknown, ApiError>;

function cacheKeyOf({ access, url, params, data }: Call, donorId: string | undefined): CacheKey {
  // RTK's serialiser sorts keys, so equal requests share a row.
  const request = defaultSerializeQueryArgs({
    endpointName: url,
    queryArgs: { params, data },
    endpointDefinition: undefined as never,
  });
  return { owner: access === 'anyone' ? EVERYONE : (donorId ?? EVERYONE), request };
}

export const baseQuery: BaseQuery = async (call, { dispatch }) => {
  const donorId = credentials.current()?.donorId;
  if (call.access === 'donor' && !donorId) return { error: localError('signedOut', 401) };
  const cacheKey = call.offline ? cacheKeyOf(call, donorId) : undefined;
  try {
    const data = await send(call);
    dispatch(serverReached(true));
    // A reply that lands after sign-out must not refill the cache that was just wiped.
    if (cacheKey && credentials.current()?.donorId === donorId) void saveReply(cacheKey, data, new Date());
    return { data };
  } catch (failure) {
    if (failure instanceof SessionEnded && donorId) dispatch(sessionRefused(donorId));
    const error = toApiError(failure);
    if (error.code !== 'offline') return { error };
    dispatch(serverReached(false));
    const saved = cacheKey && (await savedReply(cacheKey));
    return saved ? { data: saved } : { error };
  }
};
