import AsyncStorage from '@react-native-async-storage/async-storage';
import { CommonActions } from '@react-navigation/native';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { deleteApp, initializeApp, onLog } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { disableNetwork, type Firestore } from 'firebase/firestore';
import { App } from '@/app/App';
import { navigationRef } from '@/app/navigation/navigation-ref';
import type { RootStackParamList, TabParamList } from '@/app/navigation/routes';
import { connectEmulators, signInAs } from '@/dev/app/connect-emulators';
import { FakeBilling } from '@/dev/app/FakeBilling';
import { FakeFileSharer } from '@/dev/app/FakeFileSharer';
import { FakeMediaStore } from '@/dev/app/FakeMediaStore';
import { FakePasskeyClient } from '@/dev/app/FakePasskeyClient';
import { FakePushService } from '@/dev/app/FakePushService';
import { PreviewDateTimePicker } from '@/dev/app/PreviewDateTimePicker';
import { PreviewNightMap } from '@/dev/app/PreviewNightMap';
import type { ApiClient } from '@/lib/api/api-client';
import { restartNetwork } from '@/lib/firestore/restart-network';
import type { AppServices } from '@/lib/services/app-services';
import { useClockStore } from '@/lib/stores/clock-store';
import { server } from './app-server';
import { isNetworkConnected, setNetworkConnected } from './network';
import { resetStores } from './store-registry';

type ServiceOverrides = Partial<Omit<AppServices, 'push'>> & { push?: FakePushService };

interface LaunchOptions {
  /** Omit it to launch signed out. */
  member?: { userId: string };
  /** Replaces fakes. Pass a function for a real service that needs the API client. */
  services?: ServiceOverrides | ((api: ApiClient) => ServiceOverrides);
}

let stopProcess: (() => Promise<void>) | null = null;

async function killApp(): Promise<void> {
  await stopProcess?.();
  stopProcess = null;
}

afterEach(killApp);

/** After the emulator has corrupted a stream (see setup-tests.ts), the SDK would wait 60 s before it reconnects. */
function recoverFromCorruptStreams(firestore: Firestore): void {
  onLog(({ message }) => {
    if (message.includes('Using maximum backoff delay') && isNetworkConnected()) void restartNetwork(firestore);
  });
}

/** Connects as a new process would: AsyncStorage is all that remains of the previous one. */
async function startProcess() {
  await killApp();
  await resetStores();
  const status = await server.getStatus();
  const firebaseApp = initializeApp({ projectId: status.projectId, apiKey: 'emulator' });
  const connections = connectEmulators(firebaseApp, status, getReactNativePersistence(AsyncStorage));
  if (!isNetworkConnected()) await disableNetwork(connections.firestore);
  recoverFromCorruptStreams(connections.firestore);
  stopProcess = () => deleteApp(firebaseApp);
  return connections;
}

async function renderApp(services: AppServices): Promise<void> {
  await services.auth.authStateReady();
  const { unmount } = render(<App services={services} />);
  const stopFirebase = stopProcess;
  stopProcess = async () => {
    unmount();
    await stopFirebase?.();
  };
  if (services.auth.currentUser) await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

async function syncAppClock(): Promise<void> {
  const offsetMs = (await server.getNowMs()) - Date.now();
  act(() => void useClockStore.setState({ offsetMs }));
}

/** Renders the real app on a new phone, against the emulators and `server`. A signed-in launch waits for the tabs. */
export async function launchApp({ member, services: overrides = {} }: LaunchOptions = {}) {
  await killApp();
  await AsyncStorage.clear();
  setNetworkConnected(true);

  let connections = await startProcess();
  const getOverrides = () => (typeof overrides === 'function' ? overrides(connections.api) : overrides);
  const fakes = {
    push: getOverrides().push ?? new FakePushService(),
    billing: new FakeBilling(),
    mediaStore: new FakeMediaStore(),
    passkeys: new FakePasskeyClient(),
    fileSharer: new FakeFileSharer(),
  };
  const getServices = (): AppServices => ({
    ...connections,
    ...fakes,
    NightMap: PreviewNightMap,
    DateTimePicker: PreviewDateTimePicker,
    ...getOverrides(),
    push: fakes.push,
  });
  let deliveredPushCount = 0;

  if (member) await signInAs(connections.auth, member.userId);
  await syncAppClock();
  await renderApp(getServices());

  return {
    ...fakes,
    getServices,

    async navigate<Name extends keyof RootStackParamList>(name: Name, params?: RootStackParamList[Name]) {
      await waitFor(() => expect(navigationRef.isReady()).toBe(true));
      act(() => navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true })));
    },

    getRoute: () => navigationRef.getCurrentRoute(),

    async openTab(name: keyof TabParamList) {
      await userEvent.press(await screen.findByLabelText(new RegExp(`^${name} tab`)));
    },

    /** On reconnect, the app itself must bring Firestore back. */
    async setAirplaneMode(isOn: boolean) {
      if (isOn) await disableNetwork(connections.firestore);
      act(() => setNetworkConnected(!isOn));
    },

    /** Kills the app and launches it again. `whileStopped` runs in between. */
    async restart(whileStopped?: () => unknown) {
      await killApp();
      await whileStopped?.();
      connections = await startProcess();
      await renderApp(getServices());
    },

    /** Moves the server's clock, running each task at its due time. The app follows. */
    async advanceClock(durationMs: number) {
      await server.advanceTime(durationMs);
      await syncAppClock();
    },

    async setClock(time: Date | string) {
      await server.setClock(time);
      await syncAppClock();
    },

    /** Resolves once the server can push to this phone. */
    async waitForPushToken() {
      await waitFor(async () => {
        const devices = await server.getDocuments('devices');
        expect(devices.map(({ pushToken }) => pushToken)).toContain(fakes.push.token);
      });
    },

    /** Emits the pushes that the server has sent to this phone since the previous call, and returns them. */
    async deliverPushes() {
      const pushes = (await server.getPushes(fakes.push.token)).slice(deliveredPushCount);
      deliveredPushCount += pushes.length;
      act(() => pushes.forEach((push) => fakes.push.emit(push)));
      return pushes;
    },
  };
}
