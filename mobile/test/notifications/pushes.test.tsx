import {
  countUnreadNotifications,
  getPushDelivery,
  listNotifications,
  markNotificationsRead,
  registerDevice,
  takeQueuedPushes,
} from '@hometown-tax/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { permissionState } from '@/services/push/devicePush';
import { answer, callsTo, comeToFront, currentRoute, renderApp } from '../support';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));

const DONATION_ID = '00000000-0000-4000-8000-0000000000d1';
const target = { type: 'shipment', refId: DONATION_ID };
const pushWith = (data) => ({
  request: { content: { title: 'Your gift has shipped', body: 'Follow it in the app.', data } },
});
const setPermission = (status, canAskAgain) =>
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
/** As the library's Kotlin and Swift report it: Android may ask twice, and never says `undetermined`. */
const android = Platform.OS === 'android';
const donorAnswers = (status) =>
  Notifications.requestPermissionsAsync.mockImplementation(async () => setPermission(status, android));
const registrations = () => callsTo(registerDevice).map(({ body }) => body);
const listenerOf = (subscribe) => subscribe.mock.calls.at(-1)[0];
const never = () => new Promise(() => undefined);

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(android ? 'denied' : 'undetermined', true);
  donorAnswers('granted');
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'native-token' });
  answer(getPushDelivery, { gateway: true });
  answer(registerDevice, {});
  answer(takeQueuedPushes, never);
  answer(listNotifications, { items: [], nextPage: null });
  answer(countUnreadNotifications, { unreadCount: 0 });
  answer(markNotificationsRead, { unreadCount: 0 });
});

test("with a gateway, the phone asks for permission and registers the device's own token", async () => {
  await renderApp({ signedIn: true });
  await waitFor(() => expect(registrations()).toEqual([{ platform: Platform.OS, token: 'native-token' }]));
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(android ? 1 : 0);
  expect(callsTo(takeQueuedPushes)).toEqual([]);
});

test('without a gateway, it asks for nothing, and shows and confirms pushes from the queue', async () => {
  answer(getPushDelivery, { gateway: false });
  answer(takeQueuedPushes, ({ body }) =>
    body.received.length > 0
      ? never()
      : { items: [{ id: 'push-1', title: 'You missed a delivery', body: '', target }] },
  );
  await renderApp({ signedIn: true });

  expect(await screen.findByText('You missed a delivery')).toBeTruthy();
  await waitFor(() =>
    expect(callsTo(takeQueuedPushes).map(({ body }) => body.received)).toEqual([[], ['push-1']]),
  );
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a build that can get no token falls back on the queue', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No Firebase app'));
  await renderApp({ signedIn: true });
  await waitFor(() => expect(registrations()).toMatchObject([{ platform: 'local' }]));
});

test('a donor who refuses is not asked again, and is registered once the settings allow it', async () => {
  donorAnswers('denied');
  await renderApp({ route: 'Notifications', signedIn: true });
  await waitFor(() => expect(callsTo(takeQueuedPushes)).toHaveLength(1));
  await comeToFront();
  await screen.findByRole('button', { name: 'Open settings' });
  await waitFor(() => expect(callsTo(takeQueuedPushes)).toHaveLength(2));
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  setPermission('granted', true);
  await comeToFront();
  await waitFor(() =>
    expect(registrations().at(-1)).toEqual({ platform: Platform.OS, token: 'native-token' }),
  );
  expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
});

test('a phone that was never asked does not count as having refused', async () => {
  expect(await permissionState()).toBe('undetermined');
});

test('a denied permission shows the banner that opens the settings, and the list still works', async () => {
  setPermission('denied', false);
  const createdAt = '2027-06-15T03:00:00.000Z';
  const item = {
    ...target,
    id: 'n1',
    title: 'Your gift has arrived',
    body: '',
    about: null,
    tone: 'good',
    createdAt,
    readAt: null,
  };
  answer(listNotifications, { items: [item], nextPage: null });
  await renderApp({ route: 'Notifications', signedIn: true });

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(await screen.findByText('Your gift has arrived')).toBeTruthy();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a push to the open app shows a banner, which opens the donation', async () => {
  await renderApp({ signedIn: true });
  await act(async () => listenerOf(Notifications.addNotificationReceivedListener)(pushWith(target)));
  fireEvent.press(await screen.findByText('Your gift has shipped'));

  await waitFor(() =>
    expect(currentRoute()).toMatchObject({ name: 'DonationDetail', params: { donationId: DONATION_ID } }),
  );
  await waitFor(() => expect(callsTo(markNotificationsRead)).toMatchObject([{ body: { target } }]));
});

test('the tap that started the app opens the donation', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: pushWith(target) });
  await renderApp({ signedIn: true });
  await waitFor(() =>
    expect(currentRoute()).toMatchObject({ name: 'DonationDetail', params: { donationId: DONATION_ID } }),
  );
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tapped reminder opens its year, and a push that is not ours opens nothing', async () => {
  await renderApp({ signedIn: true });
  const tap = (data) =>
    act(async () =>
      listenerOf(Notifications.addNotificationResponseReceivedListener)({ notification: pushWith(data) }),
    );
  await tap({ url: 'https://example.com' });
  expect(currentRoute().name).toBe('Home');
  await tap({ type: 'deadline', refId: '2026' });
  expect(currentRoute()).toMatchObject({ name: 'Deduction', params: { year: 2026 } });
});

test('a guest is never asked for permission or registered', async () => {
  await renderApp({ route: 'Notifications' });
  expect(await screen.findByText(/Sign in to get delivery news/)).toBeTruthy();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(registrations()).toEqual([]);
});
