import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { WantedValue } from '@/services/wantedValueStorage';
import { signedOut } from '../session/sessionSlice';

const sameThing = (a: WantedValue, b: WantedValue): boolean => a.queue === b.queue && a.key === b.key;

export const wantedValuesSlice = createSlice({
  name: 'wantedValues',
  initialState: [] as WantedValue[],
  reducers: {
    valueWanted: (state, { payload }: PayloadAction<WantedValue>) => [
      ...state.filter((held) => !sameThing(held, payload)),
      payload,
    ],
    valuesRestored: (state, { payload }: PayloadAction<WantedValue[]>) => [
      ...payload.filter((stored) => !state.some((held) => sameThing(held, stored))),
      ...state,
    ],
    valueSettled: (state, { payload }: PayloadAction<WantedValue>) =>
      state.filter((held) => !sameThing(held, payload) || held.value !== payload.value),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => []),
});

export const { valueWanted, valuesRestored, valueSettled } = wantedValuesSlice.actions;
