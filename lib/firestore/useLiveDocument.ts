import type { Collection } from '@/domain/collections';
import type { StoredDocument } from './live-request';
import { type LiveData, useLiveResult } from './useLiveResult';

/** Listens to a document. `data` is null when it does not exist. A null `collection` or `documentId` disables it. */
export function useLiveDocument<Document extends StoredDocument>(
  collection: Collection<Document> | null,
  documentId: string | null,
  { persist }: { persist?: boolean } = {},
): LiveData<Document | null> {
  const { documents, isLoading, ...state } = useLiveResult(
    collection && documentId ? { collection, documentId, persist } : null,
  );
  const data = documents && ((documents[0] as Document | undefined) ?? null);
  return { ...state, data, isLoading: isLoading && data === undefined };
}
