import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/components/ui';
import { SECOND_MS } from '@/domain/primitives';
import { formatTimer } from '@/lib/format/duration';
import { useAppTheme } from '@/lib/theme/theme';
import { MIN_TOUCH_TARGET } from '@/lib/theme/tokens';

const ACCESSIBILITY_STEP_SECONDS = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionSeconds: number;
  /** 0 while unknown. */
  durationSeconds: number;
  onSeek: (positionSeconds: number) => void;
}

const formatSeconds = (seconds: number) => formatTimer(Math.floor(seconds) * SECOND_MS);

export function SeekBar({ positionSeconds, durationSeconds, onSeek }: SeekBarProps) {
  const { colors } = useAppTheme();
  // During a drag the thumb follows the finger, and not the playback.
  const [dragSeconds, setDragSeconds] = useState<number | null>(null);
  const valueSeconds = dragSeconds ?? positionSeconds;
  const [position, duration] = [valueSeconds, durationSeconds].map(formatSeconds);

  return (
    <Row
      isFlexible
      accessible
      role="slider"
      aria-label="Audio position"
      aria-valuetext={`${position} of ${duration}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSeek(positionSeconds + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_SECONDS)
      }
    >
      <View aria-hidden style={styles.track}>
        <Slider
          testID="seek-bar"
          tapToSeek
          disabled={durationSeconds === 0}
          value={valueSeconds}
          maximumValue={durationSeconds || 1}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.controlTrack}
          thumbTintColor={colors.primary}
          thumbSize={14}
          onSlidingStart={setDragSeconds}
          onValueChange={(seconds) => setDragSeconds((current) => (current === null ? null : seconds))}
          onSlidingComplete={(seconds) => {
            onSeek(seconds);
            setDragSeconds(null);
          }}
          style={styles.slider}
        />
      </View>
      <Text variant="caption" color="textMuted" isTabular>{`${position} / ${duration}`}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ track: { flex: 1 }, slider: { height: MIN_TOUCH_TARGET } });
