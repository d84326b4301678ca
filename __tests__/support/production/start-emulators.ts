import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LOOPBACK_ADDRESS, type Ports } from '@/dev/stack/ports';
import firebaseConfig from '@/firebase.json';
import type { Deployment } from './install-deployment';
import { startServerProcess } from './server-process';

interface EmulatorOptions {
  deployment: Deployment;
  projectId: string;
  ports: Ports;
  variables: Record<string, string>;
  secrets: Record<string, unknown>;
}

function formatDotenv(variables: Record<string, string>): string {
  return Object.entries(variables)
    .map(([name, value]) => `${name}='${value}'\n`)
    .join('');
}

/** Runs `deployment` with the production firebase.json, configured through the files that an operator writes. */
export async function startEmulators({ deployment, projectId, ports, variables, secrets }: EmulatorOptions) {
  const { projectDirectory, sourceDirectory } = deployment;
  const services = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  const emulators = {
    ...Object.fromEntries(services.map((service) => [service, { host: LOOPBACK_ADDRESS, port: ports[service] }])),
    firestore: { host: LOOPBACK_ADDRESS, port: ports.firestore, websocketPort: ports.websocket },
    ui: { enabled: false },
  };
  const secretVariables = { SERVER_SECRETS: JSON.stringify(secrets) };
  await writeFile(path.join(projectDirectory, 'firebase.json'), JSON.stringify({ ...firebaseConfig, emulators }));
  await writeFile(path.join(projectDirectory, firebaseConfig.functions.configDir, '.env'), formatDotenv(variables));
  // The emulator reads this file in place of Secret Manager.
  await writeFile(path.join(sourceDirectory, '.secret.local'), formatDotenv(secretVariables));

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', projectId];
  const cli = await startServerProcess('firebase', args, {
    cwd: projectDirectory,
    env: {
      ...process.env,
      // The CLI finds its hub through a file in TMPDIR, which concurrent runs must not share.
      TMPDIR: projectDirectory,
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      npm_config_offline: 'true',
    },
    isReady: (output) => output.includes('All emulators ready'),
  });
  if (cli.getOutput().includes('Failed to load function definition')) {
    await cli.stop();
    throw new Error(`The emulator could not load the deployment:\n${cli.getOutput()}`);
  }
  return {
    ...cli,
    firestoreHost: `${LOOPBACK_ADDRESS}:${ports.firestore}`,
    authHost: `${LOOPBACK_ADDRESS}:${ports.auth}`,
  };
}
