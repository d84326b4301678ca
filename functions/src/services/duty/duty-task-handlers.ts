import type { TaskHandler } from '../../tasks/task';

export const dutyTaskHandlers: TaskHandler[] = [];
