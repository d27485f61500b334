import { X509Certificate } from 'node:crypto';
import { existsSync, unwatchFile, watchFile } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import type { Server } from 'node:https';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createSecureContext, type SecureContextOptions } from 'node:tls';
import { DAY_MS } from '@hometown-tax/contract';
import type { Log } from './log';
import { isLoopback } from './loopback';
import type { Settings } from './settings';
import { StartupError } from './startupError';

/** TLS 1.2 and 1.3, with forward-secret AEAD ciphers only. */
const policy: SecureContextOptions = {
  minVersion: 'TLSv1.2',
  ciphers:
    'TLS_AES_128_GCM_SHA256:TLS_AES_256_GCM_SHA384:TLS_CHACHA20_POLY1305_SHA256:ECDHE+AESGCM:ECDHE+CHACHA20',
  honorCipherOrder: true,
};

export const localCaFileOf = (settings: Settings): string => join(settings.DATA_DIR, 'tls', 'ca.pem');

async function readPair(certFile: string, keyFile: string): Promise<{ cert: string; key: string }> {
  return { cert: await readFile(certFile, 'utf8'), key: await readFile(keyFile, 'utf8') };
}

/** The names by which a browser here, or a development phone on the same network, reaches this server. */
function localNames(settings: Settings): string[] {
  const adapters = isLoopback(settings.HOST)
    ? []
    : Object.values(networkInterfaces()).flatMap((adapter) => adapter ?? []);
  const addresses = adapters.filter(({ family }) => family === 'IPv4').map(({ address }) => address);
  return [...new Set(['localhost', '127.0.0.1', new URL(settings.PUBLIC_URL).hostname, ...addresses])];
}

function stillServes(cert: string, names: string[]): boolean {
  const certificate = new X509Certificate(cert);
  const listed =
    certificate.subjectAltName?.split(', ').map((entry) => entry.slice(entry.indexOf(':') + 1)) ?? [];
  return (
    Date.parse(certificate.validTo) > Date.now() + 30 * DAY_MS && names.every((name) => listed.includes(name))
  );
}

async function localCertificate(settings: Settings): Promise<{ cert: string; key: string }> {
  const folder = join(settings.DATA_DIR, 'tls');
  const load = async (name: string): Promise<{ cert: string; key: string } | undefined> =>
    existsSync(join(folder, `${name}.pem`))
      ? readPair(join(folder, `${name}.pem`), join(folder, `${name}.key`))
      : undefined;
  const save = async (name: string, pair: { cert: string; key: string }): Promise<typeof pair> => {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(join(folder, `${name}.key`), pair.key, { mode: 0o600 });
    await writeFile(join(folder, `${name}.pem`), pair.cert);
    return pair;
  };

  const names = localNames(settings);
  const [storedCa, stored] = [await load('ca'), await load('server')];
  if (storedCa && stored && stillServes(stored.cert, names)) return stored;
  const { createCA, createCert } = await import('mkcert');
  const identity = {
    organization: 'Hometown Tax demo CA',
    countryCode: 'JP',
    state: 'Tokyo',
    locality: 'Chiyoda',
  };
  const ca = storedCa ?? (await save('ca', await createCA({ ...identity, validity: 3650 })));
  return save('server', await createCert({ ca, domains: names, validity: 365 }));
}

async function operatorCertificate(certFile: string, keyFile: string): Promise<SecureContextOptions> {
  try {
    const options = { ...policy, ...(await readPair(certFile, keyFile)) };
    createSecureContext(options);
    return options;
  } catch (error) {
    throw new StartupError(`Cannot use TLS_CERT_FILE and TLS_KEY_FILE: ${(error as Error).message}.`);
  }
}

/** Null behind a trusted proxy that ends TLS itself. */
export async function tlsOptionsFor(settings: Settings): Promise<SecureContextOptions | null> {
  if (settings.TLS_CERT_FILE && settings.TLS_KEY_FILE)
    return operatorCertificate(settings.TLS_CERT_FILE, settings.TLS_KEY_FILE);
  return settings.TRUSTED_PROXIES.length > 0 ? null : { ...policy, ...(await localCertificate(settings)) };
}

/** Serves a renewed certificate without a restart. A pair that does not match, as in mid-renewal, is left unused. */
export function reloadCertificateOnChange(
  server: Server,
  { TLS_CERT_FILE, TLS_KEY_FILE }: Settings,
  log: Log,
): void {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return;
  const reload = (): void =>
    void operatorCertificate(TLS_CERT_FILE, TLS_KEY_FILE).then(
      (options) => server.setSecureContext(options),
      (err: unknown) => log.warn({ err }, 'kept the certificate in use: the new one cannot be used'),
    );
  for (const file of [TLS_CERT_FILE, TLS_KEY_FILE]) {
    watchFile(file, { interval: 1000, persistent: false }, reload);
    server.once('close', () => unwatchFile(file, reload));
  }
}
