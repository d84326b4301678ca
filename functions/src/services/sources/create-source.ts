import { DEFAULT_CATEGORY } from '@/domain/alert';
import { getSourcesCollection } from '@/domain/collections';
import type { Source } from '@/domain/source';
import type { Transaction } from '../../db/transaction';
import { generateId, generateSecret, hashParts } from '../../identifiers';
import { sourceCredentialsCollection } from './source-credentials';

export type NewSource = Pick<Source, 'teamId' | 'name' | 'kind'> &
  Partial<Pick<Source, 'defaultSeverity' | 'defaultCategory' | 'defaultAudience'>>;

export interface CreatedSource {
  source: Source;
  token: string;
}

export function createSource(transaction: Transaction, newSource: NewSource): CreatedSource {
  const source: Source = {
    id: generateId(),
    defaultSeverity: 'major',
    defaultCategory: DEFAULT_CATEGORY,
    defaultAudience: 'on_duty',
    maintenanceUntil: null,
    lastEventAt: null,
    createdAt: transaction.now,
    ...newSource,
  };
  const token = generateSecret();
  transaction.create(getSourcesCollection(source.teamId), source);
  transaction.create(sourceCredentialsCollection, {
    id: hashParts(token),
    teamId: source.teamId,
    sourceId: source.id,
    token,
    fieldMapping: null,
  });
  return { source, token };
}
