import { shallow } from 'zustand/shallow';
import { ApiError } from '@/lib/api/api-error';
import { getRequestKey, type Listen, type LiveRequest, type RawSnapshot, type StoredDocument } from './live-request';
import type { SnapshotStorage } from './snapshot-storage';

export interface LiveState {
  documents: StoredDocument[] | undefined;
  /** Documents in an unknown format that a query left out of `documents`. `error` reports them too. */
  invalidCount: number;
  isLoading: boolean;
  /** True until the server has confirmed `documents`, and again while it is unreachable. */
  isFromCache: boolean;
  error: ApiError | null;
}

export const PERMISSION_DENIED_CODE = 'permission-denied';
export const INVALID_DOCUMENT_CODE = 'invalid_document';

const OFFLINE_ERROR = new ApiError(null, {
  code: 'offline',
  message: "You're offline. This loads when you reconnect.",
});
const FORMAT_ERROR = new ApiError(500, {
  code: INVALID_DOCUMENT_CODE,
  message: "This can't be shown. Update the app.",
});

function createListenerError(code: string): ApiError {
  return code === PERMISSION_DENIED_CODE
    ? new ApiError(403, { code, message: "You don't have access to this." })
    : new ApiError(500, { code, message: "This didn't load. Try again." });
}

/** Reuses the objects of unchanged documents, and the array if nothing changed, so that memoised rows skip rendering. */
function reuseUnchanged(previous: StoredDocument[] | undefined, next: StoredDocument[]): StoredDocument[] {
  const previousById = new Map(previous?.map((document) => [document.id, document]));
  const documents = next.map((document) => {
    const previousDocument = previousById.get(document.id);
    return previousDocument && JSON.stringify(previousDocument) === JSON.stringify(document)
      ? previousDocument
      : document;
  });
  const isUnchanged = previous?.length === documents.length && documents.every((item, i) => item === previous[i]);
  return isUnchanged ? previous : documents;
}

/** The current result of one request. It listens to Firestore while it has subscribers. */
export class LiveResult {
  private state: LiveState;
  private readonly subscribers = new Set<() => void>();
  private stopListening: (() => void) | null = null;
  private hasServerSnapshot = false;
  private savedDocuments: StoredDocument[] | undefined;

  constructor(
    readonly request: LiveRequest,
    private readonly listen: Listen,
    private readonly storage: SnapshotStorage,
    initialDocuments?: StoredDocument[],
  ) {
    this.state = { documents: initialDocuments, invalidCount: 0, isLoading: true, isFromCache: true, error: null };
  }

  get isInUse(): boolean {
    return this.subscribers.size > 0;
  }

  /** True once the last subscriber has left. The state of a stopped result is no longer current. */
  get isStopped(): boolean {
    return this.stopListening !== null && !this.isInUse;
  }

  getState = (): LiveState => this.state;

  subscribe = (subscriber: () => void): (() => void) => {
    this.subscribers.add(subscriber);
    if (this.subscribers.size === 1) this.start();
    return () => {
      this.subscribers.delete(subscriber);
      if (!this.isInUse) this.stopListening?.();
    };
  };

  reload = (): void => {
    if (!this.isInUse) return;
    this.stopListening?.();
    this.update({ error: null, isLoading: this.state.documents === undefined });
    this.start();
  };

  private start(): void {
    this.hasServerSnapshot = false;
    if (this.request.persist && this.state.documents === undefined) void this.restore();
    this.stopListening = this.listen(
      this.request,
      (snapshot) => this.applySnapshot(snapshot),
      ({ code }) => this.update({ isLoading: false, error: createListenerError(code) }),
    );
  }

  /** A stored result that is unreadable or in an older format counts as absent. */
  private async restore(): Promise<void> {
    const storedDocuments = await this.storage.load(getRequestKey(this.request)).catch(() => null);
    const documents = this.request.collection.schema.array().safeParse(storedDocuments).data;
    if (!documents || this.hasServerSnapshot) return;
    const { error } = this.state;
    this.update({ documents, isLoading: false, error: error === OFFLINE_ERROR ? null : error });
  }

  private applySnapshot({ documents: rawDocuments, isFromCache }: RawSnapshot): void {
    // Until the server answers, Firestore's memory cache holds nothing, or only what other listeners fetched.
    const isIncomplete = isFromCache && !this.hasServerSnapshot;
    if (isIncomplete && this.state.documents) return this.update({ isLoading: false, isFromCache });
    if (isIncomplete && rawDocuments.length === 0) return this.update({ isLoading: false, error: OFFLINE_ERROR });

    const { collection, documentId } = this.request;
    const parsedDocuments = rawDocuments.flatMap((document) => collection.schema.safeParse(document).data ?? []);
    const invalidCount = rawDocuments.length - parsedDocuments.length;
    const error = invalidCount > 0 ? FORMAT_ERROR : null;
    // For a single document, an empty result would mean that it does not exist.
    if (error && documentId !== undefined) return this.update({ isLoading: false, error });

    this.hasServerSnapshot ||= !isFromCache;
    const documents = reuseUnchanged(this.state.documents, parsedDocuments);
    this.update({ documents, invalidCount, isLoading: false, isFromCache, error });
    if (this.request.persist && !isFromCache && documents !== this.savedDocuments) void this.save(documents);
  }

  /** A full disk costs only the offline copy. */
  private async save(documents: StoredDocument[]): Promise<void> {
    this.savedDocuments = documents;
    await this.storage.save(getRequestKey(this.request), documents).catch(() => undefined);
  }

  private update(changes: Partial<LiveState>): void {
    const previous = this.state;
    const next = { ...previous, ...changes };
    if (shallow(previous, next)) return;
    this.state = next;
    this.subscribers.forEach((subscriber) => subscriber());
  }
}
