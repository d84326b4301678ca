import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { createAlertTeam, pressControl } from '@/__tests__/support/app/alert-driver';
import { server } from '@/__tests__/support/app/app-server';
import {
  createRealMediaServices,
  expectOnlyAlert,
  fillField,
  listAlerts,
} from '@/__tests__/support/app/compose-driver';
import { launchApp } from '@/__tests__/support/app/launch-app';
import {
  deferPosition,
  DEVICE_POSITION,
  locationMock,
  setLocationPermission,
} from '@/__tests__/support/app/location-mock';
import { imagePickerMock, setPendingPhoto } from '@/__tests__/support/app/photo-mocks';
import { navigationRef } from '@/app/navigation/navigation-ref';
import type { SampleTeam, SampleTeamOptions } from '@/dev/server/create-sample-team';
import { MAX_TEXT_LENGTH } from '@/domain/alert';
import { getPresetsEndpoint } from '@/domain/api/preset-endpoints';

jest.mock('expo-location', () => jest.requireActual('@/__tests__/support/app/location-mock').locationMock);
jest.mock('expo-image-picker', () => jest.requireActual('@/__tests__/support/app/photo-mocks').imagePickerMock);
jest.mock(
  'expo-image-manipulator',
  () => jest.requireActual('@/__tests__/support/app/photo-mocks').imageManipulatorMock,
);

const TITLE = 'Conveyor 3 belt slipping';

async function openNewAlert(options: SampleTeamOptions = {}) {
  const { team, ana } = await createAlertTeam(options);
  const app = await launchApp({ member: ana, services: createRealMediaServices });
  await app.navigate('NewAlert');
  await screen.findByLabelText('Title');
  return { team, ana, app };
}

describe('the form', () => {
  test('sends every field, and is replaced by the detail of the alert', async () => {
    const { team, ana, app } = await openNewAlert();

    await fillField('Title', ` ${TITLE} `);
    await fillField('Details (optional)', 'Near the scanner');
    for (const label of ['Critical', 'Safety', 'Whole team'])
      fireEvent.press(screen.getByRole('radio', { name: label }));
    await pressControl('Send alert');

    const fields = {
      title: TITLE,
      text: 'Near the scanner',
      severity: 'critical',
      category: 'Safety',
      audience: 'team',
    };
    await expectOnlyAlert(team, { ...fields, origin: 'app', createdBy: ana.userId });
    expect(app.getRoute()?.name).toBe('AlertDetail');
    await pressControl('Back');
    expect(app.getRoute()?.name).toBe('Alerts');
  });

  test('shows each error at its field, and keeps what was typed', async () => {
    const { team } = await openNewAlert();
    const text = 'x'.repeat(MAX_TEXT_LENGTH + 1);

    await fillField('Details (optional)', text);
    await pressControl('Send alert');

    expect(await screen.findByHintText('Enter a title')).toHaveAccessibleName('Title');
    expect(screen.getByHintText('Use at most 4000 characters')).toHaveDisplayValue(text);
    expect(await listAlerts(team)).toEqual([]);
  });

  test.each([
    [2, 'Goes to you and Ben'],
    [1, 'Goes only to you at first'],
    [0, 'Nobody is on duty, so it goes to the whole team'],
  ])('with %d members on duty says "%s"', async (onDutyCount, preview) => {
    await openNewAlert({ onDutyCount });

    expect(await screen.findByText(preview)).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  test('survives a restart', async () => {
    const { app } = await openNewAlert();
    await fillField('Title', TITLE);
    await pressControl('Safety');

    await app.restart();
    await app.navigate('NewAlert');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(TITLE);
    expect(screen.getByLabelText('Safety')).toBeChecked();
  });

  test('is gone once it is sent', async () => {
    const { app, team } = await openNewAlert();
    await fillField('Title', TITLE);
    await pressControl('Send alert');
    await expectOnlyAlert(team, { title: TITLE });

    await app.restart();
    await app.navigate('NewAlert');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  test('stays cleared after a restart', async () => {
    const { app } = await openNewAlert();
    await fillField('Title', TITLE);
    await pressControl('Clear draft');

    await app.restart();
    await app.navigate('NewAlert');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  test('returns on Undo after it was cleared', async () => {
    await openNewAlert();
    await fillField('Title', TITLE);
    await pressControl('Clear draft');

    fireEvent.press(await screen.findByText('Undo'));

    expect(await screen.findByDisplayValue(TITLE)).toBeOnTheScreen();
  });
});

describe('a template', () => {
  test('sends with one touch, with the location', async () => {
    const { team } = await openNewAlert();

    await pressControl('Send Need help');

    await expectOnlyAlert(team, { title: 'Need help', severity: 'critical', audience: 'team', ...DEVICE_POSITION });
  });

  test('sends one alert for a double tap', async () => {
    const { team } = await openNewAlert();
    const tile = screen.getByLabelText('Send Leak');

    fireEvent.press(tile);
    fireEvent.press(tile);
    await pressControl('Acknowledge');

    await expectOnlyAlert(team, { status: 'acknowledged' });
  });
});

describe('the location', () => {
  test('when denied shows "Location unavailable", and the alert is sent without it', async () => {
    setLocationPermission('denied');
    const { team } = await openNewAlert();
    await screen.findByText('Location unavailable');

    await pressControl('Send Leak');

    await expectOnlyAlert(team, { lat: null, lon: null });
    expect(locationMock.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('is explained before the system asks for it', async () => {
    setLocationPermission('undetermined');
    await openNewAlert();
    await screen.findByText('Show your team where you are');
    expect(locationMock.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

    await pressControl('Allow location');

    expect(await screen.findByText('Your location is attached')).toBeOnTheScreen();
  });

  test('when slow leaves a screen that opened meanwhile in front of the sent alert', async () => {
    deferPosition();
    const { team } = await openNewAlert();
    fireEvent.press(screen.getByLabelText('Send Leak'));

    act(() => navigationRef.navigate('Settings'));

    await expectOnlyAlert(team, { lat: null });
    expect(navigationRef.getRootState()?.routes.map(({ name }) => name)).toEqual(['Tabs', 'AlertDetail', 'Settings']);
  });

  test('when slow is attached after the alert was sent', async () => {
    const resolvePosition = deferPosition();
    const { team } = await openNewAlert();
    await pressControl('Send Leak');
    await expectOnlyAlert(team, { lat: null });

    resolvePosition();

    await expectOnlyAlert(team, DEVICE_POSITION);
    expect(await screen.findByLabelText('Map of 53.5461, 9.9661')).toBeOnTheScreen();
  });
});

describe('a photo', () => {
  const file = new File(Paths.cache, 'camera-1200x1600.jpeg');

  async function sendWithPhoto() {
    await fillField('Title', TITLE);
    await pressControl('Take photo');
    await screen.findByText('Photo added');
    await pressControl('Send alert');
  }

  test('queued offline is attached to its alert after a restart', async () => {
    const { team, app } = await openNewAlert();
    await app.setAirplaneMode(true);
    await sendWithPhoto();
    await screen.findByText('Photo not sent yet');

    await app.restart();
    await app.setAirplaneMode(false);

    await expectOnlyAlert(team, { title: TITLE, attachments: [{ kind: 'image', sizeBytes: file.size }] });
  });

  test('that the system has deleted is reported, and the alert is still sent', async () => {
    const { team, app } = await openNewAlert();
    await app.setAirplaneMode(true);
    await sendWithPhoto();
    file.delete();
    await screen.findByText('Photo not sent yet');

    await app.setAirplaneMode(false);

    expect(await screen.findByText(/^The photo is no longer on this phone/)).toBeOnTheScreen();
    await expectOnlyAlert(team, { title: TITLE, attachments: [] });
  });

  test('taken while Android destroyed the app is added to the draft', async () => {
    const { app } = await openNewAlert();
    imagePickerMock.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
    await pressControl('Take photo');
    await waitFor(() => expect(imagePickerMock.launchCameraAsync).toHaveBeenCalled());

    await app.restart(setPendingPhoto);
    await app.navigate('NewAlert');

    expect(await screen.findByText('Photo added')).toBeOnTheScreen();
  });

  test('that fails to load offers Retry', async () => {
    await openNewAlert();
    await sendWithPhoto();

    fireEvent(await screen.findByTestId('alert-photo'), 'error', { nativeEvent: { error: 'timeout' } });
    await pressControl('Retry photo');

    expect(await screen.findByLabelText('View photo')).toBeOnTheScreen();
  });

  test('opens on the full screen', async () => {
    await openNewAlert();
    await sendWithPhoto();

    await pressControl('View photo');

    expect(await screen.findByLabelText("The alert's photo")).toBeOnTheScreen();
  });
});

describe('templates and categories', () => {
  const getPresets = (team: SampleTeam) => server.call(team.members[0], getPresetsEndpoint);

  async function openPresets() {
    const { team, ana } = await createAlertTeam();
    const app = await launchApp({ member: ana });
    await app.navigate('AlertPresets');
    return { team, app };
  }

  test('an added template is offered on New alert', async () => {
    const { app } = await openPresets();
    await pressControl('Add template');
    await fillField('Alert title', 'Fire');

    await pressControl('Save template');
    await waitFor(() => expect(app.getRoute()?.name).toBe('AlertPresets'));
    await app.navigate('NewAlert');

    expect(await screen.findByLabelText('Send Fire')).toBeOnTheScreen();
  });

  test('a template is deleted after a confirmation', async () => {
    const { team } = await openPresets();
    await pressControl('Leak');

    await pressControl('Delete template');
    await pressControl('Delete');

    await waitFor(async () =>
      expect((await getPresets(team)).templates).toMatchObject([{ id: 'need-help' }, { id: 'line-stopped' }]),
    );
  });

  test('a category moves up', async () => {
    const { team } = await openPresets();

    await pressControl('Move IT up');

    const getNames = async () => (await getPresets(team)).categories.map(({ name }) => name);
    await waitFor(async () => expect(await getNames()).toEqual(['IT', 'Machine', 'Building', 'Safety']));
  });

  test('a renamed category is renamed in its templates', async () => {
    await openPresets();
    await pressControl('Building');
    await fillField('Category name', 'Facilities');

    await pressControl('Save category');

    expect(await screen.findByText('Major · Facilities · On-duty only')).toBeOnTheScreen();
  });

  test('a duplicate name is refused at its field', async () => {
    await openPresets();
    await pressControl('Add category');
    await fillField('Category name', ' safety');

    await pressControl('Save category');

    expect(await screen.findByText('Another category has this name')).toBeOnTheScreen();
  });

  test('a category that a template uses cannot be deleted', async () => {
    await openPresets();

    await pressControl('Building');

    expect(await screen.findByLabelText('Delete category')).toBeDisabled();
    expect(screen.getByText('To delete it, first give “Leak” another category.')).toBeOnTheScreen();
  });

  test('a failed save is shown, and keeps the input', async () => {
    const { app } = await openPresets();
    await pressControl('Add category');
    await fillField('Category name', 'Logistics');
    await app.setAirplaneMode(true);

    await pressControl('Save category');

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Category name')).toHaveDisplayValue('Logistics');
  });

  test('a responder is told to ask a manager', async () => {
    const { ben } = await createAlertTeam();
    const app = await launchApp({ member: ben });

    await app.navigate('AlertPresets');

    expect(await screen.findByText('Only managers can edit these')).toBeOnTheScreen();
  });
});
