import { randomUUID } from 'node:crypto';
import type { Yen } from '@hometown-tax/contract';
import { bigint, customType, uuid } from 'drizzle-orm/pg-core';
import type { Sealed } from '../vault/cipher';

/** Random, so that an id tells nothing of when or by whom its row was made. */
export const primaryId = () =>
  uuid('id')
    .primaryKey()
    .defaultRandom()
    .$defaultFn(() => randomUUID());

/** Milliseconds, as a JavaScript date has, so that a time survives the trip through a page cursor. */
export const instantColumn = customType<{ data: Date; driverData: string | null }>({
  dataType: () => 'timestamp (3) with time zone',
  // A prepared statement passes its nulls through here too.
  toDriver: (value: Date | null) => value?.toISOString() ?? null,
  fromDriver: (value) => new Date(value as string),
});

export const yenColumn = (name: string) => bigint(name, { mode: 'number' }).$type<Yen>();

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** Personal data, encrypted with its donor's key. */
export const sealed = <Value>(name: string) => bytes(name).$type<Sealed<Value>>();
