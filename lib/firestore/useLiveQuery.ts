import type { Collection } from '@/domain/collections';
import type { QueryOptions, StoredDocument } from './live-request';
import { type LiveData, useLiveResult } from './useLiveResult';

/** Listens to a query. A null `collection` disables it. While a raised `limit` loads, the previous rows remain. */
export function useLiveQuery<Document extends StoredDocument>(
  collection: Collection<Document> | null,
  options: QueryOptions<NoInfer<Document>> = {},
): LiveData<Document[]> {
  const { documents, ...state } = useLiveResult(collection && { collection, ...options });
  return { ...state, data: documents as Document[] | undefined };
}
