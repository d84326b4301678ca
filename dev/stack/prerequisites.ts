import { spawnSync } from 'node:child_process';
import { StartupError } from './startup-error';

export function checkPrerequisites(): void {
  // `require(esm)` arrived in Node 20.19, and the server's dependencies need it.
  if (!process.features.require_module) {
    throw new StartupError(`Node ${process.versions.node} is too old. Install Node 20.19, 22.12 or newer.`);
  }
  // macOS has a `java` stub without a runtime, so the command must also succeed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new StartupError('Java is missing. Install a JDK (17 or newer) and put `java` on PATH.');
  }
  if (spawnSync('sh', ['-c', 'command -v firebase']).status !== 0) {
    throw new StartupError('The Firebase CLI is missing. Install it with `npm install --global firebase-tools@14`.');
  }
}
