import {
  collection,
  doc,
  type DocumentData,
  type Firestore,
  type FirestoreError,
  limit,
  onSnapshot,
  orderBy,
  type OrderByDirection,
  query,
  where,
  type WhereFilterOp,
} from 'firebase/firestore';
import type { Collection } from '@/domain/collections';

export interface StoredDocument {
  id: string;
}

type FieldName<Document> = Extract<keyof Document, string>;

export interface QueryOptions<Document> {
  where?: (readonly [FieldName<Document>, WhereFilterOp, unknown])[];
  orderBy?: readonly [FieldName<Document>, OrderByDirection];
  limit?: number;
  /** Stores the result on the phone, so that it is shown at launch and offline. */
  persist?: boolean;
}

/** A query, or with `documentId` one document as a list of at most one. */
export interface LiveRequest extends QueryOptions<DocumentData> {
  collection: Collection<StoredDocument>;
  documentId?: string;
}

export interface RawSnapshot {
  documents: DocumentData[];
  isFromCache: boolean;
}

/** Starts a listener, and returns a function that stops it. */
export type Listen = (
  request: LiveRequest,
  onNext: (snapshot: RawSnapshot) => void,
  onError: (error: Pick<FirestoreError, 'code'>) => void,
) => () => void;

export function getRequestKey(request: LiveRequest): string {
  const { collection, documentId, where, orderBy, limit, persist } = request;
  return JSON.stringify([collection.path, documentId, where, orderBy, limit, persist]);
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };
const DATA_OPTIONS = { serverTimestamps: 'estimate' } as const;

export function createFirestoreListen(firestore: Firestore): Listen {
  return (request, onNext, onError) => {
    const reference = collection(firestore, request.collection.path);

    if (request.documentId !== undefined) {
      return onSnapshot(doc(reference, request.documentId), LISTEN_OPTIONS, {
        next: (snapshot) =>
          onNext({
            documents: snapshot.exists() ? [snapshot.data(DATA_OPTIONS)] : [],
            isFromCache: snapshot.metadata.fromCache,
          }),
        error: onError,
      });
    }

    const constraints = [
      ...(request.where ?? []).map((filter) => where(...filter)),
      ...(request.orderBy ? [orderBy(...request.orderBy)] : []),
      ...(request.limit ? [limit(request.limit)] : []),
    ];
    return onSnapshot(query(reference, ...constraints), LISTEN_OPTIONS, {
      next: (snapshot) =>
        onNext({
          documents: snapshot.docs.map((document) => document.data(DATA_OPTIONS)),
          isFromCache: snapshot.metadata.fromCache,
        }),
      error: onError,
    });
  };
}
