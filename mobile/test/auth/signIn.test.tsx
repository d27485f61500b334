import { logIn, logOut, register, updateAccount } from '@hometown-tax/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { signOut } from '@/store/session';
import { answer, callsTo, currentRoute, donor, drop, keychain, refuse, renderApp } from '../support';

const session = { accessToken: 'access-1', refreshToken: 'refresh-1', user: donor };
const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('signing in keeps the tokens on this device only, and returns to where the guest was', async () => {
  answer(logIn, session);
  await renderApp({ route: 'SignIn' });
  type('Email', ' Ｈanako@example.com');
  type('Password', 'correct horse');
  press('Sign in');

  await waitFor(() => expect(currentRoute().name).toBe('Home'));
  expect(callsTo(logIn)[0].body).toMatchObject({ email: 'hanako@example.com', password: 'correct horse' });
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', expect.stringContaining('refresh-1'), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test("the server's refusal shows at its field, and what was typed stays", async () => {
  refuse(register, 409, { code: 'email_taken', message: 'That address has an account.', field: 'email' });
  await renderApp({ route: 'SignUp' });
  type('Display name', 'Hanako');
  type('Email', 'hanako@example.com');
  type('Password', 'correct horse');
  press('Create account');

  await screen.findByText('That address has an account.');
  expect(screen.getByHintText('That address has an account.')).toHaveDisplayValue('hanako@example.com');
});

test('leaving a form with typed text asks first', async () => {
  await renderApp({ route: 'SignUp' });
  type('Display name', 'Hanako');
  press('Back');
  fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));
  expect(currentRoute().name).toBe('SignUp');

  press('Back');
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  await waitFor(() => expect(currentRoute().name).toBe('Home'));
});

test("the account takes the app's language, for pushes and mail", async () => {
  answer(updateAccount, donor);
  await renderApp({ signedIn: true, language: 'ja' });
  await waitFor(() =>
    expect(callsTo(updateAccount)).toMatchObject([
      { body: { language: 'ja' }, headers: { 'Accept-Language': 'ja' } },
    ]),
  );
});

test('signing out wipes the tokens even when the server cannot be told', async () => {
  drop(logOut);
  const { store } = await renderApp({ signedIn: true });
  await act(() => store.dispatch(signOut()));
  expect(callsTo(logOut)).toHaveLength(1);
  expect(keychain.has('session')).toBe(false);
});
