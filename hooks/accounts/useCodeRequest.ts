import { useState } from 'react';
import type { CodeRequestResult } from '@/domain/one-time-code';
import { SECOND_MS } from '@/domain/primitives';
import { getServerNow } from '@/lib/stores/clock-store';

interface SentCode<Input> {
  /** As the user entered it. */
  input: Input;
  /** As the server normalised it. */
  address: string;
  resendAtMs: number;
}

/** Holds the latest request for a one-time code. `sentCode` is null until one succeeds. */
export function useCodeRequest<Input>(sendRequest: (input: Input) => Promise<CodeRequestResult>) {
  const [sentCode, setSentCode] = useState<SentCode<Input> | null>(null);

  async function requestCode(input: Input) {
    const { address, resendAfterSeconds } = await sendRequest(input);
    setSentCode({ input, address, resendAtMs: getServerNow().getTime() + resendAfterSeconds * SECOND_MS });
  }

  return { sentCode, requestCode, discardCode: () => setSentCode(null) };
}
