import { toRequest, type Endpoint, type InputOf, type ReplyOf } from '@hometown-tax/contract';
import { isTransient, toApiError } from '../apiError';
import { send } from '../http';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 10_000;

/** Past the store, which would hold back every refresh until a waiting read of the queue had ended. */
export const callServer = <E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<ReplyOf<E>> =>
  send({ ...toRequest(endpoint, input), access: endpoint.access });

function pause(milliseconds: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const end = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    };
    const timer = setTimeout(end, milliseconds);
    signal.addEventListener('abort', end);
  });
}

/** Tries until the server answers. Undefined if it refuses, or once `signal` is aborted. */
export async function keepTrying<Result>(
  task: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result | undefined> {
  for (let wait = FIRST_RETRY_MS; !signal.aborted; wait = Math.min(wait * 2, LONGEST_RETRY_MS)) {
    try {
      const result = await task();
      return signal.aborted ? undefined : result;
    } catch (error) {
      if (signal.aborted || !isTransient(toApiError(error))) break;
      await pause(wait, signal);
    }
  }
  return undefined;
}
