import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { createAlertTeam, launchAsAna, pressControl, raiseAlert } from '@/__tests__/support/app/alert-driver';
import { server } from '@/__tests__/support/app/app-server';
import { launchApp } from '@/__tests__/support/app/launch-app';
import { listAlertsEndpoint } from '@/domain/api/alert-endpoints';
import { listOutboundWebhooksEndpoint } from '@/domain/api/outbound-webhook-endpoints';
import { getSourceEndpoint, listSourcesEndpoint } from '@/domain/api/source-endpoints';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const getCopiedText = () => jest.mocked(setStringAsync).mock.lastCall?.[0] ?? '';

async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) await pressControl(label);
}

/** Compares a count, since formatting an element for each failed attempt takes seconds. */
const waitForRemoval = (text: string | RegExp) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the team's webhook source, after it has received `payload`. */
async function openSource(payload?: object) {
  const { team, ana } = await createAlertTeam();
  if (payload) await server.postWebhook(team, payload);
  const app = await launchApp({ member: ana });
  const params = { sourceId: team.webhookSourceId };
  await app.navigate('SourceDetail', params);
  return { app, team, ana, getSource: () => server.call(ana, getSourceEndpoint, { params }) };
}

describe('Sources', () => {
  test('copies the inbound address from the list', async () => {
    const { app, team } = await launchAsAna();
    await app.navigate('Sources');

    await pressControl('Copy Inbound address');

    expect(getCopiedText()).toBe(team.inboundEmail);
  });

  test('shows a responder no address', async () => {
    const { team, ben } = await createAlertTeam();
    const app = await launchApp({ member: ben });

    await app.navigate('Sources');

    expect(await screen.findByText('For managers only')).toBeOnTheScreen();
    expect(screen.queryByText(team.webhookUrl)).toBeNull();
  });

  test('adds a source and opens it', async () => {
    const { app, ana } = await launchAsAna();
    await app.navigate('Sources');
    await pressControl('Add source');

    await typeText('Name', 'Kitchen speaker');
    await pressControls('Voice assistant', 'Whole team', 'Create source');

    expect(await screen.findByLabelText('Send test alert')).toBeOnTheScreen();
    expect((await server.call(ana, listSourcesEndpoint)).items).toContainEqual(
      expect.objectContaining({ name: 'Kitchen speaker', kind: 'voice_assistant', defaultAudience: 'team' }),
    );
  });

  test('renames a source', async () => {
    const { getSource } = await openSource();
    await pressControl('Name and defaults');

    await typeText('Name', 'Grafana');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Grafana' })).toBeOnTheScreen();
    expect((await getSource()).name).toBe('Grafana');
  });

  test("switches a source's default category back to General", async () => {
    const { getSource } = await openSource();
    await pressControls('Name and defaults', 'Machine', 'Save');
    await screen.findByText(/^Major · Machine/);

    await pressControls('Name and defaults', 'General', 'Save');

    await screen.findByText(/^Major · General/);
    expect((await getSource()).defaultCategory).toBe('General');
  });

  test('shows the new URL after regenerating', async () => {
    const { team, getSource } = await openSource();

    await pressControls('Regenerate the address of Webhook', 'Regenerate');
    await screen.findByText(/^Regenerated/);

    const { address } = await getSource();
    expect(address).not.toBe(team.webhookUrl);
    expect(await screen.findByText(address)).toBeOnTheScreen();
  });

  test('deletes a source and leaves its screen', async () => {
    const { app, team } = await openSource();

    await pressControls('Delete source', 'Delete');

    await waitFor(() => expect(app.getRoute()?.name).toBe('Alerts'));
    expect((await server.postWebhook(team, {})).status).toBe(401);
  });

  test('opens the test alert that it sent', async () => {
    await openSource();

    await pressControls('Send test alert', 'Send');

    expect(await screen.findByText(/sent this to see who is notified/)).toBeOnTheScreen();
  });

  test("fills the source's URL into a tool's steps", async () => {
    const { team } = await openSource();

    await pressControls('Set-up steps', 'Zabbix', 'Copy opsgenie_api');

    expect(getCopiedText()).toBe(`${team.webhookUrl}/v2/alerts`);
  });

  test('turns on the heartbeat and offers its ping URL', async () => {
    const { team, getSource } = await openSource();

    await pressControls('Heartbeat', 'After 15 min', 'Copy Ping URL');

    expect(getCopiedText()).toBe(`${team.webhookUrl}/ping`);
    expect((await getSource()).heartbeat?.timeoutMinutes).toBe(15);
  });

  test('ending maintenance notifies of the alert that it withheld', async () => {
    const { app, team } = await openSource();
    await pressControls('Maintenance', 'For 4 h');
    await screen.findByText(/^In maintenance until/);
    await raiseAlert(team, { title: 'Pump 4 stopped' });
    expect(await server.getSends(team.teamId)).toEqual([]);

    await pressControl('End now');
    await waitForRemoval(/^In maintenance until/);
    await app.advanceClock(0);

    expect(await server.getSends(team.teamId)).not.toEqual([]);
  });

  test('previews a field mapping on the last payload, then saves it', async () => {
    const { getSource } = await openSource({ check: { id: 8, name: 'Backup failed' } });

    await pressControls('Field mapping', 'Title', 'check.name', 'Key', 'check.id');
    expect(await screen.findByText('Major · Key 8')).toBeOnTheScreen();
    expect(screen.getByText('Backup failed')).toBeOnTheScreen();

    await pressControl('Save mapping');
    await screen.findByLabelText('Send test alert');
    expect((await getSource()).fieldMapping).toMatchObject({ titlePath: 'check.name', dedupKeyPath: 'check.id' });
  });
});

describe('API keys', () => {
  test('shows a working key once', async () => {
    const { app } = await launchAsAna();
    await app.navigate('ApiKeys');
    await pressControl('Create a key');

    await typeText('Name', 'Wall display');
    await pressControls('Create', 'Copy API key', 'Done');

    const apiKey = getCopiedText();
    expect((await server.request({ apiKey }, listAlertsEndpoint)).status).toBe(200);
    expect(await screen.findByText('Wall display')).toBeOnTheScreen();
    expect(screen.queryByText(apiKey)).toBeNull();
  });

  test('a responder revokes a key', async () => {
    const { ben } = await createAlertTeam();
    const app = await launchApp({ member: ben });
    await app.navigate('ApiKeys');

    await pressControls('Revoke Sample key', 'Revoke');

    expect(await screen.findByText('No API keys')).toBeOnTheScreen();
    expect((await server.request(ben, listAlertsEndpoint)).status).toBe(401);
  });
});

describe('Outbound webhooks', () => {
  async function submitWebhook(network: { isAllowed: boolean }) {
    await server.runWithContext('@/__tests__/support/sources/loopback-network', 'setLoopbackNetwork', network);
    const { app, ana } = await launchAsAna();
    await app.navigate('OutboundWebhooks');
    await pressControl('Add a webhook');
    await typeText('Receiver URL', 'https://localhost/hook');
    await pressControls('Annotated', 'Add');
    return () => server.call(ana, listOutboundWebhooksEndpoint);
  }

  test('adds a webhook for the chosen events, and shows its secret', async () => {
    const listWebhooks = await submitWebhook({ isAllowed: true });

    await pressControls('Copy Signing secret', 'Done');

    expect(getCopiedText()).toMatch(/^whsec_/);
    expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
    expect((await listWebhooks()).items[0]?.events).not.toContain('annotated');
  });

  test('deletes a webhook', async () => {
    await submitWebhook({ isAllowed: true });

    await pressControls('Done', 'Delete https://localhost/hook', 'Delete');

    expect(await screen.findByText('No outbound webhooks')).toBeOnTheScreen();
  });

  test('explains a private address beside its field', async () => {
    await submitWebhook({ isAllowed: false });

    expect(await screen.findByText(/^This address is on a private network/)).toBeOnTheScreen();
  });
});

describe('set-up checklist', () => {
  async function launchAsNewManager(memberCount: number) {
    const team = await server.createTeam({ memberCount });
    const app = await launchApp({ member: team.members[0] });
    await screen.findByText('Set up your team');
    return { app, team };
  }

  test('leads a new manager to the sources, above an empty list', async () => {
    const { app } = await launchAsNewManager(1);
    expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
    expect(await screen.findByText('No alerts')).toBeOnTheScreen();

    await pressControl('Connect a source');

    expect(app.getRoute()?.name).toBe('Sources');
  });

  test('disappears once a source has alerted the manager of a team', async () => {
    const { team } = await launchAsNewManager(2);
    expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();

    await raiseAlert(team, { title: 'Pump 4 stopped' });

    await waitForRemoval('Set up your team');
  });

  test('stays dismissed after a restart', async () => {
    const { app } = await launchAsNewManager(1);
    await pressControl('Hide the set-up checklist');

    await app.restart();

    await screen.findByText('No alerts');
    await expect(screen.findByText('Set up your team', {}, { timeout: 1000 })).rejects.toThrow();
  });

  test('is not shown to a responder', async () => {
    await launchApp({ member: (await createAlertTeam()).ben });

    await screen.findByText('No alerts');

    await expect(screen.findByText('Set up your team', {}, { timeout: 1000 })).rejects.toThrow();
  });
});
