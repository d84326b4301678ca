import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Health } from '@/domain/api/health-endpoints';
import { SECOND_MS } from '@/domain/primitives';
import type { ServerContext } from '../../context';
import { getLastSchedulerRunAt } from '../../tasks/scheduler-status';
import { tasksCollection } from '../../tasks/task';
import { roundTaskType } from '../notifications/round';

/** A run starts every minute, so this allows one run to be skipped. */
const STALLED_AFTER_MS = 150 * SECOND_MS;
const OVERDUE_AFTER_MS = 30 * SECOND_MS;
/** Such a task is postponed after each failure, so it never becomes overdue. */
const FAILING_AFTER_FAILURE_COUNT = 3;

export async function getHealth({ db, clock, senders, objectStore }: ServerContext): Promise<Health> {
  const now = clock.now();
  const overdueBefore = addMilliseconds(now, -OVERDUE_AFTER_MS);
  const [lastRunAt, overdueTaskCount, overdueDeliveryCount, failingTaskCount] = await Promise.all([
    getLastSchedulerRunAt(db),
    db.count(tasksCollection, (query) => query.where('dueAt', '<', overdueBefore)),
    db.count(tasksCollection, (query) =>
      query.where('type', '==', roundTaskType.name).where('dueAt', '<', overdueBefore),
    ),
    db.count(tasksCollection, (query) => query.where('failureCount', '>=', FAILING_AFTER_FAILURE_COUNT)),
  ]);
  const isStalled = lastRunAt === null || lastRunAt < addMilliseconds(now, -STALLED_AFTER_MS);
  const unconfiguredChannels = Object.entries({ ...senders, media: objectStore })
    .filter(([, { isConfigured }]) => !isConfigured)
    .map(([name]) => name);

  const statusWhileRunning = unconfiguredChannels.length > 0 ? 'degraded' : 'ok';
  return {
    status: isStalled || overdueTaskCount + failingTaskCount > 0 ? 'failing' : statusWhileRunning,
    scheduler: { isStalled, lastRunAt },
    overdueDeliveryCount,
    overdueTaskCount,
    failingTaskCount,
    unconfiguredChannels,
  };
}
