import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

export const keychain = new Map<string, string>();

export const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(async (key: string) => keychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => {
    // The library's own rule for keys.
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    keychain.set(key, value);
  }),
  deleteItemAsync: jest.fn(async (key: string) => void keychain.delete(key)),
};

// A real SQLite, compiled to WebAssembly, behind the few calls of expo-sqlite that the app makes.
let engine;
let database;

/** Ahead of the tests, since the app does without a database that is slow to open. */
export const loadSqlite = async () => void (engine = await require('sql.js/dist/sql-wasm-inline.js')());

export function rows(sql: string, params: unknown[] = []) {
  const [result] = database?.exec(sql, params) ?? [];
  return (result?.values ?? []).map((row) =>
    Object.fromEntries(result.columns.map((name, index) => [name, row[index]])),
  );
}

export const sqlite = {
  openDatabaseAsync: jest.fn(async () => {
    database = new engine.Database();
    return {
      execAsync: async (sql: string) => void database.exec(sql),
      runAsync: async (sql: string, params: unknown[]) => void rows(sql, params),
      getAllAsync: async (sql: string, params: unknown[]) => rows(sql, params),
      getFirstAsync: async (sql: string, params: unknown[]) => rows(sql, params)[0] ?? null,
    };
  }),
};

export const network = { isConnected: true };
const watchers = new Set<(state: typeof network) => void>();

export const netInfo = {
  configure: jest.fn(),
  refresh: async () => watchers.forEach((watcher) => watcher(network)),
  addEventListener(watcher: (state: typeof network) => void) {
    watchers.add(watcher);
    watcher(network);
    return () => watchers.delete(watcher);
  },
};

/** Airplane mode: netinfo says so, and every call fails. */
export async function setOffline(offline: boolean) {
  network.isConnected = !offline;
  await act(netInfo.refresh);
}

/** The app comes back from the background, or from a system dialog. */
export const comeToFront = () =>
  act(async () => {
    const { calls, results } = jest.mocked(AppState.addEventListener).mock;
    calls.forEach(([event, listener], index) => {
      if (event === 'change' && results[index].value.remove.mock.calls.length === 0) listener('active');
    });
  });

export function resetPhone() {
  keychain.clear();
  network.isConnected = true;
  for (const { name } of rows("SELECT name FROM sqlite_master WHERE type = 'table'"))
    rows(`DELETE FROM ${name}`);
}
