import { nodeGlobals } from './node-globals';

type NetInfoListener = (state: { isConnected: boolean; isInternetReachable: boolean }) => void;

const listeners = new Set<NetInfoListener>();
let isConnected = true;

const getState = () => ({ isConnected, isInternetReachable: isConnected });

export const netInfoMock = {
  configure: () => undefined,
  refresh: async () => getState(),
  addEventListener(listener: NetInfoListener) {
    listeners.add(listener);
    listener(getState());
    return () => listeners.delete(listener);
  },
};

export function isNetworkConnected(): boolean {
  return isConnected;
}

export function setNetworkConnected(value: boolean): void {
  isConnected = value;
  listeners.forEach((listener) => listener(getState()));
}

/** The app's `fetch`. Tests reach the server by another path, which airplane mode leaves alone. */
export const fetchOnDevice: typeof fetch = (input, init) =>
  isConnected ? nodeGlobals.fetch(input, init) : Promise.reject(new TypeError('Network request failed'));
