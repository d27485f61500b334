import {
  getAccount,
  getHealth,
  listAddresses,
  lookUpPostalCode,
  updateAccount,
} from '@hometown-tax/contract';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button, Checkbox, QueryView, Screen, Text } from '@/components/common';
import { MAX_CACHED_REPLIES, savedReply, saveReply } from '@/services/replyCache';
import { defineMutation, defineQuery } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { defineWantedValues } from '@/store/offline';
import { forgetSession } from '@/store/session';
import {
  answer,
  callsTo,
  closeApp,
  comeToFront,
  drop,
  keychain,
  network,
  refuse,
  renderPart,
  rows,
  setOffline,
} from '../support';

const addresses = defineQuery(listAddresses, { offline: true });
const places = defineQuery(lookUpPostalCode, { offline: true });
const saved = { items: [{ city: 'Monbetsu' }], nextPage: null };
const cachedAddresses = () => rows("SELECT * FROM replies WHERE request LIKE '/addresses%'");

function Addresses() {
  return (
    <Screen title="Addresses">
      <QueryView query={addresses.useQuery()}>{({ items }) => <Text>{items[0].city}</Text>}</QueryView>
      <Button writes label="Add" onPress={() => {}} />
    </Screen>
  );
}

async function seeAddressesOnline() {
  answer(listAddresses, saved);
  const app = await renderPart(<Addresses />, { signedIn: true });
  await waitFor(() => expect(cachedAddresses()).toHaveLength(1));
  return app;
}

describe('the cache', () => {
  test('answers after a restart without a network, with its time, and writes are disabled', async () => {
    await seeAddressesOnline();
    await closeApp();
    await setOffline(true);
    await renderPart(<Addresses />);

    await screen.findByText('Monbetsu');
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText(/^As of /)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  });

  test('an unreachable server counts as offline, and its return is noticed', async () => {
    await seeAddressesOnline();
    await closeApp();
    [listAddresses, getHealth, getAccount].forEach((endpoint) => drop(endpoint));
    await renderPart(<Addresses />);
    await screen.findByText("You're offline");

    answer(getHealth, { status: 'ok' });
    answer(listAddresses, { ...saved, items: [{ city: 'Nemuro' }] });
    await screen.findByText('Nemuro');
    expect(screen.queryByText("You're offline")).toBeNull();
    expect(screen.getByRole('button', { name: 'Add' })).toBeEnabled();
  });

  test('a network that returned while the app was in the background is noticed', async () => {
    await seeAddressesOnline();
    await setOffline(true);
    await screen.findByText("You're offline");
    network.isConnected = true;
    await comeToFront();
    await waitFor(() => expect(screen.getByRole('button', { name: 'Add' })).toBeEnabled());
  });

  test('a server that is silent for 15 seconds gives Retry, and does not count as offline', async () => {
    const deadline = new AbortController();
    const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal);
    answer(listAddresses, () => new Promise((resolve) => deadline.signal.addEventListener('abort', resolve)));
    await renderPart(<Addresses />, { signedIn: true });
    await waitFor(() => expect(callsTo(listAddresses)).toHaveLength(1));
    expect(timeout).toHaveBeenCalledWith(15_000);
    timeout.mockRestore();
    deadline.abort();

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByRole('button', { name: 'Add' })).toBeEnabled();
  });

  test("never shows one donor's reply to another", async () => {
    await seeAddressesOnline();
    await closeApp();
    keychain.set('session', JSON.stringify({ donorId: 'another', accessToken: 'a', refreshToken: 'r' }));
    await setOffline(true);
    await renderPart(<Addresses />);

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.queryByText('Monbetsu')).toBeNull();
  });

  test('signing out wipes what is personal and keeps what is public', async () => {
    const { store } = await seeAddressesOnline();
    answer(lookUpPostalCode, saved);
    await act(() => store.dispatch(places.fetch({ body: { postalCode: '0940004' } })));
    await act(() => store.dispatch(forgetSession()));

    expect(rows('SELECT owner, request FROM replies')).toEqual([
      { owner: '', request: expect.stringContaining('/postal-codes') },
    ]);
  });

  test('is bounded, and drops what was fetched longest ago', async () => {
    const key = (index: number) => ({ owner: '', request: `/gifts/${index}` });
    for (let index = 0; index < MAX_CACHED_REPLIES; index++)
      await saveReply(key(index), { index }, new Date());
    await saveReply(key(0), { index: 0 }, new Date());
    await saveReply(key(MAX_CACHED_REPLIES), {}, new Date());

    expect(rows('SELECT count(*) AS held FROM replies')).toEqual([{ held: MAX_CACHED_REPLIES }]);
    expect(await savedReply(key(0))).toMatchObject({ index: 0 });
    expect(await savedReply(key(1))).toBeUndefined();
  });

  test('netinfo is told not to probe any address', async () => {
    await renderPart(<Text>Home</Text>);
    expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});

describe('wanted values', () => {
  const update = defineMutation(updateAccount);
  const wishes = defineWantedValues<boolean>('test', (key, on) =>
    update.send({ body: { displayName: `${key} ${on}` } }),
  );
  const sent = () => callsTo(updateAccount).map(({ body }) => body.displayName);
  const tick = () => fireEvent.press(screen.getByRole('checkbox', { name: 'Form sent' }));

  function Task() {
    const dispatch = useAppDispatch();
    return (
      <Checkbox
        label="Form sent"
        value={wishes.usePending().form ?? false}
        onChange={(on) => dispatch(wishes.want('form', on))}
      />
    );
  }

  async function tickOffline(times: number) {
    await setOffline(true);
    const app = await renderPart(<Task />, { signedIn: true });
    for (let count = 0; count < times; count++) tick();
    await waitFor(() => expect(rows('SELECT value FROM wanted_values')).toEqual([{ value: 'true' }]));
    return app;
  }

  test('survive a restart, and only the last wish is sent on reconnecting', async () => {
    await tickOffline(3);
    await closeApp();
    await renderPart(<Task />);
    await screen.findByRole('checkbox', { checked: true });

    answer(updateAccount, {});
    await setOffline(false);
    await waitFor(() => expect(rows('SELECT * FROM wanted_values')).toEqual([]));
    expect(sent()).toEqual(['form true']);
  });

  test('one changed while it is on its way is sent again', async () => {
    await renderPart(<Task />, { signedIn: true });
    let arrive;
    answer(updateAccount, ({ body }) =>
      body.displayName === 'form true' ? new Promise((resolve) => (arrive = () => resolve({}))) : {},
    );
    tick();
    await waitFor(() => expect(sent()).toHaveLength(1));
    tick();
    await act(async () => arrive());
    await waitFor(() => expect(sent()).toEqual(['form true', 'form false']));
  });

  test("a refused one is dropped, with the server's reason", async () => {
    await tickOffline(1);
    refuse(updateAccount, 404, { code: 'not_found', message: 'That donation was cancelled.' });
    await setOffline(false);

    await screen.findByText('That donation was cancelled.');
    await screen.findByRole('checkbox', { checked: false });
  });

  test("one that meets the server's own failure is kept", async () => {
    await tickOffline(1);
    refuse(updateAccount, 500, { code: 'internal', message: 'Failed.' });
    await setOffline(false);
    await waitFor(() => expect(sent()).toHaveLength(1));

    answer(updateAccount, {});
    await waitFor(() => expect(sent()).toEqual(['form true', 'form true']));
  });

  test('signing out wipes them', async () => {
    const { store } = await tickOffline(1);
    await act(() => store.dispatch(forgetSession()));
    expect(rows('SELECT * FROM wanted_values')).toEqual([]);
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });
});
