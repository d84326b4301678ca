import { z } from 'zod';
import { defineCollection } from '@/domain/collections';
import { dateTimeSchema } from '@/domain/primitives';
import type { ServerContext } from '../context';
import type { Transaction } from '../db/transaction';
import { hashParts } from '../identifiers';

const taskSchema = z.object({
  id: z.string(),
  type: z.string(),
  dueAt: dateTimeSchema,
  payload: z.unknown(),
  /** How often a retried task has called its outside service. */
  attemptCount: z.int(),
  /** How often the handler has thrown. */
  failureCount: z.int(),
});
export type Task = z.infer<typeof taskSchema>;

/** All timed work. A task is stored in the commit that makes it necessary, so a crash cannot lose it. */
export const tasksCollection = defineCollection('tasks', taskSchema);

export interface TaskType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export function defineTaskType<Payload>(name: string, payloadSchema: z.ZodType<Payload>): TaskType<Payload> {
  return { name, payloadSchema };
}

/** Tasks with one due time run in the order of their ids. The hash mixes the teams, whose own tasks would conflict. */
export function getTaskId(type: TaskType<unknown>, key: string): string {
  return `${type.name}_${hashParts(key)}`;
}

/** Replaces the task of the same `type` and `key`, if there is one. `key` must be unique across teams. */
export function scheduleTask<Payload>(
  transaction: Transaction,
  type: TaskType<Payload>,
  { key, dueAt, payload }: { key: string; dueAt: Date; payload: NoInfer<Payload> },
): void {
  transaction.set(tasksCollection, {
    id: getTaskId(type, key),
    type: type.name,
    dueAt,
    payload,
    attemptCount: 0,
    failureCount: 0,
  });
}

export function cancelTask(transaction: Transaction, type: TaskType<unknown>, key: string): void {
  transaction.delete(tasksCollection, getTaskId(type, key));
}

interface TaskInput {
  context: ServerContext;
  transaction: Transaction;
  task: Task;
}

export interface TaskHandler {
  name: string;
  handle(input: TaskInput): void | Promise<void>;
}

/**
 * `handler` runs in the transaction that deletes the task, so its writes apply exactly once even when two scheduler
 * runs overlap. It must recheck that its work is still necessary. To recur, it schedules the same key again.
 */
export function implementTask<Payload>(
  type: TaskType<Payload>,
  handler: (input: TaskInput & { payload: Payload }) => void | Promise<void>,
): TaskHandler {
  return {
    name: type.name,
    handle: (input) => handler({ ...input, payload: type.payloadSchema.parse(input.task.payload) }),
  };
}
