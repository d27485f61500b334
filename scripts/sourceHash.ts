import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './bootstrap.js';

const notSource = /^(\..*|node_modules|dist|test|ios|android|.*\.tsbuildinfo)$/;

function filesUnder(path: string): string[] {
  if (statSync(join(root, path)).isFile()) return [path];
  return readdirSync(join(root, path))
    .filter((name) => !notSource.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/** Hashes names and contents, since a checkout changes files' times without changing them. */
export function sourceHash(paths: string[]): string {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(filesUnder))
    hash.update(`${file}\0`).update(readFileSync(join(root, file)));
  return hash.digest('hex');
}
