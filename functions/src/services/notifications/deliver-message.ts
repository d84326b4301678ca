import { z } from 'zod';
import { channelSchema } from '@/domain/channel';
import { teamsCollection } from '@/domain/collections';
import { type DeliveryFailure, isTemporaryFailure } from '@/domain/delivery';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../db/run-transaction';
import { invalidatePushTokens, listDevices } from '../devices/devices';
import { getActiveMembers } from '../teams/members';
import { messageSchema } from './messages';
import { sendMessage } from './send-message';
import { resolveTarget } from './targets';

export const addressedMessageSchema = z.object({
  teamId: z.string(),
  userId: z.string(),
  channel: channelSchema,
  message: messageSchema,
});
export type AddressedMessage = z.infer<typeof addressedMessageSchema>;

/**
 * Sends a message that has no delivery record. Resolves with null if a gateway accepted it for any destination, and
 * otherwise with a failure, which is a temporary one if a retry could help.
 */
export async function deliverMessage(
  context: ServerContext,
  { teamId, userId, channel, message }: AddressedMessage,
): Promise<DeliveryFailure | null> {
  const [team, [member], devices] = await Promise.all([
    context.db.getRequired(teamsCollection, teamId),
    getActiveMembers(context.db, teamId, [userId]),
    listDevices(context.db, [userId]),
  ]);
  if (!member) return 'invalid_recipient';
  const resolution = resolveTarget(team, { member, channel }, devices);
  if (resolution.status === 'unreachable') return resolution.failure;

  const { destinations } = resolution;
  const results = await Promise.all(destinations.map((destination) => sendMessage(context, destination, message)));
  const failures = results.map((result) => (result.status === 'failed' ? result.failure : null));
  const staleDevices = destinations.flatMap(({ device }, index) =>
    device && failures[index] === 'invalid_recipient' ? [device] : [],
  );
  await runTransaction(context, (transaction) => invalidatePushTokens(transaction, staleDevices));

  if (failures.includes(null)) return null;
  return failures.find((failure) => failure && isTemporaryFailure(failure)) ?? failures[0] ?? null;
}
