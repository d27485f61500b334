import type { AppThunk } from '..';

/** Shows a change at once, sends it, and takes it back if the write fails. Rejects with an `ApiError`. */
export const writeAhead =
  (show: AppThunk<{ undo: () => void }>, write: AppThunk<Promise<unknown>>): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const shown = dispatch(show);
    try {
      await dispatch(write);
    } catch (error) {
      shown.undo();
      throw error;
    }
  };
