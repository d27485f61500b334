import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Answers `POST /api/push` as gorush does with `core.sync: true`. */
export async function startGorushMock() {
  const mock = {
    /** Each request's notifications. */
    requests: [],
    /** The push network's error, by token. */
    errors: new Map(),
    disabledPlatforms: new Set(),
    down: false,
    url: '',
    sentTo: (token) => mock.requests.flat().filter(({ tokens }) => tokens.includes(token)),
    close: () => void server.close().closeAllConnections(),
  };

  function replyTo(notifications) {
    if (notifications.length === 0 || notifications.length > 100)
      return [400, { code: 400, message: 'over limit' }];
    const enabled = notifications.filter(({ platform }) => !mock.disabledPlatforms.has(platform));
    mock.requests.push(enabled);
    const logs = enabled
      .filter(({ tokens }) => mock.errors.has(tokens[0]))
      .map(({ notif_id, platform, tokens, message }) => ({
        notif_id,
        type: 'failed-push',
        platform: platform === 1 ? 'ios' : 'android',
        token: '**********',
        message,
        error: mock.errors.get(tokens[0]),
      }));
    const counts = enabled.reduce((sum, { tokens, topic }) => sum + tokens.length + (topic ? 1 : 0), 0);
    return [200, { success: 'ok', counts, logs }];
  }

  const server = createServer(async (request, response) => {
    const { notifications } = await json(request);
    const [status, body] = mock.down
      ? [503, {}]
      : request.url === '/api/push'
        ? replyTo(notifications)
        : [404, {}];
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  mock.url = `http://127.0.0.1:${server.address().port}`;
  return mock;
}
