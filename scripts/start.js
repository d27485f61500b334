import { runTask } from './bootstrap.js';

runTask('build', []);
// npm's shell is replaced by this process, and the server runs in it, so a signal to npm reaches the server.
await import(new URL('../dist/server.js', import.meta.url).href);
