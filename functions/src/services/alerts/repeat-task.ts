import { getAlertsCollection } from '@/domain/collections';
import { implementTask } from '../../tasks/task';
import { pushToMember } from '../notifications/start-round';
import { repeatTaskType } from './alert-task-types';
import { isRepeatNeeded } from './critical-repeat';

export const repeatTaskHandler = implementTask(repeatTaskType, async ({ transaction, payload }) => {
  const { teamId, alertId, userId, repeatNumber } = payload;
  const alert = await transaction.getRequired(getAlertsCollection(teamId), alertId);
  if (isRepeatNeeded(alert, userId, repeatNumber))
    await pushToMember(transaction, alert, userId, 'repeat', repeatNumber);
});
