import { z } from 'zod';
import type { SendFailure } from '@/domain/delivery';
import type { Logger } from '../context';
import { postToGateway } from './gateway-request';
import { buildGorushNotification } from './gorush-notification';
import { parseJson } from './parse-json';
import type { PushSender } from './senders';

export interface PushGatewayConfig {
  /** The URL of gorush's push route, which ends in `/api/push`. */
  url: string;
  headers: Record<string, string>;
  iosBundleId: string;
  timeoutMs?: number;
}

/** In synchronous mode `logs` holds one entry per failure. `counts` omits the tokens of a disabled platform. */
const gorushResponseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), error: z.string() })).nullish(),
});

// gorush passes on APNs' reason codes and FCM's error messages as text.
const INVALID_TOKEN_ERROR =
  /Unregistered|BadDeviceToken|ExpiredToken|NotRegistered|Requested entity was not found|not a valid FCM registration token/i;
const PERMANENT_ERROR =
  /PayloadTooLarge|BadTopic|MissingTopic|TopicDisallowed|DeviceTokenNotForTopic|BadCertificate|InvalidProviderToken|Forbidden|SenderId mismatch|too big|invalid argument/i;

function classifyProviderError(error: string): SendFailure {
  if (INVALID_TOKEN_ERROR.test(error)) return 'invalid_recipient';
  return PERMANENT_ERROR.test(error) ? 'rejected' : 'gateway_error';
}

export function createGorushPushSender({ iosBundleId, ...gateway }: PushGatewayConfig, logger: Logger): PushSender {
  return {
    isConfigured: true,
    async send(message) {
      const { platform, pushToken } = message.device;
      const body = JSON.stringify({ notifications: [buildGorushNotification(message, iosBundleId)] });
      const response = await postToGateway('push', { ...gateway, contentType: 'application/json', body }, logger);
      if (response.status === 'failed') return response;

      const { data: report } = gorushResponseSchema.safeParse(parseJson(response.body));
      if (!report) {
        logger.warn('push gateway response is not in the gorush format');
        return { status: 'failed', failure: 'gateway_error' };
      }
      if (report.counts === 0) return { status: 'failed', failure: 'not_configured' };

      const failedPush = report.logs?.find(({ type }) => type === 'failed-push');
      if (!failedPush) return { status: 'sent' };
      logger.warn('push provider returned an error', { platform, error: failedPush.error.replaceAll(pushToken, '…') });
      return { status: 'failed', failure: classifyProviderError(failedPush.error) };
    },
  };
}
