import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startConsole } from '@/dev/console/start-console';
import { seedDevData, type DevData } from '@/dev/seed/seed-dev-data';
import { createDevContext, DEV_MAIL_RELAY_SECRET, DEV_PROJECT_ID } from '@/dev/server/create-dev-context';
import type { ServerContext } from '@/functions/src/context';
import { parseRelayConfig } from '@/smtp-relay/src/relay-config';
import { startRelay } from '@/smtp-relay/src/start-relay';
import { prepareEmulatorProject } from './emulator-project';
import { startEmulators } from './emulators';
import type { Lifecycle } from './lifecycle';
import { triggerSchedulers } from './scheduler-trigger';
import {
  getBindAddress,
  getConsoleUrl,
  getEmulatorEnvironment,
  getFunctionUrl,
  type StackSettings,
} from './stack-settings';

async function startMailRelay(lifecycle: Lifecycle, settings: StackSettings): Promise<void> {
  const config = parseRelayConfig({
    API_URL: `${getFunctionUrl(settings, 'mail')}/v1`,
    MAIL_RELAY_SECRET: DEV_MAIL_RELAY_SECRET,
    SMTP_HOST: getBindAddress(settings),
    SMTP_PORT: String(settings.ports.smtp),
    SMTP_TLS: 'off',
  });
  const relay = await startRelay(config, console);
  lifecycle.defer(() => relay.close());
}

/** Starts everything but Expo, and resolves once it is ready. `lifecycle` stops it. */
export async function startStack(
  lifecycle: Lifecycle,
  settings: StackSettings,
): Promise<{ devData: DevData; context: ServerContext }> {
  const { publicAddress, ports } = settings;
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'rousewell-'));
  lifecycle.defer(() => rm(projectDirectory, { recursive: true, force: true }));
  const dataDirectory = settings.dataDirectory ?? projectDirectory;
  await mkdir(dataDirectory, { recursive: true });

  const apiUrl = `${getFunctionUrl(settings, 'api')}/v1`;
  const devEnvironment = {
    DEV_API_URL: apiUrl,
    DEV_CONSOLE_URL: getConsoleUrl(settings),
    DEV_MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
  };
  Object.assign(process.env, getEmulatorEnvironment(settings));
  const context = createDevContext(devEnvironment);

  const devConsole = await startConsole(context, getBindAddress(settings), ports.console);
  lifecycle.defer(() => devConsole.close());
  await prepareEmulatorProject(lifecycle, settings, projectDirectory);
  await startEmulators(lifecycle, settings, projectDirectory, devEnvironment);
  await startMailRelay(lifecycle, settings);

  // The health request starts the first worker of the API.
  const [devData] = await Promise.all([seedDevData(context), fetch(`${apiUrl}/health`)]);
  void triggerSchedulers(settings, lifecycle.signal);

  devConsole.markReady(devData, {
    apiUrl,
    smtpPort: ports.smtp,
    projectId: DEV_PROJECT_ID,
    firestoreHost: `${publicAddress}:${ports.firestore}`,
    authHost: `${publicAddress}:${ports.auth}`,
  });
  return { devData, context };
}
