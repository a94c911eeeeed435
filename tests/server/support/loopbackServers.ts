import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { connect, createServer as createTcpServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${server.address().port}`;
}

/** Answers with the `Response` that `handleRequest` resolves to. Returns the server's origin. */
export async function startHttpServer(handleRequest) {
  const server = createHttpServer(async (request, reply) => {
    const { method, headers } = request;
    const url = `http://${headers.host}${request.url}`;
    const response = await handleRequest({ url, method, headers, body: await text(request) });
    reply.writeHead(response.status).end(await response.text());
  });
  onTestFinished(() => server.close().closeAllConnections());
  return `http://${await listenOnLoopback(server)}`;
}

/** Follows gorush's `POST /api/push` with `core.sync: true`. */
export async function startRelay() {
  const relay = {
    url: '',
    /** `{ authorization, notifications }` of each request. */
    requests: [],
    errorsByToken: {},
    enabledPlatforms: [1, 2],
    /** When set, answers in place of the relay. */
    overrideResponse: null,
  };

  relay.url = await startHttpServer(({ url, method, headers, body }) => {
    if (method !== 'POST' || !url.endsWith('/api/push')) return new Response('', { status: 404 });
    const { notifications } = JSON.parse(body);
    relay.requests.push({ authorization: headers.authorization, notifications });
    if (relay.overrideResponse) return relay.overrideResponse();
    if (notifications.length > 100) return new Response('', { status: 400 });

    const accepted = notifications.filter(({ platform }) =>
      relay.enabledPlatforms.includes(platform),
    );
    const logs = accepted.flatMap(({ notif_id, tokens: [token] }) => {
      const error = relay.errorsByToken[token];
      return error ? { notif_id, type: 'failed-push', token: '**********', error } : [];
    });
    return Response.json({ counts: accepted.length, logs, success: 'ok' });
  });
  return relay;
}

/** A TCP proxy in front of PostgreSQL. During an outage it drops every connection. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isAvailable = true;
  let refusedConnectionCount = 0;

  function forwardSocket(source, destination) {
    sockets.add(source);
    source.on('error', () => destination.destroy()).pipe(destination);
  }

  const server = createTcpServer({ noDelay: true }, (clientSocket) => {
    if (!isAvailable) {
      refusedConnectionCount++;
      clientSocket.destroy();
      return;
    }
    const databaseSocket = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    forwardSocket(clientSocket, databaseSocket);
    forwardSocket(databaseSocket, clientSocket);
  });
  onTestFinished(() => {
    server.close();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = await listenOnLoopback(server);
  return {
    url: proxyUrl.href,
    getRefusedConnectionCount: () => refusedConnectionCount,
    beginOutage() {
      isAvailable = false;
      sockets.forEach((socket) => socket.destroy());
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
