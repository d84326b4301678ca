import { z } from 'zod';
import { defineCollection } from '@/domain/collections';
import { dateTimeSchema } from '@/domain/primitives';
import type { ServerContext } from '../context';
import type { Reader } from '../db/database';
import { runTransaction } from '../db/run-transaction';

const STATUS_ID = 'scheduler';
const statusCollection = defineCollection('system', z.object({ id: z.string(), lastRunAt: dateTimeSchema }));

export function recordSchedulerRun(context: ServerContext): Promise<void> {
  return runTransaction(context, (transaction) =>
    transaction.set(statusCollection, { id: STATUS_ID, lastRunAt: transaction.now }),
  );
}

export async function getLastSchedulerRunAt(reader: Reader): Promise<Date | null> {
  return (await reader.get(statusCollection, STATUS_ID))?.lastRunAt ?? null;
}
