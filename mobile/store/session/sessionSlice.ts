import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { donorId: null as string | null },
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<string>) => ({ donorId: payload }),
    signedOut: () => ({ donorId: null }),
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;

/** The server refused this donor's refresh token. */
export const sessionRefused = createAction<string>('session/refused');
