import { fireEvent, screen } from '@testing-library/react-native';
import { createAlertTeam, launchAsAna, pressControl } from '@/__tests__/support/app/alert-driver';
import { server } from '@/__tests__/support/app/app-server';
import { launchApp } from '@/__tests__/support/app/launch-app';
import type { SampleTeamOptions } from '@/dev/server/create-sample-team';
import { getPolicyEndpoint, updatePolicyEndpoint } from '@/domain/api/policy-endpoints';
import { DEFAULT_ESCALATION_POLICY } from '@/domain/escalation-policy';

async function openEditor(options?: SampleTeamOptions) {
  const context = await launchAsAna(options);
  await context.app.navigate('EscalationPolicy');

  async function savePolicy() {
    await pressControl('Save policy');
    await screen.findByText(/^Policy saved/);
    return server.call(context.ana, getPolicyEndpoint);
  }
  return { ...context, savePolicy };
}

async function pressControls(...labels: string[]) {
  for (const label of labels) await pressControl(label);
}

test("saves a level's recipients, channels and minutes", async () => {
  const { ben, savePolicy } = await openEditor();

  await pressControls('Level 2', 'Who is notified', 'Chosen members', 'Ben Okafor', 'Notify 1 member', 'Voice call');
  fireEvent.changeText(screen.getByLabelText('Escalate after'), '12');

  expect((await savePolicy()).levels[1]).toEqual({
    level: 2,
    targetMinutes: 12,
    channels: ['push', 'sms', 'voice'],
    recipientSelector: { type: 'members', userIds: [ben.userId] },
  });
});

test('saves the severities that escalate and the reminder', async () => {
  const { savePolicy } = await openEditor();

  await pressControls('Info', 'Remind the owner');

  expect(await savePolicy()).toMatchObject({ severities: ['major', 'critical'], acknowledgedReminderMinutes: 60 });
});

test('previews an edit in words before it is saved', async () => {
  await openEditor();

  await pressControls('Level 2', 'Who is notified', 'The backup shift');

  expect(screen.getByText('The backup shift, by push and text')).toBeOnTheScreen();
});

test('offers no sixth level', async () => {
  await openEditor();

  await pressControls('Add level', 'Add level');

  expect(screen.getByText('Level 5 of 5')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add level')).toBeNull();
});

test('offers no removal of the only level', async () => {
  await openEditor();

  await pressControls('Level 3', 'Remove level', 'Remove level');

  expect(screen.getByText('Level 1 of 1')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remove level')).toBeNull();
});

test('returns to a level without a channel instead of saving', async () => {
  await openEditor();

  await pressControls('Push', 'Level 3', 'Save policy');

  expect(await screen.findByText('Choose at least one channel')).toBeOnTheScreen();
  expect(screen.getByText('Level 1 of 3')).toBeOnTheScreen();
});

test('returns to a level that names a removed member when the server refuses it', async () => {
  const { ben } = await openEditor();
  await pressControls('Level 2', 'Who is notified', 'Chosen members', 'Ben Okafor', 'Notify 1 member', 'Level 3');
  await server.updateDocument(`users/${ben.userId}`, { isActive: false });

  await pressControl('Save policy');

  expect(await screen.findByText('Choose members of your team')).toBeOnTheScreen();
});

test('disables text and voice on the free plan', async () => {
  await openEditor({ plan: 'free' });

  expect(await screen.findAllByText('Not in your plan')).toHaveLength(2);
  expect(screen.getByLabelText('Text message')).toBeDisabled();
  expect(screen.getByLabelText('Voice call')).toBeDisabled();
});

test('keeps the edits of a failed save, and saves them on the next attempt', async () => {
  const { app, savePolicy } = await openEditor();
  await pressControl('Add level');
  await app.setAirplaneMode(true);
  await pressControl('Save policy');
  await screen.findByText(/connection/i);

  await app.setAirplaneMode(false);

  expect((await savePolicy()).levels).toHaveLength(4);
});

test('asks before discarding edits', async () => {
  await openEditor();

  await pressControls('Add level', 'Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("follows another manager's edit while nothing is changed", async () => {
  const { ana } = await openEditor();
  const levels = DEFAULT_ESCALATION_POLICY.levels.slice(0, 2);

  await server.call(ana, updatePolicyEndpoint, { body: { levels } });

  expect(await screen.findByText('Level 1 of 2')).toBeOnTheScreen();
});

test('shows a responder the timeline without the controls', async () => {
  const { ben } = await createAlertTeam();
  const app = await launchApp({ member: ben });

  await app.navigate('EscalationPolicy');

  expect(await screen.findByText('The whole team, by push, text and call')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Save policy')).toBeNull();
});
