import { isNotificationObsolete } from '@/lib/push/handled-alerts';
import { getReadinessChecks, type PhoneState, summarizeReadiness } from '@/lib/readiness/readiness-checks';

const READY_PHONE: PhoneState = {
  permission: 'granted',
  mutedSeverities: [],
  criticalAlerts: 'allowed',
  registration: 'registered',
  isOffline: false,
  isIos: false,
};

const getReadiness = (changes: Partial<PhoneState>) =>
  summarizeReadiness(getReadinessChecks({ ...READY_PHONE, ...changes }));

test.each<[Partial<PhoneState>, string, string]>([
  [{}, 'ready', 'This phone is ready for alerts'],
  [{ registration: 'checking' }, 'checking', 'Checking this phone'],
  [{ permission: 'denied' }, 'blocked', 'Notifications are off'],
  [{ registration: 'revoked' }, 'blocked', 'This phone was removed'],
  [{ registration: 'failed' }, 'blocked', 'This phone could not register'],
  [{ mutedSeverities: ['critical'] }, 'blocked', 'Critical alerts are silent'],
  [{ mutedSeverities: ['info', 'major'] }, 'limited', 'Info and major alerts are silent'],
  [{ criticalAlerts: 'denied' }, 'limited', 'Do Not Disturb can silence alerts'],
  [{ isOffline: true }, 'limited', 'This phone is offline'],
])('rates a phone with %j as %s', (changes, status, summary) => {
  expect(getReadiness(changes)).toMatchObject({ status, summary });
});

test('warns of the time-sensitive fallback on iOS without the entitlement', () => {
  expect(getReadiness({ isIos: true, criticalAlerts: 'unavailable' }).problem).toMatchObject({
    status: 'limited',
    message: expect.stringContaining('Time Sensitive'),
  });
});

test('reports a blocking problem before an earlier warning', () => {
  expect(getReadiness({ criticalAlerts: 'denied', registration: 'revoked' }).problem?.id).toBe('registration');
});

describe('the notification of an acknowledged alert', () => {
  const alert = { status: 'acknowledged', ackAt: new Date('2027-03-22T08:00:00Z') } as const;

  test('is obsolete when it was still in transit', () => {
    expect(isNotificationObsolete(alert, new Date('2027-03-22T08:00:02Z'))).toBe(true);
  });

  test('stays when it is a later reminder', () => {
    expect(isNotificationObsolete(alert, new Date('2027-03-22T08:15:00Z'))).toBe(false);
  });
});
