import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A relay on loopback in front of the test database, which a test can cut. */
export async function databaseRelay(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let open = true;
  const relay = createServer({ noDelay: true }, (client) => {
    if (!open) return client.destroy();
    const upstream = connect({ port: Number(target.port || 5432), host: target.hostname, noDelay: true });
    for (const [from, to] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(from);
      from
        .on('error', () => undefined)
        .on('close', () => (sockets.delete(from), to.destroy()))
        .pipe(to);
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  const cut = () => {
    open = false;
    for (const socket of sockets) socket.destroy();
  };
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` }).href,
    cut,
    mend: () => void (open = true),
    close: () => (cut(), relay.close()),
  };
}
