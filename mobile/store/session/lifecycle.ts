import { logOut, type SignedIn } from '@hometown-tax/contract';
import { i18n } from '@/i18n';
import { credentials } from '@/services/credentials';
import { erasePersonalData } from '@/services/deviceDatabase';
import { removeSharedFiles } from '@/services/sharing';
import { showToast } from '@/services/toast';
import type { AppDispatch, AppThunk } from '..';
import { defineMutation } from '../api';
import { api } from '../api/api';
import { listen } from '../listeners';
import { sessionRefused, signedIn, signedOut } from './sessionSlice';

type SessionTask = (dispatch: AppDispatch) => unknown;

const FAREWELL_TIMEOUT_MS = 3_000;
const logOutMutation = defineMutation(logOut);

/** Runs after each sign-in, and at start-up when a session is restored. */
export function onSignIn(task: SessionTask): void {
  listen({ actionCreator: signedIn, effect: async (_action, { dispatch }) => void (await task(dispatch)) });
}

/** Runs once the session is gone, whatever ended it. */
export function onSignOut(task: SessionTask): void {
  listen({ actionCreator: signedOut, effect: async (_action, { dispatch }) => void (await task(dispatch)) });
}

export const restoreSession = (): AppThunk<Promise<void>> => async (dispatch) => {
  const stored = await credentials.load();
  if (stored) dispatch(signedIn(stored.donorId));
  // The app may have been closed before the last sign-out had finished wiping.
  else void erasePersonalData();
};

export const beginSession =
  (reply: SignedIn): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await credentials.save(reply);
    dispatch(api.util.resetApiState());
    dispatch(signedIn(reply.user.id));
  };

/** Wipes the tokens, the personal cache and queued edits. For a session that the server has already ended. */
export const forgetSession = (): AppThunk<Promise<void>> => async (dispatch) => {
  const wiped = Promise.all([credentials.clear(), erasePersonalData()]);
  dispatch(signedOut());
  dispatch(api.util.resetApiState());
  await wiped;
  removeSharedFiles();
};

/** Tells the server if it answers soon, and wipes the device either way. */
export const signOut = (): AppThunk<Promise<void>> => async (dispatch) => {
  const told = dispatch(logOutMutation.send()).catch(() => undefined);
  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([told, new Promise((resolve) => (timer = setTimeout(resolve, FAREWELL_TIMEOUT_MS)))]);
  clearTimeout(timer);
  await dispatch(forgetSession());
};

listen({
  actionCreator: sessionRefused,
  effect: async ({ payload: donorId }, { dispatch, getState }) => {
    if (getState().session.donorId !== donorId) return;
    showToast(i18n.t('common:errors.signedOut'), 'bad');
    await dispatch(forgetSession());
  },
});
