import { randomUUID } from 'node:crypto';
import type { Yen } from '@hometown-tax/contract';
import type { $Type, HasDefault, HasRuntimeDefault, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  bigint,
  type ConvertCustomConfig,
  customType,
  type PgBigInt53BuilderInitial,
  type PgCustomColumnBuilder,
  type PgUUIDBuilderInitial,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Sealed } from '../vault/cipher';

/** Random, so that an id tells nothing of when or by whom its row was made. */
export const primaryId = (): HasRuntimeDefault<
  HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<'id'>>>>
> =>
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

export const yenColumn = (name: string): $Type<PgBigInt53BuilderInitial<string>, Yen> =>
  bigint(name, { mode: 'number' }).$type<Yen>();

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

type BytesBuilder = PgCustomColumnBuilder<ConvertCustomConfig<string, { data: Uint8Array }>>;

/** Personal data, encrypted with its donor's key. */
export const sealed = <Value>(name: string): $Type<BytesBuilder, Sealed<Value>> =>
  bytes(name).$type<Sealed<Value>>();
