import { execFile } from 'node:child_process';
import { cp, mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from '@/dev/stack/paths';
import firebaseConfig from '@/firebase.json';

/** Copies the build to a new project directory outside the checkout, and installs it as Cloud Build would. */
export async function installDeployment() {
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'rousewell-production-'));
  const { firestore, functions } = firebaseConfig;
  for (const name of [firestore.rules, firestore.indexes, functions.source]) {
    await cp(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  const sourceDirectory = path.join(projectDirectory, functions.source);
  await promisify(execFile)('npm', ['install', '--prefer-offline', '--no-audit', '--no-fund'], {
    cwd: sourceDirectory,
  });
  return { projectDirectory, sourceDirectory };
}

export type Deployment = Awaited<ReturnType<typeof installDeployment>>;
