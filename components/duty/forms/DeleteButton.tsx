import { useState } from 'react';
import { Button, ConfirmDialog } from '@/components/ui';

interface DeleteButtonProps {
  label: string;
  consequence: string;
  confirmLabel?: string;
  isLoading: boolean;
  onConfirm: () => void;
}

export function DeleteButton({ label, consequence, confirmLabel = 'Delete', isLoading, onConfirm }: DeleteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <Button label={label} variant="destructive" isLoading={isLoading} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={`${label}?`}
        message={consequence}
        confirmLabel={confirmLabel}
        onConfirm={confirmDeletion}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
