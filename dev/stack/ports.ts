import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import firebaseConfig from '@/firebase.dev.json';
import { StartupError } from './startup-error';

export const LOOPBACK_ADDRESS = '127.0.0.1';
export const EXPO_PORT = 8081;

const { emulators } = firebaseConfig;

export const DEFAULT_PORTS = {
  console: 4010,
  smtp: 2525,
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  websocket: emulators.firestore.websocketPort,
  functions: emulators.functions.port,
  hub: emulators.hub.port,
  logging: emulators.logging.port,
  eventarc: emulators.eventarc.port,
  tasks: emulators.tasks.port,
};
export type Ports = typeof DEFAULT_PORTS;

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_ADDRESS);
  const isConnected = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isConnected;
}

export async function checkPortsAreFree(portByService: Record<string, number>): Promise<void> {
  for (const [service, port] of Object.entries(portByService)) {
    if (await isPortInUse(port)) {
      throw new StartupError(`Port ${port} (${service}) is in use. Stop the process that listens on it, then retry.`);
    }
  }
}

/** Returns ports chosen by the operating system. All are held at once, so they are distinct. */
export async function findFreePorts(): Promise<Ports> {
  const ports = { ...DEFAULT_PORTS };
  const servers = [];
  for (const service of Object.keys(ports) as (keyof Ports)[]) {
    const server = createServer().listen(0, LOOPBACK_ADDRESS);
    await once(server, 'listening');
    ports[service] = (server.address() as AddressInfo).port;
    servers.push(server);
  }
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

export function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) throw new StartupError('--lan needs a network connection with an IPv4 address.');
  return lanInterface.address;
}
