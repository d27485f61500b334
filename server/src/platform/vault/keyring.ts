import { createHash, randomBytes } from 'node:crypto';
import { decrypt, encrypt, KEY_BYTES } from './cipher';

const ID_BYTES = 4;

/** The master keys. The first wraps; any of them unwraps. */
export interface Keyring {
  currentId: string;
  has(id: string): boolean;
  wrap(key: Uint8Array): Buffer;
  unwrap(wrapped: Uint8Array): Buffer;
}

export const newMasterKey = (): string => randomBytes(KEY_BYTES).toString('base64');

/** The master key that a wrapped key names in its first bytes. */
export const masterKeyIdOf = (wrapped: Uint8Array): string =>
  Buffer.from(wrapped.subarray(0, ID_BYTES)).toString('hex');

export function keyringOf(masterKeys: readonly string[]): Keyring {
  const keys = new Map(
    masterKeys.map((text) => {
      const key = Buffer.from(text, 'base64');
      return [masterKeyIdOf(createHash('sha256').update(key).digest()), key];
    }),
  );
  const [currentId = ''] = keys.keys();
  const keyNamed = (id: string): Buffer => {
    const key = keys.get(id);
    if (!key) throw Object.assign(new Error('A master key is missing'), { code: 'master_key_missing' });
    return key;
  };
  return {
    currentId,
    has: (id) => keys.has(id),
    wrap: (key) => Buffer.concat([Buffer.from(currentId, 'hex'), encrypt(keyNamed(currentId), key)]),
    unwrap: (wrapped) => decrypt(keyNamed(masterKeyIdOf(wrapped)), wrapped.subarray(ID_BYTES)),
  };
}
