import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** How much of the screen's top the push banner takes, so that a toast can show below it. */
export const bannerSlice = createSlice({
  name: 'banner',
  initialState: { height: 0 },
  reducers: { bannerMeasured: (_state, { payload }: PayloadAction<number>) => ({ height: payload }) },
});

export const { bannerMeasured } = bannerSlice.actions;
