import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import {
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, Text } from '@/components/common';
import { secureStore } from '../support/phone';
import { currentRoute, renderApp, renderPart } from '../support';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const ios = Platform.OS === 'ios';
const styleOf = (element) => StyleSheet.flatten(element.props.style);

test('the splash screen goes even when the secure store cannot be read', async () => {
  SplashScreen.hide.mockClear();
  secureStore.getItemAsync.mockRejectedValueOnce(new Error('The Keystore is locked'));
  await renderPart(<Text>Home</Text>);
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
});

test('a screen keeps clear of the status bar, the home bar and the keyboard', async () => {
  useSafeAreaInsets.mockReturnValue({ top: 59, bottom: 34, left: 0, right: 0 });
  await renderPart(<Screen title="Form" footer={<Text>Save</Text>} />);
  expect(screen.UNSAFE_getAllByType(View).map(styleOf)).toContainEqual(
    expect.objectContaining({ paddingTop: 59, paddingBottom: 34 }),
  );

  const body = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType(View);
  const layout = { x: 0, y: 59, width: 390, height: 844 - 59 - 34 };
  await act(() => body().props.onLayout({ persist() {}, nativeEvent: { layout } }));
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  await act(async () =>
    DeviceEventEmitter.emit(ios ? 'keyboardWillShow' : 'keyboardDidShow', { endCoordinates }),
  );
  await waitFor(() => expect(styleOf(body()).paddingBottom).toBe(844 - 34 - 500));
});

test("the system's Back asks before typed text is lost", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ route: 'AddressEditor', signedIn: true });
  fireEvent.changeText(await screen.findByLabelText('Recipient name'), '山田');
  await act(async () => void listen.mock.lastCall[1]());

  const discard = await screen.findByRole('button', { name: 'Discard' });
  expect(currentRoute().name).toBe('AddressEditor');
  fireEvent.press(discard);
  await waitFor(() => expect(currentRoute().name).toBe('Home'));
});

test('counts are worded without Intl.PluralRules, which Hermes lacks', () => {
  jest.replaceProperty(globalThis, 'Intl', Object.create(Intl, { PluralRules: { value: undefined } }));
  jest.isolateModules(() => {
    const { i18n } = require('@/i18n');
    const stars = (lng, count) => i18n.t('starCount', { lng, count });
    expect([stars('en', 1), stars('en', 2)]).toEqual(['1 star', '2 stars']);
    expect(stars('ja', 1)).toBe(stars('ja', 2).replace('2', '1'));
  });
});
