import { join } from 'node:path';
import { type Logger, pino, destination } from 'pino';
import { errorCodeOf } from './database';
import type { Settings } from './settings';

export type Log = Logger;

/** An error's message can quote a query's values, so only its kind, code and frames are kept. */
function withoutMessage(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter((frame) => /^\s+at /.test(frame));
  return {
    type: error.constructor.name,
    code: errorCodeOf(error),
    frames: frames?.map((frame) => frame.trim()),
  };
}

export const logFileOf = (settings: Settings): string => join(settings.DATA_DIR, 'logs', 'server.log');

/** JSON lines: to standard output in production, and to a file in demo mode. Log errors as `{ err }`, with a message. */
export function openLog(settings: Settings): { log: Log; close: () => void } {
  const dest = settings.MODE === 'production' ? process.stdout.fd : logFileOf(settings);
  const stream = destination({ dest, mkdir: true, sync: true, minLength: 4096, periodicFlush: 200 });
  const log = pino({ base: { pid: process.pid }, serializers: { err: withoutMessage } }, stream);
  return { log, close: () => stream.flushSync() };
}
