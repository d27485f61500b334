// Adds what Expo's export lacks: a service worker, so that the app reloads offline, and compressed copies.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { generateSW } from 'workbox-build';

await generateSW({
  globDirectory: 'dist',
  // The server's replies are never kept here: the app's own cache knows whose they are.
  globPatterns: ['index.html', '**/*.{js,css,ttf,wasm}'],
  globIgnores: [],
  modifyURLPrefix: { '': '/app/' },
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  maximumFileSizeToCacheInBytes: 10_000_000,
  swDest: 'dist/sw.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  // Online the page always comes from the server, so a new release shows at once.
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ request }) => request.mode === 'navigate',
      handler: 'NetworkOnly',
      options: { precacheFallback: { fallbackURL: '/app/index.html' } },
    },
  ],
});

const files = await readdir('dist', { recursive: true });
for (const file of files.filter((name) => /\.(js|css|ttf|wasm)$/.test(name))) {
  await writeFile(`dist/${file}.gz`, gzipSync(await readFile(`dist/${file}`)));
}
