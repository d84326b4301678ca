import { Column, IconButton, IconTile, ListRow, Text } from '@/components/ui';
import type { Device } from '@/domain/device';
import { formatDate } from '@/lib/format/time';

interface DeviceRowProps {
  device: Device;
  onRemove: () => void;
}

export function DeviceRow({ device, onRemove }: DeviceRowProps) {
  const { name, platform, pushToken, registeredAt } = device;
  const isReachable = pushToken !== null;
  return (
    <ListRow
      title={name}
      leading={<IconTile icon={platform === 'ios' ? 'apple' : 'android'} tone={isReachable ? 'success' : 'neutral'} />}
      subtitle={
        <Column>
          <Text variant="label" color={isReachable ? 'success' : 'major'}>
            {isReachable ? 'Rings for alerts' : 'Notifications are off'}
          </Text>
          <Text variant="caption" color="textMuted">
            Updated {formatDate(registeredAt.getTime())}
          </Text>
        </Column>
      }
      trailing={<IconButton icon="trash-can-outline" label={`Remove ${name}`} color="critical" onPress={onRemove} />}
    />
  );
}
