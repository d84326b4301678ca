import { rm } from 'node:fs/promises';
import { DEV_DATA_DIRECTORY } from './paths';
import { DEFAULT_PORTS, isPortInUse } from './ports';
import { reportFailure, StartupError } from './startup-error';

async function resetData(): Promise<void> {
  if (await isPortInUse(DEFAULT_PORTS.console)) {
    throw new StartupError('The dev stack is running and would save its data again. Stop it, then retry.');
  }
  await rm(DEV_DATA_DIRECTORY, { recursive: true, force: true });
  console.log('The dev data is deleted. The next start seeds it again.');
}

resetData().catch(reportFailure);
