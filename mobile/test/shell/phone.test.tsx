import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import * as ExpoLinking from 'expo-linking';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking, Modal, Platform } from 'react-native';
import { Picker } from '@react-native-picker/picker';
import { Select, Sheet, Text } from '@/components/common';
import { linkToken } from '@/routes/linkToken';
import { copyText } from '@/services/clipboard';
import { withDeviceDatabase } from '@/services/deviceDatabase';
import { openAppSettings, openLink } from '@/services/links';
import { printHtml } from '@/services/printing';
import { shareFile } from '@/services/sharing';
import { forgetSession } from '@/store/session';
import { currentRoute, renderApp, renderPart } from '../support';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ios = Platform.OS === 'ios';

test('the database is kept out of iCloud backups', async () => {
  await withDeviceDatabase(async () => {});
  expect(openDatabaseAsync).toHaveBeenCalledWith('offline.db', {}, ios ? Paths.cache.uri : undefined);
});

test('a link opens its screen over the tabs, and a reset token stays out of the route', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('hometowntax://reset-password#token=secret');
  await renderApp();

  expect(currentRoute()).toMatchObject({ name: 'ResetPassword' });
  expect(JSON.stringify(currentRoute())).not.toContain('secret');
  expect(linkToken()).toBe('secret');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await waitFor(() => expect(currentRoute().name).toBe('Home'));
});

test('only web, phone and mail links are opened', async () => {
  await renderPart(<Text>Home</Text>);
  await act(() => openLink('tel:0120000000'));
  await act(() => openLink('javascript:void(0)'));

  expect(jest.mocked(ExpoLinking.openURL).mock.calls).toEqual([['tel:0120000000']]);
  await screen.findByText('The link could not be opened.');
});

test("the phone's settings open", async () => {
  await openAppSettings();
  expect(ExpoLinking.openSettings).toHaveBeenCalled();
});

test('copying says so', async () => {
  await renderPart(<Text>Home</Text>);
  await act(() => copyText('1234-5678-9012'));
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('1234-5678-9012');
  await screen.findByText('Copied');
});

test("closing the print dialog is not a failure, and a printer's fault is", async () => {
  jest
    .mocked(Print.printAsync)
    .mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' })
    .mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(printHtml('<p>2027</p>')).resolves.toBeUndefined();
  await expect(printHtml('<p>2027</p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
  expect(Print.printAsync).toHaveBeenCalledWith({ html: '<p>2027</p>' });
});

test('a shared file is written for the share sheet, and removed at sign-out', async () => {
  const { store } = await renderPart(<Text>Home</Text>, { signedIn: true });
  await shareFile({ name: 'data.json', mimeType: 'application/json', text: '{"name":"花子"}' });
  const [uri, options] = jest.mocked(Sharing.shareAsync).mock.lastCall;

  expect(options).toEqual({ mimeType: 'application/json' });
  expect(await new File(uri).text()).toBe('{"name":"花子"}');
  await act(() => store.dispatch(forgetSession()));
  expect(new File(uri).exists).toBe(false);
});

test("a picker gives back the option's own value, from a sheet on iOS and in place on Android", async () => {
  const onChange = jest.fn();
  const options = [2026, 2027].map((value) => ({ value, label: String(value) }));
  await renderPart(<Select label="Year" options={options} value={2027} onChange={onChange} />);

  expect(screen.UNSAFE_queryAllByType(Picker)).toHaveLength(ios ? 0 : 1);
  if (ios) fireEvent.press(screen.getByRole('combobox', { name: 'Year' }));
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '2026');
  expect(onChange).toHaveBeenCalledWith(2026);
});

test("a sheet closes on the system's Back, and on iOS without a fade that would block the next one", async () => {
  const onClose = jest.fn();
  await renderPart(
    <Sheet visible title="Card" onClose={onClose}>
      <Text>Page</Text>
    </Sheet>,
  );
  const modal = screen.UNSAFE_getByType(Modal);
  expect(modal.props.animationType).toBe(ios ? 'none' : 'fade');
  fireEvent(modal, 'requestClose');
  expect(onClose).toHaveBeenCalled();
});
