import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

/** Starts an HTTP server that answers every request with statusCode and records its query. */
export async function startLoopbackServer(statusCode: number) {
  const receivedQueries: Record<string, string>[] = [];
  const server = createServer((request, response) => {
    receivedQueries.push(Object.fromEntries(new URL(request.url!, 'http://127.0.0.1').searchParams));
    response.writeHead(statusCode).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { port: (server.address() as AddressInfo).port, receivedQueries };
}
