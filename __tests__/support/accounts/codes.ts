import type { RecordedSend } from '@/dev/server/recording-senders';

/** Returns the code in the newest mail or text of `sends`. */
export function getLatestCode(sends: readonly RecordedSend[]): string {
  const text = sends.flatMap((send) => (send.channel === 'push' ? [] : [send.payload.text])).at(-1);
  const code = /\b\d{6}\b/.exec(text ?? '')?.[0];
  if (!code) throw new Error(`no code in the newest of sendCount=${sends.length}`);
  return code;
}

export function getIncorrectCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}
