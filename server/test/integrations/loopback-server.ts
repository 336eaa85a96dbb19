import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

/** Starts an HTTP server that records each request's query, and answers with a status code or through a listener. */
export async function startLoopbackServer(responder: number | RequestListener) {
  const receivedQueries: Record<string, string>[] = [];
  const server = createServer((request, response) => {
    receivedQueries.push(Object.fromEntries(new URL(request.url!, 'http://127.0.0.1').searchParams));
    return typeof responder === 'number' ? response.writeHead(responder).end() : responder(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { server, port: (server.address() as AddressInfo).port, receivedQueries };
}
