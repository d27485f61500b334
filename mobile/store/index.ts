import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from './api/api';
import { listeners } from './listeners';
import { bannerSlice } from './notifications/bannerSlice';
import { connectionSlice } from './offline/connectionSlice';
import { wantedValuesSlice } from './offline/wantedValuesSlice';
import { sessionSlice } from './session/sessionSlice';

const reducer = combineSlices(api, sessionSlice, connectionSlice, wantedValuesSlice, bannerSlice);

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, unknown, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, AppState, unknown, UnknownAction>;
export type AppStore = Omit<EnhancedStore<AppState>, 'dispatch'> & { dispatch: AppDispatch };

export function createStore(): AppStore {
  return configureStore({
    reducer,
    // Actions carry passwords and card numbers, which no browser extension may read.
    devTools: false,
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    // By default the store's news is drawn within an animation frame, which makes that frame a long one.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'timer', timeout: 0 } }),
  });
}
