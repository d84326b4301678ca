import { Linking } from 'react-native';
import type { LocationStatus } from '@/hooks/compose/useDeviceLocation';
import { StatusLine, type StatusLineProps } from './StatusLine';

const UNAVAILABLE = { icon: 'map-marker-off', iconColor: 'major', text: 'Location unavailable' } as const;

export function LocationLine({ status, onRequest }: { status: LocationStatus; onRequest: () => void }) {
  const allowAction = { label: 'Allow', accessibilityLabel: 'Allow location', onPress: onRequest };
  const deniedDetail = 'Access is off, so the alert is sent without it';
  const lines: Record<LocationStatus, StatusLineProps> = {
    located: { icon: 'map-marker-check', iconColor: 'success', text: 'Your location is attached' },
    locating: { icon: 'crosshairs-gps', iconColor: 'textMuted', text: 'Finding your location. You can send now.' },
    undetermined: {
      icon: 'map-marker-question',
      iconColor: 'info',
      text: 'Show your team where you are',
      detail: 'Added only to alerts that you raise',
      action: allowAction,
    },
    denied: { ...UNAVAILABLE, detail: deniedDetail, action: allowAction },
    blocked: {
      ...UNAVAILABLE,
      detail: deniedDetail,
      action: {
        label: 'Settings',
        accessibilityLabel: 'Allow location in Settings',
        onPress: () => void Linking.openSettings(),
      },
    },
    unavailable: {
      ...UNAVAILABLE,
      detail: 'Say where you are in the details',
      action: { label: 'Retry', accessibilityLabel: 'Retry location', onPress: onRequest },
    },
  };
  return <StatusLine {...lines[status]} />;
}
