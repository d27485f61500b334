import type { ServerOptions } from 'node:https';
import fastify, { type FastifyInstance } from 'fastify';
import { notFound } from '../problems';
import type { Services } from '../services';
import { errorHandler, sendProblem } from './errors';
import { guardTransit, shedBrowsing } from './guards';
import { mountRoute } from './mountRoute';
import type { Authenticator } from './route';
import { serveWebApps } from './webApps';

const MAX_JSON_BYTES = 256 * 1024;

function readBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Clients send this type on a POST or DELETE that has no body, too.
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : parseJson(request, text, done),
  );
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, file, done) =>
    done(null, file.length > 0 ? file : undefined),
  );
}

export function buildApp(
  services: Services,
  auth: Authenticator,
  https: ServerOptions | null,
): FastifyInstance {
  const { settings, log } = services;
  const app = fastify({
    https,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: 120_000,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    return503OnClosing: false,
    frameworkErrors: errorHandler(log),
  }) as unknown as FastifyInstance;
  app.decorateRequest('caller', null);
  app.setErrorHandler(errorHandler(log));
  app.setNotFoundHandler((request, reply) => sendProblem(request, reply, notFound()));
  // The route's pattern stands in for the URL, so that no id or search word is logged.
  app.addHook('onResponse', (request, reply, done) => {
    log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'request',
    );
    done();
  });
  readBodies(app);
  guardTransit(app, settings);
  shedBrowsing(app, settings);
  for (const route of services.features.flatMap((feature) => feature.routes ?? []))
    mountRoute(app, services, auth, route);
  serveWebApps(app);
  return app;
}
