import { openUrl } from '@/lib/open-url';

/** The one-touch ways to reach `phone`, an E.164 number. */
export function getContactActions(phone: string) {
  return [
    { label: 'Call', icon: 'phone', onPress: () => openUrl(`tel:${phone}`) },
    { label: 'Text', icon: 'message-text', onPress: () => openUrl(`sms:${phone}`) },
  ] as const;
}
