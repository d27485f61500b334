// Stand-ins for the native modules that Jest cannot load. Each test starts on a fresh phone.
import { configure } from '@testing-library/react-native';
import { loadSqlite, resetPhone } from './phone';
import { pendingTimers } from './timers';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-secure-store', () => require('./phone').secureStore);
jest.mock('expo-sqlite', () => require('./phone').sqlite);
jest.mock('@react-native-community/netinfo', () => require('./phone').netInfo);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

jest.mock('expo-notifications', () => {
  const listener = () => jest.fn(() => ({ remove: jest.fn() }));
  const undecided = async () => ({ status: 'undetermined', granted: false, canAskAgain: true });
  return {
    AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: jest.fn(undecided),
    requestPermissionsAsync: jest.fn(undecided),
    getDevicePushTokenAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationReceivedListener: listener(),
    addNotificationResponseReceivedListener: listener(),
  };
});

// Nothing is laid out here, so a list is told that it has a phone's room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(100),
  };
});

// React Navigation's stack still reads this, and React Native warns whenever it is read.
const native = require('react-native');
Object.defineProperty(native, 'InteractionManager', {
  value: require('react-native/Libraries/Interaction/InteractionManager').default,
});

afterAll(() => pendingTimers.forEach(clearTimeout));

configure({ asyncUtilTimeout: 60_000 });
beforeAll(loadSqlite);
beforeEach(resetPhone);
