import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import type { Sound } from '@/domain/sound';
import { SOUND_DETAILS } from '@/lib/sounds/sound-details';
import { showToast } from '@/lib/stores/toast-store';

/** Plays `sound` once. Unmounting releases the player, which stops it. */
export function SoundPlayer({ sound, onEnd }: { sound: Sound; onEnd: () => void }) {
  const player = useVideoPlayer(SOUND_DETAILS[sound].assetId);
  useEffect(() => player.play(), [player]);
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'error') return;
    showToast("This sound can't be played right now.", { tone: 'error' });
    onEnd();
  });
  return <VideoView player={player} nativeControls={false} aria-hidden style={styles.hidden} />;
}

const styles = StyleSheet.create({ hidden: { position: 'absolute', width: 0, height: 0 } });
