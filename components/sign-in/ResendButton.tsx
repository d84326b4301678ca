import { Button, Row, Text } from '@/components/ui';
import { SECOND_MS } from '@/domain/primitives';
import { useNow } from '@/hooks/useNow';
import { formatTimer } from '@/lib/format/duration';
import { MIN_TOUCH_TARGET } from '@/lib/theme/tokens';

interface ResendButtonProps {
  resendAtMs: number;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendButton({ resendAtMs, ...buttonProps }: ResendButtonProps) {
  const remainingMs = resendAtMs - useNow(SECOND_MS).getTime();
  if (remainingMs <= 0) return <Button label="Send a new code" variant="text" icon="refresh" {...buttonProps} />;
  return (
    <Row justify="center" style={{ minHeight: MIN_TOUCH_TARGET }}>
      <Text variant="bodySmall" color="textMuted" align="center" isTabular>
        You can ask for a new code in {formatTimer(Math.max(remainingMs, SECOND_MS))}
      </Text>
    </Row>
  );
}
