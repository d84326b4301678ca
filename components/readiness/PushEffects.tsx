import { useDeviceRegistration } from '@/hooks/phone/useDeviceRegistration';
import { useNotificationResponses } from '@/hooks/phone/useNotificationResponses';

export function PushEffects() {
  useDeviceRegistration();
  useNotificationResponses();
  return null;
}
