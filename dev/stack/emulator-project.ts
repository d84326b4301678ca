import { context as createBuildContext } from 'esbuild';
import { cp, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import firebaseConfig from '@/firebase.dev.json';
import type { Lifecycle } from './lifecycle';
import { ROOT_DIRECTORY } from './paths';
import { getBindAddress, type StackSettings } from './stack-settings';

function createFirebaseConfig(settings: StackSettings) {
  const { ports } = settings;
  const { emulators } = firebaseConfig;
  const host = getBindAddress(settings);
  return {
    ...firebaseConfig,
    emulators: {
      ...emulators,
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
      functions: { host, port: ports.functions },
      hub: { ...emulators.hub, port: ports.hub },
      logging: { ...emulators.logging, port: ports.logging },
      eventarc: { ...emulators.eventarc, port: ports.eventarc },
      tasks: { ...emulators.tasks, port: ports.tasks },
    },
  };
}

/**
 * Fills `projectDirectory` with what the Firebase CLI needs: firebase.dev.json with the addresses of `settings`, the
 * rules, and the bundle of dev/functions. Each run has its own, so that tests can run beside `npm run dev`.
 */
export async function prepareEmulatorProject(
  lifecycle: Lifecycle,
  settings: StackSettings,
  projectDirectory: string,
): Promise<void> {
  const { firestore, functions } = firebaseConfig;
  const sourceDirectory = path.join(ROOT_DIRECTORY, functions.source);
  const outputDirectory = path.join(projectDirectory, functions.source);

  await writeFile(path.join(projectDirectory, 'firebase.json'), JSON.stringify(createFirebaseConfig(settings)));
  await cp(path.join(sourceDirectory, 'package.json'), path.join(outputDirectory, 'package.json'));
  for (const name of [firestore.rules, firestore.indexes, 'node_modules']) {
    await symlink(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name));
  }

  const build = await createBuildContext({
    entryPoints: { index: settings.functionsEntryPath ?? path.join(sourceDirectory, 'index.ts') },
    outdir: outputDirectory,
    tsconfig: path.join(ROOT_DIRECTORY, 'tsconfig.json'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
  });
  lifecycle.defer(() => build.dispose());
  await build.rebuild();
  if (settings.isInteractive) await build.watch();
}
