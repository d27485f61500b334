import { installMarker } from '@/services/reinstall';
import { keychain, renderApp } from '../support';

test('a reinstalled app drops the session that the Keychain kept', async () => {
  const { store } = await renderApp({ signedIn: true, reinstalled: true });
  expect(store.getState().session.donorId).toBeNull();
  expect(keychain.has('session')).toBe(false);
  expect(installMarker().exists).toBe(true);
});
