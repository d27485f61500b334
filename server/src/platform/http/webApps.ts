import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { packagePath } from '../packageRoot';
import { notFound } from '../problems';

const CONTENT_HASHED = /[.-][\w-]{8,}(@\dx)?\.\w+(\.br|\.gz)?$/;

function serveSinglePage(app: FastifyInstance, prefix: string, root: string): void {
  if (!existsSync(root)) return;
  void app.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders(reply, file) {
          const immutable =
            /[\\/](assets|_expo)[\\/]/.test(file.slice(root.length)) && CONTENT_HASHED.test(file);
          reply.header('cache-control', immutable ? 'public, max-age=31536000, immutable' : 'no-cache');
          reply.header('service-worker-allowed', prefix);
        },
      });
      scope.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' || extname(request.url.split('?')[0] ?? '')) throw notFound();
        return reply.code(200).sendFile('index.html');
      });
    },
    { prefix },
  );
}

export function serveWebApps(app: FastifyInstance): void {
  serveSinglePage(app, '/app', packagePath('mobile', 'dist'));
  serveSinglePage(app, '/console', packagePath('console', 'dist'));
  app.get('/', (_request, reply) => reply.redirect('/app/'));
}
