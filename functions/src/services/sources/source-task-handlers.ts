import type { TaskHandler } from '../../tasks/task';

export const sourceTaskHandlers: TaskHandler[] = [];
