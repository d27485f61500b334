import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { isTransient, toApiError } from '@/store/api';

type Send<Reply> = (headers: Record<string, string>) => Promise<Reply>;

/** Sends a request under a new key, unless it repeats the last one and that never got its answer. */
export function useIdempotencyKey(): <Reply>(request: object, send: Send<Reply>) => Promise<Reply> {
  const unanswered = useRef<{ request: string; key: string }>(undefined);
  return async (request, send) => {
    const text = JSON.stringify(request);
    const key = unanswered.current?.request === text ? unanswered.current.key : randomUUID();
    unanswered.current = undefined;
    try {
      return await send({ 'Idempotency-Key': key });
    } catch (failure) {
      if (isTransient(toApiError(failure))) unanswered.current = { request: text, key };
      throw failure;
    }
  };
}
