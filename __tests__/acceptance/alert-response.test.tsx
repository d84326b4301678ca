import { screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import {
  findRow,
  getAuditActions,
  getStoredAlert,
  launchAsAna,
  openAlert,
  pressControl,
  raiseAlert,
} from '@/__tests__/support/app/alert-driver';
import { server } from '@/__tests__/support/app/app-server';
import { acknowledgeAlertEndpoint, listAlertsEndpoint } from '@/domain/api/alert-endpoints';
import { updatePolicyEndpoint } from '@/domain/api/policy-endpoints';
import { MINUTE_MS, SECOND_MS } from '@/domain/primitives';

const TITLE = 'Boiler 2 flame failure';

test('check 2: a critical webhook pushes, shows a critical row, and repeats its sound until it is opened', async () => {
  const { app, team, ana } = await launchAsAna();
  await app.waitForPushToken();

  const alertId = await raiseAlert(team, { title: TITLE, severity: 'critical' });

  const criticalPush = expect.objectContaining({ alertId, severity: 'critical', sound: expect.any(String) });
  expect(await app.deliverPushes()).toEqual([criticalPush]);
  expect(await findRow(TITLE)).toHaveAccessibleName(/Critical, open/);
  expect(screen.getByText(/^Escalates in/)).toBeOnTheScreen();
  expect(screen.getByTestId('pulse')).toBeOnTheScreen();

  await app.advanceClock(MINUTE_MS);
  expect(await app.deliverPushes()).toEqual([criticalPush]);

  await openAlert(TITLE);
  await waitFor(async () => expect((await getStoredAlert(team, alertId)).viewedUserIds).toEqual([ana.userId]));
  await app.advanceClock(2 * MINUTE_MS);
  expect(await app.deliverPushes()).toEqual([]);
});

test('check 3: a webhook with a wrong token gets 401 and creates no alert', async () => {
  const { team, ana } = await launchAsAna();

  const response = await server.postWebhook({ webhookUrl: `${team.webhookUrl}x` }, { title: TITLE });

  expect(response.status).toBe(401);
  expect((await server.call(ana, listAlertsEndpoint)).items).toEqual([]);
  expect(await screen.findByText('No alerts')).toBeOnTheScreen();
});

test('check 4: an open alert with a 1-minute target is at level 2 after 70 s, with an audit entry', async () => {
  const { app, team, ana } = await launchAsAna();
  await server.call(ana, updatePolicyEndpoint, {
    body: {
      levels: [
        { level: 1, targetMinutes: 1, channels: ['push'] },
        { level: 2, targetMinutes: 5, channels: ['push'] },
      ],
    },
  });
  const alertId = await raiseAlert(team, { title: TITLE });
  await openAlert(TITLE);
  expect(screen.getByText('Level 1 of 2')).toBeOnTheScreen();

  await app.advanceClock(70 * SECOND_MS);

  expect(await screen.findByText('Level 2 of 2')).toBeOnTheScreen();
  expect(await screen.findByText('Escalated to level 2')).toBeOnTheScreen();
  expect((await getStoredAlert(team, alertId)).escalationLevel).toBe(2);
  expect(await getAuditActions(team, alertId)).toContain('escalated');
});

test('check 5: when two members acknowledge, the first is recorded and the second is told', async () => {
  const { app, team, ben } = await launchAsAna();
  const alertId = await raiseAlert(team, { title: TITLE });
  await openAlert(TITLE);
  // Pauses Ana's listeners only, so that her screen still offers Acknowledge, as it does in a real race.
  await disableNetwork(app.getServices().firestore);

  await server.call(ben, acknowledgeAlertEndpoint, { params: { alertId } });
  await pressControl('Acknowledge');

  expect(await screen.findByText(/Already acknowledged by Ben Okafor/)).toBeOnTheScreen();
  await enableNetwork(app.getServices().firestore);
  expect(await screen.findByText('Ben has it')).toBeOnTheScreen();
  expect((await getStoredAlert(team, alertId)).ackBy).toBe(ben.userId);
});

test('check 6: an acknowledgement in airplane mode is queued, and applied on reconnect', async () => {
  const { app, team } = await launchAsAna();
  const alertId = await raiseAlert(team, { title: TITLE });
  await openAlert(TITLE);
  await app.setAirplaneMode(true);

  await pressControl('Acknowledge');

  expect(await screen.findByText('Your acknowledgement has not been sent')).toBeOnTheScreen();
  expect(screen.getByText(/escalation continues/)).toBeOnTheScreen();
  expect((await getStoredAlert(team, alertId)).status).toBe('open');

  await app.setAirplaneMode(false);

  expect(await screen.findByText('Acknowledged by you')).toBeOnTheScreen();
  expect(await screen.findByText('You have it')).toBeOnTheScreen();
  expect(await getAuditActions(team, alertId)).toContain('acknowledged');
});

test('check 11: with nobody on duty, an on-duty-only alert notifies everyone and notes the fallback', async () => {
  const { team } = await launchAsAna({ onDutyCount: 0 });

  await raiseAlert(team, { title: TITLE, audience: 'on_duty' });
  await openAlert(TITLE);

  expect(await screen.findByText('Nobody was on duty, so it went to the whole team')).toBeOnTheScreen();
  expect(await screen.findByText(/^Push sent to you, (Ben and Mara|Mara and Ben)$/)).toBeOnTheScreen();
  const notifiedUserIds = new Set((await server.getSends(team.teamId)).map(({ userId }) => userId));
  expect(notifiedUserIds).toEqual(new Set(team.members.map(({ userId }) => userId)));
});
