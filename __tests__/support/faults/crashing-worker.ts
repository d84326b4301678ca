import type { DocumentReference, Firestore, WriteBatch } from 'firebase-admin/firestore';
import type { Sender, Senders } from '@/functions/src/adapters/senders';
import type { ServerContext } from '@/functions/src/context';
import { Database } from '@/functions/src/db/database';

export class WorkerCrash extends Error {}

/** Counts the boundaries before and after each commit and send. From the chosen one on, the worker can do nothing. */
class CrashPoint {
  private boundaryIndex = 0;
  hasCrashed = false;

  constructor(private readonly crashIndex: number) {}

  async run<Result>(operation: () => Promise<Result>): Promise<Result> {
    this.passBoundary();
    const result = await operation();
    this.passBoundary();
    return result;
  }

  private passBoundary(): void {
    this.hasCrashed ||= this.boundaryIndex === this.crashIndex;
    this.boundaryIndex += 1;
    if (this.hasCrashed) throw new WorkerCrash(`crashed at boundaryIndex=${this.crashIndex}`);
  }
}

class CrashingDatabase extends Database {
  constructor(
    firestore: Firestore,
    private readonly crashPoint: CrashPoint,
  ) {
    super(firestore);
  }

  override commit(batch: WriteBatch): Promise<void> {
    return this.crashPoint.run(() => super.commit(batch));
  }
}

export interface Worker {
  context: ServerContext;
  hasCrashed(): boolean;
}

/** Returns one function invocation that crashes at boundary `crashIndex`. With Infinity it completes. */
export function createWorker(context: ServerContext, crashIndex: number): Worker {
  const crashPoint = new CrashPoint(crashIndex);
  const wrapSender = <Message>(sender: Sender<Message>): Sender<Message> => ({
    ...sender,
    send: (message) => crashPoint.run(() => sender.send(message)),
  });
  const { push, sms, voice, mail } = context.senders;
  const senders: Senders = {
    push: wrapSender(push),
    sms: wrapSender(sms),
    voice: wrapSender(voice),
    mail: wrapSender(mail),
  };
  const logError: typeof context.logger.error = (...entry) => {
    if (!crashPoint.hasCrashed) context.logger.error(...entry);
  };

  return {
    context: {
      ...context,
      db: new CrashingDatabase(context.db.firestore, crashPoint),
      senders,
      logger: { ...context.logger, error: logError },
    },
    hasCrashed: () => crashPoint.hasCrashed,
  };
}

/** Returns a context whose commits drop their `lastUpdateTime` preconditions, to show that the invariant checks detect it. */
export function removePreconditions(context: ServerContext): ServerContext {
  const { firestore } = context.db;
  function createBatch(): WriteBatch {
    const batch = firestore.batch();
    const update = batch.update.bind(batch);
    const remove = batch.delete.bind(batch);
    return Object.assign(batch, {
      update: (reference: DocumentReference, fields: object) => update(reference, fields),
      delete: (reference: DocumentReference) => remove(reference),
    });
  }
  const uncheckedFirestore = Object.assign(Object.create(firestore) as Firestore, { batch: createBatch });
  return { ...context, db: new Database(uncheckedFirestore) };
}
