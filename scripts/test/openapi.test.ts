import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { openApiDocument } from '../docs/openapi';
import { useServer } from '../../server/test/support/server';

const server = useServer();
const published = readFileSync(new URL('../../docs/openapi.json', import.meta.url), 'utf8');

test('docs/openapi.json is what the contract generates', () => {
  expect(published === openApiDocument(), 'Run `npm run docs:openapi`').toBe(true);
});

test('the document has exactly the routes that the server has', () => {
  const documented = Object.entries(JSON.parse(openApiDocument()).paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );
  const served = server.services.features.flatMap(({ routes = [] }) =>
    routes.map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`),
  );
  expect(documented.sort()).toEqual(served.sort());
});
