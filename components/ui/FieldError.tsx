import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Row gap="xs" accessible role="alert" aria-live="polite">
      <Icon name="alert-circle" size={16} color="critical" />
      <Text variant="bodySmall" color="critical">
        {message}
      </Text>
    </Row>
  );
}
