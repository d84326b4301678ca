import { useState, useSyncExternalStore } from 'react';
import { useLiveCache } from './live-cache';
import { getRequestKey, type LiveRequest } from './live-request';
import type { LiveState } from './live-result';

export interface LiveData<Data> extends Omit<LiveState, 'documents'> {
  /** Undefined until the server or the phone's storage has answered. It survives a later error. */
  data: Data | undefined;
  retry(): void;
}

const DISABLED_STATE: LiveState = {
  documents: undefined,
  invalidCount: 0,
  isLoading: false,
  isFromCache: false,
  error: null,
};
const DISABLED_RESULT = { getState: () => DISABLED_STATE, subscribe: () => () => undefined, reload: () => undefined };

export function useLiveResult(request: LiveRequest | null) {
  const cache = useLiveCache();
  const key = request && getRequestKey(request);
  const selectResult = () => ({ key, result: request ? cache.getResult(request) : DISABLED_RESULT });

  // Callers build `request` on every render, so the result is replaced only when the request's key changes.
  const [previousSelection, setSelection] = useState(selectResult);
  const selection = previousSelection.key === key ? previousSelection : selectResult();
  if (selection !== previousSelection) setSelection(selection);

  const { subscribe, getState, reload } = selection.result;
  return { ...useSyncExternalStore(subscribe, getState), retry: reload };
}
