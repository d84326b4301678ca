import { createQueuedAlertAction } from '@/__tests__/support/queued-alert';
import type { Alert } from '@/domain/alert';
import type { AuditEntry } from '@/domain/audit-entry';
import { DEFAULT_ESCALATION_POLICY, MAX_REPEAT_COUNT, type RecipientSelector } from '@/domain/escalation-policy';
import { getMedian } from '@/domain/median';
import type { Member } from '@/domain/member';
import type { Plan } from '@/domain/plan';
import type { Shift } from '@/domain/shift';
import { type AlertFilter, EMPTY_FILTER, filterAlerts } from '@/lib/alerts/alert-filter';
import { createAlertView, getQueuedAlerts } from '@/lib/alerts/alert-view';
import { describeAuditEntry } from '@/lib/alerts/audit-text';
import { createMemberNames } from '@/lib/alerts/member-names';
import { describeNextLevel } from '@/lib/alerts/next-level';
import { splitLinks } from '@/lib/alerts/split-links';
import type { OutboxAction } from '@/lib/outbox/outbox-action';

const NOW = new Date('2027-01-11T03:12:00Z');

function createMember(id: string, displayName: string, fields: Partial<Member> = {}): Member {
  return { id, displayName, isActive: true, onDuty: false, role: 'responder', ...fields } as Member;
}

const ana = createMember('ana', 'Ana Keller', { onDuty: true });
const members = [ana, createMember('ben', 'Ben Okafor'), createMember('mara', 'Mara Lindqvist', { role: 'manager' })];

function createNames(roster: Member[]) {
  return createMemberNames(roster, 'ana', (userId) => roster.find(({ id }) => id === userId)?.displayName ?? '');
}

function createAlert(fields: Partial<Alert> = {}): Alert {
  const [alert] = getQueuedAlerts([createQueuedAlertAction()], ana);
  if (!alert) throw new Error('getQueuedAlerts returned no alert');
  return { ...alert, title: 'Pump stopped', escalationLevels: DEFAULT_ESCALATION_POLICY.levels, ...fields };
}

describe('filterAlerts', () => {
  const isMatch = (fields: Partial<Alert>, filter: Partial<AlertFilter>) =>
    filterAlerts([createAlert(fields)], { ...EMPTY_FILTER, ...filter }, 'ana').length === 1;

  test('matches words in any order and field, ignoring case and diacritics', () => {
    expect(isMatch({ params: [{ key: 'Room', value: 'Kühlhaus' }] }, { searchText: ' KUHL  pump ' })).toBe(true);
  });

  test('requires every word', () => {
    expect(isMatch({}, { searchText: 'pump boiler' })).toBe(false);
  });

  test('filters by severity', () => {
    expect(isMatch({ severity: 'major' }, { severity: 'critical' })).toBe(false);
  });

  test('counts an alert as mine until it is assigned to someone else', () => {
    expect(isMatch({ ackBy: 'ana' }, { isMineOnly: true })).toBe(true);
    expect(isMatch({ ackBy: 'ana', assigneeId: 'ben' }, { isMineOnly: true })).toBe(false);
  });

  test("hides another member's readiness test", () => {
    expect(isMatch({ testUserId: 'ben' }, {})).toBe(false);
  });
});

describe('createAlertView', () => {
  function createAction(type: 'acknowledge' | 'close', status: OutboxAction['status']): OutboxAction {
    return { id: type, type, payload: { alertId: 'pump' }, createdAt: NOW, attempts: 0, status };
  }

  test('keeps an alert open while its acknowledgement is unsent', () => {
    const view = createAlertView(createAlert(), [createAction('acknowledge', 'waiting')], 'ana');

    expect(view).toMatchObject({
      alert: { status: 'open' },
      pendingAction: { type: 'acknowledge' },
      canAcknowledge: false,
      canClose: true,
    });
  });

  test('shows an accepted acknowledgement before the listener reports it', () => {
    const view = createAlertView(createAlert(), [createAction('acknowledge', 'sent')], 'ana');

    expect(view).toMatchObject({ alert: { status: 'acknowledged', ackBy: 'ana' }, pendingAction: undefined });
  });

  test("prefers a teammate's stored acknowledgement to an unsent one", () => {
    const view = createAlertView(
      createAlert({ status: 'acknowledged', ackBy: 'ben' }),
      [createAction('acknowledge', 'waiting')],
      'ana',
    );

    expect(view).toMatchObject({ alert: { ackBy: 'ben' }, pendingAction: undefined });
  });

  test('offers no acknowledgement of an alert that the server does not have yet', () => {
    expect(createAlertView(createAlert(), [createQueuedAlertAction()], 'ana').canAcknowledge).toBe(false);
  });

  test('offers no status change once a closure is queued', () => {
    expect(createAlertView(createAlert(), [createAction('close', 'sending')], 'ana')).toMatchObject({
      canAcknowledge: false,
      canClose: false,
    });
  });
});

describe('describeNextLevel', () => {
  const backupShift = { userId: 'ben', tier: 'backup', start: new Date(0), end: new Date('2030-01-01') } as Shift;

  function describeLevel(recipientSelector: RecipientSelector, plan: Plan = 'standard') {
    const alert = createAlert({
      escalationLevels: [{ level: 1, targetMinutes: 5, channels: ['sms', 'voice'], recipientSelector }],
    });
    return describeNextLevel(alert, NOW, { members, shifts: [backupShift], plan }, createNames(members));
  }

  test.each<[RecipientSelector, string]>([
    [{ type: 'audience' }, 'you'],
    [{ type: 'backup' }, 'Ben'],
    [{ type: 'managers' }, 'Mara'],
    [{ type: 'members', userIds: ['ben', 'removed', 'mara'] }, 'Ben and Mara'],
    [{ type: 'team' }, 'the whole team'],
  ])('resolves %j to %s', (selector, expected) => {
    expect(describeLevel(selector)).toBe(`Next: ${expected}, by text and call`);
  });

  test('names push when the plan has none of the channels', () => {
    expect(describeLevel({ type: 'audience' }, 'free')).toBe('Next: you, by push');
  });

  test('announces the end of the escalation after the last repeat', () => {
    const alert = createAlert({ escalationLevel: DEFAULT_ESCALATION_POLICY.levels.length + MAX_REPEAT_COUNT });

    expect(describeNextLevel(alert, NOW, { members, shifts: [], plan: 'free' }, createNames(members))).toMatch(
      /managers are told/,
    );
  });
});

describe('describeAuditEntry', () => {
  test.each<[Pick<AuditEntry, 'action'> & Partial<AuditEntry>, string, string | undefined]>([
    [{ action: 'created', actor: 'source', actorName: 'Boiler PLC' }, 'Created by Boiler PLC', undefined],
    [{ action: 'notified', channel: 'push', userIds: ['ben', 'ana'] }, 'Push sent to you and Ben', 'Not opened by Ben'],
    [{ action: 'notified', channel: 'voice', userIds: ['ben'] }, 'Call placed to Ben', undefined],
    [
      { action: 'delivery_failed', channel: 'sms', userIds: ['ben'], failure: 'no_phone_number' },
      'Text did not reach Ben',
      'No phone number',
    ],
    [{ action: 'escalated', level: 2, actor: 'ben' }, 'Escalated to level 2', 'By Ben'],
    [{ action: 'escalated', level: 4 }, 'Repeated the last level', 'Nobody answered in time'],
    [{ action: 'assigned', actor: 'ben', userIds: ['ben'] }, 'Taken over by Ben', undefined],
  ])('words %j as "%s"', (fields, title, detail) => {
    const entry: AuditEntry = {
      id: 'entry',
      alertId: 'pump',
      actor: 'system',
      actorName: 'Rousewell',
      channel: 'none',
      at: NOW,
      userIds: [],
      ...fields,
    };
    const context = {
      alert: createAlert({ viewedUserIds: ['ana'] }),
      names: createNames(members),
      memberIds: ['ana', 'ben'],
      now: NOW,
    };

    expect(describeAuditEntry(entry, context)).toEqual({ title, detail });
  });
});

describe('member names', () => {
  test('uses the full name when two members share a first name', () => {
    expect(createNames([...members, createMember('ben2', 'Ben Adler')]).getName('ben')).toBe('Ben Okafor');
  });

  test('abbreviates a long list, keeping the reader first', () => {
    expect(createNames(members).listNames(['ben', 'mara', 'x', 'y', 'ana'])).toBe('you, Ben, Mara and 2 others');
  });
});

describe('splitLinks', () => {
  test.each([
    ['See https://wiki.example.com/a?b=1.', ['https://wiki.example.com/a?b=1']],
    ['Open http://grafana:3000/d/pumps now', ['http://grafana:3000/d/pumps']],
    ['www.example.com or ops@example.com', ['https://www.example.com', 'mailto:ops@example.com']],
    ['backup.sh failed on db.prod', []],
    ['file:///etc/passwd javascript:alert(1) rousewell://alerts', []],
  ])('finds the links in "%s"', (text, expectedUrls) => {
    const segments = splitLinks(text);

    expect(segments.flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
    expect(segments.map(({ content }) => content).join('')).toBe(text);
  });
});

test.each([
  [[], null],
  [[100, 9, 20], 20],
  [[10, 20], 15],
])('takes the median of %j as %p', (values, expected) => {
  expect(getMedian(values)).toBe(expected);
});
