import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

function nearestPackage(folder: string): string {
  return existsSync(join(folder, 'package.json')) ? folder : nearestPackage(dirname(folder));
}

const root = nearestPackage(dirname(fileURLToPath(import.meta.url)));

/** A file shipped with the package, whether this code runs from source or from the bundle. */
export const packagePath = (...parts: string[]): string => join(root, ...parts);
