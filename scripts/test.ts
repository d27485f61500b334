import { npmSucceeds } from './bootstrap.js';
import { choose } from './choose';

const tool = (...command: string[]): boolean => npmSucceeds(['exec', '--no', '--', ...command]);
const inApp = (script: string): boolean => npmSucceeds(['run', '--silent', script, '-w', 'mobile']);

// Each tsconfig.json covers source alone; the root's has the scripts and the benchmarks.
const typedProjects = ['contract', 'server', 'console', '.'];

const suites: Record<string, () => boolean> = {
  format: () => tool('prettier', '--check', '--log-level', 'warn', '.'),
  lint: () => tool('eslint', '--max-warnings', '0', '.'),
  types: () =>
    [...typedProjects.map((project) => tool('tsc', '--project', project)), inApp('typecheck')].every(Boolean),
  server: () => tool('vitest', 'run'),
  app: () => inApp('test'),
  browser: () => tool('playwright', 'test'),
};

// A failure stops nothing, so that one run shows all that is wrong.
const results = choose(suites, process.argv.slice(2)).map(([name, run]) => {
  console.log(`\n── ${name} ──`);
  const startedAt = Date.now();
  return { name, passed: run(), seconds: Math.round((Date.now() - startedAt) / 1000) };
});

console.log();
for (const { name, passed, seconds } of results) {
  console.log(`${passed ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`);
}
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
