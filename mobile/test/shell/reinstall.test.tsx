import { installMarker } from '@/services/reinstall';
import { keychain, renderApp } from '../support';

test('a reinstalled app drops the session and the salary that the Keychain kept', async () => {
  keychain.set('simulation', JSON.stringify({ 2027: { salary: '500万' } }));
  const { store } = await renderApp({ signedIn: true, reinstalled: true });
  expect(store.getState().session.donorId).toBeNull();
  expect(keychain.has('session')).toBe(false);
  expect(keychain.has('simulation')).toBe(false);
  expect(installMarker().exists).toBe(true);
});
