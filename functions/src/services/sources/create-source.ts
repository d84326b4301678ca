import { getSourcesCollection } from '@/domain/collections';
import { type Source, SOURCE_DEFAULTS } from '@/domain/source';
import type { Transaction } from '../../db/transaction';
import { generateId } from '../../identifiers';
import { createCredential } from './source-credentials';

export type NewSource = Pick<Source, 'teamId' | 'name' | 'kind'> &
  Partial<Pick<Source, 'defaultSeverity' | 'defaultCategory' | 'defaultAudience'>>;

export interface CreatedSource {
  source: Source;
  token: string;
}

export function createSource(transaction: Transaction, newSource: NewSource): CreatedSource {
  const source: Source = {
    id: generateId(),
    ...SOURCE_DEFAULTS,
    maintenanceUntil: null,
    heartbeat: null,
    lastEventAt: null,
    createdAt: transaction.now,
    ...newSource,
  };
  transaction.create(getSourcesCollection(source.teamId), source);
  return { source, token: createCredential(transaction, source, null) };
}
