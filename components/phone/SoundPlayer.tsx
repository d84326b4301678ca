import { useEventListener } from 'expo';
import { useVideoPlayer } from 'expo-video';
import type { Sound } from '@/domain/sound';
import { SOUND_DETAILS } from '@/lib/sounds/sound-details';
import { showToast } from '@/lib/stores/toast-store';

/** Plays `sound` once. Unmounting releases the player, which stops it. */
export function SoundPlayer({ sound, onEnd }: { sound: Sound; onEnd: () => void }) {
  const player = useVideoPlayer(SOUND_DETAILS[sound].assetId, (newPlayer) => newPlayer.play());
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'error') return;
    showToast("This sound can't be played right now.", { tone: 'error' });
    onEnd();
  });
  return null;
}
