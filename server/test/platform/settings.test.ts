import { expect, test } from 'vitest';
import { securedDatabaseUrl } from '../../src/platform/database/postgres';
import { smtpOptions } from '../../src/platform/mail';
import { readSettings } from '../../src/platform/settings';
import { newMasterKey } from '../../src/platform/vault/keyring';

const production = {
  MODE: 'production',
  DATABASE_URL: 'postgres://portal@localhost/portal',
  PUBLIC_URL: 'https://portal.example',
  MASTER_KEYS: newMasterKey(),
  PAYMENT_ADAPTER: './adapter.js',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'portal@portal.example',
  TRUSTED_PROXIES: '127.0.0.1',
};

test('with no settings the server is a demo on loopback', () => {
  expect(readSettings({})).toMatchObject({
    MODE: 'demo',
    HOST: '127.0.0.1',
    PORT: 8443,
    DEMO_CATALOGUE: true,
    RATE_LIMITS: true,
  });
});

test.each(['DATABASE_URL', 'PUBLIC_URL', 'MASTER_KEYS', 'PAYMENT_ADAPTER', 'SMTP_URL', 'TRUSTED_PROXIES'])(
  'production refuses to start without %s',
  (name) => {
    expect(() => readSettings({ ...production, [name]: '' })).toThrow(name);
  },
);

test.each([
  [{ ...production, DEMO_ANY_SIGN_IN: 'on' }, 'DEMO_ANY_SIGN_IN is for demo mode only'],
  [{ ...production, RATE_LIMITS: 'off' }, 'RATE_LIMITS=off is for demo mode only'],
  [{ HOST: '0.0.0.0' }, 'Set MODE'],
  [{ DATABASE_URL: production.DATABASE_URL }, 'Set MODE'],
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ DEMO_CATALOGUE: 'no' }, 'DEMO_CATALOGUE must be on or off'],
  [{ MASTER_KEYS: 'short' }, 'MASTER_KEYS must be 32 bytes'],
  [{ PUBLIC_URL: 'http://portal.example' }, 'PUBLIC_URL must be a URL such as https'],
  [{ PUSH_GATEWAY_URL: 'http://push.example' }, 'PUSH_GATEWAY_URL must be https'],
])('a wrong setting gets a sentence (%#)', (variables, sentence) => {
  expect(() => readSettings(variables)).toThrow(sentence);
});

test('links beyond loopback use verified TLS, whatever their URL asks', () => {
  expect(securedDatabaseUrl('postgres://db.example/portal?sslmode=disable')).toBe(
    'postgres://db.example/portal?sslmode=verify-full',
  );
  expect(securedDatabaseUrl('postgres://localhost/portal?host=db.example')).toContain('sslmode=verify-full');
  expect(securedDatabaseUrl('postgres://127.0.0.1/portal')).toBe('postgres://127.0.0.1/portal');
  expect(smtpOptions('smtp://mail.example?ignoreTLS=true&tls.rejectUnauthorized=false')).toMatchObject({
    requireTLS: true,
    ignoreTLS: false,
    tls: { rejectUnauthorized: true },
  });
});
