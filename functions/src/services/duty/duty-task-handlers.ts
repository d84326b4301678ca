import type { TaskHandler } from '../../tasks/task';
import { longSessionTaskHandler } from './duty-sessions';
import { gapReviewTaskHandler } from './gap-notices';
import { rotationExtensionTaskHandler, rotationRegenerationTaskHandler } from './rotation-tasks';
import { reminderReviewTaskHandler } from './shift-reminders';
import { swapReviewTaskHandler } from './swaps';

export const dutyTaskHandlers: TaskHandler[] = [
  longSessionTaskHandler,
  rotationExtensionTaskHandler,
  rotationRegenerationTaskHandler,
  reminderReviewTaskHandler,
  gapReviewTaskHandler,
  swapReviewTaskHandler,
];
