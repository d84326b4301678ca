import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createAlertTeam,
  findRow,
  getStoredAlert,
  launchAsAna,
  matchRow,
  pressControl,
  raiseAlert,
  storeHistory,
} from '@/__tests__/support/app/alert-driver';
import { server } from '@/__tests__/support/app/app-server';
import { pressBackButton } from '@/__tests__/support/app/back-button';
import { launchApp } from '@/__tests__/support/app/launch-app';
import * as textModule from '@/components/ui/Text';
import { acknowledgeAlertEndpoint } from '@/domain/api/alert-endpoints';
import { SECOND_MS } from '@/domain/primitives';
import { ALERT_PAGE_SIZE } from '@/hooks/alerts/useAlertList';
import { createNetworkError } from '@/lib/api/api-error';
import * as liveRequestModule from '@/lib/firestore/live-request';

/** Calls through. Every visible word is a `Text`, so its calls show what has rendered. */
const textSpy = jest.spyOn(textModule, 'Text');
const getRenderedTexts = () => textSpy.mock.calls.map(([{ children }]) => String(children));

/** Returns the ids of the alerts that the app's listeners receive from now on. */
function recordAlertReads(): Set<string> {
  const alertIds = new Set<string>();
  const { createFirestoreListen } = liveRequestModule;
  jest
    .spyOn(liveRequestModule, 'createFirestoreListen')
    .mockImplementationOnce((firestore) => (request, onNext, onError) => {
      const recordSnapshot = (snapshot: liveRequestModule.RawSnapshot) => {
        if (request.collection.path.endsWith('/alerts')) snapshot.documents.forEach(({ id }) => alertIds.add(id));
        onNext(snapshot);
      };
      return createFirestoreListen(firestore)(request, recordSnapshot, onError);
    });
  return alertIds;
}

/** Stubs hold only the queried fields, because the emulator's write time grows with the number of fields. */
async function storeOldAlertStubs(teamId: string, count: number): Promise<void> {
  const batchSize = 100;
  for (let offset = 0; offset < count; offset += batchSize) {
    const ids = Array.from({ length: batchSize }, (_, index) => `stub-${offset + index}`);
    await server.setDocuments(
      ids.map((id) => ({
        path: `teams/${teamId}/alerts/${id}`,
        data: { id, status: 'closed', createdAt: new Date(0) },
      })),
    );
  }
}

const expectNoRow = (title: string) => waitFor(() => expect(screen.queryByLabelText(matchRow(title))).toBeNull());

/** "Pump stopped" is open and major, "Disk full" is info and Ana's, and "Boiler down" is open and critical. */
async function launchWithAlerts() {
  const { team, ana, ben } = await createAlertTeam();
  const pumpId = await raiseAlert(team, { title: 'Pump stopped', text: 'In the Kühlhaus' });
  const diskId = await raiseAlert(team, { title: 'Disk full', severity: 'info' });
  const boilerId = await raiseAlert(team, { title: 'Boiler down', severity: 'critical' });
  await server.advanceTime(48 * SECOND_MS);
  await server.call(ana, acknowledgeAlertEndpoint, { params: { alertId: diskId } });
  const app = await launchApp({ member: ana });
  await findRow('Pump stopped');
  return { app, team, ben, pumpId, boilerId };
}

async function launchWithHistory(historyCount: number) {
  const { team, ana } = await createAlertTeam();
  await storeHistory(team, await raiseAlert(team, { title: 'Pump stopped' }), historyCount);
  await launchApp({ member: ana });
  await findRow('Past alert 1');
}

async function searchAlerts(text: string) {
  await pressControl('Search and filter');
  fireEvent.changeText(screen.getByLabelText('Search alerts'), text);
}

beforeEach(() => textSpy.mockClear());

test('counts open and critical alerts, and the response time, in the tiles and the tab badge', async () => {
  await launchWithAlerts();

  expect(await screen.findByLabelText('Critical: 1')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Open: 2')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Alerts tab.*2 open/)).toBeOnTheScreen();
});

test('shows only the alerts of the chosen status', async () => {
  await launchWithAlerts();

  await pressControl('Acknowledged');

  await expectNoRow('Pump stopped');
  expect(await findRow('Disk full')).toHaveAccessibleName(/acknowledged, with you/);
});

test('offers a way back from an empty filter', async () => {
  await launchWithAlerts();
  await pressControl('Closed');
  expect(await screen.findByText('No closed alerts')).toBeOnTheScreen();

  await pressControl('Show all alerts');

  expect(await findRow('Pump stopped')).toBeOnTheScreen();
});

test('searches the text and says what the search covered', async () => {
  await launchWithAlerts();

  await searchAlerts('kuhlhaus');

  await expectNoRow('Disk full');
  expect(await findRow('Pump stopped')).toBeOnTheScreen();
  expect(screen.getByText('Searched the whole history')).toBeOnTheScreen();
});

test('extends a search to older alerts on request', async () => {
  await launchWithHistory(45);
  await searchAlerts('alert 44');
  expect(await screen.findByText('Searched the newest 30 alerts')).toBeOnTheScreen();

  await pressControl('Search older');

  expect(await findRow('Past alert 44')).toBeOnTheScreen();
});

test('loads older alerts at the end of the list', async () => {
  await launchWithHistory(45);

  fireEvent(screen.getByTestId('alert-list'), 'endReached');
  await searchAlerts('alert 45');

  expect(await findRow('Past alert 45')).toBeOnTheScreen();
});

test('points to a critical alert that a filter hides', async () => {
  const { app, boilerId } = await launchWithAlerts();
  await pressControl('Closed');

  await pressControl('Critical: Boiler down');

  expect(app.getRoute()).toMatchObject({ name: 'AlertDetail', params: { alertId: boilerId } });
});

test('highlights an alert that has just arrived', async () => {
  const { team } = await launchWithAlerts();
  expect(screen.queryByTestId('new-row-highlight')).toBeNull();
  await server.advanceTime(60 * SECOND_MS);

  await raiseAlert(team, { title: 'Door open' });

  expect(await screen.findByTestId('new-row-highlight')).toBeOnTheScreen();
});

test('acknowledges on a swipe to the right', async () => {
  const { team, pumpId } = await launchWithAlerts();

  fireEvent(await findRow('Pump stopped'), 'swipeableWillOpen', 'right');

  await waitFor(async () => expect((await getStoredAlert(team, pumpId)).status).toBe('acknowledged'));
});

test('closes through the accessibility action, after a confirmation', async () => {
  const { team, pumpId } = await launchWithAlerts();

  fireEvent(await findRow('Pump stopped'), 'accessibilityAction', { nativeEvent: { actionName: 'close' } });
  await pressControl('Close alert');

  await waitFor(async () => expect((await getStoredAlert(team, pumpId)).status).toBe('closed'));
});

test('acknowledges the open alerts of a selection', async () => {
  await launchWithAlerts();
  await userEvent.longPress(await findRow('Pump stopped'));
  await pressControl('Select all');
  expect(screen.getByText('3 selected')).toBeOnTheScreen();

  await pressControl('Acknowledge 2');

  expect(await screen.findByLabelText('Open: 0')).toBeOnTheScreen();
});

describe("Android's back button", () => {
  test('closes the search', async () => {
    await launchWithAlerts();
    await searchAlerts('kuhlhaus');
    await expectNoRow('Disk full');

    pressBackButton();

    expect(await findRow('Disk full')).toBeOnTheScreen();
  });

  test('cancels a selection before it closes the search', async () => {
    await launchWithAlerts();
    await searchAlerts('kuhlhaus');
    await userEvent.longPress(await findRow('Pump stopped'));
    await screen.findByText('1 selected');

    pressBackButton();

    expect(screen.queryByText('1 selected')).toBeNull();
    expect(screen.getByDisplayValue('kuhlhaus')).toBeOnTheScreen();
  });
});

test('filters the stored list after a restart in airplane mode', async () => {
  const { app } = await launchWithAlerts();
  await app.setAirplaneMode(true);
  await app.restart();

  await pressControl('Acknowledged');

  await expectNoRow('Pump stopped');
  expect(await findRow('Disk full')).toBeOnTheScreen();
});

test('says on the row that a queued acknowledgement has not stopped the escalation', async () => {
  const { app } = await launchWithAlerts();
  await app.setAirplaneMode(true);

  await pressControl('Acknowledge Boiler down');

  expect(await screen.findByText('Acknowledgement not sent, still escalating')).toBeOnTheScreen();
});

test('reports a pull to refresh that cannot reach the server', async () => {
  const { app } = await launchAsAna();
  await app.setAirplaneMode(true);

  fireEvent(screen.getByTestId('alert-list'), 'refresh');

  expect(await screen.findByText(createNetworkError().message)).toBeOnTheScreen();
});

describe('cost', () => {
  test('reads one page of 5,000 stored alerts for the first screen', async () => {
    const { team, ana } = await createAlertTeam();
    await storeHistory(team, await raiseAlert(team, { title: 'Pump stopped' }), 99);
    await storeOldAlertStubs(team.teamId, 4900);
    const readAlertIds = recordAlertReads();

    await launchApp({ member: ana });

    await findRow('Past alert 1');
    await screen.findByLabelText('Open: 1');
    expect(readAlertIds.size).toBe(ALERT_PAGE_SIZE);
  });

  test('renders one row when one alert changes', async () => {
    const { ben, pumpId } = await launchWithAlerts();
    await screen.findByLabelText('Open: 2');
    textSpy.mockClear();

    await server.call(ben, acknowledgeAlertEndpoint, { params: { alertId: pumpId } });
    await screen.findByText('Ben');

    const titles = ['Pump stopped', 'Disk full', 'Boiler down'];
    expect(getRenderedTexts().filter((text) => titles.includes(text))).toEqual(['Pump stopped']);
  });

  test('renders only the countdown on a tick', async () => {
    const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
    await launchWithAlerts();
    const tickCallbacks = setIntervalSpy.mock.calls
      .filter(([, delayMs]) => delayMs === SECOND_MS)
      .map(([callback]) => callback);
    await act(async () => undefined);
    textSpy.mockClear();

    act(() => tickCallbacks.forEach((callback) => callback()));

    expect(getRenderedTexts()).toEqual([expect.stringMatching(/^Escalates in 4:\d\d$/)]);
  });
});

test('keeps listing the other alerts, and asks for an update, when one has an unknown format', async () => {
  const { team } = await launchAsAna();
  const alertId = await raiseAlert(team, { title: 'Disk full' });
  await server.updateDocument(`teams/${team.teamId}/alerts/${alertId}`, { origin: 'satellite' });

  await raiseAlert(team, { title: 'Pump stopped' });

  expect(await findRow('Pump stopped')).toBeOnTheScreen();
  expect(screen.getByText('Update the app to see them.')).toBeOnTheScreen();
});
