import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { AndroidManifest, ExportedConfig } from 'expo/config-plugins';
import { getSoundFileName } from '@/domain/push-channels';
import { SOUNDS } from '@/domain/sound';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
const CRITICAL_ENTITLEMENT = 'com.apple.developer.usernotifications.critical-alerts';
const TIME_SENSITIVE_ENTITLEMENT = 'com.apple.developer.usernotifications.time-sensitive';
const SOUND_PATHS = SOUNDS.map((sound) => `./assets/sounds/${getSoundFileName(sound)}`);

interface ModResults {
  ios: { entitlements: Record<string, unknown>; infoPlist: Record<string, unknown> };
  android: { manifest: AndroidManifest };
}

function introspectConfig(variables: Record<string, string>) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...variables },
  });
  const config: ExportedConfig & { _internal: { modResults: ModResults } } = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  return { ...ios, manifest: android.manifest.manifest, plugins: config.plugins };
}

let config: ReturnType<typeof introspectConfig>;

beforeAll(() => {
  config = introspectConfig({ PASSKEY_RELYING_PARTY_ID: 'alerts.example', GOOGLE_MAPS_API_KEY: 'maps-key' });
});

function listAndroidPermissions({ isRemoved }: { isRemoved: boolean }): string[] {
  return (config.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

test('entitles the iOS app to push, critical and time-sensitive alerts, and passkeys', () => {
  expect(config.entitlements).toEqual({
    'aps-environment': expect.any(String),
    [CRITICAL_ENTITLEMENT]: true,
    [TIME_SENSITIVE_ENTITLEMENT]: true,
    'com.apple.developer.associated-domains': ['webcredentials:alerts.example'],
  });
});

test('keeps only the time-sensitive entitlement when IOS_CRITICAL_ALERTS is false', () => {
  const entitlementNames = Object.keys(introspectConfig({ IOS_CRITICAL_ALERTS: 'false' }).entitlements);

  expect(entitlementNames.filter((name) => name.includes('usernotifications'))).toEqual([TIME_SENSITIVE_ENTITLEMENT]);
});

test('explains each iOS permission that the app uses, and declares no other', () => {
  const descriptions = Object.entries(config.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(descriptions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('Rousewell'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('Rousewell'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('Rousewell'),
  });
});

test('declares the Android permissions that the app uses', () => {
  expect(listAndroidPermissions({ isRemoved: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NOTIFICATION_POLICY',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('removes the Android permissions that libraries would add', () => {
  expect(listAndroidPermissions({ isRemoved: true })).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ]);
});

test('takes the maps key from the environment', () => {
  expect(config.manifest.application?.[0]?.['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
  });
});

test('bundles every sound that a member can choose', () => {
  expect(config.plugins).toContainEqual([
    'expo-notifications',
    expect.objectContaining({ sounds: [...SOUND_PATHS].sort() }),
  ]);
});

test.each(SOUND_PATHS)('%s is linear PCM and shorter than the 30 s that iOS allows', (soundPath) => {
  const file = readFileSync(path.join(ROOT_DIRECTORY, soundPath));
  const [formatCode, bytesPerSecond] = [file.readUInt16LE(20), file.readUInt32LE(28)];

  expect(formatCode).toBe(1);
  expect(file.length / bytesPerSecond).toBeLessThan(30);
});
