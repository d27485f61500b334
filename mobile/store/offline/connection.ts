import { getHealth } from '@hometown-tax/contract';
import NetInfo from '@react-native-community/netinfo';
import { AppState as Foreground } from 'react-native';
import type { AppState, AppThunk } from '..';
import { defineQuery } from '../api';
import { api } from '../api/api';
import { listen } from '../listeners';
import { networkChanged, selectOffline } from './connectionSlice';

const FIRST_PROBE_MS = 1_000;
const LONGEST_PROBE_MS = 15_000;
const healthQuery = defineQuery(getHealth);

/** Follows the network and the app's coming to the front, until the returned function is called. */
export const watchDevice = (): AppThunk<() => void> => (dispatch) => {
  // Left alone, netinfo would probe a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
    dispatch(networkChanged(isConnected !== false)),
  );
  const foreground = Foreground.addEventListener('change', (state) => {
    // iOS tells an app in the background nothing of the network.
    if (state === 'active') void NetInfo.refresh();
    dispatch(state === 'active' ? api.internalActions.onFocus() : api.internalActions.onFocusLost());
  });
  return () => {
    stopNetwork();
    foreground.remove();
  };
};

listen({
  predicate: (_action, now, before) => selectOffline(before) && !selectOffline(now),
  effect: (_action, { dispatch }) => void dispatch(api.internalActions.onOnline()),
});

const serverIsAway = ({ connection }: AppState): boolean =>
  connection.hasNetwork && !connection.serverAnswers;

// Nothing announces a server's return, so it is asked, less and less often.
listen({
  predicate: (_action, now, before) => serverIsAway(now) && !serverIsAway(before),
  effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
    cancelActiveListeners();
    for (let wait = FIRST_PROBE_MS; serverIsAway(getState()); wait = Math.min(wait * 1.5, LONGEST_PROBE_MS)) {
      await delay(wait);
      await dispatch(healthQuery.fetch()).catch(() => undefined);
    }
  },
});
