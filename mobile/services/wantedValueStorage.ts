import { withDeviceDatabase } from './deviceDatabase';

/** What the donor wants a thing to be, which the server has not yet heard. `value` is JSON. */
export interface WantedValue {
  queue: string;
  key: string;
  value: string;
}

export const wantedValueStorage = {
  async list(owner: string): Promise<WantedValue[]> {
    const rows = await withDeviceDatabase((database) =>
      database.getAllAsync<WantedValue>(
        'SELECT queue, key, value FROM wanted_values WHERE owner = ? ORDER BY rowid',
        [owner],
      ),
    );
    return rows ?? [];
  },

  async put(owner: string, { queue, key, value }: WantedValue): Promise<void> {
    await withDeviceDatabase((database) =>
      database.runAsync('INSERT OR REPLACE INTO wanted_values VALUES (?, ?, ?, ?)', [
        owner,
        queue,
        key,
        value,
      ]),
    );
  },

  /** Leaves a newer wish for the same key in place. */
  async remove(owner: string, { queue, key, value }: WantedValue): Promise<void> {
    await withDeviceDatabase((database) =>
      database.runAsync('DELETE FROM wanted_values WHERE owner = ? AND queue = ? AND key = ? AND value = ?', [
        owner,
        queue,
        key,
        value,
      ]),
    );
  },
};
