import { runTask } from './bootstrap.js';

runTask('build', []);
// The server runs in this process, so that it gets the signals and arguments that npm passes on.
await import(new URL('../dist/server.js', import.meta.url).href);
