import { VideoView } from 'expo-video';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, IconButton, Row, Skeleton } from '@/components/ui';
import type { Attachment } from '@/domain/alert';
import { usePlayback } from '@/hooks/media/usePlayback';
import { useMediaSource } from '@/hooks/useMediaSource';
import type { MediaSource } from '@/lib/services/media-store';
import { MIN_TOUCH_TARGET, radii } from '@/lib/theme/tokens';
import { MediaFailure } from './MediaFailure';
import { SeekBar } from './SeekBar';

export function AudioPlayer({ attachment }: { attachment: Attachment }) {
  // A retry mounts a new attempt, which renews the credentials and creates a new player.
  const [retryCount, setRetryCount] = useState(0);
  return (
    <Card>
      <AudioAttempt key={retryCount} url={attachment.url} onRetry={() => setRetryCount(retryCount + 1)} />
    </Card>
  );
}

function AudioAttempt({ url, onRetry }: { url: string; onRetry: () => void }) {
  const { data: source, isFetchedAfterMount } = useMediaSource(url);
  if (!isFetchedAfterMount) return <AudioSkeleton />;
  return source ? <AudioControls source={source} onRetry={onRetry} /> : <MediaFailure kind="audio" onRetry={onRetry} />;
}

function AudioControls({ source, onRetry }: { source: MediaSource; onRetry: () => void }) {
  const { player, status, isPlaying, positionSeconds, durationSeconds, seek } = usePlayback(source);
  if (status === 'error') return <MediaFailure kind="audio" onRetry={onRetry} />;
  return (
    <Row>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause audio' : 'Play audio'}
        variant="primary"
        isLoading={status === 'loading' && !isPlaying}
        onPress={() => (isPlaying ? player.pause() : player.play())}
      />
      <SeekBar positionSeconds={positionSeconds} durationSeconds={durationSeconds} onSeek={seek} />
      {/* expo-video plays on every platform only while a view is attached. */}
      <VideoView player={player} nativeControls={false} style={styles.video} />
    </Row>
  );
}

function AudioSkeleton() {
  return (
    <Row gap="md" accessible role="progressbar" aria-label="Loading audio">
      <Skeleton width={MIN_TOUCH_TARGET} height={MIN_TOUCH_TARGET} radius={radii.full} />
      <Column isFlexible>
        <Skeleton height={4} />
      </Column>
      <Skeleton width={64} height={12} />
    </Row>
  );
}

const styles = StyleSheet.create({ video: { position: 'absolute', width: 0, height: 0 } });
