import type { SendResult } from '../../adapters/senders';
import type { ServerContext } from '../../context';
import { describeError } from '../../describe-error';
import type { Message } from './messages';
import type { Destination } from './targets';

function callSender({ senders }: ServerContext, destination: Destination, message: Message): Promise<SendResult> {
  const { member, channel, to, device } = destination;
  const subject = { teamId: member.teamId, userId: member.id, alertId: message.push.alertId };
  if (channel !== 'push') return senders[channel].send({ ...subject, to, text: message[channel] });
  if (!device) throw new Error(`push destination of userId=${member.id} has no device`);

  const { id, platform, allowsCriticalAlerts } = device;
  const { severity } = message.push;
  return senders.push.send({
    ...subject,
    device: { id, platform, allowsCriticalAlerts, pushToken: to },
    notification: { ...message.push, sound: severity && member.soundBySeverity[severity] },
  });
}

/** Never rejects, so that a defect in one sender cannot discard the results of the others. */
export async function sendMessage(
  context: ServerContext,
  destination: Destination,
  message: Message,
): Promise<SendResult> {
  const logFields = { userId: destination.member.id, alertId: message.push.alertId, channel: destination.channel };
  try {
    const result = await callSender(context, destination, message);
    if (result.status === 'failed') context.logger.warn('send failed', { ...logFields, failure: result.failure });
    return result;
  } catch (error) {
    context.logger.error('sender threw', { ...logFields, ...describeError(error) });
    return { status: 'failed', failure: 'gateway_error' };
  }
}
