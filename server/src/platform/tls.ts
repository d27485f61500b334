import { unwatchFile, watchFile } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { Server } from 'node:https';
import { createSecureContext, type SecureContextOptions } from 'node:tls';
import type { Log } from './log';
import type { Settings } from './settings';
import { StartupError } from './startupError';

export type CertificateFiles = Pick<Settings, 'TLS_CERT_FILE' | 'TLS_KEY_FILE'>;

/** TLS 1.2 and 1.3, with forward-secret AEAD ciphers only. */
const policy: SecureContextOptions = {
  minVersion: 'TLSv1.2',
  ciphers:
    'TLS_AES_128_GCM_SHA256:TLS_AES_256_GCM_SHA384:TLS_CHACHA20_POLY1305_SHA256:ECDHE+AESGCM:ECDHE+CHACHA20',
  honorCipherOrder: true,
};

async function readCertificate(certFile: string, keyFile: string): Promise<SecureContextOptions> {
  try {
    const options = { ...policy, cert: await readFile(certFile), key: await readFile(keyFile) };
    createSecureContext(options);
    return options;
  } catch (error) {
    throw new StartupError(`Cannot use TLS_CERT_FILE and TLS_KEY_FILE: ${(error as Error).message}.`);
  }
}

/** Null behind a trusted proxy that ends TLS itself. */
export const tlsOptionsFor = async ({
  TLS_CERT_FILE,
  TLS_KEY_FILE,
}: CertificateFiles): Promise<SecureContextOptions | null> =>
  TLS_CERT_FILE && TLS_KEY_FILE ? readCertificate(TLS_CERT_FILE, TLS_KEY_FILE) : null;

/** Serves a renewed certificate without a restart. A pair that does not match, as in mid-renewal, is left unused. */
export function reloadCertificateOnChange(
  server: Server,
  { TLS_CERT_FILE, TLS_KEY_FILE }: CertificateFiles,
  log: Log,
): void {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return;
  const reload = (): void =>
    void readCertificate(TLS_CERT_FILE, TLS_KEY_FILE).then(
      (options) => server.setSecureContext(options),
      (err: unknown) => log.warn({ err }, 'kept the certificate in use: the new one cannot be used'),
    );
  for (const file of [TLS_CERT_FILE, TLS_KEY_FILE]) {
    watchFile(file, { interval: 1000, persistent: false }, reload);
    server.once('close', () => unwatchFile(file, reload));
  }
}
