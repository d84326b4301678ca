import { useState } from 'react';
import { EmptyState, ListGroup, Section } from '@/components/ui';
import type { Device } from '@/domain/device';
import { useInstallation } from '@/hooks/phone/useInstallation';
import { DeviceRow } from './DeviceRow';
import { RemoveDeviceDialog } from './RemoveDeviceDialog';

export function DeviceList({ devices }: { devices: Device[] }) {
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
