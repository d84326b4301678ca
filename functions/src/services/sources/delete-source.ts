import { getSourcesCollection } from '@/domain/collections';
import type { Source } from '@/domain/source';
import type { Transaction } from '../../db/transaction';
import { stopHeartbeat } from './heartbeats';
import { endMaintenance } from './maintenance';
import { sourceActivityCollection } from './source-activity';
import { getCredential, sourceCredentialsCollection } from './source-credentials';

/** The source's alerts stay. Those that its maintenance window withheld now notify. */
export async function deleteSource(transaction: Transaction, source: Source): Promise<void> {
  const credential = await getCredential(transaction, source);
  await endMaintenance(transaction, await stopHeartbeat(transaction, source));
  transaction.delete(sourceCredentialsCollection, credential.id);
  transaction.delete(sourceActivityCollection, source.id);
  transaction.delete(getSourcesCollection(source.teamId), source.id);
}
