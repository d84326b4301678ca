import { Button, Column, Icon, type IconName, Row, Text } from '@/components/ui';
import { useIsOffline } from '@/lib/stores/connectivity-store';

interface MediaFailureProps {
  icon: IconName;
  title: string;
  onRetry: () => void;
}

export function MediaFailure({ icon, title, onRetry }: MediaFailureProps) {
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
      <Button label="Retry" icon="refresh" variant="secondary" onPress={onRetry} />
    </Row>
  );
}
