import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, serverAnswers: true },
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    serverReached(state, { payload }: PayloadAction<boolean>) {
      state.serverAnswers = payload;
    },
  },
  selectors: {
    selectOffline: (state) => !state.hasNetwork || !state.serverAnswers,
  },
});

export const { networkChanged, serverReached } = connectionSlice.actions;
export const { selectOffline } = connectionSlice.selectors;
