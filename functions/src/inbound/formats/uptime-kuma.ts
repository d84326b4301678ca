import { getField, getText, listJsonFields } from '@/domain/json-fields';
import type { FormatParser } from './format';

const STATUS_UP = '1';
const STATUS_MAINTENANCE = '3';

/** A monitor's URL can hold credentials in its user info and its query string. */
function removeCredentials(url: string | undefined): string | undefined {
  if (url === undefined || !URL.canParse(url)) return undefined;
  const { protocol, host, pathname } = new URL(url);
  return `${protocol}//${host}${pathname}`;
}

export const parseUptimeKuma: FormatParser = (payload) => {
  const [heartbeat, monitor, message] = ['heartbeat', 'monitor', 'msg'].map((name) => getField(payload, name));
  if (typeof heartbeat !== 'object' || typeof monitor !== 'object' || message === undefined) return undefined;
  // The test message and the certificate expiry notice have null for both objects.
  if (heartbeat === null) return [{ action: 'trigger', title: '', text: getText(message) }];

  const dedupKey = getText(monitor, 'id') ?? getText(heartbeat, 'monitorID') ?? '';
  const status = getText(heartbeat, 'status');
  if (status === STATUS_UP) return [{ action: 'resolve', dedupKey }];
  if (status === STATUS_MAINTENANCE) return [];
  return [
    {
      action: 'trigger',
      title: getText(monitor, 'name') ?? '',
      text: getText(heartbeat, 'msg') ?? getText(message),
      dedupKey,
      // `monitor` also holds passwords and connection strings, so only these keys are copied.
      params: listJsonFields({
        type: getText(monitor, 'type'),
        url: removeCredentials(getText(monitor, 'url')),
        hostname: getText(monitor, 'hostname'),
        port: getText(monitor, 'port'),
        time: getText(heartbeat, 'time'),
      }),
    },
  ];
};
