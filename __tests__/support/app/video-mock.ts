// Replaces expo-video's native player. It downloads its source as the native one does, and plays it in real time.
import { useEffect, useMemo } from 'react';
import { SECOND_MS } from '@/domain/primitives';
import type { MediaSource } from '@/lib/services/media-store';

/** The bit rate of the sample mp3, 24 kbit/s. */
const BYTES_PER_SECOND = 3000;

type Listener = (payload?: object) => void;

class FakePlayer {
  status = 'loading';
  playing = false;
  currentTime = 0;
  duration = 0;
  timeUpdateEventInterval = 0;
  bytes: Buffer | null = null;

  private readonly subscriptions = new Set<{ eventName: string; listener: Listener }>();
  private timer: ReturnType<typeof setInterval> | undefined;

  /** A number is a bundled asset, which needs no download. */
  constructor(readonly source: MediaSource | number) {}

  addListener(eventName: string, listener: Listener) {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  async load(): Promise<void> {
    if (typeof this.source === 'number') return;
    const response = await fetch(this.source.uri, { headers: this.source.headers }).catch(() => null);
    this.bytes = response?.ok ? Buffer.from(await response.arrayBuffer()) : null;
    this.duration = (this.bytes?.length ?? 0) / BYTES_PER_SECOND;
    this.status = this.bytes ? 'readyToPlay' : 'error';
    this.emit('statusChange', { status: this.status });
  }

  play(): void {
    this.setPlaying(true);
    // Like the native player, it reports no time at an interval of 0.
    if (this.timeUpdateEventInterval === 0) return;
    this.timer = setInterval(() => this.advance(), this.timeUpdateEventInterval * SECOND_MS);
  }

  pause(): void {
    this.setPlaying(false);
  }

  private advance(): void {
    this.currentTime = Math.min(this.currentTime + this.timeUpdateEventInterval, this.duration);
    this.emit('timeUpdate', { currentTime: this.currentTime });
    if (this.currentTime === this.duration) this.emit('playToEnd');
  }

  private setPlaying(isPlaying: boolean): void {
    clearInterval(this.timer);
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }

  private emit(name: string, payload?: object): void {
    this.subscriptions.forEach(({ eventName, listener }) => eventName === name && listener(payload));
  }
}

let latestPlayer: FakePlayer | null = null;

export function getLatestPlayer(): FakePlayer {
  if (!latestPlayer) throw new Error('the app has created no player');
  return latestPlayer;
}

export function useVideoPlayer(source: MediaSource | number, setUp?: (player: FakePlayer) => void): FakePlayer {
  const sourceJson = JSON.stringify(source);
  const player = useMemo(() => {
    const newPlayer = new FakePlayer(JSON.parse(sourceJson));
    setUp?.(newPlayer);
    return newPlayer;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- As in expo-video, only another source creates a player.
  }, [sourceJson]);

  useEffect(() => {
    latestPlayer = player;
    void player.load();
    return () => player.pause();
  }, [player]);

  return player;
}

export const VideoView = () => null;
