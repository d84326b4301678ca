import { ConfirmDialog } from '@/components/ui';
import { removeDeviceEndpoint } from '@/domain/api/device-endpoints';
import type { Device } from '@/domain/device';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { showToast } from '@/lib/stores/toast-store';

interface RemoveDeviceDialogProps {
  device: Device;
  hasOtherReachableDevice: boolean;
  onDismiss: () => void;
}

export function RemoveDeviceDialog({ device, hasOtherReachableDevice, onDismiss }: RemoveDeviceDialogProps) {
  const { mutate, isPending } = useApiCommand(removeDeviceEndpoint, {
    onSuccess: () => showToast(`${device.name} was removed`, { tone: 'success' }),
  });
  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={`Remove ${device.name}?`}
      message={
        hasOtherReachableDevice
          ? 'Alerts stop ringing on it. It stays signed in, and you can add it again from that phone.'
          : 'No other phone rings for you. Your team will see that your notifications are off.'
      }
      confirmLabel="Remove"
      isLoading={isPending}
      onConfirm={() => mutate({ params: { deviceId: device.id } }, { onSettled: onDismiss })}
      onDismiss={onDismiss}
    />
  );
}
