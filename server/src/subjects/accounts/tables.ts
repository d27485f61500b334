import { type AddressFields, type DonorIdentity, languages } from '@hometown-tax/contract';
import type { NotNull } from 'drizzle-orm';
import { index, pgTable, type PgUUIDBuilderInitial, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instantColumn, primaryId, sealed } from '../../platform/database/columns';

export interface Profile {
  email: string;
  displayName: string;
}

export const users = pgTable('users', {
  id: primaryId(),
  /** What a sign-in finds the account by: a keyed hash of the email. */
  authSub: bytes('auth_sub').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  wrappedKey: bytes('wrapped_key').notNull(),
  profile: sealed<Profile>('profile').notNull(),
  identity: sealed<DonorIdentity>('identity'),
  language: text('language', { enum: languages }).notNull(),
  createdAt: instantColumn('created_at').notNull(),
  /** While this is set the account is locked. */
  deletionRequestedAt: instantColumn('deletion_requested_at'),
});

/** The owner of a row that is erased with its donor. Index it. */
export const donorId = (): NotNull<PgUUIDBuilderInitial<'user_id'>> =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** Its times are real, never the demo clock's. */
export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: donorId(),
    accessHash: bytes('access_hash').notNull().unique(),
    /** Of the part that all of this session's refresh tokens share. */
    familyHash: bytes('family_hash').notNull().unique(),
    refreshHash: bytes('refresh_hash').notNull(),
    deviceName: sealed<string | null>('device_name').notNull(),
    createdAt: instantColumn('created_at').notNull(),
    refreshedAt: instantColumn('refreshed_at').notNull(),
  },
  (session) => [
    index('sessions_user').on(session.userId),
    index('sessions_refreshed').on(session.refreshedAt),
  ],
);

export const passwordResets = pgTable('password_resets', {
  userId: donorId().primaryKey(),
  tokenHash: bytes('token_hash').notNull().unique(),
  expiresAt: instantColumn('expires_at').notNull(),
});

export const addresses = pgTable(
  'addresses',
  {
    id: primaryId(),
    userId: donorId(),
    fields: sealed<AddressFields>('fields').notNull(),
    createdAt: instantColumn('created_at').notNull(),
  },
  (address) => [index('addresses_user').on(address.userId)],
);
