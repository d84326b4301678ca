import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useState } from 'react';
import type { MediaSource } from '@/lib/services/media-store';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

function configurePlayer(player: VideoPlayer): void {
  // The default of 0 emits no `timeUpdate`.
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
}

/** Returns 0 while the player does not know the duration. */
function getDurationSeconds({ duration }: VideoPlayer): number {
  return Number.isFinite(duration) ? duration : 0;
}

function setPlayerTime(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

/** Plays the first `source` that it is given, so that a renewed token does not restart the playback. */
export function usePlayback(source: MediaSource) {
  const [initialSource] = useState(source);
  const player = useVideoPlayer(initialSource, configurePlayer);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const [positionSeconds, setPositionSeconds] = useState(0);
  const [durationSeconds, setDurationSeconds] = useState(0);

  function seek(seconds: number): void {
    const targetSeconds = Math.min(Math.max(seconds, 0), durationSeconds);
    setPlayerTime(player, targetSeconds);
    setPositionSeconds(targetSeconds);
  }

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    setPositionSeconds(currentTime);
    setDurationSeconds(getDurationSeconds(player));
  });
  useEventListener(player, 'statusChange', (event) => {
    if (event.status === 'readyToPlay') setDurationSeconds(getDurationSeconds(player));
  });
  useEventListener(player, 'playToEnd', () => {
    player.pause();
    seek(0);
  });

  return { player, status, isPlaying, positionSeconds, durationSeconds, seek };
}
