import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { Agent, request } from 'node:https';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { packagePath } from '../../src/platform/packageRoot';
import { callersOn } from './client';

/** Runs the real command from source. `output()` is all that it has printed. */
export function runCommand(env, words = [], source = packagePath('server/src')) {
  const child = spawn(process.execPath, ['--import', 'tsx', join(source, 'main.ts'), ...words], {
    cwd: packagePath(),
    env: { PATH: process.env.PATH, TZ: process.env.TZ, ...env },
  });
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (printed += chunk));
  return { child, output: () => printed, exited: once(child, 'close').then(([code]) => code) };
}

export function httpsTransport(port, ca) {
  const agent = new Agent({ keepAlive: true, ca });
  return ({ method, url, headers, payload }) =>
    new Promise((resolve, reject) => {
      const length = payload === undefined ? {} : { 'content-length': Buffer.byteLength(payload) };
      request(
        { agent, host: '127.0.0.1', port, method, path: url, headers: { ...headers, ...length } },
        (reply) =>
          buffer(reply).then(
            (content) => resolve({ status: reply.statusCode, headers: reply.headers, content }),
            reject,
          ),
      )
        .on('error', reject)
        .end(payload);
    });
}

/** A server process over real TLS, with its jobs running. Give it the `env` of a `scratchStore()`. */
export async function spawnServer(
  env,
  { caFile = join(env.DATA_DIR, 'tls', 'ca.pem'), source = undefined } = {},
) {
  const command = runCommand(env, [], source);
  const port = await new Promise((resolve, reject) => {
    command.child.stdout.on('data', () => {
      const ready = /Ready: https:\/\/[^:]+:(\d+)/.exec(command.output());
      if (ready) resolve(Number(ready[1]));
    });
    void command.exited.then(() => reject(new Error(`The server did not start:\n${command.output()}`)));
  });
  const ca = await readFile(caFile);
  const end = (signal) => (command.child.kill(signal), command.exited);
  return {
    ...command,
    ...callersOn(httpsTransport(port, ca)),
    port,
    ca,
    stop: () => end('SIGTERM'),
    kill: () => end('SIGKILL'),
  };
}
