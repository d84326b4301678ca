import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface ReceivedRequest {
  method?: string;
  path?: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** Null leaves the request unanswered. */
export type GatewayReply = { status: number; body?: string; headers?: Record<string, string> } | null;

/** Starts an HTTP server on a free loopback port that records each request. */
export async function startHttpGateway(getReply: (request: ReceivedRequest) => GatewayReply = () => ({ status: 202 })) {
  const requests: ReceivedRequest[] = [];
  const server = createServer((incoming, response) => {
    void text(incoming).then((body) => {
      const request = { method: incoming.method, path: incoming.url, headers: incoming.headers, body };
      requests.push(request);
      const reply = getReply(request);
      if (reply) response.writeHead(reply.status, reply.headers).end(reply.body);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

export type HttpGateway = Awaited<ReturnType<typeof startHttpGateway>>;
