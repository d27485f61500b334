import { useMemo } from 'react';
import { isTransient, toApiError } from '@/services/apiError';
import { showFailure } from '@/services/toast';
import { wantedValueStorage, type WantedValue } from '@/services/wantedValueStorage';
import type { AppDispatch, AppState, AppThunk } from '..';
import { api } from '../api/api';
import { useAppSelector } from '../hooks';
import { listen } from '../listeners';
import { signedIn } from '../session/sessionSlice';
import { selectOffline } from './connectionSlice';
import { valueSettled, valuesRestored, valueWanted } from './wantedValuesSlice';

const RETRY_MS = 5_000;

type Sender<Value> = (key: string, value: Value) => AppThunk<Promise<unknown>>;
const senders = new Map<string, Sender<never>>();

export interface WantedValues<Value> {
  /** Shows at once, survives a restart, and is sent as soon as the server can be reached. */
  want(key: string, value: Value): AppThunk<Promise<void>>;
  /** What is still on its way, by key. Show it over the server's value. */
  usePending(): Partial<Record<string, Value>>;
}

/** A queue of wanted values. They are never toggles, so sending one twice does no harm. */
export function defineWantedValues<Value>(queue: string, sender: Sender<Value>): WantedValues<Value> {
  senders.set(queue, sender);
  return {
    want: (key, value) => async (dispatch, getState) => {
      const { donorId } = getState().session;
      if (!donorId) return;
      const wanted = { queue, key, value: JSON.stringify(value) };
      const stored = wantedValueStorage.put(donorId, wanted);
      dispatch(valueWanted(wanted));
      await stored;
    },
    usePending() {
      const all = useAppSelector((state) => state.wantedValues);
      return useMemo(
        () =>
          Object.fromEntries(
            all
              .filter((held) => held.queue === queue)
              .map(({ key, value }) => [key, JSON.parse(value) as Value]),
          ),
        [all],
      );
    },
  };
}

/** False when it is worth trying again. A refusal is shown, and the value dropped. */
async function deliver({ queue, key, value }: WantedValue, dispatch: AppDispatch): Promise<boolean> {
  const sender = senders.get(queue);
  try {
    if (sender) await dispatch(sender(key, JSON.parse(value) as never));
  } catch (error) {
    if (isTransient(toApiError(error))) return false;
    showFailure(error);
  }
  // The value stays on show until the replies that it made stale are back.
  await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  return true;
}

const nextToSend = (state: AppState): WantedValue | undefined =>
  selectOffline(state) ? undefined : state.wantedValues[0];

// One at a time and in order, so that the last wish wins.
let sending = false;

listen({
  predicate: (_action, state) => !sending && nextToSend(state) !== undefined,
  effect: async (_action, { delay, dispatch, getState }) => {
    sending = true;
    try {
      for (let next = nextToSend(getState()); next; next = nextToSend(getState())) {
        const { donorId } = getState().session;
        if (!(await deliver(next, dispatch))) await delay(RETRY_MS);
        else {
          if (donorId) await wantedValueStorage.remove(donorId, next);
          dispatch(valueSettled(next));
        }
      }
    } finally {
      sending = false;
    }
  },
});

listen({
  actionCreator: signedIn,
  effect: async ({ payload: donorId }, { dispatch, getState }) => {
    const stored = await wantedValueStorage.list(donorId);
    if (getState().session.donorId === donorId) dispatch(valuesRestored(stored));
  },
});
