import { DEV_PROJECT_ID, DEV_REGION } from '@/dev/server/create-dev-context';
import { LOOPBACK_ADDRESS, type Ports } from './ports';

export interface StackSettings {
  ports: Ports;
  /** The address at which clients reach the stack: loopback, or this machine's LAN address. */
  publicAddress: string;
  /** Holds the emulators' data and the media files between runs. Null keeps nothing. */
  dataDirectory: string | null;
  /** Rebuilds the functions after each source change. */
  isInteractive: boolean;
  /** The module whose exports the Functions emulator serves, if not dev/functions/index.ts. */
  functionsEntryPath?: string;
}

export function getBindAddress({ publicAddress }: StackSettings): string {
  return publicAddress === LOOPBACK_ADDRESS ? LOOPBACK_ADDRESS : '0.0.0.0';
}

export function getFunctionUrl({ publicAddress, ports }: StackSettings, functionName: string): string {
  return `http://${publicAddress}:${ports.functions}/${DEV_PROJECT_ID}/${DEV_REGION}/${functionName}`;
}

export function getConsoleUrl({ publicAddress, ports }: StackSettings): string {
  return `http://${publicAddress}:${ports.console}`;
}

/** The variables that point the Firebase Admin SDK at the emulators, and away from the cloud metadata server. */
export function getEmulatorEnvironment({ ports }: StackSettings) {
  return {
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_ADDRESS}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_ADDRESS}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    // The Functions emulator sets K_SERVICE, which overrides METADATA_SERVER_DETECTION.
    GCE_METADATA_HOST: `${LOOPBACK_ADDRESS}:${ports.console}`,
  };
}
