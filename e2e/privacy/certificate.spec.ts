import { once } from 'node:events';
import { createServer } from 'node:https';
import { createCA, createCert } from 'mkcert';
import { expect, test } from '../support';

test.use({ ownServer: { DEMO_CATALOGUE: 'off' } });

test('the app sends nothing to a server with a wrong certificate, and stays signed in', async ({
  openApp,
  donor,
  server,
}) => {
  const page = await openApp({ donor, path: 'account' });
  await expect(page.getByText(donor.email)).toBeVisible();

  // The right name, from an authority that nobody trusts, on the port that this test's server had.
  const ca = await createCA({
    organization: 'Wrong',
    countryCode: 'JP',
    state: 'Tokyo',
    locality: 'Tokyo',
    validity: 1,
  });
  const received = [];
  const standIn = createServer(
    await createCert({ ca, domains: ['localhost', '127.0.0.1'], validity: 1 }),
    (request, reply) => {
      received.push(request.url);
      reply.end();
    },
  );
  await server.stop();
  await once(standIn.listen(Number(new URL(server.origin).port), '127.0.0.1'), 'listening');
  try {
    const failed = page.waitForEvent('requestfailed', (request) =>
      request.failure().errorText.includes('ERR_CERT_'),
    );
    await page.getByRole('button', { name: 'Password and devices' }).click();
    await failed;
    await expect(page.getByText("You're offline", { exact: true }).last()).toBeVisible();
    expect(received).toEqual([]);
  } finally {
    standIn.close().closeAllConnections();
  }

  await server.restart();
  await page.reload();
  await expect(page.getByText('This device')).toBeVisible();
});
