import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const handlers = new Set<() => boolean | null | undefined>();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
  const callHandler = () => handler({ type: 'hardwareBackPress', timeStamp: Date.now() });
  handlers.add(callHandler);
  return { remove: () => void handlers.delete(callHandler) };
});

/** Calls the newest handler first, until one returns true, as Android does. */
export function pressBackButton(): void {
  act(() => void [...handlers].reverse().some((handler) => handler()));
}
