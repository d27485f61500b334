import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import manifest from '../package.json' with { type: 'json' };
import { npmSucceeds, root } from './bootstrap.js';
import { choose } from './choose';
import { sourceHash } from './sourceHash';

interface Part {
  title: string;
  sources: string[];
  output: string;
  build: () => boolean | Promise<boolean>;
}

async function bundleServer(): Promise<boolean> {
  const { build } = await import('esbuild');
  rmSync(join(root, 'dist'), { recursive: true, force: true });
  return build({
    absWorkingDir: root,
    entryPoints: { server: 'server/src/main.ts' },
    outdir: 'dist',
    // What the source imports on demand, such as the embedded database, stays out of memory until then.
    splitting: true,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
    // An installed package gets the root's dependencies and no workspace, so the contract is inlined.
    external: Object.keys(manifest.dependencies),
  }).then(
    () => true,
    () => false,
  );
}

const sharedSources = ['contract/src', 'package.json', 'package-lock.json', 'scripts/build.ts'];

const parts: Record<string, Part> = {
  server: { title: 'the server', sources: ['server/src'], output: 'dist/server.js', build: bundleServer },
  console: {
    title: 'the operator console',
    sources: ['console', 'theme'],
    output: 'console/dist/index.html',
    build: () => npmSucceeds(['run', '--silent', 'build', '-w', 'console']),
  },
  app: {
    title: 'the phone app for the browser (about a minute)',
    sources: ['mobile', 'theme'],
    output: 'mobile/dist/index.html',
    build: () => npmSucceeds(['run', '--silent', 'export:web', '-w', 'mobile']),
  },
};

for (const [name, { title, sources, output, build }] of choose(parts, process.argv.slice(2))) {
  const stamp = join(root, '.cache/built', name);
  const hash = sourceHash([...sources, ...sharedSources]);
  if (existsSync(join(root, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) continue;

  console.log(`Building ${title}…`);
  rmSync(stamp, { force: true });
  if (!(await build())) {
    console.error(`The build of "${name}" failed.`);
    process.exit(1);
  }
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, hash);
}
