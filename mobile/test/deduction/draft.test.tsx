import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { forgetSession } from '@/store/session';
import { keychain, renderApp } from '../support';

test('an unsaved simulation is kept in the Keychain, comes back at the next start, and goes at sign-out', async () => {
  keychain.set('simulation', JSON.stringify({ 2027: { salary: '500万' } }));
  const { store } = await renderApp({ route: 'Simulation', params: { year: 2027 } });
  fireEvent.changeText(await screen.findByDisplayValue('500万'), '600万');
  await waitFor(() => expect(keychain.get('simulation')).toContain('600万'));

  await act(() => store.dispatch(forgetSession()));
  await waitFor(() => expect(keychain.has('simulation')).toBe(false));
});
