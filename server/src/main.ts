import { readFileSync } from 'node:fs';
import { resetOperator } from './commands/resetOperator';
import { rotateKey } from './commands/rotateKey';
import { serve } from './commands/serve';
import { packagePath } from './platform/packageRoot';
import { readSettings } from './platform/settings';
import { StartupError } from './platform/startupError';
import { newMasterKey } from './platform/vault/keyring';

const HELP = `Usage: hometown-tax [command]

A hometown tax (ふるさと納税) portal: the API, the app's web build and the console on one HTTPS origin.

Commands:
  serve                    Migrate the database and serve (the default)
  new-key                  Print a new master key for MASTER_KEYS
  rotate-key               Wrap every donor's key with the first master key
  reset-operator <email>   Give an operator a new password, and sign them out
  --help                   Show this text
  --version                Show the version

Settings are environment variables. The main ones:
  MODE           demo (default) or production
  HOST, PORT     127.0.0.1 and 8443 by default
  DATA_DIR       Embedded database, keys, pictures and local mail; .data by default
  DATABASE_URL   A PostgreSQL server in place of the embedded database

All of them: ${packagePath('docs', 'settings.md')}`;

const version = (): string =>
  (JSON.parse(readFileSync(packagePath('package.json'), 'utf8')) as { version: string }).version;

const commands = new Map<string, (...operands: string[]) => Promise<void> | void>([
  ['serve', () => serve(readSettings(process.env))],
  ['new-key', () => console.log(newMasterKey())],
  ['rotate-key', () => rotateKey(readSettings(process.env))],
  ['reset-operator', (email) => resetOperator(readSettings(process.env), email)],
  ['--help', () => console.log(HELP)],
  ['-h', () => console.log(HELP)],
  ['--version', () => console.log(version())],
]);

try {
  const words = process.argv.slice(2);
  const [name = 'serve', ...operands] = words.includes('--help') ? ['--help'] : words;
  const command = commands.get(name);
  if (!command) throw new StartupError(`Unknown command "${name}". See hometown-tax --help.`);
  if (operands.length !== command.length)
    throw new StartupError(
      `"${name}" takes ${command.length === 0 ? 'no' : 'one'} argument. See hometown-tax --help.`,
    );
  await command(...operands);
} catch (error) {
  // A system error's message already names the call and the path, as when DATA_DIR cannot be written.
  if (!(error instanceof StartupError || (error instanceof Error && 'syscall' in error))) throw error;
  console.error(error.message);
  process.exit(1);
}
