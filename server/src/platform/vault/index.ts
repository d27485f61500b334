import { createHash, createHmac, randomBytes } from 'node:crypto';
import { decrypt, encrypt, KEY_BYTES, type Sealed } from './cipher';
import type { Keyring } from './keyring';

export type { Sealed };

/** One donor's key. Values go through JSON, so a date comes back as text. */
export interface DonorKey {
  seal<Value>(value: Value): Sealed<Value>;
  open<Value>(sealed: Sealed<Value>): Value;
}

/** The only way personal data reaches the database. */
export interface Vault {
  keyring: Keyring;
  /** A new donor's key, wrapped for storing. */
  newWrappedKey(): Uint8Array;
  donorKey(wrapped: Uint8Array): DonorKey;
  /** A keyed hash for finding a row by a personal value. It survives rotation of the master key. */
  lookupHash(purpose: string, value: string): Buffer;
}

export function createVault(keyring: Keyring, lookupKey: Uint8Array): Vault {
  return {
    keyring,
    newWrappedKey: () => keyring.wrap(randomBytes(KEY_BYTES)),
    donorKey(wrapped) {
      let unwrapped: Buffer | undefined;
      const key = (): Buffer => (unwrapped ??= keyring.unwrap(wrapped));
      return {
        seal: <Value>(value: Value) =>
          encrypt(key(), Buffer.from(JSON.stringify(value))) as Uint8Array as Sealed<Value>,
        open: <Value>(sealed: Sealed<Value>) => JSON.parse(decrypt(key(), sealed).toString()) as Value,
      };
    },
    lookupHash: (purpose, value) => createHmac('sha256', lookupKey).update(`${purpose}\0${value}`).digest(),
  };
}

/** An unguessable token for a session or a mailed link. Store only its `tokenHash`. */
export const newToken = (): string => randomBytes(32).toString('base64url');
export const tokenHash = (token: string): Buffer => createHash('sha256').update(token).digest();
