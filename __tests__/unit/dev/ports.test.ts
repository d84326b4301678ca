import { once } from 'node:events';
import { createServer } from 'node:net';
import { checkPortsAreFree, DEFAULT_PORTS, findFreePorts, LOOPBACK_ADDRESS } from '@/dev/stack/ports';

test('names a busy port and its service', async () => {
  const { auth } = await findFreePorts();
  const server = createServer().listen(auth, LOOPBACK_ADDRESS);
  await once(server, 'listening');

  const check = checkPortsAreFree({ auth }).finally(() => server.close());

  await expect(check).rejects.toThrow(`Port ${auth} (auth) is in use.`);
});

test('finds a different port for each service', async () => {
  const ports = await findFreePorts();

  expect(new Set(Object.values(ports)).size).toBe(Object.keys(DEFAULT_PORTS).length);
});
