import { useState } from 'react';
import { Button, ConfirmDialog, Row } from '@/components/ui';
import { useOutbox } from '@/hooks/outbox/useOutbox';

export function FailedMessageActions({ actionId }: { actionId: string }) {
  const outbox = useOutbox();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Row>
      <Button label="Delete" accessibilityLabel="Delete message" variant="text" onPress={() => setIsConfirming(true)} />
      <Button
        label="Retry"
        accessibilityLabel="Retry message"
        variant="text"
        icon="refresh"
        onPress={() => void outbox.retry(actionId)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title="Delete this message?"
        message="It was not sent, so nobody has seen it."
        confirmLabel="Delete it"
        cancelLabel="Keep it"
        onConfirm={() => void outbox.discard(actionId)}
        onDismiss={() => setIsConfirming(false)}
      />
    </Row>
  );
}
