import type { DocumentReference, DocumentSnapshot, FieldValue, Firestore, Timestamp } from 'firebase-admin/firestore';
import type { Collection } from '@/domain/collections';
import type { ServerContext } from '../context';
import { type Database, type QueryBuilder, Reader, type StoredDocument, type Writer } from './database';
import { isOutcomeUnknown } from './firestore-errors';

export type AfterCommitEffect = (context: ServerContext) => Promise<unknown>;

interface Read {
  /** Undefined if the document did not exist. */
  updateTime: Timestamp | undefined;
  document: object | null;
}

interface Write {
  reference: DocumentReference;
  kind: 'create' | 'set' | 'update' | 'delete';
  fields: object;
  isConditional: boolean;
}

/**
 * One attempt of an optimistic transaction. Writes are buffered and commit atomically. A write to a document that
 * this attempt read commits only if that document is unchanged; documents that are only read are not checked.
 * `get` sees the attempt's own writes, and `query` does not.
 */
export class Transaction extends Reader {
  readonly firestore: Firestore;
  readonly effects: AfterCommitEffect[] = [];
  private readonly reads = new Map<string, Read>();
  private readonly writes = new Map<string, Write>();

  constructor(
    private readonly db: Database,
    /** The time at which this attempt began. */
    readonly now: Date,
  ) {
    super();
    this.firestore = db.firestore;
  }

  async getMany<D extends StoredDocument>(collection: Collection<D>, ids: readonly string[]): Promise<D[]> {
    const references = ids.map((id) => this.getReference(collection, id));
    const unreadReferences = references.filter(
      ({ path }) => !this.reads.has(path) && this.writes.get(path)?.kind !== 'create',
    );
    for (const snapshot of await this.db.getSnapshots(unreadReferences)) this.recordRead(collection, snapshot);
    return references.flatMap(({ path }) => this.getCurrentDocument<D>(path) ?? []);
  }

  async query<D extends StoredDocument>(collection: Collection<D>, buildQuery?: QueryBuilder): Promise<D[]> {
    const snapshots = await this.db.querySnapshots(collection, buildQuery);
    return snapshots.flatMap((snapshot) => this.recordRead(collection, snapshot) ?? []);
  }

  count(collection: Collection<StoredDocument>, buildQuery?: QueryBuilder): Promise<number> {
    return this.db.count(collection, buildQuery);
  }

  /** Conflicts if the document exists. */
  create<D extends StoredDocument>(collection: Collection<D>, document: NoInfer<D>): void {
    this.recordWrite(this.getReference(collection, document.id), 'create', document);
  }

  set<D extends StoredDocument>(collection: Collection<D>, document: NoInfer<D>): void {
    this.recordWrite(this.getReference(collection, document.id), 'set', document);
  }

  /** Replaces whole top-level fields. */
  update<D extends StoredDocument>(collection: Collection<D>, id: string, fields: Partial<NoInfer<D>>): void {
    this.recordWrite(this.getReference(collection, id), 'update', fields);
  }

  /** Updates without a precondition, so that writers whose changes commute (increments) do not conflict. */
  updateUnconditionally<D extends StoredDocument>(
    collection: Collection<D>,
    id: string,
    fields: { [Key in keyof D]?: NoInfer<D>[Key] | FieldValue },
  ): void {
    this.recordWrite(this.getReference(collection, id), 'update', fields, false);
  }

  delete(collection: Collection<StoredDocument>, id: string): void {
    this.recordWrite(this.getReference(collection, id), 'delete', {});
  }

  /**
   * Runs `effect` once after the commit, after the effects registered before it, and before the response. Its failure
   * is logged and not thrown, so work that must happen also needs a task.
   */
  afterCommit(effect: AfterCommitEffect): void {
    this.effects.push(effect);
  }

  async commit(): Promise<void> {
    if (this.writes.size === 0) return;
    const batch = this.firestore.batch();
    this.addWritesTo(batch);
    try {
      await this.db.commit(batch);
    } catch (error) {
      // Reporting an applied commit as failed would delay its notifications, and the sender's retry would duplicate it.
      if (!isOutcomeUnknown(error) || !(await this.hasCreatedDocuments())) throw error;
    }
  }

  /** A commit is atomic, so the documents that it creates show whether it was applied. False if it creates none. */
  private async hasCreatedDocuments(): Promise<boolean> {
    const creations = [...this.writes.values()].filter(({ kind }) => kind === 'create');
    const snapshots = await this.db.getSnapshots(creations.map(({ reference }) => reference));
    return snapshots.length > 0 && snapshots.every(({ exists }) => exists);
  }

  getWrittenReferences(): DocumentReference[] {
    return [...this.writes.values()].map(({ reference }) => reference);
  }

  addWritesTo(writer: Writer): void {
    for (const { reference, kind, fields, isConditional } of this.writes.values()) {
      const read = isConditional ? this.reads.get(reference.path) : undefined;
      const precondition = read?.updateTime && { lastUpdateTime: read.updateTime };
      if (kind === 'delete') writer.delete(reference, precondition);
      else if (kind === 'create' || (kind === 'set' && read && !precondition)) writer.create(reference, fields);
      else if (precondition) writer.update(reference, fields, precondition);
      else if (kind === 'set') writer.set(reference, fields);
      else writer.update(reference, fields);
    }
  }

  /** Keeps the first version that the attempt saw, since decisions may already rest on it. */
  private recordRead<D extends StoredDocument>(collection: Collection<D>, snapshot: DocumentSnapshot): D | null {
    const document = snapshot.exists ? collection.schema.parse(snapshot.data()) : null;
    const { path } = snapshot.ref;
    if (!this.reads.has(path)) this.reads.set(path, { updateTime: snapshot.updateTime, document });
    return document;
  }

  private recordWrite(reference: DocumentReference, kind: Write['kind'], fields: object, isConditional = true): void {
    const previous = this.writes.get(reference.path);
    if (kind === 'update' && previous) {
      previous.fields = { ...previous.fields, ...fields };
      previous.isConditional ||= isConditional;
    } else {
      this.writes.set(reference.path, { reference, kind, fields, isConditional });
    }
  }

  private getCurrentDocument<D extends StoredDocument>(path: string): D | null {
    const storedDocument = this.reads.get(path)?.document ?? null;
    const write = this.writes.get(path);
    if (write?.kind === 'delete') return null;
    // A path belongs to one collection, whose schema parsed the read and typed the write.
    return (write?.isConditional ? { ...storedDocument, ...write.fields } : storedDocument) as D | null;
  }
}
