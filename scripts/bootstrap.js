// Plain JavaScript with no dependencies, since it runs in a fresh clone before anything is installed.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/**
 * Runs a program from the project's root, and says whether it succeeded.
 * @param {string} program
 * @param {string[]} args
 * @returns {boolean}
 */
function succeeds(program, args) {
  const { status, error } = spawnSync(program, args, { cwd: root, stdio: 'inherit' });
  if (error) console.error(`Could not run ${program}: ${error.message}`);
  return status === 0;
}

/**
 * Runs npm on this project.
 * @param {string[]} args
 * @returns {boolean}
 */
export function npmSucceeds(args) {
  // A global install from git, or `npm pack --dry-run`, hands its own flags down; these undo them.
  const here = ['--global=false', '--install-links=false', '--dry-run=false', '--prefix', root];
  return succeeds('npm', [...here, ...args]);
}

/**
 * @param {string} lockfile
 * @returns {Record<string, {version?: string, optional?: boolean, devOptional?: boolean}>}
 */
function packagesIn(lockfile) {
  const path = join(root, lockfile);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

/** @returns {boolean} */
function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json'))
    .filter(([path, { optional, devOptional }]) => path.includes('node_modules') && !optional && !devOptional)
    .every(([path, { version }]) => installed[path]?.version === version && existsSync(join(root, path)));
}

/** @returns {boolean} */
function install() {
  console.log('Installing dependencies…');
  return npmSucceeds(['ci', '--include=dev', '--ignore-scripts', '--loglevel=error']);
}

/**
 * Installs what is missing, then runs `scripts/<name>.ts`. Ends the process if either fails.
 * @param {string} name
 * @param {string[]} args
 * @returns {void}
 */
export function runTask(name, args) {
  const ready = isInstalled() || install();
  if (!ready || !succeeds(process.execPath, ['--import', 'tsx', `scripts/${name}.ts`, ...args]))
    process.exit(1);
}
