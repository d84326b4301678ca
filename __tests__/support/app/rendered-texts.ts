import * as textModule from '@/components/ui/Text';

/** Every visible word is a `Text`, so its calls show what has rendered. Call this before the app is launched. */
export function recordRenderedTexts() {
  const spy = jest.spyOn(textModule, 'Text');
  return {
    /** Returns one entry per render. */
    listMatches: (pattern: RegExp) =>
      spy.mock.calls.map(([{ children }]) => String(children)).filter((text) => pattern.test(text)),
    clear: () => spy.mockClear(),
  };
}
