import { z } from 'zod';
import { downloadCalendarEndpoint } from '@/domain/api/calendar-feed-endpoints';
import { formatEndpointPath } from '@/domain/api/endpoint';
import { defineCollection, membersCollection } from '@/domain/collections';
import type { Member } from '@/domain/member';
import type { ServerConfig } from '../../context';
import type { Reader } from '../../db/database';
import type { Transaction } from '../../db/transaction';
import { generateSecret, hashParts } from '../../identifiers';

/** The id is the member's id, so a member has at most one feed. */
const calendarFeedsCollection = defineCollection(
  'calendarFeeds',
  z.object({ id: z.string(), token: z.string(), tokenHash: z.string() }),
);

function formatFeedUrl(config: ServerConfig, token: string): string {
  return config.apiUrl + formatEndpointPath(downloadCalendarEndpoint, { token });
}

export async function getCalendarFeedUrl(reader: Reader, config: ServerConfig, userId: string): Promise<string | null> {
  const feed = await reader.get(calendarFeedsCollection, userId);
  return feed && formatFeedUrl(config, feed.token);
}

/** Replaces the member's feed, and returns the new URL. */
export function createCalendarFeed(transaction: Transaction, config: ServerConfig, userId: string): string {
  const token = generateSecret();
  transaction.set(calendarFeedsCollection, { id: userId, token, tokenHash: hashParts(token) });
  return formatFeedUrl(config, token);
}

/** Does nothing if the member has no feed. */
export function revokeCalendarFeed(transaction: Transaction, userId: string): void {
  transaction.delete(calendarFeedsCollection, userId);
}

/** Resolves with null if `token` is unknown or its member has been removed. */
export async function findFeedMember(reader: Reader, token: string): Promise<Member | null> {
  const [feed] = await reader.query(calendarFeedsCollection, (query) =>
    query.where('tokenHash', '==', hashParts(token)),
  );
  const member = feed && (await reader.get(membersCollection, feed.id));
  return member?.isActive ? member : null;
}
