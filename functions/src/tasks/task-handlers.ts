import { sendCodeTaskHandler } from '../services/accounts/send-code';
import { escalationTaskHandler } from '../services/alerts/escalation';
import { ownerReminderTaskHandler, reminderTaskHandler } from '../services/alerts/reminders';
import { repeatTaskHandler } from '../services/alerts/repeat-task';
import { suppressionEndTaskHandler } from '../services/alerts/suppression';
import { dutyTaskHandlers } from '../services/duty/duty-task-handlers';
import { mailTaskHandler, messageTaskHandler } from '../services/notifications/notices';
import { roundTaskHandler } from '../services/notifications/round-task';
import { summaryDeliveryTaskHandler, summaryTaskHandler } from '../services/notifications/summary-task';
import { sourceTaskHandlers } from '../services/sources/source-task-handlers';
import { erasureTaskHandler } from '../services/teams/erase-profile';
import type { TaskHandler } from './task';

export const taskHandlers: TaskHandler[] = [
  escalationTaskHandler,
  repeatTaskHandler,
  reminderTaskHandler,
  ownerReminderTaskHandler,
  suppressionEndTaskHandler,
  roundTaskHandler,
  summaryTaskHandler,
  summaryDeliveryTaskHandler,
  messageTaskHandler,
  mailTaskHandler,
  sendCodeTaskHandler,
  erasureTaskHandler,
  ...dutyTaskHandlers,
  ...sourceTaskHandlers,
];
