import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Linking, Platform } from 'react-native';
import { createAlertTeam, openAlert, pressControl, raiseAlert } from '@/__tests__/support/app/alert-driver';
import { server } from '@/__tests__/support/app/app-server';
import { createRealMediaServices, expectOnlyAlert, fillField } from '@/__tests__/support/app/compose-driver';
import { launchApp } from '@/__tests__/support/app/launch-app';
import { DEVICE_POSITION } from '@/__tests__/support/app/location-mock';
import { getLatestPlayer } from '@/__tests__/support/app/video-mock';
import { NativeNightMap } from '@/components/map/NativeNightMap';
import { FakeMediaStore } from '@/dev/app/FakeMediaStore';

jest.mock('expo-location', () => jest.requireActual('@/__tests__/support/app/location-mock').locationMock);
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

/** 18 seconds long. */
const MP3_PATH = path.join(__dirname, '../../dev/seed/burner-alarm.mp3');
const TITLE = 'Voicemail from the boiler house';
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function receiveVoicemail() {
  const { team, ana } = await createAlertTeam();
  const app = await launchApp({ member: ana, services: createRealMediaServices });
  await server.runWithContext(
    '@/__tests__/support/inbound/send-voicemail',
    'sendVoicemail',
    team.inboundEmail,
    TITLE,
    MP3_PATH,
  );
  return app;
}

async function openVoicemail(): Promise<void> {
  await receiveVoicemail();
  await openAlert(TITLE);
  await screen.findByText('0:00 / 0:18');
}

const getSeekBar = () => screen.getByTestId('seek-bar', INCLUDE_HIDDEN);

test('check 7: a manual alert shows a night-mode map at the device position', async () => {
  const { team, ana } = await createAlertTeam();
  await launchApp({ member: ana, services: { NightMap: NativeNightMap } });

  await pressControl('New alert');
  await fillField('Title', 'Conveyor 3 belt slipping');
  await pressControl('Send alert');

  await expectOnlyAlert(team, { title: 'Conveyor 3 belt slipping', ...DEVICE_POSITION });
  const map = await screen.findByLabelText('Map of 53.5461, 9.9661');
  const coordinate = { latitude: DEVICE_POSITION.lat, longitude: DEVICE_POSITION.lon };
  expect(map.findByProps({ userInterfaceStyle: 'dark' }).props.region).toMatchObject(coordinate);
  expect(map.find(({ props }) => 'coordinate' in props).props.coordinate).toEqual(coordinate);
});

test('check 8: the mp3 of an email plays, and the seek bar moves', async () => {
  await openVoicemail();

  await pressControl('Play audio');

  await waitFor(() => expect(getSeekBar().props.value).toBeGreaterThan(1));
  expect(getLatestPlayer().playing).toBe(true);
  expect(getLatestPlayer().bytes?.equals(readFileSync(MP3_PATH))).toBe(true);
});

test("Open in Maps hands the position to the phone's maps app", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { team, ana } = await createAlertTeam();
  await launchApp({ member: ana });
  await raiseAlert(team, { title: 'Buoy adrift', lat: 0, lon: -9.5 });
  await openAlert('Buoy adrift');

  await pressControl('Open in Maps');

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=0.000000,-9.500000&q=Alert',
      android: 'geo:0.000000,-9.500000?q=0.000000,-9.500000',
    }),
  );
});

describe('the audio player', () => {
  test('pauses', async () => {
    await openVoicemail();
    await pressControl('Play audio');

    await pressControl('Pause audio');

    expect(await screen.findByLabelText('Play audio')).toBeOnTheScreen();
    expect(getLatestPlayer().playing).toBe(false);
  });

  test('seeks to where the thumb is released', async () => {
    await openVoicemail();

    fireEvent(getSeekBar(), 'slidingComplete', 12);

    expect(await screen.findByText('0:12 / 0:18')).toBeOnTheScreen();
    expect(getLatestPlayer().currentTime).toBe(12);
  });

  test('seeks in steps for a screen reader', async () => {
    await openVoicemail();

    fireEvent(screen.getByLabelText('Audio position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await screen.findByText('0:05 / 0:18')).toBeOnTheScreen();
  });

  test('returns to the start when the audio ends', async () => {
    await openVoicemail();
    fireEvent(getSeekBar(), 'slidingComplete', 17.5);

    await pressControl('Play audio');

    expect(await screen.findByText('0:00 / 0:18')).toBeOnTheScreen();
    expect(screen.getByLabelText('Play audio')).toBeOnTheScreen();
  });

  test('shows "Audio unavailable" when the download fails, and loads on Retry', async () => {
    const app = await receiveVoicemail();
    await screen.findByText(TITLE);
    await app.setAirplaneMode(true);
    await openAlert(TITLE);
    await screen.findByText('Audio unavailable');
    await app.setAirplaneMode(false);

    await pressControl('Retry audio');

    expect(await screen.findByText('0:00 / 0:18')).toBeOnTheScreen();
  });
});

test("the media store sends the member's token to the API only, whatever host a URL names", async () => {
  const { ana } = await createAlertTeam();
  const { mediaStore, apiUrl } = (await launchApp({ member: ana, services: createRealMediaServices })).getServices();

  expect(await mediaStore.get('https://other.example/v1/media/abc')).toMatchObject({ uri: `${apiUrl}/media/abc` });
  await expect(mediaStore.get(`${apiUrl}/media/../alerts`)).rejects.toThrow('/media/<id>');
});

test('the fake media store keeps its own copy of an uploaded file', async () => {
  const mediaStore = new FakeMediaStore();
  const file = new File(Paths.cache, 'photo.jpeg');
  file.write('pixels');

  const { url, sizeBytes } = await mediaStore.upload({ uri: file.uri, mime: 'image/jpeg' });
  file.delete();

  expect(sizeBytes).toBe(6);
  expect(await new File((await mediaStore.get(url)).uri).text()).toBe('pixels');
});
