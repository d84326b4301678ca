import type { Lifecycle } from './lifecycle';
import { ROOT_DIRECTORY } from './paths';
import { EXPO_PORT, isPortInUse, LOOPBACK_ADDRESS } from './ports';
import { startProcessGroup } from './process-group';
import { getConsoleUrl, type StackSettings } from './stack-settings';

/** Starts Metro on the dev entry point, and resolves once it listens. */
export async function startExpo(lifecycle: Lifecycle, settings: StackSettings): Promise<void> {
  const hostType = settings.publicAddress === LOOPBACK_ADDRESS ? 'localhost' : 'lan';
  const args = ['start', 'dev', '--host', hostType, '--port', String(EXPO_PORT)];
  // `--host localhost` binds to the first address of that name, and the rest of the stack uses IPv4.
  const nodeArgs = ['--dns-result-order=ipv4first', require.resolve('expo/bin/cli')];
  const expo = startProcessGroup(process.execPath, [...nodeArgs, ...args], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Without a terminal nobody can open React Native DevTools, so its download is skipped.
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      ...process.env,
      EXPO_PUBLIC_DEV_CONSOLE_URL: getConsoleUrl(settings),
    },
  });
  lifecycle.supervise('Expo', expo);
  await lifecycle.waitUntil('Expo', () => isPortInUse(EXPO_PORT));
}
