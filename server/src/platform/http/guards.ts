import type { FastifyInstance } from 'fastify';
import { isLoopback } from '../loopback';
import { problem, unavailable } from '../problems';
import type { Settings } from '../settings';
import { sendProblem } from './errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Reading the catalogue, which gives way to payments under overload. */
    browsing?: boolean;
  }
}

const httpsRequired = problem(403, 'https_required', {
  ja: 'HTTPS で接続してください。',
  en: 'Connect over HTTPS.',
});

/** For the app, the console and the server's own pages. SQLite in the browser needs WebAssembly. */
function pagePolicy(settings: Settings, frameAncestors: "'none'" | "'self'" = "'none'"): string {
  return [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    ["frame-src 'self'", ...settings.PAYMENT_PAGE_ORIGINS].join(' '),
    "form-action 'self'",
    "object-src 'none'",
    "base-uri 'none'",
    `frame-ancestors ${frameAncestors}`,
  ].join('; ');
}

export function guardTransit(app: FastifyInstance, settings: Settings): void {
  const headers = {
    'cache-control': 'no-store',
    'content-security-policy': pagePolicy(settings),
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  };
  // HSTS on localhost would force HTTPS on every other program that a developer runs there.
  const withHsts = { ...headers, 'strict-transport-security': 'max-age=31536000; includeSubDomains' };
  const behindProxy = settings.TRUSTED_PROXIES.length > 0;
  app.addHook('onRequest', (request, reply, done) => {
    // Fastify believes X-Forwarded-Proto only from a trusted proxy.
    if (behindProxy && request.protocol !== 'https') return sendProblem(request, reply, httpsRequired());
    reply.headers(isLoopback(request.hostname) ? headers : withHsts);
    done();
  });
}

/** Caps the browsing in flight, so that payments never queue behind it for a database connection. Pictures need none. */
export function shedBrowsing(app: FastifyInstance, settings: Settings): void {
  let inFlight = 0;
  const busy = unavailable({ retryAfterSeconds: 1 });
  app.addHook('onRoute', (route) => {
    if (!route.config?.browsing || /^\/(health|pictures)\b/.test(route.url)) return;
    const { handler } = route;
    route.handler = async function (request, reply) {
      if (inFlight >= settings.MAX_BROWSING_REQUESTS) throw busy;
      inFlight++;
      try {
        return await handler.call(this, request, reply);
      } finally {
        inFlight--;
      }
    };
  });
}
