import { DEFAULT_ESCALATION_POLICY, type EscalationLevel, type EscalationPolicy } from '@/domain/escalation-policy';
import type { Plan } from '@/domain/plan';
import { removeLevel } from '@/lib/policy/edit-levels';
import { describeSeverities, getPolicyTimeline } from '@/lib/policy/policy-timeline';

const MEMBERS = [{ id: 'ben', displayName: 'Ben Okafor' }];

function formatTimeline(changes: Partial<EscalationPolicy>, plan: Plan = 'standard'): string[] {
  const steps = getPolicyTimeline({ ...DEFAULT_ESCALATION_POLICY, ...changes }, { plan, members: MEMBERS });
  return steps.map(({ title, detail }) => `${title}: ${detail}`);
}

function formatFirstLevel(changes: Partial<EscalationLevel>, plan?: Plan): string | undefined {
  const level: EscalationLevel = {
    level: 1,
    targetMinutes: 5,
    channels: ['push'],
    recipientSelector: { type: 'audience' },
  };
  return formatTimeline({ levels: [{ ...level, ...changes }] }, plan)[0];
}

test('describes the default policy up to the notice to the managers', () => {
  expect(formatTimeline({})).toEqual([
    'At once: Whoever is on duty, by push',
    'After 5 min: Whoever is on duty, by push and text',
    'After 10 min: The whole team, by push, text and call',
    'Then every 10 min: Level 3 again, up to 10 times',
    'After 2 h: The managers are told that nobody responded',
  ]);
});

test("adds the alert's audience to the members of level 1", () => {
  expect(formatFirstLevel({ recipientSelector: { type: 'members', userIds: ['ben'] } })).toBe(
    'At once: Whoever is on duty and Ben Okafor, by push',
  );
});

test('leaves out channels that the plan excludes', () => {
  expect(formatFirstLevel({ channels: ['push', 'voice'] }, 'free')).toBe('At once: Whoever is on duty, by push');
});

test('ends after level 1 when no severity escalates', () => {
  expect(formatTimeline({ severities: [] })).toHaveLength(1);
});

test('names the severities that do not escalate', () => {
  expect(describeSeverities({ ...DEFAULT_ESCALATION_POLICY, severities: ['critical'] })).toBe(
    'Info and major alerts notify level 1 only, and do not escalate.',
  );
});

test('renumbers the levels after a removal', () => {
  expect(removeLevel(DEFAULT_ESCALATION_POLICY.levels, 1)).toMatchObject([
    { level: 1, channels: ['push', 'sms'] },
    { level: 2, channels: ['push', 'sms', 'voice'] },
  ]);
});
