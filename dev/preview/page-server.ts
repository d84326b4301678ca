import express from 'express';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request as forwardRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { StackStatus } from '@/dev/app/dev-console-client';
import { ROOT_DIRECTORY } from '@/dev/stack/paths';
import { LOOPBACK_ADDRESS } from '@/dev/stack/ports';
import { fetchBundle, type Metro } from './metro';

/** Serves, on one origin, one build of the dev app, the API of `status`, and the dev console's routes for the app. */
export async function startPageServer(metro: Metro, status: StackStatus) {
  const bundle = Buffer.from(await fetchBundle(metro));
  const template = await readFile(path.join(ROOT_DIRECTORY, 'dev/public/index.html'), 'utf8');
  const html = template.replace('</body>', '<script src="/bundle.js"></script></body>');

  const server = express()
    .disable('etag')
    .get('/bundle.js', (_, response) => response.type('js').send(bundle))
    .get('/status', (request, response) => response.json({ ...status, apiUrl: `http://${request.host}/v1` }))
    .use('/v1', (request, response) => {
      const { method, headers, url } = request;
      const upstream = forwardRequest(status.apiUrl + url, { method, headers }, (upstreamResponse) =>
        upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers)),
      );
      request.pipe(upstream.on('error', () => response.destroy()));
    })
    .get('/sends', (_, response) => response.json({ items: [] }))
    .use('/assets', async (request, response) => {
      const asset = await fetch(metro.url + request.originalUrl);
      response.status(asset.status).send(Buffer.from(await asset.arrayBuffer()));
    })
    .use((_, response) => response.send(html))
    .listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');

  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
