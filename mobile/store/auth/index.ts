import { logIn, register, requestPasswordReset, resetPassword } from '@hometown-tax/contract';
import type { z } from 'zod';
import { deviceName } from '@/services/deviceName';
import type { AppThunk } from '..';
import { defineMutation } from '../api';
import { beginSession, forgetSession } from '../session/lifecycle';

const logInMutation = defineMutation(logIn);
const registerMutation = defineMutation(register);
const resetMutation = defineMutation(resetPassword);

export const resetRequest = defineMutation(requestPasswordReset);

export const signIn =
  (typed: z.output<typeof logIn.body>): AppThunk<Promise<void>> =>
  async (dispatch) =>
    dispatch(beginSession(await dispatch(logInMutation.send({ body: { ...typed, deviceName } }))));

export const signUp =
  (typed: z.output<typeof register.body>): AppThunk<Promise<void>> =>
  async (dispatch) =>
    dispatch(beginSession(await dispatch(registerMutation.send({ body: { ...typed, deviceName } }))));

export const setNewPassword =
  (body: z.output<typeof resetPassword.body>): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await dispatch(resetMutation.send({ body }));
    await dispatch(forgetSession());
  };
