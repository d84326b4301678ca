import { AwsClient } from 'aws4fetch';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePorts } from '@/dev/stack/ports';
import type { S3Config } from '@/functions/src/adapters/s3-object-store';
import { startServerProcess } from './server-process';

const CREDENTIALS = { region: 'us-east-1', accessKeyId: 'test-access-key', secretAccessKey: 'test-secret-key' };
const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((service) => [
  `${service}.port`,
  `${service}.port.grpc`,
]);

/** Writes twice, since a new server accepts one write and then delays the next until it has warmed up (15 s). */
async function isWritable(bucketUrl: string): Promise<boolean> {
  const client = new AwsClient({ ...CREDENTIALS, service: 's3', retries: 0 });
  try {
    await client.fetch(bucketUrl, { method: 'PUT' });
    const writeProbe = () => client.fetch(`${bucketUrl}/probe`, { method: 'PUT', body: 'probe' });
    return (await writeProbe()).ok && (await writeProbe()).ok;
  } catch {
    return false;
  }
}

/** Starts SeaweedFS, a real S3-compatible server that checks signatures, on loopback with one bucket. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'rousewell-s3-'));
  const credentials = [{ accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey }];
  const identities = [{ name: 'rousewell', credentials, actions: ['Admin', 'Read', 'Write'] }];
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities }));
  const freePorts = Object.values(await findFreePorts());
  const ports = Object.fromEntries(PORT_FLAGS.map((flag, index) => [flag, freePorts[index]]));
  const config: S3Config = { ...CREDENTIALS, bucketUrl: `http://127.0.0.1:${ports['s3.port']}/media` };

  const flags = {
    ...ports,
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 256,
    'volume.preStopSeconds': 0,
    'filer.localSocket': path.join(directory, 'filer.sock'),
    s3: true,
    's3.config': 's3.json',
    's3.localSocket': path.join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  const args = ['server', ...Object.entries(flags).map(([name, value]) => `-${name}=${value}`)];
  const server = await startServerProcess('weed', args, {
    cwd: directory,
    isReady: () => isWritable(config.bucketUrl),
  });
  return {
    config,
    async close() {
      await server.stop();
      await rm(directory, { recursive: true, force: true });
    },
  };
}

export type SeaweedFs = Awaited<ReturnType<typeof startSeaweedFs>>;
