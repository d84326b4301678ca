import { Button, Column, Icon, Row, Text } from '@/components/ui';
import { useIsOffline } from '@/lib/stores/connectivity-store';

const APPEARANCES = {
  audio: { icon: 'volume-off', title: 'Audio unavailable' },
  photo: { icon: 'image-off-outline', title: 'Photo unavailable' },
} as const;

export function MediaFailure({ kind, onRetry }: { kind: keyof typeof APPEARANCES; onRetry: () => void }) {
  const { icon, title } = APPEARANCES[kind];
  const isOffline = useIsOffline();
  return (
    <Row gap="md">
      <Icon name={icon} size={24} color="textMuted" />
      <Column isFlexible accessible role="alert">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {isOffline ? 'You are offline' : "It couldn't be loaded"}
        </Text>
      </Column>
      <Button label="Retry" accessibilityLabel={`Retry ${kind}`} icon="refresh" variant="secondary" onPress={onRetry} />
    </Row>
  );
}
