import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { join } from 'node:path';
import { connect } from 'node:tls';
import { getHealth } from '@hometown-tax/contract';
import { createCA, createCert } from 'mkcert';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from '../../src/platform/settings';
import { openPortal } from '../../src/portal';
import { scratchStore } from '../support/database';
import { spawnServer } from '../support/process';
import { useServer } from '../support/server';

describe("over real handshakes, with the operator's certificate", () => {
  let store, server, ca;
  const file = (name) => join(store.env.DATA_DIR, name);

  async function renew(organization) {
    const { cert, key } = await createCert({ ca, domains: ['127.0.0.1'], validity: 30, organization });
    await writeFile(file('key.pem'), key);
    await writeFile(file('cert.pem'), cert);
  }

  async function handshake(options) {
    const socket = connect({ host: '127.0.0.1', port: server.port, ca: ca.cert, ...options });
    await once(socket, 'secureConnect');
    const agreed = { protocol: socket.getProtocol(), organization: socket.getPeerCertificate().subject.O };
    socket.destroy();
    return agreed;
  }

  beforeAll(async () => {
    store = await scratchStore();
    ca = await createCA({
      organization: 'Test CA',
      countryCode: 'JP',
      state: 'Tokyo',
      locality: 'Chiyoda',
      validity: 30,
    });
    await writeFile(file('ca.pem'), ca.cert);
    await renew('first');
    server = await spawnServer(
      { ...store.env, TLS_CERT_FILE: file('cert.pem'), TLS_KEY_FILE: file('key.pem') },
      { caFile: file('ca.pem') },
    );
  });
  afterAll(async () => (await server.stop(), store.remove()));

  test.each(['TLSv1.2', 'TLSv1.3'])('%s is spoken', async (version) => {
    expect((await handshake({ minVersion: version, maxVersion: version })).protocol).toBe(version);
  });

  test('TLS 1.1 is refused by the server', async () => {
    const old = handshake({ minVersion: 'TLSv1', maxVersion: 'TLSv1.1', ciphers: 'DEFAULT@SECLEVEL=0' });
    await expect(old).rejects.toMatchObject({ code: 'ERR_SSL_TLSV1_ALERT_PROTOCOL_VERSION' });
  });

  test.each(['AES128-GCM-SHA256', 'ECDHE-RSA-AES128-SHA256'])(
    '%s, which lacks forward secrecy or AEAD, is refused',
    async (ciphers) => {
      await expect(handshake({ maxVersion: 'TLSv1.2', ciphers })).rejects.toThrow(/handshake failure/);
    },
  );

  test('plain HTTP gets no reply', async () => {
    await expect(once(get(`http://127.0.0.1:${server.port}/health`), 'response')).rejects.toMatchObject({
      code: 'ECONNRESET',
    });
  });

  test('a renewed certificate is served without a restart, under the same policy', async () => {
    await renew('second');
    await vi.waitFor(async () => expect((await handshake()).organization).toBe('second'), {
      timeout: 30_000,
      interval: 200,
    });
    await expect(handshake({ maxVersion: 'TLSv1.2', ciphers: 'AES128-GCM-SHA256' })).rejects.toThrow(
      /handshake failure/,
    );
  });
});

describe('headers', () => {
  const server = useServer();
  const headersFor = async (host) => (await server.guest.send(getHealth, { headers: { host } })).headers;

  test('HSTS is sent for a real host and never for localhost', async () => {
    expect((await headersFor('portal.example'))['strict-transport-security']).toContain('max-age=31536000');
    for (const host of ['localhost:8443', '127.0.0.1:8443', '[::1]:8443']) {
      expect(await headersFor(host)).not.toHaveProperty('strict-transport-security');
    }
  });

  test('the content security policy allows no other origin and no inline script', async () => {
    const policy = (await headersFor('portal.example'))['content-security-policy'];
    expect(policy).toContain("default-src 'self'; script-src 'self' 'wasm-unsafe-eval';");
    expect(policy).not.toMatch(/https?:|\*/);
  });
});

test('behind a named proxy, only HTTPS that came through that proxy is answered', async () => {
  const store = await scratchStore();
  const portal = await openPortal(readSettings({ ...store.env, TRUSTED_PROXIES: '127.0.0.2' }));
  onTestFinished(async () => (await portal.close(), store.remove()));
  const statusFrom = async (remoteAddress, protocol) =>
    (await portal.app.inject({ url: '/service', remoteAddress, headers: { 'x-forwarded-proto': protocol } }))
      .statusCode;

  expect(await statusFrom('127.0.0.2', 'https')).toBe(200);
  expect(await statusFrom('127.0.0.2', 'http')).toBe(403);
  expect(await statusFrom('127.0.0.3', 'https')).toBe(403);
});
