import { type ComponentProps, useState } from 'react';
import { ConfirmDialog, IconButton } from '@/components/ui';

interface ConfirmedIconButtonProps extends Omit<ComponentProps<typeof IconButton>, 'onPress'> {
  dialog: { title: string; message: string; confirmLabel: string };
  onConfirm: () => void;
}

/** An icon button for a destructive action, which asks first. */
export function ConfirmedIconButton({ dialog, onConfirm, ...buttonProps }: ConfirmedIconButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmAction() {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <IconButton {...buttonProps} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        {...dialog}
        isVisible={isConfirming}
        isDestructive
        onConfirm={confirmAction}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
