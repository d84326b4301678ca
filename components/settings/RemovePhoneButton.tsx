import { useState } from 'react';
import { Button, ConfirmDialog } from '@/components/ui';
import { removePhoneEndpoint } from '@/domain/api/account-endpoints';
import { useApiCommand } from '@/lib/api/useApiCommand';

export function RemovePhoneButton({ onRemoved }: { onRemoved: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useApiCommand(removePhoneEndpoint, { onSuccess: onRemoved });

  function removePhone() {
    setIsConfirming(false);
    removal.mutate({});
  }

  return (
    <>
      <Button
        label="Remove"
        accessibilityLabel="Remove number"
        variant="destructive"
        isLoading={removal.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title="Remove your number?"
        message="Alerts will reach you by push only, and teammates won't be able to call you from the app."
        confirmLabel="Remove"
        onConfirm={removePhone}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
