import { getSourcesCollection } from '@/domain/collections';
import type { Source } from '@/domain/source';
import type { Reader } from '../../db/database';
import type { Transaction } from '../../db/transaction';
import { createNotFoundError } from '../../http/api-error';

/** Throws a 404 for an unknown source, and so for another team's. */
export async function getTeamSource(reader: Reader, teamId: string, sourceId: string): Promise<Source> {
  const source = await reader.get(getSourcesCollection(teamId), sourceId);
  if (!source) throw createNotFoundError('source');
  return source;
}

/** Buffers the change and returns the source as it will be stored. */
export function updateSource(transaction: Transaction, source: Source, fields: Partial<Source>): Source {
  const updatedSource = { ...source, ...fields };
  transaction.set(getSourcesCollection(source.teamId), updatedSource);
  return updatedSource;
}
