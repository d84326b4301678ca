import { useState } from 'react';
import { DeviceRow } from '@/components/phone/DeviceRow';
import { RemoveDeviceDialog } from '@/components/phone/RemoveDeviceDialog';
import { NotificationBanner } from '@/components/readiness/NotificationBanner';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { EmptyState, ErrorState, ListGroup, Section, SkeletonList, StackScreen } from '@/components/ui';
import type { Device } from '@/domain/device';
import { useDevices } from '@/hooks/phone/useDevices';
import { useInstallation } from '@/hooks/phone/useInstallation';

export function DevicesScreen() {
  const { data: devices, error, retry } = useDevices();
  const banners = (
    <>
      <NotificationBanner />
      <OfflineBanner />
    </>
  );
  const placeholder = error ? (
    <ErrorState title="Couldn't load your phones" message={error.message} onRetry={retry} />
  ) : (
    <SkeletonList rowCount={2} />
  );
  return (
    <StackScreen title="Your phones" banner={banners}>
      {devices ? <DeviceList devices={devices} /> : placeholder}
    </StackScreen>
  );
}

function DeviceList({ devices }: { devices: Device[] }) {
  const { installation } = useInstallation();
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);
  const thisDevice = devices.find(({ id }) => id === installation?.id);
  const otherDevices = devices.filter((device) => device !== thisDevice).sort((a, b) => a.name.localeCompare(b.name));
  const renderRow = (device: Device) => (
    <DeviceRow key={device.id} device={device} onRemove={() => setSelectedDevice(device)} />
  );

  return (
    <>
      {thisDevice && (
        <Section title="This phone">
          <ListGroup>{renderRow(thisDevice)}</ListGroup>
        </Section>
      )}
      {otherDevices.length > 0 ? (
        <Section title="Other phones" footer="An alert rings on all your phones at once. Sign in on a phone to add it.">
          <ListGroup>{otherDevices.map(renderRow)}</ListGroup>
        </Section>
      ) : (
        <EmptyState
          icon="cellphone-link"
          title={thisDevice ? 'No other phones' : 'No phone rings for you'}
          message={thisDevice ? 'Sign in on a second phone, and alerts ring on both.' : 'Add this phone to get alerts.'}
        />
      )}
      {selectedDevice && (
        <RemoveDeviceDialog
          device={selectedDevice}
          hasOtherReachableDevice={devices.some(({ id, pushToken }) => id !== selectedDevice.id && pushToken !== null)}
          onDismiss={() => setSelectedDevice(null)}
        />
      )}
    </>
  );
}
