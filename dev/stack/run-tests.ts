import { availableParallelism } from 'node:os';
import { runWithLifecycle } from './lifecycle';
import { ROOT_DIRECTORY } from './paths';
import { findFreePorts, LOOPBACK_ADDRESS } from './ports';
import { checkPrerequisites } from './prerequisites';
import { startProcessGroup } from './process-group';
import { getConsoleUrl, type StackSettings } from './stack-settings';
import { startStack } from './start-stack';

/** Returns `jestArguments`, plus a default for each option that they leave open. */
function addDefaultArguments(jestArguments: string[]): string[] {
  const hasOption = (pattern: RegExp) => jestArguments.some((argument) => pattern.test(argument));
  // Tests wait for the emulators much of the time, so two cores run two workers. Larger machines keep one core free.
  const workerCount = Math.min(Math.max(availableParallelism() - 1, 2), 6);
  return [
    ...(hasOption(/^--(selectProjects|ignoreProjects)/) ? [] : ['--ignoreProjects', 'interop', 'production']),
    ...(hasOption(/^(-i$|-w|--runInBand|--maxWorkers)/) ? [] : [`--maxWorkers=${workerCount}`]),
    // A flag ends the list of projects, which would otherwise take in a path that follows.
    '--workerIdleMemoryLimit=1500MB',
    ...jestArguments,
  ];
}

void runWithLifecycle(async (lifecycle) => {
  // An interrupted run is a failed run.
  process.exitCode = 1;
  checkPrerequisites();
  const settings: StackSettings = {
    ports: await findFreePorts(),
    publicAddress: LOOPBACK_ADDRESS,
    dataDirectory: null,
    isInteractive: false,
  };

  console.log('Starting the emulators on free ports.');
  await startStack(lifecycle, settings);

  const args = [require.resolve('jest/bin/jest'), ...addDefaultArguments(process.argv.slice(2))];
  const jest = startProcessGroup(process.execPath, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, DEV_CONSOLE_URL: getConsoleUrl(settings) },
  });
  lifecycle.defer(() => jest.stop());
  lifecycle.signal.addEventListener('abort', () => void jest.stop());
  process.exitCode = await jest.exited;
});
