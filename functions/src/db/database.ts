import DataLoader from 'dataloader';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Precondition,
  Query,
  WriteBatch,
} from 'firebase-admin/firestore';
import type { Collection } from '@/domain/collections';
import { SECOND_MS } from '@/domain/primitives';

/** The SDK retries an unreachable server for minutes. Senders need their 503 sooner. */
const OPERATION_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_READ_BATCH_SIZE = 300;

export interface StoredDocument {
  id: string;
}

/** What a write batch and a locking transaction have in common. */
export interface Writer {
  create(reference: DocumentReference, fields: object): unknown;
  set(reference: DocumentReference, fields: object): unknown;
  update(reference: DocumentReference, fields: object, precondition?: Precondition): unknown;
  delete(reference: DocumentReference, precondition?: Precondition): unknown;
}

export type QueryBuilder = (query: Query) => Query;

/** Typed reads, offered both by the database and by a transaction. */
export abstract class Reader {
  abstract readonly firestore: Firestore;

  /** Resolves with the documents that exist, in the order of `ids`. */
  abstract getMany<D extends StoredDocument>(collection: Collection<D>, ids: readonly string[]): Promise<D[]>;

  abstract query<D extends StoredDocument>(collection: Collection<D>, buildQuery?: QueryBuilder): Promise<D[]>;

  abstract count(collection: Collection<StoredDocument>, buildQuery?: QueryBuilder): Promise<number>;

  async get<D extends StoredDocument>(collection: Collection<D>, id: string): Promise<D | null> {
    const [document] = await this.getMany(collection, [id]);
    return document ?? null;
  }

  /** For a document whose absence is a defect. */
  async getRequired<D extends StoredDocument>(collection: Collection<D>, id: string): Promise<D> {
    const document = await this.get(collection, id);
    if (!document) throw new Error(`document ${collection.path}/${id} does not exist`);
    return document;
  }

  getReference(collection: Collection<StoredDocument>, id: string): DocumentReference {
    return this.firestore.collection(collection.path).doc(id);
  }
}

export class Database extends Reader {
  /** Merges the document reads of one tick into one call, since a call costs far more than a document. It caches nothing. */
  private readonly loader = new DataLoader<DocumentReference, DocumentSnapshot>(
    (references) => this.applyTimeout(this.firestore.getAll(...references)),
    { cache: false, maxBatchSize: MAX_READ_BATCH_SIZE },
  );

  constructor(
    readonly firestore: Firestore,
    private readonly timeoutMs = OPERATION_TIMEOUT_MS,
  ) {
    super();
  }

  async getMany<D extends StoredDocument>(collection: Collection<D>, ids: readonly string[]): Promise<D[]> {
    const snapshots = await this.getSnapshots(ids.map((id) => this.getReference(collection, id)));
    return snapshots.filter(({ exists }) => exists).map((snapshot) => collection.schema.parse(snapshot.data()));
  }

  async query<D extends StoredDocument>(collection: Collection<D>, buildQuery?: QueryBuilder): Promise<D[]> {
    const snapshots = await this.querySnapshots(collection, buildQuery);
    return snapshots.map((snapshot) => collection.schema.parse(snapshot.data()));
  }

  async count(collection: Collection<StoredDocument>, buildQuery?: QueryBuilder): Promise<number> {
    const snapshot = await this.applyTimeout(this.createQuery(collection, buildQuery).count().get());
    return snapshot.data().count;
  }

  getSnapshots(references: DocumentReference[]): Promise<DocumentSnapshot[]> {
    return Promise.all(references.map((reference) => this.loader.load(reference)));
  }

  async querySnapshots(collection: Collection<StoredDocument>, buildQuery?: QueryBuilder): Promise<DocumentSnapshot[]> {
    const snapshot = await this.applyTimeout(this.createQuery(collection, buildQuery).get());
    return snapshot.docs;
  }

  /** Call `runTransaction` instead. */
  async commit(batch: WriteBatch): Promise<void> {
    await this.applyTimeout(batch.commit());
  }

  /** Locks the documents, runs `addWrites`, and commits what it added. Call `runTransaction` instead. */
  commitWithLocks<Result>(
    references: DocumentReference[],
    addWrites: (writer: Writer) => Promise<Result>,
  ): Promise<Result> {
    const operation = this.firestore.runTransaction(
      async (writer) => {
        await writer.getAll(...references);
        return addWrites(writer);
      },
      { maxAttempts: 1 },
    );
    return this.applyTimeout(operation);
  }

  createQuery(collection: Collection<StoredDocument>, buildQuery: QueryBuilder = (query) => query): Query {
    return buildQuery(this.firestore.collection(collection.path));
  }

  private applyTimeout<Result>(operation: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`Firestore did not respond within timeoutMs=${this.timeoutMs}`)),
        this.timeoutMs,
      );
      operation.then(resolve, reject).finally(() => clearTimeout(timer));
    });
  }
}

export function createDatabase(firestore: Firestore, timeoutMs?: number): Database {
  firestore.settings({ ignoreUndefinedProperties: true });
  return new Database(firestore, timeoutMs);
}
