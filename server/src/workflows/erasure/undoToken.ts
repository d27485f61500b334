import { timingSafeEqual } from 'node:crypto';
import { tokenHash, type Vault } from '../../platform/vault';

/** Derived with the server's key, so nothing is stored and the link outlives a retried mail or a restore. */
export const undoTokenFor = (vault: Vault, requestId: string): string =>
  `${requestId}.${vault.lookupHash('undo deletion', requestId).toString('base64url')}`;

/** The request that a genuine token names. */
export function requestIdIn(vault: Vault, token: string): string | undefined {
  const [requestId = ''] = token.split('.');
  return timingSafeEqual(tokenHash(token), tokenHash(undoTokenFor(vault, requestId))) ? requestId : undefined;
}
