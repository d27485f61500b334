import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../../platform/settings';
import { writeDurably } from '../../platform/writeDurably';
import type { DeletionRequest } from './tables';

// The record of deletions that restoring a database backup cannot take back. Each event is one file named
// by ids and a time and renamed into place, so writing it is atomic, safe to repeat and safe from many processes.

/** Each outranks those before it. */
const events = ['requested', 'undone', 'erased'] as const;
type JournalEvent = (typeof events)[number];

export interface JournalEntry extends DeletionRequest {
  event: JournalEvent;
}

const ENTRY_NAME = /^([\da-f-]{36})\.([\da-f-]{36})\.(\d+)\.(requested|undone|erased)$/;

const folderOf = (settings: Settings): string => join(settings.DATA_DIR, 'deletions');

const fileOf = (settings: Settings, request: DeletionRequest, event: JournalEvent): string =>
  join(folderOf(settings), [request.userId, request.id, request.requestedAt.getTime(), event].join('.'));

export async function note(
  settings: Settings,
  request: DeletionRequest,
  event: JournalEvent,
  content: Uint8Array = new Uint8Array(),
): Promise<void> {
  await writeDurably(fileOf(settings, request, event), content);
}

export const isNoted = (settings: Settings, request: DeletionRequest, event: JournalEvent): boolean =>
  existsSync(fileOf(settings, request, event));

export const contentOf = (settings: Settings, entry: JournalEntry): Promise<Uint8Array> =>
  readFile(fileOf(settings, entry, entry.event));

/** Every request with what last became of it, oldest first. */
export async function readJournal(settings: Settings): Promise<JournalEntry[]> {
  const names = existsSync(folderOf(settings)) ? await readdir(folderOf(settings)) : [];
  const entries = names.flatMap((name): JournalEntry[] => {
    const [, userId, id, time, event] = ENTRY_NAME.exec(name) ?? [];
    return userId && id
      ? [{ id, userId, requestedAt: new Date(Number(time)), event: event as JournalEvent }]
      : [];
  });
  entries.sort(
    (a, b) =>
      a.requestedAt.getTime() - b.requestedAt.getTime() || events.indexOf(a.event) - events.indexOf(b.event),
  );
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
}
