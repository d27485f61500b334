import { spawn, type ChildProcess } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect } from 'node:tls';
import { root } from '../../scripts/bootstrap.js';
import { scratchDatabase } from './database';

export type Settings = Record<string, string>;
export type Server = Awaited<ReturnType<typeof startServer>>;

export const firstOperator = { email: 'operator@example.com', password: 'operator-test-password' };

function launch(env: NodeJS.ProcessEnv, onOutput: (text: string) => void) {
  const child = spawn(process.execPath, [join(root, 'dist/server.js')], { env });
  return new Promise<{ child: ChildProcess; origin: string }>((resolve, reject) => {
    let output = '';
    let origin: string | undefined;
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        onOutput(text);
        if (origin) return;
        output += text;
        origin = /Ready: (https:\/\/localhost:\d+)\//.exec(output)?.[1];
        if (origin) resolve({ child, origin });
      });
    }
    child.on('close', () => reject(new Error(`The server ended before it was ready:\n${output}`)));
    const kill = () => child.kill('SIGKILL');
    process.once('exit', kill);
    child.once('exit', () => process.off('exit', kill));
  });
}

async function publicKeyHashOf(origin: string, ca: Buffer) {
  const socket = connect({
    host: '127.0.0.1',
    servername: 'localhost',
    port: Number(new URL(origin).port),
    ca,
  });
  await once(socket, 'secureConnect');
  const { publicKey } = new X509Certificate(socket.getPeerCertificate().raw);
  socket.destroy();
  return createHash('sha256')
    .update(publicKey.export({ type: 'spki', format: 'der' }))
    .digest('base64');
}

/** Starts the built server on a free port with data of its own. It inherits no setting from the shell. */
export async function startServer(settings: Settings = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'hometown-tax-e2e-'));
  const database = await scratchDatabase();
  const env = {
    PATH: process.env.PATH,
    MODE: 'demo',
    PORT: '0',
    RATE_LIMITS: 'off',
    DATA_DIR: dataDir,
    DATABASE_URL: database?.url,
    OPERATOR_EMAIL: firstOperator.email,
    OPERATOR_PASSWORD: firstOperator.password,
    ...settings,
  };
  let log = '';
  const keep = (text: string) => void (log += text);
  const discard = () => Promise.all([database?.drop(), rm(dataDir, { recursive: true, force: true })]);

  let running = await launch(env, keep).catch(async (error) => {
    await discard();
    throw error;
  });
  const { origin } = running;
  const ca = await readFile(join(dataDir, 'tls/ca.pem'));

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    const { child } = running;
    if (child.exitCode !== null || child.signalCode !== null) return;
    child.kill(signal);
    await once(child, 'exit');
  }

  return {
    origin,
    dataDir,
    ca,
    publicKeyHash: await publicKeyHashOf(origin, ca),
    log: () => log,
    stop,
    /** Starts again on the same port and data. */
    async restart() {
      await stop();
      running = await launch({ ...env, PORT: new URL(origin).port }, keep);
    },
    async dispose() {
      await stop('SIGKILL');
      await discard();
    },
  };
}
