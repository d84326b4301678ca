import { SEVERITY_LABELS } from '@/domain/severity';
import { formatList } from '@/domain/text';
import { capitalize } from '@/lib/format/words';
import type { PushReadiness, SystemSetting } from '@/lib/services/push-service';

export type RegistrationStatus = 'checking' | 'registered' | 'revoked' | 'failed';

export type ReadinessFix =
  | { type: 'requestPermission' | 'register'; label: string }
  | { type: 'openSettings'; label: string; setting: SystemSetting };

export interface ReadinessCheck {
  id: 'permission' | 'registration' | 'sound' | 'criticalAlerts' | 'connection';
  /** `blocked`: the phone will not ring. `limited`: it may not. */
  status: 'checking' | 'ready' | 'limited' | 'blocked';
  title: string;
  message: string;
  fix?: ReadinessFix;
}

export interface PhoneState extends PushReadiness {
  registration: RegistrationStatus;
  isOffline: boolean;
  isIos: boolean;
}

type CheckResult = Omit<ReadinessCheck, 'id'>;

export function createSettingsFix(setting: SystemSetting): ReadinessFix {
  return { type: 'openSettings', label: 'Open settings', setting };
}

const PERMISSION_RESULTS: Record<PushReadiness['permission'], CheckResult> = {
  granted: { status: 'ready', title: 'Notifications are on', message: 'Rousewell is allowed to alert you.' },
  undetermined: {
    status: 'blocked',
    title: 'Let alerts ring this phone',
    message: 'Rousewell needs notifications to wake you when an alert comes in. Your phone will ask next.',
    fix: { type: 'requestPermission', label: 'Turn on' },
  },
  denied: {
    status: 'blocked',
    title: 'Notifications are off',
    message: 'Alerts will not ring on this phone.',
    fix: createSettingsFix('notifications'),
  },
};

const REGISTRATION_RESULTS: Record<RegistrationStatus, CheckResult> = {
  checking: { status: 'checking', title: 'Registering this phone', message: 'This takes a moment.' },
  registered: { status: 'ready', title: 'This phone is registered', message: 'Rousewell knows where to reach you.' },
  revoked: {
    status: 'blocked',
    title: 'This phone was removed',
    message: 'It is no longer one of your phones, so alerts will not ring here.',
    fix: { type: 'register', label: 'Add it again' },
  },
  failed: {
    status: 'blocked',
    title: 'This phone could not register',
    message: 'Alerts will not ring here until it does.',
    fix: { type: 'register', label: 'Try again' },
  },
};

function checkSound({ mutedSeverities }: PhoneState): CheckResult {
  if (mutedSeverities.length === 0) {
    return { status: 'ready', title: 'Sound is on', message: 'Every severity plays its sound.' };
  }
  const severities = formatList(mutedSeverities.map((severity) => SEVERITY_LABELS[severity].toLowerCase()));
  return {
    status: mutedSeverities.includes('critical') ? 'blocked' : 'limited',
    title: `${capitalize(severities)} alerts are silent`,
    message: "Their sound is turned off in your phone's notification settings.",
    fix: createSettingsFix('notifications'),
  };
}

function checkCriticalAlerts({ criticalAlerts, isIos }: PhoneState): CheckResult {
  if (criticalAlerts === 'allowed') {
    return { status: 'ready', title: 'Critical alerts break through', message: 'They ring in Do Not Disturb too.' };
  }
  const fix = createSettingsFix('criticalAlerts');
  if (!isIos) {
    const message = 'Give Rousewell Do Not Disturb access, so that critical alerts ring at night too.';
    return { status: 'limited', title: 'Do Not Disturb can silence alerts', message, fix };
  }
  const message =
    criticalAlerts === 'denied'
      ? 'Turn on Critical Alerts for Rousewell, so that they ring in silent mode and in every Focus.'
      : 'Critical alerts arrive as Time Sensitive on this phone. Keep the ringer on, and allow Rousewell in each Focus.';
  return { status: 'limited', title: 'Silent mode can mute alerts', message, fix };
}

function checkConnection({ isOffline }: PhoneState): CheckResult {
  return isOffline
    ? { status: 'limited', title: 'This phone is offline', message: 'Turn on Wi-Fi or mobile data to get alerts.' }
    : { status: 'ready', title: 'This phone is online', message: 'It can reach Rousewell.' };
}

export function getReadinessChecks(state: PhoneState): ReadinessCheck[] {
  // Without the permission, the system's sound settings have no meaning yet.
  const soundChecks: ReadinessCheck[] = [
    { id: 'sound', ...checkSound(state) },
    { id: 'criticalAlerts', ...checkCriticalAlerts(state) },
  ];
  return [
    { id: 'permission', ...PERMISSION_RESULTS[state.permission] },
    { id: 'registration', ...REGISTRATION_RESULTS[state.registration] },
    ...(state.permission === 'granted' ? soundChecks : []),
    { id: 'connection', ...checkConnection(state) },
  ];
}

export interface Readiness {
  status: ReadinessCheck['status'];
  isReady: boolean;
  /** One line for the user. */
  summary: string;
  /** The most serious failed check. */
  problem: ReadinessCheck | null;
  checks: ReadinessCheck[];
}

/** Empty `checks` mean that the system has not answered yet. */
export function summarizeReadiness(checks: ReadinessCheck[]): Readiness {
  const findCheck = (status: ReadinessCheck['status']) => checks.find((check) => check.status === status);
  const problem = findCheck('blocked') ?? findCheck('limited');
  if (problem) return { status: problem.status, isReady: false, summary: problem.title, problem, checks };
  return checks.length === 0 || findCheck('checking')
    ? { status: 'checking', isReady: false, summary: 'Checking this phone', problem: null, checks }
    : { status: 'ready', isReady: true, summary: 'This phone is ready for alerts', problem: null, checks };
}
